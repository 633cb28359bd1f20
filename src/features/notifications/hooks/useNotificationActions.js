import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useSelector } from 'react-redux';

import { isRulesDenial } from '../../../api/errors';
import { useServices } from '../../../services/ServicesContext';
import { selectUserId } from '../../auth/authSlice';
import { openLink } from '../../links/openLink';

/** Returns a function that marks the notifications with the given ids read. */
export function useMarkNotificationsRead() {
  const { api } = useServices();
  const userId = useSelector(selectUserId);

  async function markRead(notificationIds) {
    try {
      await api.markNotificationsRead({ userId, notificationIds });
    } catch (error) {
      // A system notification can outlive its document, and the rules deny updating a missing one.
      if (!isRulesDenial(error)) {
        throw error;
      }
    }
  }

  // A failure shows as the notification staying unread. A toast would interrupt the screen that was opened.
  return useMutation({ mutationFn: markRead }).mutate;
}

/** Returns a function that opens a row of selectNotificationRows and marks its notifications read. */
export function useOpenNotification() {
  const navigation = useNavigation();
  const markNotificationsRead = useMarkNotificationsRead();
  return ({ unreadIds, deepLinkUrl }) => {
    if (unreadIds.length > 0) {
      markNotificationsRead(unreadIds);
    }
    openLink(navigation, deepLinkUrl);
  };
}

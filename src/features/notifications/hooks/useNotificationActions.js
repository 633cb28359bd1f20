import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useSelector } from 'react-redux';

import { isRulesDenial } from '../../../api/errors';
import { useServices } from '../../../services/ServicesContext';
import { selectUserId } from '../../auth/authSlice';
import { openLink } from '../../links/openLink';

/** Returns a function that marks the notification with the given id read. */
export function useMarkNotificationRead() {
  const { api } = useServices();
  const userId = useSelector(selectUserId);

  async function markRead(notificationId) {
    try {
      await api.markNotificationsRead({ userId, notificationIds: [notificationId] });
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

/** Returns a function that opens a notification's link and marks it read. */
export function useOpenNotification() {
  const navigation = useNavigation();
  const markNotificationRead = useMarkNotificationRead();
  return notification => {
    if (notification.readAt === null) {
      markNotificationRead(notification.id);
    }
    openLink(navigation, notification.deepLinkUrl);
  };
}

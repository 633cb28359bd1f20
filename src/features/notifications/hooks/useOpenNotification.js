import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useSelector } from 'react-redux';

import { useServices } from '../../../services/ServicesContext';
import { selectUserId } from '../../auth/authSlice';
import { openLink } from '../../links/openLink';

/** Returns a function that opens a notification's link and marks it read. */
export function useOpenNotification() {
  const { api } = useServices();
  const navigation = useNavigation();
  const userId = useSelector(selectUserId);
  // A failure shows as the notification staying unread. A toast would interrupt the screen that was opened.
  const markRead = useMutation({
    mutationFn: id => api.markNotificationsRead({ userId, notificationIds: [id] }),
  });

  return ({ id, readAt, deepLinkUrl }) => {
    if (!readAt) {
      markRead.mutate(id);
    }
    openLink(navigation, deepLinkUrl);
  };
}

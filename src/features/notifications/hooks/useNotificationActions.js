import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useSelector } from 'react-redux';

import { useServices } from '../../../services/ServicesContext';
import { selectUserId } from '../../auth/authSlice';
import { openLink } from '../../links/openLink';

/** Returns a function that marks a notification read, unless it already is. */
export function useMarkNotificationRead() {
  const { api } = useServices();
  const userId = useSelector(selectUserId);
  // A failure shows as the notification staying unread. A toast would interrupt the screen that was opened.
  const mutation = useMutation({
    mutationFn: id => api.markNotificationsRead({ userId, notificationIds: [id] }),
  });

  return ({ id, readAt }) => {
    if (!readAt) {
      mutation.mutate(id);
    }
  };
}

/** Returns a function that opens a notification's link and marks it read. */
export function useOpenNotification() {
  const navigation = useNavigation();
  const markNotificationRead = useMarkNotificationRead();
  return notification => {
    markNotificationRead(notification);
    openLink(navigation, notification.deepLinkUrl);
  };
}

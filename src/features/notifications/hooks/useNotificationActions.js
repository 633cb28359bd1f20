import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useSelector } from 'react-redux';

import { useServices } from '../../../services/ServicesContext';
import { selectUserId } from '../../auth/authSlice';
import { openLink } from '../../links/openLink';

/** Returns a function that marks an opened notification read. */
export function useMarkOpened() {
  const { api } = useServices();
  const userId = useSelector(selectUserId);
  // A failure shows as the notification staying unread. A toast would interrupt the screen that was opened.
  const markRead = useMutation({
    mutationFn: id => api.markNotificationsRead({ userId, notificationIds: [id] }),
  });

  return ({ id, readAt }) => {
    if (!readAt) {
      markRead.mutate(id);
    }
  };
}

/** Returns a function that opens a notification's link and marks it read. */
export function useOpenNotification() {
  const navigation = useNavigation();
  const markOpened = useMarkOpened();
  return notification => {
    markOpened(notification);
    openLink(navigation, notification.deepLinkUrl);
  };
}

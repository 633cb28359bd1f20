import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { NOTIFICATION_PAGE_SIZE } from '../../../api/querySizes';
import { useSubscription } from '../../../connection/useSubscription';
import { useServices } from '../../../services/ServicesContext';
import { selectUserId } from '../../auth/authSlice';
import { notificationsReceived, selectNotifications } from '../notificationsSlice';

export function useLatestNotificationsSubscription(userId) {
  const { api } = useServices();
  const dispatch = useDispatch();
  useSubscription(
    api.subscribeToNotifications,
    { userId, limitCount: NOTIFICATION_PAGE_SIZE },
    notifications => dispatch(notificationsReceived(notifications)),
  );
}

/** Returns the unexpired `notifications` (undefined until loaded), starting from the cached first page. */
export function useNotificationList(currentTime) {
  const { api } = useServices();
  const userId = useSelector(selectUserId);
  const cachedNotifications = useSelector(selectNotifications);
  const [limitCount, setLimitCount] = useState(NOTIFICATION_PAGE_SIZE);
  const [liveNotifications, setLiveNotifications] = useState(null);
  const subscription = useSubscription(
    api.subscribeToNotifications,
    { userId, limitCount },
    setLiveNotifications,
  );

  function loadNextPage() {
    if (liveNotifications?.length === limitCount) {
      setLimitCount(limitCount + NOTIFICATION_PAGE_SIZE);
    }
  }

  // Firestore deletes expired documents up to a day late.
  const notifications = (liveNotifications ?? cachedNotifications)?.filter(
    ({ expiresAt }) => expiresAt > currentTime,
  );
  return { notifications, subscription, loadNextPage };
}

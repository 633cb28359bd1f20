import { useDispatch } from 'react-redux';

import { NOTIFICATION_PAGE_SIZE } from '../../../api/querySizes';
import { useServices } from '../../../services/ServicesContext';
import { useSubscription } from '../../connection/hooks/useSubscription';
import { notificationsReceived } from '../notificationsSlice';

export function useLatestNotificationsSubscription(userId) {
  const { api } = useServices();
  const dispatch = useDispatch();
  useSubscription(
    api.subscribeToNotifications,
    { userId, limitCount: NOTIFICATION_PAGE_SIZE },
    notifications => dispatch(notificationsReceived(notifications)),
  );
}

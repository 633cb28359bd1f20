import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';

import { NOTIFICATION_PAGE_SIZE } from '../../../api/querySizes';
import { IconButton } from '../../../components/IconButton';
import { useServices } from '../../../services/ServicesContext';
import { selectUserId } from '../../auth/authSlice';
import { useSubscription } from '../../connection/hooks/useSubscription';
import { notificationsReceived, selectUnreadCount } from '../notificationsSlice';

/** The bell on Groups. It keeps the latest page of notifications cached, for its unread mark. */
export function NotificationsButton({ currentTime }) {
  const { api } = useServices();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const userId = useSelector(selectUserId);
  const unreadCount = useSelector(state => selectUnreadCount(state, currentTime));
  useSubscription(
    api.subscribeToNotifications,
    { userId, limitCount: NOTIFICATION_PAGE_SIZE },
    notifications => dispatch(notificationsReceived(notifications)),
  );

  return (
    <IconButton
      icon="bell-outline"
      label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      hasBadge={unreadCount > 0}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}

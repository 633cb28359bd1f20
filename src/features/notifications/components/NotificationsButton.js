import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { IconButton } from '../../../components/IconButton';
import { selectUnreadCount } from '../notificationsSlice';

export function NotificationsButton({ currentTime }) {
  const navigation = useNavigation();
  const unreadCount = useSelector(state => selectUnreadCount(state, currentTime));
  return (
    <IconButton
      icon="bell-outline"
      label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      hasBadge={unreadCount > 0}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}

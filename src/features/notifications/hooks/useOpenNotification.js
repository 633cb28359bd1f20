import { useNavigation } from '@react-navigation/native';

import { useMarkOpened } from './useMarkOpened';
import { openLink } from '../../links/openLink';

/** Returns a function that opens a notification's link and marks it read. */
export function useOpenNotification() {
  const navigation = useNavigation();
  const markOpened = useMarkOpened();
  return notification => {
    markOpened(notification);
    openLink(navigation, notification.deepLinkUrl);
  };
}

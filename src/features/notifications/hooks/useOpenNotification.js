import { useNavigation } from '@react-navigation/native';

import { openLink } from '../../links/openLink';
import { useMarkOpened } from './useMarkOpened';

/** Returns a function that opens a notification's link and marks it read. */
export function useOpenNotification() {
  const navigation = useNavigation();
  const markOpened = useMarkOpened();
  return notification => {
    markOpened(notification);
    openLink(navigation, notification.deepLinkUrl);
  };
}

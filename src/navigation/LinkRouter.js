import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useSelector, useStore } from 'react-redux';

import { logUnexpectedError } from '../api/errors';
import { selectAccountStage } from '../features/account/selectAccountStage';
import { linkHandled, selectPendingUrl } from '../features/links/linksSlice';
import { openLink } from '../features/links/openLink';
import { useMarkNotificationsRead } from '../features/notifications/hooks/useNotificationActions';
import { termsReceived } from '../features/terms/termsSlice';
import { parseNotificationId } from '../services/notificationUrls';
import { useServices } from '../services/ServicesContext';

/** Opens the recorded link, on any screen. Mount it only in the account stage 'ready'. */
export function LinkRouter() {
  const { api, logger } = useServices();
  const navigation = useNavigation();
  const store = useStore();
  const pendingUrl = useSelector(selectPendingUrl);
  const markNotificationsRead = useMarkNotificationsRead();

  const openPendingLink = useEffectEvent(async url => {
    openLink(navigation, url);
    // Newly published terms would replace the opened screen, so the link stays pending until they are checked.
    try {
      store.dispatch(termsReceived(await api.fetchCurrentTerms()));
    } catch (error) {
      logUnexpectedError(logger, 'Fetching the terms failed', error);
    }
    if (selectAccountStage(store.getState()) !== 'ready') {
      return;
    }
    store.dispatch(linkHandled(url));

    const notificationId = parseNotificationId(url);
    if (notificationId) {
      markNotificationsRead([notificationId]);
    }
  });

  useEffect(() => {
    if (pendingUrl) {
      openPendingLink(pendingUrl);
    }
  }, [pendingUrl]);

  return null;
}

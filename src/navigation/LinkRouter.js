import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useSelector, useStore } from 'react-redux';

import { logUnexpectedError } from '../api/errors';
import { selectAccountStage } from '../features/account/selectAccountStage';
import { linkHandled, selectPendingUrl } from '../features/links/linksSlice';
import { openLink } from '../features/links/openLink';
import { useMarkNotificationRead } from '../features/notifications/hooks/useNotificationActions';
import { usePushMessages } from '../features/notifications/hooks/usePushMessages';
import { selectNotifications } from '../features/notifications/notificationsSlice';
import { termsReceived } from '../features/terms/termsSlice';
import { useServices } from '../services/ServicesContext';

function usePendingLink() {
  const { api, logger } = useServices();
  const navigation = useNavigation();
  const store = useStore();
  const pendingUrl = useSelector(selectPendingUrl);
  const markNotificationRead = useMarkNotificationRead();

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

    // A tap on a system notification arrives as its link only.
    const notification = selectNotifications(store.getState())?.find(
      ({ deepLinkUrl }) => deepLinkUrl === url,
    );
    if (notification) {
      markNotificationRead(notification);
    }
  });

  useEffect(() => {
    if (pendingUrl) {
      openPendingLink(pendingUrl);
    }
  }, [pendingUrl]);
}

/** Opens the recorded link and shows pushes, on any screen. Mount it only in the account stage 'ready'. */
export function LinkRouter() {
  usePendingLink();
  usePushMessages();
  return null;
}

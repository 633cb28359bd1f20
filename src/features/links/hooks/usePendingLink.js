import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useSelector, useStore } from 'react-redux';

import { selectAccountStage } from '../../auth/selectAccountStage';
import { useMarkOpened } from '../../notifications/hooks/useMarkOpened';
import { selectNotifications } from '../../notifications/notificationsSlice';
import { useTermsQuery } from '../../terms/hooks/useTermsQuery';
import { linkHandled, selectPendingUrl } from '../linksSlice';
import { openLink } from '../openLink';

/** Opens the recorded link. Call it from a screen that is mounted only after sign-in, terms and profile. */
export function usePendingLink() {
  const navigation = useNavigation();
  const store = useStore();
  const pendingUrl = useSelector(selectPendingUrl);
  const termsQuery = useTermsQuery();
  const markOpened = useMarkOpened();

  const openPendingLink = useEffectEvent(async url => {
    openLink(navigation, url);
    // Newly published terms would replace the opened screen, so the link stays pending until they are checked.
    await termsQuery.refetch({ cancelRefetch: false });
    if (selectAccountStage(store.getState()) !== 'ready') {
      return;
    }
    store.dispatch(linkHandled(url));

    // A tap on a system notification arrives as its link only.
    const notification = selectNotifications(store.getState())?.find(
      ({ deepLinkUrl }) => deepLinkUrl === url,
    );
    if (notification) {
      markOpened(notification);
    }
  });

  useEffect(() => {
    if (pendingUrl) {
      openPendingLink(pendingUrl);
    }
  }, [pendingUrl]);
}

import { useNavigation } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import isMatch from 'lodash/isMatch';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';

import { THREAD_TYPES } from '@courtfolk/functions/domain';

import { logUnexpectedError } from '../../../api/errors';
import { showCardToast } from '../../../components/toasts';
import { buildNotificationUrl } from '../../../services/notificationUrls';
import { useServices } from '../../../services/ServicesContext';
import { linkReceived } from '../../links/linksSlice';
import { parseLink } from '../../links/openLink';
import { getNotificationIcon } from '../getNotificationIcon';
import { isPushCurrent } from '../isPushCurrent';

// GroupNotices reports these on Groups, where a banner would cover it.
const TYPES_WITHOUT_BANNER = ['memberRemoved', 'groupDeleted'];

/** An open thread or poll already shows what its push says, and a banner would cover it. */
function isShownOnScreen({ type, deepLinkUrl }, route) {
  const target = parseLink(deepLinkUrl);
  return (
    [...THREAD_TYPES, 'pollDayReady'].includes(type) &&
    route?.name === target?.name &&
    isMatch(route?.params, target?.params)
  );
}

/** Returns the received payloads, oldest first, and a function that removes one. */
function usePushQueue() {
  const { pushService } = useServices();
  const [payloads, setPayloads] = useState([]);
  const lastPayloadByIdRef = useRef(new Map());

  useEffect(
    () =>
      pushService.onMessage(payload => {
        // Delivery is at least once, but a rewritten notification, such as a thread's, reuses its id.
        if (!isEqual(lastPayloadByIdRef.current.get(payload.notificationId), payload)) {
          lastPayloadByIdRef.current.set(payload.notificationId, payload);
          setPayloads(queue => [...queue, payload]);
        }
      }),
    [pushService],
  );

  return { payloads, removePayload: payload => setPayloads(queue => queue.filter(item => item !== payload)) };
}

/**
 * Shows each push, in order, as a banner or, in the background, a system notification. Banners wait until
 * `canShowBanners` is true.
 */
export function usePushMessages({ canShowBanners }) {
  const { api, notificationService, logger } = useServices();
  const dispatch = useDispatch();
  const rootNavigation = useNavigation();
  const { payloads, removePayload } = usePushQueue();

  const showPush = useEffectEvent(payload => {
    if (AppState.currentState === 'background') {
      notificationService
        .displayNotification(payload)
        .catch(error => logger.logError('Displaying a system notification failed', error));
    } else if (
      !TYPES_WITHOUT_BANNER.includes(payload.type) &&
      !isShownOnScreen(payload, rootNavigation.getCurrentRoute())
    ) {
      showCardToast({
        ...getNotificationIcon(payload.type),
        title: payload.title,
        subtitle: payload.body,
        onPress: () => dispatch(linkReceived(buildNotificationUrl(payload))),
      });
    }
  });

  const processPush = useEffectEvent(async (payload, signal) => {
    const isCurrent = await isPushCurrent(api, payload).catch(error => {
      logUnexpectedError(logger, `Checking the push ${payload.notificationId} failed`, error);
      return true;
    });
    if (signal.aborted) {
      return;
    }
    if (isCurrent) {
      showPush(payload);
    }
    removePayload(payload);
  });

  useEffect(() => {
    const controller = new AbortController();
    if (payloads.length > 0 && (canShowBanners || AppState.currentState === 'background')) {
      processPush(payloads[0], controller.signal);
    }
    return () => controller.abort();
  }, [payloads, canShowBanners]);
}

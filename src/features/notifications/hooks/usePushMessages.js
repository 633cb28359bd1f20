import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';
import { useSelector } from 'react-redux';

import { showCardToast } from '../../../components/toasts';
import { selectIsAuthenticated } from '../../../connection/connectionSlice';
import { useServices } from '../../../services/ServicesContext';
import { selectUserId } from '../../auth/authSlice';
import { getNotificationIcon } from '../getNotificationIcon';
import { useOpenNotification } from './useNotificationActions';

// GroupNotices reports these on Groups, where a banner would cover it.
const TYPES_WITHOUT_BANNER = ['memberRemoved', 'groupDeleted'];

/** Registers this device, and shows each push as a banner or, in the background, a system notification. */
export function usePushMessages() {
  const { pushService, notificationService, logger } = useServices();
  const userId = useSelector(selectUserId);
  const isAuthenticated = useSelector(selectIsAuthenticated);
  const openNotification = useOpenNotification();
  const shownIdsRef = useRef(new Set());

  // As a query, a failed registration is repeated on reconnect and on return to the foreground.
  useQuery({
    queryKey: ['pushRegistration', userId],
    queryFn: () => pushService.register().then(() => true),
    enabled: isAuthenticated,
    refetchOnWindowFocus: true,
  });

  const showMessage = useEffectEvent(payload => {
    const { notificationId: id, type, title, body, deepLinkUrl } = payload;
    // Delivery is at least once.
    if (shownIdsRef.current.has(id)) {
      return;
    }
    shownIdsRef.current.add(id);

    if (AppState.currentState === 'background') {
      notificationService
        .displayNotification(payload)
        .catch(error => logger.logError('Displaying a system notification failed', error));
    } else if (!TYPES_WITHOUT_BANNER.includes(type)) {
      showCardToast({
        ...getNotificationIcon(type),
        title,
        subtitle: body,
        onPress: () => openNotification({ id, deepLinkUrl }),
      });
    }
  });

  useEffect(() => pushService.onMessage(payload => showMessage(payload)), [pushService]);
}

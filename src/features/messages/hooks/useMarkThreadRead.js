import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { useSelector } from 'react-redux';

import { useSubscription } from '../../../connection/useSubscription';
import { useForegroundEffect } from '../../../hooks/timeHooks';
import { useServices } from '../../../services/ServicesContext';
import { selectUserId } from '../../auth/authSlice';
import { useMarkNotificationsRead } from '../../notifications/hooks/useNotificationActions';

/** Marks the thread's notification read, and again after each new message, while `isVisible` in the foreground. */
export function useMarkThreadRead(sessionId, isVisible) {
  const { api } = useServices();
  const userId = useSelector(selectUserId);
  const markNotificationsRead = useMarkNotificationsRead();
  const [unreadNotifications, setUnreadNotifications] = useState([]);
  // The notification can be older than the loaded page of the list.
  useSubscription(api.subscribeToSessionUnread, { userId, sessionId }, setUnreadNotifications);
  const notificationId = unreadNotifications.find(({ messageId }) => messageId)?.id;

  function markThreadRead() {
    if (notificationId && isVisible && AppState.currentState !== 'background') {
      markNotificationsRead([notificationId]);
    }
  }

  const handleChange = useEffectEvent(markThreadRead);
  useEffect(() => handleChange(), [notificationId, isVisible]);
  useForegroundEffect(markThreadRead);
}

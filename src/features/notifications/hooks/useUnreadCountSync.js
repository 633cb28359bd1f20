import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { HOUR_MS } from '@courtfolk/functions/domain';

import { LATEST_NOTIFICATION_COUNT } from '../../../api/queries';
import { useFetch, useSubscription } from '../../../connection/useSubscription';
import { useCurrentTime } from '../../../hooks/timeHooks';
import { useServices } from '../../../services/ServicesContext';
import {
  selectFormerGroupId,
  selectNotifications,
  selectUnreadThreads,
  unreadCountReceived,
  unreadThreadsReceived,
} from '../notificationsSlice';

/**
 * Keeps the unread count and threads current. Firestore cannot listen to a count, so it is fetched again when a
 * notification arrives, when one is read on any phone, when a membership ends, and hourly for those that expire.
 */
export function useUnreadCountSync(userId) {
  const { api } = useServices();
  const dispatch = useDispatch();
  const hourIndex = Math.floor(useCurrentTime(HOUR_MS) / HOUR_MS);
  const latestNotifications = useSelector(selectNotifications)?.slice(0, LATEST_NOTIFICATION_COUNT);
  const unreadThreads = useSelector(selectUnreadThreads);
  const [lastRead, setLastRead] = useState(null);
  const formerGroupId = useSelector(selectFormerGroupId);
  const [formerGroupUnreadIds, setFormerGroupUnreadIds] = useState(null);

  useSubscription(api.subscribeToUnreadThreads, { userId }, notifications =>
    dispatch(unreadThreadsReceived(notifications)),
  );
  useSubscription(api.subscribeToLastRead, { userId }, setLastRead);
  // The server deletes a group's notifications after the membership ends, so one fetch then would be too early.
  useSubscription(
    api.subscribeToGroupUnread,
    formerGroupId && { userId, groupId: formerGroupId },
    notifications => setFormerGroupUnreadIds(notifications.map(({ id }) => id)),
  );

  const isListening = latestNotifications !== undefined && lastRead !== null;
  const refreshKey = [
    [latestNotifications, unreadThreads, lastRead].map(items => items?.map(({ id, readAt }) => [id, readAt])),
    formerGroupId,
    formerGroupUnreadIds,
    hourIndex,
  ];
  useFetch(api.fetchUnreadCount, isListening ? { userId, refreshKey } : null, unreadCount =>
    dispatch(unreadCountReceived(unreadCount)),
  );
}

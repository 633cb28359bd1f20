import { createSelector } from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy';

import { isRequestListFull } from '../members/joinRequestsSlice';
import { selectBlockedUserIds } from '../profile/profileSlice';
import { isNotificationBlocked, selectNotifications } from './notificationsSlice';

/** A request and its notification have the same timestamp. False while the pending `requests` are unknown. */
function isHandledRequest({ type, createdAt }, requests) {
  if (type !== 'joinRequested' || !requests) {
    return false;
  }
  const isBeyondList = isRequestListFull(requests.length) && createdAt > requests.at(-1).requestedAt;
  return !isBeyondList && !requests.some(request => request.requestedAt === createdAt);
}

function buildRow(notifications) {
  const [newest] = notifications;
  return {
    ...newest,
    title: notifications.length > 1 ? `${notifications.length} join requests handled` : newest.title,
    unreadIds: notifications.filter(({ readAt }) => readAt === null).map(({ id }) => id),
  };
}

/**
 * Returns the unexpired, unblocked notifications with their `unreadIds`, newest first, or undefined until loaded.
 * A group's handled join requests share one row.
 */
export const selectNotificationRows = createSelector(
  [
    selectNotifications,
    state => state.joinRequests,
    selectBlockedUserIds,
    (state, currentTime) => currentTime,
  ],
  (notifications, requestsByGroupId, blockedUserIds, currentTime) => {
    if (!notifications) {
      return undefined;
    }
    // Firestore deletes expired documents up to a day late.
    const visibleNotifications = notifications.filter(
      item => item.expiresAt > currentTime && !isNotificationBlocked(item, blockedUserIds),
    );
    const notificationsByRowKey = groupBy(visibleNotifications, notification =>
      isHandledRequest(notification, requestsByGroupId[notification.groupId])
        ? `handled/${notification.groupId}`
        : `single/${notification.id}`,
    );
    return Object.values(notificationsByRowKey).map(buildRow);
  },
);

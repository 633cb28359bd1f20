import { createSlice } from '@reduxjs/toolkit';

import { NOTIFICATION_PAGE_SIZE } from '../../api/queries';
import { accountChanged, membershipEnded } from '../../sharedActions';
import { selectBlockedUserIds } from '../profile/profileSlice';

/** The notifications about a group that outlive the membership, because they say how it ended. */
export const MEMBERSHIP_END_TYPES = ['joinDeclined', 'memberRemoved', 'groupDeleted'];

/** The types of a thread's notification, which each new message rewrites. */
export const THREAD_TYPES = ['sessionMessage', 'sessionAnnouncement'];

const notificationsSlice = createSlice({
  name: 'notifications',
  initialState: null,
  reducers: {
    notificationsReceived: (state, { payload: notifications }) => notifications,
  },
  extraReducers: builder => {
    builder.addCase(membershipEnded, (notifications, { payload }) =>
      notifications?.filter(
        ({ groupId, type }) => groupId !== payload.groupId || MEMBERSHIP_END_TYPES.includes(type),
      ),
    );
  },
});

export const { notificationsReceived } = notificationsSlice.actions;
export const notificationsReducer = notificationsSlice.reducer;

/** How many notifications the listener reads. It exceeds one page only while the list is open. */
const notificationLimitSlice = createSlice({
  name: 'notificationLimit',
  initialState: NOTIFICATION_PAGE_SIZE,
  reducers: {
    notificationLimitChanged: (state, { payload: limitCount }) => limitCount,
  },
});

export const { notificationLimitChanged } = notificationLimitSlice.actions;
export const notificationLimitReducer = notificationLimitSlice.reducer;

/** The server's count of unread notifications, or null until loaded. */
const unreadCountSlice = createSlice({
  name: 'unreadCount',
  initialState: null,
  reducers: {
    unreadCountReceived: (state, { payload: unreadCount }) => unreadCount,
  },
});

export const { unreadCountReceived } = unreadCountSlice.actions;
export const unreadCountReducer = unreadCountSlice.reducer;

/** The group of the membership that ended last, or null. The server deletes its notifications afterwards. */
const formerGroupIdSlice = createSlice({
  name: 'formerGroupId',
  initialState: null,
  reducers: {},
  extraReducers: builder => {
    builder
      .addCase(accountChanged, () => null)
      .addCase(membershipEnded, (state, { payload }) => payload.groupId);
  },
});

export const formerGroupIdReducer = formerGroupIdSlice.reducer;

export const selectFormerGroupId = state => state.formerGroupId;
export const selectNotificationLimit = state => state.notificationLimit;

/** Returns the listener's result, newest first, or null until loaded. */
export const selectNotifications = state => state.cache.notifications;

export function isNotificationBlocked({ type, authorId }, blockedUserIds) {
  return type === 'sessionMessage' && blockedUserIds.includes(authorId);
}

/** The live list is a lower bound while the server's count is loading or has failed. Both include blocked rows. */
export function selectUnreadCount(state, currentTime) {
  const listedUnread = (selectNotifications(state) ?? []).filter(
    ({ readAt, expiresAt }) => readAt === null && expiresAt > currentTime,
  );
  const blockedUnread = listedUnread.filter(item => isNotificationBlocked(item, selectBlockedUserIds(state)));
  return Math.max(state.cache.unreadCount ?? 0, listedUnread.length) - blockedUnread.length;
}

export function selectHasUnreadMessages(state, sessionId) {
  const notification = selectNotifications(state)?.find(
    item => THREAD_TYPES.includes(item.type) && item.sessionId === sessionId,
  );
  return notification?.readAt === null && !isNotificationBlocked(notification, selectBlockedUserIds(state));
}

import { createSlice } from '@reduxjs/toolkit';
import unionBy from 'lodash/unionBy';

import { THREAD_TYPES } from '@courtfolk/functions/domain';

import { LATEST_NOTIFICATION_COUNT } from '../../api/queries';
import { accountChanged, membershipEnded } from '../../sharedActions';
import { selectBlockedUserIds } from '../profile/profileSlice';

/** The notifications about a group that outlive the membership, because they say how it ended. */
export const MEMBERSHIP_END_TYPES = ['joinDeclined', 'memberRemoved', 'groupDeleted'];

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

/** How many notifications the listener reads. It is one page once the list has been opened. */
const notificationLimitSlice = createSlice({
  name: 'notificationLimit',
  initialState: LATEST_NOTIFICATION_COUNT,
  reducers: {
    notificationLimitChanged: (state, { payload: limitCount }) => limitCount,
  },
});

export const { notificationLimitChanged } = notificationLimitSlice.actions;
export const notificationLimitReducer = notificationLimitSlice.reducer;

/** The newest unread notifications of threads, which can be older than those of the list. */
const unreadThreadsSlice = createSlice({
  name: 'unreadThreads',
  initialState: [],
  reducers: {
    unreadThreadsReceived: (state, { payload: notifications }) => notifications,
  },
  extraReducers: builder => {
    builder
      .addCase(accountChanged, () => [])
      .addCase(membershipEnded, (notifications, { payload }) =>
        notifications.filter(({ groupId }) => groupId !== payload.groupId),
      );
  },
});

export const { unreadThreadsReceived } = unreadThreadsSlice.actions;
export const unreadThreadsReducer = unreadThreadsSlice.reducer;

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
export const selectUnreadThreads = state => state.unreadThreads;
export const selectNotificationLimit = state => state.notificationLimit;

/** Returns the listener's result, newest first, or null until loaded. */
export const selectNotifications = state => state.cache.notifications;

export function isNotificationBlocked({ type, authorId }, blockedUserIds) {
  return type === 'sessionMessage' && blockedUserIds.includes(authorId);
}

/** Offline after a restart, only the list is known. */
function selectLoadedUnread(state) {
  return unionBy(selectNotifications(state), selectUnreadThreads(state), 'id').filter(
    ({ readAt }) => readAt === null,
  );
}

/** The live results are a lower bound while the server's count is loading or has failed. Both include blocked rows. */
export function selectUnreadCount(state, currentTime) {
  const listedUnread = selectLoadedUnread(state).filter(({ expiresAt }) => expiresAt > currentTime);
  const blockedUnread = listedUnread.filter(item => isNotificationBlocked(item, selectBlockedUserIds(state)));
  return Math.max(state.cache.unreadCount ?? 0, listedUnread.length) - blockedUnread.length;
}

export function selectHasUnreadMessages(state, sessionId) {
  return selectLoadedUnread(state).some(
    item =>
      THREAD_TYPES.includes(item.type) &&
      item.sessionId === sessionId &&
      !isNotificationBlocked(item, selectBlockedUserIds(state)),
  );
}

import { createSlice } from '@reduxjs/toolkit';

import { NOTIFICATION_PAGE_SIZE } from '../../api/queries';
import { membershipEnded } from '../../sharedActions';

/** The notifications about a group that outlive the membership, because they say how it ended. */
const MEMBERSHIP_END_TYPES = ['joinDeclined', 'memberRemoved', 'groupDeleted'];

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

export const selectNotificationLimit = state => state.notificationLimit;

/** Returns the listener's result, newest first, or null until loaded. */
export const selectNotifications = state => state.cache.notifications;

export function selectUnreadCount(state, currentTime) {
  const notifications = selectNotifications(state) ?? [];
  return notifications.filter(({ readAt, expiresAt }) => readAt === null && expiresAt > currentTime).length;
}

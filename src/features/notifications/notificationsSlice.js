import { createSlice } from '@reduxjs/toolkit';

import { membershipEnded } from '../../sharedActions';

/** The notifications about a group that outlast the membership, because they say how it ended. */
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

/** Returns the latest page, newest first, or null until loaded. */
export const selectNotifications = state => state.cache.notifications;

export function selectUnreadCount(state, currentTime) {
  const notifications = selectNotifications(state) ?? [];
  return notifications.filter(({ readAt, expiresAt }) => readAt === null && expiresAt > currentTime).length;
}

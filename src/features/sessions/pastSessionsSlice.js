import { createSlice } from '@reduxjs/toolkit';

import { accountChanged, membershipEnded } from '../../sharedActions';

/**
 * Each group's fetched pages as `{ sessionIds, cursor, nextCursor }`. `cursor` is that of the latest
 * requested page, and null for the first. `nextCursor` is null after the last page.
 */
const pastSessionsSlice = createSlice({
  name: 'pastSessions',
  initialState: {},
  reducers: {
    pastPageReceived(state, { payload: { groupId, cursor, sessionIds, nextCursor } }) {
      const previousIds = cursor && groupId in state ? state[groupId].sessionIds : [];
      state[groupId] = { sessionIds: [...new Set([...previousIds, ...sessionIds])], cursor, nextCursor };
    },
    pastCursorChanged(state, { payload: { groupId, cursor } }) {
      if (groupId in state) {
        state[groupId].cursor = cursor;
      }
    },
  },
  extraReducers: builder => {
    builder
      .addCase(accountChanged, () => ({}))
      .addCase(membershipEnded, (state, { payload: { groupId } }) => {
        delete state[groupId];
      });
  },
});

export const { pastPageReceived, pastCursorChanged } = pastSessionsSlice.actions;
export const pastSessionsReducer = pastSessionsSlice.reducer;

/** Returns undefined until the first page is loaded. */
export const selectPastPages = (state, groupId) => state.pastSessions[groupId];

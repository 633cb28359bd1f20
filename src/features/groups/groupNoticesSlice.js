import { createSlice } from '@reduxjs/toolkit';

import { accountChanged, membershipEnded } from '../../sharedActions';
import { groupReceived } from './groupsSlice';

/** Remembers, by group id, why a group left the list, until the user dismisses the notice. */
const groupNoticesSlice = createSlice({
  name: 'groupNotices',
  initialState: {},
  reducers: {
    groupNoticeDismissed(state, { payload: groupId }) {
      delete state[groupId];
    },
  },
  extraReducers: builder => {
    builder
      .addCase(accountChanged, () => ({}))
      .addCase(membershipEnded, (state, { payload: notice }) => {
        state[notice.groupId] = notice;
      })
      .addCase(groupReceived, (state, { payload: group }) => {
        delete state[group.id];
      });
  },
});

export const { groupNoticeDismissed } = groupNoticesSlice.actions;
export const groupNoticesReducer = groupNoticesSlice.reducer;

export const selectGroupNotices = state => state.groupNotices;

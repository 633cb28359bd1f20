import { createSlice } from '@reduxjs/toolkit';

import { accountChanged, membershipEnded } from '../../sharedActions';
import { groupReceived, membershipsReceived } from './groupsSlice';

/**
 * Remembers, by group id, why a group left the list, until the user dismisses the notice or asks to join
 * again.
 */
const groupNoticesSlice = createSlice({
  name: 'groupNotices',
  initialState: {},
  reducers: {
    groupNoticeResolved(state, { payload: { groupId, reason } }) {
      if (groupId in state) {
        state[groupId].reason = reason;
      }
    },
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
      .addCase(membershipsReceived, (state, { payload: memberships }) => {
        for (const { groupId } of memberships.filter(({ status }) => status === 'pending')) {
          delete state[groupId];
        }
      })
      .addCase(groupReceived, (state, { payload: group }) => {
        delete state[group.id];
      });
  },
});

export const { groupNoticeResolved, groupNoticeDismissed } = groupNoticesSlice.actions;
export const groupNoticesReducer = groupNoticesSlice.reducer;

export const selectGroupNotices = state => state.groupNotices;

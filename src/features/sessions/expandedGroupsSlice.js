import { createSlice } from '@reduxjs/toolkit';

import { accountChanged } from '../../sharedActions';

/** The groups whose listeners read every upcoming session instead of the first few, by id. */
const expandedGroupsSlice = createSlice({
  name: 'expandedGroups',
  initialState: {},
  reducers: {
    allUpcomingSessionsRequested(state, { payload: groupId }) {
      state[groupId] = true;
    },
  },
  extraReducers: builder => {
    builder.addCase(accountChanged, () => ({}));
  },
});

export const { allUpcomingSessionsRequested } = expandedGroupsSlice.actions;
export const expandedGroupsReducer = expandedGroupsSlice.reducer;

export const selectIsGroupExpanded = (state, groupId) => groupId in state.expandedGroups;

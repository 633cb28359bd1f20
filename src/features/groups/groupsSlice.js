import { createSelector, createSlice } from '@reduxjs/toolkit';

import { membershipEnded } from '../../sharedActions';
import { sortByText } from '../../utils/text';

const RECENT_GROUP_COUNT = 3;

const groupsSlice = createSlice({
  name: 'groups',
  initialState: { isLoaded: false, membershipsByGroupId: {}, groupsById: {}, recentGroupIds: [] },
  reducers: {
    /** Adds or updates the user's own memberships. Only membershipEnded removes one. */
    membershipsReceived(state, { payload: memberships }) {
      for (const membership of memberships) {
        state.membershipsByGroupId[membership.groupId] = membership;
      }
      state.isLoaded = true;
    },
    groupReceived(state, { payload: group }) {
      state.groupsById[group.id] = group;
    },
    groupOpened(state, { payload: groupId }) {
      state.recentGroupIds = [...new Set([groupId, ...state.recentGroupIds])].slice(0, RECENT_GROUP_COUNT);
    },
  },
  extraReducers: builder => {
    builder.addCase(membershipEnded, (state, { payload: { groupId } }) => {
      delete state.membershipsByGroupId[groupId];
      delete state.groupsById[groupId];
      state.recentGroupIds = state.recentGroupIds.filter(id => id !== groupId);
    });
  },
});

export const { membershipsReceived, groupReceived, groupOpened } = groupsSlice.actions;
export const groupsReducer = groupsSlice.reducer;

export const selectAreGroupsLoaded = state => state.cache.groups.isLoaded;
export const selectGroup = (state, groupId) => state.cache.groups.groupsById[groupId];
export const selectMembership = (state, groupId) => state.cache.groups.membershipsByGroupId[groupId];

/** Active memberships by group name, then pending ones. */
export const selectMemberships = createSelector(
  state => state.cache.groups.membershipsByGroupId,
  membershipsByGroupId => {
    const memberships = sortByText(Object.values(membershipsByGroupId), 'groupName');
    return [
      ...memberships.filter(membership => membership.status === 'active'),
      ...memberships.filter(membership => membership.status === 'pending'),
    ];
  },
);

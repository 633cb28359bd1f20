import { createSelector } from '@reduxjs/toolkit';

import { selectUserId } from '../auth/authSlice';
import { createGroupListSlice } from '../groups/createGroupListSlice';

/** Shown for a user id without an active membership. */
export const FORMER_MEMBER_NAME = 'Former member';

const membersSlice = createGroupListSlice('members');

export const membersReceived = membersSlice.actions.listReceived;
export const membersReducer = membersSlice.reducer;

/** Returns `{ id, displayName, role, joinedAt }` items, where `id` is the user id, or undefined until loaded. */
export const selectMembers = (state, groupId) => state.cache.members[groupId];

/** Returns display names by user id, or undefined until loaded. */
export const selectMemberNames = createSelector(
  selectMembers,
  members => members && Object.fromEntries(members.map(member => [member.id, member.displayName])),
);

/** Returns undefined until the members are loaded. */
export function selectIsLastAdmin(state, groupId) {
  const admins = selectMembers(state, groupId)?.filter(member => member.role === 'admin');
  return admins && admins.length === 1 && admins[0].id === selectUserId(state);
}

export const getDisplayName = member => member.displayName;

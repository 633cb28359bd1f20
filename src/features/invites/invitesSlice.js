import { createGroupListSlice } from '../groups/createGroupListSlice';

const invitesSlice = createGroupListSlice('invites');

export const invitesReceived = invitesSlice.actions.listReceived;
export const invitesReducer = invitesSlice.reducer;

/** Returns the unrevoked invites, newest first, or undefined until loaded. */
export const selectInvites = (state, groupId) => state.invites[groupId];

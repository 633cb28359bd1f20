import { createGroupListSlice } from '../groups/createGroupListSlice';
import { selectMembership } from '../groups/groupsSlice';

const NO_REQUESTS = [];

const joinRequestsSlice = createGroupListSlice('joinRequests');

export const joinRequestsReceived = joinRequestsSlice.actions.listReceived;
export const joinRequestsReducer = joinRequestsSlice.reducer;

export function selectJoinRequests(state, groupId) {
  const isAdmin = selectMembership(state, groupId)?.role === 'admin';
  return (isAdmin && state.joinRequests[groupId]) || NO_REQUESTS;
}

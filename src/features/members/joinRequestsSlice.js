import { MAX_APPROVALS_PER_REQUEST } from '@courtfolk/functions/domain';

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

/** True if `requestCount` reaches the listener's limit, so that more requests can be pending. */
export function isRequestListFull(requestCount) {
  return requestCount >= MAX_APPROVALS_PER_REQUEST;
}

/** Returns "3", or "200+" for a full list. */
export function formatRequestCount(requestCount) {
  return isRequestListFull(requestCount) ? `${requestCount}+` : String(requestCount);
}

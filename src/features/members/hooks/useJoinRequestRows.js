import { useIsFocused } from '@react-navigation/native';
import keyBy from 'lodash/keyBy';
import unionBy from 'lodash/unionBy';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { selectJoinRequests } from '../joinRequestsSlice';
import { selectMemberNames } from '../membersSlice';

/** A user's second request has the same document id as the first, but its own row. */
const getRowId = request => `${request.userId}/${request.requestedAt}`;

/** Returns `requests` and, while the screen has focus, those that have left it, each at its first index. */
function useRetainedRequests(requests) {
  const isFocused = useIsFocused();
  const [retainedRequests, setRetainedRequests] = useState([]);
  const listedRequests = unionBy(retainedRequests, requests, getRowId);
  const nextRetainedRequests = isFocused ? listedRequests : [];
  if (nextRetainedRequests.length !== retainedRequests.length) {
    setRetainedRequests(nextRetainedRequests);
  }
  return listedRequests;
}

/**
 * Returns the group's join requests as `rows` of `{ id, request, outcome }`, so that no row moves under a
 * finger. `outcome` is null while the request is pending, and then 'approved', 'declined' or 'closed'.
 * `recordOutcome(rows, outcome)` stores what this admin did, and the outcome 'hidden' removes those rows.
 */
export function useJoinRequestRows(groupId) {
  const requests = useSelector(state => selectJoinRequests(state, groupId));
  const memberNames = useSelector(state => selectMemberNames(state, groupId));
  const [outcomesByRowId, setOutcomesByRowId] = useState({});
  const pendingRequestsByRowId = keyBy(requests, getRowId);

  function buildRow(request) {
    const id = getRowId(request);
    const pendingRequest = pendingRequestsByRowId[id];
    const closedOutcome = memberNames?.[request.userId] === undefined ? 'closed' : 'approved';
    const outcome = outcomesByRowId[id] ?? (pendingRequest ? null : closedOutcome);
    return { id, request: pendingRequest ?? request, outcome };
  }

  function recordOutcome(answeredRows, outcome) {
    const newOutcomes = Object.fromEntries(answeredRows.map(({ id }) => [id, outcome]));
    setOutcomesByRowId(outcomes => ({ ...outcomes, ...newOutcomes }));
  }

  const rows = useRetainedRequests(requests)
    .map(buildRow)
    .filter(row => row.outcome !== 'hidden');
  return { rows, requestCount: requests.length, recordOutcome };
}

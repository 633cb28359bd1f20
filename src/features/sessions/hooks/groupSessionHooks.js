import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { MAX_LISTED_UPCOMING_SESSIONS, NEXT_SESSION_COUNT } from '../../../api/queries';
import { useSubscription } from '../../../connection/useSubscription';
import { useServices } from '../../../services/ServicesContext';
import { allUpcomingSessionsRequested, selectIsGroupExpanded } from '../expandedGroupsSlice';
import { closedSessionsReceived } from '../sessionsSlice';

/** Makes selectGroupSessions hold every upcoming session of the group, until the app is closed. Null does nothing. */
export function useAllUpcomingSessions(groupId) {
  const dispatch = useDispatch();
  useEffect(() => {
    if (groupId) {
      dispatch(allUpcomingSessionsRequested(groupId));
    }
  }, [groupId, dispatch]);
}

/** Adds the group's cancelled sessions to selectGroupSessions, and keeps those that end meanwhile in it. */
export function useClosedSessions(groupId) {
  const { api } = useServices();
  const dispatch = useDispatch();
  const isExpanded = useSelector(state => selectIsGroupExpanded(state, groupId));
  const [openedAt] = useState(Date.now);
  const limitCount = isExpanded ? MAX_LISTED_UPCOMING_SESSIONS : NEXT_SESSION_COUNT;
  useSubscription(api.subscribeToClosedSessions, { groupId, openedAt, limitCount }, sessions =>
    dispatch(closedSessionsReceived({ groupId, sessions })),
  );
}

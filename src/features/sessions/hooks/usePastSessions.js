import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useFetch } from '../../../connection/useSubscription';
import { useServices } from '../../../services/ServicesContext';
import { pastCursorChanged, pastPageReceived, selectPastPages } from '../pastSessionsSlice';
import {
  listSessions,
  selectGroupSessions,
  selectRecentSessionIds,
  selectSessionsById,
  sessionsReceived,
} from '../sessionsSlice';

/** Returns the group's ended `sessions`, newest first, with the state of their paging and `{ error, retry }`. */
export function usePastSessions(groupId, currentTime) {
  const { api } = useServices();
  const dispatch = useDispatch();
  const pages = useSelector(state => selectPastPages(state, groupId));
  const sessionsById = useSelector(selectSessionsById);
  const listenedSessions = useSelector(state => selectGroupSessions(state, groupId));
  const recentSessionIds = useSelector(selectRecentSessionIds);
  const cursor = pages?.cursor ?? null;

  const { error, retry } = useFetch(
    api.fetchPastSessions,
    { groupId, cursor },
    ({ sessions, nextCursor }) => {
      dispatch(sessionsReceived({ sessions }));
      dispatch(pastPageReceived({ groupId, cursor, sessionIds: sessions.map(({ id }) => id), nextCursor }));
    },
  );

  // The next visit starts from the first page.
  useEffect(
    () => () => {
      dispatch(pastCursorChanged({ groupId, cursor: null }));
    },
    [groupId, dispatch],
  );

  // Pages are not stored, so an offline start lists the recently opened sessions instead.
  const fetchedIds = pages?.sessionIds ?? recentSessionIds;
  // A session that ended after the first page was fetched is only in the listener's result.
  const sessions = listSessions(sessionsById, [...fetchedIds, ...listenedSessions.map(({ id }) => id)])
    .filter(session => session.groupId === groupId && session.endAt <= currentTime)
    .reverse();

  const isNextPageRequested = cursor !== null && cursor.id === pages.nextCursor?.id;
  return {
    sessions,
    error,
    retry,
    isLoaded: pages !== undefined,
    isFetching: pages === undefined || isNextPageRequested,
    isComplete: pages?.nextCursor === null,
    loadNextPage: () => dispatch(pastCursorChanged({ groupId, cursor: pages.nextCursor })),
  };
}

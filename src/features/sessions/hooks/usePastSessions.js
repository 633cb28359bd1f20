import { useInfiniteQuery } from '@tanstack/react-query';
import { useDispatch, useSelector } from 'react-redux';

import { useServices } from '../../../services/ServicesContext';
import { selectGroupSessions, sessionsReceived } from '../sessionsSlice';

/** Returns the group's ended `sessions`, newest first, and the infinite `query` that fetches more. */
export function usePastSessions(groupId, currentTime) {
  const { api } = useServices();
  const dispatch = useDispatch();
  const cachedSessions = useSelector(state => selectGroupSessions(state, groupId));

  const query = useInfiniteQuery({
    queryKey: ['pastSessions', groupId],
    initialPageParam: null,
    async queryFn({ pageParam: cursor, signal }) {
      const { sessions, nextCursor } = await api.fetchPastSessions({ groupId, cursor });
      // The screen closes, which aborts `signal`, when the group is purged or the user signs out.
      if (!signal.aborted) {
        dispatch(sessionsReceived({ sessions }));
      }
      return { nextCursor };
    },
    getNextPageParam: page => page.nextCursor,
  });

  // An older session that a link put in the cache would otherwise be listed ahead of its page.
  const pages = query.data?.pages ?? [];
  const fetchedSince = pages[pages.length - 1]?.nextCursor?.endAt ?? 0;
  const sessions = cachedSessions
    .filter(({ endAt }) => endAt <= currentTime && endAt >= fetchedSince)
    .reverse();
  return { sessions, query };
}

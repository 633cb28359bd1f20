import { isSessionOpen } from '@courtfolk/functions/domain';

import { NEXT_SESSION_COUNT } from '../../api/querySizes';
import { nextSessionsReceived, selectGroupSessions, selectSession, sessionsReceived } from './sessionsSlice';

/**
 * A thunk that stores a group's next sessions. A cached session that belongs among them but is missing was
 * cancelled or moved, and the listener does not say which, so it is fetched again.
 */
export function receiveNextSessions(groupId, sessions) {
  return async (dispatch, getState, { api }) => {
    dispatch(nextSessionsReceived({ groupId, sessions }));

    const receivedIds = sessions.map(session => session.id);
    const coveredUntil = sessions[NEXT_SESSION_COUNT - 1]?.startAt ?? Infinity;
    const staleSessions = selectGroupSessions(getState(), groupId).filter(
      session =>
        isSessionOpen(session, Date.now()) &&
        session.startAt < coveredUntil &&
        !receivedIds.includes(session.id),
    );

    // A failed fetch is repeated with the next snapshot, which a reconnection causes.
    const results = await Promise.allSettled(staleSessions.map(session => api.fetchSession(session.id)));
    // The group can have been purged from the cache in the meantime.
    const refreshedSessions = results
      .map(result => result.value)
      .filter(session => session && selectSession(getState(), session.id));
    if (refreshedSessions.length > 0) {
      dispatch(sessionsReceived({ sessions: refreshedSessions }));
    }
  };
}

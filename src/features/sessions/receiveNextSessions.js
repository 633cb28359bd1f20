import { isSessionUpcoming } from '@courtfolk/functions/domain';

import { logUnexpectedError } from '../../api/errors';
import {
  nextSessionsReceived,
  selectSession,
  selectSessionsById,
  sessionCancellationFound,
  sessionsReceived,
} from './sessionsSlice';

/**
 * A thunk that stores a group's next sessions. A cached session that belongs among them but is missing was
 * cancelled or moved, and the listener does not say which, so it is fetched again.
 */
export function receiveNextSessions(groupId, sessions, limitCount) {
  return async (dispatch, getState, { api, logger }) => {
    dispatch(nextSessionsReceived({ groupId, sessions, isPartial: sessions.length === limitCount }));

    const receivedIds = sessions.map(session => session.id);
    const coveredUntil = sessions[limitCount - 1]?.startAt ?? Infinity;
    const staleSessions = Object.values(selectSessionsById(getState())).filter(
      session =>
        session.groupId === groupId &&
        isSessionUpcoming(session, Date.now()) &&
        session.startAt < coveredUntil &&
        !receivedIds.includes(session.id),
    );

    async function refreshSession({ id }) {
      try {
        const session = await api.fetchSession(id);
        // The group can have been purged from the cache during the fetch.
        if (!session || !selectSession(getState(), id)) {
          return;
        }
        dispatch(sessionsReceived({ sessions: [session] }));
        if (session.status === 'cancelled') {
          dispatch(sessionCancellationFound(session));
        }
      } catch (error) {
        // The next snapshot, which a reconnection causes, repeats the fetch.
        logUnexpectedError(logger, `Fetching the session ${id} failed`, error);
      }
    }
    await Promise.all(staleSessions.map(refreshSession));
  };
}

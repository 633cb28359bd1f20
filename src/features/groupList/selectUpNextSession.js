import { getRsvp, isSessionUpcoming } from '@courtfolk/functions/domain';

import { selectUserId } from '../auth/authSlice';
import { selectQueuedRsvp } from '../rsvps/rsvpQueueSlice';
import { selectAllNextSessions } from '../sessions/sessionsSlice';

/**
 * The session `pinnedSessionId` while it is upcoming, or else the earliest of any group. One in progress comes
 * first only if the user is confirmed, and one answered Out only if there is no other.
 */
export function selectUpNextSession(state, currentTime, pinnedSessionId) {
  const userId = selectUserId(state);
  const sessions = selectAllNextSessions(state).filter(session => isSessionUpcoming(session, currentTime));
  const getStatus = session => (selectQueuedRsvp(state, session.id) ?? getRsvp(session, userId)).status;
  const candidates = sessions.filter(session => getStatus(session) !== 'out');
  return (
    sessions.find(session => session.id === pinnedSessionId) ??
    candidates.find(session => session.startAt > currentTime || session.confirmedUserIds.includes(userId)) ??
    candidates[0] ??
    sessions.find(session => session.startAt > currentTime) ??
    sessions[0]
  );
}

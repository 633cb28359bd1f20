import { getPromotedUserIds } from '../../domain/index.js';
import { enqueueEvent } from '../outbox/enqueueEvent.js';
import { writeRsvp } from './writeRsvp.js';

/**
 * Updates the RSVPs of the players that `edits` (`{ session, changes }`) promote from a waitlist, and
 * notifies each player once, also when an edit of a series promotes them in several sessions.
 */
export function recordPromotions(context, edits, actorId = null) {
  const sessionIdsByUserId = new Map();
  for (const { session, changes } of edits) {
    const updatedSession = { ...session, ...changes };
    for (const userId of getPromotedUserIds(session, updatedSession)) {
      writeRsvp(context, updatedSession, { userId });
      sessionIdsByUserId.set(userId, [...(sessionIdsByUserId.get(userId) ?? []), session.id]);
    }
  }

  for (const [userId, sessionIds] of sessionIdsByUserId) {
    const { groupId } = edits[0].session;
    enqueueEvent(context, { type: 'waitlistPromoted', groupId, sessionIds, userId, actorId });
  }
}

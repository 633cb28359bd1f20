import { isSessionOpen, removeRsvp, removeRsvpWithoutPromotion } from '../../domain/index.js';
import { readDocuments } from '../database/reads.js';
import { getMembershipRef, getOnMyWayRef, getRsvpRef, getSessionRef } from '../database/references.js';
import { runTransaction } from '../database/runTransaction.js';
import { writeSessionRevision } from '../sessions/sessionWrites.js';
import { recordPromotions } from './recordPromotions.js';

/** Deletes the user's RSVP and "On my way" record of one session, unless the user has rejoined the group. */
export function removeFormerMemberRsvp(services, { groupId, sessionId, userId }) {
  return runTransaction(services, async context => {
    const { transaction, currentTime } = context;
    const [session, membership] = await readDocuments(context, [
      getSessionRef(context, sessionId),
      getMembershipRef(context, groupId, userId),
    ]);
    // Without the session, the group is being deleted together with its RSVPs.
    if (session === null || membership?.status === 'active') {
      return;
    }

    const changes = isSessionOpen(session, currentTime)
      ? removeRsvp(session, userId)
      : removeRsvpWithoutPromotion(session, userId);
    transaction.delete(getRsvpRef(context, sessionId, userId));
    transaction.delete(getOnMyWayRef(context, sessionId, userId));
    writeSessionRevision(context, session, changes);
    recordPromotions(context, [{ session, changes }]);
  });
}

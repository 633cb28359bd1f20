import { isSessionUpcoming, removeRsvp, removeRsvpWithoutPromotion } from '../../domain/index.js';
import { readDocuments } from '../database/reads.js';
import { getMembershipRef, getSessionRef } from '../database/references.js';
import { runTransaction } from '../database/transactions.js';
import { readDueAllocation } from './allocation.js';
import { commitAttendance } from './commitAttendance.js';

/** Deletes the user's RSVP and "On my way" record of one session, unless the user has rejoined the group. */
export function removeFormerMemberRsvp(services, { groupId, sessionId, userId }) {
  return runTransaction(services, async context => {
    const [session, membership] = await readDocuments(context, [
      getSessionRef(context, sessionId),
      getMembershipRef(context, groupId, userId),
    ]);
    // Without the session, the group is being deleted together with its RSVPs.
    if (session === null || membership?.status === 'active') {
      return;
    }

    const allocation = await readDueAllocation(context, session);
    const removeAnswer = isSessionUpcoming(session, context.currentTime)
      ? removeRsvp
      : removeRsvpWithoutPromotion;
    const changes = { ...allocation, ...removeAnswer({ ...session, ...allocation }, userId) };
    commitAttendance(context, [{ session, changes }]);
  });
}

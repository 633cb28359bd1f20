import { applyRsvp, getRsvp, getRsvpConflictCode, isAnswerAllowed } from '../../domain/index.js';
import { assertGroupMember } from '../access/groupAccess.js';
import {
  assertAcceptingRsvps,
  assertSessionExists,
  createSignUpsClosedRejection,
} from '../access/sessionAccess.js';
import { assertUserExists } from '../access/userAccess.js';
import { createRejection } from '../callables/createRejection.js';
import { readDocuments } from '../database/reads.js';
import { getGroupRef, getMembershipRef, getRsvpRef, getUserRef } from '../database/references.js';
import { readSessionOptimistically } from '../database/sessionWrites.js';
import { splitIntoChunks } from '../utils/batches.js';
import { readDueAllocation } from './allocation.js';
import { commitAttendance, getRsvpFields } from './commitAttendance.js';

const DOCUMENTS_PER_REQUEST = 3;
// What a batch uses of the group, the memberships and the RSVPs. A user only has to exist.
const LOCKED_FIELDS = ['deletedAt', 'userId', 'status', 'role', 'deviceId', 'sequenceNumber', 'revision'];

/**
 * Returns the `session`, and for each request an entry with its `storedRsvp` and any `error`.
 *
 * The session is not locked, because instances that each hold a read lock on it deadlock when they write it. It is
 * read last: any change to a player's answer writes their RSVP document, which is locked by then. So the copy stays
 * true for these players until the commit, also in a batch that does not write the session.
 */
async function readBatch(context, { groupId, sessionId, requests }) {
  const [group, ...requestDocuments] = await readDocuments(
    context,
    [
      getGroupRef(context, groupId),
      ...requests.flatMap(({ actorId, playerId }) => [
        getUserRef(context, actorId),
        getMembershipRef(context, groupId, actorId),
        getRsvpRef(context, sessionId, playerId),
      ]),
    ],
    LOCKED_FIELDS,
  );
  const session = await readSessionOptimistically(context, sessionId);

  const documentsByRequest = splitIntoChunks(requestDocuments, DOCUMENTS_PER_REQUEST);
  const entries = requests.map((request, index) => {
    const [user, membership, storedRsvp] = documentsByRequest[index];
    try {
      assertUserExists(user, request.actorId);
      assertSessionExists(session, sessionId);
      assertGroupMember({ group, membership }, groupId);
      assertAcceptingRsvps(session, context.currentTime);
      return { request, storedRsvp, membership };
    } catch (error) {
      return { request, error };
    }
  });
  return { session, entries };
}

/** Returns the rejection of a `request` that conflicts with a later change, or null. */
export function findRsvpConflict(session, request, latestAnswer) {
  const errorCode = getRsvpConflictCode(session, request, latestAnswer);
  const message = `baseRevision ${request.baseRevision} precedes a conflicting change of session ${session.id}`;
  const details = { status: getRsvp(session, request.playerId).status, revision: session.revision };
  return errorCode && createRejection(errorCode, message, details);
}

/** Sequence numbers order the requests of one device only. */
function isSuperseded({ deviceId, sequenceNumber }, latestRsvp) {
  return (
    deviceId !== null && deviceId === latestRsvp?.deviceId && sequenceNumber <= latestRsvp.sequenceNumber
  );
}

/**
 * Applies the entries without an `error` in order. Returns the session's `changes`, each player's last
 * effective answer, and the `errors` by entry index.
 */
function applyRequests({ currentTime }, { session, allocation, entries }) {
  const answersByPlayerId = new Map();
  let changes = allocation;

  function applyRequest({ request, storedRsvp, membership }) {
    const { playerId, actorId, status, deviceId, sequenceNumber } = request;
    const currentSession = { ...session, ...changes };
    const currentStatus = getRsvp(currentSession, playerId).status;
    const latestAnswer = answersByPlayerId.get(playerId) ?? storedRsvp;
    if (isSuperseded(request, latestAnswer)) {
      return null;
    }
    const conflict = findRsvpConflict(currentSession, request, latestAnswer);
    if (conflict !== null) {
      return conflict;
    }
    if (status !== currentStatus && !isAnswerAllowed(session, { status, membership, currentTime })) {
      return createSignUpsClosedRejection(session);
    }

    // The same status from another device takes a revision too, so that an older tap conflicts with it.
    const isNewAnswer = status !== currentStatus || deviceId !== latestAnswer?.deviceId;
    if (isNewAnswer) {
      changes = { ...changes, ...applyRsvp(currentSession, { userId: playerId, status }) };
    }
    const revision = isNewAnswer ? session.revision + 1 : latestAnswer.revision;
    answersByPlayerId.set(playerId, { playerId, actorId, deviceId, sequenceNumber, revision });
    return null;
  }

  const errors = entries.map(entry => entry.error ?? applyRequest(entry));
  return { changes, answers: [...answersByPlayerId.values()], errors };
}

/** Applies `batch.requests` to one session in order. Returns `{ response }` or `{ error }` for each. */
export async function applyRsvpBatch(context, batch) {
  const { session, entries } = await readBatch(context, batch);
  if (entries.every(({ error }) => error)) {
    return entries;
  }

  const allocation = await readDueAllocation(context, session);
  const { changes, answers, errors } = applyRequests(context, { session, allocation, entries });
  const [updatedSession] = commitAttendance(context, [{ session, changes, answers }]);
  const { revision } = updatedSession;
  return entries.map(({ request }, index) =>
    errors[index]
      ? { error: errors[index] }
      : { response: { ...getRsvpFields(updatedSession, request.playerId), revision } },
  );
}

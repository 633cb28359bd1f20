import { applyRsvp, getRsvp, isAcceptingRsvps } from '../../domain/index.js';
import { assertGroupMember } from '../access/groupAccess.js';
import { assertSessionExists, createSessionClosedRejection } from '../access/sessionAccess.js';
import { assertUserExists } from '../access/userAccess.js';
import { readDocuments } from '../database/reads.js';
import {
  getGroupRef,
  getMembershipRef,
  getRsvpRef,
  getSessionRef,
  getUserRef,
} from '../database/references.js';
import { splitIntoChunks } from '../utils/batches.js';
import { commitAttendance, getRsvpFields } from './commitAttendance.js';

const DOCUMENTS_PER_REQUEST = 3;

/** Reads the whole batch in one round trip. Each entry has the `request`, its `storedRsvp` and any `error`. */
async function readBatch(context, { groupId, sessionId, requests }) {
  const [session, group, ...requestDocuments] = await readDocuments(context, [
    getSessionRef(context, sessionId),
    getGroupRef(context, groupId),
    ...requests.flatMap(({ actorId, playerId }) => [
      getUserRef(context, actorId),
      getMembershipRef(context, groupId, actorId),
      getRsvpRef(context, sessionId, playerId),
    ]),
  ]);

  const documentsByRequest = splitIntoChunks(requestDocuments, DOCUMENTS_PER_REQUEST);
  const entries = requests.map((request, index) => {
    const [user, membership, storedRsvp] = documentsByRequest[index];
    try {
      assertUserExists(user, request.actorId);
      assertSessionExists(session, sessionId);
      assertGroupMember({ group, membership }, groupId);
      if (!isAcceptingRsvps(session, context.currentTime)) {
        throw createSessionClosedRejection(session);
      }
      return { request, storedRsvp };
    } catch (error) {
      return { request, error };
    }
  });
  return { session, entries };
}

/** Sequence numbers order the requests of one device only. */
function isSuperseded({ deviceId, sequenceNumber }, latestRsvp) {
  return (
    deviceId !== null && deviceId === latestRsvp?.deviceId && sequenceNumber <= latestRsvp.sequenceNumber
  );
}

/** Returns the session's `changes` (empty if no status changed) and each player's last effective answer. */
function applyRequests(session, entries) {
  const answersByPlayerId = new Map();
  let changes = {};
  for (const { request, storedRsvp } of entries) {
    const { playerId, actorId, status, deviceId, sequenceNumber } = request;
    if (isSuperseded(request, answersByPlayerId.get(playerId) ?? storedRsvp)) {
      continue;
    }
    answersByPlayerId.set(playerId, { playerId, actorId, deviceId, sequenceNumber });
    const currentSession = { ...session, ...changes };
    if (getRsvp(currentSession, playerId).status !== status) {
      changes = applyRsvp(currentSession, { userId: playerId, status });
    }
  }
  return { changes, answers: [...answersByPlayerId.values()] };
}

/** Applies `batch.requests` to one session in order. Returns `{ response }` or `{ error }` for each. */
export async function applyRsvpBatch(context, batch) {
  const { session, entries } = await readBatch(context, batch);
  const acceptedEntries = entries.filter(({ error }) => !error);
  if (acceptedEntries.length === 0) {
    return entries;
  }

  const [updatedSession] = commitAttendance(context, [
    { session, ...applyRequests(session, acceptedEntries) },
  ]);
  const { revision } = updatedSession;
  return entries.map(({ request, error }) =>
    error ? { error } : { response: { ...getRsvpFields(updatedSession, request.playerId), revision } },
  );
}

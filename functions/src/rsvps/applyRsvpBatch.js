import { applyRsvp, getRsvp } from '../../domain/index.js';
import { assertUserExists } from '../account/assertUserExists.js';
import { readDocuments } from '../database/reads.js';
import {
  getGroupRef,
  getMembershipRef,
  getOnMyWayRef,
  getRsvpRef,
  getSessionRef,
  getUserRef,
} from '../database/references.js';
import { assertGroupMember } from '../groups/groupAccess.js';
import { assertSessionExists, assertSessionOpen } from '../sessions/sessionAccess.js';
import { writeSessionRevision } from '../sessions/sessionWrites.js';
import { splitIntoChunks } from '../utils/splitIntoChunks.js';
import { recordPromotions } from './recordPromotions.js';
import { getRsvpFields, writeRsvp } from './writeRsvp.js';

const DOCUMENTS_PER_REQUEST = 3;

/** Reads the whole batch in one round trip. Each entry has the `request`, its `storedRsvp` and any `error`. */
async function readBatch(context, { groupId, sessionId, requests }) {
  const [session, group, ...requestDocuments] = await readDocuments(context, [
    getSessionRef(context, sessionId),
    getGroupRef(context, groupId),
    ...requests.flatMap(({ userId }) => [
      getUserRef(context, userId),
      getMembershipRef(context, groupId, userId),
      getRsvpRef(context, sessionId, userId),
    ]),
  ]);

  const documentsByRequest = splitIntoChunks(requestDocuments, DOCUMENTS_PER_REQUEST);
  const entries = requests.map((request, index) => {
    const [user, membership, storedRsvp] = documentsByRequest[index];
    try {
      assertUserExists(user, request.userId);
      assertSessionExists(session, sessionId);
      assertGroupMember({ group, membership }, groupId);
      assertSessionOpen(session, context.currentTime);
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

/** Returns each user's last effective request, and the new `attendance` (null if no status changed). */
function applyRequests(session, entries) {
  const latestRequestByUserId = new Map();
  let attendance = null;
  for (const { request, storedRsvp } of entries) {
    if (isSuperseded(request, latestRequestByUserId.get(request.userId) ?? storedRsvp)) {
      continue;
    }
    latestRequestByUserId.set(request.userId, request);
    if (getRsvp(attendance ?? session, request.userId).status !== request.status) {
      attendance = applyRsvp(attendance ?? session, request);
    }
  }
  return { attendance, latestRequests: [...latestRequestByUserId.values()] };
}

function writeAttendance(context, session, attendance) {
  writeSessionRevision(context, session, attendance);
  recordPromotions(context, [{ session, changes: attendance }]);
  session.confirmedUserIds
    .filter(userId => !attendance.confirmedUserIds.includes(userId))
    .forEach(userId => context.transaction.delete(getOnMyWayRef(context, session.id, userId)));
}

/** Applies `batch.requests` to one session in order. Returns `{ response }` or `{ error }` for each. */
export async function applyRsvpBatch(context, batch) {
  const { session, entries } = await readBatch(context, batch);
  const acceptedEntries = entries.filter(({ error }) => !error);
  const { attendance, latestRequests } = applyRequests(session, acceptedEntries);
  const updatedSession = attendance ? { ...session, ...attendance, revision: session.revision + 1 } : session;

  if (attendance) {
    writeAttendance(context, session, attendance);
  }
  for (const { userId, deviceId, sequenceNumber } of latestRequests) {
    writeRsvp(context, updatedSession, { userId, deviceId, sequenceNumber });
  }

  return entries.map(({ request, error }) =>
    error
      ? { error }
      : { response: { ...getRsvpFields(updatedSession, request.userId), revision: updatedSession.revision } },
  );
}

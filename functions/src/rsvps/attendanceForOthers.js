// Changes to the attendance of someone other than the caller: another member, or a guest.

import {
  applyGuestAddition,
  applyGuestRemoval,
  applyRsvp,
  canOverrideRsvp,
  canRemoveGuest,
  getGuestErrorCode,
  getGuests,
  getRsvp,
  isAnswerAllowed,
  MAX_ATTENDANCE_CHANGES_PER_HOUR,
} from '../../domain/index.js';
import { requireActiveMembership } from '../access/membershipReads.js';
import {
  assertAcceptingRsvps,
  assertSessionManager,
  createSignUpsClosedRejection,
  requireSessionAccess,
} from '../access/sessionAccess.js';
import { createRejection } from '../callables/createRejection.js';
import { recordAttempt, requireMemberRateLimit } from '../callables/rateLimits.js';
import { readDocument } from '../database/reads.js';
import { deriveDocumentId, getRsvpRef } from '../database/references.js';
import { enqueueEvent } from '../database/transactions.js';
import { readDueAllocation } from './allocation.js';
import { findRsvpConflict } from './applyRsvpBatch.js';
import { commitAttendance, getRsvpFields } from './commitAttendance.js';

/** Counts the change against the caller's limit and commits `applyChange(session)`. Returns the updated session. */
async function commitChange(context, session, { applyChange, answers }) {
  const limit = {
    keys: ['attendanceChange'],
    maxCount: MAX_ATTENDANCE_CHANGES_PER_HOUR,
    errorCode: 'attendance-change-limit',
  };
  const allocation = await readDueAllocation(context, session);
  recordAttempt(context, await requireMemberRateLimit(context, session.groupId, limit));

  const changes = { ...allocation, ...applyChange({ ...session, ...allocation }) };
  const [updatedSession] = commitAttendance(context, [{ session, changes, answers }], {
    actorId: context.callerId,
  });
  return updatedSession;
}

function buildRsvpResponse(session, playerId) {
  return { ...getRsvpFields(session, playerId), revision: session.revision };
}

/** Repeating the player's current status changes nothing, not even who gave it. */
export async function answerForPlayer(context, { sessionId, playerId, status, baseRevision }) {
  const { callerId: actorId, currentTime } = context;
  const { session, group, membership } = await requireSessionAccess(context, sessionId);
  assertSessionManager(session, membership);
  assertAcceptingRsvps(session, currentTime);
  await requireActiveMembership(context, group.id, playerId);
  if (getRsvp(session, playerId).status === status) {
    return buildRsvpResponse(session, playerId);
  }

  const storedRsvp = await readDocument(context, getRsvpRef(context, sessionId, playerId));
  const conflict = findRsvpConflict(session, { playerId, status, baseRevision, deviceId: null }, storedRsvp);
  if (conflict !== null) {
    throw conflict;
  }
  if (!canOverrideRsvp(storedRsvp, membership)) {
    throw createRejection('own-out-protected', `user ${playerId} answered out, and caller is not an admin`);
  }

  const updatedSession = await commitChange(context, session, {
    applyChange: current => applyRsvp(current, { userId: playerId, status }),
    answers: [{ playerId, actorId, deviceId: null, sequenceNumber: null }],
  });
  enqueueEvent(context, {
    type: 'rsvpSetByOrganizer',
    groupId: group.id,
    sessionId,
    userId: playerId,
    actorId,
  });
  return buildRsvpResponse(updatedSession, playerId);
}

function buildGuestResponse(session, guestId) {
  return { guestId, waitlisted: session.waitlistedGuests.some(({ id }) => id === guestId) };
}

export async function addGuest(context, { sessionId, name, hostUserId = context.callerId }) {
  const { callerId, requestId, currentTime } = context;
  const { session, group, membership } = await requireSessionAccess(context, sessionId);
  const guestId = deriveDocumentId(callerId, requestId, sessionId);
  if (getGuests(session).some(({ id }) => id === guestId)) {
    return buildGuestResponse(session, guestId);
  }

  assertAcceptingRsvps(session, currentTime);
  const errorCode = getGuestErrorCode(session, { group, membership, hostUserId });
  if (errorCode !== null) {
    throw createRejection(
      errorCode,
      `caller cannot add a guest of host ${hostUserId} to session ${sessionId}`,
      { maxCount: group.maxGuestsPerMember },
    );
  }
  if (!isAnswerAllowed(session, { status: 'in', membership, currentTime })) {
    throw createSignUpsClosedRejection(session);
  }

  const updatedSession = await commitChange(context, session, {
    applyChange: current => applyGuestAddition(current, { id: guestId, name, hostUserId }),
  });
  return buildGuestResponse(updatedSession, guestId);
}

/** Removing a guest who is already gone succeeds. */
export async function removeGuest(context, { sessionId, guestId }) {
  const { session, membership } = await requireSessionAccess(context, sessionId);
  assertAcceptingRsvps(session, context.currentTime);
  const guest = getGuests(session).find(({ id }) => id === guestId);
  if (!guest) {
    return;
  }
  if (!canRemoveGuest(session, guest, membership)) {
    throw createRejection(
      'not-guest-host',
      `caller is not an admin, the proposer or the host of guest ${guestId}`,
    );
  }
  await commitChange(context, session, { applyChange: current => applyGuestRemoval(current, guestId) });
}

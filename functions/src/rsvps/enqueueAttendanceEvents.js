import {
  CHASE_LEAD_MS,
  getPromotedGuests,
  getPromotedUserIds,
  isAllocationPending,
} from '../../domain/index.js';
import { enqueueEvent } from '../database/transactions.js';

/** Notifies each promoted player once, also when one edit promotes them in several sessions. */
function enqueuePromotions(context, updates, actorId) {
  const sessionIdsByPlayerId = new Map();
  for (const { session, changes } of updates) {
    for (const playerId of getPromotedUserIds(session, { ...session, ...changes })) {
      sessionIdsByPlayerId.set(playerId, [...(sessionIdsByPlayerId.get(playerId) ?? []), session.id]);
    }
  }
  for (const [userId, sessionIds] of sessionIdsByPlayerId) {
    const { groupId } = updates[0].session;
    enqueueEvent(context, { type: 'waitlistPromoted', groupId, sessionIds, userId, actorId });
  }
}

function enqueueGuestPromotions(context, { session, changes }, actorId) {
  const hostedGuests = getPromotedGuests(session, { ...session, ...changes }).filter(
    ({ hostUserId }) => hostUserId,
  );
  for (const { id: guestId } of hostedGuests) {
    enqueueEvent(context, {
      type: 'guestPromoted',
      groupId: session.groupId,
      sessionId: session.id,
      guestId,
      actorId,
    });
  }
}

function isAllocation({ session, changes }) {
  return isAllocationPending(session) && changes.allocateAt === null;
}

/** Everyone who asked hears the result: one event for those with a spot, and one for the rest. */
function enqueueAllocationResult(context, { session }) {
  const eventFields = { groupId: session.groupId, sessionId: session.id, userIds: session.waitlistedUserIds };
  for (const isForWaitlist of [false, true]) {
    enqueueEvent(context, { type: 'spotsAllocated', ...eventFields, isForWaitlist });
  }
}

function enqueueDropOut(context, { session, changes }, actorId) {
  const { counts, confirmedUserIds } = { ...session, ...changes };
  const isLastDay =
    context.currentTime >= session.startAt - CHASE_LEAD_MS && context.currentTime < session.startAt;
  if (!isLastDay || counts.in >= session.counts.in) {
    return;
  }
  for (const userId of session.confirmedUserIds.filter(id => !confirmedUserIds.includes(id))) {
    enqueueEvent(context, {
      type: 'playerDroppedOut',
      groupId: session.groupId,
      sessionId: session.id,
      userId,
      actorId: actorId ?? userId,
      previousCount: session.counts.in,
    });
  }
}

/** Enqueues the notifications that the `updates` of commitAttendance cause. */
export function enqueueAttendanceEvents(context, updates, actorId) {
  enqueuePromotions(
    context,
    updates.filter(update => !isAllocation(update)),
    actorId,
  );
  updates.filter(isAllocation).forEach(update => enqueueAllocationResult(context, update));
  for (const update of updates) {
    enqueueGuestPromotions(context, update, actorId);
    enqueueDropOut(context, update, actorId);
  }
}

import {
  isOnMyWayWindowOpen,
  isSessionUpcoming,
  ON_MY_WAY_INTERVAL_MS,
  ON_MY_WAY_WINDOW_MS,
} from '../../domain/index.js';
import { createSessionClosedRejection, requireSessionAccess } from '../access/sessionAccess.js';
import { createRejection } from '../callables/createRejection.js';
import { recordAttempt, requireMemberRateLimit } from '../callables/rateLimits.js';
import { getOnMyWayRef } from '../database/references.js';
import { enqueueEvent } from '../database/transactions.js';

export async function sendOnMyWay(context, { sessionId, lateMinutes }) {
  const { transaction, caller, currentTime } = context;
  const { session, group } = await requireSessionAccess(context, sessionId);
  if (!isSessionUpcoming(session, currentTime)) {
    throw createSessionClosedRejection(session);
  }
  if (!session.confirmedUserIds.includes(caller.id)) {
    throw createRejection('on-my-way-not-confirmed', `caller is not confirmed for session ${sessionId}`);
  }
  if (!isOnMyWayWindowOpen(session, currentTime)) {
    throw createRejection('on-my-way-too-early', `startAt is more than ${ON_MY_WAY_WINDOW_MS} ms away`);
  }

  // Kept apart from the record, which answering Out deletes. A new start begins a new interval.
  const rateLimit = await requireMemberRateLimit(context, group.id, {
    keys: ['onMyWay', sessionId, session.startAt],
    maxCount: 1,
    windowMs: ON_MY_WAY_INTERVAL_MS,
    errorCode: 'on-my-way-cooldown',
  });

  recordAttempt(context, rateLimit);
  transaction.set(getOnMyWayRef(context, sessionId, caller.id), {
    groupId: group.id,
    sessionId,
    userId: caller.id,
    lateMinutes,
    sentAt: new Date(currentTime),
  });
  enqueueEvent(context, {
    type: 'onMyWay',
    groupId: group.id,
    sessionId,
    actorId: caller.id,
    displayName: caller.displayName,
  });
}

// A `rateLimits` document holds the attempt times (epoch ms) of one key in a sliding window.

import { HOUR_MS } from '../../domain/index.js';
import { parseSnapshot, readDocument } from '../database/reads.js';
import { getRateLimitRef } from '../database/references.js';
import { isWriteConflict } from '../database/transactions.js';
import { createRejection } from './createRejection.js';

/**
 * Rejects with `errorCode` if `addedCount` attempts would give the document `ref` over `maxCount` in `windowMs`.
 * Otherwise returns the limit for recordAttempt. `owner` has the `groupId` and `userId` whose deletion deletes it.
 */
export async function requireRateLimit(
  context,
  { ref, maxCount, errorCode, addedCount = 1, windowMs = HOUR_MS, owner = {} },
) {
  const rateLimit = await readDocument(context, ref);
  const attemptTimes = rateLimit?.attemptTimes.filter(time => time > context.currentTime - windowMs) ?? [];
  if (attemptTimes.length + addedCount > maxCount) {
    throw createRejection(errorCode, `at most ${maxCount} attempts are allowed in ${windowMs} ms`, {
      maxCount,
    });
  }
  return { ref, addedCount, windowMs, owner, attemptTimes };
}

export function recordAttempt(
  { transaction, currentTime },
  { ref, addedCount, windowMs, owner, attemptTimes },
) {
  transaction.set(ref, {
    ...owner,
    attemptTimes: [...attemptTimes, ...Array(addedCount).fill(currentTime)],
    expiresAt: new Date(currentTime + windowMs),
  });
}

/** requireRateLimit for the caller's attempts in one group. `keys` name the limit. */
export function requireMemberRateLimit(context, groupId, { keys, ...options }) {
  const { callerId: userId } = context;
  const ref = getRateLimitRef(context, [...keys, groupId, userId]);
  return requireRateLimit(context, { ref, owner: { groupId, userId }, ...options });
}

/**
 * Returns whether the outbox `event` is the one event per `windowMs` of `keys`. A retry gets the same answer.
 * The write has a precondition instead of a lock, so that a burst of events does not contend.
 */
export async function claimInterval(context, event, { keys, windowMs = HOUR_MS }) {
  const snapshot = await getRateLimitRef(context, keys).get();
  const claim = parseSnapshot(snapshot);
  if (claim !== null && (claim.eventId === event.id || context.currentTime < claim.expiresAt)) {
    return claim.eventId === event.id;
  }
  const fields = {
    groupId: event.groupId,
    eventId: event.id,
    expiresAt: new Date(context.currentTime + windowMs),
  };
  try {
    await (claim
      ? snapshot.ref.update(fields, { lastUpdateTime: snapshot.updateTime })
      : snapshot.ref.create(fields));
    return true;
  } catch (error) {
    if (isWriteConflict(error)) {
      return false;
    }
    throw error;
  }
}

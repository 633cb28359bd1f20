// A `rateLimits` document holds the attempt times (epoch ms) of one key in a sliding window.

import { HOUR_MS } from '../../domain/index.js';
import { readDocument } from '../database/reads.js';
import { getRateLimitRef } from '../database/references.js';
import { createRejection } from './createRejection.js';

/**
 * Rejects with `errorCode` if the document `ref` holds `maxCount` attempts in the last `windowMs`. Otherwise
 * returns the limit for recordAttempt. `owner` has the `groupId` and `userId` whose deletion deletes it.
 */
export async function requireRateLimit(
  context,
  { ref, maxCount, errorCode, windowMs = HOUR_MS, owner = {} },
) {
  const rateLimit = await readDocument(context, ref);
  const attemptTimes = rateLimit?.attemptTimes.filter(time => time > context.currentTime - windowMs) ?? [];
  if (attemptTimes.length >= maxCount) {
    throw createRejection(errorCode, `at most ${maxCount} attempts are allowed in ${windowMs} ms`, {
      maxCount,
    });
  }
  return { ref, windowMs, owner, attemptTimes };
}

export function recordAttempt({ transaction, currentTime }, { ref, windowMs, owner, attemptTimes }) {
  transaction.set(ref, {
    ...owner,
    attemptTimes: [...attemptTimes, currentTime],
    expiresAt: new Date(currentTime + windowMs),
  });
}

/** requireRateLimit for the caller's attempts in one group. `keys` name the limit. */
export function requireMemberRateLimit(context, groupId, { keys, ...options }) {
  const { callerId: userId } = context;
  const ref = getRateLimitRef(context, [...keys, groupId, userId]);
  return requireRateLimit(context, { ref, owner: { groupId, userId }, ...options });
}

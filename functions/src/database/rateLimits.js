// A `rateLimits` document holds the attempt times (epoch ms) of one key in a sliding window of one hour.
import { HOUR_MS } from '../../domain/index.js';
import { readDocument } from './reads.js';

export const RATE_LIMIT_WINDOW_MS = HOUR_MS;

export async function readRateLimit(context, ref) {
  const rateLimit = await readDocument(context, ref);
  const windowStart = context.currentTime - RATE_LIMIT_WINDOW_MS;
  return { ref, attemptTimes: rateLimit?.attemptTimes.filter(time => time > windowStart) ?? [] };
}

export function recordAttempt({ transaction, currentTime }, rateLimit) {
  transaction.set(rateLimit.ref, {
    attemptTimes: [...rateLimit.attemptTimes, currentTime],
    expiresAt: new Date(currentTime + RATE_LIMIT_WINDOW_MS),
  });
}

// The total and the network limit count one document per request, outside any transaction, so that sign-ins
// never contend with each other.

import { FieldValue } from 'firebase-admin/firestore';

import {
  HOUR_MS,
  MAX_SIGN_IN_CODES_PER_EMAIL_PER_HOUR,
  SIGN_IN_CODE_COOLDOWN_MS,
} from '../../domain/index.js';
import { createRejection } from '../callables/createRejection.js';
import { recordAttempt, requireRateLimit } from '../callables/rateLimits.js';
import { getCollection } from '../database/collections.js';
import { queryRecentSignInEmails, queryRecentSignInRequests } from '../database/queries.js';
import { countDocuments } from '../database/reads.js';
import { getSignInRateLimitRef } from '../database/references.js';
import { runTransaction } from '../database/transactions.js';
import { getClientNetwork } from './getClientNetwork.js';
import { hashWithSecret } from './signInCodes.js';

/** The total can exceed the limit by the number of requests in flight. */
async function enforceTotalLimit(context) {
  const maxCount = context.getMaxSignInCodesPerHour();
  if ((await countDocuments(context, queryRecentSignInEmails(context))) >= maxCount) {
    throw createRejection('sign-in-code-total-limit', `${maxCount} codes were sent in the last hour`);
  }
}

async function recordRequest(context, { email, networkHash }) {
  const { firestore, transaction, currentTime } = context;
  const rateLimit = await requireRateLimit(context, {
    ref: getSignInRateLimitRef(context, email),
    maxCount: MAX_SIGN_IN_CODES_PER_EMAIL_PER_HOUR,
    errorCode: 'sign-in-code-email-limit',
  });
  if (rateLimit.attemptTimes.some(time => currentTime < time + SIGN_IN_CODE_COOLDOWN_MS)) {
    const message = `email received a code in the last ${SIGN_IN_CODE_COOLDOWN_MS} ms`;
    throw createRejection('sign-in-code-cooldown', message);
  }

  const totalEntryRef = getCollection(firestore, 'signInEmails').doc();
  const networkEntryRef = getCollection(firestore, 'signInRequests').doc();
  const expiresAt = new Date(currentTime + HOUR_MS);
  recordAttempt(context, rateLimit);
  transaction.create(totalEntryRef, { expiresAt });
  transaction.create(networkEntryRef, { networkHash, expiresAt });
  return { attemptTime: currentTime, rateLimitRef: rateLimit.ref, totalEntryRef, networkEntryRef };
}

/** Takes a request that sent nothing out of the address's and the total limit. Its network still counts it. */
export async function releaseReservation({ attemptTime, rateLimitRef, totalEntryRef }) {
  await Promise.all([
    rateLimitRef.update({ attemptTimes: FieldValue.arrayRemove(attemptTime) }),
    totalEntryRef.delete(),
  ]);
}

/** Counts one code for `email` against every limit and returns the reservation, or rejects. */
export async function reserveSignInCode(context, email) {
  await enforceTotalLimit(context);
  const networkHash = hashWithSecret(context, getClientNetwork(context.rawRequest));
  const reservation = await runTransaction(context, transactionContext =>
    recordRequest(transactionContext, { email, networkHash }),
  );

  // Counted after its own entry is written, so that concurrent requests cannot all pass.
  const maxCount = context.getMaxSignInCodesPerIpPerHour();
  if ((await countDocuments(context, queryRecentSignInRequests(context, networkHash))) > maxCount) {
    await Promise.all([releaseReservation(reservation), reservation.networkEntryRef.delete()]);
    const message = `the caller's network requested ${maxCount} codes in the last hour`;
    throw createRejection('sign-in-code-network-limit', message, { maxCount });
  }
  return reservation;
}

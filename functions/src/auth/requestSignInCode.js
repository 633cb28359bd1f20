import { randomInt } from 'node:crypto';

import { FieldValue } from 'firebase-admin/firestore';

import {
  MAX_SIGN_IN_CODES_PER_EMAIL_PER_HOUR,
  MINUTE_MS,
  SIGN_IN_CODE_COOLDOWN_MS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MS,
} from '../../domain/index.js';
import { createRejection } from '../callables/createRejection.js';
import { getCollection } from '../database/collections.js';
import { queryRecentSignInEmails } from '../database/queries.js';
import { RATE_LIMIT_WINDOW_MS, readRateLimit, recordAttempt } from '../database/rateLimits.js';
import { countDocuments } from '../database/reads.js';
import { getSignInCodeRef, getSignInRateLimitRef } from '../database/references.js';
import { runTransaction } from '../database/transactions.js';
import { renderEmail } from '../email/renderEmail.js';
import { hashSignInCode } from './signInCodes.js';

/**
 * Counts one document per email, outside any transaction, so that sign-ins never contend with each other.
 * The total can exceed the limit by the number of requests in flight.
 */
async function enforceTotalLimit(context) {
  const maxEmailCount = context.getMaxSignInCodesPerHour();
  if ((await countDocuments(context, queryRecentSignInEmails(context))) >= maxEmailCount) {
    throw createRejection(
      'sign-in-code-total-limit',
      `${maxEmailCount} codes were requested in the last hour`,
    );
  }
}

/** Records the request against both limits and returns its attempt time. */
async function reserveAttempt(context, email) {
  const { firestore, transaction, currentTime } = context;
  const rateLimit = await readRateLimit(context, getSignInRateLimitRef(context, email));
  if (rateLimit.attemptTimes.length >= MAX_SIGN_IN_CODES_PER_EMAIL_PER_HOUR) {
    const message = `email received ${MAX_SIGN_IN_CODES_PER_EMAIL_PER_HOUR} codes in the last hour`;
    throw createRejection('sign-in-code-email-limit', message);
  }
  if (rateLimit.attemptTimes.some(time => currentTime < time + SIGN_IN_CODE_COOLDOWN_MS)) {
    const message = `email received a code in the last ${SIGN_IN_CODE_COOLDOWN_MS} ms`;
    throw createRejection('sign-in-code-cooldown', message);
  }

  recordAttempt(context, rateLimit);
  transaction.create(getCollection(firestore, 'signInEmails').doc(), {
    expiresAt: new Date(currentTime + RATE_LIMIT_WINDOW_MS),
  });
  return currentTime;
}

function renderSignInEmail(code) {
  return renderEmail({
    subject: `${code} is your Courtfolk sign-in code`,
    heading: 'Your sign-in code',
    code,
    paragraphs: [
      `Enter it in Courtfolk within ${SIGN_IN_CODE_LIFETIME_MS / MINUTE_MS} minutes. It works once.`,
    ],
    footer: "Didn't ask for a code? You can ignore this email. Nobody can sign in without it.",
  });
}

export async function requestSignInCode(context, { email }) {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const codeHash = hashSignInCode(context, email, code);

  await enforceTotalLimit(context);
  const attemptTime = await runTransaction(context, transactionContext =>
    reserveAttempt(transactionContext, email),
  );

  try {
    await context.mailer.send({ to: email, ...renderSignInEmail(code) });
  } catch (error) {
    context.logger.error('mailer.send failed for a sign-in code', error);
    await getSignInRateLimitRef(context, email).update({ attemptTimes: FieldValue.arrayRemove(attemptTime) });
    throw createRejection('email-send-failed', 'the SMTP server did not accept the sign-in email');
  }

  // Stored after the send, so a failed send neither replaces the previous code nor resets its attempt count.
  await getSignInCodeRef(context, email).set({
    codeHash,
    failedAttemptCount: 0,
    expiresAt: new Date(attemptTime + SIGN_IN_CODE_LIFETIME_MS),
  });
}

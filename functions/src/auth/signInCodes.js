import { createHmac, timingSafeEqual } from 'node:crypto';

import { MAX_SIGN_IN_ATTEMPTS } from '../../domain/index.js';
import { createRejection } from '../callables/createRejection.js';
import { readDocument } from '../database/reads.js';
import { getSignInCodeRef } from '../database/references.js';
import { runTransaction } from '../database/transactions.js';
import { findOrCreateUser } from './findOrCreateUser.js';

/** An unkeyed hash of six digits or of an IP address can be reversed by enumeration. */
export function hashWithSecret({ getSignInCodeSecret }, text) {
  return createHmac('sha256', getSignInCodeSecret()).update(text).digest('hex');
}

export function hashSignInCode(context, email, code) {
  return hashWithSecret(context, `${email}:${code}`);
}

/**
 * Marks a correct code as used, or counts the failed attempt. Returns `{ isCorrect, remainingAttemptCount }`.
 * A used code is accepted again only from the request that used it, whose response can have been lost.
 */
async function checkSignInCode(context, { email, code }) {
  const { transaction, requestId, currentTime } = context;
  const storedCode = await readDocument(context, getSignInCodeRef(context, email));
  const isUsedByOtherRequest = storedCode?.isUsed && storedCode.verifyRequestId !== requestId;
  if (storedCode === null || currentTime >= storedCode.expiresAt || isUsedByOtherRequest) {
    throw createRejection('sign-in-code-expired', 'email has no unused, unexpired code');
  }
  if (storedCode.failedAttemptCount >= MAX_SIGN_IN_ATTEMPTS) {
    throw createRejection('sign-in-code-attempt-limit', `code has ${MAX_SIGN_IN_ATTEMPTS} failed attempts`);
  }

  const codeHash = hashSignInCode(context, email, code);
  if (timingSafeEqual(Buffer.from(codeHash), Buffer.from(storedCode.codeHash))) {
    transaction.update(storedCode.ref, {
      isUsed: true,
      verifyRequestId: requestId ?? null,
      sendRequestId: null,
    });
    return { isCorrect: true };
  }
  const failedAttemptCount = storedCode.failedAttemptCount + 1;
  transaction.update(storedCode.ref, { failedAttemptCount });
  return { isCorrect: false, remainingAttemptCount: MAX_SIGN_IN_ATTEMPTS - failedAttemptCount };
}

/** Rejects unless `request.code` is the code that was emailed to `request.email`. */
export async function consumeSignInCode(context, request) {
  const { isCorrect, remainingAttemptCount } = await runTransaction(context, transactionContext =>
    checkSignInCode(transactionContext, request),
  );
  // Thrown after the commit, which records the failed attempt.
  if (!isCorrect) {
    throw createRejection('sign-in-code-incorrect', 'code does not match the latest code sent to email', {
      remainingAttemptCount,
    });
  }
}

export async function verifySignInCode(context, request) {
  await consumeSignInCode(context, request);
  const userId = await findOrCreateUser(context, request.email);
  return { token: await context.auth.createCustomToken(userId) };
}

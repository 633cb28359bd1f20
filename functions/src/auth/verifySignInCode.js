import { timingSafeEqual } from 'node:crypto';

import { MAX_SIGN_IN_ATTEMPTS } from '../../domain/index.js';
import { createRejection } from '../callables/createRejection.js';
import { readDocument } from '../database/reads.js';
import { getSignInCodeRef } from '../database/references.js';
import { runTransaction } from '../database/runTransaction.js';
import { findOrCreateUser } from './findOrCreateUser.js';
import { hashSignInCode } from './hashSignInCode.js';

/** Returns the rejection of an incorrect code instead of throwing it, so that the attempt is committed. */
async function consumeSignInCode(context, { email, code }) {
  const { transaction, currentTime } = context;
  const storedCode = await readDocument(context, getSignInCodeRef(context, email));
  if (storedCode === null || currentTime >= storedCode.expiresAt) {
    throw createRejection('sign-in-code-expired', 'email has no unused, unexpired code');
  }
  if (storedCode.failedAttemptCount >= MAX_SIGN_IN_ATTEMPTS) {
    throw createRejection('sign-in-code-attempt-limit', `code has ${MAX_SIGN_IN_ATTEMPTS} failed attempts`);
  }

  const codeHash = hashSignInCode(context, email, code);
  if (!timingSafeEqual(Buffer.from(codeHash), Buffer.from(storedCode.codeHash))) {
    const failedAttemptCount = storedCode.failedAttemptCount + 1;
    transaction.update(storedCode.ref, { failedAttemptCount });
    return createRejection('sign-in-code-incorrect', 'code does not match the latest code sent to email', {
      remainingAttemptCount: MAX_SIGN_IN_ATTEMPTS - failedAttemptCount,
    });
  }
  transaction.delete(storedCode.ref);
  return null;
}

export async function verifySignInCode(context, request) {
  await runTransaction(context, transactionContext => consumeSignInCode(transactionContext, request));
  const userId = await findOrCreateUser(context, request.email);
  return { token: await context.auth.createCustomToken(userId) };
}

import { randomInt } from 'node:crypto';

import { MINUTE_MS, SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MS } from '../../domain/index.js';
import { createRejection } from '../callables/createRejection.js';
import { readDocument } from '../database/reads.js';
import { getSignInCodeRef } from '../database/references.js';
import { isAddressRefused } from '../email/createSmtpMailer.js';
import { renderEmail } from '../email/renderEmail.js';
import { hashSignInCode } from './signInCodes.js';
import { releaseReservation, reserveSignInCode } from './signInLimits.js';

function renderSignInEmail(context, code) {
  return renderEmail(context, {
    subject: `${code} is your Courtfolk sign-in code`,
    heading: 'Your sign-in code',
    code,
    paragraphs: [
      `Enter it in Courtfolk within ${SIGN_IN_CODE_LIFETIME_MS / MINUTE_MS} minutes. It works once.`,
    ],
    footnotes: ["Didn't ask for a code? You can ignore this email. Nobody can sign in without it."],
  });
}

async function isAlreadySent(context, email) {
  const { requestId, currentTime } = context;
  const storedCode = requestId && (await readDocument(context, getSignInCodeRef(context, email)));
  return Boolean(storedCode) && storedCode.sendRequestId === requestId && currentTime < storedCode.expiresAt;
}

export async function requestSignInCode(context, { email }) {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const codeHash = hashSignInCode(context, email, code);
  if (await isAlreadySent(context, email)) {
    return;
  }

  const reservation = await reserveSignInCode(context, email);
  try {
    await context.mailer.send({ to: email, ...renderSignInEmail(context, code), isInteractive: true });
  } catch (error) {
    context.logger.error('mailer.send failed for a sign-in code', error);
    await releaseReservation(reservation);
    throw createRejection('email-send-failed', 'the SMTP server did not accept the sign-in email', {
      isAddressRefused: isAddressRefused(error),
    });
  }

  // Stored after the send, so a failed send neither replaces the previous code nor resets its attempt count.
  await getSignInCodeRef(context, email).set({
    codeHash,
    failedAttemptCount: 0,
    sendRequestId: context.requestId ?? null,
    expiresAt: new Date(reservation.attemptTime + SIGN_IN_CODE_LIFETIME_MS),
  });
}

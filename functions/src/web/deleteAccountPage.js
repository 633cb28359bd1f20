import { randomUUID } from 'node:crypto';

import { DEEP_LINK_PREFIX, REQUEST_SCHEMAS } from '../../domain/index.js';
import { runCallerTransaction } from '../access/userAccess.js';
import { deleteAccount } from '../account/accountDeletion.js';
import { readUserByEmail } from '../auth/findOrCreateUser.js';
import { requestSignInCode } from '../auth/requestSignInCode.js';
import { consumeSignInCode } from '../auth/signInCodes.js';
import { parseRequest } from '../callables/createCallable.js';
import { readDocuments } from '../database/reads.js';
import { getGroupRef } from '../database/references.js';
import { buildMessagePage } from './pages.js';

const TRY_LATER = 'Try again in an hour.';

/** The banner for each rejection. `isCodeRequested` says which step shows it. */
const STEPS_BY_ERROR_CODE = {
  'invalid-email': { title: 'Enter an email address, like maya@example.com.' },
  'email-send-failed': {
    title: "We couldn't send the email.",
    text: 'Check the address, or try again in a moment.',
  },
  'sign-in-code-network-limit': { title: 'This network has asked for too many codes.', text: TRY_LATER },
  'sign-in-code-total-limit': { title: "We've reached our hourly limit for codes.", text: TRY_LATER },
  'sign-in-code-cooldown': {
    isCodeRequested: true,
    title: "We didn't send a new code.",
    text: 'Enter the one we just sent.',
  },
  'sign-in-code-email-limit': {
    isCodeRequested: true,
    title: 'That address has had its codes for this hour.',
    text: 'Enter the latest one.',
  },
  'invalid-sign-in-code': { isCodeRequested: true, title: 'Enter the 6 digits from the email.' },
  'sign-in-code-incorrect': { isCodeRequested: true, title: "That code isn't right." },
  'sign-in-code-attempt-limit': { title: 'That code had too many wrong tries.', text: 'Ask for a new one.' },
  'sign-in-code-expired': {
    title: 'That code has expired or was already used.',
    text: "If you've just used it here, your account is deleted.",
  },
};

function buildFormPage(model, statusCode) {
  return {
    template: 'deleteAccountPage',
    model: { title: 'Delete your account', requestId: randomUUID(), ...model },
    statusCode,
  };
}

async function buildLastAdminPage(context, groupIds) {
  const groups = await readDocuments(
    context,
    groupIds.map(groupId => getGroupRef(context, groupId)),
  );
  return buildMessagePage(
    "Your account wasn't deleted",
    [
      `You're the only admin of: ${groups.map(({ name }) => name).join(', ')}.`,
      'A group needs an admin. In the app, make someone else an admin or delete the group, then come back.',
    ],
    { statusCode: 409, appLink: DEEP_LINK_PREFIX },
  );
}

/** Only the owner of the address learns whether it has an account. */
async function confirmDeletion(context, request) {
  await consumeSignInCode(context, request);
  const user = await readUserByEmail(context, request.email);
  if (user === null) {
    return buildMessagePage('There is no account to delete', ['We have no account for that address.']);
  }
  await runCallerTransaction({ ...context, callerId: user.id }, deleteAccount);
  return buildMessagePage('Your account is deleted', ["You won't hear from us again."]);
}

export function showDeleteAccountPage() {
  return buildFormPage();
}

export async function submitDeleteAccountPage(pageContext, { body: { email, code, requestId } }) {
  try {
    if (code === undefined) {
      const request = parseRequest(REQUEST_SCHEMAS.requestSignInCode, { email, requestId });
      await requestSignInCode({ ...pageContext, requestId }, request);
      return buildFormPage({
        isCodeRequested: true,
        email: request.email,
        banner: { tone: 'success', title: "We've emailed you a code." },
      });
    }
    return await confirmDeletion(
      { ...pageContext, requestId },
      parseRequest(REQUEST_SCHEMAS.verifySignInCode, { email, code, requestId }),
    );
  } catch (error) {
    const { errorCode, groupIds } = error.details ?? {};
    if (errorCode === 'last-admin') {
      return buildLastAdminPage(pageContext, groupIds);
    }
    if (!(errorCode in STEPS_BY_ERROR_CODE)) {
      throw error;
    }
    const { isCodeRequested, ...banner } = STEPS_BY_ERROR_CODE[errorCode];
    return buildFormPage({ isCodeRequested, email, banner: { tone: 'error', ...banner } }, 400);
  }
}

import { REQUEST_SCHEMAS } from '../../domain/index.js';
import { requireGroupMember } from '../access/groupAccess.js';
import { assertSessionExists } from '../access/sessionAccess.js';
import { assertUserExists } from '../access/userAccess.js';
import { renderSessionFile } from '../calendar/calendarFiles.js';
import { parseRequest } from '../callables/createCallable.js';
import { createRejection } from '../callables/createRejection.js';
import { readDocuments } from '../database/reads.js';
import { getSessionRef, getUserRef } from '../database/references.js';
import { createAnswerLink, verifyLinkToken } from '../links/signedLinks.js';
import { buildAnswerPageModel } from './answerPageModel.js';
import { requireCurrentTerms } from './pages.js';

/** The rejections after which the page shows the session again, with a banner if it needs one. */
const NOTICES_BY_ERROR_CODE = {
  'session-changed': {
    tone: 'warning',
    title: 'The time or venue has changed.',
    text: "Your answer wasn't saved. Check the details, then answer again.",
  },
  'rsvp-conflict': {
    tone: 'warning',
    title: 'Your answer was changed somewhere else.',
    text: 'The newer answer stands. You can change it below.',
  },
  'rsvp-not-open': null,
  'session-cancelled': null,
};

/** Checks the token and the membership on every request. The token ends with the session's current end. */
async function requireAnswerAccess(context, token) {
  const { userId, sessionId } = verifyLinkToken(context, 'rsvp', token);
  const [user, session] = await readDocuments(context, [
    getUserRef(context, userId),
    getSessionRef(context, sessionId),
  ]);
  assertUserExists(user, userId);
  assertSessionExists(session, sessionId);
  const { group, membership } = await requireGroupMember({ ...context, callerId: userId }, session.groupId);
  if (context.currentTime >= session.endAt) {
    throw createRejection('session-ended', `session ${sessionId} has ended`);
  }
  return { user, group, membership, session };
}

async function buildAnswerPage(context, access, options) {
  return { template: 'answerPage', model: await buildAnswerPageModel(context, { ...access, ...options }) };
}

export async function showAnswerPage(context, { token, query }) {
  const access = await requireAnswerAccess(context, token);
  return (
    (await requireCurrentTerms(context, access.user)) ??
    buildAnswerPage(context, access, { chosenStatus: query.status })
  );
}

export async function submitAnswerPage(context, { token, query, body }) {
  const access = await requireAnswerAccess(context, token);
  const { user, session } = access;
  const termsPage = await requireCurrentTerms(context, user, body);
  if (termsPage || 'termsVersion' in body) {
    return termsPage ?? buildAnswerPage(context, access, { chosenStatus: query.status });
  }

  const baseRevision = body.baseRevision === undefined ? undefined : Number(body.baseRevision);
  const request = parseRequest(REQUEST_SCHEMAS.setRsvp, {
    sessionId: session.id,
    status: body.status,
    baseRevision,
  });
  try {
    await context.setRsvp({ callerId: user.id }, request);
  } catch (error) {
    const notice = NOTICES_BY_ERROR_CODE[error.details?.errorCode];
    if (notice === undefined) {
      throw error;
    }
    const currentAccess = await requireAnswerAccess(context, token);
    return { ...(await buildAnswerPage(context, currentAccess, { notice })), statusCode: 409 };
  }
  return { redirectUrl: createAnswerLink(context, user.id, session.id) };
}

export async function downloadSessionFile(context, { token }) {
  const { user, group, session } = await requireAnswerAccess(context, token);
  if (await requireCurrentTerms(context, user)) {
    return { redirectUrl: createAnswerLink(context, user.id, session.id) };
  }
  const { fileName, content } = renderSessionFile(context, group, session);
  return { fileName, calendar: content };
}

import { randomUUID } from 'node:crypto';

import {
  buildGroupDeepLink,
  formatConfirmedCount,
  getFirstName,
  profileSchema,
  SPORTS,
  TEXT_LIMITS,
  validateInput,
} from '../../domain/index.js';
import { requireGroupMember } from '../access/groupAccess.js';
import { readNextSessions } from '../access/sessionAccess.js';
import { deriveDocumentId } from '../database/references.js';
import { runTransaction } from '../database/transactions.js';
import { acceptEmailInvite, requireOpenEmailInvite } from '../emailInvites/acceptEmailInvite.js';
import { createAnswerLink, verifyLinkToken } from '../links/signedLinks.js';
import { buildGroupCard, formatCourtDateTime } from '../sessions/sessionFormatting.js';
import { readCurrentTerms } from './pages.js';

const MAX_LISTED_SESSIONS = 10;
const NAME_SCHEMA = profileSchema.pick(['displayName']);
const NAME_ERROR = {
  tone: 'error',
  title: `Enter a name of ${TEXT_LIMITS.displayName.min} to ${TEXT_LIMITS.displayName.max} characters.`,
};
const TERMS_NOTICE = {
  tone: 'warning',
  title: 'Our terms have just changed.',
  text: 'Please read them, then join.',
};

async function buildJoinPage(context, claims, model) {
  const { group } = await requireOpenEmailInvite(context, claims);
  const card = { ...buildGroupCard(group), caption: `You're invited · ${SPORTS[group.sport].label}` };
  const terms = await readCurrentTerms(context);
  return {
    template: 'joinPage',
    model: { title: "You're invited to play", card, terms, requestId: randomUUID(), ...model },
  };
}

async function buildWelcomePage(context, { groupId, userId }) {
  const { group, membership } = await requireGroupMember({ ...context, callerId: userId }, groupId);
  const sessions = await readNextSessions(context, groupId, MAX_LISTED_SESSIONS);
  return {
    template: 'welcomePage',
    model: {
      title: 'Welcome',
      card: buildGroupCard(group),
      banner: {
        tone: 'success',
        title: `You've joined, ${getFirstName(membership.displayName)}.`,
        text: "We'll email you about each new session.",
      },
      sessions: sessions.map(session => ({
        label: formatCourtDateTime(session.localStartDateTime),
        detail: `${session.venue.name} · ${formatConfirmedCount(session)}`,
        url: createAnswerLink(context, userId, session.id),
      })),
      appLink: buildGroupDeepLink(groupId),
    },
  };
}

export function showJoinPage(context, { token }) {
  return buildJoinPage(context, verifyLinkToken(context, 'join', token));
}

export async function submitJoinPage(context, { token, body }) {
  const claims = verifyLinkToken(context, 'join', token);
  const { values } = validateInput(NAME_SCHEMA, { displayName: body.displayName });
  const termsVersion = (await readCurrentTerms(context))?.version ?? 0;
  const isTermsOutdated = 'termsVersion' in body && body.termsVersion !== String(termsVersion);
  if (values === null || isTermsOutdated) {
    const model = { displayName: body.displayName, banner: values ? TERMS_NOTICE : NAME_ERROR };
    return { ...(await buildJoinPage(context, claims, model)), statusCode: 400 };
  }

  // The form's requestId lets a double tap see the result again, although the link works once.
  const request = { ...values, termsVersion, requestId: deriveDocumentId(body.requestId ?? randomUUID()) };
  const member = await runTransaction(context, transactionContext =>
    acceptEmailInvite(transactionContext, claims, request),
  );
  return buildWelcomePage(context, member);
}

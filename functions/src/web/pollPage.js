import {
  buildPollDeepLink,
  formatCount,
  getFirstName,
  getPollDayStart,
  getPollVote,
  hasEnoughVotes,
  isPollDayAvailable,
  REQUEST_SCHEMAS,
} from '../../domain/index.js';
import { assertUserExists, runCallerTransaction } from '../access/userAccess.js';
import { parseRequest } from '../callables/createCallable.js';
import { createRejection } from '../callables/createRejection.js';
import { readDocument } from '../database/reads.js';
import { getUserRef } from '../database/references.js';
import { createAnswerLink, createPollLink, verifyLinkToken } from '../links/signedLinks.js';
import { requirePollAccess, setPollVote } from '../polls/pollCallables.js';
import { buildPollCard, formatCourtDate } from '../sessions/sessionFormatting.js';
import { buildMessagePage, requireCurrentTerms } from './pages.js';

/** Checks the token and the membership on every request. The token ends with the poll's last day. */
async function requirePageAccess(pageContext, token) {
  const { userId, pollId } = verifyLinkToken(pageContext, 'poll', token);
  const context = { ...pageContext, callerId: userId };
  const user = await readDocument(context, getUserRef(context, userId));
  assertUserExists(user, userId);
  const { poll, group } = await requirePollAccess(context, pollId);
  if (context.currentTime >= poll.endAt) {
    throw createRejection('poll-closed', `poll ${pollId} is past its last day`);
  }
  return { user, poll, group };
}

function describeVote(localDates, firstName) {
  if (localDates === null) {
    return { title: `Tick the days you can play, ${firstName}.` };
  }
  const title =
    localDates.length > 0
      ? `You can play on ${formatCount(localDates.length, 'day')}.`
      : 'None of these work for you.';
  return { tone: 'success', title, text: "Saved. We'll email you when a day is picked." };
}

function buildPollPage(context, { user, poll, group }) {
  if (poll.sessionId !== null) {
    return { redirectUrl: createAnswerLink(context, user.id, poll.sessionId) };
  }
  if (poll.status === 'cancelled') {
    return buildMessagePage('This poll was cancelled', ['There is no need to keep those days free.']);
  }
  return {
    template: 'pollPage',
    model: {
      title: 'Which days work?',
      card: buildPollCard(group, poll),
      banner: describeVote(getPollVote(poll, user.id), getFirstName(user.displayName)),
      note: poll.note,
      days: poll.days
        .filter(day => isPollDayAvailable(day, context.currentTime))
        .map(day => ({
          localDate: day.localDate,
          label: formatCourtDate(getPollDayStart(poll, day)),
          detail: `${day.userIds.length} can play${hasEnoughVotes(poll, day) ? ' · enough' : ''}`,
          isTicked: day.userIds.includes(user.id),
        })),
      appLink: buildPollDeepLink(group.id, poll.id),
    },
  };
}

export async function showPollPage(context, { token }) {
  const access = await requirePageAccess(context, token);
  return (await requireCurrentTerms(context, access.user)) ?? buildPollPage(context, access);
}

export async function submitPollPage(context, { token, body }) {
  const access = await requirePageAccess(context, token);
  const { user, poll } = access;
  const termsPage = await requireCurrentTerms(context, user, body);
  if (termsPage || 'termsVersion' in body || poll.status !== 'open') {
    return termsPage ?? buildPollPage(context, access);
  }

  // A form posts one ticked box as a string and several as an array.
  const localDates = body.action === 'none' ? [] : [body.localDates ?? []].flat();
  const request = parseRequest(REQUEST_SCHEMAS.setPollVote, { pollId: poll.id, localDates });
  await runCallerTransaction({ ...context, callerId: user.id }, transactionContext =>
    setPollVote(transactionContext, request),
  );
  return { redirectUrl: createPollLink(context, user.id, poll.id) };
}

import { buildPollDeepLink, getPollDayStart, hasEnoughVotes, isPollOpen } from '../../domain/index.js';
import { filterActiveMemberIds, readActiveMemberIds } from '../access/membershipReads.js';
import { readDocument } from '../database/reads.js';
import { getPollRef } from '../database/references.js';
import { formatCourtDate } from '../sessions/sessionFormatting.js';

async function readOpenPoll(context, pollId) {
  const poll = await readDocument(context, getPollRef(context, pollId));
  return poll !== null && isPollOpen(poll, context.currentTime) ? poll : null;
}

function formatPollDays(poll, days) {
  return days.map(day => formatCourtDate(getPollDayStart(poll, day))).join(' · ');
}

export async function composePollCreated(context, { groupId, pollId }) {
  const poll = await readOpenPoll(context, pollId);
  return (
    poll && {
      recipientIds: await readActiveMemberIds(context, groupId),
      title: `Which days work for ${poll.venue.name}?`,
      detail: formatPollDays(poll, poll.days),
      deepLinkUrl: buildPollDeepLink(groupId, pollId),
      email: { heading: 'Help find a day', poll, paragraphs: [poll.note] },
    }
  );
}

export async function composePollDayReady(context, { groupId, pollId, localDates }) {
  const poll = await readOpenPoll(context, pollId);
  const days =
    poll?.days.filter(day => localDates.includes(day.localDate) && hasEnoughVotes(poll, day)) ?? [];
  if (days.length === 0) {
    return null;
  }
  return {
    recipientIds: await filterActiveMemberIds(context, groupId, [poll.proposerId]),
    title: `Enough players for ${formatPollDays(poll, days)}`,
    detail: 'You can pick the day now',
    deepLinkUrl: buildPollDeepLink(groupId, pollId),
    email: {
      primaryLink: { label: 'Pick the day', url: `${context.getWebBaseUrl()}/polls/${groupId}/${pollId}` },
    },
  };
}

export async function composePollCancelled(context, { groupId, pollId }) {
  const poll = await readDocument(context, getPollRef(context, pollId));
  return (
    poll && {
      recipientIds: await filterActiveMemberIds(context, groupId, [
        ...poll.days.flatMap(({ userIds }) => userIds),
        poll.proposerId,
      ]),
      title: `No longer finding a day for ${poll.venue.name}`,
      detail: `No need to keep these free: ${formatPollDays(poll, poll.days)}`,
      deepLinkUrl: buildPollDeepLink(groupId, pollId),
      email: {},
    }
  );
}

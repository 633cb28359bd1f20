import {
  buildContinueSeriesDeepLink,
  buildSessionDeepLink,
  buildSessionWebLink,
  countExpectedPlayers,
  countMissingPlayers,
  formatConfirmedCount,
  formatCount,
  formatPlayersNeeded,
  isAllocationPending,
  needsPlayers,
} from '../../domain/index.js';
import { filterActiveMemberIds, readMembership, readNonRespondentIds } from '../access/membershipReads.js';
import { readDocument } from '../database/reads.js';
import { getSessionRef } from '../database/references.js';
import { formatCourtDate, formatDatesAndVenue } from '../sessions/sessionFormatting.js';
import { readUpcomingSessions } from './sessionNotifications.js';

async function buildSessionNotification(
  context,
  session,
  { userIds, heading, title = `${heading}: ${formatDatesAndVenue([session])}`, detail },
) {
  return {
    recipientIds: await filterActiveMemberIds(context, session.groupId, userIds),
    title,
    detail,
    deepLinkUrl: buildSessionDeepLink(session.groupId, session.id),
    email: { heading, sessions: [session] },
  };
}

export async function composeSpotsAllocated(context, { sessionId, userIds, isForWaitlist }) {
  const [session] = await readUpcomingSessions(context, [sessionId]);
  if (!session || isAllocationPending(session)) {
    return null;
  }
  const listedIds = new Set(isForWaitlist ? session.waitlistedUserIds : session.confirmedUserIds);
  return buildSessionNotification(context, session, {
    userIds: userIds.filter(userId => listedIds.has(userId)),
    heading: isForWaitlist ? "You're on the waitlist" : "You're in",
    detail: isForWaitlist ? "The spots are given out. We'll tell you if one opens up." : 'You got a spot.',
  });
}

export async function composeMinimumNotice(context, { type, sessionId }) {
  const [session] = await readUpcomingSessions(context, [sessionId]);
  if (!session?.minPlayerCount || session.isMinimumAnnounced !== (type === 'minimumReached')) {
    return null;
  }
  return buildSessionNotification(context, session, {
    userIds: [...session.confirmedUserIds, ...session.waitlistedUserIds, session.proposerId],
    heading: formatPlayersNeeded(session),
    detail: `${countExpectedPlayers(session)} playing, ${session.minPlayerCount} needed`,
  });
}

export async function composeRsvpChase(context, { sessionId }) {
  const [session] = await readUpcomingSessions(context, [sessionId]);
  if (!session || context.currentTime >= session.startAt || !needsPlayers(session)) {
    return null;
  }
  const isShort = countMissingPlayers(session) > 0;
  return buildSessionNotification(context, session, {
    userIds: [...(await readNonRespondentIds(context, session)), ...session.maybeUserIds],
    heading: 'Are you in?',
    title: `Are you in? ${formatDatesAndVenue([session])}`,
    detail: isShort
      ? formatPlayersNeeded(session)
      : `${formatCount(session.capacity - countExpectedPlayers(session), 'spot')} left`,
  });
}

export async function composePlayerDroppedOut(context, { groupId, sessionId, userId, previousCount }) {
  const [[session], membership] = await Promise.all([
    readUpcomingSessions(context, [sessionId]),
    readMembership(context, groupId, userId),
  ]);
  if (!session || session.counts.in >= previousCount) {
    return null;
  }
  return buildSessionNotification(context, session, {
    userIds: [session.proposerId],
    heading: `${membership?.displayName ?? 'A player'} dropped out`,
    detail: `Nobody has taken the spot. Now ${formatConfirmedCount(session)}`,
  });
}

export async function composeSeriesEnding(context, { groupId, sessionId }) {
  const session = await readDocument(context, getSessionRef(context, sessionId));
  if (session === null || context.currentTime >= session.endAt) {
    return null;
  }
  return {
    recipientIds: await filterActiveMemberIds(context, groupId, [session.proposerId]),
    title: `Your weekly sessions end ${formatCourtDate(session.localStartDateTime)}. Keep them going?`,
    deepLinkUrl: buildContinueSeriesDeepLink(groupId, sessionId),
    email: {
      primaryLink: {
        label: 'Continue the series',
        url: `${buildSessionWebLink(context.getWebBaseUrl(), groupId, sessionId)}/continue`,
      },
    },
  };
}

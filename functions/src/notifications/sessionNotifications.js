import {
  areSignUpsOpen,
  buildSessionDeepLink,
  countLocalDaysBetween,
  formatCount,
  formatOnMyWayMessage,
  getInOrMaybeUserIds,
  getRespondentIds,
  isSessionUpcoming,
} from '../../domain/index.js';
import {
  filterActiveMemberIds,
  readActiveMemberIds,
  readNonRespondentIds,
} from '../access/membershipReads.js';
import { readDocument, readDocuments } from '../database/reads.js';
import { getOnMyWayRef, getSessionRef } from '../database/references.js';
import {
  formatCourtDateTime,
  formatCourtTime,
  formatCourtWeekday,
  formatDatesAndVenue,
  formatSessionDates,
} from '../sessions/sessionFormatting.js';
import { getScheduleKey } from '../sessions/sessionSchedule.js';

async function readUnendedSessions(context, sessionIds) {
  const refs = sessionIds.map(sessionId => getSessionRef(context, sessionId));
  const sessions = await readDocuments(context, refs);
  return sessions
    .filter(session => session !== null && context.currentTime < session.endAt)
    .sort((first, second) => first.startAt - second.startAt);
}

export async function readUpcomingSessions(context, sessionIds) {
  const sessions = await readUnendedSessions(context, sessionIds);
  return sessions.filter(session => isSessionUpcoming(session, context.currentTime));
}

function describeChange(session, change) {
  const { name, address } = session.venue;
  const { previousStart, previousDurationMin, previousVenueName, previousAddress = address } = change;
  const descriptions = [
    session.localStartDateTime !== previousStart && `Was ${formatCourtDateTime(previousStart)}`,
    name !== previousVenueName && `Moved from ${previousVenueName}`,
    name === previousVenueName && address !== previousAddress && `New address: ${address || 'none given'}`,
    session.durationMin !== previousDurationMin && `Now ends at ${formatCourtTime(session.localEndDateTime)}`,
  ];
  return descriptions.filter(Boolean).join(' · ');
}

/** A player who could not make the old day can be free on the new one. */
function getAffectedUserIds(session, { previousStart }) {
  const isSameDay = countLocalDaysBetween(previousStart, session.localStartDateTime) === 0;
  return isSameDay ? getInOrMaybeUserIds(session) : getRespondentIds(session);
}

/** Returns "Weekly for 3 weeks", "Tue, Thu for 12 weeks", or '' for one session. */
function describeRepetition(sessions) {
  const weekdays = new Set(sessions.map(({ localStartDateTime }) => formatCourtWeekday(localStartDateTime)));
  const frequency = weekdays.size === 1 ? 'Weekly' : [...weekdays].join(', ');
  return sessions.length > 1
    ? `${frequency} for ${formatCount(Math.ceil(sessions.length / weekdays.size), 'week')}`
    : '';
}

function buildInvitationEmail(heading, session) {
  return { heading, sessions: [session], paragraphs: [session.note] };
}

export async function composeSessionCreated(context, { groupId, sessionIds, detail }) {
  const sessions = await readUpcomingSessions(context, sessionIds);
  if (sessions.length === 0) {
    return null;
  }
  return {
    recipientIds: await readActiveMemberIds(context, groupId),
    title: `New session: ${formatDatesAndVenue([sessions[0]])}`,
    detail: detail || describeRepetition(sessions),
    deepLinkUrl: buildSessionDeepLink(groupId, sessions[0].id),
    // The sessions with an `inviteAt` get their own invitation later.
    email: {
      ...buildInvitationEmail('New session', sessions[0]),
      sessions: sessions.filter((session, index) => index === 0 || session.inviteAt === null),
    },
  };
}

export async function composeSessionChanged(context, { groupId, changesBySessionId, isForAllMembers }) {
  const upcomingSessions = await readUpcomingSessions(context, Object.keys(changesBySessionId));
  // A session with another schedule key was edited again, and that edit's event describes both.
  const sessions = upcomingSessions.filter(
    session => getScheduleKey(session) === changesBySessionId[session.id].scheduleKey,
  );
  if (sessions.length === 0) {
    return null;
  }
  const affectedIds = sessions.flatMap(session =>
    getAffectedUserIds(session, changesBySessionId[session.id]),
  );
  const recipientIds = isForAllMembers
    ? await readActiveMemberIds(context, groupId)
    : await filterActiveMemberIds(context, groupId, affectedIds);
  return {
    recipientIds,
    title: `Changed: ${formatDatesAndVenue(sessions)}`,
    detail: describeChange(sessions[0], changesBySessionId[sessions[0].id]),
    deepLinkUrl: buildSessionDeepLink(groupId, sessions[0].id),
    email: { heading: 'Change of plan', sessions },
  };
}

export async function composeSessionCancelled(context, { groupId, sessionIds }) {
  const sessions = await readUnendedSessions(context, sessionIds);
  if (sessions.length === 0) {
    return null;
  }
  return {
    recipientIds: await readActiveMemberIds(context, groupId),
    title: `Cancelled: ${formatSessionDates(sessions)}`,
    detail: sessions[0].cancelReason,
    deepLinkUrl: buildSessionDeepLink(groupId, sessions[0].id),
    email: {
      heading:
        sessions.length > 1 ? `${sessions.length} sessions are cancelled` : 'This session is cancelled',
      recipientIds: sessions.flatMap(getInOrMaybeUserIds),
      sessions,
    },
  };
}

export async function composeWaitlistPromoted(context, { groupId, sessionIds, userId }) {
  const upcomingSessions = await readUpcomingSessions(context, sessionIds);
  const sessions = upcomingSessions.filter(session => session.confirmedUserIds.includes(userId));
  if (sessions.length === 0) {
    return null;
  }
  const recipientIds = await filterActiveMemberIds(context, groupId, [userId]);
  return {
    recipientIds,
    title: `A spot opened up. You're in for ${formatSessionDates(sessions)}`,
    deepLinkUrl: buildSessionDeepLink(groupId, sessions[0].id),
    email: { heading: "A spot opened up. You're in", sessions },
  };
}

export async function composeSessionReminder(context, { groupId, sessionId, startAt, isForWaitlist }) {
  const [session] = await readUpcomingSessions(context, [sessionId]);
  if (session?.startAt !== startAt || context.currentTime >= startAt) {
    return null;
  }
  const userIds = isForWaitlist
    ? session.waitlistedUserIds
    : [...session.confirmedUserIds, ...session.maybeUserIds];
  const titlePrefix = isForWaitlist ? "Reminder: you're on the waitlist for" : 'Reminder:';
  return {
    recipientIds: await filterActiveMemberIds(context, groupId, userIds),
    title: `${titlePrefix} ${formatDatesAndVenue([session])}`,
    deepLinkUrl: buildSessionDeepLink(groupId, sessionId),
    email: buildInvitationEmail(
      isForWaitlist ? "Starting soon. You're on the waitlist" : 'Starting soon',
      session,
    ),
  };
}

export async function composeRsvpRequest(context, { groupId, sessionId }) {
  const [session] = await readUpcomingSessions(context, [sessionId]);
  if (!session || !areSignUpsOpen(session, context.currentTime)) {
    return null;
  }
  return {
    recipientIds: await readNonRespondentIds(context, session),
    title: `Are you in? ${formatDatesAndVenue([session])}`,
    deepLinkUrl: buildSessionDeepLink(groupId, sessionId),
    email: buildInvitationEmail('Are you in?', session),
  };
}

export async function composeOnMyWay(context, { groupId, sessionId, actorId, displayName, createdAt }) {
  const [[session], record] = await Promise.all([
    readUpcomingSessions(context, [sessionId]),
    readDocument(context, getOnMyWayRef(context, sessionId, actorId)),
  ]);
  if (!session || record?.sentAt !== createdAt) {
    return null;
  }
  return {
    recipientIds: await readActiveMemberIds(context, groupId),
    title: formatOnMyWayMessage(displayName, record.lateMinutes),
    deepLinkUrl: buildSessionDeepLink(groupId, sessionId),
  };
}

import { buildSessionDeepLink } from '../../domain/index.js';
import { filterActiveMemberIds, readMembership } from '../access/membershipReads.js';
import { claimInterval } from '../callables/rateLimits.js';
import { readDocument } from '../database/reads.js';
import { deriveDocumentId, getRsvpRef } from '../database/references.js';
import { formatSessionDates } from '../sessions/sessionFormatting.js';
import { readUpcomingSessions } from './sessionNotifications.js';

export async function composeGuestPromoted(context, { groupId, sessionId, guestId }) {
  const sessions = await readUpcomingSessions(context, [sessionId]);
  const guest = sessions[0]?.confirmedGuests.find(({ id }) => id === guestId);
  if (!guest) {
    return null;
  }
  return {
    recipientIds: await filterActiveMemberIds(context, groupId, [guest.hostUserId]),
    title: `Your guest ${guest.name} is in for ${formatSessionDates(sessions)}`,
    deepLinkUrl: buildSessionDeepLink(groupId, sessionId),
    email: { heading: `A spot opened up for your guest ${guest.name}`, sessions },
  };
}

/** A further answer within the hour only rewrites the row in the list, so that it stays true. */
export async function composeRsvpSetByOrganizer(context, event) {
  const { groupId, sessionId, userId, actorId } = event;
  const [sessions, rsvp, actor] = await Promise.all([
    readUpcomingSessions(context, [sessionId]),
    readDocument(context, getRsvpRef(context, sessionId, userId)),
    readMembership(context, groupId, actorId),
  ]);
  if (sessions.length === 0 || rsvp?.actorId !== actorId || actor === null) {
    return null;
  }
  const answer = rsvp.waitlisted
    ? 'on the waitlist'
    : { in: 'down as In', maybe: 'down as Maybe', out: 'down as Out' }[rsvp.status];
  const heading = `${actor.displayName} put you ${answer}`;
  return {
    notificationId: deriveDocumentId('answer', sessionId),
    isSilent: !(await claimInterval(context, event, { keys: ['answerNotice', sessionId, userId] })),
    recipientIds: await filterActiveMemberIds(context, groupId, [userId]),
    title: `${heading} for ${formatSessionDates(sessions)}`,
    deepLinkUrl: buildSessionDeepLink(groupId, sessionId),
    email: { heading, sessions, paragraphs: ['Not right? You can change your answer.'] },
  };
}

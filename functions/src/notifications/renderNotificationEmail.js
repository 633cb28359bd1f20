import {
  getRsvp,
  areSignUpsOpen,
  isSessionUpcoming,
  NOTIFICATION_TYPES,
  RSVP_LABELS,
  RSVP_STATUSES,
} from '../../domain/index.js';
import { renderEmail } from '../email/renderEmail.js';
import { createAnswerLink, createPollLink, createSignedLink } from '../links/signedLinks.js';
import {
  buildGroupCard,
  buildPollCard,
  buildSessionCard,
  describeSignUps,
  formatDatesAndVenue,
} from '../sessions/sessionFormatting.js';

const MAX_LISTED_SESSIONS = 8;

function buildAnswerButtons({ currentTime }, session, answerUrl) {
  if (!areSignUpsOpen(session, currentTime)) {
    return { primaryLink: { label: 'See the session', url: answerUrl } };
  }
  const [primaryLink, ...secondaryLinks] = RSVP_STATUSES.map(status => ({
    label: RSVP_LABELS[status],
    url: `${answerUrl}?status=${status}`,
  }));
  return { primaryLink, secondaryLinks };
}

/** The buttons look the same to everyone, so the email states an answer that the user already has. */
function describeOwnAnswer(session, userId) {
  const { status, waitlistPosition } = getRsvp(session, userId);
  const answer = `${RSVP_LABELS[status]}${waitlistPosition ? ' (waiting for a spot)' : ''}`;
  return status !== null && session.status === 'scheduled' && `Your answer: ${answer}`;
}

/** The first session is a card with the answer buttons, and the next ones are links to their answer pages. */
function describeSessions(context, { group, user, sessions }) {
  const [firstSession, ...laterSessions] = sessions;
  const createUrl = session => createAnswerLink(context, user.id, session.id);
  return {
    card: buildSessionCard(group, firstSession),
    ...(isSessionUpcoming(firstSession, context.currentTime) &&
      buildAnswerButtons(context, firstSession, createUrl(firstSession))),
    listHeading:
      laterSessions.length > MAX_LISTED_SESSIONS
        ? `The next ${MAX_LISTED_SESSIONS} of ${laterSessions.length} more`
        : 'Also',
    listedLinks: laterSessions
      .slice(0, MAX_LISTED_SESSIONS)
      .map(session => ({ label: formatDatesAndVenue([session]), url: createUrl(session) })),
  };
}

/** Renders a composed `notification` for one `user`. Its links sign that user in. */
export function renderNotificationEmail(context, { type, group, user, notification }) {
  const { title, detail, email } = notification;
  const { heading = title, sessions = [], paragraphs = [], primaryLink } = email;
  const { emailSettingName } = NOTIFICATION_TYPES[type];
  const claims = { userId: user.id, groupId: group.id, settingName: emailSettingName };

  return renderEmail(context, {
    subject: `${title} · ${group.name}`,
    heading,
    card: group.sport && buildGroupCard(group),
    paragraphs: [
      detail,
      ...paragraphs,
      sessions.length > 0 && describeOwnAnswer(sessions[0], user.id),
      sessions[0]?.status === 'scheduled' && describeSignUps(sessions[0], context.currentTime),
    ].filter(Boolean),
    primaryLink,
    ...(sessions.length > 0 && describeSessions(context, { group, user, sessions })),
    ...(email.poll && {
      card: buildPollCard(group, email.poll),
      primaryLink: { label: 'Tick your days', url: createPollLink(context, user.id, email.poll.id) },
    }),
    footnotes: [
      "The links here act for you, so don't forward this email.",
      `You're getting this because you joined ${group.name}. You can turn these emails off in Settings in Courtfolk, or below.`,
    ],
    unsubscribeLink: { label: 'Stop these emails', url: createSignedLink(context, 'unsubscribe', claims) },
  });
}

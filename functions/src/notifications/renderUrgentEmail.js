import { formatTimeZoneName } from '../../domain/index.js';
import { renderEmail } from '../email/renderEmail.js';
import { formatCourtDateTime, formatCourtTime, formatVenue } from '../sessions/sessionFormatting.js';

function describeSession({ localStartDateTime, localEndDateTime, venue }) {
  const timeRange = `${formatCourtDateTime(localStartDateTime)} to ${formatCourtTime(localEndDateTime)}`;
  return `${timeRange}\n${formatVenue(venue)}`;
}

function describeSessions(sessions) {
  if (sessions.length === 0) {
    return ['All its upcoming sessions are cancelled.'];
  }
  const nextStep =
    sessions[0].status === 'cancelled'
      ? "Open Courtfolk to see what's next."
      : "Can't make it? Change your answer in Courtfolk.";
  return [
    ...sessions.map(describeSession),
    `Times are ${formatTimeZoneName(sessions[0].timeZone)}. ${nextStep}`,
  ];
}

/** `sessions` is empty for a deleted group. */
export function renderUrgentEmail({ title, body, groupName, sessions }) {
  return renderEmail({
    subject: `${title} · ${groupName}`,
    heading: title,
    paragraphs: [body, ...describeSessions(sessions)],
    footer:
      "You're getting this because you answered for a session. You can turn these emails off in Settings in Courtfolk.",
  });
}

import { formatTimeZoneName } from '../../domain/index.js';
import { renderEmail } from '../email/renderEmail.js';
import { formatCourtDateTime, formatCourtTime, formatVenue } from '../sessions/sessionFormatting.js';

function describeSession({ localStartDateTime, localEndDateTime, venue }) {
  const timeRange = `${formatCourtDateTime(localStartDateTime)} to ${formatCourtTime(localEndDateTime)}`;
  return `${timeRange}\n${formatVenue(venue)}`;
}

export function renderUrgentEmail({ title, body, groupName, sessions }) {
  const nextStep =
    sessions[0].status === 'cancelled'
      ? "Open Courtfolk to see what's next."
      : "Can't make it? Change your answer in Courtfolk.";
  return renderEmail({
    subject: `${title} · ${groupName}`,
    heading: title,
    paragraphs: [
      body,
      ...sessions.map(describeSession),
      `Times are ${formatTimeZoneName(sessions[0].timeZone)}. ${nextStep}`,
    ],
    footer:
      "You're getting this because you answered I'm In or Maybe. You can turn these emails off in Settings in Courtfolk.",
  });
}

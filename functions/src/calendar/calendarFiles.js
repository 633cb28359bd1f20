import { ICalCalendar, ICalEventStatus } from 'ical-generator';

import { buildSessionDeepLink, getLocalDate, normalizeMultilineText, SPORTS } from '../../domain/index.js';
import { requireSessionAccess } from '../access/sessionAccess.js';
import { formatVenue } from '../sessions/sessionFormatting.js';

/** The UID is the same in a session's own file and in the feed, so a calendar shows the session once. */
export function buildCalendarEvent({ currentTime }, group, session) {
  return {
    id: `courtfolk-session-${session.id}`,
    sequence: session.calendarSequence,
    stamp: new Date(currentTime),
    start: new Date(session.startAt),
    end: new Date(session.endAt),
    summary: `${SPORTS[group.sport].label} with ${group.name}`,
    location: formatVenue(session.venue),
    url: buildSessionDeepLink(group.id, session.id),
    status: session.status === 'cancelled' ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
  };
}

/** A calendar without a time zone writes its times in UTC. */
export function renderCalendar(events, options) {
  const calendar = new ICalCalendar({
    prodId: { company: 'Courtfolk', product: 'Courtfolk' },
    events,
    ...options,
  });
  // RFC 5545 ends every line with CRLF. The library omits the last one.
  return `${calendar}\r\n`;
}

export function renderSessionFile(context, group, session) {
  const description = normalizeMultilineText(`${session.note}\n\n${session.venue.notes}`) || null;
  return {
    fileName: `courtfolk-${getLocalDate(session.localStartDateTime)}.ics`,
    content: renderCalendar([{ ...buildCalendarEvent(context, group, session), description }]),
  };
}

export async function exportSessionCalendar(context, { sessionId }) {
  const { session, group } = await requireSessionAccess(context, sessionId);
  const { fileName, content } = renderSessionFile(context, group, session);
  return { fileName, base64Content: Buffer.from(content).toString('base64') };
}

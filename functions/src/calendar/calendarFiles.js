import ICAL from 'ical.js';

import { buildSessionDeepLink, getLocalDate, normalizeMultilineText, SPORTS } from '../../domain/index.js';
import { requireSessionAccess } from '../access/sessionAccess.js';
import { formatVenue } from '../sessions/sessionFormatting.js';

// RFC 5545 allows 75 octets a line, and the library does not count a continuation's leading space.
ICAL.foldLength = 74;

function convertToUtcTime(instant) {
  return ICAL.Time.fromJSDate(new Date(instant), true);
}

/** The UID is the same in a session's own file and in the feed, so a calendar shows the session once. */
export function buildCalendarEvent({ currentTime }, group, session) {
  return {
    uid: `courtfolk-session-${session.id}`,
    sequence: session.calendarSequence,
    dtstamp: convertToUtcTime(currentTime),
    dtstart: convertToUtcTime(session.startAt),
    dtend: convertToUtcTime(session.endAt),
    summary: `${SPORTS[group.sport].label} with ${group.name}`,
    location: formatVenue(session.venue),
    url: buildSessionDeepLink(group.id, session.id),
    status: session.status === 'cancelled' ? 'CANCELLED' : 'CONFIRMED',
  };
}

function buildComponent(name, properties) {
  const component = new ICAL.Component(name);
  Object.entries(properties).forEach(([propertyName, value]) =>
    component.addPropertyWithValue(propertyName, value),
  );
  return component;
}

/** Each of `events`, and `properties`, holds iCalendar property values by lower-case name. */
export function renderCalendar(events, properties) {
  const calendar = buildComponent('vcalendar', {
    version: '2.0',
    prodid: '-//Courtfolk//Courtfolk//EN',
    ...properties,
  });
  events.forEach(event => calendar.addSubcomponent(buildComponent('vevent', event)));
  return ICAL.stringify(calendar.toJSON());
}

export function renderSessionFile(context, group, session) {
  const description = normalizeMultilineText(`${session.note}\n\n${session.venue.notes}`);
  return {
    fileName: `courtfolk-${getLocalDate(session.localStartDateTime)}.ics`,
    content: renderCalendar([
      { ...buildCalendarEvent(context, group, session), ...(description && { description }) },
    ]),
  };
}

export async function exportSessionCalendar(context, { sessionId }) {
  const { session, group } = await requireSessionAccess(context, sessionId);
  const { fileName, content } = renderSessionFile(context, group, session);
  return { fileName, base64Content: Buffer.from(content).toString('base64') };
}

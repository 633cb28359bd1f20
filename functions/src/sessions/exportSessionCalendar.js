import { ICalCalendar, ICalEventStatus } from 'ical-generator';

import { buildSessionDeepLink, getLocalDate, normalizeMultilineText, SPORTS } from '../../domain/index.js';
import { requireSessionAccess } from '../access/sessionAccess.js';
import { formatVenue } from './sessionFormatting.js';

export async function exportSessionCalendar(context, { sessionId }) {
  const { session, group } = await requireSessionAccess(context, sessionId);

  // A calendar without a time zone writes its times in UTC.
  const calendar = new ICalCalendar({ prodId: { company: 'Courtfolk', product: 'Courtfolk' } });
  calendar.createEvent({
    id: `courtfolk-session-${sessionId}`,
    sequence: session.calendarSequence,
    stamp: new Date(context.currentTime),
    start: new Date(session.startAt),
    end: new Date(session.endAt),
    summary: `${SPORTS[group.sport].label} with ${group.name}`,
    location: formatVenue(session.venue),
    description: normalizeMultilineText(`${session.note}\n\n${session.venue.notes}`) || null,
    url: buildSessionDeepLink(group.id, sessionId),
    status: session.status === 'cancelled' ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
  });

  return {
    fileName: `courtfolk-${getLocalDate(session.localStartDateTime)}.ics`,
    // RFC 5545 ends every line with CRLF. The library omits the last one.
    base64Content: Buffer.from(`${calendar}\r\n`).toString('base64'),
  };
}

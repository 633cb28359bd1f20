import {
  areSignUpsOpen,
  formatCount,
  formatDuration,
  formatTimeZoneName,
  getPollDayStart,
  isAllocationPending,
  normalizeSingleLineText,
  parseLocalDateTime,
  SPORTS,
} from '../../domain/index.js';
import { convertToLocalDateTime } from './timeZoneConversion.js';

const TIME_OPTIONS = { timeZone: 'UTC', hour: 'numeric', minute: '2-digit' };
const DATE_OPTIONS = { timeZone: 'UTC', weekday: 'short', month: 'short', day: 'numeric' };
const TIME_FORMAT = new Intl.DateTimeFormat('en-US', TIME_OPTIONS);
const DATE_FORMAT = new Intl.DateTimeFormat('en-US', DATE_OPTIONS);
const WEEKDAY_FORMAT = new Intl.DateTimeFormat('en-US', { timeZone: 'UTC', weekday: 'short' });
const DATE_TIME_FORMAT = new Intl.DateTimeFormat('en-US', { ...DATE_OPTIONS, ...TIME_OPTIONS });

function formatWallClock(localDateTime, dateTimeFormat) {
  // Some ICU versions put a narrow no-break space before "PM".
  return normalizeSingleLineText(dateTimeFormat.format(parseLocalDateTime(localDateTime)));
}

/** Returns "7:00 PM". */
export function formatCourtTime(localDateTime) {
  return formatWallClock(localDateTime, TIME_FORMAT);
}

/** Returns "Tue". */
export function formatCourtWeekday(localDateTime) {
  return formatWallClock(localDateTime, WEEKDAY_FORMAT);
}

/** Returns "Tue, Jan 19". */
export function formatCourtDate(localDateTime) {
  return formatWallClock(localDateTime, DATE_FORMAT);
}

/** Returns the sentence about a session's opening or pending allocation, or '' if neither is ahead. */
export function describeSignUps(session, currentTime) {
  const formatInstant = instant => formatCourtDateTime(convertToLocalDateTime(instant, session.timeZone));
  if (!areSignUpsOpen(session, currentTime)) {
    return `Sign-ups open ${formatInstant(session.rsvpOpensAt)}. Until then you can say you're out.`;
  }
  return isAllocationPending(session)
    ? `Spots are given out ${formatInstant(session.allocateAt)}. Whoever has gone longest without a game goes first.`
    : '';
}

/** Returns "Tue, Jan 19, 7:00 PM". */
export function formatCourtDateTime(localDateTime) {
  return formatWallClock(localDateTime, DATE_TIME_FORMAT);
}

/** Returns "Tue, Jan 19, 7:00 PM" for one session and "3 sessions from Tue, Jan 19, 7:00 PM" for several. */
export function formatSessionDates(sessions) {
  const firstStart = formatCourtDateTime(sessions[0].localStartDateTime);
  return sessions.length === 1 ? firstStart : `${sessions.length} sessions from ${firstStart}`;
}

export function formatDatesAndVenue(sessions) {
  return `${formatSessionDates(sessions)} at ${sessions[0].venue.name}`;
}

/** Returns "Harbour Club, 18 Mill Lane". */
export function formatVenue({ name, address }) {
  return address === '' ? name : `${name}, ${address}`;
}

/** Returns the model of a group's sport card in an email or a page. */
export function buildGroupCard(group) {
  return { sport: group.sport, caption: SPORTS[group.sport].label, title: group.name, lines: [] };
}

export function buildSessionCard(group, session) {
  const { localStartDateTime, localEndDateTime, durationMin, capacity, timeZone } = session;
  const title = formatCourtDateTime(localStartDateTime);
  const details = [
    formatDuration(durationMin),
    capacity && formatCount(capacity, 'spot'),
    formatTimeZoneName(timeZone),
  ];
  return {
    sport: group.sport,
    caption: `${SPORTS[group.sport].label} · ${group.name}`,
    title,
    textTitle: `${title} to ${formatCourtTime(localEndDateTime)}`,
    lines: [formatVenue(session.venue), details.filter(Boolean).join(' · ')],
    isCancelled: session.status === 'cancelled',
  };
}

export function buildPollCard(group, poll) {
  const startTime = formatCourtTime(getPollDayStart(poll, poll.days[0]));
  return {
    ...buildGroupCard(group),
    caption: `${SPORTS[group.sport].label} · ${group.name}`,
    title: 'Which days work?',
    lines: [
      formatVenue(poll.venue),
      [startTime, formatDuration(poll.durationMin), formatTimeZoneName(poll.timeZone)].join(' · '),
    ],
  };
}

import {
  addLocalDays,
  addLocalMinutes,
  countLocalDaysBetween,
  DAYS_PER_WEEK,
  isAllocationDue,
  MINUTE_MS,
} from '@courtfolk/functions/domain';

import { formatLocalDateTime } from '../../utils/dateFormats';
import { convertToPhoneDateTime, isPhoneInTimeZone } from '../../utils/phoneTime';
import { formatAbsoluteStart, formatNonLocalTimeZone } from '../sessions/sessionFormats';

const DAY_NAMES = ['today', 'tomorrow'];

function getLocalOpening({ localStartDateTime, rsvpOpenDaysBefore }) {
  return addLocalDays(localStartDateTime, -rsvpOpenDaysBefore);
}

/**
 * Hermes converts only to the phone's zone. In another zone, the result is an offset from the opening or the
 * start, and ignores a daylight saving transition between that instant and `allocateAt`.
 */
function getLocalAllocation(session) {
  if (isPhoneInTimeZone(session.timeZone)) {
    return convertToPhoneDateTime(session.allocateAt);
  }
  return session.rsvpOpensAt === null
    ? addLocalMinutes(session.localStartDateTime, (session.allocateAt - session.startAt) / MINUTE_MS)
    : addLocalMinutes(getLocalOpening(session), (session.allocateAt - session.rsvpOpensAt) / MINUTE_MS);
}

/** Returns "today", "tomorrow", "Sat" within a week, or else "Jan 23". In another zone it returns the date. */
function formatDay(session, localDateTime, currentTime) {
  const dayOffset = countLocalDaysBetween(convertToPhoneDateTime(currentTime), localDateTime);
  if (formatNonLocalTimeZone(session) || dayOffset >= DAYS_PER_WEEK) {
    return formatLocalDateTime(localDateTime, 'monthDay');
  }
  return DAY_NAMES[dayOffset] ?? formatLocalDateTime(localDateTime, 'weekday');
}

/** Returns "tomorrow at 6:30 PM", or "Jan 23 at 6:30 PM London time". */
function formatDayAndTime(session, localDateTime, currentTime) {
  return [
    `${formatDay(session, localDateTime, currentTime)} at ${formatLocalDateTime(localDateTime, 'time')}`,
    formatNonLocalTimeZone(session),
  ]
    .filter(Boolean)
    .join(' ');
}

export function formatOpeningLabel(session, currentTime) {
  return `Opens ${formatDay(session, getLocalOpening(session), currentTime)}`;
}

export function formatOpeningNotice(session, currentTime) {
  return `Sign-ups open ${formatDayAndTime(session, getLocalOpening(session), currentTime)}.`;
}

export function formatAllocationNotice(session, currentTime) {
  return isAllocationDue(session, currentTime)
    ? 'Spots are being given out now.'
    : `Spots are given out ${formatDayAndTime(session, getLocalAllocation(session), currentTime)}.`;
}

/** Returns "Sign-ups open Sat, Jan 16, 6:30 PM.", for text that is read later. */
export function formatAbsoluteOpening(session) {
  return `Sign-ups open ${formatAbsoluteStart({ localStartDateTime: getLocalOpening(session) })}.`;
}

/** Returns "Spots are given out Sun, Jan 17, 6:30 PM.", for text that is read later. */
export function formatAbsoluteAllocation(session) {
  return `Spots are given out ${formatAbsoluteStart({ localStartDateTime: getLocalAllocation(session) })}.`;
}

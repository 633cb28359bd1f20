import {
  addLocalDays,
  countLocalDaysBetween,
  DAYS_PER_WEEK,
  isAllocationDue,
} from '@courtfolk/functions/domain';

import { formatLocalDateTime } from '../../utils/dateFormats';
import { convertToPhoneDateTime } from '../../utils/phoneTime';
import { formatAbsoluteStart, formatNonLocalTimeZone } from '../sessions/sessionFormats';

const DAY_NAMES = ['today', 'tomorrow'];

function getLocalOpening({ localStartDateTime, rsvpOpenDaysBefore }) {
  return addLocalDays(localStartDateTime, -rsvpOpenDaysBefore);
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
    : `Spots are given out ${formatDayAndTime(session, session.localAllocationDateTime, currentTime)}.`;
}

/** Returns "Sign-ups open Sat, Jan 16, 6:30 PM.", for text that is read later. */
export function formatAbsoluteOpening(session) {
  return `Sign-ups open ${formatAbsoluteStart({ localStartDateTime: getLocalOpening(session) })}.`;
}

/** Returns "Spots are given out Sun, Jan 17, 6:30 PM.", for text that is read later. */
export function formatAbsoluteAllocation(session) {
  return `Spots are given out ${formatAbsoluteStart({ localStartDateTime: session.localAllocationDateTime })}.`;
}

import {
  countLocalDaysBetween,
  formatConfirmedCount,
  formatCount,
  formatOtherCounts,
  formatTimeZoneName,
  parseLocalDateTime,
  SPORTS,
} from '@courtfolk/functions/domain';

import { formatLocalDateTime } from '../../utils/dateFormats';
import { convertToPhoneDateTime } from '../../utils/phoneTime';

const DAY_NAME_BY_OFFSET = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
const SINGLES_PLAYER_COUNT = 2;
const DOUBLES_PLAYER_COUNT = 4;

function hasPhoneUtcOffset(session) {
  return convertToPhoneDateTime(session.startAt) === session.localStartDateTime;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Returns "New York time", or null if the phone has the session's UTC offset. */
export function formatNonLocalTimeZone(session) {
  return hasPhoneUtcOffset(session) ? null : formatTimeZoneName(session.timeZone);
}

/** Returns "Tue, Jan 19, 7:00 PM", or "Tue, 7:00 PM" when `dateFormat` is 'weekday'. */
export function formatAbsoluteStart({ localStartDateTime }, dateFormat = 'date') {
  return `${formatLocalDateTime(localStartDateTime, dateFormat)}, ${formatLocalDateTime(localStartDateTime, 'time')}`;
}

/** Returns "Today", "Tomorrow" or "Yesterday" if the phone has the session's UTC offset, or undefined. */
export function getDayName(session, currentTime) {
  const dayOffset = countLocalDaysBetween(convertToPhoneDateTime(currentTime), session.localStartDateTime);
  return hasPhoneUtcOffset(session) ? DAY_NAME_BY_OFFSET[dayOffset] : undefined;
}

export function isInEarlierYear({ localStartDateTime }, currentTime) {
  return parseLocalDateTime(localStartDateTime).getUTCFullYear() < new Date(currentTime).getFullYear();
}

/** Like formatAbsoluteStart, but returns "Today, 6:30 PM" for a day that has a name, and dates an earlier year. */
export function formatSessionStart(session, currentTime, dateFormat) {
  const dayName = getDayName(session, currentTime);
  if (dayName) {
    return `${dayName}, ${formatLocalDateTime(session.localStartDateTime, 'time')}`;
  }
  return formatAbsoluteStart(session, isInEarlierYear(session, currentTime) ? 'dateWithYear' : dateFormat);
}

/** Returns "2 sessions: Tue, Jan 19 · Tue, Jan 26". */
export function formatSessionDates(sessions) {
  const dates = sessions.map(({ localStartDateTime }) => formatLocalDateTime(localStartDateTime, 'date'));
  return `${formatCount(sessions.length, 'session')}: ${joinDetails(...dates)}`;
}

export function formatHeadcount(session) {
  return joinDetails(formatConfirmedCount(session), formatOtherCounts(session));
}

/** Returns "Doubles on 2 courts", or null if `capacity` does not fill whole courts. */
export function formatCourtUse(sport, capacity) {
  const { courtNoun, supportsDoubles } = SPORTS[sport];
  const isDoubles = supportsDoubles && capacity > SINGLES_PLAYER_COUNT;
  const courtCount = capacity / (isDoubles ? DOUBLES_PLAYER_COUNT : SINGLES_PLAYER_COUNT);
  if (!Number.isInteger(courtCount) || courtCount < 1) {
    return null;
  }
  return `${isDoubles ? 'Doubles' : 'Singles'} on ${formatCount(courtCount, courtNoun)}`;
}

// A "local date-time" is the wall-clock time at the court, without a zone: "2027-03-16T19:00".
import { DAY_MS, DAYS_PER_WEEK, MINUTE_MS } from './timeUnits.js';

const LOCAL_DATE_TIME_PATTERN = /^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}$/;

/** Returns a Date whose UTC fields hold the wall-clock time, so no daylight saving rule can shift it. */
export function parseLocalDateTime(localDateTime) {
  return new Date(`${localDateTime}:00Z`);
}

export function serializeLocalDateTime(wallClockMs) {
  return new Date(wallClockMs).toISOString().slice(0, 'YYYY-MM-DDTHH:mm'.length);
}

export function isValidLocalDateTime(text) {
  if (!LOCAL_DATE_TIME_PATTERN.test(text)) {
    return false;
  }
  // Date rolls February 30 over into March, so the parsed value must serialize back to `text`.
  const wallClockMs = parseLocalDateTime(text).getTime();
  return !Number.isNaN(wallClockMs) && serializeLocalDateTime(wallClockMs) === text;
}

export function addLocalMinutes(localDateTime, minuteCount) {
  return serializeLocalDateTime(parseLocalDateTime(localDateTime).getTime() + minuteCount * MINUTE_MS);
}

export function addLocalDays(localDateTime, dayCount) {
  return serializeLocalDateTime(parseLocalDateTime(localDateTime).getTime() + dayCount * DAY_MS);
}

export function addLocalWeeks(localDateTime, weekCount) {
  return addLocalDays(localDateTime, weekCount * DAYS_PER_WEEK);
}

/** Returns "2027-03-16". */
export function getLocalDate(localDateTime) {
  return localDateTime.split('T')[0];
}

/** Returns "19:00". */
export function getLocalTime(localDateTime) {
  return localDateTime.split('T')[1];
}

/** Returns the number of calendar days from `startDateTime` to `endDateTime`. */
export function countLocalDaysBetween(startDateTime, endDateTime) {
  return (Date.parse(getLocalDate(endDateTime)) - Date.parse(getLocalDate(startDateTime))) / DAY_MS;
}

/** Returns "New York time" for "America/New_York". */
export function formatTimeZoneName(timeZone) {
  return timeZone === 'UTC' ? timeZone : `${timeZone.split('/').pop().replace(/_/g, ' ')} time`;
}

/** Returns 1 for Monday to 7 for Sunday. */
export function getLocalWeekday(localDateTime) {
  return parseLocalDateTime(localDateTime).getUTCDay() || DAYS_PER_WEEK;
}

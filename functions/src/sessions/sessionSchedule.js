import {
  addLocalDays,
  addLocalMinutes,
  getReminderTime,
  getStartErrorCode,
  MINUTE_MS,
} from '../../domain/index.js';
import { createRejection } from '../callables/createRejection.js';
import { convertToInstant, convertToLocalDateTime } from './timeZoneConversion.js';

/** Returns the instant of `localStartDateTime`, or rejects if a session cannot start then. */
export function resolveStartTime(localStartDateTime, timeZone, currentTime) {
  const description = `localStartDateTime ${localStartDateTime} in ${timeZone}`;
  const startAt = convertToInstant(localStartDateTime, timeZone);
  if (startAt === null) {
    throw createRejection('start-nonexistent', `${description} is skipped by daylight saving`, {
      localStartDateTime,
    });
  }
  const errorCode = getStartErrorCode(startAt, currentTime);
  if (errorCode !== null) {
    throw createRejection(errorCode, `${description} must be in the future and at most 1 year ahead`, {
      localStartDateTime,
    });
  }
  return startAt;
}

export function buildStartFields(startAt, currentTime) {
  const remindAt = getReminderTime(startAt, currentTime);
  return { startAt: new Date(startAt), remindAt: remindAt === null ? null : new Date(remindAt) };
}

export function buildEndFields(startAt, durationMin, timeZone) {
  const endAt = startAt + durationMin * MINUTE_MS;
  return { endAt: new Date(endAt), localEndDateTime: convertToLocalDateTime(endAt, timeZone) };
}

/** Returns a string that differs between two states of a session exactly if its time or venue does. */
export function getScheduleKey({ localStartDateTime, durationMin, venueId }) {
  return `${localStartDateTime}/${durationMin}/${venueId}`;
}

/** Returns the instant `dayCount` days before the session at the same court time. */
export function getInstantDaysBefore({ localStartDateTime, timeZone }, dayCount) {
  const localDateTime = addLocalDays(localStartDateTime, -dayCount);
  // A time that daylight saving skips becomes the same time an hour later.
  return (
    convertToInstant(localDateTime, timeZone) ??
    convertToInstant(addLocalMinutes(localDateTime, 60), timeZone)
  );
}

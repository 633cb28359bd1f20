import { tzOffset } from '@date-fns/tz';

import { DAY_MS, MINUTE_MS, parseLocalDateTime, serializeLocalDateTime } from '../../domain/index.js';

function getOffsetMs(timeZone, instant) {
  return tzOffset(timeZone, new Date(instant)) * MINUTE_MS;
}

export function convertToLocalDateTime(instant, timeZone) {
  return serializeLocalDateTime(instant + getOffsetMs(timeZone, instant));
}

/** Returns epoch ms: the first occurrence of a time that daylight saving repeats, or null for one it skips. */
export function convertToInstant(localDateTime, timeZone) {
  const wallClockMs = parseLocalDateTime(localDateTime).getTime();
  // The offsets a day before and after cover both sides of a transition, earlier occurrence first.
  const candidates = [-DAY_MS, DAY_MS].map(shift => wallClockMs - getOffsetMs(timeZone, wallClockMs + shift));
  return candidates.find(instant => instant + getOffsetMs(timeZone, instant) === wallClockMs) ?? null;
}

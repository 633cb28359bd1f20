import { createRejection } from '../callables/createRejection.js';

export function assertTimeZoneExists(timeZone) {
  try {
    Intl.DateTimeFormat('en-US', { timeZone });
  } catch {
    throw createRejection('invalid-time-zone', `timeZone must be an IANA time zone, received ${timeZone}`);
  }
}

import { normalizeSingleLineText, parseLocalDateTime } from '../../domain/index.js';

const TIME_OPTIONS = { timeZone: 'UTC', hour: 'numeric', minute: '2-digit' };
const DATE_OPTIONS = { weekday: 'short', month: 'short', day: 'numeric' };

function formatWallClock(localDateTime, options) {
  // Some ICU versions put a narrow no-break space before "PM".
  return normalizeSingleLineText(parseLocalDateTime(localDateTime).toLocaleString('en-US', options));
}

/** Returns "7:00 PM". */
export function formatCourtTime(localDateTime) {
  return formatWallClock(localDateTime, TIME_OPTIONS);
}

/** Returns "Tue, Jan 19, 7:00 PM". */
export function formatCourtDateTime(localDateTime) {
  return formatWallClock(localDateTime, { ...DATE_OPTIONS, ...TIME_OPTIONS });
}

/** Returns "Tue, Jan 19, 7:00 PM" for one session and "3 sessions from Tue, Jan 19, 7:00 PM" for several. */
export function formatSessionDates(sessions) {
  const firstStart = formatCourtDateTime(sessions[0].localStartDateTime);
  return sessions.length === 1 ? firstStart : `${sessions.length} sessions from ${firstStart}`;
}

/** Returns "Harbour Club, 18 Mill Lane". */
export function formatVenue({ name, address }) {
  return address === '' ? name : `${name}, ${address}`;
}

import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import { MINUTE_MS, parseLocalDateTime } from '@courtfolk/functions/domain';

function createFormatter(options) {
  // parseLocalDateTime puts the wall-clock time in the UTC fields.
  return new Intl.DateTimeFormat(undefined, { ...options, calendar: 'gregory', timeZone: 'UTC' });
}

const FORMATTERS = {
  time: createFormatter({ hour: 'numeric', minute: '2-digit' }),
  weekday: createFormatter({ weekday: 'short' }),
  longWeekday: createFormatter({ weekday: 'long' }),
  month: createFormatter({ month: 'short' }),
  longMonth: createFormatter({ month: 'long' }),
  monthDay: createFormatter({ month: 'short', day: 'numeric' }),
  monthYear: createFormatter({ month: 'long', year: 'numeric' }),
  date: createFormatter({ weekday: 'short', month: 'short', day: 'numeric' }),
  dateWithYear: createFormatter({ weekday: 'short', month: 'short', day: 'numeric', year: 'numeric' }),
  longDate: createFormatter({ month: 'long', day: 'numeric', year: 'numeric' }),
};

/** Formats a local date-time in the phone's locale. `formatName` is a key of FORMATTERS. */
export function formatLocalDateTime(localDateTime, formatName) {
  return FORMATTERS[formatName].format(parseLocalDateTime(localDateTime));
}

export function formatDayOfMonth(localDateTime) {
  return String(parseLocalDateTime(localDateTime).getUTCDate());
}

export function formatTimeAgo(time, currentTime) {
  return currentTime - time < MINUTE_MS
    ? 'just now'
    : formatDistanceStrict(time, currentTime, { addSuffix: true, roundingMethod: 'floor' });
}

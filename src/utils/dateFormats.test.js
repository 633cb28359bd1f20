import { formatDuration } from '@courtfolk/functions/domain';

import { formatLocalDateTime, formatTimeAgo } from './dateFormats';

test.each([
  ['2027-01-19T00:00', 'date', 'Tue, Jan 19'],
  ['2027-01-19T23:59', 'date', 'Tue, Jan 19'],
  ['2027-12-31T23:59', 'longDate', 'December 31, 2027'],
])('formatLocalDateTime(%s, %s) is "%s"', (localDateTime, formatName, expected) => {
  expect(formatLocalDateTime(localDateTime, formatName)).toBe(expected);
});

test("formatLocalDateTime keeps a court time that daylight saving skips in the phone's zone", () => {
  expect(formatLocalDateTime('2027-03-14T02:30', 'time')).toMatch(/^2:30\sAM$/);
});

test.each([
  [90, '90 min'],
  [119, '119 min'],
  [120, '2 hr'],
  [150, '2 hr 30 min'],
])('formatDuration(%i) is "%s"', (durationMin, expected) => {
  expect(formatDuration(durationMin)).toBe(expected);
});

test.each([
  [-5000, 'just now'],
  [59999, 'just now'],
  [60000, '1 minute ago'],
  [7199999, '1 hour ago'],
])('formatTimeAgo after %i ms is "%s"', (elapsedMs, expected) => {
  expect(formatTimeAgo(0, elapsedMs)).toBe(expected);
});

import {
  addLocalDays,
  addLocalMinutes,
  countLocalDaysBetween,
  formatTimeZoneName,
  isValidLocalDateTime,
} from './localDateTime.js';

test.each([
  ['2027-03-16T19:00', true],
  ['2028-02-29T00:00', true],
  ['2027-02-29T00:00', false],
  ['2027-13-01T00:00', false],
  ['2027-03-16T24:00', false],
  ['2027-03-16T19:00Z', false],
  ['2027-03-16 19:00', false],
  ['', false],
])('isValidLocalDateTime(%j) is %s', (text, expected) => {
  expect(isValidLocalDateTime(text)).toBe(expected);
});

test('addLocalMinutes crosses the end of a year', () => {
  expect(addLocalMinutes('2027-12-31T23:30', 90)).toBe('2028-01-01T01:00');
});

test('addLocalDays keeps the wall-clock time across daylight saving', () => {
  expect(addLocalDays('2027-03-09T19:00', 28)).toBe('2027-04-06T19:00');
});

test.each([
  ['2027-03-09T23:59', '2027-03-10T00:00', 1],
  ['2027-03-09T00:00', '2027-03-09T23:59', 0],
  ['2027-03-16T19:00', '2027-03-09T19:00', -7],
])('countLocalDaysBetween(%s, %s) is %i', (start, end, expected) => {
  expect(countLocalDaysBetween(start, end)).toBe(expected);
});

test('formatTimeZoneName names the city', () => {
  expect(formatTimeZoneName('America/Argentina/Buenos_Aires')).toBe('Buenos Aires time');
});

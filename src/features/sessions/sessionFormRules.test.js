import { buildSession, LAUNCH_TIME } from '../../../test/support/app/documents';
import {
  estimateLocalEnd,
  findCapacityErrors,
  findStartErrors,
  getDefaultStart,
  getNextWeeklyStart,
} from './sessionFormRules';

beforeEach(() => {
  jest.useFakeTimers({ now: LAUNCH_TIME });
});

test.each([
  ['2027-01-12T16:59', '2027-01-12T18:00'],
  ['2027-01-12T17:00', '2027-01-13T18:00'],
  ['2027-01-12T23:30', '2027-01-13T18:00'],
])('at %s, the default start is %s', (phoneDateTime, expected) => {
  expect(getDefaultStart(Date.parse(phoneDateTime), 'America/New_York')).toBe(expected);
});

test('the default start is a day later for a court in another zone', () => {
  expect(getDefaultStart(LAUNCH_TIME, 'Asia/Tokyo')).toBe('2027-01-13T18:00');
});

test.each([
  ['2027-01-05T19:00', '2027-01-12T12:00', '2027-01-12T19:00'],
  ['2027-01-05T09:00', '2027-01-12T12:00', '2027-01-19T09:00'],
  ['2027-01-14T19:00', '2027-01-12T12:00', '2027-01-21T19:00'],
  ['2027-01-05T19:00', '2027-03-15T12:00', '2027-03-16T19:00'],
])('the next weekly start of %s, seen at %s, is %s', (localStartDateTime, phoneDateTime, expected) => {
  expect(getNextWeeklyStart(localStartDateTime, Date.parse(phoneDateTime))).toBe(expected);
});

test.each([
  ['2027-01-12T12:00', 'America/New_York', ['start-in-past']],
  ['2027-01-12T12:01', 'America/New_York', []],
  ['2028-01-12T12:00', 'America/New_York', []],
  ['2028-01-12T12:01', 'America/New_York', ['start-too-far']],
  ['2027-03-14T02:00', 'America/New_York', ['start-nonexistent']],
  ['2027-03-14T03:00', 'America/New_York', []],
  ['2027-11-07T01:30', 'America/New_York', []],
  ['2027-01-12T12:00', 'US/Eastern', ['start-in-past']],
  ['2027-01-12T10:00', 'America/Los_Angeles', []],
])('a start at %s in %s has the errors %j', (localStartDateTime, timeZone, expected) => {
  expect(findStartErrors(localStartDateTime, timeZone).map(error => error.errorCode)).toEqual(expected);
});

test.each([
  [2, ['capacity-below-confirmed']],
  [3, []],
  [null, []],
])('with 3 confirmed players, capacity %s has the errors %j', (capacity, expected) => {
  const session = buildSession({ confirmedUserIds: ['maya', 'ben', 'priya'] });

  expect(findCapacityErrors(capacity, session).map(error => error.errorCode)).toEqual(expected);
});

test.each([
  ['America/New_York', '2027-03-14T04:00'],
  ['Europe/London', '2027-03-14T03:00'],
])('2 hours from 2027-03-14T01:00 in %s end at %s', (timeZone, expected) => {
  expect(estimateLocalEnd('2027-03-14T01:00', 120, timeZone)).toBe(expected);
});

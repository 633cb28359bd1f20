import { formatOnMyWayMessage, isOnMyWayUpdateAllowed, isOnMyWayWindowOpen } from './onMyWay.js';

function parseTime(time) {
  return Date.parse(`2027-01-19T${time}Z`);
}

const session = { status: 'scheduled', startAt: parseTime('19:00'), endAt: parseTime('20:30') };

test.each([
  ['17:59:59.999', false],
  ['18:00:00.000', true],
  ['20:29:59.999', true],
  ['20:30:00.000', false],
])('the window of a session from 19:00 to 20:30 is open at %s: %s', (time, expected) => {
  expect(isOnMyWayWindowOpen(session, parseTime(time))).toBe(expected);
});

test('the window of a cancelled session is closed', () => {
  expect(isOnMyWayWindowOpen({ ...session, status: 'cancelled' }, parseTime('18:30'))).toBe(false);
});

test.each([
  ['18:34:59.999', false],
  ['18:35:00.000', true],
])('a notice sent at 18:30 can be updated at %s: %s', (time, expected) => {
  expect(isOnMyWayUpdateAllowed(parseTime('18:30'), parseTime(time))).toBe(expected);
});

test.each([
  [0, 'Omar is on the way'],
  [10, 'Omar is running 10 min late'],
])('%i minutes late reads "%s"', (lateMinutes, expected) => {
  expect(formatOnMyWayMessage('Omar', lateMinutes)).toBe(expected);
});

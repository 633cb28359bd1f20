import {
  getReminderTime,
  getSessionPhase,
  getStartErrorCode,
  isRsvpReminderAllowed,
  isAcceptingRsvps,
  isSessionEditable,
  isSessionUpcoming,
} from './sessions.js';
import { DAY_MS, HOUR_MS } from './timeUnits.js';

const startAt = Date.parse('2027-01-19T19:00:00Z');
const endAt = Date.parse('2027-01-19T20:30:00Z');

describe.each([
  ['scheduled', 'just before the start', 'scheduled', true, startAt - 1],
  ['scheduled', 'at the start', 'playing', true, startAt],
  ['scheduled', 'just before the end', 'playing', true, endAt - 1],
  ['scheduled', 'at the end', 'completed', false, endAt],
  ['cancelled', 'before the start', 'cancelled', false, startAt - 1],
  ['cancelled', 'at the end', 'cancelled', false, endAt],
])('a %s session %s', (status, description, expectedPhase, isUpcoming, currentTime) => {
  const session = { status, startAt, endAt };

  test(`has the phase ${expectedPhase}`, () => {
    expect(getSessionPhase(session, currentTime)).toBe(expectedPhase);
  });

  test(`is upcoming: ${isUpcoming}`, () => {
    expect(isSessionUpcoming(session, currentTime)).toBe(isUpcoming);
  });

  test(`accepts RSVPs: ${isUpcoming}`, () => {
    expect(isAcceptingRsvps(session, currentTime)).toBe(isUpcoming);
  });

  test(`is editable: ${isUpcoming}`, () => {
    expect(isSessionEditable(session, currentTime)).toBe(isUpcoming);
  });
});

test.each([
  [0, 'start-in-past'],
  [1, null],
  [365 * DAY_MS, null],
  [365 * DAY_MS + 1, 'start-too-far'],
])('a start %i ms ahead has the error code %s', (leadMs, expected) => {
  expect(getStartErrorCode(startAt, startAt - leadMs)).toBe(expected);
});

test.each([
  [2 * HOUR_MS, Date.parse('2027-01-19T17:00:00Z')],
  [2 * HOUR_MS - 1, null],
])('a start %i ms ahead has the reminder time %s', (leadMs, expected) => {
  expect(getReminderTime(startAt, startAt - leadMs)).toBe(expected);
});

test.each([
  [null, 0, true],
  [0, 12 * HOUR_MS - 1, false],
  [0, 12 * HOUR_MS, true],
])('an RSVP reminder after one at %s is allowed at %i: %s', (lastRsvpReminderAt, currentTime, expected) => {
  expect(isRsvpReminderAllowed({ lastRsvpReminderAt }, currentTime)).toBe(expected);
});

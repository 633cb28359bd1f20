import { createEmptyAttendance } from './rsvps.js';
import { allocateSpots, formatPlayersNeeded } from './signUpRules.js';

function buildPendingSession(fields) {
  return { ...createEmptyAttendance(2), allocateAt: 1, minPlayerCount: null, ...fields };
}

test('allocateSpots orders by no spot, then the oldest spot, then the position in that session', () => {
  const history = [{ confirmedUserIds: ['user2', 'user1', 'user3'] }, { confirmedUserIds: ['user3'] }];
  const session = buildPendingSession({ waitlistedUserIds: ['user3', 'user1', 'user5', 'user2', 'user4'] });

  expect(allocateSpots(session, history)).toMatchObject({
    confirmedUserIds: ['user5', 'user4'],
    waitlistedUserIds: ['user2', 'user1', 'user3'],
  });
});

test('allocateSpots ranks guests last', () => {
  const guest = { id: 'guest1', name: 'Sam', hostUserId: 'user1' };
  const session = buildPendingSession({ waitlistedUserIds: ['user1', 'user2'], waitlistedGuests: [guest] });

  expect(allocateSpots(session, []).waitlistedGuests).toEqual([guest]);
});

test.each([
  [null, null],
  [2, 'Game on'],
  [3, 'Need 1 more'],
])('two requests with minPlayerCount %s read %j', (minPlayerCount, expected) => {
  expect(
    formatPlayersNeeded(buildPendingSession({ minPlayerCount, waitlistedUserIds: ['user1', 'user2'] })),
  ).toBe(expected);
});

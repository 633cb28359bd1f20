import { applyCapacity, applyRsvp, createEmptyAttendance } from './rsvps.js';

const SAM = { id: 'guest1', name: 'Sam', hostUserId: 'user1' };
const ALEX = { id: 'guest2', name: 'Alex', hostUserId: 'user3' };

function buildAttendance(fields) {
  return { ...createEmptyAttendance(2), ...fields };
}

test('a freed spot goes to a waiting member before a guest who waited longer', () => {
  const session = buildAttendance({
    confirmedUserIds: ['user1', 'user2'],
    waitlistedGuests: [SAM],
    waitlistedUserIds: ['user3'],
  });

  expect(applyRsvp(session, { userId: 'user2', status: 'out' })).toMatchObject({
    confirmedUserIds: ['user1', 'user3'],
    waitlistedGuests: [SAM],
  });
});

test('a guest is not confirmed while their host waits', () => {
  const session = buildAttendance({
    confirmedUserIds: ['user1', 'user2'],
    waitlistedUserIds: ['user4', 'user3'],
    waitlistedGuests: [ALEX],
  });

  expect(applyCapacity(session, 3).confirmedGuests).toEqual([]);
});

test('a confirmed guest keeps the spot when a member answers In', () => {
  const session = buildAttendance({ confirmedUserIds: ['user1'], confirmedGuests: [SAM] });

  expect(applyRsvp(session, { userId: 'user2', status: 'in' })).toMatchObject({
    confirmedGuests: [SAM],
    waitlistedUserIds: ['user2'],
  });
});

test.each(['maybe', 'out'])('a host who answers "%s" frees their spot and their guest\'s', status => {
  const session = buildAttendance({
    confirmedUserIds: ['user1'],
    confirmedGuests: [SAM],
    waitlistedUserIds: ['user3'],
    waitlistedGuests: [ALEX],
  });

  expect(applyRsvp(session, { userId: 'user1', status })).toMatchObject({
    confirmedUserIds: ['user3'],
    confirmedGuests: [ALEX],
    counts: { in: 2 },
  });
});

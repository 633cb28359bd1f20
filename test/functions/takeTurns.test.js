import { MINUTE_MS } from '@courtfolk/functions/domain';

import { seedExtraMembers, seedGroups } from '../support/server/seedData.js';
import {
  createTestSeries,
  createTestSession,
  deliverTimersAt,
  readSession,
  setRsvps,
} from '../support/server/sessionFixtures.js';
import { setUpTestServer } from '../support/server/setUpTestServer.js';

const TAKE_TURNS = {
  allocationMode: 'roundRobin',
  capacity: 2,
  rsvpOpenDaysBefore: 5,
  localStartDateTime: '2027-03-09T19:00',
};
const REQUESTS = { member2: 'in', member3: 'in', member4: 'in' };
const FIRST_OPENING = '2027-03-05T00:00:00Z';
const FIRST_ALLOCATION = '2027-03-06T00:00:00Z';

const server = setUpTestServer();

beforeEach(() => seedGroups(server));

test('spots are allocated halfway to a start that is under 48 hours away', async () => {
  const sessionId = await createTestSession(server, { allocationMode: 'roundRobin', capacity: 2 });

  expect(await readSession(server, sessionId)).toMatchObject({
    allocateAt: Date.parse('2027-03-02T06:00:00Z'),
  });
});

test('only "I\'m playing" holds a spot before the allocation', async () => {
  const sessionId = await createTestSession(server, { ...TAKE_TURNS, shouldCreateProposerRsvp: true });

  await server.call('setRsvp', 'admin1', { sessionId, userId: 'member2', status: 'in' });

  expect(await readSession(server, sessionId)).toMatchObject({
    confirmedUserIds: ['member1'],
    waitlistedUserIds: ['member2'],
  });
});

describe('with three requests for two spots in week 1', () => {
  let sessionIds;

  beforeEach(async () => {
    sessionIds = await createTestSeries(server, { ...TAKE_TURNS, weekCount: 2 });
    server.setTime(FIRST_OPENING);
    await setRsvps(server, sessionIds[0], REQUESTS);
  });

  async function allocateWeek2() {
    server.setTime('2027-03-12T00:00:00Z');
    await setRsvps(server, sessionIds[1], REQUESTS);
    server.setTime('2027-03-13T00:00:00Z');
    await setRsvps(server, sessionIds[1], { member1: 'out' });
    return readSession(server, sessionIds[1]);
  }

  test('every requester is emailed the result', async () => {
    await deliverTimersAt(server, FIRST_ALLOCATION);

    const results = server.mailer.emails
      .filter(({ subject }) => subject.startsWith("You're"))
      .map(({ to, subject }) => `${to} ${subject.split(':')[0]}`);
    expect(results.sort()).toEqual([
      "member2@example.com You're in",
      "member3@example.com You're in",
      "member4@example.com You're on the waitlist",
    ]);
  });

  test('the first write after allocateAt allocates, and its player goes last', async () => {
    server.setTime(FIRST_ALLOCATION);

    await setRsvps(server, sessionIds[0], { admin1: 'in' });

    expect(await readSession(server, sessionIds[0])).toMatchObject({
      confirmedUserIds: ['member2', 'member3'],
      waitlistedUserIds: ['member4', 'admin1'],
    });
  });

  test('a higher capacity allocates no spot early', async () => {
    await server.call('updateSession', 'member1', { sessionId: sessionIds[0], capacity: 4 });

    expect(await readSession(server, sessionIds[0])).toMatchObject({ confirmedUserIds: [] });
  });

  test('switching to first come allocates at once in the order of asking', async () => {
    await server.call('updateSession', 'member1', { sessionId: sessionIds[0], allocationMode: 'fifo' });

    expect(await readSession(server, sessionIds[0])).toMatchObject({
      confirmedUserIds: ['member2', 'member3'],
      allocateAt: null,
    });
  });

  test('week 2 starts with the member who missed out, also if no timer ever ran', async () => {
    expect(await allocateWeek2()).toMatchObject({
      confirmedUserIds: ['member4', 'member2'],
      waitlistedUserIds: ['member3'],
    });
  });

  test('a cancelled week is excluded from the turn history', async () => {
    await deliverTimersAt(server, FIRST_ALLOCATION);
    await server.call('cancelSession', 'member1', { sessionId: sessionIds[0] });

    expect(await allocateWeek2()).toMatchObject({ confirmedUserIds: ['member2', 'member3'] });
  });

  test('a move after the allocation retains the confirmed players', async () => {
    await deliverTimersAt(server, FIRST_ALLOCATION);

    await server.call('updateSession', 'member1', {
      sessionId: sessionIds[0],
      localStartDateTime: '2027-03-15T19:00',
    });

    expect(await readSession(server, sessionIds[0])).toMatchObject({
      confirmedUserIds: ['member2', 'member3'],
      allocateAt: null,
    });
  });
});

test.each([13, 18, 30])(
  'over 26 weeks, the game counts of %i members for 12 spots are never more than 1 apart',
  async memberCount => {
    const userIds = await seedExtraMembers(server, memberCount);
    const gameCounts = Object.fromEntries(userIds.map(userId => [userId, 0]));

    for (const sessionId of await createTestSeries(server, { ...TAKE_TURNS, capacity: 12, weekCount: 26 })) {
      const { rsvpOpensAt, allocateAt } = await readSession(server, sessionId);
      server.setTime(new Date(rsvpOpensAt).toISOString());
      await Promise.all(userIds.map(userId => setRsvps(server, sessionId, { [userId]: 'in' })));
      server.setTime(new Date(allocateAt).toISOString());
      await server.functions.runSessionTimers.run();

      const { confirmedUserIds } = await readSession(server, sessionId);
      confirmedUserIds.forEach(userId => (gameCounts[userId] += 1));
      expect(confirmedUserIds).toHaveLength(12);
      expect(
        Math.max(...Object.values(gameCounts)) - Math.min(...Object.values(gameCounts)),
      ).toBeLessThanOrEqual(1);
    }
  },
  3 * MINUTE_MS,
);

import { HOUR_MS } from '@courtfolk/functions/domain';

import { expectRejection, settleCalls } from '../support/server/callOutcomes.js';
import { seedExtraMembers, seedGroups } from '../support/server/seedData.js';
import {
  createFullSession,
  createTestSession,
  readSession,
  setRsvps,
} from '../support/server/sessionFixtures.js';
import { setUpTestServer } from '../support/server/setUpTestServer.js';

const server = setUpTestServer();
let sessionId;

beforeEach(() => seedGroups(server));

function setRsvp(userId, status, deviceFields) {
  return server.call('setRsvp', userId, { sessionId, status, ...deviceFields });
}

function readRsvp(userId) {
  return server.readDocument(`rsvps/${sessionId}_${userId}`);
}

describe('a session with free spots', () => {
  beforeEach(async () => {
    sessionId = await createTestSession(server, { capacity: 8 });
  });

  test('an RSVP returns its status and the new revision', async () => {
    expect(await setRsvp('member2', 'in')).toEqual({ status: 'in', waitlisted: false, revision: 2 });
  });

  test('an RSVP is stored', async () => {
    await setRsvp('member2', 'in');

    expect(await readRsvp('member2')).toMatchObject({ groupId: 'group1', status: 'in', waitlisted: false });
  });

  test("an RSVP updates the session's counts in a new revision", async () => {
    await setRsvp('member2', 'in');

    expect(await readSession(server, sessionId)).toMatchObject({
      counts: { in: 1, maybe: 0, out: 0 },
      revision: 2,
    });
  });

  test('a new RSVP overwrites the previous one', async () => {
    await setRsvp('member2', 'in');
    await setRsvp('member2', 'maybe');

    expect(await server.listDocuments('rsvps')).toMatchObject([{ status: 'maybe' }]);
    expect((await readSession(server, sessionId)).counts).toEqual({ in: 0, maybe: 1, out: 0 });
  });

  test('a repeated RSVP keeps the revision', async () => {
    await setRsvp('member2', 'in');

    expect(await setRsvp('member2', 'in')).toMatchObject({ revision: 2 });
  });

  test.each([
    [{ deviceId: 'phone', sequenceNumber: 4 }, 'in'],
    [{ deviceId: 'phone', sequenceNumber: 5 }, 'in'],
    [{ deviceId: 'phone', sequenceNumber: 6 }, 'out'],
    [{ deviceId: 'tablet', sequenceNumber: 1 }, 'out'],
    [{}, 'out'],
  ])(
    '"out" with %j after "in" with the phone\'s sequenceNumber 5 leaves "%s"',
    async (deviceFields, status) => {
      await setRsvp('member2', 'in', { deviceId: 'phone', sequenceNumber: 5 });

      expect(await setRsvp('member2', 'out', deviceFields)).toMatchObject({ status });
      expect(await readRsvp('member2')).toMatchObject({ status });
    },
  );

  test('a repeated RSVP still advances the sequence number', async () => {
    await setRsvp('member2', 'in', { deviceId: 'phone', sequenceNumber: 1 });
    await setRsvp('member2', 'in', { deviceId: 'phone', sequenceNumber: 3 });

    expect(await setRsvp('member2', 'out', { deviceId: 'phone', sequenceNumber: 2 })).toMatchObject({
      status: 'in',
    });
  });

  test('a delayed request is ignored within a batch', async () => {
    await Promise.all([
      setRsvp('member1', 'in'),
      setRsvp('member2', 'out', { deviceId: 'phone', sequenceNumber: 2 }),
      setRsvp('member2', 'in', { deviceId: 'phone', sequenceNumber: 1 }),
    ]);

    expect(await readRsvp('member2')).toMatchObject({ status: 'out', sequenceNumber: 2 });
  });

  test('each request of a batch gets its own result or error', async () => {
    const results = await Promise.allSettled([
      setRsvp('member1', 'in'),
      setRsvp('removed1', 'in'),
      setRsvp('member2', 'maybe'),
      setRsvp('deletedUser', 'in'),
    ]);

    expect(results).toMatchObject([
      { value: { status: 'in' } },
      { reason: { details: { errorCode: 'not-group-member' } } },
      { value: { status: 'maybe' } },
      { reason: { details: { errorCode: 'account-deleted' } } },
    ]);
  });

  test('200 concurrent requests fill exactly 8 spots in arrival order, in one transaction', async () => {
    const userIds = await seedExtraMembers(server, 200);

    const responses = await Promise.all(userIds.map(userId => setRsvp(userId, 'in')));

    expect(responses.filter(({ waitlisted }) => !waitlisted)).toHaveLength(8);
    expect(await readSession(server, sessionId)).toMatchObject({
      confirmedUserIds: userIds.slice(0, 8),
      waitlistedUserIds: userIds.slice(8),
      revision: 2,
    });
  });

  test('concurrent requests on three instances fill exactly 8 spots', async () => {
    const userIds = await seedExtraMembers(server, 30);

    const calls = [0, 10, 20].flatMap(startIndex => {
      server.startInstance();
      return userIds.slice(startIndex, startIndex + 10).map(userId => setRsvp(userId, 'in'));
    });
    await Promise.all(calls);

    const session = await readSession(server, sessionId);
    const confirmedRsvps = (await server.listDocuments('rsvps')).filter(({ waitlisted }) => !waitlisted);
    expect(session.counts.in).toBe(8);
    expect(session.waitlistedUserIds).toHaveLength(22);
    expect(confirmedRsvps.map(({ userId }) => userId).sort()).toEqual(session.confirmedUserIds.sort());
  });
});

describe('a full session', () => {
  beforeEach(async () => {
    sessionId = await createFullSession(server);
  });

  test('a new "in" is waitlisted', async () => {
    expect(await setRsvp('admin1', 'in')).toMatchObject({ status: 'in', waitlisted: true });

    expect(await readRsvp('admin1')).toMatchObject({ status: 'in', waitlisted: true });
  });

  test('counts.in excludes a waitlisted RSVP', async () => {
    await setRsvp('admin1', 'in');

    expect((await readSession(server, sessionId)).counts.in).toBe(2);
  });

  test.each(['out', 'maybe'])('a change to "%s" promotes the earliest waitlisted player', async status => {
    await setRsvp('member1', status);

    expect(await readRsvp('member3')).toMatchObject({ status: 'in', waitlisted: false });
    expect(await readRsvp('member4')).toMatchObject({ waitlisted: true });
  });

  test('a waitlisted player is promoted before a concurrent new "in"', async () => {
    await Promise.all([setRsvp('member1', 'out'), setRsvp('admin1', 'in')]);

    expect(await readSession(server, sessionId)).toMatchObject({
      confirmedUserIds: ['member2', 'member3'],
      waitlistedUserIds: ['member4', 'admin1'],
    });
  });

  test("a promotion keeps the promoted player's sequence number", async () => {
    await setRsvp('member3', 'in', { deviceId: 'phone', sequenceNumber: 7 });

    await setRsvp('member1', 'out');

    expect(await readRsvp('member3')).toMatchObject({ deviceId: 'phone', sequenceNumber: 7 });
  });

  test('an RSVP after the group was cleaned up is rejected although its group id is cached', async () => {
    await server.call('deleteGroup', 'admin1', { groupId: 'group1' });
    await server.drainOutbox();

    await expectRejection(setRsvp('member1', 'out'), 'session-not-found');
  });
});

describe('sendRsvpReminder', () => {
  function sendRsvpReminder(userId) {
    return server.call('sendRsvpReminder', userId, { sessionId });
  }

  beforeEach(async () => {
    sessionId = await createTestSession(server, { rsvps: { member2: 'in', member3: 'out' } });
  });

  test('counts the other active members without an RSVP', async () => {
    expect(await sendRsvpReminder('member1')).toEqual({ recipientCount: 2 });
  });

  test.each([
    [12 * HOUR_MS - 1, 'rsvp-reminder-cooldown'],
    [12 * HOUR_MS, 'success'],
  ])("an admin's reminder %i ms after the proposer's: %s", async (elapsedMs, expectedOutcome) => {
    await sendRsvpReminder('member1');
    server.advanceTime(elapsedMs);

    expect(await settleCalls([sendRsvpReminder('admin1')])).toEqual([expectedOutcome]);
  });

  test('rejects when the caller is the only non-respondent', async () => {
    await setRsvps(server, sessionId, { admin1: 'maybe', member4: 'in' });

    await expectRejection(sendRsvpReminder('member1'), 'rsvp-reminder-no-recipients');
  });
});

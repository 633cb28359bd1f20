import { MINUTE_MS } from '@courtfolk/functions/domain';

import { expectRejection, settleCalls } from '../support/server/callOutcomes.js';
import { seedGroups } from '../support/server/seedData.js';
import { createFullSession, setRsvps } from '../support/server/sessionFixtures.js';
import { setUpTestServer } from '../support/server/setUpTestServer.js';

const server = setUpTestServer();
let sessionId;

beforeEach(async () => {
  await seedGroups(server);
  sessionId = await createFullSession(server);
  server.setTime('2027-03-02T23:30:00Z');
});

function sendOnMyWay(userId, lateMinutes = 10) {
  return server.call('sendOnMyWay', userId, { sessionId, lateMinutes });
}

test.each([
  ['22:59:59.999', 'on-my-way-too-early'],
  ['23:00:00.000', 'success'],
])('a request at %s for a start at 24:00: %s', async (time, expectedOutcome) => {
  server.setTime(`2027-03-02T${time}Z`);

  expect(await settleCalls([sendOnMyWay('member2')])).toEqual([expectedOutcome]);
});

test.each([
  ['a waitlisted player', 'member3'],
  ['a member without an RSVP', 'admin1'],
])('rejects %s', async (description, userId) => {
  await expectRejection(sendOnMyWay(userId), 'on-my-way-not-confirmed');
});

test('rejects a player whose RSVP is "maybe"', async () => {
  await setRsvps(server, sessionId, { member2: 'maybe' });

  await expectRejection(sendOnMyWay('member2'), 'on-my-way-not-confirmed');
});

describe('after a first request', () => {
  beforeEach(() => sendOnMyWay('member2', 10));

  test('rejects an update within 5 minutes', async () => {
    server.advanceTime(5 * MINUTE_MS - 1);

    await expectRejection(sendOnMyWay('member2', 30), 'on-my-way-cooldown');
  });

  test('an update after 5 minutes overwrites the record', async () => {
    server.advanceTime(5 * MINUTE_MS);

    await sendOnMyWay('member2', 30);

    expect(await server.listDocuments('onMyWay')).toMatchObject([
      {
        groupId: 'group1',
        sessionId,
        userId: 'member2',
        lateMinutes: 30,
        sentAt: Date.parse('2027-03-02T23:35:00Z'),
      },
    ]);
  });

  test('the record is cleared when the player is no longer confirmed', async () => {
    await setRsvps(server, sessionId, { member2: 'maybe' });

    expect(await server.listDocuments('onMyWay')).toEqual([]);
  });

  test('answering Out and In again does not reset the interval', async () => {
    await server.call('updateSession', 'member1', { sessionId, capacity: null });
    await setRsvps(server, sessionId, { member2: 'out' });
    await setRsvps(server, sessionId, { member2: 'in' });

    await expectRejection(sendOnMyWay('member2'), 'on-my-way-cooldown');
  });

  test('the record is cleared when the player leaves the group', async () => {
    await server.call('leaveGroup', 'member2', { groupId: 'group1' });
    await server.drainOutbox();

    expect(await server.listDocuments('onMyWay')).toEqual([]);
  });

  test.each([
    [{ localStartDateTime: '2027-03-02T19:15' }, 0],
    [{ durationMin: 120 }, 1],
  ])('the edit %j leaves %i records', async (fields, recordCount) => {
    await server.call('updateSession', 'member1', { sessionId, ...fields });

    expect(await server.listDocuments('onMyWay')).toHaveLength(recordCount);
  });
});

import { HOUR_MS, SECOND_MS } from '@courtfolk/functions/domain';

import { expectRejection, settleCalls } from '../support/server/callOutcomes.js';
import { seedDocuments, seedGroups, seedRepeatedDocuments } from '../support/server/seedData.js';
import { listNotifications, listNotifiedUserIds } from '../support/server/serverState.js';
import {
  buildSessionRequest,
  createTestSeries,
  createTestSession,
} from '../support/server/sessionFixtures.js';
import { setUpTestServer } from '../support/server/setUpTestServer.js';

const server = setUpTestServer();
let sessionId;

beforeEach(async () => {
  await seedGroups(server);
  sessionId = await createTestSession(server, {
    requestId: 'proposal1',
    rsvps: { member2: 'in', member3: 'out' },
  });
});

function updateSession(fields, userId = 'member1') {
  return server.call('updateSession', userId, { sessionId, ...fields });
}

function updateVenue(fields) {
  return server.call('updateVenue', 'member1', { venueId: 'venue1', ...fields });
}

async function deliverBodies(userId) {
  await server.drainOutbox();
  return (await listNotifications(server, userId)).map(({ body }) => body);
}

describe('recipients', () => {
  test('a new address is announced as a change of venue', async () => {
    await updateVenue({ address: '2 Elm Road' });

    expect(await deliverBodies('member2')).toEqual(['Tuesday Smash · New address: 2 Elm Road']);
  });

  test('new court notes are not announced', async () => {
    await updateVenue({ notes: 'Court 2' });

    expect(await deliverBodies('member2')).toEqual([]);
  });

  test.each([
    ['2027-03-03T19:00', ['member2', 'member3']],
    ['2027-03-02T20:00', ['member2']],
  ])('a move to %s reaches %j', async (localStartDateTime, expectedUserIds) => {
    await updateSession({ localStartDateTime });
    await server.drainOutbox();

    expect(await listNotifiedUserIds(server)).toEqual(expectedUserIds);
  });

  test("an edit under the proposal's requestId reaches every member", async () => {
    await updateSession({ requestId: 'proposal1', localStartDateTime: '2027-03-02T20:00' });
    await server.drainOutbox();

    expect(await listNotifiedUserIds(server)).toEqual(['admin1', 'member2', 'member3', 'member4']);
  });

  test('deleting the group emails the players of its upcoming sessions', async () => {
    await server.call('deleteGroup', 'admin1', { groupId: 'group1' });
    await server.drainOutbox();

    expect(server.mailer.emails).toMatchObject([
      { to: 'member2@example.com', text: expect.stringContaining('upcoming sessions are cancelled') },
    ]);
  });

  test('deleting the group deletes its queued pushes', async () => {
    await seedDocuments(server, {
      'devices/phone/messages/event1': { groupId: 'group1', userId: 'member2' },
    });

    await server.call('deleteGroup', 'admin1', { groupId: 'group1' });
    await server.drainOutbox();

    expect(await server.listDocuments('devices/phone/messages')).toEqual([]);
  });
});

describe('after a move to 6:00 PM that is not yet delivered', () => {
  beforeEach(async () => {
    await updateSession({ localStartDateTime: '2027-03-02T18:00' });
    server.advanceTime(SECOND_MS);
  });

  test.each([
    [{ venueId: 'venue2' }, 'Tuesday Smash · Was Tue, Mar 2, 7:00 PM · Moved from Harbour Club'],
    [{ localStartDateTime: '2027-03-02T17:00' }, 'Tuesday Smash · Was Tue, Mar 2, 7:00 PM'],
    [{ localStartDateTime: '2027-03-02T19:00' }, 'Tuesday Smash · Was Tue, Mar 2, 6:00 PM'],
  ])('the edit %j is announced as "%s"', async (fields, body) => {
    await updateSession(fields);

    expect(await deliverBodies('member2')).toEqual([body]);
  });

  test('an edit between a failed push and its retry still pushes the original start', async () => {
    jest.spyOn(server.pushSender, 'send').mockRejectedValueOnce(new Error('push failed'));
    await expect(server.drainOutbox()).rejects.toThrow('push failed');
    await updateSession({ venueId: 'venue2' });

    await server.drainOutbox();

    expect(server.pushSender.sends).toMatchObject([
      { payload: { body: expect.stringContaining('Was Tue, Mar 2, 7:00 PM') } },
    ]);
  });
});

describe('after 20 proposals and schedule edits of a member', () => {
  beforeEach(async () => {
    await server.call('createSession', 'member1', buildSessionRequest({ weekCount: 26 }));
    for (let index = 0; index < 18; index++) {
      await updateSession({ durationMin: 30 + index });
    }
  });

  test.each([
    [
      'a proposal',
      'schedule-change-limit',
      () => server.call('createSession', 'member1', buildSessionRequest()),
    ],
    ['a new venue', 'schedule-change-limit', () => updateSession({ venueId: 'venue2' })],
    ['a new address', 'schedule-change-limit', () => updateVenue({ address: '2 Elm Road' })],
    ['a new note', 'success', () => updateSession({ note: 'Bring balls' })],
    ['a cancellation', 'success', () => server.call('cancelSession', 'member1', { sessionId })],
    [
      "another member's proposal",
      'success',
      () => server.call('createSession', 'member2', buildSessionRequest()),
    ],
  ])('%s: %s', async (description, expectedOutcome, sendRequest) => {
    expect(await settleCalls([sendRequest()])).toEqual([expectedOutcome]);
  });

  test('an edit succeeds an hour later', async () => {
    server.advanceTime(HOUR_MS);

    expect(await settleCalls([updateSession({ venueId: 'venue2' })])).toEqual(['success']);
  });
});

test('an admin can make 100 schedule edits in an hour', async () => {
  for (let index = 0; index < 100; index++) {
    await updateSession({ durationMin: 100 + index }, 'admin1');
  }

  await expectRejection(updateSession({ venueId: 'venue2' }, 'admin1'), 'schedule-change-limit', {
    maxCount: 100,
  });
});

test('an edit that would promote more than 2,000 players is refused', async () => {
  const sessionIds = await createTestSeries(server, { weekCount: 3, capacity: 2 });
  const waitlistedUserIds = Array.from({ length: 667 }, (value, index) => `extra${index}`);
  await seedRepeatedDocuments(server, 3, index => ({
    [`sessions/${sessionIds[index]}`]: { waitlistedUserIds },
  }));

  await expectRejection(
    updateSession({ sessionId: sessionIds[0], scope: 'following', capacity: null }),
    'promotion-limit',
  );
});

import { getCourtPlayerIds } from '@courtfolk/functions/domain';

import { expectRejection, settleCalls } from '../support/server/callOutcomes.js';
import { seedGroups } from '../support/server/seedData.js';
import { createTestSession } from '../support/server/sessionFixtures.js';
import { setUpTestServer } from '../support/server/setUpTestServer.js';

const PLAYER_IDS = ['member1', 'member2', 'member3'];

const server = setUpTestServer();
let sessionId;

beforeEach(async () => {
  await seedGroups(server);
  sessionId = await createTestSession(server, { rsvps: { member1: 'in', member2: 'in', member3: 'in' } });
  server.setTime('2027-03-02T23:30:00Z');
});

function createRound(fields, userId = 'member1') {
  return server.call('createRound', userId, {
    sessionId,
    roundNumber: 1,
    playerIds: PLAYER_IDS,
    courtCount: 1,
    teamSize: 1,
    ...fields,
  });
}

test.each([
  ['2027-03-02T22:59:59Z', 'mix-not-available'],
  ['2027-03-02T23:00:00Z', 'success'],
  ['2027-03-03T01:30:00Z', 'session-ended'],
])('a round at %s, for a session from 00:00 to 01:30: %s', async (isoTime, expectedOutcome) => {
  server.setTime(isoTime);

  expect(await settleCalls([createRound()])).toEqual([expectedOutcome]);
});

test.each([
  [{ teamSize: 2 }, 'mix-not-available'],
  [{ roundNumber: 2 }, 'round-out-of-order'],
  [{ roundNumber: 31 }, 'invalid-round-number'],
  [{ courtCount: 17 }, 'invalid-court-count'],
  [{ playerIds: ['member1', 'removed1'] }, 'round-player-not-found'],
  [{ playerIds: ['member1', 'member1'] }, 'invalid-round-players'],
])('a round with %j is rejected with %s', async (fields, errorCode) => {
  await expectRejection(createRound(fields), errorCode);
});

test('concurrent requests of two organisers create one round', async () => {
  const [firstResponse, secondResponse] = await Promise.all([createRound(), createRound({}, 'admin1')]);

  expect(secondResponse).toEqual(firstResponse);
  expect(await server.listDocuments('rounds')).toHaveLength(1);
});

test('the player with a bye plays the next round', async () => {
  const { byePlayerIds } = await createRound();

  const { courts } = await createRound({ roundNumber: 2 });

  expect(getCourtPlayerIds(courts[0])).toContain(byePlayerIds[0]);
});

test("a round keeps its guests' names", async () => {
  const { guestId } = await server.call('addGuest', 'member1', {
    requestId: 'request1',
    sessionId,
    name: 'Sam',
  });

  const { roundId } = await createRound({ playerIds: [...PLAYER_IDS, guestId] });

  expect(await server.readDocument(`rounds/${roundId}`)).toMatchObject({ guestNames: { [guestId]: 'Sam' } });
});

test('a round notifies nobody', async () => {
  await createRound();

  expect(await server.listDocuments('outbox')).toEqual([]);
});

test.each([
  [1, 'round-out-of-order'],
  [2, 'success'],
])('undoing round %i of 2: %s', async (roundNumber, expectedOutcome) => {
  const rounds = [await createRound(), await createRound({ roundNumber: 2 })];

  const { roundId } = rounds[roundNumber - 1];

  expect(await settleCalls([server.call('deleteRound', 'member1', { roundId })])).toEqual([expectedOutcome]);
});

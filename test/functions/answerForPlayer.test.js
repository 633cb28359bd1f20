import { HOUR_MS } from '@courtfolk/functions/domain';

import { expectRejection, settleCalls } from '../support/server/callOutcomes.js';
import { seedGroups } from '../support/server/seedData.js';
import { listNotifications } from '../support/server/serverState.js';
import {
  createTestSeries,
  createTestSession,
  readSession,
  setRsvps,
} from '../support/server/sessionFixtures.js';
import { setUpTestServer } from '../support/server/setUpTestServer.js';

const server = setUpTestServer();
let sessionId;

beforeEach(async () => {
  await seedGroups(server);
  sessionId = await createTestSession(server, { capacity: 2 });
});

function answerForMember2(actorId, status, fields) {
  return server.call('setRsvp', actorId, { sessionId, userId: 'member2', status, ...fields });
}

test('the RSVP records who set it', async () => {
  await answerForMember2('member1', 'in');

  expect(await server.readDocument(`rsvps/${sessionId}_member2`)).toMatchObject({
    status: 'in',
    actorId: 'member1',
  });
});

test('the capacity applies', async () => {
  await setRsvps(server, sessionId, { member3: 'in', member4: 'in' });

  expect(await answerForMember2('member1', 'in')).toMatchObject({ waitlisted: true });
});

test('a member who neither proposed nor administers is refused', async () => {
  await expectRejection(answerForMember2('member3', 'in'), 'not-session-manager');
});

test.each(['pending1', 'removed1', 'nonMember'])('%s cannot be answered for', async userId => {
  await expectRejection(answerForMember2('admin1', 'in', { userId }), 'member-not-found');
});

test.each([
  ['member1', 'own-out-protected'],
  ['admin1', 'success'],
])("In from %s over the member's own Out: %s", async (actorId, expectedOutcome) => {
  await setRsvps(server, sessionId, { member2: 'out' });
  await answerForMember2(actorId, 'out');

  expect(await settleCalls([answerForMember2(actorId, 'in')])).toEqual([expectedOutcome]);
});

test("an answer does not overwrite the player's unseen one", async () => {
  await setRsvps(server, sessionId, { member2: 'in' });

  await expectRejection(answerForMember2('member1', 'out', { baseRevision: 1 }), 'rsvp-conflict');
});

test('the player can change it', async () => {
  await answerForMember2('admin1', 'in');

  expect(
    await server.call('setRsvp', 'member2', { sessionId, status: 'out', baseRevision: 2 }),
  ).toMatchObject({ status: 'out' });
});

describe('after an answer that was delivered', () => {
  beforeEach(async () => {
    await answerForMember2('member1', 'in');
    await server.drainOutbox();
  });

  test.each([
    [HOUR_MS - 1, 1],
    [HOUR_MS, 2],
  ])('another after %i ms makes %i emails and pushes', async (elapsedMs, expectedCount) => {
    server.advanceTime(elapsedMs);

    await answerForMember2('member1', 'maybe');
    await server.drainOutbox();

    expect([server.mailer.emails.length, server.pushSender.sends.length]).toEqual([
      expectedCount,
      expectedCount,
    ]);
  });

  test('the one row in the list names the latest answer', async () => {
    await answerForMember2('member1', 'maybe');
    await server.drainOutbox();

    expect(await listNotifications(server, 'member2')).toMatchObject([
      { title: 'Seeded name put you down as Maybe for Tue, Mar 2, 7:00 PM' },
    ]);
  });
});

test('answers and guest changes share a limit of 100 an hour', async () => {
  for (let index = 0; index < 100; index++) {
    await answerForMember2('admin1', index % 2 === 0 ? 'in' : 'maybe');
  }

  const request = { requestId: 'request1', sessionId, name: 'Sam', hostUserId: null };
  await expectRejection(server.call('addGuest', 'admin1', request), 'attendance-change-limit');
});

test('"I\'m playing" confirms the proposer in every week', async () => {
  const sessionIds = await createTestSeries(server, { weekCount: 2, shouldCreateProposerRsvp: true });

  expect(await server.readDocument(`rsvps/${sessionIds[1]}_member1`)).toMatchObject({
    status: 'in',
    waitlisted: false,
  });
  expect(await readSession(server, sessionIds[1])).toMatchObject({ confirmedUserIds: ['member1'] });
});

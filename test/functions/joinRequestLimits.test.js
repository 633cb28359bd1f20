import { DAY_MS } from '@courtfolk/functions/domain';

import { expectRejection, settleCalls } from '../support/server/callOutcomes.js';
import {
  buildStoredMembership,
  INVITE_CODE,
  seedGroups,
  seedRepeatedDocuments,
} from '../support/server/seedData.js';
import { listNotifications } from '../support/server/serverState.js';
import { createTestSeries, readSession, setRsvps } from '../support/server/sessionFixtures.js';
import { setUpTestServer } from '../support/server/setUpTestServer.js';

const groupId = 'group1';

const server = setUpTestServer();

beforeEach(() => seedGroups(server));

function redeemInvite(userId) {
  return server.call('redeemInvite', userId, { code: INVITE_CODE });
}

function readMembership(userId) {
  return server.readDocument(`memberships/${groupId}_${userId}`);
}

test.each([
  [DAY_MS - 1, 'join-request-limit'],
  [DAY_MS, 'success'],
])('a fourth request %i ms after three withdrawn ones: %s', async (elapsedMs, expectedOutcome) => {
  for (let index = 0; index < 3; index++) {
    await redeemInvite('nonMember');
    await server.call('leaveGroup', 'nonMember', { groupId });
  }
  server.advanceTime(elapsedMs);

  expect(await settleCalls([redeemInvite('nonMember')])).toEqual([expectedOutcome]);
});

test('a group holds 1,000 pending requests', async () => {
  await seedRepeatedDocuments(server, 998, index =>
    buildStoredMembership(groupId, `extra${index}`, { status: 'pending' }),
  );
  await redeemInvite('removed1');

  await expectRejection(redeemInvite('nonMember'), 'pending-request-limit');
});

test('the request of a member who left is not marked', async () => {
  await server.call('leaveGroup', 'member1', { groupId });

  await redeemInvite('member1');

  expect(await readMembership('member1')).not.toHaveProperty('wasRemoved');
});

describe('the request of a removed member', () => {
  beforeEach(() => redeemInvite('removed1'));

  test('is left out of approveMembers', async () => {
    const response = await server.call('approveMembers', 'admin1', {
      groupId,
      userIds: ['removed1', 'pending1'],
    });

    expect(response).toEqual({ approvedCount: 1 });
    expect(await readMembership('removed1')).toMatchObject({ status: 'pending', wasRemoved: true });
  });

  test('can be approved by itself', async () => {
    await server.call('approveMember', 'admin1', { groupId, userId: 'removed1' });

    expect(await readMembership('removed1')).toMatchObject({ status: 'active' });
  });

  test.each([
    ['withdrawn', () => server.call('leaveGroup', 'removed1', { groupId })],
    ['declined', () => server.call('declineMember', 'admin1', { groupId, userId: 'removed1' })],
  ])('is marked again after it was %s', async (description, closeRequest) => {
    await closeRequest();

    await redeemInvite('removed1');

    expect(await readMembership('removed1')).toMatchObject({ status: 'pending', wasRemoved: true });
  });

  test('is announced as declined', async () => {
    await server.call('declineMember', 'admin1', { groupId, userId: 'removed1' });
    await server.drainOutbox();

    expect(await listNotifications(server, 'removed1')).toMatchObject([{ type: 'joinDeclined' }]);
  });
});

test("a former member does not see the group's later name", async () => {
  await server.call('updateGroup', 'admin1', { groupId, name: 'Secret Ladder' });

  expect(await readMembership('removed1')).toMatchObject({ groupName: 'Tuesday Smash' });
});

test('the cleanup after a removal reaches a session that moves while it runs', async () => {
  const sessionIds = [
    ...(await createTestSeries(server, { weekCount: 26 })),
    ...(await createTestSeries(server, { weekCount: 26, localStartDateTime: '2027-03-03T19:00' })),
  ];
  const lastSessionId = sessionIds.at(-1);
  await setRsvps(server, sessionIds[0], { member2: 'in' });
  await setRsvps(server, lastSessionId, { member2: 'in' });
  await server.call('removeMember', 'admin1', { groupId, userId: 'member2' });
  const runTransaction = server.firestore.runTransaction;
  jest.spyOn(server.firestore, 'runTransaction').mockImplementationOnce(async callback => {
    await server.call('updateSession', 'admin1', {
      sessionId: lastSessionId,
      localStartDateTime: '2027-03-01T19:00',
    });
    return runTransaction(callback);
  });

  await server.drainOutbox();

  expect(await readSession(server, lastSessionId)).toMatchObject({
    localStartDateTime: '2027-03-01T19:00',
    confirmedUserIds: [],
  });
});

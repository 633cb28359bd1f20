import { settleCalls } from '../support/server/callOutcomes.js';
import {
  buildStoredMembership,
  INVITE_CODE,
  seedDocuments,
  seedGroups,
  seedRepeatedDocuments,
} from '../support/server/seedData.js';
import { listNotifications } from '../support/server/serverState.js';
import { buildSessionRequest } from '../support/server/sessionFixtures.js';
import { setUpTestServer } from '../support/server/setUpTestServer.js';

const groupId = 'group1';

const server = setUpTestServer();

beforeEach(async () => {
  await seedGroups(server);
  await seedDocuments(server, buildStoredMembership(groupId, 'member1', { role: 'admin' }));
});

async function expectGroupCounts({ adminCount, memberCount }) {
  const memberships = await server.listDocuments('memberships');
  const members = memberships.filter(
    membership => membership.groupId === groupId && membership.status === 'active',
  );
  const group = await server.readDocument(`groups/${groupId}`);

  expect(members.filter(({ role }) => role === 'admin')).toHaveLength(adminCount);
  expect(group.memberCount).toBe(members.length);
  expect(group.memberCount).toEqual(memberCount);
}

describe('two admins acting concurrently', () => {
  const ACTIONS = {
    leaves: userId => server.call('leaveGroup', userId, { groupId }),
    'deletes their account': userId => server.call('deleteAccount', userId, {}),
    'removes the other': (userId, otherId) =>
      server.call('removeMember', userId, { groupId, userId: otherId }),
    'demotes the other': (userId, otherId) =>
      server.call('setMemberRole', userId, { groupId, userId: otherId, role: 'member' }),
    'demotes themselves': userId => server.call('setMemberRole', userId, { groupId, userId, role: 'member' }),
  };

  test.each([
    ['leaves', 'leaves'],
    ['demotes the other', 'demotes the other'],
    ['removes the other', 'demotes the other'],
    ['deletes their account', 'demotes themselves'],
    ['deletes their account', 'deletes their account'],
  ])('one %s and one %s: one admin remains', async (firstAction, secondAction) => {
    const outcomes = await settleCalls([
      ACTIONS[firstAction]('admin1', 'member1'),
      ACTIONS[secondAction]('member1', 'admin1'),
    ]);

    expect(outcomes).toEqual([
      expect.stringMatching(/^(last-admin|not-group-admin|not-group-member)$/),
      'success',
    ]);
    await expectGroupCounts({ adminCount: 1, memberCount: expect.any(Number) });
  });

  test('both approve one request: it takes effect once', async () => {
    const request = { groupId, userId: 'pending1' };

    await Promise.all([
      server.call('approveMember', 'admin1', request),
      server.call('approveMember', 'member1', request),
    ]);
    await server.drainOutbox();

    await expectGroupCounts({ adminCount: 2, memberCount: 6 });
    expect(await listNotifications(server, 'pending1')).toHaveLength(1);
  });

  test('both approve a different request for the last free membership: one succeeds', async () => {
    await seedDocuments(server, {
      'groups/group1': { memberCount: 999 },
      ...buildStoredMembership(groupId, 'pending2', { status: 'pending' }),
    });

    const outcomes = await settleCalls([
      server.call('approveMember', 'admin1', { groupId, userId: 'pending1' }),
      server.call('approveMember', 'member1', { groupId, userId: 'pending2' }),
    ]);

    expect(outcomes).toEqual(['member-limit', 'success']);
  });
});

test('a member who leaves while being removed decrements memberCount once', async () => {
  await settleCalls([
    server.call('leaveGroup', 'member2', { groupId }),
    server.call('removeMember', 'admin1', { groupId, userId: 'member2' }),
  ]);

  await expectGroupCounts({ adminCount: 2, memberCount: 4 });
});

test('a venue deleted while a session is proposed at it leaves no session without a venue', async () => {
  const outcomes = await settleCalls([
    server.call('createSession', 'member2', buildSessionRequest({ venueId: 'venue1' })),
    server.call('deleteVenue', 'admin1', { venueId: 'venue1' }),
  ]);

  const hasVenue = (await server.readDocument('venues/venue1')) !== null;
  const sessionCount = (await server.listDocuments('sessions')).length;
  expect([
    { outcomes: ['success', 'venue-in-use'], hasVenue: true, sessionCount: 1 },
    { outcomes: ['success', 'venue-not-found'], hasVenue: false, sessionCount: 0 },
  ]).toContainEqual({ outcomes, hasVenue, sessionCount });
});

test('a user with 29 groups who creates one while joining another succeeds in only one', async () => {
  await seedRepeatedDocuments(server, 29, index => buildStoredMembership(`extra${index}`, 'removed1'));

  const outcomes = await settleCalls([
    server.call('createGroup', 'removed1', {
      requestId: 'request1',
      name: 'Ladder',
      sport: 'squash',
      timeZone: 'UTC',
    }),
    server.call('redeemInvite', 'removed1', { code: INVITE_CODE }),
  ]);

  expect(outcomes).toEqual(['group-limit', 'success']);
});

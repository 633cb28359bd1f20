import { expectRejection, settleCalls } from '../support/server/callOutcomes.js';
import {
  buildStoredInvite,
  buildStoredMembership,
  INVITE_CODE,
  seedDocuments,
  seedGroups,
  seedRepeatedDocuments,
} from '../support/server/seedData.js';
import { listNotifications } from '../support/server/serverState.js';
import { createFullSession, readSession } from '../support/server/sessionFixtures.js';
import { INITIAL_TIME, setUpTestServer } from '../support/server/setUpTestServer.js';

const server = setUpTestServer();

beforeEach(() => seedGroups(server));

function callAsAdmin(name, fields) {
  return server.call(name, 'admin1', { groupId: 'group1', ...fields });
}

function leaveGroup(userId) {
  return server.call('leaveGroup', userId, { groupId: 'group1' });
}

function readMembership(userId) {
  return server.readDocument(`memberships/group1_${userId}`);
}

async function readMemberCount() {
  return (await server.readDocument('groups/group1')).memberCount;
}

describe('join requests', () => {
  test('approval activates the membership', async () => {
    await callAsAdmin('approveMember', { userId: 'pending1' });

    expect(await readMembership('pending1')).toMatchObject({ status: 'active', joinedAt: INITIAL_TIME });
  });

  test('approval increments memberCount', async () => {
    await callAsAdmin('approveMember', { userId: 'pending1' });

    expect(await readMemberCount()).toBe(6);
  });

  test.each([
    ['approveMember', 'removed1'],
    ['approveMember', 'nonMember'],
    ['declineMember', 'member1'],
    ['declineMember', 'nonMember'],
  ])('%s rejects %s, who has no request', async (name, userId) => {
    await expectRejection(callAsAdmin(name, { userId }), 'join-request-not-found');
  });

  test.each([
    [999, 'success'],
    [1000, 'member-limit'],
  ])('approval into a group with %i members: %s', async (memberCount, expectedOutcome) => {
    await seedDocuments(server, { 'groups/group1': { memberCount } });

    expect(await settleCalls([callAsAdmin('approveMember', { userId: 'pending1' })])).toEqual([
      expectedOutcome,
    ]);
  });

  test('approveMembers skips duplicates and ids that are not pending', async () => {
    const userIds = ['pending1', 'pending1', 'member1', 'removed1', 'nonMember'];

    expect(await callAsAdmin('approveMembers', { userIds })).toEqual({ approvedCount: 1 });
    expect(await readMemberCount()).toBe(6);
  });

  test('approveMembers approves 200 requests at once', async () => {
    const userIds = Array.from({ length: 200 }, (value, index) => `extra${index}`);
    await seedRepeatedDocuments(server, 200, index =>
      buildStoredMembership('group1', userIds[index], { status: 'pending' }),
    );

    expect(await callAsAdmin('approveMembers', { userIds })).toEqual({ approvedCount: 200 });
    expect(await readMemberCount()).toBe(205);
  });

  test('approveMembers approves nobody if the requests exceed the member limit', async () => {
    await seedDocuments(server, {
      'groups/group1': { memberCount: 999 },
      ...buildStoredMembership('group1', 'pending2', { status: 'pending' }),
    });

    await expectRejection(
      callAsAdmin('approveMembers', { userIds: ['pending1', 'pending2'] }),
      'member-limit',
    );
    expect(await readMembership('pending1')).toMatchObject({ status: 'pending' });
  });

  test('declineMember deletes the request', async () => {
    await callAsAdmin('declineMember', { userId: 'pending1' });

    expect(await readMembership('pending1')).toBeNull();
  });

  test('a declined user can send a new request', async () => {
    await callAsAdmin('declineMember', { userId: 'pending1' });

    await server.call('redeemInvite', 'pending1', { code: INVITE_CODE });

    expect(await readMembership('pending1')).toMatchObject({ status: 'pending' });
  });

  test('leaveGroup withdraws a request without changing memberCount', async () => {
    await leaveGroup('pending1');

    expect(await readMembership('pending1')).toBeNull();
    expect(await readMemberCount()).toBe(5);
  });
});

describe('roles', () => {
  test.each([
    ['leaveGroup', {}],
    ['removeMember', { userId: 'admin1' }],
    ['setMemberRole', { userId: 'admin1', role: 'member' }],
  ])('%s rejects the last admin', async (name, fields) => {
    await expectRejection(callAsAdmin(name, fields), 'last-admin');
  });

  test('the last admin can leave as a plain member after promoting another', async () => {
    await callAsAdmin('setMemberRole', { userId: 'member1', role: 'admin' });

    await leaveGroup('admin1');

    expect(await readMembership('admin1')).toMatchObject({ status: 'removed', role: 'member' });
  });

  test('an admin can demote another admin', async () => {
    await callAsAdmin('setMemberRole', { userId: 'member1', role: 'admin' });

    await callAsAdmin('setMemberRole', { userId: 'member1', role: 'member' });

    expect(await readMembership('member1')).toMatchObject({ role: 'member' });
  });

  test.each(['pending1', 'removed1', 'nonMember'])('%s cannot be promoted', async userId => {
    await expectRejection(callAsAdmin('setMemberRole', { userId, role: 'admin' }), 'member-not-found');
  });

  test.each(['pending1', 'removed1', 'nonMember'])('%s cannot be removed', async userId => {
    await expectRejection(callAsAdmin('removeMember', { userId }), 'member-not-found');
  });
});

describe.each([
  ['left', () => leaveGroup('member1'), false],
  ['removed', () => callAsAdmin('removeMember', { userId: 'member1' }), true],
])('a membership that ends with the reason "%s"', (removalReason, endMembership, areCodesRevoked) => {
  test('is marked removed before any cleanup', async () => {
    await endMembership();

    expect(await readMembership('member1')).toMatchObject({ status: 'removed', removalReason });
  });

  test('decrements memberCount before any cleanup', async () => {
    await endMembership();

    expect(await readMemberCount()).toBe(4);
  });

  test(`revokes the member's own codes: ${areCodesRevoked}, and no others`, async () => {
    await seedDocuments(server, buildStoredInvite('AAAABBBB', { createdBy: 'member1' }));

    await endMembership();

    expect(await server.listDocuments('invites')).toMatchObject([
      { createdBy: 'member1', revoked: areCodesRevoked },
      { createdBy: 'admin1', revoked: false },
    ]);
  });

  test('promotes the first waitlisted player', async () => {
    const sessionId = await createFullSession(server);

    await endMembership();
    await server.drainOutbox();

    expect(await readSession(server, sessionId)).toMatchObject({
      confirmedUserIds: ['member2', 'member3'],
      waitlistedUserIds: ['member4'],
    });
  });

  test('keeps the session that the member proposed', async () => {
    const sessionId = await createFullSession(server);

    await endMembership();
    await server.drainOutbox();

    expect(await readSession(server, sessionId)).toMatchObject({ proposerId: 'member1' });
  });

  test("deletes the member's RSVP", async () => {
    const sessionId = await createFullSession(server);

    await endMembership();
    await server.drainOutbox();

    expect(await server.readDocument(`rsvps/${sessionId}_member1`)).toBeNull();
  });
});

describe('cleanup after a member leaves', () => {
  test('keeps the RSVP on an ended session', async () => {
    const sessionId = await createFullSession(server);
    server.setTime('2027-03-03T01:30:00Z');

    await leaveGroup('member1');
    await server.drainOutbox();

    expect(await readSession(server, sessionId)).toMatchObject({ confirmedUserIds: ['member1', 'member2'] });
  });

  test('promotes nobody in a cancelled session', async () => {
    const sessionId = await createFullSession(server);
    await server.call('cancelSession', 'admin1', { sessionId });

    await leaveGroup('member1');
    await server.drainOutbox();

    expect(await readSession(server, sessionId)).toMatchObject({ confirmedUserIds: ['member2'] });
  });

  test("deletes only that group's notifications", async () => {
    await seedDocuments(server, {
      'users/member1/notifications/first': { groupId: 'group1' },
      'users/member1/notifications/second': { groupId: 'otherGroup' },
    });

    await leaveGroup('member1');
    await server.drainOutbox();

    expect(await listNotifications(server, 'member1')).toMatchObject([{ groupId: 'otherGroup' }]);
  });

  test('does nothing if the member has already rejoined', async () => {
    const sessionId = await createFullSession(server);
    await leaveGroup('member1');
    await server.call('redeemInvite', 'member1', { code: INVITE_CODE });
    await callAsAdmin('approveMember', { userId: 'member1' });

    await server.drainOutbox();

    expect(await server.readDocument(`rsvps/${sessionId}_member1`)).toMatchObject({ status: 'in' });
  });
});

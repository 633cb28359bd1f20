import { rebuildRoster } from '../../functions/src/migrations/migrateDocuments.js';
import { buildStoredMembership, seedDocuments, seedGroups } from '../support/server/seedData.js';
import { INITIAL_TIME, setUpTestServer } from '../support/server/setUpTestServer.js';

const groupId = 'group1';

const server = setUpTestServer();

beforeEach(async () => {
  await seedGroups(server);
  await rebuildRoster(server, groupId);
});

async function readMembers(rosterId = groupId) {
  return (await server.readDocument(`rosters/${rosterId}`)).members;
}

async function renameUser(userId, displayName) {
  await seedDocuments(server, { [`users/${userId}`]: { displayName } });
  const buildSnapshot = name => ({ data: () => ({ displayName: name }) });
  const data = { before: buildSnapshot('Previous name'), after: buildSnapshot(displayName) };
  await server.functions.syncDisplayName.run({ params: { userId }, data });
}

test('a new group has its creator as admin', async () => {
  const request = { requestId: 'request1', name: 'Ladder', sport: 'squash', timeZone: 'UTC' };

  const { groupId: newGroupId } = await server.call('createGroup', 'member1', request);

  expect(await readMembers(newGroupId)).toEqual({
    member1: { displayName: 'Name of member1', role: 'admin', joinedAt: INITIAL_TIME },
  });
});

test('an approval adds the member', async () => {
  await server.call('approveMember', 'admin1', { groupId, userId: 'pending1' });

  expect((await readMembers()).pending1).toEqual({
    displayName: 'Seeded name',
    role: 'member',
    joinedAt: INITIAL_TIME,
  });
});

test('a promotion changes the role', async () => {
  await server.call('setMemberRole', 'admin1', { groupId, userId: 'member1', role: 'admin' });

  expect((await readMembers()).member1.role).toBe('admin');
});

test.each([
  ['leaveGroup', 'member1', { groupId }],
  ['removeMember', 'admin1', { groupId, userId: 'member1' }],
  ['deleteAccount', 'member1', {}],
])('%s removes only that member', async (name, callerId, request) => {
  await server.call(name, callerId, request);

  expect(Object.keys(await readMembers()).sort()).toEqual(['admin1', 'member2', 'member3', 'member4']);
});

test("a member's new name is copied", async () => {
  await renameUser('member1', 'Maya Chen');

  expect((await readMembers()).member1.displayName).toBe('Maya Chen');
});

test("a pending user's new name is not revealed", async () => {
  await renameUser('pending1', 'Maya Chen');

  expect(await readMembers()).not.toHaveProperty('pending1');
});

test('rebuilding replaces an incomplete roster', async () => {
  await seedDocuments(server, buildStoredMembership(groupId, 'member5'));

  await rebuildRoster(server, groupId);

  expect(await readMembers()).toHaveProperty('member5');
});

test("the group's deletion deletes it", async () => {
  await server.call('deleteGroup', 'admin1', { groupId });
  await server.drainOutbox();

  expect(await server.readDocument(`rosters/${groupId}`)).toBeNull();
});

import { buildStoredMembership, seedDocuments, seedGroups } from '../support/server/seedData.js';
import { setUpTestServer } from '../support/server/setUpTestServer.js';

const server = setUpTestServer();

function runTrigger(previousName, nextName) {
  const buildSnapshot = displayName => ({ data: () => ({ displayName }) });
  return server.functions.syncDisplayName.run({
    params: { userId: 'member1' },
    data: { before: buildSnapshot(previousName), after: buildSnapshot(nextName) },
  });
}

beforeEach(async () => {
  await seedGroups(server);
  await seedDocuments(server, { 'users/member1': { displayName: 'Maya Chen' } });
});

test('copies the name to active and pending memberships', async () => {
  await seedDocuments(server, buildStoredMembership('otherGroup', 'member1', { status: 'pending' }));

  await runTrigger('Maya', 'Maya Chen');

  expect(await server.readDocument('memberships/group1_member1')).toMatchObject({ displayName: 'Maya Chen' });
  expect(await server.readDocument('memberships/otherGroup_member1')).toMatchObject({
    displayName: 'Maya Chen',
  });
});

test('a delayed trigger writes the current name', async () => {
  await runTrigger('M', 'Maya');

  expect(await server.readDocument('memberships/group1_member1')).toMatchObject({ displayName: 'Maya Chen' });
});

test('a trigger after the account was deleted succeeds', async () => {
  await server.call('deleteAccount', 'member1', {});

  await expect(runTrigger('Maya', 'Maya Chen')).resolves.toBeUndefined();
});

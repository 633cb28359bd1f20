// Each request is sent twice with one requestId, as after a lost response or a double tap.

import { REQUEST_SCHEMAS } from '@courtfolk/functions/domain';

import { buildValidRequests, seedRequestTargets } from '../support/server/buildValidRequests.js';
import { expectRejection, settleCalls } from '../support/server/callOutcomes.js';
import { buildStoredMembership, seedDocuments, seedGroups } from '../support/server/seedData.js';
import { readAllDocuments } from '../support/server/serverState.js';
import { createTestSession } from '../support/server/sessionFixtures.js';
import { setUpTestServer } from '../support/server/setUpTestServer.js';

const server = setUpTestServer();
let requests;

beforeEach(async () => {
  await seedGroups(server);
  const sessionId = await createTestSession(server, {
    localStartDateTime: '2027-03-01T07:30',
    rsvps: { admin1: 'in' },
  });
  await seedDocuments(server, buildStoredMembership('group1', 'member2', { role: 'admin' }));
  await seedRequestTargets(server, sessionId);
  requests = buildValidRequests(sessionId);
});

function sendRequest(name, fields) {
  return server.call(name, 'admin1', { ...requests[name], requestId: 'retry1', ...fields });
}

// The sign-in callables are in signInLimits.test.js, and deleteAccount answers a retry with account-deleted.
const EXCLUDED_CALLABLES = ['requestSignInCode', 'verifySignInCode', 'deleteAccount'];

describe.each(Object.keys(REQUEST_SCHEMAS).filter(name => !EXCLUDED_CALLABLES.includes(name)))('%s', name => {
  test('a retry gets the same response and changes nothing', async () => {
    const firstResponse = await sendRequest(name);
    const documentsBefore = await readAllDocuments(server);

    expect(await sendRequest(name)).toEqual(firstResponse);
    expect(await readAllDocuments(server)).toEqual(documentsBefore);
  });
});

test('a double tap on Cancel session succeeds twice and notifies once', async () => {
  const outcomes = await settleCalls([sendRequest('cancelSession'), sendRequest('cancelSession')]);

  expect(outcomes).toEqual(['success', 'success']);
  expect(await server.listDocuments('outbox')).toHaveLength(1);
});

test('an admin who demoted themselves can retry', async () => {
  const fields = { userId: 'admin1', role: 'member' };
  await sendRequest('setMemberRole', fields);

  expect(await settleCalls([sendRequest('setMemberRole', fields)])).toEqual(['success']);
});

test('other fields under the same requestId are a new request', async () => {
  await sendRequest('setMemberRole', { role: 'admin' });
  await sendRequest('setMemberRole', { role: 'member' });
  await sendRequest('setMemberRole', { role: 'admin' });

  expect(await server.readDocument('memberships/group1_member4')).toMatchObject({ role: 'admin' });
});

test("another user's requestId gives no access", async () => {
  await sendRequest('removeMember');

  await expectRejection(
    server.call('removeMember', 'member1', { ...requests.removeMember, requestId: 'retry1' }),
    'not-group-admin',
  );
});

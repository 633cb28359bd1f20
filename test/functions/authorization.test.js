import { REQUEST_SCHEMAS } from '@courtfolk/functions/domain';

import { buildValidRequests, seedRequestTargets } from '../support/server/buildValidRequests.js';
import { expectRejection } from '../support/server/callOutcomes.js';
import { seedGroups } from '../support/server/seedData.js';
import { createTestSession } from '../support/server/sessionFixtures.js';
import { setUpTestServer } from '../support/server/setUpTestServer.js';

const PUBLIC_CALLABLES = ['requestSignInCode', 'verifySignInCode', 'unregisterDevice'];
const PRIVATE_CALLABLES = Object.keys(REQUEST_SCHEMAS).filter(name => !PUBLIC_CALLABLES.includes(name));

const NON_MEMBER_ERRORS = {
  nonMember: 'not-group-member',
  pending1: 'not-group-member',
  removed1: 'not-group-member',
};
const NON_ADMIN_ERRORS = { ...NON_MEMBER_ERRORS, member1: 'not-group-admin', member2: 'not-group-admin' };
const NON_MANAGER_ERRORS = { ...NON_MEMBER_ERRORS, member2: 'not-session-manager' };

// member1 proposed the session and created the venues. A user who is not listed is allowed.
const ERROR_CODES_BY_CALLABLE = {
  updateGroup: NON_ADMIN_ERRORS,
  deleteGroup: NON_ADMIN_ERRORS,
  leaveGroup: { admin1: 'last-admin', nonMember: 'not-group-member', removed1: 'not-group-member' },
  createInvite: NON_ADMIN_ERRORS,
  revokeInvite: {
    ...NON_ADMIN_ERRORS,
    nonMember: 'invite-not-found',
    pending1: 'invite-not-found',
    removed1: 'invite-not-found',
  },
  sendEmailInvites: NON_ADMIN_ERRORS,
  withdrawEmailInvite: {
    ...NON_MEMBER_ERRORS,
    member1: 'email-invite-not-found',
    member2: 'email-invite-not-found',
  },
  approveMember: NON_ADMIN_ERRORS,
  approveMembers: NON_ADMIN_ERRORS,
  declineMember: NON_ADMIN_ERRORS,
  removeMember: NON_ADMIN_ERRORS,
  setMemberRole: NON_ADMIN_ERRORS,
  createVenue: NON_MEMBER_ERRORS,
  updateVenue: { ...NON_MEMBER_ERRORS, member2: 'not-venue-editor' },
  deleteVenue: NON_ADMIN_ERRORS,
  createSession: NON_MEMBER_ERRORS,
  updateSession: NON_MANAGER_ERRORS,
  cancelSession: NON_MANAGER_ERRORS,
  sendRsvpReminder: NON_MANAGER_ERRORS,
  exportSessionCalendar: NON_MEMBER_ERRORS,
  setRsvp: NON_MEMBER_ERRORS,
  sendOnMyWay: NON_MEMBER_ERRORS,
  addGuest: NON_MANAGER_ERRORS,
  removeGuest: { ...NON_MEMBER_ERRORS, member2: 'not-guest-host' },
  sendMessage: NON_MEMBER_ERRORS,
  deleteMessage: { ...NON_MEMBER_ERRORS, member2: 'not-message-author' },
  reportContent: NON_MEMBER_ERRORS,
  createRound: NON_MANAGER_ERRORS,
  deleteRound: NON_MANAGER_ERRORS,
  createPoll: NON_MEMBER_ERRORS,
  setPollVote: NON_MEMBER_ERRORS,
  closePoll: NON_MANAGER_ERRORS,
};
const USER_IDS = ['admin1', 'member1', 'member2', 'pending1', 'removed1', 'nonMember'];

const server = setUpTestServer();
let requests;

beforeEach(async () => {
  await seedGroups(server);
  const sessionId = await createTestSession(server, { localStartDateTime: '2027-03-01T07:30' });
  await server.firestore.doc(`sessions/${sessionId}`).update({ confirmedUserIds: USER_IDS });
  await seedRequestTargets(server, sessionId);
  requests = buildValidRequests(sessionId);
});

/** Calls each of the callables and returns the names of those that do not reject with `errorCode`. */
async function findCallablesNotRejecting(names, errorCode, callByName) {
  const results = await Promise.allSettled(names.map(name => callByName(name, requests[name])));
  return names.filter((name, index) => results[index].reason?.details?.errorCode !== errorCode);
}

describe.each(Object.entries(ERROR_CODES_BY_CALLABLE))('%s', (name, errorCodeByUserId) => {
  test.each(USER_IDS.filter(userId => !errorCodeByUserId[userId]))('allows %s', async userId => {
    await expect(server.call(name, userId, requests[name])).resolves.toBeDefined();
  });

  test(`rejects ${Object.keys(errorCodeByUserId).join(', ')}`, async () => {
    for (const [userId, errorCode] of Object.entries(errorCodeByUserId)) {
      await expectRejection(server.call(name, userId, requests[name]), errorCode);
    }
  });
});

test.each([
  ['a signed-out caller', undefined],
  ['a token from another provider', { uid: 'admin1', token: { firebase: { sign_in_provider: 'password' } } }],
])('every private callable rejects %s', async (description, auth) => {
  const callByName = (name, data) => server.functions[name].run({ auth, data });

  expect(await findCallablesNotRejecting(PRIVATE_CALLABLES, 'unauthenticated', callByName)).toEqual([]);
});

test('every private callable rejects the unexpired token of a deleted account', async () => {
  await server.call('deleteAccount', 'member1', {});
  const callByName = (name, data) => server.call(name, 'member1', data);

  expect(await findCallablesNotRejecting(PRIVATE_CALLABLES, 'account-deleted', callByName)).toEqual([]);
});

test('every group callable rejects a deleted group before its cleanup', async () => {
  await server.call('deleteGroup', 'admin1', { groupId: 'group1' });
  const groupCallables = Object.keys(ERROR_CODES_BY_CALLABLE);
  const callByName = (name, data) => server.call(name, 'admin1', data);

  expect(await findCallablesNotRejecting(groupCallables, 'group-not-found', callByName)).toEqual([]);
});

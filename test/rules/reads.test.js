import {
  collection,
  collectionGroup,
  doc,
  getDocFromServer,
  getDocsFromServer,
  orderBy,
  query,
  where,
} from 'firebase/firestore';

import { setUpRulesEnvironment } from '../support/server/setUpRulesEnvironment.js';

const SIGNED_IN_ROLES = ['nonMember', 'pending', 'removed', 'admin', 'member'];
const ACTIVE_ROLES = ['admin', 'member'];
const GROUP_FILTER = where('groupId', '==', 'group1');

const { isAllowed, listAllowedRoles, seedDocuments } = setUpRulesEnvironment();

function buildGet(path) {
  return firestore => getDocFromServer(doc(firestore, path));
}

function buildList(path, constraints = []) {
  return firestore => getDocsFromServer(query(collection(firestore, path), ...constraints));
}

test.each([
  ['terms/1', SIGNED_IN_ROLES],
  ['users/member', ['member']],
  ['users/member/notifications/notification1', ['member']],
  ['devices/member-device', ['member']],
  ['devices/member-device/messages/message1', ['member']],
  ['groups/group1', ACTIVE_ROLES],
  ['memberships/group1_admin', ACTIVE_ROLES],
  ['memberships/group1_pending', ['pending', 'admin']],
  ['memberships/group1_removed', ['removed', 'admin']],
  ['invites/K7QM4XPD', ['admin']],
  ['rosters/group1', ACTIVE_ROLES],
  ['venues/venue1', ACTIVE_ROLES],
  ['sessions/session1', ACTIVE_ROLES],
  ['rounds/session1_1', ACTIVE_ROLES],
  ['polls/poll1', ACTIVE_ROLES],
  ['sessionMessages/message1', ACTIVE_ROLES],
  ['rsvps/session1_member', ACTIVE_ROLES],
  ['onMyWay/session1_member', ACTIVE_ROLES],
  ['emailInvites/open', ['member']],
  ['emailInvites/accepted', []],
  ['emailInviteRecipients/hash', []],
  ['emailInviteRefusals/hash', []],
  ['calendarLinks/member', []],
  ['outbox/event1', []],
  ['emailIndex/hash', []],
  ['signInCodes/hash', []],
  ['signInEmails/email1', []],
  ['rateLimits/invite_member', []],
])('%s is readable only by %j', async (path, expectedRoles) => {
  expect(await listAllowedRoles(buildGet(path))).toEqual(expectedRoles);
});

test('only its user can see that a membership does not exist', async () => {
  expect(await listAllowedRoles(buildGet('memberships/group1_nonMember'))).toEqual(['nonMember']);
});

test.each([
  ['the terms', SIGNED_IN_ROLES, 'terms', [orderBy('version', 'desc')]],
  ["a user's notifications", ['member'], 'users/member/notifications', [orderBy('createdAt', 'desc')]],
  ["a device's messages", ['member'], 'devices/member-device/messages', [where('userId', '==', 'member')]],
  [
    "a user's memberships",
    ['pending'],
    'memberships',
    [where('userId', '==', 'pending'), where('status', 'in', ['pending', 'active'])],
  ],
  ['active memberships', ACTIVE_ROLES, 'memberships', [GROUP_FILTER, where('status', '==', 'active')]],
  ['join requests', ['admin'], 'memberships', [GROUP_FILTER, where('status', '==', 'pending')]],
  ['invites', ['admin'], 'invites', [GROUP_FILTER, where('revoked', '==', false)]],
  [
    "a sender's open email invitations",
    ['member'],
    'emailInvites',
    [GROUP_FILTER, where('userId', '==', 'member'), where('status', '==', 'open')],
  ],
  ["a group's open email invitations", [], 'emailInvites', [GROUP_FILTER, where('status', '==', 'open')]],
  ['venues', ACTIVE_ROLES, 'venues', [GROUP_FILTER]],
  ['sessions', ACTIVE_ROLES, 'sessions', [GROUP_FILTER, orderBy('endAt')]],
  ['RSVPs', ACTIVE_ROLES, 'rsvps', [GROUP_FILTER, where('sessionId', '==', 'session1')]],
  ['"On my way" records', ACTIVE_ROLES, 'onMyWay', [GROUP_FILTER, where('sessionId', '==', 'session1')]],
])('%s can be listed only by %j', async (description, expectedRoles, path, constraints) => {
  expect(await listAllowedRoles(buildList(path, constraints))).toEqual(expectedRoles);
});

test.each([
  'users',
  'devices',
  'groups',
  'memberships',
  'rosters',
  'invites',
  'venues',
  'sessions',
  'rsvps',
  'onMyWay',
])('nobody can list all of %s', async path => {
  expect(await listAllowedRoles(buildList(path))).toEqual([]);
});

test.each(['notifications', 'messages'])('nobody can list %s across users', async collectionId => {
  expect(
    await listAllowedRoles(firestore => getDocsFromServer(collectionGroup(firestore, collectionId))),
  ).toEqual([]);
});

test('a member loses access as soon as the membership is marked removed', async () => {
  expect(await isAllowed('member', buildGet('sessions/session1'))).toBe(true);

  await seedDocuments({ 'memberships/group1_member': { status: 'removed' } });

  expect(await isAllowed('member', buildGet('sessions/session1'))).toBe(false);
});

test.each([
  ['groups/group1', ACTIVE_ROLES],
  ['memberships/group1_member', ['member']],
  ['invites/K7QM4XPD', []],
  ['rosters/group1', []],
  ['venues/venue1', []],
  ['sessions/session1', []],
  ['rsvps/session1_member', []],
  ['onMyWay/session1_member', []],
])('in a group marked deleted, %s is readable only by %j', async (path, expectedRoles) => {
  await seedDocuments({ 'groups/group1': { deletedAt: new Date() } });

  expect(await listAllowedRoles(buildGet(path))).toEqual(expectedRoles);
});

import {
  deleteDoc,
  deleteField,
  doc,
  serverTimestamp,
  setDoc,
  updateDoc,
  writeBatch,
} from 'firebase/firestore';

import { DEFAULT_NOTIFICATION_SETTINGS, profileSchema, SPORT_IDS } from '@courtfolk/functions/domain';

import { SEEDED_DOCUMENTS, setUpRulesEnvironment } from '../support/server/setUpRulesEnvironment.js';

const { isAllowed, listAllowedRoles, seedDocuments } = setUpRulesEnvironment();

function buildSet(path, fields) {
  return firestore => setDoc(doc(firestore, path), fields);
}

function buildUpdate(path, fields) {
  return firestore => updateDoc(doc(firestore, path), fields);
}

function buildDelete(path) {
  return firestore => deleteDoc(doc(firestore, path));
}

describe('documents that only the server writes', () => {
  describe.each([
    ['groups/group1', { memberCount: 99 }],
    ['memberships/group1_member', { role: 'admin' }],
    ['memberships/group1_pending', { status: 'active' }],
    ['memberships/group1_removed', { status: 'active' }],
    ['invites/K7QM4XPD', { revoked: true }],
    ['rosters/group1', { 'members.member.role': 'admin' }],
    ['venues/venue1', { name: 'North Hall' }],
    ['sessions/session1', { 'counts.in': 8 }],
    ['rsvps/session1_member', { waitlisted: false }],
    ['onMyWay/session1_member', { lateMinutes: 5 }],
    ['sessionMessages/message1', { text: 'Changed' }],
    ['polls/poll1', { status: 'cancelled' }],
    ['rounds/session1_1', { byePlayerIds: [] }],
    ['emailInvites/open', { status: 'accepted' }],
    ['calendarLinks/member', { linkId: 'link2' }],
    ['terms/1', { text: 'Changed' }],
    ['outbox/event1', { type: 'groupDeleted' }],
    ['emailIndex/hash', { userId: 'admin' }],
    ['signInCodes/hash', { failedAttemptCount: 0 }],
    ['signInEmails/email1', { expiresAt: null }],
    ['rateLimits/invite_member', { attemptTimes: [1] }],
  ])('%s', (path, fields) => {
    test.each([
      ['create a copy', buildSet(`${path}Copy`, SEEDED_DOCUMENTS[path])],
      ['delete it', buildDelete(path)],
      [`update it with ${JSON.stringify(fields)}`, buildUpdate(path, fields)],
    ])('nobody can %s', async (description, runOperation) => {
      expect(await listAllowedRoles(runOperation)).toEqual([]);
    });
  });

  test('a non-member cannot create their own membership', async () => {
    const membership = { groupId: 'group1', userId: 'nonMember', role: 'member', status: 'pending' };

    expect(await isAllowed('nonMember', buildSet('memberships/group1_nonMember', membership))).toBe(false);
  });
});

describe('users', () => {
  function canUpdateOwnUser(fields) {
    return isAllowed('member', buildUpdate('users/member', fields));
  }

  test.each([
    { displayName: 'Maya Chen', sports: SPORT_IDS },
    { sports: [] },
    { termsVersionAccepted: 2 },
    ...Object.keys(DEFAULT_NOTIFICATION_SETTINGS).map(name => ({ [`notificationSettings.${name}`]: false })),
  ])('only the owner can set %j', async fields => {
    expect(await listAllowedRoles(buildUpdate('users/member', fields))).toEqual(['member']);
  });

  test.each([
    { email: 'other@example.com' },
    { role: 'admin' },
    { displayName: '' },
    { displayName: ' Maya' },
    { displayName: 'Maya\nChen' },
    { displayName: 7 },
    { displayName: deleteField() },
    { sports: ['padel'] },
    { sports: ['tennis', 'tennis'] },
    { sports: 'tennis' },
    { termsVersionAccepted: '2' },
    { 'notificationSettings.reminders': 'off' },
    { 'notificationSettings.unknown': true },
    { notificationSettings: { reminders: true } },
  ])('the owner cannot set %j', async fields => {
    expect(await canUpdateOwnUser(fields)).toBe(false);
  });

  test.each([
    [3, false],
    [2, true],
    [1, false],
  ])(
    'accepting version %i after the latest, version 2, is allowed: %s',
    async (version, isExpectedAllowed) => {
      await seedDocuments({ 'users/member': { termsVersionAccepted: 2 } });

      expect(await canUpdateOwnUser({ termsVersionAccepted: version })).toBe(isExpectedAllowed);
    },
  );

  test.each([
    ['a', 40, true],
    ['a', 41, false],
    ['陈', 40, true],
    ['陈', 41, false],
    ['🎾', 40, true],
    ['🎾', 41, false],
    ['👩‍👩‍👧', 8, true],
    ['👩‍👩‍👧', 9, false],
  ])('the rules and the form agree that %s repeated %i times is valid: %s', async (text, count, isValid) => {
    const profile = { displayName: text.repeat(count), sports: [] };

    expect(profileSchema.isValidSync(profile)).toBe(isValid);
    expect(await canUpdateOwnUser(profile)).toBe(isValid);
  });

  test('nobody can delete a profile', async () => {
    expect(await listAllowedRoles(buildDelete('users/member'))).toEqual([]);
  });

  test('nobody can recreate the profile of a deleted account', async () => {
    await seedDocuments({ 'users/member': null });

    expect(await listAllowedRoles(buildSet('users/member', { displayName: 'Maya' }))).toEqual([]);
  });
});

describe('notifications', () => {
  const path = 'users/member/notifications/notification1';

  test('only the owner can mark one read', async () => {
    expect(await listAllowedRoles(buildUpdate(path, { readAt: serverTimestamp() }))).toEqual(['member']);
  });

  test('the owner can mark 100 read in one batch', async () => {
    const paths = Array.from({ length: 100 }, (value, index) => `${path}-${index}`);
    await seedDocuments(
      Object.fromEntries(paths.map(notificationPath => [notificationPath, { readAt: null }])),
    );

    function markAllRead(firestore) {
      const batch = writeBatch(firestore);
      paths.forEach(notificationPath =>
        batch.update(doc(firestore, notificationPath), { readAt: serverTimestamp() }),
      );
      return batch.commit();
    }

    expect(await isAllowed('member', markAllRead)).toBe(true);
  });

  test.each([
    ['change the title', buildUpdate(path, { title: 'Changed', readAt: serverTimestamp() })],
    ['set readAt to a string', buildUpdate(path, { readAt: 'now' })],
    ['create one', buildSet(`${path}Copy`, SEEDED_DOCUMENTS[path])],
    ['delete one', buildDelete(path)],
  ])('nobody can %s', async (description, runOperation) => {
    expect(await listAllowedRoles(runOperation)).toEqual([]);
  });
});

describe('devices', () => {
  const device = { userId: 'member', pushInterestIds: ['newDevice'], platform: 'ios' };
  const messagePath = 'devices/member-device/messages/message1';

  test.each([
    ['register a device', buildSet('devices/newDevice', device)],
    ['register a device again', buildSet('devices/member-device', device)],
    ['delete a device', buildDelete('devices/member-device')],
    ['delete a message', buildDelete(messagePath)],
  ])('only the owner can %s', async (description, runOperation) => {
    expect(await listAllowedRoles(runOperation)).toEqual(['member']);
  });

  test("a user cannot overwrite another user's device", async () => {
    expect(await isAllowed('member', buildSet('devices/admin-device', device))).toBe(false);
  });

  test.each([
    { platform: 'x'.repeat(21) },
    { pushInterestIds: 'newDevice' },
    { pushInterestIds: [7] },
    { pushInterestIds: ['first', 'second'] },
    { registeredAt: new Date('2099-01-01') },
    { role: 'admin' },
  ])('the owner cannot register a device with %j', async fields => {
    expect(await isAllowed('member', buildSet('devices/newDevice', { ...device, ...fields }))).toBe(false);
  });

  test.each([
    ['x'.repeat(64), true],
    ['x'.repeat(65), false],
    ['new device', false],
  ])('registering the device id %s is allowed: %s', async (deviceId, expected) => {
    const fields = { ...device, registeredAt: serverTimestamp() };

    expect(await isAllowed('member', buildSet(`devices/${deviceId}`, fields))).toBe(expected);
  });

  test('a deleted account cannot register a device', async () => {
    await seedDocuments({ 'users/member': null });

    expect(await isAllowed('member', buildSet('devices/newDevice', device))).toBe(false);
  });

  test('deleting a device that is already deleted succeeds', async () => {
    expect(await isAllowed('member', buildDelete('devices/missing'))).toBe(true);
  });

  test('nobody can create a message', async () => {
    expect(await listAllowedRoles(buildSet(`${messagePath}Copy`, { userId: 'member' }))).toEqual([]);
  });

  test('nobody can update a message', async () => {
    expect(await listAllowedRoles(buildUpdate(messagePath, { title: 'Changed' }))).toEqual([]);
  });
});

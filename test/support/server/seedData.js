import { DAY_MS, DEFAULT_NOTIFICATION_SETTINGS } from '@courtfolk/functions/domain';

import { INITIAL_TIME } from './setUpTestServer.js';

export const INVITE_CODE = 'K7QM4XPD';

const GROUP_NAME = 'Tuesday Smash';

export async function seedDocuments({ firestore }, fieldsByPath) {
  const batch = firestore.batch();
  Object.entries(fieldsByPath).forEach(([path, fields]) =>
    batch.set(firestore.doc(path), fields, { merge: true }),
  );
  await batch.commit();
}

/** Seeds the documents that `buildDocuments(index)` returns for each index below `count`. */
export function seedRepeatedDocuments(server, count, buildDocuments) {
  const documentSets = Array.from({ length: count }, (value, index) => buildDocuments(index));
  return seedDocuments(server, Object.assign({}, ...documentSets));
}

/** The user's email address is `<userId>@example.com`, and their device id is `<userId>-device`. */
export function buildUser(userId) {
  return {
    [`users/${userId}`]: {
      email: `${userId}@example.com`,
      displayName: `Name of ${userId}`,
      termsVersionAccepted: 0,
      notificationSettings: DEFAULT_NOTIFICATION_SETTINGS,
    },
    [`devices/${userId}-device`]: { userId },
  };
}

export function buildMembership(groupId, userId, fields) {
  return {
    [`memberships/${groupId}_${userId}`]: {
      groupId,
      groupName: GROUP_NAME,
      userId,
      displayName: 'Seeded name',
      role: 'member',
      status: 'active',
      ...fields,
    },
  };
}

export function buildInvite(code, fields) {
  const expiresAt = new Date(INITIAL_TIME + 7 * DAY_MS);
  return {
    [`invites/${code}`]: {
      code,
      groupId: 'group1',
      createdBy: 'admin1',
      expiresAt,
      revoked: false,
      uses: 0,
      ...fields,
    },
  };
}

/**
 * Seeds two groups.
 * - group1: admin1, member1 to member4, pending1, removed1, the invite INVITE_CODE, venue1 and venue2.
 * - otherGroup: nonMember as its admin, and otherVenue.
 */
export function seedGroups(server) {
  const memberIds = ['member1', 'member2', 'member3', 'member4'];
  const group = {
    name: GROUP_NAME,
    sport: 'squash',
    description: '',
    timeZone: 'America/New_York',
    deletedAt: null,
  };
  const venue = { groupId: 'group1', address: '', notes: '', createdBy: 'member1' };
  return seedDocuments(
    server,
    Object.assign(
      {
        'groups/group1': { ...group, memberCount: 5 },
        'groups/otherGroup': { ...group, memberCount: 1 },
        'venues/venue1': { ...venue, name: 'Harbour Club', address: '18 Mill Lane' },
        'venues/venue2': { ...venue, name: 'Oak Park' },
        'venues/otherVenue': { ...venue, name: 'Riverside', groupId: 'otherGroup', createdBy: 'nonMember' },
      },
      ...['admin1', ...memberIds, 'pending1', 'removed1', 'nonMember'].map(buildUser),
      ...memberIds.map(userId => buildMembership('group1', userId)),
      buildMembership('group1', 'admin1', { role: 'admin' }),
      buildMembership('group1', 'pending1', { status: 'pending' }),
      buildMembership('group1', 'removed1', { status: 'removed', removalReason: 'removed' }),
      buildMembership('otherGroup', 'nonMember', { role: 'admin' }),
      buildInvite(INVITE_CODE),
    ),
  );
}

/** Adds `count` active members to group1 and returns their ids. */
export async function seedExtraMembers(server, count) {
  const userIds = Array.from({ length: count }, (value, index) => `extra${index}`);
  await seedRepeatedDocuments(server, count, index => ({
    ...buildUser(userIds[index]),
    ...buildMembership('group1', userIds[index]),
    'groups/group1': { memberCount: 5 + count },
  }));
  return userIds;
}

import { DAY_MS } from '@courtfolk/functions/domain';

import {
  buildDevice,
  buildGroup,
  buildInvite,
  buildMembership,
  buildUser,
  buildVenue,
  convertToStoredDocuments,
} from '../documentBuilders.mjs';
import { INITIAL_TIME } from './setUpTestServer.js';

export const INVITE_CODE = 'K7QM4XPD';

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

// Each `buildStored…` function returns fields by path, for seedDocuments.

/** The user's email address is `<userId>@example.com`, and their device id is `<userId>-device`. */
export function buildStoredUser(userId) {
  return convertToStoredDocuments({
    users: [
      buildUser({
        id: userId,
        displayName: `Name of ${userId}`,
        sports: ['squash'],
        termsVersionAccepted: 0,
      }),
    ],
    devices: [buildDevice({ id: `${userId}-device`, userId })],
  });
}

export function buildStoredMembership(groupId, userId, fields) {
  return convertToStoredDocuments({
    memberships: [buildMembership({ groupId, userId, displayName: 'Seeded name', ...fields })],
  });
}

export function buildStoredInvite(code, fields) {
  return convertToStoredDocuments({
    invites: [buildInvite({ code, createdBy: 'admin1', expiresAt: INITIAL_TIME + 7 * DAY_MS, ...fields })],
  });
}

/**
 * Seeds two groups.
 * - group1: admin1, member1 to member4, pending1, removed1, the invite INVITE_CODE, venue1 and venue2.
 * - otherGroup: nonMember as its admin, and otherVenue.
 */
export function seedGroups(server) {
  const memberIds = ['member1', 'member2', 'member3', 'member4'];
  return seedDocuments(
    server,
    Object.assign(
      convertToStoredDocuments({
        groups: [
          buildGroup({ id: 'group1', memberCount: 5, createdBy: 'admin1' }),
          buildGroup({ id: 'otherGroup', memberCount: 1, createdBy: 'nonMember' }),
        ],
        venues: [
          buildVenue({ id: 'venue1', name: 'Harbour Club', address: '18 Mill Lane', createdBy: 'member1' }),
          buildVenue({ id: 'venue2', name: 'Oak Park', address: '', createdBy: 'member1' }),
          buildVenue({ id: 'otherVenue', name: 'Riverside', groupId: 'otherGroup', createdBy: 'nonMember' }),
        ],
      }),
      ...['admin1', ...memberIds, 'pending1', 'removed1', 'nonMember'].map(buildStoredUser),
      ...memberIds.map(userId => buildStoredMembership('group1', userId)),
      buildStoredMembership('group1', 'admin1', { role: 'admin' }),
      buildStoredMembership('group1', 'pending1', { status: 'pending' }),
      buildStoredMembership('group1', 'removed1', { status: 'removed', removalReason: 'removed' }),
      buildStoredMembership('otherGroup', 'nonMember', { role: 'admin' }),
      buildStoredInvite(INVITE_CODE),
    ),
  );
}

/** Adds `count` active members to group1 and returns their ids. */
export async function seedExtraMembers(server, count) {
  const userIds = Array.from({ length: count }, (value, index) => `extra${index}`);
  await seedRepeatedDocuments(server, count, index => ({
    ...buildStoredUser(userIds[index]),
    ...buildStoredMembership('group1', userIds[index]),
    'groups/group1': { memberCount: 5 + count },
  }));
  return userIds;
}

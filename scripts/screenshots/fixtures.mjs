// Fixtures with new users and groups, which a flow is free to change.
import { SAMPLE_USER_NAMES } from '../../dev/sampleData/sampleUsers.mjs';
import { MAX_MEMBERS_PER_GROUP, MINUTE_MS } from '../../functions/domain/index.js';
import { rebuildRoster } from '../../functions/src/migrations/migrateDocuments.js';
import {
  backend,
  createTestGroup,
  createTestSession,
  createTestUser,
  firestore,
  waitForEmptyOutbox,
} from '../../test/support/e2e/testData.mjs';

const SAMPLE_NAMES = Object.values(SAMPLE_USER_NAMES);

export function createSignedOutFixture() {
  return {};
}

export async function createUserFixture() {
  return { user: await createTestUser('Maya Chen') };
}

/** The admin of a group that has no other member, venue or session. */
export async function createEmptyGroupFixture() {
  const group = await createTestGroup({ name: 'Tuesday Smash', sport: 'squash' });
  return { user: group.admin, link: group.link, group };
}

/** A member, not the admin, of a group that has no venue or session. */
export async function createMemberFixture() {
  const group = await createTestGroup({
    name: 'Spin Doctors',
    sport: 'tableTennis',
    memberNames: ['Mei Lin'],
  });
  return { user: group.members[0], link: group.link, group };
}

/** An admin who is in a session that starts in 30 minutes, and which one member has not answered. */
export async function createSessionFixture() {
  const group = await createTestGroup({ memberNames: ['Ben Okafor', 'Lena Fischer'] });
  const session = await createTestSession(group, {
    startsInMs: 30 * MINUTE_MS,
    capacity: 4,
    rsvps: { in: [group.admin, group.members[0]] },
  });
  return { user: group.admin, link: session.link, group };
}

export function promoteToAdmin(group, user) {
  const request = { groupId: group.id, userId: user.id, role: 'admin' };
  return backend.callFunction('setMemberRole', group.admin.id, request);
}

export async function addJoinRequests(group, displayNames) {
  const users = await Promise.all(displayNames.map(displayName => createTestUser(displayName)));
  const userIds = users.map(({ id }) => id);
  await backend.requestMemberships({ groupId: group.id, adminId: group.admin.id, userIds });
  return users;
}

function combineSampleNames(index) {
  const [firstName] = SAMPLE_NAMES[index % SAMPLE_NAMES.length].split(' ');
  const [, lastName] = SAMPLE_NAMES[Math.floor(index / SAMPLE_NAMES.length) % SAMPLE_NAMES.length].split(' ');
  return `${firstName} ${lastName}`;
}

/** Copies a real membership up to the member limit. Approving that many real accounts would take minutes. */
async function fillRoster(group) {
  const membership = await firestore.doc(`memberships/${group.id}_${group.members[0].id}`).get();
  const batch = firestore.batch();
  for (let index = group.members.length + 1; index < MAX_MEMBERS_PER_GROUP; index += 1) {
    const userId = `member${index}`;
    batch.set(firestore.doc(`memberships/${group.id}_${userId}`), {
      ...membership.data(),
      userId,
      displayName: combineSampleNames(index),
    });
  }
  batch.update(firestore.doc(`groups/${group.id}`), { memberCount: MAX_MEMBERS_PER_GROUP });
  await batch.commit();
  await rebuildRoster({ firestore, getCurrentTime: Date.now }, group.id);
}

/** The admin of a group at the member limit, with a session that has 9 of 24 spots taken. */
export async function createLargeGroupFixture() {
  const group = await createTestGroup({
    name: 'City Badminton',
    sport: 'badminton',
    memberNames: SAMPLE_NAMES.slice(1, 10),
  });
  await createTestSession(group, { capacity: 24, rsvps: { in: group.members } });
  // An event that is still in the outbox would notify the whole roster.
  await waitForEmptyOutbox(group.id);
  await fillRoster(group);
  return { user: group.admin, link: group.link };
}

import { randomUUID } from 'node:crypto';

import { createInProcessBackend } from '../../../dev/createInProcessBackend.mjs';
import { buildGroupDeepLink, buildSessionDeepLink, DAY_MS } from '../../../functions/domain/index.js';
import { convertToLocalDateTime } from '../../../functions/src/sessions/timeZoneConversion.js';
import { TEST_TIME_ZONE } from './browserOptions.mjs';

export { firestore } from '../../../dev/functions/adminClients.mjs';

export const backend = createInProcessBackend();

/** Returns `{ id, email }` of a new user who has a profile and, by default, has accepted the current terms. */
export async function createTestUser(displayName, profile = {}) {
  const email = createUniqueEmail();
  const termsVersionAccepted = await backend.publishTermsFile();
  const id = await backend.createUser({ email, displayName, termsVersionAccepted, ...profile });
  return { id, email };
}

export function createUniqueEmail() {
  return `player-${randomUUID().slice(0, 13)}@example.com`;
}

/** Creates "Dink Dynasty" with the new admin Maya Chen and a new member for each of `memberNames`. */
export async function createTestGroup({ memberNames = [], ...details } = {}) {
  const [admin, ...members] = await Promise.all(
    ['Maya Chen', ...memberNames].map(name => createTestUser(name)),
  );
  const { groupId } = await backend.callCreateFunction('createGroup', admin.id, {
    name: 'Dink Dynasty',
    sport: 'pickleball',
    timeZone: TEST_TIME_ZONE,
    ...details,
  });
  if (members.length > 0) {
    await backend.addMembers({ groupId, adminId: admin.id, userIds: members.map(({ id }) => id) });
  }
  return { id: groupId, link: buildGroupDeepLink(groupId), admin, members };
}

export async function createTestInvite(group) {
  const { code } = await backend.callFunction('createInvite', group.admin.id, { groupId: group.id });
  return code;
}

export async function createTestVenue(group, details = {}) {
  const { venueId } = await backend.callCreateFunction('createVenue', group.admin.id, {
    groupId: group.id,
    name: 'Riverside Courts',
    address: '18 Mill Lane',
    ...details,
  });
  return venueId;
}

/** Creates a session at a new venue, "Riverside Courts". `rsvps` maps a status to the users who answer it. */
export async function createTestSession(
  group,
  { proposer = group.admin, startsInMs = 3 * DAY_MS, rsvps = {}, ...details } = {},
) {
  const { sessionId, sessionIds } = await backend.callCreateFunction('createSession', proposer.id, {
    groupId: group.id,
    venueId: details.venueId ?? (await createTestVenue(group)),
    localStartDateTime: convertToLocalDateTime(Date.now() + startsInMs, TEST_TIME_ZONE),
    ...details,
  });
  for (const [status, users] of Object.entries(rsvps)) {
    await backend.setRsvps({ sessionId, status, userIds: users.map(({ id }) => id) });
  }
  return { id: sessionId, link: buildSessionDeepLink(group.id, sessionId), seriesSessionIds: sessionIds };
}

import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { createInProcessBackend } from '../../../dev/createInProcessBackend.mjs';
import { firestore } from '../../../dev/functions/adminClients.mjs';
import {
  buildGroupDeepLink,
  buildPollDeepLink,
  buildSessionDeepLink,
  DAY_MS,
  getLocalDate,
  HOUR_MS,
  MINUTE_MS,
} from '../../../functions/domain/index.js';
import { convertToLocalDateTime } from '../../../functions/src/sessions/timeZoneConversion.js';
import { TEST_TIME_ZONE } from './browserOptions.mjs';

export { firestore };

export const backend = createInProcessBackend();

export async function countDocuments(collectionName, fieldName, value) {
  const { size } = await firestore.collection(collectionName).where(fieldName, '==', value).get();
  return size;
}

/** Waits until the group's events are delivered. After set-up, this keeps their pushes out of the test. */
export async function waitForEmptyOutbox(groupId) {
  await expect.poll(() => countDocuments('outbox', 'groupId', groupId), { timeout: MINUTE_MS }).toBe(0);
}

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
  await waitForEmptyOutbox(groupId);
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

function getLocalStart(startsInMs) {
  const getLocalDateTime = offsetMs => convertToLocalDateTime(Date.now() + offsetMs, TEST_TIME_ZONE);
  return startsInMs === undefined
    ? `${getLocalDate(getLocalDateTime(3 * DAY_MS))}T19:00`
    : getLocalDateTime(startsInMs);
}

/**
 * Creates a session, by default at a new venue "Riverside Courts" at 19:00 in three days. A negative
 * `startsInMs` creates a past session. `rsvps` maps a status to the users who send that RSVP.
 */
export async function createTestSession(
  group,
  { proposer = group.admin, startsInMs, rsvps = {}, ...details } = {},
) {
  const proposalBackend =
    startsInMs < 0 ? createInProcessBackend({ currentTime: Date.now() + startsInMs - HOUR_MS }) : backend;
  const { sessionId } = await proposalBackend.callCreateFunction('createSession', proposer.id, {
    groupId: group.id,
    venueId: details.venueId ?? (await createTestVenue(group)),
    localStartDateTime: getLocalStart(startsInMs),
    ...details,
  });
  for (const [status, users] of Object.entries(rsvps)) {
    await proposalBackend.setRsvps({ sessionId, status, userIds: users.map(({ id }) => id) });
  }
  await waitForEmptyOutbox(group.id);
  return { id: sessionId, link: buildSessionDeepLink(group.id, sessionId) };
}

/** Makes the session's timer `fieldName`, such as 'remindAt', due now, and runs the scheduled function. */
export async function fireSessionTimer(sessionId, fieldName) {
  await firestore.doc(`sessions/${sessionId}`).update({ [fieldName]: new Date() });
  await backend.functions.runSessionTimers.run();
}

/** Invites a new address to the group as its admin, and returns `{ email }`. */
export async function inviteNewAddress(group) {
  const email = createUniqueEmail();
  await backend.callCreateFunction('sendEmailInvites', group.admin.id, {
    groupId: group.id,
    emailAddresses: [email],
  });
  return { email };
}

/** Creates a poll of three days next week, at 18:30 at a new venue, with the admin's vote for each. */
export async function createTestPoll(group, details = {}) {
  const localDates = [7, 8, 9].map(dayCount => getLocalDate(getLocalStart(dayCount * DAY_MS)));
  const { pollId } = await backend.callCreateFunction('createPoll', group.admin.id, {
    groupId: group.id,
    venueId: await createTestVenue(group),
    localDates,
    localStartTime: '18:30',
    shouldCreateProposerRsvp: true,
    ...details,
  });
  await waitForEmptyOutbox(group.id);
  return { id: pollId, link: buildPollDeepLink(group.id, pollId) };
}

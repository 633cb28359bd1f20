import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../functions/domain/index.js';
import { convertToLocalDateTime } from '../../functions/src/sessions/timeZoneConversion.js';
import { firestore } from '../functions/adminClients.mjs';
import { buildSampleSessions } from './buildSampleSessions.mjs';
import { runAtTime, runWithoutTriggers } from './pastRequests.mjs';
import { SAMPLE_GROUPS } from './sampleGroups.mjs';
import { getSampleEmail, SAMPLE_USER_NAMES } from './sampleUsers.mjs';
import { seedSamplePoll } from './seedSamplePoll.mjs';

const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();

const GROUP_AGE_MS = 300 * DAY_MS;
const MEMBER_BATCH_INTERVAL_MS = 30 * DAY_MS;
const JOIN_REQUEST_AGE_MS = 2 * HOUR_MS;
const PROPOSAL_LEAD_MS = 5 * DAY_MS;
const UNREAD_AGE_MS = 12 * HOUR_MS;
const REMINDER_AGE_MS = 80 * MINUTE_MS;

function getPreferredSports(userKey) {
  const sports = Object.values(SAMPLE_GROUPS)
    .filter(group => [group.admin, ...group.memberBatches.flat(), ...group.requesters].includes(userKey))
    .map(group => group.details.sport);
  return [...new Set(sports)];
}

async function seedUsers(backend) {
  const termsVersionAccepted = await backend.publishTermsFile();
  const userIds = {};
  for (const [userKey, displayName] of Object.entries(SAMPLE_USER_NAMES)) {
    const sports = getPreferredSports(userKey);
    userIds[userKey] = await backend.createUser({
      email: getSampleEmail(userKey),
      displayName,
      sports,
      termsVersionAccepted,
    });
  }
  return userIds;
}

async function createGroupAndVenues(backend, adminId, { details, venues }) {
  const { groupId } = await backend.callCreateFunction('createGroup', adminId, { ...details, timeZone });
  const venueIds = {};
  for (const [venueKey, venue] of Object.entries(venues)) {
    const { venueId } = await backend.callCreateFunction('createVenue', adminId, { groupId, ...venue });
    venueIds[venueKey] = venueId;
  }
  return { groupId, venueIds };
}

async function seedGroup(group, { userIds, currentTime }) {
  const createdAt = currentTime - GROUP_AGE_MS;
  const adminId = userIds[group.admin];
  const { groupId, venueIds } = await runAtTime(createdAt, backend =>
    createGroupAndVenues(backend, adminId, group),
  );
  const buildMembersRequest = userKeys => ({
    groupId,
    adminId,
    userIds: userKeys.map(userKey => userIds[userKey]),
  });

  for (const [batchIndex, userKeys] of group.memberBatches.entries()) {
    const joinedAt = createdAt + (batchIndex + 1) * MEMBER_BATCH_INTERVAL_MS;
    await runAtTime(joinedAt, backend => backend.addMembers(buildMembersRequest(userKeys)));
  }
  const inviteCode = await runAtTime(currentTime - JOIN_REQUEST_AGE_MS, backend =>
    backend.requestMemberships(buildMembersRequest(group.requesters)),
  );
  return { groupId, venueIds, inviteCode };
}

async function seedSession(session, { groupId, venueIds, userIds, currentTime }) {
  const startAt = session.start.getTime();
  const { proposedAt = Math.min(startAt, currentTime) - PROPOSAL_LEAD_MS, subsequentRequests = [] } = session;

  const { sessionId } = await runAtTime(proposedAt, backend =>
    backend.callCreateFunction('createSession', userIds[session.proposer], {
      groupId,
      venueId: venueIds[session.venue],
      localStartDateTime: convertToLocalDateTime(startAt, timeZone),
      ...session.details,
    }),
  );
  await runAtTime(proposedAt + HOUR_MS, async backend => {
    for (const [status, userKeys] of Object.entries(session.rsvps)) {
      await backend.setRsvps({ sessionId, status, userIds: userKeys.map(userKey => userIds[userKey]) });
    }
  });
  for (const { time, name, caller, player, players, guestName, ...fields } of subsequentRequests) {
    const request = {
      ...fields,
      sessionId,
      ...(player && { userId: userIds[player] }),
      ...(players && { playerIds: players.map(userKey => userIds[userKey]) }),
      ...(guestName && { name: guestName }),
    };
    await runAtTime(time, backend => backend.callCreateFunction(name, userIds[caller], request));
  }
  return sessionId;
}

async function markNotificationsRead(createdBefore) {
  const { docs } = await firestore.collectionGroup('notifications').get();
  const olderNotifications = docs.filter(snapshot => snapshot.get('createdAt').toMillis() < createdBefore);
  await Promise.all(olderNotifications.map(({ ref }) => ref.update({ readAt: new Date(createdBefore) })));
}

/**
 * Fills empty emulators with the sample data, through the real handlers. Returns `userIds` by user key, and
 * `groups` by group key as `{ groupId, venueIds, inviteCode, sessionIds }`.
 */
export function seedSampleData({ currentTime = Date.now() } = {}) {
  return runWithoutTriggers(async () => {
    const userIds = await runAtTime(currentTime - GROUP_AGE_MS, seedUsers);
    const sessionsByGroupKey = buildSampleSessions(currentTime);
    const groups = {};

    for (const [groupKey, group] of Object.entries(SAMPLE_GROUPS)) {
      const seededGroup = await seedGroup(group, { userIds, currentTime });
      const sessionIds = [];
      for (const session of sessionsByGroupKey[groupKey]) {
        sessionIds.push(await seedSession(session, { ...seededGroup, userIds, currentTime }));
      }
      groups[groupKey] = { ...seededGroup, sessionIds };
    }

    await seedSamplePoll(groups.sundayDoubles, { userIds, currentTime, timeZone });
    await runAtTime(currentTime - REMINDER_AGE_MS, async ({ functions }) => {
      await functions.runSessionTimers.run();
    });
    await markNotificationsRead(currentTime - UNREAD_AGE_MS);
    return { userIds, groups };
  });
}

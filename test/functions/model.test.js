// Runs seeded rounds of concurrent operations on several instances, and checks the invariants after each round.

import fc from 'fast-check';

import { buildRosterDocument, getRespondentIds, getRsvp, MINUTE_MS } from '@courtfolk/functions/domain';

import { readDocument, readQuery } from '../../functions/src/database/reads.js';
import { getSessionRef } from '../../functions/src/database/references.js';
import { createAnswerLink } from '../../functions/src/links/signedLinks.js';
import { rebuildRoster } from '../../functions/src/migrations/migrateDocuments.js';
import { expectAttendanceInvariants } from '../support/server/expectAttendanceInvariants.js';
import { generateOperation, INVITEE_NAMES } from '../support/server/modelOperations.js';
import {
  buildStoredMembership,
  seedDocuments,
  seedExtraMembers,
  seedGroups,
} from '../support/server/seedData.js';
import { createTestSeries, createTestSession } from '../support/server/sessionFixtures.js';
import { LINK_SETTINGS, setUpTestServer } from '../support/server/setUpTestServer.js';
import { findEmailLink, setUpWebServer } from '../support/server/setUpWebServer.js';

const SEEDS = [1, 2, 3, 4];
const ROUND_COUNT = 8;
const OPERATIONS_PER_ROUND = 6;
const INSTANCE_COUNT = 3;
const BURST_USER_COUNT = 9;
const BURST_COUNT = 5;
const TEST_TIMEOUT_MS = 4 * MINUTE_MS;

const server = setUpTestServer();
const { postForm } = setUpWebServer(server);

function startInstances() {
  return Array.from({ length: INSTANCE_COUNT }, () => {
    server.startInstance();
    return server.functions;
  });
}

function runOperation({ name, callerId, data }) {
  if (name === 'runSessionTimers') {
    server.advanceTime(4 * MINUTE_MS);
    return server.functions.runSessionTimers.run();
  }
  if (name === 'answerPage') {
    return postForm(createAnswerLink(LINK_SETTINGS, callerId, data.sessionId), { status: data.status });
  }
  if (name === 'joinPage') {
    return postForm(findEmailLink(server, `${callerId}@example.com`, 'join'), { displayName: callerId });
  }
  return server.call(name, callerId, data);
}

async function readState() {
  const [group, roster, memberships, sessions, rsvps, onMyWayRecords] = await Promise.all([
    server.readDocument('groups/group1'),
    server.readDocument('rosters/group1'),
    ...['memberships', 'sessions', 'rsvps', 'onMyWay'].map(server.listDocuments),
  ]);
  const members = memberships.filter(({ groupId, status }) => groupId === 'group1' && status === 'active');
  return { group, roster, members, sessions, rsvps, onMyWayRecords };
}

function expectInvariants({ group, roster, members, sessions, rsvps, onMyWayRecords }) {
  const memberIds = members.map(({ userId }) => userId);
  expect(members.map(({ role }) => role)).toContain('admin');
  expect(group.memberCount).toBe(members.length);
  expect(roster.members).toEqual(buildRosterDocument('group1', members).members);
  for (const session of sessions) {
    const onMyWayUserIds = onMyWayRecords
      .filter(({ sessionId }) => sessionId === session.id)
      .map(({ userId }) => userId);
    expectAttendanceInvariants(session, rsvps);
    expect(memberIds).toEqual(expect.arrayContaining(getRespondentIds(session)));
    expect(session.confirmedUserIds).toEqual(expect.arrayContaining(onMyWayUserIds));
  }
}

test.each(SEEDS)(
  'the invariants hold for seed %i',
  async seed => {
    await seedGroups(server);
    await seedDocuments(server, buildStoredMembership('group1', 'member1', { role: 'admin' }));
    await rebuildRoster(server, 'group1');
    const rsvps = { member2: 'in', member3: 'in', member4: 'in' };
    const sessionIds = await createTestSeries(server, {
      localStartDateTime: '2027-03-01T07:30',
      weekCount: 3,
      capacity: 2,
      rsvps,
    });
    const emailAddresses = INVITEE_NAMES.map(name => `${name}@example.com`);
    await server.call('sendEmailInvites', 'admin1', { groupId: 'group1', emailAddresses });
    await server.drainOutbox();
    const instances = startInstances();
    const round = fc.array(generateOperation(sessionIds), {
      minLength: OPERATIONS_PER_ROUND,
      maxLength: OPERATIONS_PER_ROUND,
    });

    for (const operations of fc.sample(round, { seed, numRuns: ROUND_COUNT, unbiased: true })) {
      await Promise.allSettled(
        operations.map((operation, index) => {
          server.functions = instances[index % INSTANCE_COUNT];
          return runOperation(operation);
        }),
      );
      await server.drainOutbox();

      expect(server.logger.error).not.toHaveBeenCalled();
      expectInvariants(await readState());
    }
  },
  TEST_TIMEOUT_MS,
);

/** Returns the session and the RSVPs as of one instant. */
function readAttendance(sessionId) {
  return server.firestore.runTransaction(
    async transaction => {
      const context = { ...server, transaction };
      const session = await readDocument(context, getSessionRef(context, sessionId));
      return { session, rsvps: await readQuery(context, server.firestore.collection('rsvps')) };
    },
    { readOnly: true },
  );
}

// Half of the answers repeat the previous status, so some batches write an RSVP but not the session.
test.each(SEEDS)(
  'bursts of RSVPs on several instances commit with their counts for seed %i',
  async seed => {
    await seedGroups(server);
    const userIds = await seedExtraMembers(server, BURST_USER_COUNT);
    const sessionId = await createTestSession(server, { capacity: 3 });
    const instances = startInstances();
    const burst = fc.tuple(...userIds.map(() => fc.constantFrom('in', 'out')));

    for (const [sequenceNumber, statuses] of fc.sample(burst, { seed, numRuns: BURST_COUNT }).entries()) {
      const observations = await Promise.all(
        userIds.map(async (userId, index) => {
          server.functions = instances[index % INSTANCE_COUNT];
          await server.call('setRsvp', userId, {
            sessionId,
            status: statuses[index],
            deviceId: userId,
            sequenceNumber,
          });
          return readAttendance(sessionId);
        }),
      );

      observations.forEach(({ session, rsvps }) => expectAttendanceInvariants(session, rsvps));
      const { session } = await readAttendance(sessionId);
      expect(userIds.map(userId => getRsvp(session, userId).status)).toEqual(statuses);
    }
  },
  TEST_TIMEOUT_MS,
);

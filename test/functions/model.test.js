// Runs seeded rounds of concurrent operations on several instances, and checks the invariants after each round.

import fc from 'fast-check';

import { getRespondentIds, MINUTE_MS } from '@courtfolk/functions/domain';

import { createAnswerLink } from '../../functions/src/links/signedLinks.js';
import { generateOperation, INVITEE_NAMES } from '../support/server/modelOperations.js';
import { buildStoredMembership, seedDocuments, seedGroups } from '../support/server/seedData.js';
import { createTestSeries } from '../support/server/sessionFixtures.js';
import { LINK_SETTINGS, setUpTestServer } from '../support/server/setUpTestServer.js';
import { findEmailLink, setUpWebServer } from '../support/server/setUpWebServer.js';

const SEEDS = [1, 2, 3, 4];
const ROUND_COUNT = 8;
const OPERATIONS_PER_ROUND = 6;
const INSTANCE_COUNT = 3;
const TEST_TIMEOUT_MS = 4 * MINUTE_MS;

const server = setUpTestServer();
const { postForm } = setUpWebServer(server);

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
  const [group, memberships, sessions, rsvps, onMyWayRecords] = await Promise.all([
    server.readDocument('groups/group1'),
    ...['memberships', 'sessions', 'rsvps', 'onMyWay'].map(server.listDocuments),
  ]);
  const members = memberships.filter(({ groupId, status }) => groupId === 'group1' && status === 'active');
  return { group, members, sessions, rsvps, onMyWayRecords };
}

function expectCountsToMatchArrays(session) {
  expect(session.counts).toEqual({
    in: session.confirmedUserIds.length + session.confirmedGuests.length,
    maybe: session.maybeUserIds.length,
    out: session.outUserIds.length,
  });
}

function expectRsvpsToMatchArrays(session, rsvps) {
  const storedAnswers = rsvps
    .filter(({ sessionId }) => sessionId === session.id)
    .map(({ userId, status, waitlisted }) => `${userId}: ${waitlisted ? 'waitlisted' : status}`);
  const listedAnswers = [
    ...session.confirmedUserIds.map(userId => `${userId}: in`),
    ...session.waitlistedUserIds.map(userId => `${userId}: waitlisted`),
    ...session.maybeUserIds.map(userId => `${userId}: maybe`),
    ...session.outUserIds.map(userId => `${userId}: out`),
  ];
  expect(storedAnswers.sort()).toEqual(listedAnswers.sort());
}

function expectSpotsToBeFilled({ capacity, counts, waitlistedUserIds, waitlistedGuests, allocateAt }) {
  const waitingCount = allocateAt === null ? waitlistedUserIds.length + waitlistedGuests.length : 0;
  const playerCount = counts.in + waitingCount;
  expect(counts.in).toBe(Math.min(capacity ?? Infinity, playerCount));
}

function expectHostsToBeIn({ confirmedUserIds, waitlistedUserIds, confirmedGuests, waitlistedGuests }) {
  const getHostIds = guests => guests.map(({ hostUserId }) => hostUserId).filter(Boolean);
  expect(confirmedUserIds).toEqual(expect.arrayContaining(getHostIds(confirmedGuests)));
  expect([...confirmedUserIds, ...waitlistedUserIds]).toEqual(
    expect.arrayContaining(getHostIds(waitlistedGuests)),
  );
}

function expectInvariants({ group, members, sessions, rsvps, onMyWayRecords }) {
  const memberIds = members.map(({ userId }) => userId);
  expect(members.map(({ role }) => role)).toContain('admin');
  expect(group.memberCount).toBe(members.length);
  for (const session of sessions) {
    const onMyWayUserIds = onMyWayRecords
      .filter(({ sessionId }) => sessionId === session.id)
      .map(({ userId }) => userId);
    expectCountsToMatchArrays(session);
    expectHostsToBeIn(session);
    expectRsvpsToMatchArrays(session, rsvps);
    expect(memberIds).toEqual(expect.arrayContaining(getRespondentIds(session)));
    expect(session.confirmedUserIds).toEqual(expect.arrayContaining(onMyWayUserIds));
  }
  sessions.filter(({ status }) => status === 'scheduled').forEach(expectSpotsToBeFilled);
}

test.each(SEEDS)(
  'the invariants hold for seed %i',
  async seed => {
    await seedGroups(server);
    await seedDocuments(server, buildStoredMembership('group1', 'member1', { role: 'admin' }));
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
    const instances = Array.from({ length: INSTANCE_COUNT }, () => {
      server.startInstance();
      return server.functions;
    });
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

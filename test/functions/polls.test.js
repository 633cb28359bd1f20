import { randomUUID } from 'node:crypto';

import { getPollVote } from '@courtfolk/functions/domain';

import { expectRejection, settleCalls } from '../support/server/callOutcomes.js';
import { seedGroups } from '../support/server/seedData.js';
import { listEmailedUserIds, listRecipientIds, readAllDocuments } from '../support/server/serverState.js';
import { buildSessionRequest, deliverTimersAt, readSession } from '../support/server/sessionFixtures.js';
import { setUpTestServer } from '../support/server/setUpTestServer.js';
import { expectNoGroupData, findEmailLink, setUpWebServer } from '../support/server/setUpWebServer.js';

const TUESDAY = '2027-03-02';
const WEDNESDAY = '2027-03-03';

const server = setUpTestServer();
const { requestPage, postForm } = setUpWebServer(server);
let pollId;

function createPoll(fields) {
  return server.call('createPoll', 'member1', {
    requestId: randomUUID(),
    groupId: 'group1',
    venueId: 'venue1',
    localDates: [WEDNESDAY, TUESDAY],
    localStartTime: '19:00',
    capacity: 2,
    minPlayerCount: 2,
    ...fields,
  });
}

async function sendVotes(userIds, localDates = [TUESDAY]) {
  for (const userId of userIds) {
    await server.call('setPollVote', userId, { pollId, localDates });
  }
}

function closePoll(localDate, userId = 'member1') {
  return server.call('closePoll', userId, { pollId, localDate });
}

beforeEach(async () => {
  await seedGroups(server);
  ({ pollId } = await createPoll());
  await server.drainOutbox();
});

test.each([
  [{ localDates: [TUESDAY] }, 'invalid-poll-days'],
  [{ localDates: [TUESDAY, TUESDAY] }, 'invalid-poll-days'],
  [{ localDates: ['2027-02-28', TUESDAY] }, 'start-in-past'],
  [{ minPlayerCount: 3 }, 'minimum-above-capacity'],
  [{ allocationMode: 'roundRobin' }, 'invalid-request'],
])('a poll with %j is rejected with %s', async (fields, errorCode) => {
  await expectRejection(createPoll(fields), errorCode);
});

test('a group has at most 10 open polls', async () => {
  for (let index = 0; index < 9; index++) {
    await createPoll();
  }

  await expectRejection(createPoll(), 'poll-limit');
});

test('a poll counts as a proposal', async () => {
  for (let index = 0; index < 19; index++) {
    await server.call('createSession', 'member1', buildSessionRequest());
  }

  await expectRejection(createPoll(), 'schedule-change-limit');
});

test('the proposer is notified only when a day first has the players needed', async () => {
  await sendVotes(['member2', 'member3']);
  await sendVotes(['member3'], []);
  await sendVotes(['member4']);
  await server.drainOutbox();

  expect(await listRecipientIds(server, 'pollDayReady')).toEqual(['member1']);
});

describe('picking a day', () => {
  test('puts its voters who are still members In, in the order they voted', async () => {
    await sendVotes(['member4', 'member2', 'member3', 'admin1']);
    await server.call('leaveGroup', 'member2', { groupId: 'group1' });

    const { sessionId } = await closePoll(TUESDAY);

    expect(await readSession(server, sessionId)).toMatchObject({
      localStartDateTime: '2027-03-02T19:00',
      proposerId: 'member1',
      confirmedUserIds: ['member4', 'member3'],
      waitlistedUserIds: ['admin1'],
    });
  });

  test('emails each other member once', async () => {
    await sendVotes(['member2', 'member3', 'member4']);
    await server.clearOutbox();
    server.mailer.emails.length = 0;

    await closePoll(TUESDAY);
    await deliverTimersAt(server, '2027-03-01T12:10:00Z');

    expect(listEmailedUserIds(server)).toEqual(['admin1', 'member2', 'member3', 'member4']);
  });

  test('in two concurrent requests creates one session', async () => {
    expect(await settleCalls([closePoll(TUESDAY), closePoll(WEDNESDAY, 'admin1')])).toEqual([
      'poll-closed',
      'success',
    ]);
    expect(await server.listDocuments('sessions')).toHaveLength(1);
  });

  test.each([
    ['2027-03-03T00:00:00Z', 'start-in-past'],
    ['2027-03-04T00:00:00Z', 'poll-closed'],
  ])('that has passed, at %s, is rejected with %s', async (isoTime, errorCode) => {
    server.setTime(isoTime);

    await expectRejection(closePoll(TUESDAY), errorCode);
  });
});

test('a cancelled poll rejects a vote', async () => {
  await closePoll(null);

  await expectRejection(sendVotes(['member2']), 'poll-closed');
});

test('the venue of an open poll cannot be deleted', async () => {
  await expectRejection(server.call('deleteVenue', 'admin1', { venueId: 'venue1' }), 'venue-in-poll');
});

test.each([
  ['leaveGroup', { groupId: 'group1' }],
  ['deleteAccount', {}],
])('a vote is deleted after %s', async (name, request) => {
  await sendVotes(['member2']);

  await server.call(name, 'member2', request);
  await server.drainOutbox();

  expect(JSON.stringify(await server.readDocument(`polls/${pollId}`))).not.toContain('member2');
});

describe("the invitation email's page", () => {
  const getPollUrl = () => findEmailLink(server, 'member2@example.com', 'poll');

  test('changes nothing on a GET', async () => {
    const documentsBefore = await readAllDocuments(server);

    await requestPage(`${getPollUrl()}?localDates=${TUESDAY}`);

    expect(await readAllDocuments(server)).toEqual(documentsBefore);
  });

  test.each([
    [[['localDates', TUESDAY]], [TUESDAY]],
    [
      [
        ['localDates', TUESDAY],
        ['localDates', WEDNESDAY],
      ],
      [TUESDAY, WEDNESDAY],
    ],
    [
      [
        ['localDates', TUESDAY],
        ['action', 'none'],
      ],
      [],
    ],
  ])('saves the form %j as %j', async (fields, expectedDates) => {
    await postForm(getPollUrl(), fields);

    expect(getPollVote(await server.readDocument(`polls/${pollId}`), 'member2')).toEqual(expectedDates);
  });

  test('shows a removed member nothing', async () => {
    await server.call('removeMember', 'admin1', { groupId: 'group1', userId: 'member2' });

    expectNoGroupData(await requestPage(getPollUrl()), 403);
  });

  test('redirects to the answer page once a day is picked', async () => {
    await closePoll(TUESDAY);

    expect((await requestPage(getPollUrl())).headers.get('location')).toContain('/rsvp/');
  });
});

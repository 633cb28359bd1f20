import { randomUUID } from 'node:crypto';

import { expectRejection, settleCalls } from '../support/server/callOutcomes.js';
import { seedDocuments, seedGroups } from '../support/server/seedData.js';
import {
  findOccurrences,
  listEmailedUserIds,
  listNotifications,
  listNotifiedUserIds,
  listPushedUserIds,
} from '../support/server/serverState.js';
import { buildSessionRequest, createTestSession } from '../support/server/sessionFixtures.js';
import { setUpTestServer } from '../support/server/setUpTestServer.js';
import { findEmailLink, setUpWebServer } from '../support/server/setUpWebServer.js';

const server = setUpTestServer();
const { requestPage } = setUpWebServer(server);
let sessionId;

beforeEach(async () => {
  await seedGroups(server);
  sessionId = await createTestSession(server, { rsvps: { member2: 'in', member3: 'maybe', member4: 'out' } });
});

async function sendMessage(userId, fields) {
  const response = await server.call('sendMessage', userId, {
    requestId: randomUUID(),
    sessionId,
    text: 'Courts are wet',
    ...fields,
  });
  await server.drainOutbox();
  return response;
}

function sendAnnouncement() {
  return sendMessage('member1', { isAnnouncement: true });
}

describe('a message', () => {
  test('is pushed to those In or Maybe and the proposer', async () => {
    await sendMessage('admin1');

    expect(listPushedUserIds(server)).toEqual(['member1', 'member2', 'member3']);
  });

  test('is not emailed', async () => {
    await sendMessage('admin1');

    expect(listEmailedUserIds(server)).toEqual([]);
  });

  test('is not pushed with sessionMessages off', async () => {
    await seedDocuments(server, { 'users/member2': { notificationSettings: { sessionMessages: false } } });

    await sendMessage('member1');

    expect(listPushedUserIds(server)).toEqual(['member3']);
  });

  test("replaces its thread's row in the list", async () => {
    await sendMessage('member1');
    await sendMessage('member3', { text: 'Dry now' });

    expect(await listNotifications(server, 'member2')).toMatchObject([{ body: 'Tuesday Smash · Dry now' }]);
  });

  test('does not reach someone who blocks its author', async () => {
    await seedDocuments(server, { 'users/member2': { blockedUserIds: ['member1'] } });

    await sendMessage('member1');

    expect(await listNotifiedUserIds(server)).toEqual(['member3']);
  });

  test.each([
    ['2027-03-04T01:29:59.999Z', 'success'],
    ['2027-03-04T01:30:00Z', 'thread-closed'],
  ])('at %s, with the end at 01:30 the day before: %s', async (isoTime, expectedOutcome) => {
    server.setTime(isoTime);

    expect(await settleCalls([sendMessage('member2')])).toEqual([expectedOutcome]);
  });
});

describe('an announcement', () => {
  test('is emailed, also to someone who blocks its author', async () => {
    await seedDocuments(server, { 'users/member2': { blockedUserIds: ['member1'] } });

    await sendAnnouncement();

    expect(listEmailedUserIds(server)).toEqual(['member2', 'member3']);
  });

  test('is on the answer page as text', async () => {
    await sendMessage('member1', { isAnnouncement: true, text: '<b>Wet</b>' });

    const { text } = await requestPage(findEmailLink(server, 'member2@example.com', 'rsvp'));

    expect(text).toContain('&lt;b&gt;Wet&lt;/b&gt;');
  });

  test('is refused from a member who neither proposed nor administers', async () => {
    await expectRejection(sendMessage('member2', { isAnnouncement: true }), 'not-session-manager');
  });

  test.each([
    ['it', messageId => server.call('deleteMessage', 'admin1', { messageId })],
    ["its author's account", () => server.call('deleteAccount', 'member1', {})],
    ['the group', () => server.call('deleteGroup', 'admin1', { groupId: 'group1' })],
  ])('leaves no copy after deleting %s', async (description, sendDeletion) => {
    const { messageId } = await sendAnnouncement();

    await sendDeletion(messageId);
    await server.drainOutbox();

    expect(await findOccurrences(server, 'Courts are wet')).toEqual([]);
  });
});

test.each([
  [30, false, 'message-limit'],
  [10, true, 'announcement-limit'],
])('after %i sends with isAnnouncement %s the next gets %s', async (sendCount, isAnnouncement, errorCode) => {
  const sendOne = () =>
    server.call('sendMessage', 'member1', { requestId: randomUUID(), sessionId, text: 'Hi', isAnnouncement });
  for (let index = 0; index < sendCount; index++) {
    await sendOne();
  }

  await expectRejection(sendOne(), errorCode);
});

describe('reportContent', () => {
  function sendReport(fields) {
    return server.call('reportContent', 'member2', {
      groupId: 'group1',
      targetType: 'user',
      targetId: 'member1',
      ...fields,
    });
  }

  test('emails the support address a copy of a message that is deleted meanwhile', async () => {
    const { messageId } = await sendMessage('member3', { text: '<i>Rude</i>' });
    await sendReport({ targetType: 'message', targetId: messageId });
    await server.call('deleteMessage', 'member3', { messageId });

    await server.drainOutbox();

    expect(server.mailer.emails).toMatchObject([
      { to: 'support@courtfolk.example', html: expect.stringContaining('&lt;i&gt;Rude&lt;/i&gt;') },
    ]);
  });

  test("refuses another group's session", async () => {
    const request = buildSessionRequest({ groupId: 'otherGroup', venueId: 'otherVenue' });
    const { sessionId: targetId } = await server.call('createSession', 'nonMember', request);

    await expectRejection(sendReport({ targetType: 'session', targetId }), 'not-group-member');
  });

  test('allows 10 reports a day', async () => {
    for (let index = 0; index < 10; index++) {
      await sendReport();
    }

    await expectRejection(sendReport(), 'report-limit');
  });
});

import { HOUR_MS, MINUTE_MS } from '@courtfolk/functions/domain';

import { seedExtraMembers, seedGroups } from '../support/server/seedData.js';
import {
  listEmailedUserIds,
  listNotifications,
  listNotifiedUserIds,
  listPushedUserIds,
} from '../support/server/serverState.js';
import { createTestSession } from '../support/server/sessionFixtures.js';
import { setUpSmtpServer } from '../support/server/setUpSmtpServer.js';
import { setUpTestServer } from '../support/server/setUpTestServer.js';

const RECIPIENT_IDS = ['member1', 'member2', 'member3', 'member4'];

const server = setUpTestServer();
let eventId;

// The outbox holds one cancellation, to be pushed to RECIPIENT_IDS and emailed to member1 and member2.
beforeEach(async () => {
  await seedGroups(server);
  const sessionId = await createTestSession(server, { rsvps: { member1: 'in', member2: 'maybe' } });
  await server.call('cancelSession', 'admin1', { sessionId });
  [{ id: eventId }] = await server.listDocuments('outbox');
});

async function expectSingleDelivery() {
  expect(await listNotifiedUserIds(server)).toEqual(RECIPIENT_IDS);
  expect(listPushedUserIds(server)).toEqual(RECIPIENT_IDS);
  expect(listEmailedUserIds(server)).toEqual(['member1', 'member2']);
  expect(await server.listDocuments('outbox')).toEqual([]);
}

describe('a repeated trigger', () => {
  test('delivers once when it runs twice sequentially', async () => {
    await server.processEvent(eventId);
    await server.processEvent(eventId);

    await expectSingleDelivery();
  });

  test('delivers once when it runs twice concurrently', async () => {
    await Promise.allSettled([server.processEvent(eventId), server.processEvent(eventId)]);

    await expectSingleDelivery();
  });

  test('acquires the lease of a crashed run only after it expires', async () => {
    const leaseExpiresAt = new Date(server.getCurrentTime() + 5 * MINUTE_MS);
    await server.firestore.doc(`outbox/${eventId}`).update({ leaseExpiresAt });
    await expect(server.processEvent(eventId)).rejects.toThrow('is leased');
    server.advanceTime(5 * MINUTE_MS);

    await server.processEvent(eventId);

    await expectSingleDelivery();
  });

  test('discards a notification that is over 12 hours old', async () => {
    server.advanceTime(12 * HOUR_MS + 1);

    await server.processEvent(eventId);

    expect(await listNotifiedUserIds(server)).toEqual([]);
    expect(await server.listDocuments('outbox')).toEqual([]);
  });
});

describe('after the push sender throws', () => {
  let failure;

  beforeEach(async () => {
    jest.spyOn(server.pushSender, 'send').mockRejectedValueOnce(new Error('push failed'));
    failure = await server.processEvent(eventId).catch(error => error);
  });

  test('the trigger fails, so that the platform retries it', () => {
    expect(failure.message).toContain('push failed');
  });

  test('the in-app list and the emails are delivered regardless', async () => {
    expect(await listNotifiedUserIds(server)).toEqual(RECIPIENT_IDS);
    expect(listEmailedUserIds(server)).toEqual(['member1', 'member2']);
  });

  test('the retry sends only the pushes', async () => {
    await server.processEvent(eventId);

    await expectSingleDelivery();
  });

  test('the retry does not mark a read notification unread', async () => {
    await server.firestore.doc(`users/member1/notifications/${eventId}`).update({ readAt: new Date(1000) });

    await server.processEvent(eventId);

    expect(await listNotifications(server, 'member1')).toMatchObject([{ readAt: 1000 }]);
  });
});

test('a fan-out to 1,000 members that fails midway delivers to each member once', async () => {
  const expectedUserIds = [...(await seedExtraMembers(server, 995)), ...RECIPIENT_IDS].sort();
  const { send } = server.pushSender;
  jest
    .spyOn(server.pushSender, 'send')
    .mockImplementationOnce(send)
    .mockRejectedValueOnce(new Error('push failed'));
  await expect(server.processEvent(eventId)).rejects.toThrow('push failed');

  await server.processEvent(eventId);

  expect(await listNotifiedUserIds(server)).toEqual(expectedUserIds);
  expect(listPushedUserIds(server)).toEqual(expectedUserIds);
});

describe('over SMTP', () => {
  const smtp = setUpSmtpServer();

  beforeEach(() => server.startInstance({ mailer: smtp.createMailer() }));

  test('each recipient receives a separate email', async () => {
    await server.processEvent(eventId);

    expect(smtp.listRecipients()).toEqual(['member1@example.com', 'member2@example.com']);
  });

  test.each([
    ['a temporarily refused recipient', { 'member1@example.com': 451 }],
    ['a permanently refused sender', { 'sender@example.com': 550 }],
  ])('%s is retried, and no recipient receives a duplicate', async (description, replyCodeByAddress) => {
    smtp.replyCodeByAddress = replyCodeByAddress;
    await expect(server.processEvent(eventId)).rejects.toThrow('refused by the test');
    smtp.replyCodeByAddress = {};

    await server.processEvent(eventId);

    expect(smtp.listRecipients()).toEqual(['member1@example.com', 'member2@example.com']);
    expect(listPushedUserIds(server)).toEqual(RECIPIENT_IDS);
  });

  test('a permanently refused recipient is not retried', async () => {
    smtp.replyCodeByAddress = { 'member1@example.com': 550 };

    await server.processEvent(eventId);

    expect(smtp.listRecipients()).toEqual(['member2@example.com']);
    expect(await server.listDocuments('outbox')).toEqual([]);
  });

  test('an SMTP timeout keeps the event for a retry', async () => {
    server.startInstance({ mailer: smtp.createMailer({ timeoutMs: 200 }) });
    smtp.isUnresponsive = true;

    await expect(server.processEvent(eventId)).rejects.toThrow(AggregateError);

    expect(await server.listDocuments('outbox')).toHaveLength(1);
  });

  test('an SMTP timeout does not block the pushes', async () => {
    server.startInstance({ mailer: smtp.createMailer({ timeoutMs: 200 }) });
    smtp.isUnresponsive = true;

    await expect(server.processEvent(eventId)).rejects.toThrow(AggregateError);

    expect(listPushedUserIds(server)).toEqual(RECIPIENT_IDS);
  });
});

import { FieldValue } from 'firebase-admin/firestore';

import { HOUR_MS } from '@courtfolk/functions/domain';

import {
  INVITE_CODE,
  seedDocuments,
  seedExtraMembers,
  seedGroups,
  buildStoredUser,
} from '../support/server/seedData.js';
import { listEmailedUserIds, listPushedUserIds } from '../support/server/serverState.js';
import { buildSessionRequest, createTestSession } from '../support/server/sessionFixtures.js';
import { setUpSmtpServer } from '../support/server/setUpSmtpServer.js';
import { setUpTestServer } from '../support/server/setUpTestServer.js';

const server = setUpTestServer();

beforeEach(() => seedGroups(server));

async function announceSession() {
  await server.call('createSession', 'member1', buildSessionRequest());
  await server.drainOutbox();
}

test('a user who had turned urgentEmail off gets no session email', async () => {
  const notificationSettings = { urgentEmail: false, sessionEmail: FieldValue.delete() };
  await seedDocuments(server, { 'users/member2': { notificationSettings } });

  await announceSession();

  expect(listEmailedUserIds(server)).toEqual(['admin1', 'member3', 'member4']);
});

test.each(['text', 'html'])('the %s part has the three answer buttons', async part => {
  await announceSession();

  const links = server.mailer.emails[0][part].match(/\?status=\w+/g);
  expect(links).toEqual(['?status=in', '?status=maybe', '?status=out']);
});

test.each([
  [HOUR_MS - 1, ['admin1']],
  [HOUR_MS, ['admin1', 'admin1']],
])('a second join request after %i ms leaves the emails %j', async (delayMs, expectedIds) => {
  await seedDocuments(server, buildStoredUser('newcomer'));
  await server.call('redeemInvite', 'nonMember', { code: INVITE_CODE });
  await server.drainOutbox();
  server.advanceTime(delayMs);

  await server.call('redeemInvite', 'newcomer', { code: INVITE_CODE });
  await server.drainOutbox();

  expect(listEmailedUserIds(server)).toEqual(expectedIds);
});

describe('an urgent email', () => {
  let email;

  beforeEach(async () => {
    const sessionId = await createTestSession(server, { rsvps: { member2: 'in' } });
    await server.call('cancelSession', 'member1', { sessionId, cancelReason: '<b>Rain</b> & wind' });
    await server.drainOutbox();
    [email] = server.mailer.emails;
  });

  test('has the title and the group name as its subject', () => {
    expect(email.subject).toBe('Cancelled: Tue, Mar 2, 7:00 PM · Tuesday Smash');
  });

  test('contains the time and the venue', () => {
    expect(email.text).toContain('Tue, Mar 2, 7:00 PM to 8:30 PM\nHarbour Club, 18 Mill Lane');
  });

  test('explains how to disable urgent emails', () => {
    expect(email.text).toContain('turn these emails off in Settings');
  });

  test("escapes a user's text only in the HTML part", () => {
    expect(email.html).toContain('&lt;b&gt;Rain&lt;/b&gt; &amp; wind');
    expect(email.text).toContain('<b>Rain</b> & wind');
  });
});

describe('over SMTP', () => {
  const smtp = setUpSmtpServer();

  beforeEach(() => server.startInstance({ mailer: smtp.createMailer() }));

  function readHeader({ headerLines }, name) {
    return headerLines.find(({ key }) => key === name).line.replace(/\s+/g, ' ');
  }

  test('an email has the one-click headers of RFC 8058', async () => {
    await announceSession();

    const [email] = smtp.emails;
    const [unsubscribeUrl] = email.text.match(/https:\S+\/unsubscribe\/\S+/);
    expect(readHeader(email, 'list-unsubscribe')).toBe(`List-Unsubscribe: <${unsubscribeUrl}>`);
    expect(readHeader(email, 'list-unsubscribe-post')).toBe(
      'List-Unsubscribe-Post: List-Unsubscribe=One-Click',
    );
  });

  test("a group's name stays text in the subject", async () => {
    await seedDocuments(server, { 'groups/group1': { name: 'Café 🎾\r\nX-Extra: 1' } });

    await announceSession();

    expect(smtp.emails[0].subject).toMatch(/Café 🎾\s+X-Extra: 1$/);
    expect(smtp.emails[0].headers.has('x-extra')).toBe(false);
  });

  test('24 emails share at most 5 connections', async () => {
    await seedExtraMembers(server, 20);

    await announceSession();

    expect(smtp.emails).toHaveLength(24);
    expect(smtp.connectionCount).toBeLessThanOrEqual(5);
  });

  describe('while every pooled connection is stalled', () => {
    let delivery;
    let pushSent;

    beforeEach(async () => {
      await seedExtraMembers(server, 6);
      const sendPush = server.pushSender.send;
      pushSent = new Promise(resolve => {
        server.pushSender.send = (...args) => resolve(sendPush(...args));
      });
      const poolStalled = smtp.holdMessages(5);
      delivery = announceSession();
      await poolStalled;
    });

    afterEach(() => {
      smtp.releaseMessages();
      return delivery;
    });

    test('pushes are sent', async () => {
      await pushSent;

      expect(listPushedUserIds(server)).toHaveLength(10);
      expect(smtp.emails).toEqual([]);
    });

    test('a sign-in code is sent', async () => {
      await server.call('requestSignInCode', null, { email: 'maya@example.com' });

      expect(smtp.listRecipients()).toEqual(['maya@example.com']);
    });
  });
});

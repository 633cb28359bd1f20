import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@courtfolk/functions/domain';

import { expectRejection, settleCalls } from '../support/server/callOutcomes.js';
import { findOccurrences } from '../support/server/serverState.js';
import { setUpSmtpServer } from '../support/server/setUpSmtpServer.js';
import { INITIAL_TIME, setUpTestServer } from '../support/server/setUpTestServer.js';

const EMAIL = 'maya@example.com';

const server = setUpTestServer();

async function requestCode(email = EMAIL) {
  await server.call('requestSignInCode', null, { email });
  return server.mailer.emails.at(-1).subject.slice(0, 6);
}

function verifyCode(code, email = EMAIL) {
  return server.call('verifySignInCode', null, { email, code });
}

async function signIn(email) {
  const { token } = await verifyCode(await requestCode(email), email);
  return JSON.parse(Buffer.from(token.split('.')[1], 'base64url')).uid;
}

function getIncorrectCode(code) {
  return code === '000000' ? '000001' : '000000';
}

async function failAttempts(code, attemptCount) {
  for (let index = 0; index < attemptCount; index++) {
    await expectRejection(verifyCode(getIncorrectCode(code)), 'sign-in-code-incorrect');
  }
}

describe('accounts', () => {
  test('the first sign-in creates an empty profile', async () => {
    const userId = await signIn(EMAIL);

    expect(await server.readDocument(`users/${userId}`)).toEqual({
      id: userId,
      email: EMAIL,
      displayName: '',
      sports: [],
      termsVersionAccepted: 0,
      blockedUserIds: [],
      notificationSettings: {
        newSession: true,
        sessionChanges: true,
        reminders: true,
        onMyWay: true,
        sessionMessages: true,
        urgentEmail: true,
        sessionEmail: true,
      },
      createdAt: INITIAL_TIME,
    });
  });

  test.each([' Maya@Example.COM ', 'Maya Chen <maya@example.com>'])(
    '%j signs in to the same account',
    async email => {
      const userId = await signIn(EMAIL);
      server.advanceTime(MINUTE_MS);

      expect(await signIn(email)).toBe(userId);
    },
  );

  test('does not reuse an Auth user that another provider registered with the address', async () => {
    const { uid } = await server.auth.createUser({ email: EMAIL });

    expect(await signIn(EMAIL)).not.toBe(uid);
  });

  test('responds identically whether or not the address has an account', async () => {
    await signIn(EMAIL);
    server.advanceTime(MINUTE_MS);

    expect(await server.call('requestSignInCode', null, { email: EMAIL })).toEqual({});
    expect(await server.call('requestSignInCode', null, { email: 'new@example.com' })).toEqual({});
  });
});

describe('verifySignInCode', () => {
  test('accepts a code until 10 minutes have passed', async () => {
    const code = await requestCode();
    server.advanceTime(10 * MINUTE_MS - 1);

    await expect(verifyCode(code)).resolves.toHaveProperty('token');
  });

  test('rejects a code after 10 minutes', async () => {
    const code = await requestCode();
    server.advanceTime(10 * MINUTE_MS);

    await expectRejection(verifyCode(code), 'sign-in-code-expired');
  });

  test("rejects another address's code", async () => {
    await expectRejection(verifyCode(await requestCode(), 'omar@example.com'), 'sign-in-code-expired');
  });

  test('accepts a code once, also from concurrent requests', async () => {
    const code = await requestCode();

    expect(await settleCalls([verifyCode(code), verifyCode(code)])).toEqual([
      'sign-in-code-expired',
      'success',
    ]);
  });

  test('accepts the correct code on the fifth attempt', async () => {
    const code = await requestCode();
    await failAttempts(code, 4);

    await expect(verifyCode(code)).resolves.toHaveProperty('token');
  });

  test('rejects the correct code on the sixth attempt', async () => {
    const code = await requestCode();
    await failAttempts(code, 5);

    await expectRejection(verifyCode(code), 'sign-in-code-attempt-limit');
  });

  test('concurrent requests share the last attempt', async () => {
    const code = await requestCode();
    await failAttempts(code, 4);

    const outcomes = await settleCalls([1, 2, 3].map(() => verifyCode(getIncorrectCode(code))));

    expect(outcomes).toEqual([
      'sign-in-code-attempt-limit',
      'sign-in-code-attempt-limit',
      'sign-in-code-incorrect',
    ]);
  });

  test('a new code replaces the old one', async () => {
    const oldCode = await requestCode();
    server.advanceTime(MINUTE_MS);
    await requestCode();

    await expectRejection(verifyCode(oldCode), 'sign-in-code-incorrect');
  });

  test('a new code works after the attempt limit was reached', async () => {
    await failAttempts(await requestCode(), 5);
    server.advanceTime(MINUTE_MS);

    await expect(verifyCode(await requestCode())).resolves.toHaveProperty('token');
  });

  test('the stored hash depends on the secret', async () => {
    const code = await requestCode();
    server.startInstance({ getSignInCodeSecret: () => 'another-secret' });

    await expectRejection(verifyCode(code), 'sign-in-code-incorrect');
  });
});

describe('requestSignInCode', () => {
  test('does not store the code', async () => {
    const code = await requestCode();

    expect(await findOccurrences(server, `"${code}"`)).toEqual([]);
  });

  test('does not store the address', async () => {
    await requestCode();

    expect(await findOccurrences(server, EMAIL)).toEqual([]);
  });

  test.each([
    [30 * SECOND_MS - 1, 'sign-in-code-cooldown'],
    [30 * SECOND_MS, 'success'],
  ])('a second request after %i ms: %s', async (elapsedMs, expectedOutcome) => {
    await requestCode();
    server.advanceTime(elapsedMs);

    expect(await settleCalls([requestCode()])).toEqual([expectedOutcome]);
  });

  test('concurrent requests for one address send one email', async () => {
    expect(await settleCalls([requestCode(), requestCode()])).toEqual(['sign-in-code-cooldown', 'success']);
    expect(server.mailer.emails).toHaveLength(1);
  });

  test.each([
    ['12:59:59.999', 'sign-in-code-email-limit'],
    ['13:00:00.000', 'success'],
  ])('a sixth request at %s, with the first at 12:00: %s', async (time, expectedOutcome) => {
    for (let index = 0; index < 5; index++) {
      await requestCode();
      server.advanceTime(MINUTE_MS);
    }
    server.setTime(`2027-03-01T${time}Z`);

    expect(await settleCalls([requestCode()])).toEqual([expectedOutcome]);
  });

  test.each([
    [HOUR_MS - 1, 'sign-in-code-total-limit'],
    [HOUR_MS, 'success'],
  ])('a request %i ms after the total limit was reached: %s', async (elapsedMs, expectedOutcome) => {
    server.startInstance({ getMaxSignInCodesPerHour: () => 2 });
    await requestCode('first@example.com');
    await requestCode('second@example.com');
    server.advanceTime(elapsedMs);

    expect(await settleCalls([requestCode()])).toEqual([expectedOutcome]);
  });
});

describe('over SMTP', () => {
  const smtp = setUpSmtpServer();

  function requestCodeOverSmtp(mailerOptions) {
    server.startInstance({ mailer: smtp.createMailer(mailerOptions) });
    return server.call('requestSignInCode', null, { email: EMAIL });
  }

  test('delivers a working code in the subject, the text and the HTML', async () => {
    await requestCodeOverSmtp();

    const [{ subject, text, html }] = smtp.emails;
    const code = subject.slice(0, 6);
    expect(smtp.listRecipients()).toEqual([EMAIL]);
    expect(text).toContain(code);
    expect(html).toContain(code);
    await expect(verifyCode(code)).resolves.toHaveProperty('token');
  });

  test('a send that fails with email-send-failed starts no cooldown', async () => {
    smtp.replyCodeByAddress = { [EMAIL]: 451 };
    await expectRejection(requestCodeOverSmtp(), 'email-send-failed');
    smtp.replyCodeByAddress = {};

    await requestCodeOverSmtp();

    expect(smtp.listRecipients()).toEqual([EMAIL]);
  });

  test('a refused send leaves the previous code valid', async () => {
    const code = await requestCode();
    server.advanceTime(MINUTE_MS);
    smtp.replyCodeByAddress = { [EMAIL]: 550 };

    await expectRejection(requestCodeOverSmtp(), 'email-send-failed');

    await expect(verifyCode(code)).resolves.toHaveProperty('token');
  });

  test('an SMTP timeout is logged as the cause of the rejection', async () => {
    smtp.isUnresponsive = true;

    await expectRejection(requestCodeOverSmtp({ timeoutMs: 200 }), 'email-send-failed');

    expect(server.logger.error).toHaveBeenCalledWith(
      expect.any(String),
      expect.objectContaining({ code: 'ETIMEDOUT' }),
    );
  });
});

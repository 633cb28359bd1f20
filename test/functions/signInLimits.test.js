import { HOUR_MS, MINUTE_MS } from '@courtfolk/functions/domain';

import { expectRejection, settleCalls } from '../support/server/callOutcomes.js';
import { findOccurrences } from '../support/server/serverState.js';
import { setUpTestServer } from '../support/server/setUpTestServer.js';

const EMAIL = 'maya@example.com';

const server = setUpTestServer();

function requestCode({ email = EMAIL, forwardedFor = '203.0.113.7', requestId } = {}) {
  const rawRequest = { headers: { 'x-forwarded-for': forwardedFor } };
  return server.functions.requestSignInCode.run({ data: { email, requestId }, rawRequest });
}

function failSends(fields) {
  jest.spyOn(server.mailer, 'send').mockRejectedValue(Object.assign(new Error('SMTP failed'), fields));
}

describe('with a limit of one code per IP address', () => {
  beforeEach(() => server.startInstance({ getMaxSignInCodesPerIpPerHour: () => 1 }));

  test.each([
    ['203.0.113.7', '203.0.113.7', 'sign-in-code-network-limit'],
    ['203.0.113.7', '203.0.113.8', 'success'],
    ['203.0.113.7', '198.51.100.1, 203.0.113.7', 'sign-in-code-network-limit'],
    ['203.0.113.7', '::ffff:203.0.113.7', 'sign-in-code-network-limit'],
    ['2001:db8:0:1::1', '2001:db8:0:2::9', 'sign-in-code-network-limit'],
    ['2001:db8:0:1::1', '2001:db8:1::1', 'success'],
  ])(
    'after a code for %s, a request forwarded for "%s": %s',
    async (firstHeader, secondHeader, expectedOutcome) => {
      await requestCode({ email: 'omar@example.com', forwardedFor: firstHeader });

      expect(await settleCalls([requestCode({ forwardedFor: secondHeader })])).toEqual([expectedOutcome]);
    },
  );

  test('the limit ends after an hour', async () => {
    await requestCode({ email: 'omar@example.com' });
    server.advanceTime(HOUR_MS);

    expect(await settleCalls([requestCode()])).toEqual(['success']);
  });

  test('concurrent requests do not exceed it', async () => {
    await settleCalls(['a', 'b', 'c', 'd'].map(name => requestCode({ email: `${name}@example.com` })));

    expect(server.mailer.emails.length).toBeLessThanOrEqual(1);
  });

  test('a refused request starts no cooldown for its address', async () => {
    await requestCode({ email: 'omar@example.com' });
    await settleCalls([requestCode()]);

    expect(await settleCalls([requestCode({ forwardedFor: '203.0.113.8' })])).toEqual(['success']);
  });

  test('the IP address is not stored', async () => {
    await requestCode();

    expect(await findOccurrences(server, '203.0.113.7')).toEqual([]);
  });
});

test('failed sends do not count toward the total limit', async () => {
  server.startInstance({ getMaxSignInCodesPerHour: () => 1 });
  failSends();
  await settleCalls([requestCode()]);
  jest.restoreAllMocks();

  expect(await settleCalls([requestCode({ email: 'omar@example.com' })])).toEqual(['success']);
});

test.each([
  [{ command: 'RCPT TO', responseCode: 550 }, true],
  [{ command: 'AUTH PLAIN', responseCode: 535 }, false],
  [{ code: 'ETIMEDOUT' }, false],
])('the SMTP failure %j has isAddressRefused %s', async (failure, isAddressRefused) => {
  failSends(failure);

  await expectRejection(requestCode(), 'email-send-failed', { isAddressRefused });
});

test('a retried request succeeds and sends no second code', async () => {
  await requestCode({ requestId: 'request1' });

  await requestCode({ requestId: 'request1' });

  expect(server.mailer.emails).toHaveLength(1);
});

test.each([
  ['request1', 10 * MINUTE_MS - 1, 'success'],
  ['request1', 10 * MINUTE_MS, 'sign-in-code-expired'],
  ['request2', 0, 'sign-in-code-expired'],
  [undefined, 0, 'sign-in-code-expired'],
])(
  'a code used by request1 and sent again by %s after %i ms: %s',
  async (requestId, elapsedMs, expectedOutcome) => {
    await requestCode();
    const request = { email: EMAIL, code: server.mailer.emails[0].subject.slice(0, 6) };
    await server.call('verifySignInCode', null, { ...request, requestId: 'request1' });
    server.advanceTime(elapsedMs);

    expect(await settleCalls([server.call('verifySignInCode', null, { ...request, requestId })])).toEqual([
      expectedOutcome,
    ]);
  },
);

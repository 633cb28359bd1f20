import { screen } from '@testing-library/react-native';

import {
  buildRejection,
  enterText,
  getButton,
  getHeading,
  getRequests,
  getTexts,
  LAUNCH_TIME,
  launchApp,
  pressButton,
  queryButton,
} from '../../../test/support/app';

async function requestCode({ rejection } = {}) {
  const app = await launchApp({ userId: null });
  app.api.verifySignInCode.mockResolvedValue({ token: 'maya' });
  if (rejection) {
    app.api.requestSignInCode.mockRejectedValueOnce(rejection);
  }
  await enterText('Email', 'maya@example.com');
  await pressButton('Email me a code');
  return app;
}

describe('when no code was sent', () => {
  test.each(['sign-in-code-cooldown', 'sign-in-code-email-limit'])('%s says so', async errorCode => {
    await requestCode({ rejection: buildRejection(errorCode) });

    expect(getTexts(/We sent|We didn't/)).toEqual([
      "We didn't send a new code. You can use the latest one that went to",
    ]);
  });

  test('the cooldown names its limit without claiming that a code was sent', async () => {
    await requestCode({ rejection: buildRejection('sign-in-code-cooldown') });

    expect(getTexts(/30 seconds/)).toEqual(['You can get one code every 30 seconds. Try again in a moment.']);
  });

  test('a successful resend replaces the notice', async () => {
    await requestCode({ rejection: buildRejection('sign-in-code-email-limit') });

    await pressButton('Send a new code');

    expect(getTexts(/6-digit|We didn't|an hour/)).toEqual(['We sent a 6-digit code to']);
  });

  test('a refused address offers no Retry', async () => {
    await requestCode({ rejection: buildRejection('email-send-failed', { isAddressRefused: true }) });

    expect(screen.getByText(/^We couldn't deliver to that address/)).toBeOnTheScreen();
    expect(queryButton('Retry')).not.toBeOnTheScreen();
  });
});

describe('after a restart', () => {
  function launchAfterRequest(delayMs) {
    const pendingSignIn = JSON.stringify({
      email: 'maya@example.com',
      limitErrorCode: null,
      requestedAt: LAUNCH_TIME - delayMs,
      verifyRequestId: 'request1',
    });
    return launchApp({ userId: null, storedItems: { 'persist:device': JSON.stringify({ pendingSignIn }) } });
  }

  test('the code screen accepts the code', async () => {
    const app = await requestCode();
    await app.killAndRestartApp();

    await enterText('6-digit code', '482913');

    expect(getRequests(app.api.verifySignInCode)).toMatchObject([{ email: 'maya@example.com' }]);
    expect(getHeading('Groups')).toBeOnTheScreen();
  });

  test('the resend countdown continues', async () => {
    await launchAfterRequest(12000);

    expect(screen.getByText('Send a new code in 0:18')).toBeOnTheScreen();
  });

  test.each([
    [599999, 'Check your email'],
    [600000, "Know who's in."],
  ])('%i ms after the request, the heading is "%s"', async (delayMs, heading) => {
    await launchAfterRequest(delayMs);

    expect(getHeading(heading)).toBeOnTheScreen();
  });

  test('a code screen that was left stays closed', async () => {
    const app = await requestCode();
    await pressButton('Change email');

    await app.killAndRestartApp();

    expect(getButton('Email me a code')).toBeOnTheScreen();
  });
});

test('signing in removes the pending sign-in from storage', async () => {
  const { storage } = await requestCode();

  await enterText('6-digit code', '482913');

  expect(storage.getStoredText()).not.toContain('verifyRequestId');
});

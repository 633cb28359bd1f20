import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  blurField,
  buildNetworkError,
  buildRejection,
  CACHE_WRITE_DELAY_MS,
  deferNextResponse,
  enterText,
  getButton,
  getHeading,
  getRequests,
  getTexts,
  launchApp,
  pressButton,
  pressButtons,
  pressReturnKey,
  queryButton,
} from '../../../test/support/app';

const CODE_LABEL = '6-digit code';

async function requestCode(email = 'maya@example.com') {
  await enterText('Email', email);
  await pressButton('Email me a code');
}

async function openCodeScreen(options) {
  const app = await launchApp({ userId: null, ...options });
  app.api.verifySignInCode.mockResolvedValue({ token: 'maya' });
  await requestCode();
  return app;
}

describe('email', () => {
  test('rejects an incomplete address inline', async () => {
    await launchApp({ userId: null });

    await enterText('Email', 'maya@example');
    await blurField('Email');

    expect(screen.getByText('Enter an email address, like maya@example.com.')).toBeOnTheScreen();
    expect(getButton('Email me a code')).toBeDisabled();
  });

  test('sends the address trimmed and in lower case', async () => {
    const { api } = await launchApp({ userId: null });

    await requestCode('  Maya@Example.COM ');

    expect(getRequests(api.requestSignInCode)).toEqual([{ email: 'maya@example.com' }]);
  });

  test('sends one request when the return key is pressed twice', async () => {
    const { api } = await launchApp({ userId: null });
    deferNextResponse(api.requestSignInCode);
    await enterText('Email', 'maya@example.com');

    await pressReturnKey('Email');
    await pressReturnKey('Email');

    expect(api.requestSignInCode).toHaveBeenCalledTimes(1);
  });

  test.each([
    ["Couldn't reach Courtfolk. Check your connection.", buildNetworkError()],
    ["We're having trouble sending email. Try again in a moment.", buildRejection('email-send-failed')],
  ])('offers Retry in the toast "%s"', async (expectedMessage, error) => {
    const { api } = await launchApp({ userId: null });
    api.requestSignInCode.mockRejectedValueOnce(error);
    await requestCode();
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();

    await pressButton('Retry');

    expect(getHeading('Check your email')).toBeOnTheScreen();
  });

  test('shows the hourly limit error without Retry', async () => {
    const { api } = await launchApp({ userId: null });
    api.requestSignInCode.mockRejectedValueOnce(buildRejection('sign-in-code-email-limit'));

    await requestCode();

    expect(screen.getByText('You can get 5 codes an hour. Try again later.')).toBeOnTheScreen();
    expect(queryButton('Retry')).not.toBeOnTheScreen();
  });

  test.each(['sign-in-code-cooldown', 'sign-in-code-email-limit'])(
    'opens the code screen for the previous code after %s',
    async errorCode => {
      const { api } = await launchApp({ userId: null });
      api.requestSignInCode.mockRejectedValueOnce(buildRejection(errorCode));

      await requestCode();

      expect(getHeading('Check your email')).toBeOnTheScreen();
    },
  );
});

describe('code', () => {
  test('submits on the sixth digit', async () => {
    const { api } = await openCodeScreen();

    await enterText(CODE_LABEL, '48291');
    await enterText(CODE_LABEL, '482913');

    expect(getRequests(api.verifySignInCode)).toEqual([
      { email: 'maya@example.com', code: '482913', requestId: expect.any(String) },
    ]);
    expect(getHeading('Groups')).toBeOnTheScreen();
  });

  test.each([' 482 913 ', '482-913', '482913 is your Courtfolk sign-in code'])(
    'accepts the paste "%s"',
    async text => {
      const { api } = await openCodeScreen();
      deferNextResponse(api.verifySignInCode);

      await enterText(CODE_LABEL, text);

      expect(getRequests(api.verifySignInCode)).toMatchObject([{ code: '482913' }]);
    },
  );

  test.each(['482913', '482 913', '\n482913\n'])('the paste %j replaces a rejected code', async text => {
    const { api } = await openCodeScreen();
    api.verifySignInCode.mockRejectedValue(buildRejection('sign-in-code-incorrect'));
    await enterText(CODE_LABEL, '111111');

    await enterText(CODE_LABEL, `111111${text}`);

    expect(getRequests(api.verifySignInCode)).toMatchObject([{ code: '111111' }, { code: '482913' }]);
  });

  test.each([
    ['sign-in-code-incorrect', "That code isn't right. Check it and try again."],
    ['sign-in-code-expired', 'That code has expired or was already used. Send a new one.'],
    ['sign-in-code-attempt-limit', 'That code had 5 wrong tries. Send a new one.'],
  ])('shows the error message for %s', async (errorCode, expectedMessage) => {
    const { api } = await openCodeScreen();
    api.verifySignInCode.mockRejectedValueOnce(buildRejection(errorCode));

    await enterText(CODE_LABEL, '482913');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('retries a failed sign-in with the requestId that used the code', async () => {
    const { api } = await openCodeScreen();
    api.signInWithToken.mockRejectedValueOnce(buildNetworkError());
    await enterText(CODE_LABEL, '482913');

    await pressButton('Retry');

    expect(getHeading('Groups')).toBeOnTheScreen();
    const [firstRequest, secondRequest] = getRequests(api.verifySignInCode);
    expect(secondRequest).toEqual({ ...firstRequest, requestId: expect.any(String) });
  });

  test('the fifth incorrect code shows the attempt limit error', async () => {
    const { api } = await openCodeScreen();
    api.verifySignInCode.mockRejectedValueOnce(
      buildRejection('sign-in-code-incorrect', { remainingAttemptCount: 0 }),
    );

    await enterText(CODE_LABEL, '482913');

    expect(screen.getByText('That code had 5 wrong tries. Send a new one.')).toBeOnTheScreen();
  });

  test('"Sign in" submits the code again after a network failure', async () => {
    const { api } = await openCodeScreen();
    api.verifySignInCode.mockRejectedValueOnce(buildNetworkError());
    await enterText(CODE_LABEL, '482913');

    await pressButton('Sign in');

    expect(getHeading('Groups')).toBeOnTheScreen();
  });

  test('shows the remaining resend cooldown', async () => {
    await openCodeScreen();

    await advanceTime(29000);

    expect(screen.getByText('Send a new code in 0:01')).toBeOnTheScreen();
  });

  test('a resend after 30 seconds requests a new code', async () => {
    const { api } = await openCodeScreen();
    await advanceTime(30000);

    await pressButton('Send a new code');

    expect(api.requestSignInCode).toHaveBeenCalledTimes(2);
  });

  test('a resend clears the field', async () => {
    await openCodeScreen();
    await enterText(CODE_LABEL, '482');
    await advanceTime(30000);

    await pressButton('Send a new code');

    expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue('');
  });

  test('a resend restarts the cooldown', async () => {
    await openCodeScreen();
    await advanceTime(30000);

    await pressButton('Send a new code');

    expect(screen.getByText('Send a new code in 0:30')).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  test('shows Sign-in', async () => {
    await launchApp();

    await pressButtons('Settings', 'Sign out');

    expect(getButton('Email me a code')).toBeOnTheScreen();
  });

  test('unregisters the device', async () => {
    const { pushService } = await launchApp();
    expect(pushService.isRegistered()).toBe(true);

    await pressButtons('Settings', 'Sign out');

    expect(pushService.isRegistered()).toBe(false);
  });

  test("removes the account's data and queue from storage", async () => {
    const app = await launchApp();
    await app.disconnectNetwork();
    await pressButton("I'm In");
    await advanceTime(CACHE_WRITE_DELAY_MS);
    expect(app.storage.getStoredText()).toContain('Tuesday Smash');

    await pressButtons('Settings', 'Sign out', 'Sign out');

    expect(app.storage.getStoredText()).not.toMatch(/maya|Tuesday Smash|session1/i);
  });

  test('requires confirmation while an RSVP is queued', async () => {
    const app = await launchApp();
    await app.disconnectNetwork();

    await pressButtons("I'm In", 'Settings', 'Sign out');

    expect(screen.getByText("You'll lose 1 answer that we haven't been able to send yet.")).toBeOnTheScreen();
    expect(app.api.signOut).not.toHaveBeenCalled();
  });

  test('completes after a 2-second timeout when unregistering the device does not resolve', async () => {
    const { pushService } = await launchApp();
    deferNextResponse(jest.spyOn(pushService, 'unregister'));
    await pressButtons('Settings', 'Sign out');

    await advanceTime(2000);

    expect(getButton('Email me a code')).toBeOnTheScreen();
  });

  test('shows no data of the previous account after another account signs in', async () => {
    const app = await launchApp();
    await pressButtons('Settings', 'Sign out');

    await app.setSignedInUserId('noor');

    expect(screen.getByText('Good afternoon, Noor')).toBeOnTheScreen();
    expect(getTexts(/Tuesday Smash|Harbour Club/)).toEqual([]);
  });
});

import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildNetworkError,
  buildTerms,
  buildUser,
  enterText,
  getButton,
  getHeading,
  getRequests,
  launchApp,
  pressButton,
  pressButtons,
  pressControl,
  QUERY_RETRY_DELAY_MS,
  queryButton,
  SESSION_LINK,
} from '../../../test/support/app';

const INVITE_LINK = 'courtfolk://invite/K7QM4XPD';
const UPDATED_TERMS_TITLE = "We've updated our terms";
const PROFILE_TITLE = 'What should we call you?';

function launchNewAccount({ termsVersionAccepted = 0, ...options } = {}) {
  const users = [buildUser({ displayName: '', termsVersionAccepted })];
  return launchApp({ documents: { users, memberships: [] }, ...options });
}

async function submitDisplayName(displayName) {
  await enterText('Display name', displayName);
  await pressButton('Continue');
}

describe('a new account', () => {
  test('is shown the terms as Markdown, with their version', async () => {
    await launchNewAccount();

    expect(screen.getByText('Version 1')).toBeOnTheScreen();
    expect(screen.getByText('Fair play')).toBeOnTheScreen();
  });

  test('navigates through Terms and Profile setup to the empty Groups screen', async () => {
    await launchNewAccount();

    await pressButton('I agree');
    await submitDisplayName('Maya Chen');

    expect(screen.getByText('Create a group or open an invite link.')).toBeOnTheScreen();
  });

  test('resumes at Profile setup after a restart', async () => {
    const app = await launchNewAccount();
    await pressButton('I agree');

    await app.restartApp();

    expect(getHeading(PROFILE_TITLE)).toBeOnTheScreen();
  });

  test.each([
    ['Terms', 0],
    ['Profile setup', 1],
  ])('can sign out from %s', async (screenName, termsVersionAccepted) => {
    await launchNewAccount({ termsVersionAccepted });

    await pressButton('Sign out');

    expect(getButton('Email me a code')).toBeOnTheScreen();
  });

  test('can be deleted from Terms', async () => {
    const { api } = await launchNewAccount();

    await pressButtons('Delete account', 'Delete my account', 'Delete account');

    expect(api.deleteAccount).toHaveBeenCalledTimes(1);
  });

  test('remains on Terms when acceptTerms fails', async () => {
    const { api } = await launchNewAccount();
    api.acceptTerms.mockRejectedValueOnce(buildNetworkError());

    await pressButton('I agree');

    expect(getHeading('Terms of use')).toBeOnTheScreen();
    expect(getButton('Retry')).toBeOnTheScreen();
  });
});

describe('Profile setup', () => {
  test.each([
    [0, true],
    [1, false],
    [40, false],
    [41, true],
  ])('with a name of %i characters, Continue is disabled: %s', async (characterCount, isDisabled) => {
    await launchNewAccount({ termsVersionAccepted: 1 });

    await enterText('Display name', ` ${'陈'.repeat(characterCount)} `);

    expect(screen.getByRole('button', { name: 'Continue', disabled: isDisabled })).toBeOnTheScreen();
  });

  test('sends the trimmed name and the sports in selection order', async () => {
    const { api } = await launchNewAccount({ termsVersionAccepted: 1 });
    await pressControl('checkbox', 'Squash');
    await pressControl('checkbox', 'Tennis');

    await submitDisplayName(' Maya Chen ');

    expect(getRequests(api.updateProfile)).toEqual([
      { userId: 'maya', displayName: 'Maya Chen', sports: ['squash', 'tennis'] },
    ]);
  });
});

describe('updated terms', () => {
  test('block the app at launch', async () => {
    await launchApp({ documents: { terms: [buildTerms({ version: 2 })] } });

    expect(getHeading(UPDATED_TERMS_TITLE)).toBeOnTheScreen();
  });

  test('unblock the app when the new version is accepted', async () => {
    const { api } = await launchApp({ documents: { terms: [buildTerms({ version: 2 })] } });

    await pressButton('I agree');

    expect(getRequests(api.acceptTerms)).toEqual([{ userId: 'maya', version: 2 }]);
    expect(getHeading('Groups')).toBeOnTheScreen();
  });

  test('replace the open screen on return to the foreground', async () => {
    const app = await launchApp({ link: SESSION_LINK });
    await app.moveToBackground();
    await app.addDocument('terms', buildTerms({ version: 2 }));

    await app.moveToForeground();

    expect(getHeading(UPDATED_TERMS_TITLE)).toBeOnTheScreen();
    expect(queryButton("I'm In")).not.toBeOnTheScreen();
  });

  test('block an offline start once they are cached', async () => {
    const app = await launchApp({ documents: { terms: [buildTerms({ version: 2 })] } });

    await app.restartApp({ isOffline: true });

    expect(getHeading(UPDATED_TERMS_TITLE)).toBeOnTheScreen();
  });

  test('apply to an offline app only when it reconnects', async () => {
    const app = await launchApp();
    await app.addDocument('terms', buildTerms({ version: 2 }));
    await app.restartApp({ isOffline: true });
    expect(getHeading('Groups')).toBeOnTheScreen();

    await app.reconnectNetwork();
    await advanceTime(QUERY_RETRY_DELAY_MS);

    expect(getHeading(UPDATED_TERMS_TITLE)).toBeOnTheScreen();
  });
});

describe('a link', () => {
  test('opens after sign-in, Terms and Profile setup', async () => {
    const app = await launchNewAccount({ userId: null, link: INVITE_LINK });

    await app.setSignedInUserId('maya');
    await pressButton('I agree');
    await submitDisplayName('Maya Chen');

    expect(screen.getByLabelText('Invite code or link')).toHaveDisplayValue('K7QM 4XPD');
  });

  test('persists across a restart during sign-in', async () => {
    const app = await launchApp({ userId: null, link: INVITE_LINK });
    await app.restartApp();

    await app.setSignedInUserId('maya');

    expect(screen.getByLabelText('Invite code or link')).toHaveDisplayValue('K7QM 4XPD');
  });

  test('opens after the acceptance of terms that were not cached at launch', async () => {
    const app = await launchApp();
    await app.addDocument('terms', buildTerms({ version: 2 }));
    await app.restartApp({ link: SESSION_LINK });

    await pressButton('I agree');

    expect(getHeading('Thu, 6:30 PM')).toBeOnTheScreen();
  });

  test('does not open again at the next launch', async () => {
    const app = await launchApp({ link: INVITE_LINK });

    await app.restartApp();

    expect(getHeading('Groups')).toBeOnTheScreen();
  });

  test('is ignored when its path is unknown', async () => {
    await launchApp({ link: 'courtfolk://tournaments/1' });

    expect(getHeading('Groups')).toBeOnTheScreen();
  });
});

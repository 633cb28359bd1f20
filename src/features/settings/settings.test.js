import { screen } from '@testing-library/react-native';

import { DEFAULT_NOTIFICATION_SETTINGS } from '@courtfolk/functions/domain';

import {
  buildNetworkError,
  buildRejection,
  buildRoster,
  buildUser,
  deferNextResponse,
  enterText,
  getButton,
  getHeading,
  getRequests,
  getTexts,
  LAUNCH_TIME,
  launchApp,
  pressButton,
  pressButtons,
  pressControl,
} from '../../../test/support/app';

async function openSettings(documents) {
  const app = await launchApp({ documents: { sessions: [], ...documents } });
  await pressButton('Settings');
  return app;
}

describe('Settings', () => {
  test('shows a saved display name', async () => {
    await openSettings();
    await pressButton(/^Edit profile/);

    await enterText('Display name', 'Maya C');
    await pressButton('Save changes');

    expect(getButton('Edit profile, Maya C, maya@example.com')).toBeOnTheScreen();
  });

  test('removes a preferred sport', async () => {
    const { api } = await openSettings({ users: [buildUser({ sports: ['squash', 'tennis'] })] });
    await pressButton(/^Edit profile/);

    await pressControl('checkbox', 'Squash');
    await pressButton('Save changes');

    expect(getRequests(api.updateProfile)).toMatchObject([{ sports: ['tennis'] }]);
  });

  test.each([
    ['New sessions', 'newSession'],
    ['Changes and cancellations', 'sessionChanges'],
    ['Reminders', 'reminders'],
    ['On my way', 'onMyWay'],
    ['Sessions by email', 'sessionEmail'],
    ['Urgent changes by email', 'urgentEmail'],
  ])('the toggle "%s" turns off %s', async (name, settingName) => {
    const { api } = await openSettings();

    await pressControl('switch', name);

    expect(getRequests(api.updateNotificationSetting)).toEqual([
      { userId: 'maya', settingName, isEnabled: false },
    ]);
    expect(screen.getByRole('switch', { name })).not.toBeChecked();
  });

  test.each(Object.keys(DEFAULT_NOTIFICATION_SETTINGS))('has a switch for %s', async settingName => {
    const notificationSettings = { ...DEFAULT_NOTIFICATION_SETTINGS, [settingName]: false };

    await openSettings({ users: [buildUser({ notificationSettings })] });

    expect(screen.getAllByRole('switch', { checked: false })).toHaveLength(1);
  });

  test('a toggle keeps its saved value and shows progress while its write is pending', async () => {
    const { api } = await openSettings();
    deferNextResponse(api.updateNotificationSetting);

    await pressControl('switch', 'Reminders');

    expect(screen.getByRole('switch', { name: 'Reminders' })).toBeChecked();
    expect(screen.getByLabelText('Saving Reminders')).toBeOnTheScreen();
  });

  test('a toggle moves on the response, without waiting for the listener', async () => {
    const { api } = await openSettings();
    api.updateNotificationSetting.mockResolvedValueOnce();

    await pressControl('switch', 'Reminders');

    expect(screen.getByRole('switch', { name: 'Reminders' })).not.toBeChecked();
  });

  test('a toggle keeps its saved value when its write fails', async () => {
    const { api } = await openSettings();
    api.updateNotificationSetting.mockRejectedValueOnce(buildNetworkError());

    await pressControl('switch', 'Reminders');

    expect(screen.getByRole('switch', { name: 'Reminders' })).toBeChecked();
  });

  test('a later write removes the Retry of a failed one', async () => {
    const { api } = await openSettings();
    api.updateNotificationSetting.mockRejectedValueOnce(buildNetworkError());
    await pressControl('switch', 'Reminders');
    expect(getButton('Retry')).toBeOnTheScreen();

    await pressControl('switch', 'Reminders');

    expect(getTexts(/Retry/)).toEqual([]);
  });

  test('the Dark appearance applies to the screen', async () => {
    await openSettings();

    await pressControl('radio', 'Dark');

    expect(getHeading('Settings')).toHaveStyle({ color: '#F6F7F3' });
  });

  test('the Dark appearance applies to native controls', async () => {
    const { appearanceService } = await openSettings();

    await pressControl('radio', 'Dark');

    expect(appearanceService.setAppearance).toHaveBeenLastCalledWith('dark');
  });

  test('shows the terms', async () => {
    await openSettings();

    await pressButton('View terms');

    expect(screen.getByText('Turn up when you say you will.')).toBeOnTheScreen();
  });

  test('shows the app version', async () => {
    await openSettings();

    expect(screen.getByText(/^Courtfolk \d+\.\d+\.\d+$/)).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  async function openDeleteAccount(adminIds) {
    const app = await openSettings({ memberships: buildRoster({ adminIds }) });
    await pressButton('Delete account');
    return app;
  }

  test('sends the request after confirmation', async () => {
    const { api } = await openDeleteAccount(['ben']);

    await pressButtons('Delete my account', 'Delete account');

    expect(api.deleteAccount).toHaveBeenCalledTimes(1);
  });

  test('ends on Sign-in with a confirmation toast', async () => {
    await openDeleteAccount(['ben']);

    await pressButtons('Delete my account', 'Delete account');

    expect(getTexts(/Email me|deleted/)).toEqual(['Email me a code', 'Your account has been deleted.']);
  });

  test('treats account-deleted as success', async () => {
    const { api } = await openDeleteAccount(['ben']);
    api.deleteAccount.mockRejectedValueOnce(buildRejection('account-deleted'));

    await pressButtons('Delete my account', 'Delete account');

    expect(getTexts(/Email me|deleted/)).toEqual(['Email me a code', 'Your account has been deleted.']);
  });

  test('reports no failure when the response is lost after the listener saw the deletion', async () => {
    const app = await openDeleteAccount(['ben']);
    const response = deferNextResponse(app.api.deleteAccount);
    await pressButtons('Delete my account', 'Delete account');
    await app.deleteDocument('users', 'maya');

    await response.reject(buildNetworkError());

    expect(getTexts(/Couldn't|deleted/)).toEqual(['Your account has been deleted.']);
  });

  test('lists the group of which the user is the last admin', async () => {
    await openDeleteAccount(['maya']);

    expect(screen.getByText('Tuesday Smash')).toBeOnTheScreen();
  });

  test('is blocked for the last admin', async () => {
    await openDeleteAccount(['maya']);

    expect(getButton('Delete my account')).toBeDisabled();
  });

  test('is unblocked by promoting a member from the same screen', async () => {
    const app = await openDeleteAccount(['maya']);

    await pressButtons('Choose an admin for Tuesday Smash', 'Ben Okafor', 'Make admin');
    await app.updateDocument('memberships', 'group1_ben', { role: 'admin' });

    expect(getButton('Delete my account')).toBeEnabled();
  });

  test('is unblocked by deleting the group from the same screen', async () => {
    const app = await openDeleteAccount(['maya']);

    await pressButtons('Delete group Tuesday Smash', 'Delete group');
    await app.updateDocument('groups', 'group1', { deletedAt: LAUNCH_TIME });

    expect(getRequests(app.api.deleteGroup)).toEqual([{ groupId: 'group1' }]);
    expect(getButton('Delete my account')).toBeEnabled();
  });

  test('shows a last-admin rejection instead of signing out', async () => {
    const { api } = await openDeleteAccount(['maya', 'ben']);
    api.deleteAccount.mockRejectedValueOnce(buildRejection('last-admin', { groupIds: ['group1'] }));

    await pressButtons('Delete my account', 'Delete account');

    expect(screen.getByText('A group needs an admin. Make someone else an admin first.')).toBeOnTheScreen();
    expect(api.signOut).not.toHaveBeenCalled();
  });

  test('on another device signs this device out', async () => {
    const app = await launchApp();

    await app.deleteDocument('users', 'maya');

    expect(getButton('Email me a code')).toBeOnTheScreen();
  });
});

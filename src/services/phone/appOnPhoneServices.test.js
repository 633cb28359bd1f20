// The App on the phone's real services, which call the native libraries' mocks.
import { Linking } from 'react-native';
import notifee, { AuthorizationStatus } from 'react-native-notify-kit';
import Share from 'react-native-share';

import {
  getButton,
  getHeading,
  launchApp,
  pressButtons,
  pressControl,
  SESSION_LINK,
} from '../../../test/support/app';
import { createLinkService } from './createLinkService';
import { notificationService } from './notificationService';
import { shareService } from './shareService';

jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));
// The library ships no mock.
jest.mock('react-native-share', () => ({ open: jest.fn() }));

function launchOnPhoneServices(options) {
  const phoneServices = { linkService: createLinkService(), notificationService, shareService };
  return launchApp({ ...options, phoneServices });
}

function setAuthorizationStatus(authorizationStatus) {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
  return { authorizationStatus };
}

beforeEach(() => {
  jest.clearAllMocks();
  Linking.getInitialURL.mockResolvedValue(null);
  Linking.openURL.mockResolvedValue();
  Linking.addEventListener.mockReturnValue({ remove: jest.fn() });
  notifee.getInitialNotification.mockResolvedValue(null);
  setAuthorizationStatus(AuthorizationStatus.AUTHORIZED);
});

test('a refused permission prompt leads to the settings banner', async () => {
  setAuthorizationStatus(AuthorizationStatus.NOT_DETERMINED);
  notifee.requestPermission.mockImplementationOnce(async () =>
    setAuthorizationStatus(AuthorizationStatus.DENIED),
  );

  await launchOnPhoneServices();

  expect(getButton('Open notification settings')).toBeOnTheScreen();
});

test('a notification that starts the app opens its session', async () => {
  notifee.getInitialNotification.mockResolvedValueOnce({
    notification: { id: 'notification1', data: { deepLinkUrl: SESSION_LINK } },
  });

  await launchOnPhoneServices();

  expect(getHeading('Thu, 6:30 PM')).toBeOnTheScreen();
});

test('the line-up reaches the share sheet', async () => {
  Linking.getInitialURL.mockResolvedValue(SESSION_LINK);
  await launchOnPhoneServices();

  await pressButtons('Session options', 'Share the line-up');

  expect(Share.open.mock.lastCall[0].message).toContain('Harbour Club');
});

test('a policy link reaches the browser', async () => {
  await launchOnPhoneServices({ userId: null });

  await pressControl('link', 'Privacy');

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/web/privacy');
});

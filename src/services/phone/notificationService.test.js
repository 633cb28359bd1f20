import { Linking, Platform } from 'react-native';
import notifee, { AuthorizationStatus } from 'react-native-notify-kit';

import { notificationService } from './notificationService';

jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));

const PUSH_PAYLOAD = {
  notificationId: 'notification1',
  title: 'Noor Aziz asked to join',
  body: 'Tuesday Smash',
  deepLinkUrl: 'courtfolk://groups/group1/members',
};

beforeEach(() => {
  jest.clearAllMocks();
});

test.each([
  ['NOT_DETERMINED', 'undetermined'],
  ['DENIED', 'denied'],
  ['AUTHORIZED', 'granted'],
  ['PROVISIONAL', 'granted'],
])('reports the authorization status %s as %s', async (statusName, expectedStatus) => {
  notifee.getNotificationSettings.mockResolvedValueOnce({
    authorizationStatus: AuthorizationStatus[statusName],
  });

  await expect(notificationService.getPermissionStatus()).resolves.toBe(expectedStatus);
});

test('returns the status that results from the permission prompt', async () => {
  notifee.requestPermission.mockResolvedValueOnce({ authorizationStatus: AuthorizationStatus.DENIED });

  await expect(notificationService.requestPermission()).resolves.toBe('denied');
});

test("opens the platform's notification settings", async () => {
  const expectedFunction = Platform.select({
    ios: Linking.openSettings,
    android: notifee.openNotificationSettings,
  });

  await notificationService.openSettings();

  expect(expectedFunction).toHaveBeenCalledTimes(1);
});

test('displays a push under its notification id, with its text and link', async () => {
  await notificationService.displayNotification(PUSH_PAYLOAD);

  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    id: 'notification1',
    title: 'Noor Aziz asked to join',
    body: 'Tuesday Smash',
    data: { deepLinkUrl: 'courtfolk://groups/group1/members' },
  });
});

test('creates the Android channel that the notification uses', async () => {
  await notificationService.displayNotification(PUSH_PAYLOAD);

  expect(notifee.createChannel.mock.lastCall[0].id).toBe('groupUpdates');
  expect(notifee.displayNotification.mock.lastCall[0].android.channelId).toBe('groupUpdates');
});

test('displays markup in the title and body as literal text', async () => {
  const expectedText = Platform.select({ ios: '<b>A&B', android: '&lt;b&gt;A&amp;B' });

  await notificationService.displayNotification({ ...PUSH_PAYLOAD, title: '<b>A&B', body: '<b>A&B' });

  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    title: expectedText,
    body: expectedText,
  });
});

test('clears the displayed notifications', async () => {
  await notificationService.clearNotifications();

  expect(notifee.cancelDisplayedNotifications).toHaveBeenCalledWith();
});

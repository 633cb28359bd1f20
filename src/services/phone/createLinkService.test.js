import { Linking, Platform } from 'react-native';
import notifee, { EventType } from 'react-native-notify-kit';

import { createLinkService } from './createLinkService';

jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));

const INVITE_URL = 'courtfolk://invite/K7QM4XPD';
const SESSION_URL = 'courtfolk://groups/group1/sessions/session1';
const NOTIFICATION_URL = `${SESSION_URL}?notificationId=notification1`;
const NOTIFICATION_DETAIL = { notification: { id: 'notification1', data: { deepLinkUrl: SESSION_URL } } };

function emitNotificationEvent(listenerName, type) {
  const [listener] = notifee[listenerName].mock.lastCall;
  return listener({ type, detail: NOTIFICATION_DETAIL });
}

beforeEach(() => {
  jest.clearAllMocks();
  Linking.getInitialURL.mockResolvedValue(null);
  notifee.getInitialNotification.mockResolvedValue(null);
});

describe('getInitialUrl', () => {
  test('returns null after a launch from the app icon', async () => {
    await expect(createLinkService().getInitialUrl()).resolves.toBeNull();
  });

  test('returns the link that launched the app', async () => {
    Linking.getInitialURL.mockResolvedValue(INVITE_URL);

    await expect(createLinkService().getInitialUrl()).resolves.toBe(INVITE_URL);
  });

  test('returns the link of a notification pressed before any subscription', async () => {
    const linkService = createLinkService();
    notifee.getInitialNotification.mockResolvedValueOnce(NOTIFICATION_DETAIL);

    await emitNotificationEvent('onBackgroundEvent', EventType.PRESS);

    await expect(linkService.getInitialUrl()).resolves.toBe(NOTIFICATION_URL);
  });

  test('returns null for a press that a subscriber has already received', async () => {
    const linkService = createLinkService();
    linkService.onUrl(jest.fn());
    notifee.getInitialNotification.mockResolvedValueOnce(NOTIFICATION_DETAIL);

    await emitNotificationEvent('onBackgroundEvent', EventType.PRESS);

    await expect(linkService.getInitialUrl()).resolves.toBeNull();
  });
});

describe('onUrl', () => {
  test('reports an opened link', () => {
    const handler = jest.fn();
    createLinkService().onUrl(handler);
    const [, linkListener] = Linking.addEventListener.mock.lastCall;

    linkListener({ url: INVITE_URL });

    expect(handler.mock.calls).toEqual([[INVITE_URL]]);
  });

  test.each(['onForegroundEvent', 'onBackgroundEvent'])('reports a press from %s', async listenerName => {
    const handler = jest.fn();
    createLinkService().onUrl(handler);

    await emitNotificationEvent(listenerName, EventType.PRESS);

    expect(handler.mock.calls).toEqual([[NOTIFICATION_URL]]);
  });

  test.each(['DELIVERED', 'DISMISSED'])('ignores a %s notification event', async typeName => {
    const handler = jest.fn();
    createLinkService().onUrl(handler);

    await emitNotificationEvent('onBackgroundEvent', EventType[typeName]);

    expect(handler).not.toHaveBeenCalled();
  });

  test('reports no press after unsubscribing', async () => {
    const handler = jest.fn();
    const unsubscribe = createLinkService().onUrl(handler);

    unsubscribe();
    await emitNotificationEvent('onForegroundEvent', EventType.PRESS);

    expect(handler).not.toHaveBeenCalled();
  });

  test('removes the link listener on unsubscribing', () => {
    const linkSubscription = { remove: jest.fn() };
    Linking.addEventListener.mockReturnValueOnce(linkSubscription);
    const unsubscribe = createLinkService().onUrl(jest.fn());

    unsubscribe();

    expect(linkSubscription.remove).toHaveBeenCalledTimes(1);
  });
});

describe('openMaps', () => {
  test('opens the maps app with the encoded address', async () => {
    await createLinkService().openMaps('Court #2, Bath & Main');

    expect(Linking.openURL).toHaveBeenCalledWith(
      Platform.select({
        ios: 'https://maps.apple.com/?q=Court%20%232%2C%20Bath%20%26%20Main',
        android: 'geo:0,0?q=Court%20%232%2C%20Bath%20%26%20Main',
      }),
    );
  });

  test('rejects when no app handles the URL', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('no activity'));

    await expect(createLinkService().openMaps('1 Main Street')).rejects.toThrow('no activity');
  });
});

test.each(['http', 'https'])('openCalendarFeed opens an %s URL as webcal', async scheme => {
  await createLinkService().openCalendarFeed(`${scheme}://example.com/feed`);

  expect(Linking.openURL).toHaveBeenLastCalledWith('webcal://example.com/feed');
});

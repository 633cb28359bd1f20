import { View } from 'react-native';

import { createFakePushService } from '../../../dev/fakes/createFakePushService';
import { createFakeStorage } from '../fakes/createFakeStorage';

function FakeDateTimePicker({ mode, ...pickerProps }) {
  return <View aria-label={`${mode} picker`} {...pickerProps} />;
}

function createAsyncMock(value) {
  return jest.fn().mockResolvedValue(value);
}

/** Returns the `services` of App. Each function of `api` and of the phone's services is a Jest mock. */
export function createTestServices({ api, storedItems, permissionStatus = 'granted' }) {
  return {
    api: Object.fromEntries(Object.entries(api).map(([name, operation]) => [name, jest.fn(operation)])),
    storage: createFakeStorage(storedItems),
    logger: { logError: jest.fn() },
    inviteBaseUrl: 'https://example.com/invite',
    webBaseUrl: 'https://example.com/web',
    pushService: createFakePushService(),
    notificationService: {
      getPermissionStatus: createAsyncMock(permissionStatus),
      requestPermission: createAsyncMock('granted'),
      openSettings: createAsyncMock(),
      displayNotification: createAsyncMock(),
      clearNotifications: createAsyncMock(),
    },
    linkService: {
      getInitialUrl: createAsyncMock(null),
      onUrl: jest.fn(),
      openMaps: createAsyncMock(),
      openWebPage: createAsyncMock(),
      openCalendarFeed: createAsyncMock(),
    },
    shareService: { shareText: createAsyncMock(), shareFile: createAsyncMock() },
    appearanceService: { setAppearance: jest.fn() },
    hapticService: { triggerLightImpact: jest.fn() },
    splashScreen: { hide: jest.fn() },
    DateTimePicker: FakeDateTimePicker,
  };
}

import { inMemoryPersistence } from 'firebase/auth';
import { Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import HapticFeedback from 'react-native-haptic-feedback';
import notifee from 'react-native-notify-kit';

import { createFirebaseClients } from '../../api/createFirebaseClients';
import { createPhoneServices } from './createPhoneServices';
import { DateTimeDialog } from './DateTimeDialog';
import { DateTimeSheet } from './DateTimeSheet';

jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));
// These libraries export no mock.
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-share', () => ({}));

const services = createPhoneServices({
  firebaseClients: createFirebaseClients({
    firebaseConfig: { projectId: 'demo-phone-services', apiKey: 'demo-api-key' },
    authPersistence: inMemoryPersistence,
  }),
  inviteBaseUrl: 'https://example.com/invite',
  webBaseUrl: 'https://example.com/web',
});

test('sets the background notification handler before App mounts', () => {
  expect(notifee.onBackgroundEvent).toHaveBeenCalledTimes(1);
});

test('selects the DateTimePicker of the platform', () => {
  expect(services.DateTimePicker).toBe(Platform.select({ ios: DateTimeSheet, android: DateTimeDialog }));
});

test('triggers a light haptic impact', () => {
  services.hapticService.triggerLightImpact();

  expect(HapticFeedback.trigger).toHaveBeenCalledWith('impactLight');
});

test('fades out the splash screen', () => {
  services.splashScreen.hide();

  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});

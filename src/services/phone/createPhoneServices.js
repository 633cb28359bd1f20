import { Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import HapticFeedback from 'react-native-haptic-feedback';

import { createApi } from '../../api/createApi';
import { createPushService } from '../createPushService';
import { appearanceService } from './appearanceService';
import { createLinkService } from './createLinkService';
import { DateTimeDialog } from './DateTimeDialog';
import { DateTimeSheet } from './DateTimeSheet';
import { notificationService } from './notificationService';
import { shareService } from './shareService';
import { storage } from './storage';

const splashScreen = {
  hide: () => BootSplash.hide({ fade: true }),
};

const hapticService = {
  triggerLightImpact: () => HapticFeedback.trigger('impactLight'),
};

/** Returns the `services` prop of App on a phone. An entry point calls it once, at module scope. */
export function createPhoneServices({ firebaseClients, inviteBaseUrl, webBaseUrl, logger }) {
  const api = createApi(firebaseClients);
  return {
    api,
    storage,
    logger,
    inviteBaseUrl,
    webBaseUrl,
    pushService: createPushService({ firebaseClients, api, storage, platform: Platform.OS, logger }),
    notificationService,
    linkService: createLinkService(),
    shareService,
    DateTimePicker: Platform.select({ ios: DateTimeSheet, android: DateTimeDialog }),
    appearanceService,
    hapticService,
    splashScreen,
  };
}

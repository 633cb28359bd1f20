import { createFunctions } from '../../functions/src/createFunctions.js';
import { createPushSender } from '../../functions/src/push/createPushSender.js';
import { recordPush } from '../devApiClient.mjs';
import { auth, firestore } from './adminClients.mjs';
import { createLocalMailer, LOCAL_SETTINGS } from './localSettings.mjs';

const localMailer = createLocalMailer();

function createRecordingPushSender(pushSender) {
  return {
    async send(deviceIds, payload) {
      await recordPush({ deviceIds, payload });
      await pushSender.send(deviceIds, payload);
    },
  };
}

/** Returns the production functions, connected to the emulators, the local SMTP server and the push record. */
export function createDevFunctions({ getCurrentTime, mailer = localMailer }) {
  return createFunctions({
    firestore,
    auth,
    mailer,
    pushSender: createRecordingPushSender(createPushSender({ firestore, getCurrentTime })),
    getCurrentTime,
    ...LOCAL_SETTINGS,
  });
}

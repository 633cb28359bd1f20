import {
  DEFAULT_MAX_EMAIL_INVITES_PER_DAY,
  DEFAULT_MAX_SIGN_IN_CODES_PER_HOUR,
  DEFAULT_MAX_SIGN_IN_CODES_PER_IP_PER_HOUR,
} from '../../functions/domain/index.js';
import { createFunctions } from '../../functions/src/createFunctions.js';
import { createSmtpMailer } from '../../functions/src/email/createSmtpMailer.js';
import { createPushSender } from '../../functions/src/push/createPushSender.js';
import { recordPush } from '../devApiClient.mjs';
import { LOOPBACK_HOST, SMTP_PORT, WEB_BASE_URL } from '../devConfig.mjs';
import { auth, firestore } from './adminClients.mjs';

const localMailer = createSmtpMailer({
  getSmtpUrl: () => `smtp://${LOOPBACK_HOST}:${SMTP_PORT}`,
  getFromAddress: () => 'Courtfolk <hello@courtfolk.example>',
});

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
    getMaxEmailInvitesPerDay: () => DEFAULT_MAX_EMAIL_INVITES_PER_DAY,
    getOperatorName: () => 'Example Operator',
    getStoreUrls: () => ({
      appStoreUrl: 'https://app-store.example',
      playStoreUrl: 'https://play-store.example',
    }),
    getSupportEmailAddress: () => 'support@courtfolk.example',
    getLinkTokenSecret: () => 'emulator-link-token-secret',
    getWebBaseUrl: () => WEB_BASE_URL,
    getSignInCodeSecret: () => 'emulator-sign-in-code-secret',
    getMaxSignInCodesPerHour: () => DEFAULT_MAX_SIGN_IN_CODES_PER_HOUR,
    getMaxSignInCodesPerIpPerHour: () => DEFAULT_MAX_SIGN_IN_CODES_PER_IP_PER_HOUR,
  });
}

import {
  DEFAULT_MAX_EMAIL_INVITES_PER_DAY,
  DEFAULT_MAX_SIGN_IN_CODES_PER_HOUR,
  DEFAULT_MAX_SIGN_IN_CODES_PER_IP_PER_HOUR,
} from '../../functions/domain/index.js';
import { createSmtpMailer } from '../../functions/src/email/createSmtpMailer.js';
import { LOOPBACK_HOST, SMTP_PORT, WEB_BASE_URL } from '../devConfig.mjs';

/** The settings of createFunctions for development, tests and benchmarks. */
export const LOCAL_SETTINGS = {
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
};

export function createLocalMailer() {
  return createSmtpMailer({
    getSmtpUrl: () => `smtp://${LOOPBACK_HOST}:${SMTP_PORT}`,
    getFromAddress: () => 'Courtfolk <hello@courtfolk.example>',
  });
}

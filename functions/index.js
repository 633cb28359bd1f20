import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { defineInt, defineSecret, defineString, projectID } from 'firebase-functions/params';

import {
  buildFunctionUrl,
  DEFAULT_MAX_EMAIL_INVITES_PER_DAY,
  DEFAULT_MAX_SIGN_IN_CODES_PER_HOUR,
  DEFAULT_MAX_SIGN_IN_CODES_PER_IP_PER_HOUR,
} from './domain/index.js';
import { createFunctions } from './src/createFunctions.js';
import { createSmtpMailer } from './src/email/createSmtpMailer.js';
import { createPushSender } from './src/push/createPushSender.js';

const smtpUrl = defineSecret('SMTP_URL');
const signInCodeSecret = defineSecret('SIGN_IN_CODE_SECRET');
const linkTokenSecret = defineSecret('LINK_TOKEN_SECRET');
const emailFromAddress = defineString('EMAIL_FROM_ADDRESS', {
  description: 'Sender of every email, for example: Courtfolk <hello@example.com>',
});
const supportEmailAddress = defineString('SUPPORT_EMAIL_ADDRESS', {
  description: "The operator's mailbox, which receives users' reports",
});
const operatorName = defineString('OPERATOR_NAME', {
  description: 'The person or company that runs this service, as the public pages name it',
});
const appStoreUrl = defineString('APP_STORE_URL', {
  description: "The app's App Store address, if it has one",
  default: '',
});
const playStoreUrl = defineString('PLAY_STORE_URL', {
  description: "The app's Google Play address, if it has one",
  default: '',
});
const maxSignInCodesPerHour = defineInt('MAX_SIGN_IN_CODES_PER_HOUR', {
  description: 'Sign-in emails per hour, over all addresses',
  default: DEFAULT_MAX_SIGN_IN_CODES_PER_HOUR,
});
const maxSignInCodesPerIpPerHour = defineInt('MAX_SIGN_IN_CODES_PER_IP_PER_HOUR', {
  description: 'Sign-in emails per hour from one IP address. Keep it well under the total.',
  default: DEFAULT_MAX_SIGN_IN_CODES_PER_IP_PER_HOUR,
});
const maxEmailInvitesPerDay = defineInt('MAX_EMAIL_INVITES_PER_DAY', {
  description: 'Email invitations per day, over all groups',
  default: DEFAULT_MAX_EMAIL_INVITES_PER_DAY,
});
const rsvpMinInstances = defineInt('RSVP_MIN_INSTANCES', {
  description: 'Instances of setRsvp kept warm. 1 avoids cold starts and is billed while idle.',
  default: 0,
});

function requireSetting(parameter) {
  const value = parameter.value();
  if (!value) {
    throw new Error(`setting ${parameter.name} is missing; see docs/deployment.md`);
  }
  return value;
}

const app = initializeApp();
const firestore = getFirestore(app);

export const {
  requestSignInCode,
  verifySignInCode,
  unregisterDevice,
  deleteAccount,
  createGroup,
  updateGroup,
  deleteGroup,
  leaveGroup,
  createInvite,
  revokeInvite,
  redeemInvite,
  sendEmailInvites,
  withdrawEmailInvite,
  invite,
  web,
  createCalendarLink,
  approveMember,
  approveMembers,
  declineMember,
  removeMember,
  setMemberRole,
  syncDisplayName,
  createVenue,
  updateVenue,
  deleteVenue,
  createSession,
  updateSession,
  cancelSession,
  exportSessionCalendar,
  setRsvp,
  sendRsvpReminder,
  sendOnMyWay,
  addGuest,
  removeGuest,
  createPoll,
  setPollVote,
  closePoll,
  createRound,
  deleteRound,
  sendMessage,
  deleteMessage,
  reportContent,
  runSessionTimers,
  processOutboxEvent,
} = createFunctions({
  firestore,
  auth: getAuth(app),
  mailer: createSmtpMailer({
    getSmtpUrl: () => requireSetting(smtpUrl),
    getFromAddress: () => requireSetting(emailFromAddress),
    isTlsRequired: true,
  }),
  pushSender: createPushSender({ firestore, getCurrentTime: Date.now }),
  getCurrentTime: Date.now,
  getSignInCodeSecret: () => requireSetting(signInCodeSecret),
  getMaxSignInCodesPerHour: () => requireSetting(maxSignInCodesPerHour),
  getMaxSignInCodesPerIpPerHour: () => requireSetting(maxSignInCodesPerIpPerHour),
  getMaxEmailInvitesPerDay: () => requireSetting(maxEmailInvitesPerDay),
  getSupportEmailAddress: () => requireSetting(supportEmailAddress),
  getOperatorName: () => requireSetting(operatorName),
  getStoreUrls: () => ({ appStoreUrl: appStoreUrl.value(), playStoreUrl: playStoreUrl.value() }),
  getLinkTokenSecret: () => requireSetting(linkTokenSecret),
  getWebBaseUrl: () => buildFunctionUrl(projectID.value(), 'web'),
  deployOptions: {
    requestSignInCode: { secrets: [smtpUrl, signInCodeSecret] },
    verifySignInCode: { secrets: [signInCodeSecret] },
    processOutboxEvent: { secrets: [smtpUrl, linkTokenSecret] },
    web: { secrets: [smtpUrl, linkTokenSecret, signInCodeSecret] },
    createCalendarLink: { secrets: [linkTokenSecret] },
    setRsvp: { minInstances: rsvpMinInstances },
  },
});

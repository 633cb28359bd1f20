import { DAY_MS } from './timeUnits.js';

export const NOTIFICATION_LIFETIME_MS = 30 * DAY_MS;

/** firestore.rules repeats these names. */
export const DEFAULT_NOTIFICATION_SETTINGS = {
  newSession: true,
  sessionChanges: true,
  reminders: true,
  onMyWay: true,
  sessionMessages: true,
  urgentEmail: true,
  sessionEmail: true,
};

/**
 * Every notification type. `settingName` is the `notificationSettings` key that controls its push, or null if
 * it is always pushed. `emailSettingName` is the key that controls its email, if it has one. `icon` and `tone` mark it in the in-app list.
 */
export const NOTIFICATION_TYPES = {
  sessionCreated: {
    settingName: 'newSession',
    emailSettingName: 'sessionEmail',
    icon: 'calendar-plus-outline',
    tone: 'primary',
  },
  sessionInvitation: {
    settingName: 'newSession',
    emailSettingName: 'sessionEmail',
    icon: 'calendar-question-outline',
    tone: 'primary',
  },
  sessionChanged: {
    settingName: 'sessionChanges',
    emailSettingName: 'urgentEmail',
    icon: 'calendar-edit-outline',
    tone: 'warning',
  },
  sessionCancelled: {
    settingName: 'sessionChanges',
    emailSettingName: 'urgentEmail',
    icon: 'calendar-remove-outline',
    tone: 'error',
  },
  sessionReminder: {
    settingName: 'reminders',
    emailSettingName: 'sessionEmail',
    icon: 'alarm',
    tone: 'primary',
  },
  rsvpReminder: {
    settingName: 'reminders',
    emailSettingName: 'sessionEmail',
    icon: 'calendar-question-outline',
    tone: 'info',
  },
  onMyWay: { settingName: 'onMyWay', icon: 'run-fast', tone: 'warning' },
  waitlistPromoted: {
    settingName: null,
    emailSettingName: 'urgentEmail',
    icon: 'arrow-up-bold',
    tone: 'success',
  },
  spotsAllocated: { settingName: null, emailSettingName: 'urgentEmail', icon: 'scale-balance', tone: 'info' },
  minimumReached: {
    settingName: 'sessionChanges',
    emailSettingName: 'sessionEmail',
    icon: 'check-decagram-outline',
    tone: 'success',
  },
  minimumLost: {
    settingName: 'sessionChanges',
    emailSettingName: 'urgentEmail',
    icon: 'account-alert-outline',
    tone: 'warning',
  },
  rsvpChase: {
    settingName: 'reminders',
    emailSettingName: 'sessionEmail',
    icon: 'account-search-outline',
    tone: 'info',
  },
  playerDroppedOut: {
    settingName: 'sessionChanges',
    emailSettingName: 'sessionEmail',
    icon: 'account-minus-outline',
    tone: 'warning',
  },
  seriesEnding: {
    settingName: 'reminders',
    emailSettingName: 'sessionEmail',
    icon: 'calendar-refresh-outline',
    tone: 'primary',
  },
  pollCreated: {
    settingName: 'newSession',
    emailSettingName: 'sessionEmail',
    icon: 'calendar-search-outline',
    tone: 'primary',
  },
  pollDayReady: {
    settingName: 'sessionChanges',
    emailSettingName: 'sessionEmail',
    icon: 'calendar-check-outline',
    tone: 'success',
  },
  pollCancelled: {
    settingName: 'sessionChanges',
    emailSettingName: 'sessionEmail',
    icon: 'calendar-remove-outline',
    tone: 'neutral',
  },
  guestPromoted: {
    settingName: null,
    emailSettingName: 'urgentEmail',
    icon: 'arrow-up-bold',
    tone: 'success',
  },
  rsvpSetByOrganizer: {
    settingName: null,
    emailSettingName: 'urgentEmail',
    icon: 'account-edit-outline',
    tone: 'info',
  },
  sessionMessage: { settingName: 'sessionMessages', icon: 'message-outline', tone: 'info' },
  sessionAnnouncement: {
    settingName: 'sessionMessages',
    emailSettingName: 'urgentEmail',
    icon: 'bullhorn-outline',
    tone: 'primary',
  },
  joinRequested: {
    settingName: null,
    emailSettingName: 'sessionEmail',
    icon: 'account-plus-outline',
    tone: 'info',
  },
  joinApproved: {
    settingName: null,
    emailSettingName: 'sessionEmail',
    icon: 'account-check-outline',
    tone: 'success',
  },
  emailInviteAccepted: { settingName: null, icon: 'account-check-outline', tone: 'success' },
  joinDeclined: { settingName: null, icon: 'account-cancel-outline', tone: 'neutral' },
  memberRemoved: { settingName: null, icon: 'account-remove-outline', tone: 'error' },
  adminPromoted: { settingName: null, icon: 'shield-account-outline', tone: 'primary' },
  groupDeleted: {
    settingName: null,
    emailSettingName: 'urgentEmail',
    icon: 'trash-can-outline',
    tone: 'error',
  },
};

/** The types of a thread's notification, which each new message rewrites. */
export const THREAD_TYPES = ['sessionMessage', 'sessionAnnouncement'];

export function isPushEnabled(notificationType, notificationSettings) {
  const { settingName } = NOTIFICATION_TYPES[notificationType];
  return settingName === null || notificationSettings[settingName];
}

/** An urgent email has only its own toggle. A session email also needs the toggle of its kind. */
export function isEmailEnabled(notificationType, notificationSettings) {
  return NOTIFICATION_TYPES[notificationType].emailSettingName === 'urgentEmail'
    ? notificationSettings.urgentEmail
    : notificationSettings.sessionEmail && isPushEnabled(notificationType, notificationSettings);
}

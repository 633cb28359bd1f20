import { DAY_MS } from './timeUnits.js';

export const NOTIFICATION_LIFETIME_MS = 30 * DAY_MS;

/** firestore.rules repeats these names. */
export const DEFAULT_NOTIFICATION_SETTINGS = {
  newSession: true,
  sessionChanges: true,
  reminders: true,
  onMyWay: true,
  urgentEmail: true,
};

/**
 * Every notification type. `settingName` is the `notificationSettings` key that controls its push, or null if
 * it is always pushed. `icon` and `tone` mark it in the in-app list.
 */
export const NOTIFICATION_TYPES = {
  sessionCreated: { settingName: 'newSession', icon: 'calendar-plus-outline', tone: 'primary' },
  sessionChanged: { settingName: 'sessionChanges', icon: 'calendar-edit-outline', tone: 'warning' },
  sessionCancelled: { settingName: 'sessionChanges', icon: 'calendar-remove-outline', tone: 'error' },
  sessionReminder: { settingName: 'reminders', icon: 'alarm', tone: 'primary' },
  rsvpReminder: { settingName: 'reminders', icon: 'calendar-question-outline', tone: 'info' },
  onMyWay: { settingName: 'onMyWay', icon: 'run-fast', tone: 'warning' },
  waitlistPromoted: { settingName: null, icon: 'arrow-up-bold', tone: 'success' },
  joinRequested: { settingName: null, icon: 'account-plus-outline', tone: 'info' },
  joinApproved: { settingName: null, icon: 'account-check-outline', tone: 'success' },
  joinDeclined: { settingName: null, icon: 'account-cancel-outline', tone: 'neutral' },
  memberRemoved: { settingName: null, icon: 'account-remove-outline', tone: 'error' },
  adminPromoted: { settingName: null, icon: 'shield-account-outline', tone: 'primary' },
  groupDeleted: { settingName: null, icon: 'trash-can-outline', tone: 'error' },
};

export function isPushEnabled(notificationType, notificationSettings) {
  const { settingName } = NOTIFICATION_TYPES[notificationType];
  return settingName === null || notificationSettings[settingName];
}

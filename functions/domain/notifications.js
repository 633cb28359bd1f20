import { DAY_MS } from './timeUnits.js';

export const NOTIFICATION_LIFETIME_MS = 30 * DAY_MS;

export const DEFAULT_NOTIFICATION_SETTINGS = {
  newSession: true,
  sessionChanges: true,
  reminders: true,
  onMyWay: true,
  urgentEmail: true,
};

/** The `notificationSettings` key that controls each type's push. Null means always pushed. */
const SETTING_BY_NOTIFICATION_TYPE = {
  sessionCreated: 'newSession',
  sessionChanged: 'sessionChanges',
  sessionCancelled: 'sessionChanges',
  sessionReminder: 'reminders',
  rsvpReminder: 'reminders',
  onMyWay: 'onMyWay',
  waitlistPromoted: null,
  joinRequested: null,
  joinApproved: null,
  joinDeclined: null,
  memberRemoved: null,
  adminPromoted: null,
  groupDeleted: null,
};

export function isPushEnabled(notificationType, notificationSettings) {
  const settingName = SETTING_BY_NOTIFICATION_TYPE[notificationType];
  return settingName === null || notificationSettings[settingName];
}

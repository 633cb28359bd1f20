const ICONS_BY_TYPE = {
  sessionCreated: { icon: 'calendar-plus-outline', tone: 'primary' },
  sessionChanged: { icon: 'calendar-edit-outline', tone: 'warning' },
  sessionCancelled: { icon: 'calendar-remove-outline', tone: 'error' },
  sessionReminder: { icon: 'alarm', tone: 'primary' },
  rsvpReminder: { icon: 'calendar-question-outline', tone: 'info' },
  onMyWay: { icon: 'run-fast', tone: 'warning' },
  waitlistPromoted: { icon: 'arrow-up-bold', tone: 'success' },
  joinRequested: { icon: 'account-plus-outline', tone: 'info' },
  joinApproved: { icon: 'account-check-outline', tone: 'success' },
  joinDeclined: { icon: 'account-cancel-outline', tone: 'neutral' },
  memberRemoved: { icon: 'account-remove-outline', tone: 'error' },
  adminPromoted: { icon: 'shield-account-outline', tone: 'primary' },
  groupDeleted: { icon: 'trash-can-outline', tone: 'error' },
};

// A newer server can send a type that this release does not know.
const DEFAULT_ICON = { icon: 'bell-outline', tone: 'neutral' };

/** Returns `{ icon, tone }` for an IconTile. */
export function getNotificationIcon(type) {
  return ICONS_BY_TYPE[type] ?? DEFAULT_ICON;
}

/** The wording and icon of each `targetType` of `reportContent`. */
export const REPORT_TARGETS = {
  message: { label: 'Report message', icon: 'message-outline' },
  session: { label: 'Report session', icon: 'calendar-month-outline' },
  user: { label: 'Report this person', icon: 'account-outline' },
};

import { NOTIFICATION_TYPES } from '@courtfolk/functions/domain';

// A newer server can send a type that this release does not know.
const DEFAULT_ICON = { icon: 'bell-outline', tone: 'neutral' };

/** Returns `{ icon, tone }` for an IconTile. */
export function getNotificationIcon(type) {
  const { icon, tone } = NOTIFICATION_TYPES[type] ?? DEFAULT_ICON;
  return { icon, tone };
}

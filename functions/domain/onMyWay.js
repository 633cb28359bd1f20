import { isSessionUpcoming } from './sessions.js';
import { MINUTE_MS } from './timeUnits.js';

export const ON_MY_WAY_WINDOW_MS = 60 * MINUTE_MS;
export const ON_MY_WAY_INTERVAL_MS = 5 * MINUTE_MS;
export const LATE_MINUTES_OPTIONS = [0, 5, 10, 15, 30];

export function isOnMyWayWindowOpen(session, currentTime) {
  return isSessionUpcoming(session, currentTime) && currentTime >= session.startAt - ON_MY_WAY_WINDOW_MS;
}

export function isOnMyWayUpdateAllowed(sentAt, currentTime) {
  return currentTime >= sentAt + ON_MY_WAY_INTERVAL_MS;
}

export function formatOnMyWayMessage(displayName, lateMinutes) {
  return lateMinutes === 0
    ? `${displayName} is on the way`
    : `${displayName} is running ${lateMinutes} min late`;
}

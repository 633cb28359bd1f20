// Every instant in the domain (`startAt`, `endAt`, `currentTime`) is in epoch milliseconds.
import { addYears } from 'date-fns/addYears';

import { DAY_MS, HOUR_MS } from './timeUnits.js';

const REMINDER_LEAD_MS = 2 * HOUR_MS;
export const INVITATION_LEAD_DAYS = 6;
export const RSVP_REMINDER_INTERVAL_MS = 12 * HOUR_MS;

/** Returns 'cancelled', 'completed', 'playing' or 'scheduled', without waiting for the server's status. */
export function getSessionPhase(session, currentTime) {
  if (session.status !== 'scheduled') {
    return session.status;
  }
  if (currentTime >= session.endAt) {
    return 'completed';
  }
  return currentTime >= session.startAt ? 'playing' : 'scheduled';
}

/** A session in progress is still upcoming. A cancelled one is not. */
export function isSessionUpcoming(session, currentTime) {
  return session.status === 'scheduled' && currentTime < session.endAt;
}

export function isAcceptingRsvps(session, currentTime) {
  return isSessionUpcoming(session, currentTime);
}

/** Covers edits and cancellation. */
export function isSessionEditable(session, currentTime) {
  return isSessionUpcoming(session, currentTime);
}

/** A thread stays open for a day after the end, also that of a cancelled session. */
export function isAcceptingMessages(session, currentTime) {
  return currentTime < session.endAt + DAY_MS;
}

export function getLatestStartTime(currentTime) {
  return addYears(currentTime, 1).getTime();
}

/** Returns the error code that rejects `startAt`, or null if a session can start then. */
export function getStartErrorCode(startAt, currentTime) {
  if (startAt <= currentTime) {
    return 'start-in-past';
  }
  return startAt > getLatestStartTime(currentTime) ? 'start-too-far' : null;
}

/** Returns null when `startAt` is less than REMINDER_LEAD_MS away. */
export function getReminderTime(startAt, currentTime) {
  const remindAt = startAt - REMINDER_LEAD_MS;
  return remindAt >= currentTime ? remindAt : null;
}

export function isRsvpReminderAllowed({ lastRsvpReminderAt }, currentTime) {
  return lastRsvpReminderAt === null || currentTime >= lastRsvpReminderAt + RSVP_REMINDER_INTERVAL_MS;
}

/** Returns the copy of a venue that a session stores, which outlasts the venue's deletion. */
export function buildVenueSummary({ name, address, notes }) {
  return { name, address, notes };
}

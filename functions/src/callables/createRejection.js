import { HttpsError } from 'firebase-functions/https';

const STATUS_BY_ERROR_CODE = {
  unauthenticated: 'unauthenticated',

  'account-deleted': 'permission-denied',
  'not-group-admin': 'permission-denied',
  'not-group-member': 'permission-denied',
  'not-session-manager': 'permission-denied',
  'not-venue-editor': 'permission-denied',
  'sign-in-code-incorrect': 'permission-denied',

  'group-not-found': 'not-found',
  'invite-not-found': 'not-found',
  'join-request-not-found': 'not-found',
  'member-not-found': 'not-found',
  'session-not-found': 'not-found',
  'venue-not-found': 'not-found',

  'capacity-below-confirmed': 'failed-precondition',
  'invite-expired': 'failed-precondition',
  'invite-revoked': 'failed-precondition',
  'last-admin': 'failed-precondition',
  'on-my-way-not-confirmed': 'failed-precondition',
  'on-my-way-too-early': 'failed-precondition',
  'rsvp-reminder-no-recipients': 'failed-precondition',
  'session-cancelled': 'failed-precondition',
  'session-ended': 'failed-precondition',
  'sign-in-code-expired': 'failed-precondition',
  'venue-in-use': 'failed-precondition',

  'group-limit': 'resource-exhausted',
  'invite-attempt-limit': 'resource-exhausted',
  'invite-limit': 'resource-exhausted',
  'member-limit': 'resource-exhausted',
  'on-my-way-cooldown': 'resource-exhausted',
  'rsvp-reminder-cooldown': 'resource-exhausted',
  'session-limit': 'resource-exhausted',
  'sign-in-code-attempt-limit': 'resource-exhausted',
  'sign-in-code-cooldown': 'resource-exhausted',
  'sign-in-code-email-limit': 'resource-exhausted',
  'sign-in-code-total-limit': 'resource-exhausted',
  'venue-limit': 'resource-exhausted',

  'email-send-failed': 'unavailable',
};

/**
 * Returns an HttpsError whose `details.errorCode` the app maps to a user-facing message.
 * The codes that reject a field value (`invalid-*`, `start-*`) have the status `invalid-argument`.
 */
export function createRejection(errorCode, message, details = {}) {
  const status = STATUS_BY_ERROR_CODE[errorCode] ?? 'invalid-argument';
  return new HttpsError(status, message, { errorCode, ...details });
}

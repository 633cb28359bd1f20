// `baseRevision` is the session's revision when the user chose. Without one, nothing conflicts.
// `session.lastEdits[fieldName]` is the `{ revision, requestId }` of that field's latest edit.

import { pickChangedFields } from './fieldSchemas.js';
import { getRsvp } from './rsvps.js';

const START_AND_VENUE_FIELDS = ['localStartDateTime', 'venueId', 'venueAddress'];

function isEditedAfter(session, fieldName, baseRevision) {
  return baseRevision !== undefined && session.lastEdits[fieldName]?.revision > baseRevision;
}

/** Returns `lastEdits` after the session's next revision changes `fieldNames`. */
export function recordEdits(session, fieldNames, requestId = null) {
  const edit = { revision: session.revision + 1, requestId };
  return { ...session.lastEdits, ...Object.fromEntries(fieldNames.map(fieldName => [fieldName, edit])) };
}

/** Returns the names of the `fields` that would overwrite an unseen edit made under another `requestId`. */
export function findConflictingFields(session, fields, { baseRevision, requestId }) {
  return Object.keys(pickChangedFields(session, fields)).filter(
    fieldName =>
      isEditedAfter(session, fieldName, baseRevision) && session.lastEdits[fieldName].requestId !== requestId,
  );
}

/**
 * Returns the error code that rejects an RSVP, or null. `latestAnswer` is the `{ revision, deviceId }` of the
 * player's latest answer, or null. An answer without a `deviceId` is a source of its own.
 */
export function getRsvpConflictCode(session, { playerId, status, deviceId, baseRevision }, latestAnswer) {
  const isSameDevice = deviceId !== null && deviceId === latestAnswer?.deviceId;
  const isAnsweredSince = baseRevision !== undefined && latestAnswer?.revision > baseRevision;
  if (isAnsweredSince && !isSameDevice && getRsvp(session, playerId).status !== status) {
    return 'rsvp-conflict';
  }
  const isMoved = START_AND_VENUE_FIELDS.some(fieldName => isEditedAfter(session, fieldName, baseRevision));
  return isMoved && status !== 'out' ? 'session-changed' : null;
}

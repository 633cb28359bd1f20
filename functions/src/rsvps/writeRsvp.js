import { getRsvp } from '../../domain/index.js';
import { getRsvpRef } from '../database/references.js';

export function getRsvpFields(session, userId) {
  const { status, waitlistPosition } = getRsvp(session, userId);
  return { status, waitlisted: waitlistPosition !== null };
}

/** Makes the user's `rsvps` document match the attendance in `session`. */
export function writeRsvp(context, session, { userId, ...deviceFields }) {
  const rsvp = {
    groupId: session.groupId,
    sessionId: session.id,
    userId,
    ...getRsvpFields(session, userId),
    ...deviceFields,
    updatedAt: new Date(context.currentTime),
  };
  context.transaction.set(getRsvpRef(context, session.id, userId), rsvp, { merge: true });
}

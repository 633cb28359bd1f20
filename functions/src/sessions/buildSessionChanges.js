import {
  applyCapacity,
  buildVenueSummary,
  countConfirmedPlayers,
  countLocalDaysBetween,
  isCapacityAllowed,
  MINUTE_MS,
  pickChangedFields,
  recordEdits,
} from '../../domain/index.js';
import { createRejection } from '../callables/createRejection.js';
import { addCalendarSequence } from '../database/sessionWrites.js';
import {
  buildEndFields,
  buildInvitationFields,
  buildStartFields,
  resolveStartTime,
} from './sessionSchedule.js';

function deriveScheduleChanges(session, changes, currentTime) {
  const { localStartDateTime, durationMin, timeZone } = { ...session, ...changes };
  if ('localStartDateTime' in changes) {
    const startAt = resolveStartTime(localStartDateTime, timeZone, currentTime);
    const isSameDay = countLocalDaysBetween(session.localStartDateTime, localStartDateTime) === 0;
    return {
      ...buildStartFields(startAt, currentTime),
      ...buildEndFields(startAt, durationMin, timeZone),
      ...(session.inviteAt && buildInvitationFields({ localStartDateTime, timeZone })),
      lastRsvpReminderAt: isSameDay ? session.lastRsvpReminderAt : null,
    };
  }
  if (session.startAt + durationMin * MINUTE_MS <= currentTime) {
    throw createRejection(
      'end-in-past',
      `durationMin must end the session in the future, received ${durationMin}`,
    );
  }
  return 'durationMin' in changes ? buildEndFields(session.startAt, durationMin, timeZone) : {};
}

function deriveAttendance(session, capacity) {
  if (!isCapacityAllowed(session, capacity)) {
    const confirmedCount = countConfirmedPlayers(session);
    const message = `capacity must be at least the confirmed count ${confirmedCount}, received ${capacity}`;
    throw createRejection('capacity-below-confirmed', message, {
      confirmedCount,
      localStartDateTime: session.localStartDateTime,
    });
  }
  return applyCapacity(session, capacity);
}

/**
 * Returns the `fields` that differ from `session` with the fields derived from them, or null if none differs.
 * `venue` is the document of `fields.venueId`.
 */
export function buildSessionChanges({ currentTime, requestId }, session, { fields, venue }) {
  const changes = pickChangedFields(session, fields);
  if (Object.keys(changes).length === 0) {
    return null;
  }
  return addCalendarSequence(session, {
    ...changes,
    ...deriveScheduleChanges(session, changes, currentTime),
    ...('venueId' in changes && { venue: buildVenueSummary(venue) }),
    ...('capacity' in changes && deriveAttendance(session, changes.capacity)),
    lastEdits: recordEdits(session, Object.keys(changes), requestId),
  });
}

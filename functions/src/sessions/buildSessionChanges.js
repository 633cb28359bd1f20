import {
  applyCapacity,
  buildVenueSummary,
  countConfirmedPlayers,
  countLocalDaysBetween,
  endRequestPeriod,
  isAllocationPending,
  isCapacityAllowed,
  MINUTE_MS,
  pickChangedFields,
  recordEdits,
} from '../../domain/index.js';
import { createRejection } from '../callables/createRejection.js';
import { addCalendarSequence } from '../database/sessionWrites.js';
import { buildEndFields, buildStartFields, resolveStartTime } from './sessionSchedule.js';
import { assertRulesValid, buildMovedTimerFields } from './sessionTimerFields.js';

const TIMER_INPUT_FIELDS = ['localStartDateTime', 'rsvpOpenDaysBefore', 'allocationMode'];
const ATTENDANCE_INPUT_FIELDS = ['capacity', 'allocationMode'];

function deriveScheduleChanges(session, changes, currentTime) {
  const { localStartDateTime, durationMin, timeZone } = { ...session, ...changes };
  if ('localStartDateTime' in changes) {
    const startAt = resolveStartTime(localStartDateTime, timeZone, currentTime);
    const isSameDay = countLocalDaysBetween(session.localStartDateTime, localStartDateTime) === 0;
    return {
      ...buildStartFields(startAt, currentTime),
      ...buildEndFields(startAt, durationMin, timeZone),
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

function deriveAttendance(session) {
  const { capacity } = session;
  if (!isCapacityAllowed(session, capacity)) {
    const confirmedCount = countConfirmedPlayers(session);
    const message = `capacity must be at least the confirmed count ${confirmedCount}, received ${capacity}`;
    throw createRejection('capacity-below-confirmed', message, {
      confirmedCount,
      localStartDateTime: session.localStartDateTime,
    });
  }
  const isSwitchedToFirstCome = session.allocationMode === 'fifo' && isAllocationPending(session);
  return isSwitchedToFirstCome ? endRequestPeriod(session) : applyCapacity(session, capacity);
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
  const hasChanged = fieldNames => fieldNames.some(fieldName => fieldName in changes);
  const scheduleChanges = deriveScheduleChanges(session, changes, currentTime);
  const editedSession = { ...session, ...changes, ...scheduleChanges };
  assertRulesValid(editedSession, session.seriesId !== null);
  const timerChanges = hasChanged(TIMER_INPUT_FIELDS)
    ? buildMovedTimerFields(session, editedSession, currentTime)
    : {};

  return addCalendarSequence(session, {
    ...changes,
    ...scheduleChanges,
    ...timerChanges,
    ...('venueId' in changes && { venue: buildVenueSummary(venue) }),
    ...(hasChanged(ATTENDANCE_INPUT_FIELDS) && deriveAttendance({ ...editedSession, ...timerChanges })),
    lastEdits: recordEdits(session, Object.keys(changes), requestId),
  });
}

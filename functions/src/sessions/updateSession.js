import { addLocalDays, countLocalDaysBetween } from '../../domain/index.js';
import { requireManageableSession } from '../access/sessionAccess.js';
import { requireGroupVenue } from '../access/venueAccess.js';
import { addCalendarSequence } from '../database/sessionWrites.js';
import { enqueueEvent } from '../database/transactions.js';
import { commitAttendance } from '../rsvps/commitAttendance.js';
import { buildSessionChanges } from './buildSessionChanges.js';
import { getScheduleKey } from './sessionSchedule.js';
import { readSessionsInScope } from './sessionSeries.js';

/** A later session of a series takes the new wall-clock time and keeps its distance in days from the first. */
function shiftFieldsToSession(fields, firstSession, session) {
  if (fields.localStartDateTime === undefined) {
    return fields;
  }
  const dayOffset = countLocalDaysBetween(firstSession.localStartDateTime, session.localStartDateTime);
  return { ...fields, localStartDateTime: addLocalDays(fields.localStartDateTime, dayOffset) };
}

function enqueueScheduleChange(context, edits) {
  const scheduleEdits = edits
    .map(({ session, changes }) => ({ session, scheduleKey: getScheduleKey({ ...session, ...changes }) }))
    .filter(({ session, scheduleKey }) => scheduleKey !== getScheduleKey(session));
  if (scheduleEdits.length === 0) {
    return;
  }
  enqueueEvent(context, {
    type: 'sessionChanged',
    groupId: scheduleEdits[0].session.groupId,
    actorId: context.callerId,
    changesBySessionId: Object.fromEntries(
      scheduleEdits.map(({ session, scheduleKey }) => [
        session.id,
        {
          scheduleKey,
          previousStart: session.localStartDateTime,
          previousDurationMin: session.durationMin,
          previousVenueName: session.venue.name,
        },
      ]),
    ),
  });
}

export async function updateSession(context, { sessionId, scope, ...fields }) {
  const { callerId, currentTime } = context;
  const firstSession = await requireManageableSession(context, sessionId);
  const venue = fields.venueId && (await requireGroupVenue(context, firstSession.groupId, fields.venueId));
  const sessions = await readSessionsInScope(context, firstSession, scope);

  const edits = sessions
    .map(session => {
      const sessionFields = shiftFieldsToSession(fields, firstSession, session);
      return {
        session,
        changes: buildSessionChanges(session, { fields: sessionFields, venue, currentTime }),
      };
    })
    .filter(({ changes }) => Object.keys(changes).length > 0)
    .map(({ session, changes }) => ({ session, changes: addCalendarSequence(session, changes) }));

  commitAttendance(context, edits, { actorId: callerId });
  enqueueScheduleChange(context, edits);
}

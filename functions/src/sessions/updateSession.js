import { addLocalDays, countLocalDaysBetween } from '../../domain/index.js';
import { readQuery } from '../database/reads.js';
import { enqueueEvent } from '../outbox/enqueueEvent.js';
import { recordPromotions } from '../rsvps/recordPromotions.js';
import { requireGroupVenue } from '../venues/venueAccess.js';
import { buildSessionChanges } from './buildSessionChanges.js';
import { getScheduleKey } from './getScheduleKey.js';
import { requireManageableSession } from './sessionAccess.js';
import { readSessionsInScope } from './sessionSeries.js';
import { writeSessionEdit } from './sessionWrites.js';

/** A later session of a series takes the new wall-clock time and keeps its distance in days from the first. */
function shiftFieldsToSession(fields, firstSession, session) {
  if (fields.localStartDateTime === undefined) {
    return fields;
  }
  const dayOffset = countLocalDaysBetween(firstSession.localStartDateTime, session.localStartDateTime);
  return { ...fields, localStartDateTime: addLocalDays(fields.localStartDateTime, dayOffset) };
}

async function clearOnMyWayOfMovedSessions(context, edits) {
  const sessionIds = edits.filter(({ changes }) => 'startAt' in changes).map(({ session }) => session.id);
  if (sessionIds.length === 0) {
    return;
  }
  const recordsQuery = context.firestore.collection('onMyWay').where('sessionId', 'in', sessionIds);
  const records = await readQuery(context, recordsQuery);
  records.forEach(({ ref }) => context.transaction.delete(ref));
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
    .filter(({ changes }) => Object.keys(changes).length > 0);

  await clearOnMyWayOfMovedSessions(context, edits);
  edits.forEach(({ session, changes }) => writeSessionEdit(context, session, changes));
  recordPromotions(context, edits, callerId);
  enqueueScheduleChange(context, edits);
}

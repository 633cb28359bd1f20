// An edit or an overlapping run can change a session after its query, so each step checks it again.

import { processInTransactions } from '../database/pagination.js';
import { querySessionsDueForCompletion, querySessionsWithDueTimer } from '../database/queries.js';
import { writeSessionRevision } from '../database/sessionWrites.js';
import { readDueAllocation } from '../rsvps/allocation.js';
import { commitAttendance } from '../rsvps/commitAttendance.js';
import { throwIfAnyRejected } from '../utils/batches.js';
import { ACTIONS_BY_TIMER } from './sessionTimers.js';

async function allocateSession(context, session) {
  commitAttendance(context, [{ session, changes: await readDueAllocation(context, session) }]);
}

/** No screen shows the fields that the timers change, so they take no revision. */
function fireDueTimers(context, session) {
  const changes = {};
  for (const [fieldName, runAction] of Object.entries(ACTIONS_BY_TIMER)) {
    if (session[fieldName] && session[fieldName] <= context.currentTime) {
      Object.assign(changes, { [fieldName]: null }, runAction(context, { ...session, ...changes }));
    }
  }
  if (Object.keys(changes).length > 0) {
    context.transaction.update(session.ref, changes);
  }
}

function completeSession(context, session) {
  if (session.status === 'scheduled' && session.endAt <= context.currentTime) {
    writeSessionRevision(context, session, { status: 'completed' });
  }
}

/** Runs every due timer once, however late it is and however many runs overlap. */
export async function runSessionTimers(services) {
  const context = { ...services, currentTime: services.getCurrentTime() };
  const steps = [
    [querySessionsWithDueTimer(context, 'allocateAt'), allocateSession],
    ...Object.keys(ACTIONS_BY_TIMER).map(fieldName => [
      querySessionsWithDueTimer(context, fieldName),
      fireDueTimers,
    ]),
    [querySessionsDueForCompletion(context), completeSession],
  ];
  // One step after another, so that a session with several due timers does not contend with itself.
  const results = [];
  for (const [query, processSession] of steps) {
    results.push(...(await Promise.allSettled([processInTransactions(services, query, processSession)])));
  }
  throwIfAnyRejected(results);
}

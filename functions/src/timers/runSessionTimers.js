import { processInTransactions } from '../database/pagination.js';
import { querySessionsDueForCompletion, querySessionsWithDueTimer } from '../database/queries.js';
import { readDueAllocation } from '../rsvps/allocation.js';
import { commitAttendance } from '../rsvps/commitAttendance.js';
import { throwIfAnyRejected } from '../utils/batches.js';
import { ACTIONS_BY_TIMER } from './sessionTimers.js';

/** Runs everything that is due for one session. An edit or an overlapping run can have left nothing. */
async function advanceSession(context, storedSession) {
  const { transaction, currentTime } = context;
  const allocation = await readDueAllocation(context, storedSession);
  const hasEnded = storedSession.status === 'scheduled' && storedSession.endAt <= currentTime;
  const changes = { ...allocation, ...(hasEnded && { status: 'completed' }) };
  const [session] = commitAttendance(context, [{ session: storedSession, changes }]);

  // No screen shows these fields, so they take no revision.
  const timerChanges = {};
  for (const [fieldName, runAction] of Object.entries(ACTIONS_BY_TIMER)) {
    if (session[fieldName] && session[fieldName] <= currentTime) {
      Object.assign(timerChanges, { [fieldName]: null }, runAction(context, { ...session, ...timerChanges }));
    }
  }
  if (Object.keys(timerChanges).length > 0) {
    transaction.update(session.ref, timerChanges);
  }
}

/** Runs every due timer once, however late it is and however many runs overlap. */
export async function runSessionTimers(services) {
  const context = { ...services, currentTime: services.getCurrentTime() };
  const queries = [
    ...['allocateAt', ...Object.keys(ACTIONS_BY_TIMER)].map(fieldName =>
      querySessionsWithDueTimer(context, fieldName),
    ),
    querySessionsDueForCompletion(context),
  ];
  // One query after another, so that a session with several due timers does not contend with itself.
  const results = [];
  for (const query of queries) {
    results.push(...(await Promise.allSettled([processInTransactions(services, query, advanceSession)])));
  }
  throwIfAnyRejected(results);
}

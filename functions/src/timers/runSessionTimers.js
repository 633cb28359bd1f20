import { processInTransactions } from '../database/pagination.js';
import { querySessionsDueForCompletion, querySessionsWithDueTimer } from '../database/queries.js';
import { writeSessionRevision } from '../database/sessionWrites.js';
import { enqueueEvent } from '../database/transactions.js';
import { throwIfAnyRejected } from '../utils/batches.js';

function enqueueReminder(context, session) {
  const eventFields = { groupId: session.groupId, sessionId: session.id, startAt: new Date(session.startAt) };
  enqueueEvent(context, { type: 'sessionReminder', ...eventFields, isForWaitlist: false });
  if (session.waitlistedUserIds.length > 0) {
    enqueueEvent(context, { type: 'sessionReminder', ...eventFields, isForWaitlist: true });
  }
}

function enqueueInvitation(context, { id: sessionId, groupId }) {
  enqueueEvent(context, { type: 'sessionInvitation', groupId, sessionId });
}

/** A timer is a session field that holds an instant or null. Its action runs in the transaction that clears it. */
const ACTIONS_BY_TIMER = { inviteAt: enqueueInvitation, remindAt: enqueueReminder };

function fireTimer(context, session, fieldName) {
  if (session[fieldName] !== null && session[fieldName] <= context.currentTime) {
    context.transaction.update(session.ref, { [fieldName]: null });
    ACTIONS_BY_TIMER[fieldName](context, session);
  }
}

function completeSession(context, session) {
  if (session.status === 'scheduled' && session.endAt <= context.currentTime) {
    writeSessionRevision(context, session, { status: 'completed' });
  }
}

/** Runs every due timer once, however late it is and however many runs overlap. */
export async function runSessionTimers(services) {
  const clock = { ...services, currentTime: services.getCurrentTime() };
  const results = await Promise.allSettled([
    ...Object.keys(ACTIONS_BY_TIMER).map(fieldName =>
      processInTransactions(services, querySessionsWithDueTimer(clock, fieldName), (context, session) =>
        fireTimer(context, session, fieldName),
      ),
    ),
    processInTransactions(services, querySessionsDueForCompletion(clock), completeSession),
  ]);
  throwIfAnyRejected(results);
}

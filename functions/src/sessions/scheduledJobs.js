import { processDocuments } from '../database/pagination.js';
import { querySessionsDueForCompletion, querySessionsDueForReminder } from '../database/queries.js';
import { readDocument } from '../database/reads.js';
import { writeSessionRevision } from '../database/sessionWrites.js';
import { enqueueEvent, runTransaction } from '../database/transactions.js';

/**
 * Calls `processSession(context, session)` in one transaction per result of `buildQuery(context)`.
 * An edit or an overlapping run can change a session after the query, so the callback must check it again.
 */
function processDueSessions(services, buildQuery, processSession) {
  const query = buildQuery({ ...services, currentTime: services.getCurrentTime() });
  return processDocuments(query, ({ ref }) =>
    runTransaction(services, async context => {
      const session = await readDocument(context, ref);
      if (session !== null) {
        processSession(context, session);
      }
    }),
  );
}

function enqueueReminder(context, session) {
  if (session.remindAt === null || session.remindAt > context.currentTime) {
    return;
  }
  context.transaction.update(session.ref, { remindAt: null });

  const eventFields = { groupId: session.groupId, sessionId: session.id, startAt: new Date(session.startAt) };
  enqueueEvent(context, { type: 'sessionReminder', ...eventFields, isForWaitlist: false });
  if (session.waitlistedUserIds.length > 0) {
    enqueueEvent(context, { type: 'sessionReminder', ...eventFields, isForWaitlist: true });
  }
}

export function sendDueReminders(services) {
  return processDueSessions(services, querySessionsDueForReminder, enqueueReminder);
}

function completeSession(context, session) {
  if (session.status === 'scheduled' && session.endAt <= context.currentTime) {
    writeSessionRevision(context, session, { status: 'completed' });
  }
}

export function completeEndedSessions(services) {
  return processDueSessions(services, querySessionsDueForCompletion, completeSession);
}

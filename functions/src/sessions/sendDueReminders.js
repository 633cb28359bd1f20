import { querySessionsDueForReminder } from '../database/queries.js';
import { enqueueEvent } from '../outbox/enqueueEvent.js';
import { processDueSessions } from './processDueSessions.js';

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

import { enqueueEvent } from '../outbox/enqueueEvent.js';
import { requireManageableSession } from './sessionAccess.js';
import { readSessionsInScope } from './sessionSeries.js';
import { writeSessionEdit } from './sessionWrites.js';

export async function cancelSession(context, { sessionId, cancelReason, scope }) {
  const firstSession = await requireManageableSession(context, sessionId);
  const sessions = await readSessionsInScope(context, firstSession, scope);

  for (const session of sessions) {
    writeSessionEdit(context, session, { status: 'cancelled', cancelReason, remindAt: null });
  }
  enqueueEvent(context, {
    type: 'sessionCancelled',
    groupId: firstSession.groupId,
    sessionIds: sessions.map(({ id }) => id),
    actorId: context.callerId,
  });
}

import { requireManageableSession } from '../access/sessionAccess.js';
import { addCalendarSequence, writeSessionRevision } from '../database/sessionWrites.js';
import { enqueueEvent } from '../database/transactions.js';
import { readSessionsInScope } from './sessionSeries.js';

export async function cancelSession(context, { sessionId, cancelReason, scope }) {
  const { session: firstSession } = await requireManageableSession(context, sessionId);
  const plan = await readSessionsInScope(context, firstSession, { scope });
  const sessions = plan.map(({ session }) => session);

  for (const session of sessions) {
    const changes = addCalendarSequence(session, {
      status: 'cancelled',
      cancelReason,
      remindAt: null,
      inviteAt: null,
    });
    writeSessionRevision(context, session, changes);
  }
  enqueueEvent(context, {
    type: 'sessionCancelled',
    groupId: firstSession.groupId,
    sessionIds: sessions.map(({ id }) => id),
    actorId: context.callerId,
  });
}

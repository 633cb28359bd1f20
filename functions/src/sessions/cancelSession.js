import { requireManageableSession } from '../access/sessionAccess.js';
import { addCalendarSequence, writeSessionRevision } from '../database/sessionWrites.js';
import { enqueueEvent } from '../database/transactions.js';
import { readSessionsInScope } from './sessionSeries.js';

const CLEARED_TIMERS = {
  remindAt: null,
  inviteAt: null,
  chaseAt: null,
  allocateAt: null,
  minimumCheckAt: null,
};

export async function cancelSession(context, { sessionId, cancelReason, scope }) {
  const { session: firstSession } = await requireManageableSession(context, sessionId);
  const plan = await readSessionsInScope(context, firstSession, { scope });
  const sessions = plan.map(({ session }) => session);

  for (const session of sessions) {
    const changes = addCalendarSequence(session, {
      ...CLEARED_TIMERS,
      // The series goes on when only one week is cancelled.
      ...(scope === 'following' && { renewalAt: null }),
      status: 'cancelled',
      cancelReason,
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

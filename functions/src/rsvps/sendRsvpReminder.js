import { isRsvpReminderAllowed, RSVP_REMINDER_INTERVAL_MS } from '../../domain/index.js';
import { createRejection } from '../callables/createRejection.js';
import { enqueueEvent } from '../outbox/enqueueEvent.js';
import { requireManageableSession } from '../sessions/sessionAccess.js';
import { writeSessionRevision } from '../sessions/sessionWrites.js';
import { readNonRespondentIds } from './readNonRespondentIds.js';

export async function sendRsvpReminder(context, { sessionId }) {
  const { callerId, currentTime } = context;
  const session = await requireManageableSession(context, sessionId);
  if (!isRsvpReminderAllowed(session, currentTime)) {
    const message = `lastRsvpReminderAt is less than ${RSVP_REMINDER_INTERVAL_MS} ms ago`;
    throw createRejection('rsvp-reminder-cooldown', message);
  }

  const nonRespondentIds = await readNonRespondentIds(context, session);
  const recipientCount = nonRespondentIds.filter(userId => userId !== callerId).length;
  if (recipientCount === 0) {
    throw createRejection('rsvp-reminder-no-recipients', `every other member answered session ${sessionId}`);
  }

  writeSessionRevision(context, session, { lastRsvpReminderAt: new Date(currentTime) });
  enqueueEvent(context, { type: 'rsvpReminder', groupId: session.groupId, sessionId, actorId: callerId });
  return { recipientCount };
}

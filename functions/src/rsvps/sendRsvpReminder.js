import { areSignUpsOpen, isRsvpReminderAllowed, RSVP_REMINDER_INTERVAL_MS } from '../../domain/index.js';
import { readNonRespondentIds } from '../access/membershipReads.js';
import { createSignUpsClosedRejection, requireManageableSession } from '../access/sessionAccess.js';
import { createRejection } from '../callables/createRejection.js';
import { writeSessionRevision } from '../database/sessionWrites.js';
import { enqueueEvent } from '../database/transactions.js';

export async function sendRsvpReminder(context, { sessionId }) {
  const { callerId, currentTime } = context;
  const { session } = await requireManageableSession(context, sessionId);
  if (!areSignUpsOpen(session, currentTime)) {
    throw createSignUpsClosedRejection(session);
  }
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

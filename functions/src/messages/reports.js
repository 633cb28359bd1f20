import { DAY_MS, formatGuestName, getGuests, MAX_REPORTS_PER_DAY } from '../../domain/index.js';
import { requireGroupMember } from '../access/groupAccess.js';
import { readMembership } from '../access/membershipReads.js';
import { requireSession } from '../access/sessionAccess.js';
import { createRejection } from '../callables/createRejection.js';
import { recordAttempt, requireRateLimit } from '../callables/rateLimits.js';
import { withoutTransaction } from '../database/reads.js';
import { getRateLimitRef } from '../database/references.js';
import { enqueueEvent } from '../database/transactions.js';
import { renderEmail } from '../email/renderEmail.js';
import { sendEventEmails } from '../email/sendEventEmails.js';
import { formatCourtDateTime, formatVenue } from '../sessions/sessionFormatting.js';
import { requireMessage } from './sessionMessages.js';

/** Each returns `{ groupId, userId, text }`: whose content it is, and a copy that outlasts its deletion. */
const TARGET_READERS = {
  async message(context, { targetId }) {
    const { groupId, authorId, text } = await requireMessage(context, targetId);
    return { groupId, userId: authorId, text };
  },
  async session(context, { targetId }) {
    const session = await requireSession(context, targetId);
    const text = [
      formatCourtDateTime(session.localStartDateTime),
      formatVenue(session.venue),
      session.note,
      session.cancelReason,
      ...getGuests(session).map(formatGuestName),
    ];
    return { groupId: session.groupId, userId: session.proposerId, text: text.filter(Boolean).join('\n') };
  },
  async user(context, { groupId, targetId }) {
    const membership = await readMembership(context, groupId, targetId);
    if (membership === null) {
      throw createRejection('member-not-found', `user ${targetId} has no membership of group ${groupId}`);
    }
    return { groupId, userId: targetId, text: membership.displayName };
  },
};

export async function reportContent(context, { groupId, targetType, targetId, reason }) {
  const { caller } = context;
  const { group } = await requireGroupMember(context, groupId);
  const target = await TARGET_READERS[targetType](withoutTransaction(context), { groupId, targetId });
  if (target.groupId !== groupId) {
    throw createRejection(
      'not-group-member',
      `${targetType} ${targetId} does not belong to group ${groupId}`,
    );
  }
  const rateLimit = await requireRateLimit(context, {
    ref: getRateLimitRef(context, ['report', caller.id]),
    owner: { userId: caller.id },
    maxCount: MAX_REPORTS_PER_DAY,
    windowMs: DAY_MS,
    errorCode: 'report-limit',
  });

  recordAttempt(context, rateLimit);
  enqueueEvent(context, {
    type: 'contentReported',
    groupId,
    targetType,
    paragraphs: [
      `Group: ${group.name} (${groupId})\nReported ${targetType}: ${targetId}\nResponsible user: ${target.userId}`,
      `Reported by: ${caller.displayName}, ${caller.email} (${caller.id})`,
      `Reason:\n${reason || 'None given'}`,
      `Content:\n${target.text}`,
    ],
  });
}

export function deliverReport(context, event) {
  const subject = `Courtfolk report: a ${event.targetType}`;
  return sendEventEmails(context, {
    event,
    recipients: [{ id: 'support', email: context.getSupportEmailAddress() }],
    renderMessage: () => renderEmail(context, { subject, heading: subject, paragraphs: event.paragraphs }),
  });
}

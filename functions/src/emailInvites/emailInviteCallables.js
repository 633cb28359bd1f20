// An `emailInvites` document looks the same for every address. Whether its email is sent, and whether its link
// works, depends on documents that the sender cannot read.

import {
  DAY_MS,
  emailSchema,
  INVITE_LIFETIME_MS,
  MAX_ADDRESSES_PER_EMAIL_INVITE,
  MAX_EMAIL_INVITES_PER_ADMIN_PER_DAY,
  normalizeEmail,
} from '../../domain/index.js';
import { requireGroupAdmin, requireGroupMember } from '../access/groupAccess.js';
import { createRejection } from '../callables/createRejection.js';
import { recordAttempt, requireRateLimit } from '../callables/rateLimits.js';
import { readDocument, readDocuments } from '../database/reads.js';
import {
  deriveDocumentId,
  getEmailInviteRecipientRef,
  getEmailInviteRef,
  getRateLimitRef,
} from '../database/references.js';
import { enqueueEvent } from '../database/transactions.js';

function parseAddresses(emailAddresses) {
  const validAddresses = emailAddresses.filter(text => emailSchema.isValidSync(text));
  const emails = [...new Set(validAddresses.map(normalizeEmail))];
  if (emails.length === 0 || emails.length > MAX_ADDRESSES_PER_EMAIL_INVITE) {
    const message = `emailAddresses must hold 1-${MAX_ADDRESSES_PER_EMAIL_INVITE} valid addresses, holds ${emails.length}`;
    throw createRejection('invalid-email-list', message);
  }
  return emails;
}

function requireInviteLimits(context, addedCount) {
  const { callerId } = context;
  const options = { addedCount, windowMs: DAY_MS };
  return Promise.all([
    requireRateLimit(context, {
      ...options,
      ref: getRateLimitRef(context, ['emailInvites', callerId]),
      owner: { userId: callerId },
      maxCount: MAX_EMAIL_INVITES_PER_ADMIN_PER_DAY,
      errorCode: 'email-invite-limit',
    }),
    requireRateLimit(context, {
      ...options,
      ref: getRateLimitRef(context, ['emailInvites']),
      maxCount: context.getMaxEmailInvitesPerDay(),
      errorCode: 'email-invite-total-limit',
    }),
  ]);
}

/** An address that the group emailed in the last 24 hours gets no second email, and keeps its expiry. */
export async function sendEmailInvites(context, { groupId, emailAddresses }) {
  const { transaction, caller, currentTime } = context;
  await requireGroupAdmin(context, groupId);
  const emails = parseAddresses(emailAddresses);
  const recipientRefs = emails.map(email => getEmailInviteRecipientRef(context, groupId, email));
  const recipients = await readDocuments(context, recipientRefs);
  const rateLimits = await requireInviteLimits(context, emails.length);

  const inviteIds = [];
  emails.forEach((email, index) => {
    const isDue = currentTime >= (recipients[index]?.sentAt ?? 0) + DAY_MS;
    const sentAt = isDue ? currentTime : recipients[index].sentAt;
    const expiresAt = new Date(sentAt + INVITE_LIFETIME_MS);
    const inviteRef = getEmailInviteRef(context, deriveDocumentId(groupId, caller.id, email));
    transaction.set(inviteRef, {
      groupId,
      userId: caller.id,
      email,
      status: 'open',
      sentAt: new Date(sentAt),
      expiresAt,
    });
    if (isDue) {
      transaction.set(
        recipientRefs[index],
        { groupId, sentAt: new Date(sentAt), expiresAt },
        { merge: true },
      );
      inviteIds.push(inviteRef.id);
    }
  });
  rateLimits.forEach(rateLimit => recordAttempt(context, rateLimit));
  enqueueEvent(context, { type: 'emailInvitesCreated', groupId, inviteIds });
  return { addressCount: emails.length };
}

export async function withdrawEmailInvite(context, { groupId, inviteId }) {
  await requireGroupMember(context, groupId);
  const invite = await readDocument(context, getEmailInviteRef(context, inviteId));
  if (invite?.userId !== context.callerId || invite.groupId !== groupId || invite.status !== 'open') {
    throw createRejection(
      'email-invite-not-found',
      `caller has no open invitation ${inviteId} in group ${groupId}`,
    );
  }
  context.transaction.delete(invite.ref);
}

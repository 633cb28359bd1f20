import { FieldValue } from 'firebase-admin/firestore';

import { isGroupAvailable } from '../access/groupAccess.js';
import { readMembership } from '../access/membershipReads.js';
import { createProfile, readUserByEmail } from '../auth/findOrCreateUser.js';
import { createRejection } from '../callables/createRejection.js';
import { readDocument, readDocuments } from '../database/reads.js';
import { getEmailInviteRecipientRef, getEmailInviteRef, getGroupRef } from '../database/references.js';
import { enqueueEvent } from '../database/transactions.js';
import { createActiveMembership } from '../members/joinRequests.js';
import { enforceGroupLimit, enforceMemberLimit } from '../members/membershipLimits.js';

/** Returns `{ invite, group, recipient }` for the claims of a join link, or rejects if that link no longer works. */
export async function requireOpenEmailInvite(context, { inviteId, sentAt }) {
  const invite = await readDocument(context, getEmailInviteRef(context, inviteId));
  if (invite?.status !== 'open') {
    throw createRejection(invite ? 'used-link' : 'withdrawn-link', `invitation ${inviteId} is not open`);
  }
  const [group, recipient] = await readDocuments(context, [
    getGroupRef(context, invite.groupId),
    getEmailInviteRecipientRef(context, invite.groupId, invite.email),
  ]);
  if (!isGroupAvailable(group) || recipient?.lastVoidedSentAt >= sentAt) {
    throw createRejection('withdrawn-link', `invitation ${inviteId} is void`);
  }
  return { invite, group, recipient };
}

/** An existing account keeps its name and settings. */
function saveProfile(context, { email, user, displayName, termsVersion }) {
  if (user === null) {
    return createProfile(context, email, { displayName, termsVersionAccepted: termsVersion });
  }
  const fields = {
    displayName: user.displayName || displayName,
    termsVersionAccepted: Math.max(user.termsVersionAccepted, termsVersion),
  };
  context.transaction.update(user.ref, fields);
  return { ...user, ...fields };
}

/**
 * Makes the invited address an active member, creating its account if it has none. Returns `{ groupId, userId }`,
 * also for a repetition of the `requestId` that accepted it.
 */
export async function acceptEmailInvite(context, claims, { requestId, displayName, termsVersion }) {
  const { transaction } = context;
  const storedInvite = await readDocument(context, getEmailInviteRef(context, claims.inviteId));
  if (storedInvite?.acceptRequestId === requestId) {
    return { groupId: storedInvite.groupId, userId: storedInvite.userId };
  }

  const { invite, group, recipient } = await requireOpenEmailInvite(context, claims);
  const user = await readUserByEmail(context, invite.email);
  const membership = user && (await readMembership(context, group.id, user.id));
  const isMember = membership?.status === 'active';
  if (!isMember) {
    enforceMemberLimit(group, 1);
  }
  if (user && !isMember && membership?.status !== 'pending') {
    await enforceGroupLimit({ ...context, caller: user });
  }

  const caller = saveProfile(context, { email: invite.email, user, displayName, termsVersion });
  if (!isMember) {
    createActiveMembership({ ...context, caller }, group, 'member');
    transaction.update(group.ref, { memberCount: group.memberCount + 1 });
    enqueueEvent(context, { type: 'emailInviteAccepted', groupId: group.id, actorId: caller.id });
  }
  // Inviting the address again reopens this document, which must not revive the used link.
  transaction.update(recipient.ref, { lastVoidedSentAt: new Date(recipient.sentAt) });
  // The new member becomes the owner, so that deleting their account deletes the document.
  transaction.update(invite.ref, {
    status: 'accepted',
    email: FieldValue.delete(),
    acceptRequestId: requestId,
    userId: caller.id,
  });
  return { groupId: group.id, userId: caller.id };
}

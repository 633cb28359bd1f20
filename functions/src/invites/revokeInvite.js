import { createRejection } from '../callables/createRejection.js';
import { readDocument } from '../database/reads.js';
import { getInviteRef } from '../database/references.js';
import { requireGroupAdmin } from '../groups/groupAccess.js';
import { readMembership } from '../members/membershipReads.js';

export async function revokeInvite(context, { code }) {
  const invite = await readDocument(context, getInviteRef(context, code));
  const membership = invite && (await readMembership(context, invite.groupId, context.callerId));
  // A non-member cannot tell whether a code exists, which would bypass redeemInvite's attempt limit.
  if (membership?.status !== 'active') {
    throw createRejection('invite-not-found', `invite ${code} does not exist in any of the caller's groups`);
  }
  await requireGroupAdmin(context, invite.groupId);
  context.transaction.update(invite.ref, { revoked: true });
}

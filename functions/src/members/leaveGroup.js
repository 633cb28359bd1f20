import { assertGroupMember, readGroupAccess } from '../groups/groupAccess.js';
import { endMembership } from './endMembership.js';

/** Ends the caller's membership, or withdraws their pending request. */
export async function leaveGroup(context, { groupId }) {
  const { group, membership } = await readGroupAccess(context, groupId);
  if (membership?.status === 'pending') {
    context.transaction.delete(membership.ref);
    return;
  }
  assertGroupMember({ group, membership }, groupId);
  await endMembership(context, membership);
}

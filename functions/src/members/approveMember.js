import { requireGroupAdmin } from '../groups/groupAccess.js';
import { activateMemberships } from './activateMemberships.js';
import { assertJoinRequestPending, readMembership } from './membershipReads.js';

/** Approving an active member succeeds and changes nothing, so two admins can approve the same request. */
export async function approveMember(context, { groupId, userId }) {
  const { group } = await requireGroupAdmin(context, groupId);
  const membership = await readMembership(context, groupId, userId);
  if (membership?.status === 'active') {
    return;
  }
  assertJoinRequestPending(membership, userId);
  activateMemberships(context, group, [membership]);
}

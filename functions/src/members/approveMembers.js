import { requireGroupAdmin } from '../groups/groupAccess.js';
import { activateMemberships } from './activateMemberships.js';
import { readMemberships } from './membershipReads.js';

/** Skips the `userIds` whose request is no longer pending. */
export async function approveMembers(context, { groupId, userIds }) {
  const { group } = await requireGroupAdmin(context, groupId);
  const memberships = await readMemberships(context, groupId, userIds);
  const joinRequests = memberships.filter(({ status }) => status === 'pending');
  if (joinRequests.length > 0) {
    activateMemberships(context, group, joinRequests);
  }
  return { approvedCount: joinRequests.length };
}

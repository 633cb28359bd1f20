import { requireGroupAdmin } from '../groups/groupAccess.js';
import { endMembership } from './endMembership.js';
import { requireActiveMembership } from './membershipReads.js';

export async function removeMember(context, { groupId, userId }) {
  await requireGroupAdmin(context, groupId);
  const membership = await requireActiveMembership(context, groupId, userId);
  await endMembership(context, membership);
}

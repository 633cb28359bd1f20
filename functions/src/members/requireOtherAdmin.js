import { createRejection } from '../callables/createRejection.js';
import { readDocument } from '../database/reads.js';
import { getGroupRef } from '../database/references.js';
import { isGroupAvailable } from '../groups/groupAccess.js';
import { readAdminIds } from './memberIds.js';

async function isLastAdmin(context, { groupId, role }) {
  if (role !== 'admin') {
    return false;
  }
  const [group, adminIds] = await Promise.all([
    readDocument(context, getGroupRef(context, groupId)),
    readAdminIds(context, groupId),
  ]);
  return isGroupAvailable(group) && adminIds.length === 1;
}

/**
 * Rejects if any of the active `memberships` is its group's only admin. The transaction reads the other
 * admins' memberships, so it conflicts with a concurrent one that demotes or removes them.
 */
export async function requireOtherAdmin(context, memberships) {
  const lastAdminFlags = await Promise.all(memberships.map(membership => isLastAdmin(context, membership)));
  const groupIds = memberships
    .filter((membership, index) => lastAdminFlags[index])
    .map(({ groupId }) => groupId);
  if (groupIds.length > 0) {
    throw createRejection('last-admin', `groups [${groupIds.join(', ')}] would have no admin`, { groupIds });
  }
}

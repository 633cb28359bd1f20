import { isGroupAvailable, requireGroupAdmin } from '../access/groupAccess.js';
import { requireActiveMembership } from '../access/membershipReads.js';
import { createRejection } from '../callables/createRejection.js';
import { MAX_IN_FILTER_VALUES, queryAdminMemberships } from '../database/queries.js';
import { readDocuments, readQuery } from '../database/reads.js';
import { getGroupRef } from '../database/references.js';
import { enqueueEvent } from '../database/transactions.js';
import { writeRosterEntries } from '../database/writeRosterEntries.js';
import { splitIntoChunks } from '../utils/batches.js';

/** Returns the `groupIds` whose group is available and has exactly one admin. */
async function filterSingleAdminGroupIds(context, groupIds) {
  const groupRefs = groupIds.map(groupId => getGroupRef(context, groupId));
  const [groups, ...adminLists] = await Promise.all([
    readDocuments(context, groupRefs),
    ...splitIntoChunks(groupIds, MAX_IN_FILTER_VALUES).map(chunk =>
      readQuery(context, queryAdminMemberships(context, chunk)),
    ),
  ]);
  const admins = adminLists.flat();
  const countAdmins = group => admins.filter(({ groupId }) => groupId === group.id).length;
  return groups.filter(group => isGroupAvailable(group) && countAdmins(group) === 1).map(({ id }) => id);
}

/**
 * Rejects if any of the active `memberships` is its group's only admin. The transaction reads the other
 * admins' memberships, so it conflicts with a concurrent one that demotes or removes them.
 */
export async function requireOtherAdmin(context, memberships) {
  const adminGroupIds = memberships.filter(({ role }) => role === 'admin').map(({ groupId }) => groupId);
  const groupIds = await filterSingleAdminGroupIds(context, adminGroupIds);
  if (groupIds.length > 0) {
    throw createRejection('last-admin', `groups [${groupIds.join(', ')}] would have no admin`, { groupIds });
  }
}

export async function setMemberRole(context, { groupId, userId, role }) {
  await requireGroupAdmin(context, groupId);
  const membership = await requireActiveMembership(context, groupId, userId);
  if (membership.role === role) {
    return;
  }
  await requireOtherAdmin(context, [membership]);

  context.transaction.update(membership.ref, { role });
  writeRosterEntries(context, groupId, [{ ...membership, role }]);
  if (role === 'admin') {
    enqueueEvent(context, { type: 'adminPromoted', groupId, userId });
  }
}

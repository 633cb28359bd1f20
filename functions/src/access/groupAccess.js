import { createRejection } from '../callables/createRejection.js';
import { readDocuments } from '../database/reads.js';
import { getGroupRef, getMembershipRef } from '../database/references.js';

export function isGroupAvailable(group) {
  return group !== null && group.deletedAt === null;
}

export function assertGroupMember({ group, membership }, groupId) {
  if (!isGroupAvailable(group)) {
    throw createRejection('group-not-found', `group ${groupId} does not exist`);
  }
  if (membership?.status !== 'active') {
    throw createRejection('not-group-member', `caller is not an active member of group ${groupId}`);
  }
}

/** Returns the group and the caller's membership. Either is null if its document is missing. */
export async function readGroupAccess(context, groupId) {
  const [group, membership] = await readDocuments(context, [
    getGroupRef(context, groupId),
    getMembershipRef(context, groupId, context.callerId),
  ]);
  return { group, membership };
}

export async function requireGroupMember(context, groupId) {
  const access = await readGroupAccess(context, groupId);
  assertGroupMember(access, groupId);
  return access;
}

export async function requireGroupAdmin(context, groupId) {
  const access = await requireGroupMember(context, groupId);
  if (access.membership.role !== 'admin') {
    throw createRejection('not-group-admin', `caller is not an admin of group ${groupId}`);
  }
  return access;
}

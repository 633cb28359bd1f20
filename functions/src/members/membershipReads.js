import { createRejection } from '../callables/createRejection.js';
import { readDocument, readDocuments } from '../database/reads.js';
import { getMembershipRef } from '../database/references.js';

export function readMembership(context, groupId, userId) {
  return readDocument(context, getMembershipRef(context, groupId, userId));
}

/** Returns the memberships that exist, one per distinct id in `userIds`. */
export async function readMemberships(context, groupId, userIds) {
  const refs = Array.from(new Set(userIds), userId => getMembershipRef(context, groupId, userId));
  const memberships = await readDocuments(context, refs);
  return memberships.filter(Boolean);
}

export async function requireActiveMembership(context, groupId, userId) {
  const membership = await readMembership(context, groupId, userId);
  if (membership?.status !== 'active') {
    throw createRejection('member-not-found', `user ${userId} is not an active member of group ${groupId}`);
  }
  return membership;
}

export function assertJoinRequestPending(membership, userId) {
  if (membership?.status !== 'pending') {
    throw createRejection('join-request-not-found', `user ${userId} has no pending membership`);
  }
}

import { FieldValue } from 'firebase-admin/firestore';

import { requireGroupAdmin } from '../access/groupAccess.js';
import { readMembership, readMemberships } from '../access/membershipReads.js';
import { createRejection } from '../callables/createRejection.js';
import { getMembershipRef } from '../database/references.js';
import { enqueueEvent } from '../database/transactions.js';
import { writeRosterEntries } from '../database/writeRosterEntries.js';
import { enforceMemberLimit } from './membershipLimits.js';

/** Returns the fields of the caller's pending membership of `group`. */
export function buildJoinRequest({ caller, currentTime }, group) {
  return {
    groupId: group.id,
    groupName: group.name,
    userId: caller.id,
    displayName: caller.displayName,
    role: 'member',
    status: 'pending',
    requestedAt: new Date(currentTime),
    joinedAt: null,
  };
}

/** Makes the caller an active member of `group` without a request. The group's `memberCount` is not changed. */
export function createActiveMembership(context, group, role) {
  const membership = {
    ...buildJoinRequest(context, group),
    role,
    status: 'active',
    joinedAt: new Date(context.currentTime),
  };
  context.transaction.set(getMembershipRef(context, group.id, membership.userId), membership);
  writeRosterEntries(context, group.id, [membership]);
}

function assertJoinRequestPending(membership, userId) {
  if (membership?.status !== 'pending') {
    throw createRejection('join-request-not-found', `user ${userId} has no pending membership`);
  }
}

/** Approves all of the pending `memberships`, or none if they exceed the member limit. */
function activateMemberships(context, group, memberships) {
  const { transaction, currentTime } = context;
  enforceMemberLimit(group, memberships.length);

  const changes = { status: 'active', joinedAt: new Date(currentTime), wasRemoved: FieldValue.delete() };
  memberships.forEach(({ ref }) => transaction.update(ref, changes));
  writeRosterEntries(
    context,
    group.id,
    memberships.map(membership => ({ ...membership, ...changes })),
  );
  transaction.update(group.ref, { memberCount: group.memberCount + memberships.length });
  enqueueEvent(context, {
    type: 'joinApproved',
    groupId: group.id,
    recipientIds: memberships.map(({ userId }) => userId),
  });
}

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

/** Skips the `userIds` whose request is no longer pending, or who were removed from the group before. */
export async function approveMembers(context, { groupId, userIds }) {
  const { group } = await requireGroupAdmin(context, groupId);
  const memberships = await readMemberships(context, groupId, userIds);
  const joinRequests = memberships.filter(({ status, wasRemoved }) => status === 'pending' && !wasRemoved);
  if (joinRequests.length > 0) {
    activateMemberships(context, group, joinRequests);
  }
  return { approvedCount: joinRequests.length };
}

/** A user who was removed before returns to that state, so that their next request is marked too. */
export function closeJoinRequest({ transaction }, { ref, wasRemoved }) {
  if (wasRemoved) {
    transaction.update(ref, { status: 'removed', removalReason: 'removed' });
  } else {
    transaction.delete(ref);
  }
}

export async function declineMember(context, { groupId, userId }) {
  await requireGroupAdmin(context, groupId);
  const membership = await readMembership(context, groupId, userId);
  assertJoinRequestPending(membership, userId);

  closeJoinRequest(context, membership);
  enqueueEvent(context, { type: 'joinDeclined', groupId, userId });
}

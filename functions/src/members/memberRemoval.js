import { FieldValue } from 'firebase-admin/firestore';

import { getRespondentIds } from '../../domain/index.js';
import { assertGroupMember, readGroupAccess, requireGroupAdmin } from '../access/groupAccess.js';
import { readMembership, requireActiveMembership } from '../access/membershipReads.js';
import { getCollection } from '../database/collections.js';
import { deleteDocuments, processDocuments } from '../database/pagination.js';
import { queryActiveInvites, queryUnendedSessions } from '../database/queries.js';
import { readQuery } from '../database/reads.js';
import { getGroupRef, getUserRef } from '../database/references.js';
import { enqueueEvent } from '../database/transactions.js';
import { removeFormerMemberRsvp } from '../rsvps/removeFormerMemberRsvp.js';
import { requireOtherAdmin } from './adminRoles.js';

async function readOwnInvites(context, { groupId, userId }) {
  const invites = await readQuery(context, queryActiveInvites(context, groupId));
  return invites.filter(({ createdBy }) => createdBy === userId);
}

/** Ends active `memberships` and revokes the invite codes that their users created. */
export async function deactivateMemberships(context, memberships, removalReason) {
  const { transaction } = context;
  await requireOtherAdmin(context, memberships);
  const invites = await Promise.all(memberships.map(membership => readOwnInvites(context, membership)));

  invites.flat().forEach(({ ref }) => transaction.update(ref, { revoked: true }));
  for (const { ref, groupId } of memberships) {
    transaction.update(ref, { status: 'removed', role: 'member', removalReason });
    transaction.update(getGroupRef(context, groupId), { memberCount: FieldValue.increment(-1) });
  }
}

/** Revokes an active member's access at once. cleanUpRemovedMember deletes their RSVPs and notifications. */
async function endMembership(context, membership) {
  const { groupId, userId } = membership;
  await deactivateMemberships(context, [membership], userId === context.callerId ? 'left' : 'removed');
  enqueueEvent(context, { type: 'memberRemoved', groupId, userId, actorId: context.callerId });
}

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

export async function removeMember(context, { groupId, userId }) {
  await requireGroupAdmin(context, groupId);
  const membership = await requireActiveMembership(context, groupId, userId);
  await endMembership(context, membership);
}

export async function cleanUpRemovedMember(context, { id: eventId, groupId, userId, createdAt }) {
  const membership = await readMembership(context, groupId, userId);
  if (membership?.status === 'active') {
    return;
  }

  // The sessions that had not ended at the removal, however late this runs.
  const sessionsQuery = queryUnendedSessions({ ...context, currentTime: createdAt }, groupId);
  await processDocuments(sessionsQuery, async session => {
    if (getRespondentIds(session).includes(userId)) {
      await removeFormerMemberRsvp(context, { groupId, sessionId: session.id, userId });
    }
  });

  // On a retry, this event's own notification can already exist.
  const notifications = getCollection(getUserRef(context, userId), 'notifications');
  await deleteDocuments(notifications.where('groupId', '==', groupId), { excludedId: eventId });
}

import { FieldValue } from 'firebase-admin/firestore';

import { assertGroupMember, readGroupAccess, requireGroupAdmin } from '../access/groupAccess.js';
import { readMembership, requireActiveMembership } from '../access/membershipReads.js';
import { getCollection } from '../database/collections.js';
import { deleteDocuments } from '../database/pagination.js';
import { queryActiveInvites, queryUnendedSessions } from '../database/queries.js';
import { readDocument, readDocuments, readQuery } from '../database/reads.js';
import { getEmailInviteRecipientRef, getGroupRef, getRsvpRef, getUserRef } from '../database/references.js';
import { enqueueEvent } from '../database/transactions.js';
import { writeRosterEntries } from '../database/writeRosterEntries.js';
import { removeFormerMemberVotes } from '../polls/pollCallables.js';
import { removeFormerMemberRsvp } from '../rsvps/removeFormerMemberRsvp.js';
import { throwIfAnyRejected } from '../utils/batches.js';
import { requireOtherAdmin } from './adminRoles.js';
import { closeJoinRequest } from './joinRequests.js';

/** Voids the codes and invitations that a removed member sent, and the invitations sent to them. */
async function voidInvites(context, { groupId, userId }) {
  const { firestore, transaction } = context;
  const [user, invites, emailInvites] = await Promise.all([
    readDocument(context, getUserRef(context, userId)),
    readQuery(context, queryActiveInvites(context, groupId)),
    readQuery(
      context,
      getCollection(firestore, 'emailInvites').where('groupId', '==', groupId).where('userId', '==', userId),
    ),
  ]);
  const recipient =
    user && (await readDocument(context, getEmailInviteRecipientRef(context, groupId, user.email)));

  invites
    .filter(({ createdBy }) => createdBy === userId)
    .forEach(({ ref }) => transaction.update(ref, { revoked: true }));
  emailInvites.forEach(({ ref }) => transaction.delete(ref));
  // Deleting the invitations to the member would tell their senders whose address it is.
  if (recipient) {
    transaction.update(recipient.ref, { lastVoidedSentAt: new Date(recipient.sentAt) });
  }
}

/** Ends active `memberships`: one for the `removalReason` 'removed', or any number for 'left'. */
export async function deactivateMemberships(context, memberships, removalReason) {
  const { transaction } = context;
  await requireOtherAdmin(context, memberships);
  if (removalReason === 'removed') {
    await voidInvites(context, memberships[0]);
  }
  for (const { ref, groupId, userId } of memberships) {
    transaction.update(ref, { status: 'removed', role: 'member', removalReason });
    writeRosterEntries(context, groupId, [{ userId, status: 'removed' }]);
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
    closeJoinRequest(context, membership);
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

  // The sessions that had not ended at the removal, however late this runs. They are read in one query, because
  // an edit can move a session from a later page to an earlier one.
  const sessionsQuery = queryUnendedSessions({ ...context, currentTime: createdAt }, groupId).select();
  const sessions = await readQuery(context, sessionsQuery);
  const rsvps = await readDocuments(
    context,
    sessions.map(({ id }) => getRsvpRef(context, id, userId)),
  );
  throwIfAnyRejected(
    await Promise.allSettled(rsvps.filter(Boolean).map(rsvp => removeFormerMemberRsvp(context, rsvp))),
  );

  await removeFormerMemberVotes(context, { userId, groupId });

  // On a retry, this event's own notification can already exist.
  const notifications = getCollection(getUserRef(context, userId), 'notifications');
  await deleteDocuments(notifications.where('groupId', '==', groupId), { excludedId: eventId });
}

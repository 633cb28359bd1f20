import { getInOrMaybeUserIds } from '../../domain/index.js';
import { requireGroupAdmin } from '../access/groupAccess.js';
import { readActiveMemberIds, readRequesterIds } from '../access/membershipReads.js';
import { queryOwnedDocuments } from '../database/collections.js';
import { deleteDocuments } from '../database/pagination.js';
import { queryUpcomingSessions } from '../database/queries.js';
import { readQuery } from '../database/reads.js';
import { getGroupRef } from '../database/references.js';
import { enqueueEvent } from '../database/transactions.js';

/** Revokes access at once. cleanUpDeletedGroup deletes the documents. */
export async function deleteGroup(context, { groupId }) {
  const { transaction, callerId, currentTime } = context;
  const { group } = await requireGroupAdmin(context, groupId);
  const memberIds = await readActiveMemberIds(context, groupId);
  const requesterIds = await readRequesterIds(context, groupId);
  const sessions = await readQuery(context, queryUpcomingSessions(context, groupId));

  transaction.update(group.ref, { deletedAt: new Date(currentTime) });
  enqueueEvent(context, {
    type: 'groupDeleted',
    groupId,
    deletedGroupName: group.name,
    actorId: callerId,
    recipientIds: [...memberIds, ...requesterIds],
    playerIds: [...new Set(sessions.flatMap(getInOrMaybeUserIds))],
  });
}

export async function cleanUpDeletedGroup(context, { id: eventId, groupId }) {
  for (const query of queryOwnedDocuments(context, 'groupId', groupId)) {
    // On a retry, this event's own notifications and pushes can already exist.
    await deleteDocuments(query, { excludedId: eventId });
  }
  await getGroupRef(context, groupId).delete();
}

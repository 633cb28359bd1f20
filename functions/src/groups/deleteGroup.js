import { readActiveMemberIds, readRequesterIds } from '../members/memberIds.js';
import { enqueueEvent } from '../outbox/enqueueEvent.js';
import { requireGroupAdmin } from './groupAccess.js';

/** Revokes access at once. cleanUpDeletedGroup deletes the documents. */
export async function deleteGroup(context, { groupId }) {
  const { transaction, callerId, currentTime } = context;
  const { group } = await requireGroupAdmin(context, groupId);
  const memberIds = await readActiveMemberIds(context, groupId);
  const requesterIds = await readRequesterIds(context, groupId);

  transaction.update(group.ref, { deletedAt: new Date(currentTime) });
  enqueueEvent(context, {
    type: 'groupDeleted',
    groupId,
    deletedGroupName: group.name,
    actorId: callerId,
    recipientIds: [...memberIds, ...requesterIds],
  });
}

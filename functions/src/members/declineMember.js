import { requireGroupAdmin } from '../groups/groupAccess.js';
import { enqueueEvent } from '../outbox/enqueueEvent.js';
import { assertJoinRequestPending, readMembership } from './membershipReads.js';

export async function declineMember(context, { groupId, userId }) {
  await requireGroupAdmin(context, groupId);
  const membership = await readMembership(context, groupId, userId);
  assertJoinRequestPending(membership, userId);

  context.transaction.delete(membership.ref);
  enqueueEvent(context, { type: 'joinDeclined', groupId, userId });
}

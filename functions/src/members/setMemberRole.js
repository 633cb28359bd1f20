import { requireGroupAdmin } from '../groups/groupAccess.js';
import { enqueueEvent } from '../outbox/enqueueEvent.js';
import { requireActiveMembership } from './membershipReads.js';
import { requireOtherAdmin } from './requireOtherAdmin.js';

export async function setMemberRole(context, { groupId, userId, role }) {
  await requireGroupAdmin(context, groupId);
  const membership = await requireActiveMembership(context, groupId, userId);
  if (membership.role === role) {
    return;
  }
  await requireOtherAdmin(context, [membership]);

  context.transaction.update(membership.ref, { role });
  if (role === 'admin') {
    enqueueEvent(context, { type: 'adminPromoted', groupId, userId });
  }
}

import { enqueueEvent } from '../outbox/enqueueEvent.js';
import { enforceMemberLimit } from './membershipLimits.js';

/** Approves all of the pending `memberships`, or none if they exceed the member limit. */
export function activateMemberships(context, group, memberships) {
  const { transaction, currentTime } = context;
  enforceMemberLimit(group, memberships.length);

  for (const { ref } of memberships) {
    transaction.update(ref, { status: 'active', joinedAt: new Date(currentTime) });
  }
  transaction.update(group.ref, { memberCount: group.memberCount + memberships.length });
  enqueueEvent(context, {
    type: 'joinApproved',
    groupId: group.id,
    recipientIds: memberships.map(({ userId }) => userId),
  });
}

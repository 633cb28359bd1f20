import { enqueueEvent } from '../outbox/enqueueEvent.js';
import { deactivateMemberships } from './deactivateMemberships.js';

/** Revokes an active member's access at once. cleanUpRemovedMember deletes their RSVPs and notifications. */
export async function endMembership(context, membership) {
  const { groupId, userId } = membership;
  await deactivateMemberships(context, [membership], userId === context.callerId ? 'left' : 'removed');
  enqueueEvent(context, { type: 'memberRemoved', groupId, userId, actorId: context.callerId });
}

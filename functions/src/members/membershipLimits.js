import {
  MAX_GROUPS_PER_USER,
  MAX_MEMBERS_PER_GROUP,
  MAX_PENDING_REQUESTS_PER_GROUP,
} from '../../domain/index.js';
import { createRejection } from '../callables/createRejection.js';
import { queryCurrentMemberships, queryJoinRequests } from '../database/queries.js';
import { countDocuments, withoutTransaction } from '../database/reads.js';

/**
 * Counts outside the transaction, so that users who join at the same moment lock no shared query. The write to
 * the caller's document makes their own concurrent requests conflict, and the retried one counts again.
 */
export async function enforceGroupLimit(context) {
  const { transaction, caller, currentTime } = context;
  const membershipCount = await countDocuments(
    withoutTransaction(context),
    queryCurrentMemberships(context, caller.id),
  );
  if (membershipCount >= MAX_GROUPS_PER_USER) {
    throw createRejection('group-limit', `caller has ${MAX_GROUPS_PER_USER} active or pending memberships`);
  }
  transaction.update(caller.ref, { lastMembershipAddedAt: new Date(currentTime) });
}

export function enforceMemberLimit(group, addedMemberCount) {
  const memberCount = group.memberCount + addedMemberCount;
  if (memberCount > MAX_MEMBERS_PER_GROUP) {
    const message = `memberCount must be at most ${MAX_MEMBERS_PER_GROUP}, would be ${memberCount}`;
    throw createRejection('member-limit', message);
  }
}

/** The count can exceed the limit by the number of requests in flight. */
export async function enforcePendingRequestLimit(context, groupId) {
  const pendingCount = await countDocuments(withoutTransaction(context), queryJoinRequests(context, groupId));
  if (pendingCount >= MAX_PENDING_REQUESTS_PER_GROUP) {
    throw createRejection('pending-request-limit', `group ${groupId} has ${pendingCount} pending requests`);
  }
}

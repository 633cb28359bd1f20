import { MAX_GROUPS_PER_USER, MAX_MEMBERS_PER_GROUP } from '../../domain/index.js';
import { createRejection } from '../callables/createRejection.js';
import { queryCurrentMemberships } from '../database/queries.js';
import { countDocuments } from '../database/reads.js';

/**
 * Counts outside the transaction, so that users who join at the same moment lock no shared query. The write to
 * the caller's document makes their own concurrent requests conflict, and the retried one counts again.
 */
export async function enforceGroupLimit(context) {
  const { transaction, caller, currentTime } = context;
  const contextWithoutTransaction = { ...context, transaction: null };
  const membershipCount = await countDocuments(
    contextWithoutTransaction,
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

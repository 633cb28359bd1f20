import { MAX_GROUPS_PER_USER, MAX_MEMBERS_PER_GROUP } from '../../domain/index.js';
import { createRejection } from '../callables/createRejection.js';
import { queryCurrentMemberships } from '../database/queries.js';
import { countDocuments } from '../database/reads.js';

export async function enforceGroupLimit(context) {
  const membershipCount = await countDocuments(context, queryCurrentMemberships(context, context.callerId));
  if (membershipCount >= MAX_GROUPS_PER_USER) {
    throw createRejection('group-limit', `caller has ${MAX_GROUPS_PER_USER} active or pending memberships`);
  }
}

export function enforceMemberLimit(group, addedMemberCount) {
  const memberCount = group.memberCount + addedMemberCount;
  if (memberCount > MAX_MEMBERS_PER_GROUP) {
    const message = `memberCount must be at most ${MAX_MEMBERS_PER_GROUP}, would be ${memberCount}`;
    throw createRejection('member-limit', message);
  }
}

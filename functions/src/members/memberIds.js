import { queryActiveMemberships, queryAdminMemberships, queryJoinRequests } from '../database/queries.js';
import { readQuery } from '../database/reads.js';
import { readMemberships } from './membershipReads.js';

async function readUserIds(context, membershipsQuery) {
  const memberships = await readQuery(context, membershipsQuery.select('userId'));
  return memberships.map(({ userId }) => userId);
}

export function readActiveMemberIds(context, groupId) {
  return readUserIds(context, queryActiveMemberships(context, groupId));
}

export function readRequesterIds(context, groupId) {
  return readUserIds(context, queryJoinRequests(context, groupId));
}

export function readAdminIds(context, groupId) {
  return readUserIds(context, queryAdminMemberships(context, [groupId]));
}

export async function filterActiveMemberIds(context, groupId, userIds) {
  const memberships = await readMemberships(context, groupId, userIds);
  return memberships.filter(({ status }) => status === 'active').map(({ userId }) => userId);
}

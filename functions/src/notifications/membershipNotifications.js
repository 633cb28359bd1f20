import { buildGroupDeepLink, buildMembersDeepLink } from '../../domain/index.js';
import { filterActiveMemberIds, readAdminIds, readMembership } from '../access/membershipReads.js';

function buildGroupNotification(groupId, recipientIds, title) {
  return { recipientIds, title, deepLinkUrl: buildGroupDeepLink(groupId) };
}

export async function composeJoinRequested(context, { groupId, userId, createdAt }) {
  const membership = await readMembership(context, groupId, userId);
  if (membership?.status !== 'pending' || membership.requestedAt !== createdAt) {
    return null;
  }
  return {
    recipientIds: await readAdminIds(context, groupId),
    title: `${membership.displayName} asked to join`,
    deepLinkUrl: buildMembersDeepLink(groupId),
  };
}

export async function composeJoinApproved(context, { groupId, recipientIds }) {
  const memberIds = await filterActiveMemberIds(context, groupId, recipientIds);
  return buildGroupNotification(groupId, memberIds, 'Your request to join was approved');
}

export async function composeJoinDeclined(context, { groupId, userId }) {
  const membership = await readMembership(context, groupId, userId);
  const hasAskedAgain = membership !== null && membership.status !== 'removed';
  return hasAskedAgain
    ? null
    : buildGroupNotification(groupId, [userId], 'Your request to join was declined');
}

export async function composeAdminPromoted(context, { groupId, userId }) {
  const membership = await readMembership(context, groupId, userId);
  return membership?.role === 'admin'
    ? buildGroupNotification(groupId, [userId], "You're now an admin")
    : null;
}

export async function composeMemberRemoved(context, { groupId, userId }) {
  const membership = await readMembership(context, groupId, userId);
  return membership?.status === 'removed'
    ? buildGroupNotification(groupId, [userId], 'An admin removed you from the group')
    : null;
}

export function composeGroupDeleted(context, { groupId, recipientIds, playerIds = [] }) {
  return {
    ...buildGroupNotification(groupId, recipientIds, 'An admin deleted the group'),
    email: { recipientIds: playerIds, sessions: [] },
  };
}

import { buildGroupDeepLink, buildMembersDeepLink } from '../../domain/index.js';
import { filterActiveMemberIds, readAdminIds, readMembership } from '../access/membershipReads.js';
import { readNextSessions } from '../access/sessionAccess.js';
import { claimInterval } from '../callables/rateLimits.js';

const WELCOME_SESSION_COUNT = 4;

function buildGroupNotification(groupId, recipientIds, title) {
  return { recipientIds, title, deepLinkUrl: buildGroupDeepLink(groupId) };
}

export async function composeJoinRequested(context, event) {
  const { groupId, userId, createdAt } = event;
  const membership = await readMembership(context, groupId, userId);
  if (membership?.status !== 'pending' || membership.requestedAt !== createdAt) {
    return null;
  }
  const isEmailed = await claimInterval(context, event, { keys: ['joinRequestEmail', groupId] });
  return {
    recipientIds: await readAdminIds(context, groupId),
    title: `${membership.displayName} asked to join`,
    deepLinkUrl: buildMembersDeepLink(groupId),
    email: isEmailed && {
      paragraphs: ['We email you about requests at most once an hour, so others can be waiting too.'],
      primaryLink: { label: 'See the requests', url: `${context.getWebBaseUrl()}/members/${groupId}` },
    },
  };
}

export async function composeJoinApproved(context, { groupId, recipientIds }) {
  const memberIds = await filterActiveMemberIds(context, groupId, recipientIds);
  return {
    ...buildGroupNotification(groupId, memberIds, 'Your request to join was approved'),
    email: {
      sessions: await readNextSessions(context, groupId, WELCOME_SESSION_COUNT),
      paragraphs: ["Welcome! We'll email you about each new session."],
    },
  };
}

export async function composeEmailInviteAccepted(context, { groupId, actorId }) {
  const membership = await readMembership(context, groupId, actorId);
  if (membership?.status !== 'active') {
    return null;
  }
  return {
    recipientIds: await readAdminIds(context, groupId),
    title: `${membership.displayName} accepted an invitation and joined`,
    deepLinkUrl: buildMembersDeepLink(groupId),
  };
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

export function composeGroupDeleted(context, { groupId, deletedGroupName, recipientIds, playerIds = [] }) {
  return {
    ...buildGroupNotification(groupId, recipientIds, 'An admin deleted the group'),
    email: {
      recipientIds: playerIds,
      paragraphs: [`${deletedGroupName} is gone, and its upcoming sessions are cancelled.`],
    },
  };
}

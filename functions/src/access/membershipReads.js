import { getRespondentIds } from '../../domain/index.js';
import { createRejection } from '../callables/createRejection.js';
import { queryActiveMemberships, queryAdminMemberships, queryJoinRequests } from '../database/queries.js';
import { readDocument, readDocuments, readQuery } from '../database/reads.js';
import { getMembershipRef } from '../database/references.js';

export function readMembership(context, groupId, userId) {
  return readDocument(context, getMembershipRef(context, groupId, userId));
}

/** Returns the memberships that exist, one per distinct id in `userIds`. */
export async function readMemberships(context, groupId, userIds) {
  const refs = Array.from(new Set(userIds), userId => getMembershipRef(context, groupId, userId));
  const memberships = await readDocuments(context, refs);
  return memberships.filter(Boolean);
}

export async function requireActiveMembership(context, groupId, userId) {
  const membership = await readMembership(context, groupId, userId);
  if (membership?.status !== 'active') {
    throw createRejection('member-not-found', `user ${userId} is not an active member of group ${groupId}`);
  }
  return membership;
}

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

/** Returns the ids of the active members who have no RSVP for `session`. */
export async function readNonRespondentIds(context, session) {
  const memberIds = await readActiveMemberIds(context, session.groupId);
  const respondentIds = new Set(getRespondentIds(session));
  return memberIds.filter(userId => !respondentIds.has(userId));
}

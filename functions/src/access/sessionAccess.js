import { canManageSession, isAcceptingRsvps, isSessionEditable } from '../../domain/index.js';
import { createRejection } from '../callables/createRejection.js';
import { queryUpcomingSessions } from '../database/queries.js';
import { readDocument, readQuery } from '../database/reads.js';
import { getSessionRef } from '../database/references.js';
import { requireGroupMember } from './groupAccess.js';

export function assertSessionExists(session, sessionId) {
  if (session === null) {
    throw createRejection('session-not-found', `session ${sessionId} does not exist`);
  }
}

/** Returns the rejection for a session that is cancelled or has ended. */
export function createSessionClosedRejection(session) {
  return session.status === 'cancelled'
    ? createRejection('session-cancelled', `session ${session.id} is cancelled`)
    : createRejection('session-ended', `session ${session.id} has ended`);
}

export function assertAcceptingRsvps(session, currentTime) {
  if (!isAcceptingRsvps(session, currentTime)) {
    throw createSessionClosedRejection(session);
  }
}

export function createSignUpsClosedRejection(session) {
  return createRejection('rsvp-not-open', `rsvpOpensAt of session ${session.id} is in the future`);
}

export function assertSessionManager(session, membership) {
  if (!canManageSession(session, membership)) {
    throw createRejection(
      'not-session-manager',
      `caller is neither an admin nor the proposer of session ${session.id}`,
    );
  }
}

export async function requireSession(context, sessionId) {
  const session = await readDocument(context, getSessionRef(context, sessionId));
  assertSessionExists(session, sessionId);
  return session;
}

/** Returns `{ session, group, membership }` if the caller is an active member of the session's group. */
export async function requireSessionAccess(context, sessionId) {
  const session = await requireSession(context, sessionId);
  return { session, ...(await requireGroupMember(context, session.groupId)) };
}

/** Returns `{ session, membership }` if the session is editable and the caller is its proposer or an admin. */
export async function requireManageableSession(context, sessionId) {
  const { session, membership } = await requireSessionAccess(context, sessionId);
  assertSessionManager(session, membership);
  if (!isSessionEditable(session, context.currentTime)) {
    throw createSessionClosedRejection(session);
  }
  return { session, membership };
}

export function readNextSessions(context, groupId, sessionCount) {
  return readQuery(context, queryUpcomingSessions(context, groupId).limit(sessionCount));
}

import {
  countMissingPlayers,
  MINIMUM_HOLD_MS,
  getPromotedUserIds,
  getRespondentIds,
  getRsvp,
  ON_MY_WAY_WINDOW_MS,
} from '../../domain/index.js';
import { getOnMyWayRef, getRsvpRef } from '../database/references.js';
import { writeSessionRevision } from '../database/sessionWrites.js';
import { enqueueAttendanceEvents } from './enqueueAttendanceEvents.js';

export function getRsvpFields(session, userId) {
  const { status, waitlistPosition } = getRsvp(session, userId);
  return { status, waitlisted: waitlistPosition !== null };
}

/** Makes the player's `rsvps` document match the attendance in `session`. */
function writeRsvp(context, session, { playerId, ...answerFields }) {
  const rsvp = {
    groupId: session.groupId,
    sessionId: session.id,
    userId: playerId,
    ...getRsvpFields(session, playerId),
    ...answerFields,
  };
  context.transaction.set(getRsvpRef(context, session.id, playerId), rsvp, { merge: true });
}

function excludeIds(userIds, excludedIds) {
  const excludedIdSet = new Set(excludedIds);
  return userIds.filter(userId => !excludedIdSet.has(userId));
}

/** Only a confirmed player has a record, and only once the window of the current start has opened. */
function clearOnMyWay(context, session, changes) {
  if (context.currentTime < session.startAt - ON_MY_WAY_WINDOW_MS) {
    return;
  }
  const retainedIds = 'startAt' in changes ? [] : { ...session, ...changes }.confirmedUserIds;
  for (const playerId of excludeIds(session.confirmedUserIds, retainedIds)) {
    context.transaction.delete(getOnMyWayRef(context, session.id, playerId));
  }
}

/** Arms `minimumCheckAt` when the players needed are reached or lost, and clears it when that is undone. */
function buildMinimumFields({ currentTime }, session) {
  const isReached = countMissingPlayers(session) === 0;
  if (session.minPlayerCount === null || session.status !== 'scheduled') {
    return { isMinimumAnnounced: false, minimumCheckAt: null };
  }
  if (isReached === session.isMinimumAnnounced) {
    return { minimumCheckAt: null };
  }
  return session.minimumCheckAt === null ? { minimumCheckAt: new Date(currentTime + MINIMUM_HOLD_MS) } : {};
}

function writeSessionUpdate(context, { session, changes, answers = [] }) {
  const updatedSession = { ...session, ...changes };
  const hasChanges = Object.keys(changes).length > 0;
  const promotedIds = getPromotedUserIds(session, updatedSession);

  if (hasChanges) {
    writeSessionRevision(context, session, { ...changes, ...buildMinimumFields(context, updatedSession) });
  }
  promotedIds.forEach(playerId => writeRsvp(context, updatedSession, { playerId }));
  const revision = hasChanges ? session.revision + 1 : session.revision;
  const updatedAt = new Date(context.currentTime);
  answers.forEach(answer => writeRsvp(context, updatedSession, { revision, updatedAt, ...answer }));
  for (const playerId of excludeIds(getRespondentIds(session), getRespondentIds(updatedSession))) {
    context.transaction.delete(getRsvpRef(context, session.id, playerId));
  }
  clearOnMyWay(context, session, changes);

  return { ...updatedSession, revision };
}

/**
 * Commits every change to who is playing: the session's revision, RSVP documents, promotions and "On my way"
 * records. Returns the updated sessions.
 *
 * `updates` has one `{ session, changes, answers }` per session of a group. `changes` are its new fields, with
 * the attendance from the domain's functions. An answer is `{ playerId, actorId, deviceId, sequenceNumber }`,
 * where `actorId` gave the answer for `playerId`. The option `actorId` is the user who edited the sessions.
 */
export function commitAttendance(context, updates, { actorId = null } = {}) {
  enqueueAttendanceEvents(context, updates, actorId);
  return updates.map(update => writeSessionUpdate(context, update));
}

import { MAX_SCHEDULE_CHANGES_PER_HOUR } from '../../domain/index.js';
import { recordAttempt, requireMemberRateLimit } from '../callables/rateLimits.js';
import { getCollection } from '../database/collections.js';
import { readQuery, withoutTransaction } from '../database/reads.js';
import { enqueueEvent } from '../database/transactions.js';
import { getScheduleKey } from './sessionSchedule.js';

/** Proposals and edits of a time or venue notify the group, so they share one limit. */
export function requireScheduleChangeLimit(context, { groupId, role }) {
  return requireMemberRateLimit(context, groupId, {
    keys: ['scheduleChange'],
    maxCount: MAX_SCHEDULE_CHANGES_PER_HOUR[role],
    errorCode: 'schedule-change-limit',
  });
}

function describeAsPrevious({ localStartDateTime, durationMin, venue }) {
  return {
    previousStart: localStartDateTime,
    previousDurationMin: durationMin,
    previousVenueName: venue.name,
    previousAddress: venue.address,
  };
}

/** Returns the undelivered changes of the group's sessions by session id, the latest one of each. */
async function readUndeliveredChanges(context, groupId) {
  const eventsQuery = getCollection(context.firestore, 'outbox')
    .where('groupId', '==', groupId)
    .where('type', '==', 'sessionChanged');
  const events = await readQuery(withoutTransaction(context), eventsQuery);
  events.sort((first, second) => first.createdAt - second.createdAt);
  return Object.assign({}, ...events.map(event => event.changesBySessionId));
}

/**
 * A later change supersedes an undelivered one, so it takes over that one's previous values. A value that is
 * being restored is the exception: some players can have been told of the one in between.
 */
function describeChange(session, updatedSession, undeliveredChange = {}) {
  const newValues = describeAsPrevious(updatedSession);
  const inheritedValues = Object.entries(undeliveredChange).filter(
    ([name, value]) => value !== newValues[name],
  );
  return {
    ...describeAsPrevious(session),
    ...Object.fromEntries(inheritedValues),
    scheduleKey: getScheduleKey(updatedSession),
  };
}

function isScheduleChanged(session, updatedSession) {
  return (
    getScheduleKey(updatedSession) !== getScheduleKey(session) ||
    updatedSession.venue.address !== session.venue.address
  );
}

/**
 * Counts the `edits` (`{ session, changes }`) that change a time or venue against the limit of the caller's
 * `membership`, and notifies the players. It reads first, so it must precede the transaction's other writes.
 */
export async function announceScheduleChanges(context, edits, { membership, isForAllMembers = false }) {
  const movedSessions = edits
    .map(({ session, changes }) => ({ session, updatedSession: { ...session, ...changes } }))
    .filter(({ session, updatedSession }) => isScheduleChanged(session, updatedSession));
  if (movedSessions.length === 0) {
    return;
  }
  const [rateLimit, undeliveredChanges] = await Promise.all([
    requireScheduleChangeLimit(context, membership),
    readUndeliveredChanges(context, membership.groupId),
  ]);

  recordAttempt(context, rateLimit);
  enqueueEvent(context, {
    type: 'sessionChanged',
    groupId: membership.groupId,
    actorId: context.callerId,
    isForAllMembers,
    changesBySessionId: Object.fromEntries(
      movedSessions.map(({ session, updatedSession }) => [
        session.id,
        describeChange(session, updatedSession, undeliveredChanges[session.id]),
      ]),
    ),
  });
}

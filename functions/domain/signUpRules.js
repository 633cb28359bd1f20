import { canManageSession } from './permissions.js';
import {
  countConfirmedPlayers,
  countWaitlistedPlayers,
  endRequestPeriod,
  isAllocationPending,
} from './rsvps.js';
import { DAY_MS, MINUTE_MS } from './timeUnits.js';

export const ALLOCATION_MODES = ['fifo', 'roundRobin'];
export const DEFAULT_SERIES_OPEN_DAYS = 6;
export const TURN_HISTORY_SESSION_COUNT = 20;
/** How long the players needed must stay reached, or lost, before anyone is told. */
export const MINIMUM_HOLD_MS = 5 * MINUTE_MS;
export const CHASE_LEAD_MS = DAY_MS;
export const RENEWAL_LEAD_DAYS = 14;

const MAX_REQUEST_PERIOD_MS = DAY_MS;

/** Returns the `{ field, errorCode }` of a combination of rules that is not allowed, or null. */
export function findRuleError({ capacity, minPlayerCount, rsvpOpenDaysBefore, allocationMode }, isSeries) {
  if (capacity !== null && minPlayerCount > capacity) {
    return { field: 'minPlayerCount', errorCode: 'minimum-above-capacity' };
  }
  if (allocationMode === 'roundRobin' && capacity === null) {
    return { field: 'allocationMode', errorCode: 'take-turns-needs-capacity' };
  }
  if (allocationMode === 'roundRobin' && isSeries && rsvpOpenDaysBefore === null) {
    return { field: 'rsvpOpenDaysBefore', errorCode: 'take-turns-needs-opening' };
  }
  return null;
}

export function areSignUpsOpen({ rsvpOpensAt }, currentTime) {
  return rsvpOpensAt === null || currentTime >= rsvpOpensAt;
}

/** Before the opening a member can answer only Out. The proposer and admins can answer anything. */
export function isAnswerAllowed(session, { status, membership, currentTime }) {
  return status === 'out' || areSignUpsOpen(session, currentTime) || canManageSession(session, membership);
}

/** Counts the confirmed players, and the requests of a session whose spots are not yet given out. */
export function countExpectedPlayers(session) {
  return (
    countConfirmedPlayers(session) + (isAllocationPending(session) ? countWaitlistedPlayers(session) : 0)
  );
}

/** Returns null for a session without a number of players needed. */
export function countMissingPlayers(session) {
  return session.minPlayerCount === null
    ? null
    : Math.max(session.minPlayerCount - countExpectedPlayers(session), 0);
}

/** Returns "Need 1 more", "Game on" or null. */
export function formatPlayersNeeded(session) {
  const missingCount = countMissingPlayers(session);
  if (missingCount === null) {
    return null;
  }
  return missingCount === 0 ? 'Game on' : `Need ${missingCount} more`;
}

/** True if the session is short of players or has free spots under a capacity. */
export function needsPlayers(session) {
  return countExpectedPlayers(session) < (session.capacity ?? session.minPlayerCount ?? 0);
}

export function getAllocationTime(requestsOpenAt, startAt) {
  return requestsOpenAt + Math.min(MAX_REQUEST_PERIOD_MS, Math.floor((startAt - requestsOpenAt) / 2));
}

export function isAllocationDue(session, currentTime) {
  return isAllocationPending(session) && currentTime >= session.allocateAt;
}

/**
 * Returns the attendance once the spots are given out. `history` is the group's previous Take turns sessions,
 * oldest first. Their confirmed players, read in order, form a queue in which a later spot moves a member to the
 * back. Members with no spot go first, in the order of asking.
 */
export function allocateSpots(session, history) {
  const queue = history.flatMap(({ confirmedUserIds }) => confirmedUserIds);
  const lastIndexByUserId = new Map(queue.map((userId, index) => [userId, index]));
  const getRank = userId => lastIndexByUserId.get(userId) ?? -1;
  const waitlistedUserIds = session.waitlistedUserIds
    .map((userId, askIndex) => ({ userId, askIndex }))
    .sort(
      (first, second) => getRank(first.userId) - getRank(second.userId) || first.askIndex - second.askIndex,
    )
    .map(({ userId }) => userId);
  return endRequestPeriod({ ...session, waitlistedUserIds });
}

/** Returns the latest session of `history` (oldest first) in which the user had a spot, or undefined. */
export function findLastTurn(history, userId) {
  return history.filter(({ confirmedUserIds }) => confirmedUserIds.includes(userId)).pop();
}

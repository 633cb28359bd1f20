import mapValues from 'lodash/mapValues';
import zip from 'lodash/zip';

import { NOTIFICATION_PAGE_SIZE } from '../api/queries';

// Together with the small slices, these budgets keep the stored cache under 2 MB at the product's limits.
const SESSIONS_BUDGET_BYTES = 700000;
const MEMBERS_BUDGET_BYTES = 500000;
const VENUES_BUDGET_BYTES = 200000;
const POLLS_BUDGET_BYTES = 80000;
const ROUNDS_BUDGET_BYTES = 30000;
const ON_MY_WAY_BUDGET_BYTES = 50000;

const textEncoder = new TextEncoder();

/** Copies the `keys` of `source` in order, and stops at the first one that exceeds `budgetBytes`. */
function pickWithinBudget(source, keys, budgetBytes) {
  const picked = {};
  let byteCount = 0;
  for (const key of new Set(keys.filter(candidateKey => candidateKey in source))) {
    byteCount += textEncoder.encode(JSON.stringify(source[key])).length;
    if (byteCount > budgetBytes) {
      break;
    }
    picked[key] = source[key];
  }
  return picked;
}

export function trimSessions(sessions, { groups: { recentGroupIds } }) {
  const { sessionsById, nextIdsByGroupId, onMyWayBySessionId, recentSessionIds } = sessions;
  const upcomingIdsByGroupId = pickWithinBudget(sessions.upcomingIdsByGroupId, recentGroupIds, Infinity);
  const idsByPriority = [
    ...Object.values(nextIdsByGroupId).flatMap(ids => ids.slice(0, 1)),
    ...recentSessionIds,
    // Each group's second session comes before any group's third, so a full budget drops the latest ones.
    ...zip(...Object.values(nextIdsByGroupId)).flat(),
    ...Object.values(upcomingIdsByGroupId).flat(),
  ];
  return {
    ...sessions,
    sessionsById: pickWithinBudget(sessionsById, idsByPriority, SESSIONS_BUDGET_BYTES),
    onMyWayBySessionId: pickWithinBudget(onMyWayBySessionId, recentSessionIds, ON_MY_WAY_BUDGET_BYTES),
    upcomingIdsByGroupId,
  };
}

/** The recently opened groups, then those with a next session, whose details Up next can have prefetched. */
function listCachedGroupIds({ groups, sessions: { nextIdsByGroupId } }) {
  const scheduledGroupIds = Object.keys(nextIdsByGroupId).filter(
    groupId => nextIdsByGroupId[groupId].length > 0,
  );
  return [...groups.recentGroupIds, ...scheduledGroupIds];
}

export function trimMembers(members, cache) {
  return pickWithinBudget(members, listCachedGroupIds(cache), MEMBERS_BUDGET_BYTES);
}

export function trimVenues(venues, cache) {
  return pickWithinBudget(venues, listCachedGroupIds(cache), VENUES_BUDGET_BYTES);
}

export function trimPolls(polls) {
  return pickWithinBudget(polls, Object.keys(polls), POLLS_BUDGET_BYTES);
}

export function trimRounds(rounds, { sessions }) {
  const lastRounds = mapValues(rounds, sessionRounds => sessionRounds.slice(-1));
  return pickWithinBudget(lastRounds, sessions.recentSessionIds, ROUNDS_BUDGET_BYTES);
}

export function trimNotifications(notifications) {
  return notifications && notifications.slice(0, NOTIFICATION_PAGE_SIZE);
}

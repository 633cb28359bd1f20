// The app's reads as plain data, which Firestore, the screen tests' server and the index test all interpret.
// A query is `{ collectionPath, filters, orders, limitCount, startAfterValues }`, where a filter is
// `[fieldPath, operator, value]` and an order is `[fieldPath, direction]`.

import {
  HOUR_MS,
  MAX_APPROVALS_PER_REQUEST,
  MAX_UPCOMING_SESSIONS_PER_GROUP,
  THREAD_TYPES,
  TURN_HISTORY_SESSION_COUNT,
} from '@courtfolk/functions/domain';

export const NEXT_SESSION_COUNT = 10;
export const LATEST_NOTIFICATION_COUNT = 5;
export const NOTIFICATION_PAGE_SIZE = 30;
export const DOCUMENT_ID_FIELD = '__name__';

const WATCHED_UNREAD_COUNT = 5;
const WATCHED_THREAD_COUNT = 10;
const FIRST_PAST_PAGE_SIZE = 3;
const LATER_PAST_PAGE_SIZE = 20;

// Cancelled sessions, and ended ones that are not yet marked, do not count toward the group's limit.
export const MAX_LISTED_UPCOMING_SESSIONS = 2 * MAX_UPCOMING_SESSIONS_PER_GROUP;

/** A bound that stays the same for an hour lets Firestore serve equal queries from one listener. */
function getStartOfHour() {
  return new Date(Math.floor(Date.now() / HOUR_MS) * HOUR_MS);
}

/** The rules allow a query of group data only if it filters on `groupId`. */
function buildGroupQuery(collectionPath, groupId, { filters = [], ...options } = {}) {
  return { collectionPath, filters: [['groupId', '==', groupId], ...filters], ...options };
}

/** Each entry becomes an `api` subscription to the document at that path. */
export const DOCUMENT_SUBSCRIPTIONS = {
  subscribeToProfile: ({ userId }) => `users/${userId}`,
  subscribeToMembership: ({ groupId, userId }) => `memberships/${groupId}_${userId}`,
  subscribeToGroup: ({ groupId }) => `groups/${groupId}`,
  subscribeToRoster: ({ groupId }) => `rosters/${groupId}`,
  subscribeToSession: ({ sessionId }) => `sessions/${sessionId}`,
  subscribeToPoll: ({ pollId }) => `polls/${pollId}`,
};

/** Each entry becomes an `api` subscription to that query. */
export const QUERY_SUBSCRIPTIONS = {
  subscribeToNotifications: ({ userId, limitCount }) => ({
    collectionPath: `users/${userId}/notifications`,
    orders: [['createdAt', 'desc']],
    limitCount,
  }),

  subscribeToUnreadThreads: ({ userId }) => ({
    collectionPath: `users/${userId}/notifications`,
    filters: [
      ['readAt', '==', null],
      ['type', 'in', THREAD_TYPES],
    ],
    orders: [['createdAt', 'desc']],
    limitCount: WATCHED_THREAD_COUNT,
  }),

  subscribeToGroupUnread: ({ userId, groupId }) => ({
    collectionPath: `users/${userId}/notifications`,
    filters: [
      ['groupId', '==', groupId],
      ['readAt', '==', null],
    ],
    limitCount: WATCHED_UNREAD_COUNT,
  }),

  subscribeToRequestOutcomes: ({ userId, groupId }) => ({
    collectionPath: `users/${userId}/notifications`,
    filters: [
      ['groupId', '==', groupId],
      ['type', 'in', ['joinDeclined', 'groupDeleted']],
    ],
  }),

  subscribeToSessionUnread: ({ userId, sessionId }) => ({
    collectionPath: `users/${userId}/notifications`,
    filters: [
      ['sessionId', '==', sessionId],
      ['readAt', '==', null],
    ],
    limitCount: WATCHED_UNREAD_COUNT,
  }),

  subscribeToLastRead: ({ userId }) => ({
    collectionPath: `users/${userId}/notifications`,
    filters: [['readAt', '>', new Date(0)]],
    orders: [['readAt', 'desc']],
    limitCount: 1,
  }),

  subscribeToOwnMemberships: ({ userId }) => ({
    collectionPath: 'memberships',
    filters: [
      ['userId', '==', userId],
      ['status', 'in', ['pending', 'active']],
    ],
  }),

  subscribeToJoinRequests: ({ groupId }) =>
    buildGroupQuery('memberships', groupId, {
      filters: [['status', '==', 'pending']],
      orders: [['requestedAt', 'asc']],
      limitCount: MAX_APPROVALS_PER_REQUEST,
    }),

  subscribeToInvites: ({ groupId }) =>
    buildGroupQuery('invites', groupId, {
      filters: [
        ['revoked', '==', false],
        ['expiresAt', '>', getStartOfHour()],
      ],
      orders: [['expiresAt', 'desc']],
    }),

  subscribeToEmailInvites: ({ groupId, userId }) =>
    buildGroupQuery('emailInvites', groupId, {
      filters: [
        ['userId', '==', userId],
        ['status', '==', 'open'],
      ],
    }),

  subscribeToVenues: ({ groupId, limitCount }) => buildGroupQuery('venues', groupId, { limitCount }),

  subscribeToNextSessions: ({ groupId, limitCount }) =>
    buildGroupQuery('sessions', groupId, {
      filters: [['status', '==', 'scheduled']],
      orders: [['startAt', 'asc']],
      limitCount,
    }),

  // What a group's list shows beside its next sessions: the cancelled ones, and those that end while it is open.
  subscribeToClosedSessions: ({ groupId, openedAt, limitCount }) =>
    buildGroupQuery('sessions', groupId, {
      filters: [
        ['status', 'in', ['cancelled', 'completed']],
        ['endAt', '>', new Date(openedAt)],
      ],
      orders: [['endAt', 'asc']],
      limitCount,
    }),

  subscribeToSeries: ({ groupId, seriesId }) =>
    buildGroupQuery('sessions', groupId, { filters: [['seriesId', '==', seriesId]] }),

  subscribeToOpenPolls: ({ groupId }) =>
    buildGroupQuery('polls', groupId, {
      filters: [
        ['status', '==', 'open'],
        ['endAt', '>', getStartOfHour()],
      ],
      orders: [['endAt', 'asc']],
    }),

  subscribeToMessages: ({ groupId, sessionId, limitCount }) =>
    buildGroupQuery('sessionMessages', groupId, {
      filters: [['sessionId', '==', sessionId]],
      orders: [['createdAt', 'desc']],
      limitCount,
    }),

  subscribeToRounds: ({ groupId, sessionId }) =>
    buildGroupQuery('rounds', groupId, { filters: [['sessionId', '==', sessionId]] }),

  subscribeToOnMyWay: ({ groupId, sessionId }) =>
    buildGroupQuery('onMyWay', groupId, { filters: [['sessionId', '==', sessionId]] }),
};

/** The queries of createFetches. */
export const FETCH_QUERIES = {
  fetchCurrentTerms: () => ({ collectionPath: 'terms', orders: [['version', 'desc']], limitCount: 1 }),

  fetchUnreadCount: ({ userId }) => ({
    collectionPath: `users/${userId}/notifications`,
    filters: [
      ['readAt', '==', null],
      ['expiresAt', '>', new Date()],
    ],
    orders: [['expiresAt', 'desc']],
  }),

  // Must select the same sessions as the server's queryTurnHistory.
  fetchTurnHistory: ({ groupId, startAt }) =>
    buildGroupQuery('sessions', groupId, {
      filters: [
        ['allocationMode', '==', 'roundRobin'],
        ['status', 'in', ['scheduled', 'completed']],
        ['startAt', '<', new Date(startAt)],
      ],
      orders: [['startAt', 'desc']],
      limitCount: TURN_HISTORY_SESSION_COUNT,
    }),

  fetchPastSessions: ({ groupId, cursor }) =>
    buildGroupQuery('sessions', groupId, {
      filters: [['endAt', '<=', new Date()]],
      orders: [
        ['endAt', 'desc'],
        [DOCUMENT_ID_FIELD, 'desc'],
      ],
      startAfterValues: cursor && [new Date(cursor.endAt), cursor.id],
      limitCount: cursor ? LATER_PAST_PAGE_SIZE : FIRST_PAST_PAGE_SIZE,
    }),
};

// In-memory equivalents of the reads in src/api. Each takes the documents by collection and the parameters.
import { NEXT_SESSION_COUNT, PAST_SESSION_PAGE_SIZE } from '../../../src/api/querySizes';

function filterByFields(documents, fields) {
  return documents.filter(item => Object.entries(fields).every(([name, value]) => item[name] === value));
}

function findById(documents, id) {
  return documents.find(item => item.id === id) ?? null;
}

function sortByField(documents, fieldName) {
  return [...documents].sort((first, second) => first[fieldName] - second[fieldName]);
}

export const SUBSCRIPTION_QUERIES = {
  subscribeToProfile: ({ users }, { userId }) => findById(users, userId),
  subscribeToNotifications: ({ notifications }, { userId, limitCount }) =>
    sortByField(filterByFields(notifications, { userId }), 'createdAt').reverse().slice(0, limitCount),
  subscribeToOwnMemberships: ({ memberships }, { userId }) =>
    filterByFields(memberships, { userId }).filter(membership => membership.status !== 'removed'),
  subscribeToMembership: ({ memberships }, { groupId, userId }) =>
    findById(memberships, `${groupId}_${userId}`),
  subscribeToGroup: ({ groups }, { groupId }) => findById(groups, groupId),
  subscribeToMembers: ({ memberships }, { groupId }) =>
    filterByFields(memberships, { groupId, status: 'active' }),
  subscribeToJoinRequests: ({ memberships }, { groupId }) =>
    filterByFields(memberships, { groupId, status: 'pending' }),
  subscribeToInvites: ({ invites }, { groupId }) =>
    sortByField(filterByFields(invites, { groupId, revoked: false }), 'expiresAt').reverse(),
  subscribeToVenues: ({ venues }, { groupId }) => filterByFields(venues, { groupId }),
  subscribeToNextSessions: ({ sessions }, { groupId }) =>
    sortByField(filterByFields(sessions, { groupId, status: 'scheduled' }), 'startAt').slice(
      0,
      NEXT_SESSION_COUNT,
    ),
  subscribeToUpcomingSessions: ({ sessions }, { groupId }) =>
    sortByField(filterByFields(sessions, { groupId }), 'endAt').filter(({ endAt }) => endAt > Date.now()),
  subscribeToSession: ({ sessions }, { sessionId }) => findById(sessions, sessionId),
  subscribeToRsvps: ({ rsvps }, { sessionId }) => filterByFields(rsvps, { sessionId }),
  subscribeToOnMyWay: ({ onMyWay }, { sessionId }) => filterByFields(onMyWay, { sessionId }),
};

export const FETCH_QUERIES = {
  fetchCurrentTerms: ({ terms }) => sortByField(terms, 'version').pop(),
  fetchSession: ({ sessions }, sessionId) => findById(sessions, sessionId),
  fetchPastSessions({ sessions }, { groupId, cursor }) {
    const page = sortByField(filterByFields(sessions, { groupId }), 'endAt')
      .filter(({ endAt }) => (cursor ? endAt < cursor.endAt : endAt <= Date.now()))
      .reverse()
      .slice(0, PAST_SESSION_PAGE_SIZE);
    return { sessions: page, nextCursor: page[PAST_SESSION_PAGE_SIZE - 1] ?? null };
  },
};

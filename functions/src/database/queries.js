// A query that combines an equality filter with a range or an order needs an entry in firestore.indexes.json.

import { CALENDAR_FEED_HISTORY_DAYS, DAY_MS, TURN_HISTORY_SESSION_COUNT } from '../../domain/index.js';
import { getCollection } from './collections.js';

export function queryLatestTerms({ firestore }) {
  return getCollection(firestore, 'terms').orderBy('version', 'desc').limit(1);
}

export function queryRecentSignInEmails({ firestore, currentTime }) {
  return getCollection(firestore, 'signInEmails').where('expiresAt', '>', new Date(currentTime));
}

export function queryRecentSignInRequests({ firestore, currentTime }, networkHash) {
  return getCollection(firestore, 'signInRequests')
    .where('networkHash', '==', networkHash)
    .where('expiresAt', '>', new Date(currentTime));
}

export function queryDevicesByRecency({ firestore }, userId) {
  return getCollection(firestore, 'devices').where('userId', '==', userId).orderBy('registeredAt', 'desc');
}

export function queryCurrentMemberships({ firestore }, userId) {
  return getCollection(firestore, 'memberships')
    .where('userId', '==', userId)
    .where('status', 'in', ['pending', 'active']);
}

export function queryActiveMemberships({ firestore }, groupId) {
  return getCollection(firestore, 'memberships')
    .where('groupId', '==', groupId)
    .where('status', '==', 'active');
}

export function queryJoinRequests({ firestore }, groupId) {
  return getCollection(firestore, 'memberships')
    .where('groupId', '==', groupId)
    .where('status', '==', 'pending');
}

export function queryAdminMemberships({ firestore }, groupIds) {
  return getCollection(firestore, 'memberships')
    .where('groupId', 'in', groupIds)
    .where('status', '==', 'active')
    .where('role', '==', 'admin');
}

export function queryActiveInvites({ firestore, currentTime }, groupId) {
  return getCollection(firestore, 'invites')
    .where('groupId', '==', groupId)
    .where('revoked', '==', false)
    .where('expiresAt', '>', new Date(currentTime))
    .orderBy('expiresAt', 'desc');
}

/** Includes cancelled sessions. */
export function queryUnendedSessions({ firestore, currentTime }, groupId) {
  return getCollection(firestore, 'sessions')
    .where('groupId', '==', groupId)
    .where('endAt', '>', new Date(currentTime));
}

export function queryUpcomingSessions(context, groupId) {
  return queryUnendedSessions(context, groupId).where('status', '==', 'scheduled');
}

export function queryUpcomingSessionsAtVenue({ firestore, currentTime }, venueId) {
  return getCollection(firestore, 'sessions')
    .where('venueId', '==', venueId)
    .where('status', '==', 'scheduled')
    .where('endAt', '>', new Date(currentTime));
}

export function querySeriesSessions({ firestore }, seriesId) {
  return getCollection(firestore, 'sessions').where('seriesId', '==', seriesId).orderBy('startAt');
}

export function querySessionsWithDueTimer({ firestore, currentTime }, fieldName) {
  return getCollection(firestore, 'sessions').where(fieldName, '<=', new Date(currentTime));
}

export function queryCalendarSessions({ firestore, currentTime }, groupIds) {
  return getCollection(firestore, 'sessions')
    .where('groupId', 'in', groupIds)
    .where('endAt', '>', new Date(currentTime - CALENDAR_FEED_HISTORY_DAYS * DAY_MS));
}

export function queryAllUpcomingSessions({ firestore, currentTime }) {
  return getCollection(firestore, 'sessions')
    .where('status', '==', 'scheduled')
    .where('endAt', '>', new Date(currentTime));
}

export function querySessionsDueForCompletion({ firestore, currentTime }) {
  return getCollection(firestore, 'sessions')
    .where('status', '==', 'scheduled')
    .where('endAt', '<=', new Date(currentTime));
}

/** The most values that Firestore accepts in an `in` filter. */
export const MAX_IN_FILTER_VALUES = 30;

/** Newest first. */
export function queryTurnHistory({ firestore }, groupId, startAt) {
  return getCollection(firestore, 'sessions')
    .where('groupId', '==', groupId)
    .where('allocationMode', '==', 'roundRobin')
    .where('status', 'in', ['scheduled', 'completed'])
    .where('startAt', '<', new Date(startAt))
    .orderBy('startAt', 'desc')
    .limit(TURN_HISTORY_SESSION_COUNT);
}

export function queryOpenPolls({ firestore, currentTime }, groupId) {
  return getCollection(firestore, 'polls')
    .where('groupId', '==', groupId)
    .where('status', '==', 'open')
    .where('endAt', '>', new Date(currentTime));
}

export function queryPollsWithVote({ firestore }, userId) {
  return getCollection(firestore, 'polls').where('voterIds', 'array-contains', userId);
}

// A query that combines an equality filter with a range or an order needs an entry in firestore.indexes.json.

export function queryLatestTerms({ firestore }) {
  return firestore.collection('terms').orderBy('version', 'desc').limit(1);
}

export function queryRecentSignInEmails({ firestore, currentTime }) {
  return firestore.collection('signInEmails').where('expiresAt', '>', new Date(currentTime));
}

export function queryCurrentMemberships({ firestore }, userId) {
  return firestore
    .collection('memberships')
    .where('userId', '==', userId)
    .where('status', 'in', ['pending', 'active']);
}

export function queryActiveMemberships({ firestore }, groupId) {
  return firestore.collection('memberships').where('groupId', '==', groupId).where('status', '==', 'active');
}

export function queryJoinRequests({ firestore }, groupId) {
  return firestore.collection('memberships').where('groupId', '==', groupId).where('status', '==', 'pending');
}

export function queryAdminMemberships({ firestore }, groupIds) {
  return firestore
    .collection('memberships')
    .where('groupId', 'in', groupIds)
    .where('status', '==', 'active')
    .where('role', '==', 'admin');
}

export function queryActiveInvites({ firestore, currentTime }, groupId) {
  return firestore
    .collection('invites')
    .where('groupId', '==', groupId)
    .where('revoked', '==', false)
    .where('expiresAt', '>', new Date(currentTime))
    .orderBy('expiresAt', 'desc');
}

/** Includes cancelled sessions. */
export function queryUnendedSessions({ firestore, currentTime }, groupId) {
  return firestore
    .collection('sessions')
    .where('groupId', '==', groupId)
    .where('endAt', '>', new Date(currentTime));
}

export function queryOpenSessions(context, groupId) {
  return queryUnendedSessions(context, groupId).where('status', '==', 'scheduled');
}

export function queryOpenSessionsAtVenue({ firestore, currentTime }, venueId) {
  return firestore
    .collection('sessions')
    .where('venueId', '==', venueId)
    .where('status', '==', 'scheduled')
    .where('endAt', '>', new Date(currentTime));
}

export function querySeriesSessions({ firestore }, seriesId) {
  return firestore.collection('sessions').where('seriesId', '==', seriesId).orderBy('startAt');
}

export function querySessionsDueForReminder({ firestore, currentTime }) {
  return firestore.collection('sessions').where('remindAt', '<=', new Date(currentTime));
}

export function querySessionsDueForCompletion({ firestore, currentTime }) {
  return firestore
    .collection('sessions')
    .where('status', '==', 'scheduled')
    .where('endAt', '<=', new Date(currentTime));
}

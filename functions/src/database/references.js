import { deriveDocumentId } from './deriveDocumentId.js';

export function getUserRef({ firestore }, userId) {
  return firestore.doc(`users/${userId}`);
}

export function getNotificationRef({ firestore }, userId, notificationId) {
  return firestore.doc(`users/${userId}/notifications/${notificationId}`);
}

export function getDeviceRef({ firestore }, deviceId) {
  return firestore.doc(`devices/${deviceId}`);
}

export function getGroupRef({ firestore }, groupId) {
  return firestore.doc(`groups/${groupId}`);
}

export function getMembershipRef({ firestore }, groupId, userId) {
  return firestore.doc(`memberships/${groupId}_${userId}`);
}

export function getInviteRef({ firestore }, code) {
  return firestore.doc(`invites/${code}`);
}

export function getVenueRef({ firestore }, venueId) {
  return firestore.doc(`venues/${venueId}`);
}

export function getSessionRef({ firestore }, sessionId) {
  return firestore.doc(`sessions/${sessionId}`);
}

export function getRsvpRef({ firestore }, sessionId, userId) {
  return firestore.doc(`rsvps/${sessionId}_${userId}`);
}

export function getOnMyWayRef({ firestore }, sessionId, userId) {
  return firestore.doc(`onMyWay/${sessionId}_${userId}`);
}

export function getEmailIndexRef({ firestore }, email) {
  return firestore.doc(`emailIndex/${deriveDocumentId(email)}`);
}

export function getSignInCodeRef({ firestore }, email) {
  return firestore.doc(`signInCodes/${deriveDocumentId(email)}`);
}

export function getSignInRateLimitRef({ firestore }, email) {
  return firestore.doc(`rateLimits/signIn_${deriveDocumentId(email)}`);
}

export function getInviteRateLimitRef({ firestore }, userId) {
  return firestore.doc(`rateLimits/invite_${userId}`);
}

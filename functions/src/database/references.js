import { createHash } from 'node:crypto';

import { getCollection } from './collections.js';

const DOCUMENT_ID_LENGTH = 32;

/** Returns the same document id for the same `values`: 128 bits of their SHA-256 hash, in hexadecimal. */
export function deriveDocumentId(...values) {
  return createHash('sha256').update(JSON.stringify(values)).digest('hex').slice(0, DOCUMENT_ID_LENGTH);
}

export function getUserRef({ firestore }, userId) {
  return getCollection(firestore, 'users').doc(userId);
}

export function getNotificationRef(context, userId, notificationId) {
  return getCollection(getUserRef(context, userId), 'notifications').doc(notificationId);
}

export function getDeviceRef({ firestore }, deviceId) {
  return getCollection(firestore, 'devices').doc(deviceId);
}

export function getGroupRef({ firestore }, groupId) {
  return getCollection(firestore, 'groups').doc(groupId);
}

export function getMembershipRef({ firestore }, groupId, userId) {
  return getCollection(firestore, 'memberships').doc(`${groupId}_${userId}`);
}

export function getRosterRef({ firestore }, groupId) {
  return getCollection(firestore, 'rosters').doc(groupId);
}

export function getInviteRef({ firestore }, code) {
  return getCollection(firestore, 'invites').doc(code);
}

export function getVenueRef({ firestore }, venueId) {
  return getCollection(firestore, 'venues').doc(venueId);
}

export function getSessionRef({ firestore }, sessionId) {
  return getCollection(firestore, 'sessions').doc(sessionId);
}

export function getRsvpRef({ firestore }, sessionId, userId) {
  return getCollection(firestore, 'rsvps').doc(`${sessionId}_${userId}`);
}

export function getOnMyWayRef({ firestore }, sessionId, userId) {
  return getCollection(firestore, 'onMyWay').doc(`${sessionId}_${userId}`);
}

export function getEmailIndexRef({ firestore }, email) {
  return getCollection(firestore, 'emailIndex').doc(deriveDocumentId(email));
}

export function getSignInCodeRef({ firestore }, email) {
  return getCollection(firestore, 'signInCodes').doc(deriveDocumentId(email));
}

export function getSignInRateLimitRef({ firestore }, email) {
  return getCollection(firestore, 'rateLimits').doc(`signIn_${deriveDocumentId(email)}`);
}

export function getInviteRateLimitRef({ firestore }, userId) {
  return getCollection(firestore, 'rateLimits').doc(`invite_${userId}`);
}

export function getRateLimitRef({ firestore }, keys) {
  return getCollection(firestore, 'rateLimits').doc(deriveDocumentId(...keys));
}

export function getEmailInviteRef({ firestore }, inviteId) {
  return getCollection(firestore, 'emailInvites').doc(inviteId);
}

export function getEmailInviteRecipientRef({ firestore }, groupId, email) {
  return getCollection(firestore, 'emailInviteRecipients').doc(deriveDocumentId(groupId, email));
}

/** `emailHash` is `deriveDocumentId(email)`. */
export function getEmailInviteRefusalRef({ firestore }, emailHash) {
  return getCollection(firestore, 'emailInviteRefusals').doc(emailHash);
}

export function getCalendarLinkRef({ firestore }, userId) {
  return getCollection(firestore, 'calendarLinks').doc(userId);
}

export function getSessionMessageRef({ firestore }, messageId) {
  return getCollection(firestore, 'sessionMessages').doc(messageId);
}

export function getPollRef({ firestore }, pollId) {
  return getCollection(firestore, 'polls').doc(pollId);
}

export function getRoundRef({ firestore }, roundId) {
  return getCollection(firestore, 'rounds').doc(roundId);
}

/**
 * Every collection, in the order of deletion. Deleting a group deletes the documents that name it in a
 * `groupId` listed in `ownerFields`; deleting an account does the same for `userId` and `authorId`, and also
 * empties the subcollections of the user; deleting a message does so for `messageId`.
 * A collection without an owner field needs a TTL or a handler that deletes from it.
 */
export const COLLECTIONS = {
  sessions: { ownerFields: ['groupId'] },
  rsvps: { ownerFields: ['groupId', 'userId'] },
  onMyWay: { ownerFields: ['groupId', 'userId'] },
  sessionMessages: { ownerFields: ['groupId', 'authorId'] },
  polls: { ownerFields: ['groupId'] },
  rounds: { ownerFields: ['groupId'] },
  venues: { ownerFields: ['groupId'] },
  invites: { ownerFields: ['groupId'] },
  emailInvites: { ownerFields: ['groupId', 'userId'] },
  emailInviteRecipients: { ownerFields: ['groupId'] },
  calendarLinks: { ownerFields: ['userId'] },
  devices: { ownerFields: ['userId'] },
  messages: { ownerFields: ['groupId', 'userId'], parentId: 'devices' },
  memberships: { ownerFields: ['groupId', 'userId'] },
  rosters: { ownerFields: ['groupId'] },
  notifications: { ownerFields: ['groupId', 'authorId', 'messageId'], parentId: 'users' },
  rateLimits: { ownerFields: ['groupId', 'userId'] },
  requestReceipts: { ownerFields: ['userId'] },
  groups: { ownerFields: [] },
  users: { ownerFields: [] },
  emailIndex: { ownerFields: [] },
  emailInviteRefusals: { ownerFields: [] },
  signInCodes: { ownerFields: [] },
  signInEmails: { ownerFields: [] },
  signInRequests: { ownerFields: [] },
  outbox: { ownerFields: [] },
  terms: { ownerFields: [] },
};

/** `parent` is the Firestore instance, or the DocumentReference that holds a subcollection. */
export function getCollection(parent, collectionId) {
  if (!(collectionId in COLLECTIONS)) {
    throw new Error(`collectionId ${collectionId} must be listed in COLLECTIONS`);
  }
  return parent.collection(collectionId);
}

/** Returns one query per collection for the documents whose `ownerField` is `ownerId`. */
export function queryOwnedDocuments({ firestore }, ownerField, ownerId) {
  return Object.entries(COLLECTIONS)
    .filter(([, { ownerFields }]) => ownerFields.includes(ownerField))
    .map(([id, { parentId }]) => (parentId ? firestore.collectionGroup(id) : firestore.collection(id)))
    .map(collection => collection.where(ownerField, '==', ownerId));
}

export function getUserSubcollections(userRef) {
  return Object.keys(COLLECTIONS)
    .filter(id => COLLECTIONS[id].parentId === 'users')
    .map(id => userRef.collection(id));
}

import { deleteDocuments } from '../database/pagination.js';
import { getGroupRef } from '../database/references.js';

const GROUP_COLLECTIONS = ['sessions', 'rsvps', 'onMyWay', 'venues', 'invites', 'memberships'];

export async function cleanUpDeletedGroup(context, { id: eventId, groupId }) {
  const { firestore } = context;
  for (const collectionName of GROUP_COLLECTIONS) {
    await deleteDocuments(firestore.collection(collectionName).where('groupId', '==', groupId));
  }
  // On a retry, this event's own notifications can already exist.
  await deleteDocuments(firestore.collectionGroup('notifications').where('groupId', '==', groupId), {
    excludedId: eventId,
  });
  await getGroupRef(context, groupId).delete();
}

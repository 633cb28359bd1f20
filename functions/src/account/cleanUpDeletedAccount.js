import { deleteDocuments, processDocuments } from '../database/pagination.js';
import { getUserRef } from '../database/references.js';
import { removeFormerMemberRsvp } from '../rsvps/removeFormerMemberRsvp.js';

async function deleteAuthUser(auth, userId) {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') {
      throw error;
    }
  }
}

export async function cleanUpDeletedAccount(context, { userId }) {
  const { firestore, auth } = context;
  await processDocuments(firestore.collection('rsvps').where('userId', '==', userId), rsvp =>
    removeFormerMemberRsvp(context, rsvp),
  );
  await deleteDocuments(firestore.collection('devices').where('userId', '==', userId));
  // A collection group query also finds the messages of devices that were deleted at sign-out.
  await deleteDocuments(firestore.collectionGroup('messages').where('userId', '==', userId));
  await deleteDocuments(getUserRef(context, userId).collection('notifications'));
  await deleteDocuments(firestore.collection('memberships').where('userId', '==', userId));
  await deleteAuthUser(auth, userId);
}

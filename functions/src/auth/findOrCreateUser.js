import { DEFAULT_NOTIFICATION_SETTINGS } from '../../domain/index.js';
import { getCollection } from '../database/collections.js';
import { readDocument } from '../database/reads.js';
import { getEmailIndexRef } from '../database/references.js';
import { runTransaction } from '../database/transactions.js';

async function findOrCreateProfile(context, email) {
  const { firestore, transaction, currentTime } = context;
  const indexRef = getEmailIndexRef(context, email);
  const indexEntry = await readDocument(context, indexRef);
  if (indexEntry) {
    return indexEntry.userId;
  }

  const userRef = getCollection(firestore, 'users').doc();
  transaction.create(indexRef, { userId: userRef.id });
  transaction.create(userRef, {
    email,
    displayName: '',
    sports: [],
    termsVersionAccepted: 0,
    notificationSettings: DEFAULT_NOTIFICATION_SETTINGS,
    createdAt: new Date(currentTime),
  });
  return userRef.id;
}

/**
 * Returns the user id for a normalized `email`. The lookup uses `emailIndex` and the Auth user has no
 * address, because another sign-in provider would let anyone register an unverified address in Auth.
 */
export async function findOrCreateUser(services, email) {
  const userId = await runTransaction(services, context => findOrCreateProfile(context, email));
  try {
    await services.auth.createUser({ uid: userId });
  } catch (error) {
    if (error.code !== 'auth/uid-already-exists') {
      throw error;
    }
  }
  return userId;
}

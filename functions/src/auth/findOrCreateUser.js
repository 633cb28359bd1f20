import { DEFAULT_NOTIFICATION_SETTINGS } from '../../domain/index.js';
import { getCollection } from '../database/collections.js';
import { readDocument } from '../database/reads.js';
import { getEmailIndexRef, getUserRef } from '../database/references.js';
import { runTransaction } from '../database/transactions.js';

export async function readUserByEmail(context, email) {
  const indexEntry = await readDocument(context, getEmailIndexRef(context, email));
  return indexEntry && readDocument(context, getUserRef(context, indexEntry.userId));
}

/** Creates the account of `email` with the profile `fields` in the current transaction, and returns it. */
export function createProfile(context, email, fields) {
  const { firestore, transaction, currentTime } = context;
  const userRef = getCollection(firestore, 'users').doc();
  const profile = {
    email,
    displayName: '',
    sports: [],
    termsVersionAccepted: 0,
    notificationSettings: DEFAULT_NOTIFICATION_SETTINGS,
    createdAt: new Date(currentTime),
    ...fields,
  };
  transaction.create(getEmailIndexRef(context, email), { userId: userRef.id });
  transaction.create(userRef, profile);
  return { ...profile, id: userRef.id };
}

/**
 * Returns the user id for a normalized `email`. The lookup uses `emailIndex` and the Auth user has no
 * address, because another sign-in provider would let anyone register an unverified address in Auth.
 */
export async function findOrCreateUser(services, email) {
  const { id: userId } = await runTransaction(
    services,
    async context => (await readUserByEmail(context, email)) ?? createProfile(context, email),
  );
  try {
    await services.auth.createUser({ uid: userId });
  } catch (error) {
    if (error.code !== 'auth/uid-already-exists') {
      throw error;
    }
  }
  return userId;
}

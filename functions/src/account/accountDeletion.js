import { getCollection, getUserSubcollections, queryOwnedDocuments } from '../database/collections.js';
import { deleteDocuments, processDocuments } from '../database/pagination.js';
import { queryCurrentMemberships } from '../database/queries.js';
import { readQuery } from '../database/reads.js';
import {
  getEmailIndexRef,
  getInviteRateLimitRef,
  getSignInCodeRef,
  getSignInRateLimitRef,
  getUserRef,
} from '../database/references.js';
import { enqueueEvent } from '../database/transactions.js';
import { deactivateMemberships } from '../members/memberRemoval.js';
import { clearAnnouncements } from '../messages/sessionMessages.js';
import { removeFormerMemberVotes } from '../polls/pollCallables.js';
import { removeFormerMemberRsvp } from '../rsvps/removeFormerMemberRsvp.js';

/** Revokes access and releases the email address at once. cleanUpDeletedAccount deletes the rest. */
export async function deleteAccount(context) {
  const { transaction, caller } = context;
  const memberships = await readQuery(context, queryCurrentMemberships(context, caller.id));
  const activeMemberships = memberships.filter(({ status }) => status === 'active');
  const joinRequests = memberships.filter(({ status }) => status === 'pending');

  await deactivateMemberships(context, activeMemberships, 'left');
  joinRequests.forEach(({ ref }) => transaction.delete(ref));
  transaction.delete(caller.ref);
  transaction.delete(getEmailIndexRef(context, caller.email));
  transaction.delete(getSignInCodeRef(context, caller.email));
  transaction.delete(getSignInRateLimitRef(context, caller.email));
  transaction.delete(getInviteRateLimitRef(context, caller.id));
  enqueueEvent(context, { type: 'accountDeleted', userId: caller.id });
}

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
  await processDocuments(getCollection(firestore, 'rsvps').where('userId', '==', userId), rsvp =>
    removeFormerMemberRsvp(context, rsvp),
  );
  await removeFormerMemberVotes(context, { userId });
  await clearAnnouncements(context, userId);
  const queries = [
    ...queryOwnedDocuments(context, 'authorId', userId),
    ...queryOwnedDocuments(context, 'userId', userId),
    ...getUserSubcollections(getUserRef(context, userId)),
  ];
  for (const query of queries) {
    await deleteDocuments(query);
  }
  await deleteAuthUser(auth, userId);
}

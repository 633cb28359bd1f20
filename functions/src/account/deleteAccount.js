import { queryCurrentMemberships } from '../database/queries.js';
import { readQuery } from '../database/reads.js';
import {
  getEmailIndexRef,
  getInviteRateLimitRef,
  getSignInCodeRef,
  getSignInRateLimitRef,
} from '../database/references.js';
import { deactivateMemberships } from '../members/deactivateMemberships.js';
import { enqueueEvent } from '../outbox/enqueueEvent.js';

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

import { createRejection } from '../callables/createRejection.js';
import { readDocument } from '../database/reads.js';
import { getUserRef } from '../database/references.js';
import { runTransaction } from '../database/transactions.js';

/** An ID token stays valid for up to an hour after its account is deleted. */
export function assertUserExists(user, userId) {
  if (user === null) {
    throw createRejection('account-deleted', `users/${userId} does not exist`);
  }
}

/** Runs `callback` in one transaction, and adds the caller's `users` document to its context as `caller`. */
export function runCallerTransaction(callableContext, callback) {
  return runTransaction(callableContext, async context => {
    const caller = await readDocument(context, getUserRef(context, context.callerId));
    assertUserExists(caller, context.callerId);
    return callback({ ...context, caller });
  });
}

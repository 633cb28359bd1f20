import { createRejection } from '../callables/createRejection.js';

/** An ID token stays valid for up to an hour after its account is deleted. */
export function assertUserExists(user, userId) {
  if (user === null) {
    throw createRejection('account-deleted', `users/${userId} does not exist`);
  }
}

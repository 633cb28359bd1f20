import { assertUserExists } from '../account/assertUserExists.js';
import { readDocument } from '../database/reads.js';
import { getUserRef } from '../database/references.js';
import { runTransaction } from '../database/runTransaction.js';

/** Runs `handler` in one transaction, and adds the caller's `users` document to its context as `caller`. */
export function wrapInTransaction(handler) {
  return (callableContext, request) =>
    runTransaction(callableContext, async context => {
      const caller = await readDocument(context, getUserRef(context, context.callerId));
      assertUserExists(caller, context.callerId);
      return handler({ ...context, caller }, request);
    });
}

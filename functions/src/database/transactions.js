import { GrpcStatus } from 'firebase-admin/firestore';

import { getCollection } from './collections.js';

/** Calls `callback` with `services` plus `transaction` and `currentTime`. An error that it throws rolls back. */
export function runTransaction(services, callback) {
  return services.firestore.runTransaction(transaction =>
    callback({ ...services, transaction, currentTime: services.getCurrentTime() }),
  );
}

/** True if a write failed because its document was created or changed after it was read. */
export function isWriteConflict(error) {
  return [GrpcStatus.ALREADY_EXISTS, GrpcStatus.FAILED_PRECONDITION].includes(error.code);
}

/**
 * Adds `event` to the outbox in the current transaction. `event.type` is a key of EVENT_HANDLERS.
 * The user in `event.actorId` is not notified.
 */
export function enqueueEvent({ firestore, transaction, currentTime }, event) {
  transaction.create(getCollection(firestore, 'outbox').doc(), {
    ...event,
    createdAt: new Date(currentTime),
    leaseExpiresAt: null,
    // The recipients delivered to on each channel, whom a retry skips.
    storedUserIds: [],
    pushedUserIds: [],
    emailedUserIds: [],
  });
}

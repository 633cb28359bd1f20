/**
 * Adds `event` to the outbox in the current transaction. `event.type` is a key of EVENT_HANDLERS.
 * The user in `event.actorId` is not notified.
 */
export function enqueueEvent({ firestore, transaction, currentTime }, event) {
  transaction.create(firestore.collection('outbox').doc(), {
    ...event,
    createdAt: new Date(currentTime),
    leaseExpiresAt: null,
    // The recipients already served on each channel, whom a retry skips.
    storedUserIds: [],
    pushedUserIds: [],
    emailedUserIds: [],
  });
}

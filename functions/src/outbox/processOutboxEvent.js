import { HOUR_MS, SECOND_MS } from '../../domain/index.js';
import { getCollection } from '../database/collections.js';
import { parseSnapshot } from '../database/reads.js';
import { deliverNotification } from '../notifications/deliverNotification.js';
import { EVENT_HANDLERS } from './eventHandlers.js';

export const OUTBOX_TIMEOUT_SECONDS = 300;

// Shorter than the platform's 24 hours of retries, so an undeliverable event is still deleted.
const MAX_NOTIFICATION_DELAY_MS = 12 * HOUR_MS;

/**
 * Keeps concurrent runs from sending the same event. The losing run throws instead of returning, so the
 * platform still retries if the lease holder crashes.
 */
async function acquireLease(snapshot, currentTime) {
  const { leaseExpiresAt } = parseSnapshot(snapshot);
  if (leaseExpiresAt !== null && currentTime < leaseExpiresAt) {
    throw new Error(`outbox event ${snapshot.id} is leased until ${new Date(leaseExpiresAt).toISOString()}`);
  }
  await snapshot.ref.update(
    { leaseExpiresAt: new Date(currentTime + OUTBOX_TIMEOUT_SECONDS * SECOND_MS) },
    { lastUpdateTime: snapshot.updateTime },
  );
}

async function handleEvent(context, event) {
  const { runTask, composeNotification } = EVENT_HANDLERS[event.type];
  await runTask?.(context, event);

  const notification = await composeNotification?.(context, event);
  if (!notification) {
    return;
  }
  if (context.currentTime - event.createdAt > MAX_NOTIFICATION_DELAY_MS) {
    context.logger.warn(
      `dropped ${event.type} event ${event.id}: older than ${MAX_NOTIFICATION_DELAY_MS} ms`,
    );
    return;
  }
  await deliverNotification(context, event, notification);
}

/** Handles the event and deletes it. A failure leaves the event in place and makes the platform retry. */
export async function processOutboxEvent(services, eventId) {
  const snapshot = await getCollection(services.firestore, 'outbox').doc(eventId).get();
  if (!snapshot.exists) {
    return;
  }

  const currentTime = services.getCurrentTime();
  await acquireLease(snapshot, currentTime);
  try {
    await handleEvent({ ...services, currentTime }, parseSnapshot(snapshot));
  } catch (error) {
    await snapshot.ref.update({ leaseExpiresAt: null });
    throw error;
  }
  await snapshot.ref.delete();
}

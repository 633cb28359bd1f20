import { MINUTE_MS } from '../../domain/index.js';
import { getCollection } from '../database/collections.js';
import { readDocuments } from '../database/reads.js';
import { deriveDocumentId, getDeviceRef } from '../database/references.js';

const MESSAGE_LIFETIME_MS = 5 * MINUTE_MS;

/** A PushSender without a vendor: it writes to `devices/{deviceId}/messages`, where a running app listens. */
export function createPushSender(services) {
  async function send(deviceIds, payload) {
    const deviceRefs = deviceIds.map(deviceId => getDeviceRef(services, deviceId));
    const devices = await readDocuments(services, deviceRefs);
    const expiresAt = new Date(services.getCurrentTime() + MESSAGE_LIFETIME_MS);

    // A rewritten notification keeps its `notificationId`, and its push must not replace the previous one.
    const messageId = deriveDocumentId(payload.notificationId, payload.title, payload.body);

    const batch = services.firestore.batch();
    for (const { ref, userId } of devices.filter(Boolean)) {
      batch.set(getCollection(ref, 'messages').doc(messageId), {
        ...payload,
        userId,
        expiresAt,
      });
    }
    await batch.commit();
  }

  return { send };
}

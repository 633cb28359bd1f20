import {
  collection,
  deleteDoc,
  getDocFromServer,
  onSnapshot,
  query,
  serverTimestamp,
  updateDoc,
  where,
} from 'firebase/firestore';
import sortBy from 'lodash/sortBy';

import { logUnexpectedError } from '../api/errors';

function getExpiryTime(message) {
  return message.get('expiresAt').toMillis();
}

function getPayload(message) {
  const { notificationId, type, groupId, title, body, deepLinkUrl } = message.data();
  return { notificationId, type, groupId, title, body, deepLinkUrl };
}

/**
 * Passes the device's unexpired messages to `onPayload` in the order of sending, and deletes every message.
 * Returns a function that ends the listener.
 */
export function listenForMessages({ deviceRef, userId, logger, getPhoneTime }, { onPayload, onError }) {
  let isActive = true;
  let previousDelivery = Promise.resolve();

  /** Firestore reveals its clock only in a write. On failure it returns 0, at which no message has expired. */
  async function readServerTime() {
    try {
      await updateDoc(deviceRef, { registeredAt: serverTimestamp() });
      return (await getDocFromServer(deviceRef)).get('registeredAt').toMillis();
    } catch (error) {
      logUnexpectedError(logger, 'Reading the server time failed', error);
      return 0;
    }
  }

  async function deliverMessages(messages) {
    // The phone's clock can be fast, so only the server's can confirm an expiry.
    const isExpirySuspected = messages.some(message => getExpiryTime(message) <= getPhoneTime());
    const currentTime = isActive && isExpirySuspected ? await readServerTime() : 0;
    if (!isActive) {
      return;
    }
    // Every message has the same lifetime.
    for (const message of sortBy(messages, getExpiryTime)) {
      if (getExpiryTime(message) > currentTime) {
        onPayload(getPayload(message));
      }
      deleteDoc(message.ref).catch(error => logger.logError(`Deleting ${message.ref.path} failed`, error));
    }
  }

  function handleSnapshot(snapshot) {
    const messages = snapshot
      .docChanges()
      .filter(change => change.type === 'added')
      .map(change => change.doc);
    previousDelivery = previousDelivery.then(() => deliverMessages(messages)).catch(onError);
  }

  const messagesQuery = query(collection(deviceRef, 'messages'), where('userId', '==', userId));
  const unsubscribe = onSnapshot(messagesQuery, handleSnapshot, onError);
  return () => {
    isActive = false;
    unsubscribe();
  };
}

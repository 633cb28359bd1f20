import { collection, deleteDoc, doc, serverTimestamp, setDoc } from 'firebase/firestore';

import { listenForMessages } from './listenForMessages';

const STORAGE_KEY_PREFIX = 'pushDeviceId:';

function getStorageKey(userId) {
  return `${STORAGE_KEY_PREFIX}${userId}`;
}

/**
 * The PushService without a vendor. It receives what the server's PushSender writes to
 * `devices/{deviceId}/messages`, and therefore works only while the app is in the foreground.
 * A user's device id stays in `storage` until the server has deleted that device.
 */
export function createPushService({
  firebaseClients: { auth, firestore },
  api,
  storage,
  platform,
  logger,
  getPhoneTime = Date.now,
}) {
  const handlers = new Set();
  // `{ userId, stopListening }` from the start of `register` until `endRegistration`.
  let registration = null;
  let pendingCleanup = null;

  function endRegistration() {
    registration?.stopListening?.();
    registration = null;
  }

  const observer = {
    onPayload: payload => handlers.forEach(handler => handler(payload)),
    onError(error) {
      logger.logError('The push listener failed', error);
      endRegistration();
    },
  };

  async function deleteSignedOutDevices() {
    const storageKeys = (await storage.getAllKeys()).filter(key => key.startsWith(STORAGE_KEY_PREFIX));
    for (const storageKey of storageKeys) {
      const deviceId = await storage.getItem(storageKey);
      if (deviceId && storageKey !== getStorageKey(auth.currentUser?.uid)) {
        await api.unregisterDevice({ deviceId });
        await storage.removeItem(storageKey);
      }
    }
  }

  function runCleanup() {
    pendingCleanup ??= deleteSignedOutDevices().finally(() => {
      pendingCleanup = null;
    });
    return pendingCleanup;
  }

  async function registerDevice(userId) {
    endRegistration();
    const attempt = { userId };
    registration = attempt;
    try {
      // A cleanup in flight may be deleting the id that is stored for `userId`.
      await Promise.allSettled([pendingCleanup]);
      const devices = collection(firestore, 'devices');
      const deviceId = (await storage.getItem(getStorageKey(userId))) ?? doc(devices).id;
      await storage.setItem(getStorageKey(userId), deviceId);
      if (registration !== attempt) {
        return;
      }
      const deviceRef = doc(devices, deviceId);
      attempt.stopListening = listenForMessages({ deviceRef, userId, logger, getPhoneTime }, observer);
      await setDoc(deviceRef, {
        userId,
        pushInterestIds: [deviceId],
        platform,
        registeredAt: serverTimestamp(),
      });
    } catch (error) {
      if (registration === attempt) {
        endRegistration();
      }
      throw error;
    }
  }

  async function deleteOwnDevice(userId) {
    const deviceId = await storage.getItem(getStorageKey(userId));
    if (!deviceId) {
      return;
    }
    // After an offline sign-out this resolves only when the same user signs in again, and reuses the id.
    await deleteDoc(doc(firestore, 'devices', deviceId));
    if (registration?.userId !== userId) {
      await storage.removeItem(getStorageKey(userId));
    }
  }

  return {
    /** Registers the signed-in user unless already registered, and deletes the devices of earlier users. */
    async register() {
      if (registration?.userId !== auth.currentUser.uid) {
        await registerDevice(auth.currentUser.uid);
      }
      await runCleanup();
    },

    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },

    /** Deletes the signed-in user's device. While signed out, it deletes those that a sign-out left behind. */
    async unregister() {
      endRegistration();
      await (auth.currentUser ? deleteOwnDevice(auth.currentUser.uid) : runCleanup());
    },
  };
}

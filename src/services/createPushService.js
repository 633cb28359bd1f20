import { collection, deleteDoc, doc, onSnapshot, query, setDoc, where } from 'firebase/firestore';

function getStorageKey(userId) {
  return `pushDeviceId:${userId}`;
}

/**
 * The PushService without a vendor. It receives what the server's PushSender writes to
 * `devices/{deviceId}/messages`, and therefore works only while the app is in the foreground.
 */
export function createPushService({ firebaseClients: { auth, firestore }, storage, platform, logger }) {
  const handlers = new Set();
  let stopListening = null;

  function deliverMessages(snapshot) {
    const addedMessages = snapshot.docChanges().filter(change => change.type === 'added');
    for (const { doc: message } of addedMessages) {
      const { notificationId, type, groupId, title, body, deepLinkUrl, expiresAt } = message.data();
      if (expiresAt.toMillis() > Date.now()) {
        handlers.forEach(handler => handler({ notificationId, type, groupId, title, body, deepLinkUrl }));
      }
      deleteDoc(message.ref).catch(error => logger.logError(`Deleting ${message.ref.path} failed`, error));
    }
  }

  function endListener() {
    stopListening?.();
    stopListening = null;
  }

  function handleListenerError(error) {
    logger.logError('The push listener failed', error);
    endListener();
  }

  return {
    /** Does nothing while registered. After a failure or a listener error, the next call starts again. */
    async register() {
      if (stopListening) {
        return;
      }
      const userId = auth.currentUser.uid;
      const devices = collection(firestore, 'devices');
      const deviceId = (await storage.getItem(getStorageKey(userId))) ?? doc(devices).id;
      await storage.setItem(getStorageKey(userId), deviceId);

      const messages = query(collection(devices, deviceId, 'messages'), where('userId', '==', userId));
      stopListening ??= onSnapshot(messages, deliverMessages, handleListenerError);
      try {
        await setDoc(doc(devices, deviceId), { userId, pushInterestIds: [deviceId], platform });
      } catch (error) {
        endListener();
        throw error;
      }
    },

    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },

    async unregister() {
      endListener();
      const storageKey = getStorageKey(auth.currentUser.uid);
      const deviceId = await storage.getItem(storageKey);
      if (deviceId) {
        // Offline the delete stays pending and the id stays stored, so the next sign-in reuses the document.
        await deleteDoc(doc(firestore, 'devices', deviceId));
        await storage.removeItem(storageKey);
      }
    },
  };
}

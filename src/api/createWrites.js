import {
  arrayRemove,
  arrayUnion,
  collection,
  doc,
  getDocsFromServer,
  query,
  runTransaction,
  serverTimestamp,
  where,
  writeBatch,
} from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';
import mapValues from 'lodash/mapValues';

import { parseUser, REQUEST_SCHEMAS } from '@courtfolk/functions/domain';

import { applyTimeout } from '../utils/timing';
import { createRequestSender } from './createRequestSender';

const REQUEST_TIMEOUT_MS = 20000;

/** Returns an async `request => response` function for each callable, by name. */
export function createCallables(functions) {
  const sendRequest = createRequestSender(async (name, request) => {
    const { data } = await httpsCallable(functions, name, { timeout: REQUEST_TIMEOUT_MS })(request);
    return data;
  });
  return mapValues(REQUEST_SCHEMAS, (schema, name) => request => sendRequest(name, request));
}

/** Returns every toggle, because the default of one that `storedUser` lacks can depend on the changed one. */
export function buildSettingsUpdate(storedUser, { settingName, isEnabled }) {
  return {
    notificationSettings: { ...parseUser(storedUser).notificationSettings, [settingName]: isEnabled },
  };
}

/** Writes to the user's own documents. */
export function createDocumentWrites(firestore) {
  let lastSettingWrite;

  /**
   * `updateDoc` would show in listeners before the commit, and stay queued after a reported failure. A
   * transaction does neither. The SDK aborts its request after 15 s, so nothing is left to be sent later.
   */
  function updateUser(userId, fields) {
    return runTransaction(
      firestore,
      async transaction => {
        transaction.update(doc(firestore, 'users', userId), fields);
      },
      { maxAttempts: 1 },
    );
  }

  /** Waits for the previous call, because concurrent transactions on one document would abort each other. */
  function updateNotificationSetting({ userId, ...change }) {
    const userRef = doc(firestore, 'users', userId);
    async function writeSettings(transaction) {
      const snapshot = await transaction.get(userRef);
      transaction.update(userRef, buildSettingsUpdate(snapshot.data(), change));
    }
    lastSettingWrite = Promise.allSettled([lastSettingWrite]).then(() =>
      runTransaction(firestore, writeSettings, { maxAttempts: 1 }),
    );
    return lastSettingWrite;
  }

  /** Has a timeout, because offline the batch would stay pending. */
  function markNotificationsRead({ userId, notificationIds }) {
    const batch = writeBatch(firestore);
    for (const notificationId of notificationIds) {
      batch.update(doc(firestore, 'users', userId, 'notifications', notificationId), {
        readAt: serverTimestamp(),
      });
    }
    return applyTimeout(batch.commit(), REQUEST_TIMEOUT_MS);
  }

  return {
    acceptTerms: ({ userId, version }) => updateUser(userId, { termsVersionAccepted: version }),

    updateProfile: ({ userId, displayName, sports }) => updateUser(userId, { displayName, sports }),

    updateNotificationSetting,

    setUserBlocked: ({ userId, targetUserId, isBlocked }) =>
      updateUser(userId, {
        blockedUserIds: isBlocked ? arrayUnion(targetUserId) : arrayRemove(targetUserId),
      }),

    markNotificationsRead,

    async markAllNotificationsRead({ userId }) {
      const notifications = collection(firestore, 'users', userId, 'notifications');
      const { docs } = await getDocsFromServer(query(notifications, where('readAt', '==', null)));
      await markNotificationsRead({ userId, notificationIds: docs.map(({ id }) => id) });
    },
  };
}

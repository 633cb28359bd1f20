import {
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

import { REQUEST_SCHEMAS } from '@courtfolk/functions/domain';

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

/** Writes to the user's own documents. */
export function createDocumentWrites(firestore) {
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

    updateNotificationSetting: ({ userId, settingName, isEnabled }) =>
      updateUser(userId, { [`notificationSettings.${settingName}`]: isEnabled }),

    markNotificationsRead,

    async markAllNotificationsRead({ userId }) {
      const notifications = collection(firestore, 'users', userId, 'notifications');
      const { docs } = await getDocsFromServer(query(notifications, where('readAt', '==', null)));
      await markNotificationsRead({ userId, notificationIds: docs.map(({ id }) => id) });
    },
  };
}

import {
  collection,
  doc,
  getDocsFromServer,
  query,
  serverTimestamp,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';

import { REQUEST_SCHEMAS } from '@courtfolk/functions/domain';

import { applyTimeout } from '../utils/timing';

const REQUEST_TIMEOUT_MS = 20000;

/** Returns an async `request => response` function for each callable, by name. */
export function createCallables(functions) {
  return Object.fromEntries(
    Object.keys(REQUEST_SCHEMAS).map(name => {
      const callFunction = httpsCallable(functions, name, { timeout: REQUEST_TIMEOUT_MS });
      return [name, async request => (await callFunction(request)).data];
    }),
  );
}

/** Writes to the user's own documents. Each has a timeout, because offline it would stay pending. */
export function createDocumentWrites(firestore) {
  function updateUser(userId, fields) {
    return applyTimeout(updateDoc(doc(firestore, 'users', userId), fields), REQUEST_TIMEOUT_MS);
  }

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

import mapValues from 'lodash/mapValues';

import { parseUser, REQUEST_SCHEMAS, validateInput } from '@courtfolk/functions/domain';

import { FAKE_FETCHES, FAKE_SUBSCRIPTIONS } from './fakeQueries';

/**
 * Returns an in-memory `api` with the operations of createApi, and functions that control it.
 * `initialDocuments` holds an array for each collection. Reads and writes to the user's own documents use
 * them. A callable only validates its request: the caller supplies any response and document change.
 */
export function createFakeServer(initialDocuments, initialUserId) {
  const documents = { ...initialDocuments };
  const listeners = new Set();
  let signedInUserId = initialUserId;
  let isReachable = true;

  function notifyListeners() {
    listeners.forEach(listener => listener());
  }

  /** Asynchronously passes each new result of `readValue`, other than undefined, to `onValue`. */
  function subscribeToValue(readValue, onValue) {
    let previousJson;
    function emitIfChanged() {
      const json = JSON.stringify(readValue());
      const isChanged = json !== previousJson;
      previousJson = json;
      if (isChanged && json !== undefined && listeners.has(scheduleEmit)) {
        onValue(JSON.parse(json));
      }
    }
    function scheduleEmit() {
      Promise.resolve().then(emitIfChanged);
    }
    listeners.add(scheduleEmit);
    scheduleEmit();
    return () => {
      listeners.delete(scheduleEmit);
    };
  }

  function createSubscription(runQuery) {
    return (parameters, { onData }) =>
      subscribeToValue(() => (isReachable ? runQuery(documents, parameters) : undefined), onData);
  }

  function createRequest(handleRequest) {
    return async request => {
      if (!isReachable) {
        throw Object.assign(new Error('The fake server is unreachable'), { code: 'unavailable' });
      }
      return handleRequest(request);
    };
  }

  function createCallable(schema) {
    return createRequest(request => {
      const [error] = validateInput(schema, request).errors;
      if (error) {
        throw Object.assign(new Error(error.message), { details: { errorCode: error.errorCode } });
      }
      return {};
    });
  }

  function getDocument(collectionName, id) {
    return documents[collectionName].find(item => item.id === id);
  }

  function deleteDocument(collectionName, id) {
    documents[collectionName] = documents[collectionName].filter(item => item.id !== id);
    notifyListeners();
  }

  function addDocument(collectionName, fields) {
    documents[collectionName] = [...documents[collectionName], fields];
    notifyListeners();
  }

  function updateDocument(collectionName, id, fields) {
    documents[collectionName] = documents[collectionName].map(item =>
      item.id === id ? { ...item, ...fields } : item,
    );
    notifyListeners();
  }

  function setSignedInUserId(userId) {
    signedInUserId = userId;
    notifyListeners();
  }

  function setReachable(nextIsReachable) {
    isReachable = nextIsReachable;
    notifyListeners();
  }

  const api = {
    ...mapValues(REQUEST_SCHEMAS, createCallable),
    ...mapValues(FAKE_SUBSCRIPTIONS, createSubscription),
    ...mapValues(FAKE_FETCHES, runQuery => createRequest(parameters => runQuery(documents, parameters))),
    subscribeToServerConnection: (parameters, { onData }) => subscribeToValue(() => isReachable, onData),
    subscribeToUserId: onUserId => subscribeToValue(() => signedInUserId, onUserId),
    // A fake token is the user id.
    signInWithToken: createRequest(setSignedInUserId),
    signOut: async () => setSignedInUserId(null),
    restartConnection: async () => {},
    acceptTerms: createRequest(({ userId, version }) =>
      updateDocument('users', userId, { termsVersionAccepted: version }),
    ),
    updateProfile: createRequest(({ userId, ...fields }) => updateDocument('users', userId, fields)),
    updateNotificationSetting: createRequest(({ userId, settingName, isEnabled }) => {
      const { notificationSettings } = parseUser(getDocument('users', userId));
      updateDocument('users', userId, {
        notificationSettings: { ...notificationSettings, [settingName]: isEnabled },
      });
    }),
    setUserBlocked: createRequest(({ userId, targetUserId, isBlocked }) => {
      const otherIds = parseUser(getDocument('users', userId)).blockedUserIds.filter(
        id => id !== targetUserId,
      );
      updateDocument('users', userId, { blockedUserIds: isBlocked ? [...otherIds, targetUserId] : otherIds });
    }),
    markAllNotificationsRead: createRequest(() =>
      documents.notifications.forEach(({ id }) =>
        updateDocument('notifications', id, { readAt: Date.now() }),
      ),
    ),
    markNotificationsRead: createRequest(({ notificationIds }) =>
      notificationIds.forEach(id => updateDocument('notifications', id, { readAt: Date.now() })),
    ),
  };

  return { api, addDocument, updateDocument, deleteDocument, setSignedInUserId, setReachable };
}

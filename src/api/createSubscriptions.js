import { doc, onSnapshot } from 'firebase/firestore';
import mapValues from 'lodash/mapValues';

import { isRulesDenial } from './errors';
import { convertDocument, convertQuery } from './firestoreConversion';
import { DOCUMENT_SUBSCRIPTIONS, QUERY_SUBSCRIPTIONS } from './queries';

const LISTEN_OPTIONS = { includeMetadataChanges: true };

/** Offline, Firestore emits an empty `fromCache` snapshot, which must not replace the persisted state. */
function subscribeToServerData(reference, convertSnapshot, { onData, onError }) {
  function handleSnapshot(snapshot) {
    if (!snapshot.metadata.fromCache) {
      onData(convertSnapshot(snapshot));
    }
  }
  return onSnapshot(reference, LISTEN_OPTIONS, handleSnapshot, onError);
}

/** The rules deny a group's document that does not exist, because they read its `groupId`. */
function treatDenialAsMissing(subscribe) {
  return (parameters, { onData, onError }) =>
    subscribe(parameters, {
      onData,
      onError: error => (isRulesDenial(error) ? onData(null) : onError(error)),
    });
}

/** Each subscription takes `(parameters, { onData, onError })` and returns a function that ends it. */
export function createSubscriptions(firestore) {
  const documentSubscriptions = mapValues(
    DOCUMENT_SUBSCRIPTIONS,
    getPath => (parameters, observer) =>
      subscribeToServerData(doc(firestore, getPath(parameters)), convertDocument, observer),
  );

  const querySubscriptions = mapValues(
    QUERY_SUBSCRIPTIONS,
    describeQuery => (parameters, observer) =>
      subscribeToServerData(
        convertQuery(firestore, describeQuery(parameters)),
        snapshot => snapshot.docs.map(convertDocument),
        observer,
      ),
  );

  return {
    ...documentSubscriptions,
    ...querySubscriptions,

    subscribeToSession: treatDenialAsMissing(documentSubscriptions.subscribeToSession),
    subscribeToPoll: treatDenialAsMissing(documentSubscriptions.subscribeToPoll),

    subscribeToRoster: (parameters, { onData, onError }) =>
      documentSubscriptions.subscribeToRoster(parameters, {
        onData: roster =>
          roster?.members
            ? onData(roster)
            : onError(new Error(`rosters/${parameters.groupId} has no members; run \`npm run migrate\``)),
        onError,
      }),

    /** Emits whether Firestore currently has a connection to the server. */
    subscribeToServerConnection: ({ userId }, { onData, onError }) =>
      onSnapshot(
        doc(firestore, 'users', userId),
        LISTEN_OPTIONS,
        snapshot => onData(!snapshot.metadata.fromCache),
        onError,
      ),
  };
}

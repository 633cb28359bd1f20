import { collection, doc, limit, onSnapshot, orderBy, query, Timestamp, where } from 'firebase/firestore';

import { HOUR_MS, MAX_APPROVALS_PER_REQUEST, parseUser } from '@courtfolk/functions/domain';

import { convertDocument } from './convertDocument';
import { isRulesDenial } from './errors';
import { MAX_LISTED_UPCOMING_SESSIONS, NEXT_SESSION_COUNT } from './querySizes';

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

function subscribeToQuery(reference, observer) {
  return subscribeToServerData(reference, snapshot => snapshot.docs.map(convertDocument), observer);
}

/** A bound that stays the same for an hour lets Firestore serve equal queries from one listener. */
function getStartOfHour() {
  return Timestamp.fromMillis(Math.floor(Date.now() / HOUR_MS) * HOUR_MS);
}

/** Each subscription takes `(parameters, { onData, onError })` and returns a function that ends it. */
export function createSubscriptions(firestore) {
  function subscribeToDocument(path, observer) {
    return subscribeToServerData(doc(firestore, path), convertDocument, observer);
  }

  function subscribeToGroupQuery(collectionName, groupId, constraints, observer) {
    const groupFilter = where('groupId', '==', groupId);
    return subscribeToQuery(
      query(collection(firestore, collectionName), groupFilter, ...constraints),
      observer,
    );
  }

  return {
    /** Emits whether Firestore currently has a connection to the server. */
    subscribeToServerConnection: ({ userId }, { onData, onError }) =>
      onSnapshot(
        doc(firestore, 'users', userId),
        LISTEN_OPTIONS,
        snapshot => onData(!snapshot.metadata.fromCache),
        onError,
      ),

    subscribeToProfile: ({ userId }, { onData, onError }) =>
      subscribeToDocument(`users/${userId}`, { onData: user => onData(user && parseUser(user)), onError }),

    subscribeToNotifications({ userId, limitCount }, observer) {
      const notifications = collection(firestore, 'users', userId, 'notifications');
      return subscribeToQuery(
        query(notifications, orderBy('createdAt', 'desc'), limit(limitCount)),
        observer,
      );
    },

    subscribeToOwnMemberships({ userId }, observer) {
      const constraints = [where('userId', '==', userId), where('status', 'in', ['pending', 'active'])];
      return subscribeToQuery(query(collection(firestore, 'memberships'), ...constraints), observer);
    },

    subscribeToMembership: ({ groupId, userId }, observer) =>
      subscribeToDocument(`memberships/${groupId}_${userId}`, observer),

    subscribeToGroup: ({ groupId }, observer) => subscribeToDocument(`groups/${groupId}`, observer),

    subscribeToMembers: ({ groupId }, observer) =>
      subscribeToGroupQuery('memberships', groupId, [where('status', '==', 'active')], observer),

    subscribeToJoinRequests({ groupId }, observer) {
      const constraints = [
        where('status', '==', 'pending'),
        orderBy('requestedAt'),
        limit(MAX_APPROVALS_PER_REQUEST),
      ];
      return subscribeToGroupQuery('memberships', groupId, constraints, observer);
    },

    subscribeToInvites({ groupId }, observer) {
      const constraints = [
        where('revoked', '==', false),
        where('expiresAt', '>', getStartOfHour()),
        orderBy('expiresAt', 'desc'),
      ];
      return subscribeToGroupQuery('invites', groupId, constraints, observer);
    },

    subscribeToVenues: ({ groupId }, observer) => subscribeToGroupQuery('venues', groupId, [], observer),

    subscribeToNextSessions({ groupId }, observer) {
      const constraints = [where('status', '==', 'scheduled'), orderBy('startAt'), limit(NEXT_SESSION_COUNT)];
      return subscribeToGroupQuery('sessions', groupId, constraints, observer);
    },

    subscribeToUpcomingSessions({ groupId }, observer) {
      const constraints = [
        where('endAt', '>', getStartOfHour()),
        orderBy('endAt'),
        limit(MAX_LISTED_UPCOMING_SESSIONS),
      ];
      return subscribeToGroupQuery('sessions', groupId, constraints, observer);
    },

    subscribeToSession({ sessionId }, { onData, onError }) {
      // The rules deny a session that does not exist, because they read its `groupId`.
      const handleError = error => (isRulesDenial(error) ? onData(null) : onError(error));
      return subscribeToDocument(`sessions/${sessionId}`, { onData, onError: handleError });
    },

    subscribeToRsvps: ({ groupId, sessionId }, observer) =>
      subscribeToGroupQuery('rsvps', groupId, [where('sessionId', '==', sessionId)], observer),

    subscribeToOnMyWay: ({ groupId, sessionId }, observer) =>
      subscribeToGroupQuery('onMyWay', groupId, [where('sessionId', '==', sessionId)], observer),
  };
}

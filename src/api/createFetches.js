import { doc, getCountFromServer, getDocFromServer, getDocsFromServer } from 'firebase/firestore';

import { isRulesDenial } from './errors';
import { convertDocument, convertQuery } from './firestoreConversion';
import { FETCH_QUERIES } from './queries';

/** One-time reads. Each rejects when the server cannot be reached. */
export function createFetches(firestore) {
  async function fetchDocuments(description) {
    const snapshot = await getDocsFromServer(convertQuery(firestore, description));
    return snapshot.docs.map(convertDocument);
  }

  /** Returns null for a document that is deleted or of a group that the user has left. The rules deny both. */
  async function fetchGroupDocument(path) {
    try {
      return convertDocument(await getDocFromServer(doc(firestore, path)));
    } catch (error) {
      if (isRulesDenial(error)) {
        return null;
      }
      throw error;
    }
  }

  return {
    async fetchCurrentTerms() {
      const [terms] = await fetchDocuments(FETCH_QUERIES.fetchCurrentTerms());
      if (!terms) {
        throw new Error('The terms collection is empty; run `npm run terms:publish`');
      }
      return terms;
    },

    fetchSession: sessionId => fetchGroupDocument(`sessions/${sessionId}`),

    fetchPoll: pollId => fetchGroupDocument(`polls/${pollId}`),

    fetchRsvp: ({ sessionId, userId }) => fetchGroupDocument(`rsvps/${sessionId}_${userId}`),

    fetchGroup: groupId => fetchGroupDocument(`groups/${groupId}`),

    async fetchUnreadCount(parameters) {
      const snapshot = await getCountFromServer(
        convertQuery(firestore, FETCH_QUERIES.fetchUnreadCount(parameters)),
      );
      return snapshot.data().count;
    },

    /** Returns the Take turns sessions before `startAt`, oldest first. */
    async fetchTurnHistory(parameters) {
      return (await fetchDocuments(FETCH_QUERIES.fetchTurnHistory(parameters))).reverse();
    },

    /** Returns `{ sessions, nextCursor }`, newest first. `cursor` is null for the first page. */
    async fetchPastSessions(parameters) {
      const description = FETCH_QUERIES.fetchPastSessions(parameters);
      const sessions = await fetchDocuments(description);
      return { sessions, nextCursor: sessions[description.limitCount - 1] ?? null };
    },
  };
}

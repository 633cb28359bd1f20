import {
  collection,
  doc,
  documentId,
  getDocFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
} from 'firebase/firestore';

import { convertDocument } from './convertDocument';
import { isRulesDenial } from './errors';
import { PAST_SESSION_PAGE_SIZE } from './querySizes';

/** One-time reads. Each rejects when the server cannot be reached. */
export function createFetches(firestore) {
  async function fetchDocuments(collectionName, constraints) {
    const snapshot = await getDocsFromServer(query(collection(firestore, collectionName), ...constraints));
    return snapshot.docs.map(convertDocument);
  }

  return {
    async fetchCurrentTerms() {
      const [terms] = await fetchDocuments('terms', [orderBy('version', 'desc'), limit(1)]);
      if (!terms) {
        throw new Error('The terms collection is empty; run `npm run terms:publish`');
      }
      return terms;
    },

    /** Returns null for a session that is deleted or in a group that the user has left. The rules deny both. */
    async fetchSession(sessionId) {
      try {
        return convertDocument(await getDocFromServer(doc(firestore, 'sessions', sessionId)));
      } catch (error) {
        if (isRulesDenial(error)) {
          return null;
        }
        throw error;
      }
    },

    /** Returns `{ sessions, nextCursor }`, newest first. `cursor` is null for the first page. */
    async fetchPastSessions({ groupId, cursor }) {
      const sessions = await fetchDocuments('sessions', [
        where('groupId', '==', groupId),
        where('endAt', '<=', Timestamp.now()),
        orderBy('endAt', 'desc'),
        orderBy(documentId(), 'desc'),
        ...(cursor ? [startAfter(Timestamp.fromMillis(cursor.endAt), cursor.id)] : []),
        limit(PAST_SESSION_PAGE_SIZE),
      ]);
      return { sessions, nextCursor: sessions[PAST_SESSION_PAGE_SIZE - 1] ?? null };
    },
  };
}

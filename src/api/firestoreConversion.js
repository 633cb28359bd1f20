import { collection, limit, orderBy, query, startAfter, Timestamp, where } from 'firebase/firestore';

import { applyDocumentDefaults } from '@courtfolk/functions/domain';

/** Returns the Firestore query for a description from queries.js. */
export function convertQuery(
  firestore,
  { collectionPath, filters = [], orders = [], startAfterValues, limitCount },
) {
  return query(
    collection(firestore, collectionPath),
    ...filters.map(filter => where(...filter)),
    ...orders.map(order => orderBy(...order)),
    ...(startAfterValues ? [startAfter(...startAfterValues)] : []),
    ...(limitCount ? [limit(limitCount)] : []),
  );
}

/** Returns the snapshot's fields and `id`, with timestamps in epoch ms, or null if it does not exist. */
export function convertDocument(snapshot) {
  if (!snapshot.exists()) {
    return null;
  }
  const entries = Object.entries(snapshot.data({ serverTimestamps: 'estimate' })).map(([field, value]) => [
    field,
    value instanceof Timestamp ? value.toMillis() : value,
  ]);
  return { ...applyDocumentDefaults(snapshot.ref.parent.id, Object.fromEntries(entries)), id: snapshot.id };
}

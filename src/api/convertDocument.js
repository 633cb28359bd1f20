import { Timestamp } from 'firebase/firestore';

/** Returns the snapshot's fields and `id`, with timestamps in epoch ms, or null if it does not exist. */
export function convertDocument(snapshot) {
  if (!snapshot.exists()) {
    return null;
  }
  const entries = Object.entries(snapshot.data({ serverTimestamps: 'estimate' })).map(([field, value]) => [
    field,
    value instanceof Timestamp ? value.toMillis() : value,
  ]);
  return { ...Object.fromEntries(entries), id: snapshot.id };
}

// Each function reads inside `context.transaction` if the context has one.
import { Timestamp } from 'firebase-admin/firestore';

import { applyDocumentDefaults } from '../../domain/index.js';

/** Returns the fields with `id` and `ref`, and Timestamps as epoch ms. Returns null for a missing document. */
export function parseSnapshot(snapshot) {
  if (!snapshot.exists) {
    return null;
  }
  const fields = Object.entries(snapshot.data()).map(([name, value]) => [
    name,
    value instanceof Timestamp ? value.toMillis() : value,
  ]);
  const storedFields = Object.fromEntries(fields);
  return {
    ...applyDocumentDefaults(snapshot.ref.parent.id, storedFields),
    id: snapshot.id,
    ref: snapshot.ref,
  };
}

/** Returns `context` for reads that take no lock, and so contend with no other transaction. */
export function withoutTransaction(context) {
  return { ...context, transaction: null };
}

/** Reads all `refs` in one round trip and returns the documents in the same order, with `fieldMask` if given. */
export async function readDocuments({ firestore, transaction }, refs, fieldMask) {
  if (refs.length === 0) {
    return [];
  }
  const snapshots = await (transaction ?? firestore).getAll(...refs, { fieldMask });
  return snapshots.map(parseSnapshot);
}

export async function readDocument(context, ref) {
  const [result] = await readDocuments(context, [ref]);
  return result;
}

function runQuery({ transaction }, query) {
  return transaction ? transaction.get(query) : query.get();
}

export async function readQuery(context, query) {
  const snapshot = await runQuery(context, query);
  return snapshot.docs.map(parseSnapshot);
}

export async function countDocuments(context, query) {
  const snapshot = await runQuery(context, query.count());
  return snapshot.data().count;
}

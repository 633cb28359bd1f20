const SUBCOLLECTION_IDS = ['notifications', 'messages'];

/** Returns the fields of every document in the database by path, including those whose parent is deleted. */
export async function readAllDocuments({ firestore }) {
  const rootCollections = await firestore.listCollections();
  const queries = [...rootCollections, ...SUBCOLLECTION_IDS.map(id => firestore.collectionGroup(id))];
  const snapshots = await Promise.all(queries.map(query => query.get()));
  return Object.fromEntries(
    snapshots.flatMap(({ docs }) => docs.map(snapshot => [snapshot.ref.path, snapshot.data()])),
  );
}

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

/** Returns the sorted locations of `text` in the database, each as `<collection>.<field>` or `<collection>.path`. */
export async function findOccurrences(server, text) {
  const documents = await readAllDocuments(server);
  const locations = Object.entries(documents).flatMap(([path, fields]) =>
    Object.entries({ ...fields, path })
      .filter(([, value]) => JSON.stringify(value).includes(text))
      .map(([fieldName]) => `${path.split('/').at(-2)}.${fieldName}`),
  );
  return [...new Set(locations)].sort();
}

// Each `list…UserIds` function returns the seeded user ids that the outbox delivered to, sorted, with duplicates.

export async function listNotifiedUserIds({ firestore }) {
  const snapshot = await firestore.collectionGroup('notifications').get();
  return snapshot.docs.map(({ ref }) => ref.parent.parent.id).sort();
}

export function listPushedUserIds({ pushSender }) {
  return pushSender.sends
    .flatMap(({ deviceIds }) => deviceIds.map(deviceId => deviceId.replace('-device', '')))
    .sort();
}

export function listEmailedUserIds({ mailer }) {
  return mailer.emails.map(({ to }) => to.replace('@example.com', '')).sort();
}

export function listNotifications(server, userId) {
  return server.listDocuments(`users/${userId}/notifications`);
}

/** Returns the sorted ids of the users with a notification of `type`, once for each. */
export async function listRecipientIds({ firestore }, type) {
  const snapshot = await firestore.collectionGroup('notifications').where('type', '==', type).get();
  return snapshot.docs.map(({ ref }) => ref.parent.parent.id).sort();
}

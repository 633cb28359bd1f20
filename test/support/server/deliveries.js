// What the outbox delivered, in terms of the seeded user ids. Each list is sorted and keeps duplicates.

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

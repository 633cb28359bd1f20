import { FieldValue } from 'firebase-admin/firestore';

import { NOTIFICATION_LIFETIME_MS } from '../../domain/index.js';
import { isGroupAvailable } from '../access/groupAccess.js';
import { readDocument, readDocuments } from '../database/reads.js';
import { getGroupRef, getNotificationRef, getUserRef } from '../database/references.js';
import { runTransaction } from '../database/transactions.js';
import { splitIntoChunks } from '../utils/batches.js';

const USERS_PER_TRANSACTION = 250;

/** Reads the group and the users in the transaction, so nothing is written for one that is being deleted. */
async function storeChunk(context, { event, userIds, notificationId, blockableUserId, content }) {
  const { transaction } = context;
  const group = await readDocument(context, getGroupRef(context, event.groupId));
  if (!isGroupAvailable(group) && event.type !== 'groupDeleted') {
    return [];
  }
  const userRefs = userIds.map(userId => getUserRef(context, userId));
  const users = (await readDocuments(context, userRefs)).filter(
    user => user !== null && !user.blockedUserIds.includes(blockableUserId),
  );

  const storedUserIds = new Set(event.storedUserIds);
  const pendingUserIds = users.map(({ id }) => id).filter(userId => !storedUserIds.has(userId));
  for (const userId of pendingUserIds) {
    transaction.set(getNotificationRef(context, userId, notificationId), {
      ...content,
      createdAt: new Date(event.createdAt),
      readAt: null,
      expiresAt: new Date(event.createdAt + NOTIFICATION_LIFETIME_MS),
    });
  }
  if (pendingUserIds.length > 0) {
    transaction.update(event.ref, { storedUserIds: FieldValue.arrayUnion(...pendingUserIds) });
  }
  return users;
}

/**
 * Adds `content` to each user's in-app list as `notificationId`.
 * Returns the users that still exist and do not block `blockableUserId`.
 */
export async function storeNotifications(services, { userIds, ...notification }) {
  const users = [];
  for (const chunk of splitIntoChunks(userIds, USERS_PER_TRANSACTION)) {
    const chunkUsers = await runTransaction(services, context =>
      storeChunk(context, { ...notification, userIds: chunk }),
    );
    users.push(...chunkUsers);
  }
  return users;
}

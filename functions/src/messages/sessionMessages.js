import {
  canDeleteMessage,
  isAcceptingMessages,
  MAX_ANNOUNCEMENTS_PER_HOUR,
  MAX_MESSAGES_PER_WINDOW,
  MESSAGE_RATE_WINDOW_MS,
} from '../../domain/index.js';
import { requireGroupMember } from '../access/groupAccess.js';
import { assertSessionManager, requireSession, requireSessionAccess } from '../access/sessionAccess.js';
import { createRejection } from '../callables/createRejection.js';
import { recordAttempt, requireMemberRateLimit } from '../callables/rateLimits.js';
import { getCollection, queryOwnedDocuments } from '../database/collections.js';
import { deleteDocuments, processInTransactions } from '../database/pagination.js';
import { readDocument, withoutTransaction } from '../database/reads.js';
import { deriveDocumentId, getSessionMessageRef } from '../database/references.js';
import { writeSessionRevision } from '../database/sessionWrites.js';
import { enqueueEvent } from '../database/transactions.js';

function requireMessageLimits(context, groupId, isAnnouncement) {
  const messageLimit = {
    keys: ['message'],
    maxCount: MAX_MESSAGES_PER_WINDOW,
    windowMs: MESSAGE_RATE_WINDOW_MS,
    errorCode: 'message-limit',
  };
  const announcementLimit = {
    keys: ['announcement'],
    maxCount: MAX_ANNOUNCEMENTS_PER_HOUR,
    errorCode: 'announcement-limit',
  };
  const limits = isAnnouncement ? [announcementLimit, messageLimit] : [messageLimit];
  return Promise.all(limits.map(limit => requireMemberRateLimit(context, groupId, limit)));
}

export async function sendMessage(context, { sessionId, text, isAnnouncement = false }) {
  const { transaction, callerId: authorId, requestId, currentTime } = context;
  // Only an announcement writes the session, so a plain message takes no lock that RSVPs would wait for.
  const session = await requireSession(isAnnouncement ? context : withoutTransaction(context), sessionId);
  const { groupId } = session;
  const { membership } = await requireGroupMember(context, groupId);
  const messageId = deriveDocumentId(authorId, requestId, sessionId);
  const messageRef = getSessionMessageRef(context, messageId);
  if (await readDocument(context, messageRef)) {
    return { messageId };
  }

  if (isAnnouncement) {
    assertSessionManager(session, membership);
  }
  if (!isAcceptingMessages(session, currentTime)) {
    throw createRejection('thread-closed', `session ${sessionId} ended over a day ago`);
  }
  const rateLimits = await requireMessageLimits(context, groupId, isAnnouncement);

  rateLimits.forEach(rateLimit => recordAttempt(context, rateLimit));
  transaction.create(messageRef, {
    groupId,
    sessionId,
    authorId,
    text,
    isAnnouncement,
    createdAt: new Date(currentTime),
  });
  if (isAnnouncement) {
    writeSessionRevision(context, session, { announcement: { messageId, authorId, text } });
  }
  enqueueEvent(context, {
    type: isAnnouncement ? 'sessionAnnouncement' : 'sessionMessage',
    groupId,
    messageId,
    actorId: authorId,
  });
  return { messageId };
}

export async function requireMessage(context, messageId) {
  const message = await readDocument(context, getSessionMessageRef(context, messageId));
  if (message === null) {
    throw createRejection('message-not-found', `message ${messageId} does not exist`);
  }
  return message;
}

/** Deletes the message and its copy on the session. cleanUpDeletedMessage deletes those in notifications. */
export async function deleteMessage(context, { messageId }) {
  const message = await requireMessage(context, messageId);
  const { session, membership } = await requireSessionAccess(context, message.sessionId);
  if (!canDeleteMessage(message, membership)) {
    throw createRejection(
      'not-message-author',
      `caller is neither an admin nor the author of message ${messageId}`,
    );
  }

  context.transaction.delete(message.ref);
  if (session.announcement?.messageId === messageId) {
    writeSessionRevision(context, session, { announcement: null });
  }
  enqueueEvent(context, { type: 'messageDeleted', groupId: session.groupId, messageId });
}

export async function cleanUpDeletedMessage(context, { messageId }) {
  await Promise.all(
    queryOwnedDocuments(context, 'messageId', messageId).map(query => deleteDocuments(query)),
  );
}

/** Removes the author's announcements from their sessions. */
export function clearAnnouncements(services, authorId) {
  const query = getCollection(services.firestore, 'sessions').where('announcement.authorId', '==', authorId);
  return processInTransactions(services, query, (context, session) => {
    if (session.announcement?.authorId === authorId) {
      writeSessionRevision(context, session, { announcement: null });
    }
  });
}

import { buildMessagesDeepLink, getInOrMaybeUserIds } from '../../domain/index.js';
import { filterActiveMemberIds } from '../access/membershipReads.js';
import { readDocument, readDocuments } from '../database/reads.js';
import { deriveDocumentId, getSessionMessageRef, getSessionRef, getUserRef } from '../database/references.js';
import { formatSessionDates } from '../sessions/sessionFormatting.js';

/** Every message of a thread rewrites one row in the list. An announcement also reaches those who block its author. */
export async function composeSessionMessage(context, { groupId, messageId, actorId }) {
  const [message, author] = await readDocuments(context, [
    getSessionMessageRef(context, messageId),
    getUserRef(context, actorId),
  ]);
  const session = message && (await readDocument(context, getSessionRef(context, message.sessionId)));
  if (!session || !author) {
    return null;
  }

  const { isAnnouncement, text } = message;
  const heading = isAnnouncement ? `Announcement from ${author.displayName}` : author.displayName;
  return {
    notificationId: deriveDocumentId('thread', session.id),
    recipientIds: await filterActiveMemberIds(context, groupId, [
      ...getInOrMaybeUserIds(session),
      session.proposerId,
    ]),
    blockableUserId: isAnnouncement ? null : actorId,
    title: `${heading} · ${formatSessionDates([session])}`,
    detail: text,
    deepLinkUrl: buildMessagesDeepLink(groupId, session.id),
    listFields: { sessionId: session.id, messageId, authorId: actorId },
    email: isAnnouncement && { heading, sessions: [session] },
  };
}

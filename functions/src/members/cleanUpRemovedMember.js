import { getRespondentIds } from '../../domain/index.js';
import { deleteDocuments, processDocuments } from '../database/pagination.js';
import { queryUnendedSessions } from '../database/queries.js';
import { getUserRef } from '../database/references.js';
import { removeFormerMemberRsvp } from '../rsvps/removeFormerMemberRsvp.js';
import { readMembership } from './membershipReads.js';

export async function cleanUpRemovedMember(context, { id: eventId, groupId, userId, createdAt }) {
  const membership = await readMembership(context, groupId, userId);
  if (membership?.status === 'active') {
    return;
  }

  // The sessions that had not ended at the removal, however late this runs.
  const sessionsQuery = queryUnendedSessions({ ...context, currentTime: createdAt }, groupId);
  await processDocuments(sessionsQuery, async session => {
    if (getRespondentIds(session).includes(userId)) {
      await removeFormerMemberRsvp(context, { groupId, sessionId: session.id, userId });
    }
  });

  // On a retry, this event's own notification can already exist.
  const notifications = getUserRef(context, userId).collection('notifications');
  await deleteDocuments(notifications.where('groupId', '==', groupId), { excludedId: eventId });
}

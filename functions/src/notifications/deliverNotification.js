import { isGroupAvailable } from '../access/groupAccess.js';
import { readDocument } from '../database/reads.js';
import { getGroupRef } from '../database/references.js';
import { throwIfAnyRejected } from '../utils/batches.js';
import { renderUrgentEmail } from './renderUrgentEmail.js';
import { sendPushes } from './sendPushes.js';
import { sendUrgentEmails } from './sendUrgentEmails.js';
import { storeNotifications } from './storeNotifications.js';

/** Returns null if the group was deleted after `event`. */
async function readGroupName(context, event) {
  if (event.type === 'groupDeleted') {
    return event.deletedGroupName;
  }
  const group = await readDocument(context, getGroupRef(context, event.groupId));
  return isGroupAvailable(group) ? group.name : null;
}

/** Delivers to the in-app list, then by push and email. A failure of one of those two does not stop the other. */
export async function deliverNotification(
  context,
  event,
  { recipientIds, title, detail, deepLinkUrl, email },
) {
  const groupName = await readGroupName(context, event);
  if (groupName === null) {
    return;
  }

  const body = detail ? `${groupName} · ${detail}` : groupName;
  const content = { type: event.type, groupId: event.groupId, title, body, deepLinkUrl };
  const userIds = recipientIds.filter(userId => userId !== event.actorId);
  const users = await storeNotifications(context, { event, userIds, content });

  const deliveries = [sendPushes(context, { event, users, content })];
  if (email) {
    const emailRecipientIds = new Set(email.recipientIds);
    const emailUsers = users.filter(({ id }) => emailRecipientIds.has(id));
    const message = renderUrgentEmail({ title, body, groupName, sessions: email.sessions });
    deliveries.push(sendUrgentEmails(context, { event, users: emailUsers, message }));
  }
  throwIfAnyRejected(await Promise.allSettled(deliveries));
}

import { isEmailEnabled } from '../../domain/index.js';
import { isGroupAvailable } from '../access/groupAccess.js';
import { readDocument } from '../database/reads.js';
import { getGroupRef } from '../database/references.js';
import { sendEventEmails } from '../email/sendEventEmails.js';
import { throwIfAnyRejected } from '../utils/batches.js';
import { renderNotificationEmail } from './renderNotificationEmail.js';
import { sendPushes } from './sendPushes.js';
import { storeNotifications } from './storeNotifications.js';

/** Returns null if the group was deleted after `event`. Of a deleted group, only the name remains. */
async function readEventGroup(context, event) {
  if (event.type === 'groupDeleted') {
    return { id: event.groupId, name: event.deletedGroupName };
  }
  const group = await readDocument(context, getGroupRef(context, event.groupId));
  return isGroupAvailable(group) ? group : null;
}

async function sendNotificationEmails(context, { event, group, users, notification }) {
  if (!notification.email) {
    return;
  }
  const { type } = event;
  const emailRecipientIds = new Set(notification.email.recipientIds ?? notification.recipientIds);
  await sendEventEmails(context, {
    event,
    recipients: users.filter(
      user => emailRecipientIds.has(user.id) && isEmailEnabled(type, user.notificationSettings),
    ),
    renderMessage: user => renderNotificationEmail(context, { type, group, user, notification }),
  });
}

/** Delivers to the in-app list, then by push and email side by side, so neither delays or stops the other. */
export async function deliverNotification(context, event, notification) {
  const {
    notificationId = event.id,
    recipientIds,
    title,
    detail,
    deepLinkUrl,
    listFields,
    blockableUserId,
  } = notification;
  const group = await readEventGroup(context, event);
  if (group === null) {
    return;
  }

  const body = detail ? `${group.name} · ${detail}` : group.name;
  const content = { type: event.type, groupId: event.groupId, title, body, deepLinkUrl };
  const userIds = recipientIds.filter(userId => userId !== event.actorId);
  const users = await storeNotifications(context, {
    event,
    userIds,
    notificationId,
    blockableUserId,
    content: { ...content, ...listFields },
  });
  if (notification.isSilent) {
    return;
  }

  const deliveries = [
    sendPushes(context, { event, users, content: { notificationId, ...content } }),
    sendNotificationEmails(context, { event, group, users, notification }),
  ];
  throwIfAnyRejected(await Promise.allSettled(deliveries));
}

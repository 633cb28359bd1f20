import { FieldValue } from 'firebase-admin/firestore';

import { isAddressRefused } from '../email/createSmtpMailer.js';
import { splitIntoChunks, throwIfAnyRejected } from '../utils/batches.js';

const MAX_CONCURRENT_EMAILS = 5;

/** Resolves to the user's id once no further attempt is needed. */
async function sendEmail({ mailer, logger }, user, message) {
  try {
    await mailer.send({ to: user.email, ...message });
  } catch (error) {
    if (!isAddressRefused(error)) {
      throw error;
    }
    logger.warn(`SMTP server refused the address of user ${user.id} with code ${error.responseCode}`);
  }
  return user.id;
}

/** Sends `message` separately to each of the `users` who has urgent emails enabled and is not in `event.emailedUserIds`. */
export async function sendUrgentEmails(context, { event, users, message }) {
  const emailedUserIds = new Set(event.emailedUserIds);
  const pendingUsers = users.filter(
    user => !emailedUserIds.has(user.id) && user.notificationSettings.urgentEmail,
  );

  const results = [];
  for (const chunk of splitIntoChunks(pendingUsers, MAX_CONCURRENT_EMAILS)) {
    const chunkResults = await Promise.allSettled(chunk.map(user => sendEmail(context, user, message)));
    const deliveredUserIds = chunkResults
      .filter(({ status }) => status === 'fulfilled')
      .map(({ value }) => value);
    if (deliveredUserIds.length > 0) {
      await event.ref.update({ emailedUserIds: FieldValue.arrayUnion(...deliveredUserIds) });
    }
    results.push(...chunkResults);
  }
  throwIfAnyRejected(results);
}

import { FieldValue } from 'firebase-admin/firestore';

import { splitIntoChunks, throwIfAnyRejected } from '../utils/batches.js';
import { isAddressRefused } from './createSmtpMailer.js';

// Progress is recorded after each chunk, so a crash repeats at most this many emails.
const EMAILS_PER_CHUNK = 20;

/** Resolves to the recipient's id once no further attempt is needed. */
async function sendEmail({ mailer, logger }, recipient, renderMessage) {
  try {
    await mailer.send({ to: recipient.email, ...renderMessage(recipient) });
  } catch (error) {
    if (!isAddressRefused(error)) {
      throw error;
    }
    logger.warn(
      `SMTP server refused the address of recipient ${recipient.id} with code ${error.responseCode}`,
    );
  }
  return recipient.id;
}

/** Sends `renderMessage(recipient)` to each of the `recipients` (`{ id, email }`) not in `event.emailedUserIds`. */
export async function sendEventEmails(context, { event, recipients, renderMessage }) {
  const emailedIds = new Set(event.emailedUserIds);
  const pendingRecipients = recipients.filter(({ id }) => !emailedIds.has(id));

  const results = [];
  for (const chunk of splitIntoChunks(pendingRecipients, EMAILS_PER_CHUNK)) {
    const chunkResults = await Promise.allSettled(
      chunk.map(recipient => sendEmail(context, recipient, renderMessage)),
    );
    const deliveredIds = chunkResults
      .filter(({ status }) => status === 'fulfilled')
      .map(({ value }) => value);
    results.push(...chunkResults);
    // The SMTP server is down, and each further chunk would wait for its timeouts.
    if (deliveredIds.length === 0) {
      break;
    }
    await event.ref.update({ emailedUserIds: FieldValue.arrayUnion(...deliveredIds) });
  }
  throwIfAnyRejected(results);
}

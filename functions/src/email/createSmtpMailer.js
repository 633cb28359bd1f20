import { createTransport } from 'nodemailer';

import { SECOND_MS } from '../../domain/index.js';

// Nodemailer's defaults are up to 10 minutes, far longer than a user waits for a sign-in code.
const DEFAULT_TIMEOUT_MS = 8 * SECOND_MS;

/** The settings are getters because a deployed function can read its secrets only while it handles a request. */
export function createSmtpMailer({ getSmtpUrl, getFromAddress, timeoutMs = DEFAULT_TIMEOUT_MS }) {
  async function send({ to, subject, text, html }) {
    const transport = createTransport({
      url: getSmtpUrl(),
      dnsTimeout: timeoutMs,
      connectionTimeout: timeoutMs,
      greetingTimeout: timeoutMs,
      socketTimeout: timeoutMs,
    });
    await transport.sendMail({ from: getFromAddress(), to, subject, text, html });
  }

  return { send };
}

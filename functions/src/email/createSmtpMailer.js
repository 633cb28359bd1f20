import { createTransport } from 'nodemailer';

import { normalizeEmail, SECOND_MS } from '../../domain/index.js';

// Nodemailer's defaults are up to 10 minutes, far longer than a user waits for a sign-in code.
const DEFAULT_TIMEOUT_MS = 8 * SECOND_MS;
const MAX_POOL_CONNECTIONS = 5;
const MIN_PERMANENT_SMTP_CODE = 500;

/** A 5xx reply to any other command, such as a failed login, is a fault of the sender and is retried. */
export function isAddressRefused(error) {
  return error.command === 'RCPT TO' && error.responseCode >= MIN_PERMANENT_SMTP_CODE;
}

/** The settings are getters because a deployed function can read its secrets only while it handles a request. */
export function createSmtpMailer({
  getSmtpUrl,
  getFromAddress,
  isTlsRequired = false,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}) {
  let pooledTransport;

  function openTransport(options) {
    return createTransport({
      url: getSmtpUrl(),
      // A function's host name is not a domain, so the default greeting would be [127.0.0.1], which relays refuse.
      name: normalizeEmail(getFromAddress()).split('@').at(-1),
      requireTLS: isTlsRequired,
      dnsTimeout: timeoutMs,
      connectionTimeout: timeoutMs,
      greetingTimeout: timeoutMs,
      socketTimeout: timeoutMs,
      ...options,
    });
  }

  /** A user is waiting for an `isInteractive` message, so it takes its own connection instead of the pool's queue. */
  async function send({ to, subject, text, html, headers, isInteractive }) {
    pooledTransport ??= openTransport({ pool: true, maxConnections: MAX_POOL_CONNECTIONS });
    const transport = isInteractive ? openTransport() : pooledTransport;
    await transport.sendMail({ from: getFromAddress(), to, subject, text, html, headers });
  }

  return { send };
}

import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { LOOPBACK_HOST, SMTP_PORT } from '../devConfig.mjs';

/** Maps lower-case names to unfolded values. mailparser's own `headers` merges the List-* headers into an object. */
function parseHeaders(headerLines) {
  return Object.fromEntries(
    headerLines.map(({ key, line }) => [
      key,
      line
        .slice(key.length + 1)
        .replace(/\r?\n/g, '')
        .trim(),
    ]),
  );
}

/** Accepts every message, relays none, and calls `onEmail({ recipients, subject, text, html, headers })`. */
export async function startSmtpServer(scope, { onEmail }) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject, text, html, headerLines }) => {
        const recipients = envelope.rcptTo.map(({ address }) => address);
        onEmail({ recipients, subject, text, html, headers: parseHeaders(headerLines) });
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', error => console.error(`[smtp] ${error.message}`));
  await once(smtpServer.listen(SMTP_PORT, LOOPBACK_HOST), 'listening');
  scope.addCleanup(() => smtpServer.close());
}

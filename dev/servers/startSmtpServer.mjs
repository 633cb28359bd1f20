import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { LOOPBACK_HOST, SMTP_PORT } from '../devConfig.mjs';

/** Accepts every message, relays none, and calls `onEmail({ recipients, subject, text })`. */
export async function startSmtpServer(scope, { onEmail }) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject, text }) => {
        onEmail({ recipients: envelope.rcptTo.map(({ address }) => address), subject, text });
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', error => console.error(`[smtp] ${error.message}`));
  await once(smtpServer.listen(SMTP_PORT, LOOPBACK_HOST), 'listening');
  scope.addCleanup(() => smtpServer.close());
}

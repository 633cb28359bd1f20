import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { createSmtpMailer } from '../../../functions/src/email/createSmtpMailer.js';

function createSmtpError(responseCode) {
  return responseCode ? Object.assign(new Error('refused by the test'), { responseCode }) : null;
}

/**
 * Runs an SMTP server on a free loopback port. A test sets `replyCodeByAddress[address]` to refuse that sender
 * or recipient, or `isUnresponsive` to withhold the greeting. Accepted messages are parsed into `emails`.
 */
export function setUpSmtpServer() {
  let heldCallbacks;
  let hold;

  const smtp = {
    createMailer: options =>
      createSmtpMailer({
        getSmtpUrl: () => `smtp://127.0.0.1:${smtpServer.server.address().port}`,
        getFromAddress: () => 'Courtfolk <sender@example.com>',
        ...options,
      }),
    listRecipients: () => smtp.emails.map(({ to }) => to.text).sort(),

    /** Stalls the next `count` messages until releaseMessages. Resolves when all of them are stalled. */
    holdMessages: count =>
      new Promise(resolve => {
        hold = { count, resolve };
      }),
    releaseMessages: () => heldCallbacks.forEach(callback => callback()),
  };

  function checkAddress({ address }, session, callback) {
    callback(createSmtpError(smtp.replyCodeByAddress[address]));
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect(session, callback) {
      smtp.connectionCount++;
      if (!smtp.isUnresponsive) {
        callback();
      }
    },
    onMailFrom(address, session, callback) {
      if (heldCallbacks.length === hold.count) {
        checkAddress(address, session, callback);
      } else if (heldCallbacks.push(callback) === hold.count) {
        hold.resolve();
      }
    },
    onRcptTo: checkAddress,
    async onData(stream, session, callback) {
      smtp.emails.push(await simpleParser(stream));
      callback();
    },
  });

  beforeAll(() => once(smtpServer.listen(0, '127.0.0.1'), 'listening'));
  beforeEach(() => {
    Object.assign(smtp, { emails: [], replyCodeByAddress: {}, isUnresponsive: false, connectionCount: 0 });
    heldCallbacks = [];
    hold = { count: 0 };
  });
  afterAll(() => new Promise(resolve => smtpServer.close(resolve)));

  return smtp;
}

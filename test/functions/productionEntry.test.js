// functions/index.js with its settings in the environment, as Cloud Functions passes them.
import { once } from 'node:events';

import { deleteApp, getApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { createTestProjectId } from '../support/server/setUpTestServer.js';

const PROJECT_ID = createTestProjectId();
const PASSWORD = 'p@ss/word';
// The SMTP server's built-in certificate is self-signed.
const ACCEPT_CERTIFICATE = '?tls.rejectUnauthorized=false';

let functions;
let smtpServer;
let deliveries;
let loginCount;

async function startSmtpServer({ urlQuery = '', ...serverOptions } = {}) {
  smtpServer = new SMTPServer({
    disableReverseLookup: true,
    onAuth({ username, password }, session, callback) {
      loginCount++;
      callback(password === PASSWORD ? null : new Error('incorrect password'), { user: username });
    },
    async onData(stream, session, callback) {
      deliveries.push({ session: { ...session }, email: await simpleParser(stream) });
      callback();
    },
    ...serverOptions,
  });
  // A client that rejects the certificate closes the connection during the handshake.
  smtpServer.on('error', jest.fn());
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  const { port } = smtpServer.server.address();
  process.env.SMTP_URL = `smtp://mailer:${encodeURIComponent(PASSWORD)}@127.0.0.1:${port}${urlQuery}`;
}

function requestSignInCode(email) {
  return functions.requestSignInCode.run({ data: { email } });
}

beforeAll(() => {
  Object.assign(process.env, {
    GCLOUD_PROJECT: PROJECT_ID,
    FIREBASE_CONFIG: JSON.stringify({ projectId: PROJECT_ID }),
    SIGN_IN_CODE_SECRET: 'test-secret',
    EMAIL_FROM_ADDRESS: 'Courtfolk <hello@courtfolk.example>',
    MAX_SIGN_IN_CODES_PER_HOUR: '2000',
    MAX_SIGN_IN_CODES_PER_IP_PER_HOUR: '200',
  });
  functions = require('../../functions/index.js');
});

beforeEach(() => {
  deliveries = [];
  loginCount = 0;
  jest.spyOn(logger, 'error').mockImplementation();
});

afterAll(async () => {
  await getFirestore().terminate();
  await deleteApp(getApp());
});

test('every function has an instance cap', () => {
  const uncappedNames = Object.keys(functions).filter(name => !(functions[name].__endpoint.maxInstances > 0));

  expect(uncappedNames).toEqual([]);
});

describe('the mailer', () => {
  afterEach(() => new Promise(resolve => smtpServer.close(resolve)));

  test("greets with the sender's domain", async () => {
    await startSmtpServer({ urlQuery: ACCEPT_CERTIFICATE });

    await requestSignInCode('maya@example.com');

    expect(deliveries).toMatchObject([{ session: { hostNameAppearsAs: 'courtfolk.example' } }]);
  });

  test('logs in after STARTTLS', async () => {
    await startSmtpServer({ urlQuery: ACCEPT_CERTIFICATE });

    await requestSignInCode('noor@example.com');

    expect(deliveries).toMatchObject([{ session: { secure: true, user: 'mailer' } }]);
  });

  test("links to the project's own pages", async () => {
    await startSmtpServer({ urlQuery: ACCEPT_CERTIFICATE });

    await requestSignInCode('ben@example.com');

    expect(deliveries[0].email.html).toContain(`us-central1-${PROJECT_ID}.cloudfunctions.net/web/privacy`);
  });

  test('sends no password to a server without STARTTLS', async () => {
    await startSmtpServer({ disabledCommands: ['STARTTLS'], allowInsecureAuth: true });

    await expect(requestSignInCode('omar@example.com')).rejects.toThrow();

    expect(loginCount).toBe(0);
  });

  test('sends no password to a server with an untrusted certificate', async () => {
    await startSmtpServer();

    await expect(requestSignInCode('priya@example.com')).rejects.toThrow();

    expect(loginCount).toBe(0);
  });
});

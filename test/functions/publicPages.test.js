import { findOrCreateUser } from '../../functions/src/auth/findOrCreateUser.js';
import { publishTerms } from '../../functions/src/terms/publishTerms.js';
import { setUpTestServer, WEB_BASE_URL } from '../support/server/setUpTestServer.js';
import { setUpWebServer } from '../support/server/setUpWebServer.js';

const EMAIL = 'maya@example.com';
const DELETE_URL = `${WEB_BASE_URL}/delete-account`;

const server = setUpTestServer();
const { requestPage, postForm } = setUpWebServer(server);

test.each([
  ['privacy', 'What we keep'],
  ['terms', 'Turn up on time.'],
  ['support', 'No sign-in code?'],
])('/%s shows its text with the operator and the support address', async (path, expectedText) => {
  await publishTerms(server, 'Turn up on time.');

  const { text } = await requestPage(`${WEB_BASE_URL}/${path}`);

  expect(text).toContain(expectedText);
  expect(text).toMatch(/Example Operator.*mailto:support@courtfolk\.example/s);
});

test.each(['privacy', 'terms', 'support'])('an email links to /%s', async path => {
  await server.call('requestSignInCode', null, { email: EMAIL });

  expect(server.mailer.emails[0].html).toContain(`href="${WEB_BASE_URL}/${path}"`);
});

describe('/delete-account', () => {
  async function requestCode() {
    await postForm(DELETE_URL, { email: ' Maya@Example.com ' });
    return server.mailer.emails.at(-1).subject.slice(0, 6);
  }

  test('deletes the account after the emailed code', async () => {
    const userId = await findOrCreateUser(server, EMAIL);

    await postForm(DELETE_URL, { email: EMAIL, code: await requestCode() });

    expect(await server.readDocument(`users/${userId}`)).toBeNull();
  });

  test('deletes nothing after an incorrect code', async () => {
    const userId = await findOrCreateUser(server, EMAIL);
    const code = (await requestCode()) === '000000' ? '000001' : '000000';

    await postForm(DELETE_URL, { email: EMAIL, code });

    expect(await server.readDocument(`users/${userId}`)).not.toBeNull();
  });

  test('names the groups of which the user is the only admin', async () => {
    const userId = await findOrCreateUser(server, EMAIL);
    await server.call('createGroup', userId, {
      requestId: 'request1',
      name: 'Monday Ladder',
      sport: 'squash',
      timeZone: 'UTC',
    });

    const { text } = await postForm(DELETE_URL, { email: EMAIL, code: await requestCode() });

    expect(text).toContain('the only admin of: Monday Ladder');
  });

  test('creates no account for an address without one', async () => {
    await postForm(DELETE_URL, { email: EMAIL, code: await requestCode() });

    expect(await server.listDocuments('users')).toEqual([]);
  });

  test('keeps an invalid address in its field', async () => {
    const { text } = await postForm(DELETE_URL, { email: 'maya@"example' });

    expect(text).toContain('name="email" value="maya@&#34;example"');
  });
});

import { seedGroups } from '../support/server/seedData.js';
import { readAllDocuments } from '../support/server/serverState.js';
import { buildSessionRequest } from '../support/server/sessionFixtures.js';
import { setUpTestServer, WEB_BASE_URL } from '../support/server/setUpTestServer.js';
import { expectNoGroupData, findEmailLink, setUpWebServer } from '../support/server/setUpWebServer.js';

const PURPOSES = ['rsvp', 'join', 'unsubscribe', 'leave', 'calendar'];
const FORM_FIELDS = { status: 'in', displayName: 'Doris' };

const server = setUpTestServer();
const { requestPage, postForm } = setUpWebServer(server);
let sessionId;
let urls;

beforeEach(async () => {
  await seedGroups(server);
  ({ sessionId } = await server.call('createSession', 'member1', buildSessionRequest()));
  await server.call('sendEmailInvites', 'admin1', {
    groupId: 'group1',
    emailAddresses: ['doris@example.com'],
  });
  await server.drainOutbox();
  urls = {
    rsvp: findEmailLink(server, 'member2@example.com', 'rsvp'),
    unsubscribe: findEmailLink(server, 'member2@example.com', 'unsubscribe'),
    join: findEmailLink(server, 'doris@example.com', 'join'),
    calendar: (await server.call('createCalendarLink', 'member2', {})).url,
  };
  await postForm(urls.unsubscribe, { action: 'leave' });
  urls.leave = findEmailLink(server, 'member2@example.com', 'leave');
});

function getToken(purpose) {
  return urls[purpose]
    .split('/')
    .at(-1)
    .replace(/\.ics$/, '');
}

function encodeSegment(value) {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

async function expectTokensRejected(purpose, tokens, status) {
  const documentsBefore = await readAllDocuments(server);
  for (const token of tokens) {
    const url = urls[purpose].replace(getToken(purpose), token);
    expectNoGroupData(await requestPage(url), status);
    expectNoGroupData(await postForm(url, FORM_FIELDS), status);
  }
  expect(await readAllDocuments(server)).toEqual(documentsBefore);
}

describe.each(PURPOSES)('the %s link', purpose => {
  test('answers GET and HEAD without a write', async () => {
    const documentsBefore = await readAllDocuments(server);

    for (const method of ['GET', 'HEAD']) {
      expect(await requestPage(urls[purpose], { method })).toMatchObject({ status: 200 });
    }
    expect(await readAllDocuments(server)).toEqual(documentsBefore);
  });

  test('rejects an altered token', async () => {
    const [header, payload, signature] = getToken(purpose).split('.');
    const claims = JSON.parse(Buffer.from(payload, 'base64url'));
    const alteredTokens = [
      `${header}.${encodeSegment({ ...claims, userId: 'member3' })}.${signature}`,
      `${header}.${payload}.${signature.slice(0, -5)}`,
      `${encodeSegment({ alg: 'none' })}.${payload}.`,
      '%E0%A4%A',
    ];

    await expectTokensRejected(purpose, alteredTokens, 404);
  });

  test('rejects the token of every other purpose', async () => {
    await expectTokensRejected(purpose, PURPOSES.filter(other => other !== purpose).map(getToken), 404);
  });
});

test.each([
  ['leave', '2027-03-01T13:00:00Z'],
  ['rsvp', '2027-03-03T01:30:00Z'],
  ['join', '2027-03-08T12:00:00Z'],
])('the %s link expires at %s', async (purpose, isoTime) => {
  server.setTime(isoTime);
  await expectTokensRejected(purpose, [getToken(purpose)], 410);

  server.advanceTime(-1);
  expect(await requestPage(urls[purpose])).toMatchObject({ status: 200 });
});

test("the line-up's link opens the app and reveals nothing", async () => {
  const page = await requestPage(`${WEB_BASE_URL}/session/group1/${sessionId}`);

  expect(page.text).toContain(`href="courtfolk://groups/group1/sessions/${sessionId}"`);
  expectNoGroupData(page, 200);
});

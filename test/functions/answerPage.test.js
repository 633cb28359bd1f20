import { seedGroups } from '../support/server/seedData.js';
import { buildSessionRequest, readSession } from '../support/server/sessionFixtures.js';
import { setUpTestServer } from '../support/server/setUpTestServer.js';
import { findEmailLink, setUpWebServer } from '../support/server/setUpWebServer.js';

const server = setUpTestServer();
const { requestPage, postForm } = setUpWebServer(server);
let sessionId;
let answerUrl;

beforeEach(async () => {
  await seedGroups(server);
  ({ sessionId } = await server.call('createSession', 'member1', buildSessionRequest({ capacity: 2 })));
  await server.drainOutbox();
  answerUrl = findEmailLink(server, 'member2@example.com', 'rsvp');
});

test("an email's button opens the page with that choice ready", async () => {
  const { text } = await requestPage(`${answerUrl}?status=in`);

  expect(text).toContain('name="status" value="in">Confirm: I&#39;m In');
});

test('a POST takes a spot', async () => {
  await postForm(answerUrl, { status: 'in', baseRevision: 1 });

  expect(await readSession(server, sessionId)).toMatchObject({ confirmedUserIds: ['member2'] });
});

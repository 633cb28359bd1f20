import ICAL from 'ical.js';

import { seedDocuments, seedGroups } from '../support/server/seedData.js';
import { findOccurrences } from '../support/server/serverState.js';
import { createTestSession, setRsvps } from '../support/server/sessionFixtures.js';
import { setUpTestServer } from '../support/server/setUpTestServer.js';
import { expectNoGroupData, setUpWebServer } from '../support/server/setUpWebServer.js';

const server = setUpTestServer();
const { requestPage } = setUpWebServer(server);
let sessionId;
let feedUrl;

beforeEach(async () => {
  await seedGroups(server);
  sessionId = await createTestSession(server, {
    capacity: 2,
    note: 'Gate code 4711',
    rsvps: { member2: 'in' },
  });
  feedUrl = await createFeedUrl();
});

async function createFeedUrl(request = {}) {
  return (await server.call('createCalendarLink', 'member2', request)).url;
}

/** Returns each event's property values by name. */
function parseEvents(text) {
  return new ICAL.Component(ICAL.parse(text))
    .getAllSubcomponents('vevent')
    .map(event =>
      Object.fromEntries(
        event.getAllProperties().map(property => [property.name, String(property.getFirstValue())]),
      ),
    );
}

async function readEvents() {
  return parseEvents((await requestPage(feedUrl)).text);
}

test('an "in" session is a confirmed event', async () => {
  expect(await readEvents()).toMatchObject([
    {
      dtstart: '2027-03-03T00:00:00Z',
      dtend: '2027-03-03T01:30:00Z',
      location: 'Harbour Club, 18 Mill Lane',
      status: 'CONFIRMED',
    },
  ]);
});

test('a "maybe" session is tentative', async () => {
  await setRsvps(server, sessionId, { member2: 'maybe' });

  expect(await readEvents()).toMatchObject([{ status: 'TENTATIVE' }]);
});

test('a waitlisted session is tentative', async () => {
  await setRsvps(server, sessionId, { member2: 'out', member1: 'in', member3: 'in' });
  await setRsvps(server, sessionId, { member2: 'in' });

  expect(await readEvents()).toMatchObject([{ status: 'TENTATIVE' }]);
});

test('a cancelled session is marked cancelled', async () => {
  await server.call('cancelSession', 'member1', { sessionId });

  expect(await readEvents()).toMatchObject([{ status: 'CANCELLED' }]);
});

test.each([
  ['an "out" answer', () => setRsvps(server, sessionId, { member2: 'out' })],
  ['leaving the group', () => server.call('leaveGroup', 'member2', { groupId: 'group1' })],
  ['group deletion', () => server.call('deleteGroup', 'admin1', { groupId: 'group1' })],
])('%s removes the event', async (description, changeState) => {
  await changeState();

  expect(await readEvents()).toEqual([]);
});

test.each([
  ['2027-04-01T23:59:00Z', 1],
  ['2027-04-02T01:31:00Z', 0],
])('at %s, around 30 days later, the feed has %i events', async (isoTime, eventCount) => {
  server.setTime(isoTime);

  expect(await readEvents()).toHaveLength(eventCount);
});

test("the UID is that of the session's own file", async () => {
  const { base64Content } = await server.call('exportSessionCalendar', 'member2', { sessionId });
  const [{ uid }] = parseEvents(Buffer.from(base64Content, 'base64').toString());

  expect(await readEvents()).toMatchObject([{ uid }]);
});

test('the feed holds no names, notes or tokens', async () => {
  const { text } = await requestPage(feedUrl);

  expect(text).not.toMatch(/Name of|Seeded name|Gate code|eyJhbGci/);
});

test("users' text stays text", async () => {
  const name = 'A;B, \\ 🎾\nEND:VEVENT';
  await seedDocuments(server, { 'groups/group1': { name } });

  expect(await readEvents()).toMatchObject([{ summary: expect.stringContaining(name) }]);
});

test('the link stays the same until it is replaced', async () => {
  expect(await createFeedUrl()).toBe(feedUrl);
});

test('replacing the link ends the old one', async () => {
  const newFeedUrl = await createFeedUrl({ shouldRotateToken: true });

  expectNoGroupData(await requestPage(feedUrl), 404);
  expect(await requestPage(newFeedUrl)).toMatchObject({ status: 200 });
});

test('deleting the account ends the link and deletes its document', async () => {
  await server.call('deleteAccount', 'member2', {});
  expectNoGroupData(await requestPage(feedUrl), 404);

  await server.drainOutbox();
  expect(await findOccurrences(server, 'member2')).toEqual([]);
});

test('asks for an hourly refresh', async () => {
  expect((await requestPage(feedUrl)).text).toContain('REFRESH-INTERVAL;VALUE=DURATION:PT1H');
});

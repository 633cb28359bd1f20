import { seedGroups } from '../support/server/seedData.js';
import { createTestSession, setRsvps } from '../support/server/sessionFixtures.js';
import { setUpTestServer } from '../support/server/setUpTestServer.js';

const server = setUpTestServer();
let sessionId;

beforeEach(async () => {
  await seedGroups(server);
  sessionId = await createTestSession(server);
});

/** Returns the unfolded content lines of the exported file. */
async function exportLines() {
  const { base64Content } = await server.call('exportSessionCalendar', 'member2', { sessionId });
  return Buffer.from(base64Content, 'base64').toString().replaceAll('\r\n ', '').split(/\r?\n/);
}

test('names the file after the date at the court', async () => {
  const { fileName } = await server.call('exportSessionCalendar', 'member2', { sessionId });

  expect(fileName).toBe('courtfolk-2027-03-02.ics');
});

test('exports the session with UTC times', async () => {
  expect(await exportLines()).toEqual(
    expect.arrayContaining([
      `UID:courtfolk-session-${sessionId}`,
      'SEQUENCE:0',
      'DTSTART:20270303T000000Z',
      'DTEND:20270303T013000Z',
      'SUMMARY:Squash with Tuesday Smash',
      'LOCATION:Harbour Club\\, 18 Mill Lane',
      'STATUS:CONFIRMED',
    ]),
  );
});

test('an edit increments the sequence number under the same UID', async () => {
  await server.call('updateSession', 'member1', { sessionId, durationMin: 60 });

  expect(await exportLines()).toEqual(
    expect.arrayContaining([`UID:courtfolk-session-${sessionId}`, 'SEQUENCE:1']),
  );
});

test('an RSVP keeps the sequence number', async () => {
  await setRsvps(server, sessionId, { member2: 'in' });

  expect(await exportLines()).toContain('SEQUENCE:0');
});

test('a cancelled session is exported as cancelled', async () => {
  await server.call('cancelSession', 'member1', { sessionId });

  expect(await exportLines()).toEqual(expect.arrayContaining(['STATUS:CANCELLED', 'SEQUENCE:1']));
});

test('a note with iCalendar syntax is escaped', async () => {
  await server.call('updateSession', 'member1', { sessionId, note: '🎾 a; b, c\nEND:VEVENT' });

  expect(await exportLines()).toContain('DESCRIPTION:🎾 a\\; b\\, c\\nEND:VEVENT');
});

async function exportText() {
  const { base64Content } = await server.call('exportSessionCalendar', 'member2', { sessionId });
  return Buffer.from(base64Content, 'base64').toString();
}

test('ends the last line with CRLF', async () => {
  expect(await exportText()).toMatch(/END:VCALENDAR\r\n$/);
});

test('writes a stored vertical tab or form feed as a line break', async () => {
  await server.firestore.doc(`sessions/${sessionId}`).update({ note: 'One\vTwo\fThree' });

  expect(await exportLines()).toContain('DESCRIPTION:One\\nTwo\\nThree');
});

test('folds a long note into lines of at most 75 octets', async () => {
  await server.call('updateSession', 'member1', { sessionId, note: 'é🎾 long note '.repeat(30) });

  const octetCounts = (await exportText()).split('\r\n').map(line => Buffer.byteLength(line));

  expect(Math.max(...octetCounts)).toBeLessThanOrEqual(75);
});

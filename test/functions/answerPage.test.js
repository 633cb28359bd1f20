import { publishTerms } from '../../functions/src/terms/publishTerms.js';
import { seedDocuments, seedGroups } from '../support/server/seedData.js';
import { listEmailedUserIds, readAllDocuments } from '../support/server/serverState.js';
import { buildSessionRequest, readSession, setRsvps } from '../support/server/sessionFixtures.js';
import { setUpTestServer } from '../support/server/setUpTestServer.js';
import { expectNoGroupData, findEmailLink, setUpWebServer } from '../support/server/setUpWebServer.js';

const server = setUpTestServer();
const { requestPage, postForm } = setUpWebServer(server);
let sessionId;
let answerUrl;

// The session ends at 2027-03-03T01:30Z.
beforeEach(async () => {
  await seedGroups(server);
  ({ sessionId } = await server.call('createSession', 'member1', buildSessionRequest({ capacity: 2 })));
  await server.drainOutbox();
  answerUrl = findEmailLink(server, 'member2@example.com', 'rsvp');
});

async function readPageText(query = '') {
  return (await requestPage(`${answerUrl}${query}`)).text;
}

function updateSession(fields) {
  return server.call('updateSession', 'member1', { sessionId, ...fields });
}

describe('reading', () => {
  test("an email's button opens the page with its status preselected", async () => {
    expect(await readPageText('?status=in')).toContain('name="status" value="in">Confirm: I&#39;m In');
  });

  test.each(['GET', 'HEAD'])('%s changes nothing', async method => {
    const documentsBefore = await readAllDocuments(server);

    expect(await requestPage(`${answerUrl}?status=in`, { method })).toMatchObject({ status: 200 });
    expect(await readAllDocuments(server)).toEqual(documentsBefore);
  });

  test('shows the headcount', async () => {
    await setRsvps(server, sessionId, { member3: 'in' });

    expect(await readPageText()).toContain('1 in / 2');
  });

  test('shows only first names', async () => {
    await seedDocuments(server, { 'memberships/group1_member3': { displayName: 'Priya Raman' } });
    await setRsvps(server, sessionId, { member3: 'in' });

    const text = await readPageText();

    expect(text).toContain('Priya');
    expect(text).not.toContain('Raman');
  });

  test.each(['Directions', 'Add to calendar', 'Open in Courtfolk'])('links to %s', async label => {
    expect(await readPageText()).toContain(`>${label}</a>`);
  });

  test("escapes users' text", async () => {
    const markup = '<i>{{ title }}</i>';
    await seedDocuments(server, {
      'groups/group1': { name: markup },
      'users/member2': { displayName: markup },
      [`sessions/${sessionId}`]: { note: markup, venue: { name: markup, address: markup, notes: markup } },
    });

    const text = await readPageText();

    expect(text).toContain('&lt;i&gt;{{ title }}&lt;/i&gt;');
    expect(text).not.toContain('<i>');
  });

  test.each([
    ['is not cached', { 'cache-control': 'no-store' }],
    ['sends no referrer', { 'referrer-policy': 'no-referrer' }],
    [
      'loads nothing from another host',
      { 'content-security-policy': expect.stringContaining("default-src 'none'") },
    ],
  ])('%s', async (description, expectedHeaders) => {
    const { headers } = await requestPage(answerUrl);

    expect(Object.fromEntries(headers)).toMatchObject(expectedHeaders);
  });

  test('warns before giving up a spot', async () => {
    await setRsvps(server, sessionId, { member2: 'in' });

    expect(await readPageText('?status=out')).toContain('Give up your spot?');
  });
});

describe('answering', () => {
  test('a POST takes a spot', async () => {
    await postForm(answerUrl, { status: 'in', baseRevision: 1 });

    expect(await readSession(server, sessionId)).toMatchObject({ confirmedUserIds: ['member2'] });
  });

  test('a double tap succeeds twice', async () => {
    const pages = await Promise.all([1, 2].map(() => postForm(answerUrl, { status: 'in', baseRevision: 1 })));

    expect(pages.map(({ status }) => status)).toEqual([303, 303]);
  });

  test('a full session shows the waitlist position', async () => {
    await setRsvps(server, sessionId, { member1: 'in', member3: 'in' });

    await postForm(answerUrl, { status: 'in', baseRevision: 1 });

    expect(await readPageText()).toContain('number 1 on the waitlist');
  });

  test('giving up a spot promotes and emails the first waitlisted player', async () => {
    await setRsvps(server, sessionId, { member1: 'in', member2: 'in', member3: 'in' });
    const { revision } = await readSession(server, sessionId);
    server.mailer.emails.length = 0;

    await postForm(answerUrl, { status: 'out', baseRevision: revision });
    await server.drainOutbox();

    expect(listEmailedUserIds(server)).toEqual(['member3']);
  });

  test.each([
    ['The time or venue has changed.', () => updateSession({ localStartDateTime: '2027-03-03T19:00' })],
    ['Your answer was changed somewhere else.', () => setRsvps(server, sessionId, { member2: 'out' })],
    ['This session is cancelled.', () => server.call('cancelSession', 'member1', { sessionId })],
  ])('a stale form saves nothing and says "%s"', async (message, changeSession) => {
    await changeSession();

    const page = await postForm(answerUrl, { status: 'in', baseRevision: 1 });

    expect(page).toMatchObject({ status: 409, text: expect.stringContaining(message) });
    expect(await readSession(server, sessionId)).toMatchObject({ confirmedUserIds: [] });
  });

  test.each([{}, { status: 'yes' }, { status: 'in', baseRevision: 'x' }])('rejects %j', async fields => {
    expect(await postForm(answerUrl, fields)).toMatchObject({ status: 400 });
  });
});

describe('access', () => {
  test.each([
    ['the session ends', 410, () => server.setTime('2027-03-03T01:30:00Z')],
    ['removal', 403, () => server.call('removeMember', 'admin1', { groupId: 'group1', userId: 'member2' })],
    ['group deletion', 403, () => server.call('deleteGroup', 'admin1', { groupId: 'group1' })],
    ['account deletion', 403, () => server.call('deleteAccount', 'member2', {})],
  ])('after %s, every request gets %i and no group data', async (description, status, endAccess) => {
    await endAccess();

    expectNoGroupData(await requestPage(answerUrl), status);
    expectNoGroupData(await requestPage(`${answerUrl}/session.ics`), status);
    expectNoGroupData(await postForm(answerUrl, { status: 'in' }), status);
  });

  test('the link lasts until the new end of a moved session', async () => {
    await updateSession({ localStartDateTime: '2027-03-09T19:00' });
    server.setTime('2027-03-10T01:29:59Z');

    expect(await readPageText()).toContain('Tue, Mar 9');
  });
});

describe('updated terms', () => {
  beforeEach(() => publishTerms(server, 'Play fair.'));

  test('are shown instead of the session', async () => {
    const page = await requestPage(answerUrl);

    expect(page.text).toContain('Play fair.');
    expectNoGroupData(page, 200);
  });

  test('block an answer', async () => {
    await postForm(answerUrl, { status: 'in', baseRevision: 1 });

    expect(await readSession(server, sessionId)).toMatchObject({ confirmedUserIds: [] });
  });

  test('agreeing retains the preselected status', async () => {
    const { text } = await postForm(`${answerUrl}?status=maybe`, { termsVersion: 1 });

    expect(text).toContain('Confirm: Maybe');
  });

  test('agreeing records the version', async () => {
    await postForm(`${answerUrl}?status=maybe`, { termsVersion: 1 });

    expect(await server.readDocument('users/member2')).toMatchObject({ termsVersionAccepted: 1 });
  });
});

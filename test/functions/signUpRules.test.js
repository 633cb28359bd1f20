import { MINUTE_MS } from '@courtfolk/functions/domain';

import { createAnswerLink } from '../../functions/src/links/signedLinks.js';
import { expectRejection, settleCalls } from '../support/server/callOutcomes.js';
import { seedGroups } from '../support/server/seedData.js';
import {
  listEmailedUserIds,
  listNotifications,
  listNotifiedUserIds,
  listRecipientIds,
} from '../support/server/serverState.js';
import {
  buildSessionRequest,
  createTestSeries,
  createTestSession,
  deliverTimersAt,
  readSession,
  setRsvps,
} from '../support/server/sessionFixtures.js';
import { LINK_SETTINGS, setUpTestServer } from '../support/server/setUpTestServer.js';
import { setUpWebServer } from '../support/server/setUpWebServer.js';

const server = setUpTestServer();
const { requestPage } = setUpWebServer(server);

beforeEach(() => seedGroups(server));

function createSession(fields) {
  return server.call('createSession', 'member1', buildSessionRequest(fields));
}

test.each([
  [{ minPlayerCount: 5, capacity: 4 }, 'minimum-above-capacity'],
  [{ allocationMode: 'roundRobin' }, 'take-turns-needs-capacity'],
  [{ allocationMode: 'roundRobin', capacity: 4, weekCount: 2 }, 'take-turns-needs-opening'],
  [{ rsvpOpenDaysBefore: 15 }, 'invalid-opening'],
])('the rules %j are rejected with %s', async (fields, errorCode) => {
  await expectRejection(createSession(fields), errorCode);
});

test('the allocation time is stored in court time across daylight saving', async () => {
  const sessionId = await createTestSession(server, {
    localStartDateTime: '2027-03-16T19:00',
    capacity: 4,
    allocationMode: 'roundRobin',
    rsvpOpenDaysBefore: 3,
  });

  expect(await readSession(server, sessionId)).toMatchObject({ localAllocationDateTime: '2027-03-14T20:00' });
});

describe('several weekdays', () => {
  const fields = { weekdays: [1, 4], weekCount: 3 };

  test('create one series each, from the start date on', async () => {
    const { sessionIds } = await createSession(fields);

    const sessions = await Promise.all(sessionIds.slice(0, 4).map(id => readSession(server, id)));
    expect(sessions).toMatchObject([
      { localStartDateTime: '2027-03-04T19:00', seriesId: sessionIds[0] },
      { localStartDateTime: '2027-03-08T19:00', seriesId: sessionIds[1] },
      { localStartDateTime: '2027-03-11T19:00', seriesId: sessionIds[0] },
      { localStartDateTime: '2027-03-15T19:00', seriesId: sessionIds[1] },
    ]);
  });

  test("notify a member without an RSVP of a correction to the second weekday's series", async () => {
    const { sessionIds } = await createSession({ ...fields, requestId: 'proposal1' });
    await server.clearOutbox();

    await server.call('updateSession', 'member1', {
      requestId: 'proposal1',
      sessionId: sessionIds[1],
      localStartDateTime: '2027-03-08T20:00',
    });
    await server.drainOutbox();

    expect(await listRecipientIds(server, 'sessionChanged')).toContain('member2');
  });

  test('send one notification', async () => {
    await createSession(fields);
    await server.drainOutbox();

    expect(await listNotifications(server, 'member2')).toMatchObject([
      { body: 'Tuesday Smash · Thu, Mon for 3 weeks' },
    ]);
  });

  test('create nothing if one day is invalid', async () => {
    await expectRejection(
      createSession({ weekdays: [2, 7], weekCount: 2, localStartDateTime: '2027-03-02T02:30' }),
      'start-nonexistent',
    );

    expect(await server.listDocuments('sessions')).toEqual([]);
  });

  test('notify their proposer once, two weeks before the last session', async () => {
    await createTestSeries(server, fields);

    await deliverTimersAt(server, '2027-03-09T00:00:00Z');
    await deliverTimersAt(server, '2027-03-10T00:00:00Z');

    expect(await listRecipientIds(server, 'seriesEnding')).toEqual(['member1']);
  });
});

describe('sign-ups that open 5 days before a start after daylight saving begins', () => {
  let sessionId;

  beforeEach(async () => {
    sessionId = await createTestSession(server, {
      localStartDateTime: '2027-03-16T19:00',
      rsvpOpenDaysBefore: 5,
    });
  });

  test.each([
    ['member2', 'in', '2027-03-11T23:59:59Z', 'rsvp-not-open'],
    ['member2', 'maybe', '2027-03-11T23:59:59Z', 'rsvp-not-open'],
    ['member2', 'out', '2027-03-11T23:59:59Z', 'success'],
    ['member1', 'in', '2027-03-11T23:59:59Z', 'success'],
    ['member2', 'in', '2027-03-12T00:00:00Z', 'success'],
  ])('%s answering "%s" at %s: %s', async (userId, status, isoTime, expectedOutcome) => {
    server.setTime(isoTime);

    expect(await settleCalls([setRsvps(server, sessionId, { [userId]: status })])).toEqual([expectedOutcome]);
  });

  test('invite those without an answer once, also with overlapping runs', async () => {
    await setRsvps(server, sessionId, { member2: 'out', member1: 'in' });
    server.setTime('2027-03-12T00:00:00Z');

    await Promise.all([1, 2].map(() => server.functions.runSessionTimers.run()));
    await server.drainOutbox();

    expect(listEmailedUserIds(server)).toEqual(['admin1', 'member3', 'member4']);
  });

  test('move with the start', async () => {
    await server.call('updateSession', 'member1', { sessionId, localStartDateTime: '2027-03-23T19:00' });

    const rsvpOpensAt = Date.parse('2027-03-18T23:00:00Z');
    expect(await readSession(server, sessionId)).toMatchObject({ rsvpOpensAt, inviteAt: rsvpOpensAt });
  });

  test('offer only Out on the answer page until then', async () => {
    const { text } = await requestPage(`${createAnswerLink(LINK_SETTINGS, 'member2', sessionId)}?status=in`);

    expect(text.match(/name="status" value="\w+"/g)).toEqual(['name="status" value="out"']);
  });
});

describe('with 2 players needed and reached at 12:00', () => {
  let sessionId;

  beforeEach(async () => {
    sessionId = await createTestSession(server, {
      minPlayerCount: 2,
      rsvps: { member2: 'in', member3: 'in' },
    });
  });

  test.each([
    ['2027-03-01T12:04:59Z', []],
    ['2027-03-01T12:05:00Z', ['member1', 'member2', 'member3']],
  ])('at %s it is announced to %j', async (isoTime, expectedUserIds) => {
    await deliverTimersAt(server, isoTime);

    expect(listEmailedUserIds(server)).toEqual(expectedUserIds);
  });

  test('nothing is announced if it is lost within 5 minutes', async () => {
    await setRsvps(server, sessionId, { member3: 'out' });

    await deliverTimersAt(server, '2027-03-01T12:10:00Z');

    expect(await listNotifiedUserIds(server)).toEqual([]);
  });

  test('a later loss is announced', async () => {
    await deliverTimersAt(server, '2027-03-01T12:05:00Z');
    await setRsvps(server, sessionId, { member3: 'out' });

    await deliverTimersAt(server, '2027-03-01T12:10:00Z');

    expect(await listRecipientIds(server, 'minimumLost')).toEqual(['member1', 'member2']);
  });
});

describe('24 hours before a session', () => {
  const CHASE_TIME = '2027-03-02T00:00:00Z';
  const rsvps = { member1: 'in', member2: 'in', member3: 'maybe', member4: 'out' };

  test.each([
    [{ capacity: 4 }, ['admin1', 'member3']],
    [{ minPlayerCount: 4 }, ['admin1', 'member3']],
    [{ capacity: 2 }, []],
    [{}, []],
  ])('with %j, %j are asked once', async (fields, expectedUserIds) => {
    await createTestSession(server, { ...fields, rsvps });

    await deliverTimersAt(server, CHASE_TIME);
    await deliverTimersAt(server, '2027-03-02T13:00:00Z');

    expect(await listRecipientIds(server, 'rsvpChase')).toEqual(expectedUserIds);
  });

  test('nobody is asked within 12 hours of a reminder', async () => {
    const sessionId = await createTestSession(server, { capacity: 4, rsvps });
    server.advanceTime(MINUTE_MS);
    await server.call('sendRsvpReminder', 'member1', { sessionId });

    await deliverTimersAt(server, CHASE_TIME);

    expect(await listRecipientIds(server, 'rsvpChase')).toEqual([]);
  });

  test.each([
    ['nobody waiting', {}, ['member1']],
    ['a replacement', { admin1: 'in' }, []],
  ])('a drop-out with %s notifies %j', async (description, extraRsvps, expectedUserIds) => {
    const sessionId = await createTestSession(server, { capacity: 2, rsvps: { ...rsvps, ...extraRsvps } });
    server.setTime(CHASE_TIME);

    await setRsvps(server, sessionId, { member2: 'out' });
    await server.drainOutbox();

    expect(await listRecipientIds(server, 'playerDroppedOut')).toEqual(expectedUserIds);
  });
});

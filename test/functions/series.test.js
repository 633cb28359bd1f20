import { expectRejection } from '../support/server/callOutcomes.js';
import { seedGroups, seedRepeatedDocuments } from '../support/server/seedData.js';
import { listEmailedUserIds, listNotifications } from '../support/server/serverState.js';
import {
  buildSessionRequest,
  createTestSeries,
  readSession,
  setRsvps,
} from '../support/server/sessionFixtures.js';
import { setUpTestServer } from '../support/server/setUpTestServer.js';

const server = setUpTestServer();

beforeEach(() => seedGroups(server));

function createSeries(fields) {
  return server.call('createSession', 'member1', buildSessionRequest({ weekCount: 3, ...fields }));
}

function updateFollowing(sessionId, fields) {
  return server.call('updateSession', 'member1', { sessionId, scope: 'following', ...fields });
}

async function readFieldValues(sessionIds, fieldName) {
  const sessions = await Promise.all(sessionIds.map(sessionId => readSession(server, sessionId)));
  return sessions.map(session => session[fieldName]);
}

describe('creating a series', () => {
  test('keeps the court time across the start of daylight saving', async () => {
    const { sessionIds } = await createSeries();

    expect(await readFieldValues(sessionIds, 'localStartDateTime')).toEqual([
      '2027-03-02T19:00',
      '2027-03-09T19:00',
      '2027-03-16T19:00',
    ]);
    expect(await readFieldValues(sessionIds, 'startAt')).toEqual(
      ['2027-03-03T00:00Z', '2027-03-10T00:00Z', '2027-03-16T23:00Z'].map(Date.parse),
    );
  });

  test('assigns one seriesId to all 26 sessions', async () => {
    const { sessionId, sessionIds } = await createSeries({ weekCount: 26 });

    expect(await readFieldValues(sessionIds, 'seriesId')).toEqual(Array(26).fill(sessionId));
  });

  test('a retry returns the same sessions', async () => {
    const firstResponse = await createSeries({ requestId: 'request1' });

    expect(await createSeries({ requestId: 'request1' })).toEqual(firstResponse);
    expect(await server.listDocuments('sessions')).toHaveLength(3);
  });

  test.each([
    ['2027-03-07T02:30', 'start-nonexistent'],
    ['2028-02-20T19:00', 'start-too-far'],
  ])('creates nothing from %s, because a later week is %s', async (localStartDateTime, errorCode) => {
    await expectRejection(createSeries({ localStartDateTime }), errorCode);

    expect(await server.listDocuments('sessions')).toEqual([]);
  });

  test('creates nothing if the last week exceeds the session limit', async () => {
    await seedRepeatedDocuments(server, 198, index => ({
      [`sessions/extra${index}`]: { groupId: 'group1', status: 'scheduled', endAt: new Date('2027-04-01') },
    }));

    await expectRejection(createSeries(), 'session-limit');
    expect(await server.listDocuments('sessions')).toHaveLength(198);
  });

  test('sends one notification', async () => {
    await createSeries();
    await server.drainOutbox();

    expect(await listNotifications(server, 'member2')).toMatchObject([
      {
        title: 'New session: Tue, Mar 2, 7:00 PM at Harbour Club',
        body: 'Tuesday Smash · Weekly for 3 weeks',
      },
    ]);
  });
});

describe('a series of four weeks', () => {
  let sessionIds;

  beforeEach(async () => {
    sessionIds = await createTestSeries(server, { weekCount: 4, rsvps: { member2: 'in' } });
  });

  test('an edit changes one session by default', async () => {
    await server.call('updateSession', 'member1', { sessionId: sessionIds[1], durationMin: 60 });

    expect(await readFieldValues(sessionIds, 'durationMin')).toEqual([90, 60, 90, 90]);
  });

  test.each([
    ['2027-03-10T19:00', ['2027-03-10T19:00', '2027-03-17T19:00', '2027-03-24T12:00']],
    ['2027-03-11T18:30', ['2027-03-11T18:30', '2027-03-16T18:30', '2027-03-25T18:30']],
    ['2027-03-10T18:30', ['2027-03-10T18:30', '2027-03-17T18:30', '2027-03-24T18:30']],
  ])(
    '"following" from a week on Thursday at 19:00 to %s gives %j',
    async (localStartDateTime, expectedStarts) => {
      await server.call('updateSession', 'member1', {
        sessionId: sessionIds[1],
        localStartDateTime: '2027-03-11T19:00',
      });
      await server.call('updateSession', 'member1', {
        sessionId: sessionIds[3],
        localStartDateTime: '2027-03-25T12:00',
      });

      await updateFollowing(sessionIds[1], { localStartDateTime });

      expect(await readFieldValues(sessionIds, 'localStartDateTime')).toEqual([
        '2027-03-02T19:00',
        ...expectedStarts,
      ]);
    },
  );

  test('"following" leaves the week of a cancelled session empty', async () => {
    await server.call('cancelSession', 'member1', { sessionId: sessionIds[2] });

    await updateFollowing(sessionIds[1], { localStartDateTime: '2027-03-10T19:00' });

    expect(await readSession(server, sessionIds[3])).toMatchObject({
      localStartDateTime: '2027-03-24T19:00',
    });
  });

  test('a retried "following" move does not shift the series again', async () => {
    await updateFollowing(sessionIds[0], { localStartDateTime: '2027-03-03T19:00' });
    await updateFollowing(sessionIds[0], { localStartDateTime: '2027-03-03T19:00' });

    expect(await readSession(server, sessionIds[3])).toMatchObject({
      localStartDateTime: '2027-03-24T19:00',
    });
  });

  test('"following" skips a cancelled session', async () => {
    await server.call('cancelSession', 'member1', { sessionId: sessionIds[2] });

    await updateFollowing(sessionIds[1], { venueId: 'venue2' });

    expect(await readFieldValues(sessionIds, 'venueId')).toEqual(['venue1', 'venue2', 'venue1', 'venue2']);
  });

  test('"following" changes nothing if one session rejects the edit', async () => {
    await setRsvps(server, sessionIds[3], { member3: 'in', member4: 'in' });

    await expectRejection(updateFollowing(sessionIds[0], { capacity: 2 }), 'capacity-below-confirmed');
    expect(await readFieldValues(sessionIds, 'capacity')).toEqual([null, null, null, null]);
  });

  test.each([
    ['single', ['scheduled', 'cancelled', 'scheduled', 'scheduled']],
    ['following', ['scheduled', 'cancelled', 'cancelled', 'cancelled']],
  ])('cancelling the second week with the scope "%s"', async (scope, expectedStatuses) => {
    await server.call('cancelSession', 'member1', { sessionId: sessionIds[1], scope });

    expect(await readFieldValues(sessionIds, 'status')).toEqual(expectedStatuses);
  });

  test.each([
    ['updateSession', { venueId: 'venue2' }, 'Changed: 3 sessions from Tue, Mar 9, 7:00 PM at Oak Park'],
    ['cancelSession', {}, 'Cancelled: 3 sessions from Tue, Mar 9, 7:00 PM'],
  ])('%s of several weeks is one notification and one email per player', async (name, fields, title) => {
    await setRsvps(server, sessionIds[3], { member3: 'maybe' });

    await server.call(name, 'member1', { sessionId: sessionIds[1], scope: 'following', ...fields });
    await server.drainOutbox();

    expect(await listNotifications(server, 'member2')).toMatchObject([{ title }]);
    expect(listEmailedUserIds(server)).toEqual(['member2', 'member3']);
  });
});

test('a player promoted in several weeks by one edit receives one email', async () => {
  const rsvps = { member1: 'in', member2: 'in', member3: 'in' };
  const [sessionId] = await createTestSeries(server, { weekCount: 2, capacity: 2, rsvps });

  await updateFollowing(sessionId, { capacity: 3 });
  await server.drainOutbox();

  expect(server.mailer.emails).toMatchObject([
    { to: 'member3@example.com', subject: expect.stringContaining("You're in for 2 sessions") },
  ]);
});

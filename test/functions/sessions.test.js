import { expectRejection, settleCalls } from '../support/server/callOutcomes.js';
import { seedDocuments, seedGroups, seedRepeatedDocuments } from '../support/server/seedData.js';
import {
  buildSessionRequest,
  createFullSession,
  createTestSession,
  readSession,
} from '../support/server/sessionFixtures.js';
import { INITIAL_TIME, setUpTestServer } from '../support/server/setUpTestServer.js';

const server = setUpTestServer();

beforeEach(() => seedGroups(server));

function createSession(fields) {
  return server.call('createSession', 'member1', buildSessionRequest(fields));
}

async function updateSession(sessionId, fields) {
  await server.call('updateSession', 'member1', { sessionId, ...fields });
  return readSession(server, sessionId);
}

describe('createSession', () => {
  test("derives the instants from court time and the group's time zone", async () => {
    const { sessionId } = await createSession({ localStartDateTime: '2027-03-02T19:00' });

    expect(await readSession(server, sessionId)).toEqual({
      id: sessionId,
      groupId: 'group1',
      seriesId: null,
      proposerId: 'member1',
      venueId: 'venue1',
      venue: { name: 'Harbour Club', address: '18 Mill Lane', notes: '' },
      timeZone: 'America/New_York',
      localStartDateTime: '2027-03-02T19:00',
      localEndDateTime: '2027-03-02T20:30',
      durationMin: 90,
      inviteAt: null,
      remindAt: Date.parse('2027-03-02T22:00:00Z'),
      startAt: Date.parse('2027-03-03T00:00:00Z'),
      endAt: Date.parse('2027-03-03T01:30:00Z'),
      capacity: null,
      counts: { in: 0, maybe: 0, out: 0 },
      confirmedUserIds: [],
      waitlistedUserIds: [],
      maybeUserIds: [],
      outUserIds: [],
      note: '',
      status: 'scheduled',
      cancelReason: '',
      lastRsvpReminderAt: null,
      confirmedGuests: [],
      waitlistedGuests: [],
      announcement: null,
      proposal: { id: sessionId, weekdays: [2], weekCount: 1 },
      minPlayerCount: null,
      isMinimumAnnounced: false,
      minimumCheckAt: null,
      rsvpOpenDaysBefore: null,
      rsvpOpensAt: null,
      allocationMode: 'fifo',
      requestsOpenAt: null,
      localAllocationDateTime: null,
      allocateAt: null,
      lastInvitedAt: INITIAL_TIME,
      chaseAt: Date.parse('2027-03-02T00:00:00Z'),
      renewalAt: null,
      lastEdits: {},
      calendarSequence: 0,
      revision: 1,
      updatedAt: INITIAL_TIME,
    });
  });

  test.each([
    ['2027-03-01T07:00', 'start-in-past'],
    ['2027-03-01T07:01', 'success'],
    ['2027-03-14T02:30', 'start-nonexistent'],
    ['2028-03-01T07:00', 'success'],
    ['2028-03-01T07:01', 'start-too-far'],
    ['2027-02-30T19:00', 'invalid-start'],
  ])('a start of %s, proposed on 2027-03-01 at 07:00: %s', async (localStartDateTime, expectedOutcome) => {
    expect(await settleCalls([createSession({ localStartDateTime })])).toEqual([expectedOutcome]);
  });

  test.each(['missing', 'otherVenue'])('rejects the venue "%s"', async venueId => {
    await expectRejection(createSession({ venueId }), 'venue-not-found');
  });

  test('a retry after the start has passed returns the same session', async () => {
    const firstResponse = await createSession({ requestId: 'request1' });
    server.setTime('2027-03-03T00:01:00Z');

    expect(await createSession({ requestId: 'request1' })).toEqual(firstResponse);
  });

  test('a retry enqueues no second event', async () => {
    await createSession({ requestId: 'request1' });
    server.setTime('2027-03-03T00:01:00Z');

    await createSession({ requestId: 'request1' });

    expect(await server.listDocuments('outbox')).toHaveLength(1);
  });

  test('allows 200 upcoming sessions, not counting cancelled or ended ones', async () => {
    const session = { groupId: 'group1', status: 'scheduled', endAt: new Date('2027-04-01') };
    await seedRepeatedDocuments(server, 199, index => ({ [`sessions/extra${index}`]: session }));
    await seedDocuments(server, {
      'sessions/cancelled': { ...session, status: 'cancelled' },
      'sessions/ended': { ...session, endAt: new Date(INITIAL_TIME) },
    });
    await createSession();

    await expectRejection(createSession(), 'session-limit');
  });
});

describe('updateSession', () => {
  test('a new start moves the end and the reminder', async () => {
    const sessionId = await createTestSession(server);

    expect(await updateSession(sessionId, { localStartDateTime: '2027-03-04T23:00' })).toMatchObject({
      localEndDateTime: '2027-03-05T00:30',
      remindAt: Date.parse('2027-03-05T02:00:00Z'),
      startAt: Date.parse('2027-03-05T04:00:00Z'),
      endAt: Date.parse('2027-03-05T05:30:00Z'),
      revision: 2,
    });
  });

  test("keeps the session's time zone after the group's has changed", async () => {
    const sessionId = await createTestSession(server);
    await server.call('updateGroup', 'admin1', { groupId: 'group1', timeZone: 'Asia/Tokyo' });

    expect(await updateSession(sessionId, { localStartDateTime: '2027-03-02T18:00' })).toMatchObject({
      timeZone: 'America/New_York',
      startAt: Date.parse('2027-03-02T23:00:00Z'),
    });
  });

  test('a session in progress can be extended', async () => {
    const sessionId = await createTestSession(server);
    server.setTime('2027-03-03T01:00:00Z');

    const session = await updateSession(sessionId, {
      localStartDateTime: '2027-03-02T19:00',
      durationMin: 120,
    });

    expect(session.localEndDateTime).toBe('2027-03-02T21:00');
  });

  test('a new venue replaces the stored venue and no other field', async () => {
    const sessionId = await createTestSession(server, { capacity: 4, note: 'Bring balls' });

    expect(await updateSession(sessionId, { venueId: 'venue2' })).toMatchObject({
      venue: { name: 'Oak Park', address: '' },
      capacity: 4,
      note: 'Bring balls',
    });
  });

  test('an edit that changes nothing writes nothing', async () => {
    const sessionId = await createTestSession(server);

    const session = await updateSession(sessionId, { venueId: 'venue1', durationMin: 90, capacity: null });

    expect(session.revision).toBe(1);
    expect(await server.listDocuments('outbox')).toEqual([]);
  });

  test.each([
    [{ localStartDateTime: '2027-03-01T06:00' }, 'start-in-past'],
    [{ localStartDateTime: '2028-04-01T19:00' }, 'start-too-far'],
    [{ localStartDateTime: '2027-03-14T02:00' }, 'start-nonexistent'],
    [{ venueId: 'otherVenue' }, 'venue-not-found'],
  ])('rejects %j', async (fields, errorCode) => {
    await expectRejection(updateSession(await createTestSession(server), fields), errorCode);
  });

  test.each([
    [3, ['member1', 'member2', 'member3']],
    [null, ['member1', 'member2', 'member3', 'member4']],
  ])('a capacity of %s promotes from the waitlist in order', async (capacity, confirmedUserIds) => {
    const sessionId = await createFullSession(server);

    expect(await updateSession(sessionId, { capacity })).toMatchObject({ capacity, confirmedUserIds });
    expect(await server.readDocument(`rsvps/${sessionId}_member3`)).toMatchObject({ waitlisted: false });
  });

  test('rejects a duration that would end a session in progress immediately', async () => {
    const sessionId = await createTestSession(server, { localStartDateTime: '2027-03-01T08:00' });
    server.setTime('2027-03-01T14:00:00Z');

    await expectRejection(updateSession(sessionId, { durationMin: 60 }), 'end-in-past');
  });

  test('rejects a capacity below the confirmed count and reports that count', async () => {
    const sessionId = await createTestSession(server, {
      rsvps: { member1: 'in', member2: 'in', member3: 'in' },
    });

    await expectRejection(updateSession(sessionId, { capacity: 2 }), 'capacity-below-confirmed', {
      confirmedCount: 3,
    });
  });
});

test('cancelSession keeps the session and its RSVPs, with the reason', async () => {
  const sessionId = await createTestSession(server, { rsvps: { member2: 'in' } });

  await server.call('cancelSession', 'member1', { sessionId, cancelReason: ' Courts are wet ' });

  expect(await readSession(server, sessionId)).toMatchObject({
    status: 'cancelled',
    cancelReason: 'Courts are wet',
    confirmedUserIds: ['member2'],
    revision: 3,
  });
});

describe.each([
  ['updateSession', { note: 'New note' }],
  ['cancelSession', {}],
  ['sendRsvpReminder', {}],
  ['setRsvp', { status: 'out' }],
  ['sendOnMyWay', { lateMinutes: 0 }],
])('%s', (name, fields) => {
  let sessionId;

  function callWithSession(id) {
    return server.call(name, 'member1', { sessionId: id, ...fields });
  }

  beforeEach(async () => {
    sessionId = await createTestSession(server, { rsvps: { member1: 'in' } });
  });

  test('succeeds until the session ends', async () => {
    server.setTime('2027-03-03T01:29:59.999Z');

    await expect(callWithSession(sessionId)).resolves.toBeDefined();
  });

  test('rejects at the end time, before the session is marked completed', async () => {
    server.setTime('2027-03-03T01:30:00Z');

    await expectRejection(callWithSession(sessionId), 'session-ended');
  });

  test('rejects a cancelled session', async () => {
    await server.call('cancelSession', 'admin1', { sessionId });

    await expectRejection(callWithSession(sessionId), 'session-cancelled');
  });

  test('rejects a session that does not exist', async () => {
    await expectRejection(callWithSession('missing'), 'session-not-found');
  });
});

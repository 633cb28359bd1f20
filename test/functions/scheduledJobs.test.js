import { seedGroups, seedRepeatedDocuments } from '../support/server/seedData.js';
import { listNotifications } from '../support/server/serverState.js';
import { createFullSession, readSession, setRsvps } from '../support/server/sessionFixtures.js';
import { INITIAL_TIME, setUpTestServer } from '../support/server/setUpTestServer.js';

const server = setUpTestServer();
let sessionId;

// The session runs from 2027-03-03T00:00Z to 01:30Z.
beforeEach(async () => {
  await seedGroups(server);
  sessionId = await createFullSession(server);
});

function runTimersAt(isoTime) {
  server.setTime(isoTime);
  return server.functions.runSessionTimers.run();
}

describe('the reminder', () => {
  function moveStart(localStartDateTime) {
    return server.call('updateSession', 'member1', { sessionId, localStartDateTime });
  }

  async function deliverReminders(userId = 'member1') {
    await server.drainOutbox();
    return (await listNotifications(server, userId)).filter(({ type }) => type === 'sessionReminder');
  }

  test.each([
    ['2027-03-02T21:59:59.999Z', 0],
    ['2027-03-02T22:00:00.000Z', 1],
    ['2027-03-02T23:59:59.999Z', 1],
    ['2027-03-03T00:00:00.000Z', 0],
  ])('a first run at %s sends %i reminders', async (isoTime, reminderCount) => {
    await runTimersAt(isoTime);

    expect(await deliverReminders()).toHaveLength(reminderCount);
  });

  test('a later run sends no second reminder', async () => {
    await runTimersAt('2027-03-02T22:00:00Z');
    await runTimersAt('2027-03-02T22:01:00Z');

    expect(await deliverReminders()).toHaveLength(1);
  });

  test('overlapping runs send one reminder', async () => {
    await Promise.all([1, 2].map(() => runTimersAt('2027-03-02T22:00:00Z')));

    expect(await deliverReminders()).toHaveLength(1);
  });

  test('uses the waitlist title for a waitlisted player', async () => {
    await runTimersAt('2027-03-02T22:00:00Z');

    expect(await deliverReminders('member3')).toMatchObject([
      { title: "Reminder: you're on the waitlist for Tue, Mar 2, 7:00 PM at Harbour Club" },
    ]);
  });

  test('skips a player whose RSVP is "out"', async () => {
    await setRsvps(server, sessionId, { member4: 'out' });

    await runTimersAt('2027-03-02T22:00:00Z');

    expect(await deliverReminders('member4')).toEqual([]);
  });

  test('a start that changes after a reminder schedules a new reminder', async () => {
    await runTimersAt('2027-03-02T22:00:00Z');
    await server.drainOutbox();
    await moveStart('2027-03-03T19:00');

    await runTimersAt('2027-03-03T22:00:00Z');

    expect(await deliverReminders()).toHaveLength(2);
  });

  test('a session moved to less than 2 hours ahead has no reminder', async () => {
    await moveStart('2027-03-01T08:59');

    await runTimersAt('2027-03-01T12:01:00Z');

    expect(await deliverReminders()).toEqual([]);
  });

  test('a cancelled session has no reminder', async () => {
    await server.call('cancelSession', 'member1', { sessionId });

    await runTimersAt('2027-03-02T22:00:00Z');

    expect(await deliverReminders()).toEqual([]);
  });
});

describe('completion', () => {
  async function countCompletedSessions() {
    return (await server.listDocuments('sessions')).filter(({ status }) => status === 'completed').length;
  }

  function seedEndedSessions(count) {
    return seedRepeatedDocuments(server, count, index => ({
      [`sessions/ended${index}`]: { status: 'scheduled', endAt: new Date(INITIAL_TIME), revision: 1 },
    }));
  }

  test.each([
    ['2027-03-03T01:29:59.999Z', 'scheduled'],
    ['2027-03-03T01:30:00.000Z', 'completed'],
  ])('a run at %s leaves the session %s', async (isoTime, status) => {
    await runTimersAt(isoTime);

    expect(await readSession(server, sessionId)).toMatchObject({ status });
  });

  test('leaves a cancelled session cancelled', async () => {
    await server.call('cancelSession', 'member1', { sessionId });

    await runTimersAt('2027-03-04T00:00:00Z');

    expect(await readSession(server, sessionId)).toMatchObject({ status: 'cancelled' });
  });

  test('overlapping runs complete a session once', async () => {
    const { revision } = await readSession(server, sessionId);

    await Promise.all([1, 2].map(() => runTimersAt('2027-03-04T00:00:00Z')));

    expect(await readSession(server, sessionId)).toMatchObject({
      status: 'completed',
      revision: revision + 1,
    });
  });

  test('completes the remaining sessions of every page when one transaction fails', async () => {
    await seedEndedSessions(60);
    jest.spyOn(server.firestore, 'runTransaction').mockRejectedValueOnce(new Error('connection lost'));

    await expect(server.functions.runSessionTimers.run()).rejects.toThrow('connection lost');

    expect(await countCompletedSessions()).toBe(59);
  });
});

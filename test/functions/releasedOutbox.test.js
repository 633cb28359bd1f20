// Today's outbox trigger on the events that version 1 enqueued and did not finish.
import { RELEASED_MANIFEST } from '../support/releasedData.js';
import { listEmailedUserIds } from '../support/server/serverState.js';
import {
  buildDeletions,
  buildSessionChange,
  expectOnlyChanges,
  RELEASED_DOCUMENTS,
  setUpReleasedServer,
} from '../support/server/setUpReleasedServer.js';

const { deletedGroupId, userIds } = RELEASED_MANIFEST;
const { maya, ben, priya, liam, zoe } = userIds;
const { completed, imminent, week2 } = RELEASED_MANIFEST.sessionIds;

const server = setUpReleasedServer();

/** Processes the recorded event that has `fields`, and returns its id. */
async function processEvent(fields) {
  const events = await server.listDocuments('outbox');
  const { id } = events.find(event => Object.entries(fields).every(([name, value]) => event[name] === value));
  await server.processEvent(id);
  return id;
}

async function readTitlesByUserName(eventId) {
  const entries = await Promise.all(
    Object.entries(userIds).map(async ([userName, userId]) => {
      const notification = await server.readDocument(`users/${userId}/notifications/${eventId}`);
      return [userName, notification?.title];
    }),
  );
  return Object.fromEntries(entries.filter(([, title]) => title));
}

function listPushedUserNames() {
  const pushedUserIds = server.pushSender.sends
    .flatMap(({ deviceIds }) => deviceIds)
    .map(deviceId => RELEASED_DOCUMENTS[`devices/${deviceId}`].userId);
  return Object.keys(userIds).filter(userName => pushedUserIds.includes(userIds[userName]));
}

describe.each([
  [
    { type: 'sessionCreated' },
    'New session: Wed, Jan 20, 7:00 AM at Harbour Club',
    ['ben', 'priya', 'omar', 'ivan'],
  ],
  [{ type: 'sessionChanged' }, 'Changed: Thu, Jan 28, 7:00 PM at Oak Park', ['priya', 'omar']],
  [
    { type: 'sessionReminder', sessionId: imminent, isForWaitlist: false },
    'Reminder: Tue, Jan 12, 12:30 PM at Harbour Club',
    ['maya', 'ben', 'priya'],
  ],
  [
    { type: 'sessionReminder', sessionId: imminent, isForWaitlist: true },
    "Reminder: you're on the waitlist for Tue, Jan 12, 12:30 PM at Harbour Club",
    ['omar'],
  ],
  [
    { type: 'sessionCancelled' },
    'Cancelled: Sat, Jan 16, 10:00 AM',
    ['ben', 'priya', 'omar', 'ivan', 'liam', 'zoe'],
  ],
  [{ type: 'rsvpReminder' }, 'Are you in? Thu, Jan 14, 6:30 PM at Harbour Club', ['ivan']],
  [{ type: 'onMyWay' }, 'Ben Okafor is running 10 min late', ['maya', 'priya', 'omar', 'ivan']],
  [{ type: 'waitlistPromoted' }, "A spot opened up. You're in for Thu, Jan 28, 7:00 PM", ['omar']],
  [{ type: 'joinRequested' }, 'Noor Aziz asked to join', ['maya', 'ben']],
  [{ type: 'joinApproved' }, 'Your request to join was approved', ['ivan']],
  [{ type: 'joinDeclined' }, 'Your request to join was declined', ['sara']],
  [{ type: 'adminPromoted' }, "You're now an admin", ['ben']],
  [{ type: 'memberRemoved' }, 'An admin removed you from the group', ['liam']],
  [{ type: 'groupDeleted' }, 'An admin deleted the group', ['priya']],
])('the event %j', (fields, title, userNames) => {
  test(`notifies ${userNames.join(', ')}`, async () => {
    const eventId = await processEvent(fields);

    expect(await readTitlesByUserName(eventId)).toEqual(
      Object.fromEntries(userNames.map(userName => [userName, title])),
    );
  });
});

test('a reminder for a completed session is discarded', async () => {
  const eventId = await processEvent({ type: 'sessionReminder', sessionId: completed });

  expect(await readTitlesByUserName(eventId)).toEqual({});
});

describe('recorded notification settings', () => {
  test('a user with urgentEmail off gets no email', async () => {
    await processEvent({ type: 'sessionChanged' });

    expect(listEmailedUserIds(server)).toEqual(['priya']);
  });

  test('a user with onMyWay off gets no push', async () => {
    await processEvent({ type: 'onMyWay' });

    expect(listPushedUserNames()).toEqual(['maya', 'omar']);
  });
});

describe('a partly delivered cancellation', () => {
  test('sends only the email that failed', async () => {
    await processEvent({ type: 'sessionCancelled' });

    expect(listEmailedUserIds(server)).toEqual(['priya']);
  });

  test('repeats no push', async () => {
    await processEvent({ type: 'sessionCancelled' });

    expect(listPushedUserNames()).toEqual([]);
  });

  test('changes no document except its event', async () => {
    const eventId = await processEvent({ type: 'sessionCancelled' });

    await expectOnlyChanges(server, { [`outbox/${eventId}`]: null });
  });
});

describe('a pending cleanup', () => {
  test("deletes only a removed member's RSVP and notifications", async () => {
    const eventId = await processEvent({ type: 'memberRemoved' });

    await expectOnlyChanges(server, {
      [`outbox/${eventId}`]: null,
      [`rsvps/${week2}_${liam}`]: null,
      ...buildDeletions(path => path.startsWith(`users/${liam}/notifications/`)),
      ...buildSessionChange(week2, { confirmedUserIds: [ben, priya], waitlistedUserIds: [] }),
      [`rsvps/${week2}_${priya}`]: { waitlisted: false },
    });
  });

  test("deletes only a deleted group's documents", async () => {
    await processEvent({ type: 'groupDeleted' });

    await expectOnlyChanges(server, {
      [`groups/${deletedGroupId}`]: null,
      ...buildDeletions((path, { groupId }) => groupId === deletedGroupId),
    });
  });

  test("deletes only a deleted account's documents", async () => {
    await processEvent({ type: 'accountDeleted' });

    await expectOnlyChanges(server, {
      ...buildDeletions((path, { userId }) => userId === zoe || path.startsWith(`users/${zoe}/`)),
      ...buildSessionChange(completed, {
        confirmedUserIds: [maya, ben],
        counts: { in: 2, maybe: 0, out: 0 },
      }),
    });
  });
});

import { seedGroups } from '../support/server/seedData.js';
import { listEmailedUserIds } from '../support/server/serverState.js';
import { buildSessionRequest, createTestSeries } from '../support/server/sessionFixtures.js';
import { setUpTestServer } from '../support/server/setUpTestServer.js';

const server = setUpTestServer();
let sessionId;

// `sessionId` is the second week: March 16, 7:00 PM in daylight time. Six days earlier is in standard time.
// Only member4 has no answer.
beforeEach(async () => {
  await seedGroups(server);
  [, sessionId] = await createTestSeries(server, {
    localStartDateTime: '2027-03-09T19:00',
    weekCount: 2,
    rsvps: { admin1: 'in', member1: 'in', member2: 'maybe', member3: 'out' },
  });
});

async function deliverInvitationsAt(isoTime, runCount = 1) {
  await server.clearOutbox();
  server.setTime(isoTime);
  await Promise.all(Array.from({ length: runCount }, () => server.functions.runSessionTimers.run()));
  await server.drainOutbox();
  const emails = server.mailer.emails.filter(({ subject }) => subject.startsWith('Are you in?'));
  return listEmailedUserIds({ mailer: { emails } });
}

test('a new series sends one email to each other member', async () => {
  await server.call('createSession', 'member1', buildSessionRequest({ weekCount: 4 }));
  await server.drainOutbox();

  expect(listEmailedUserIds(server)).toEqual(['admin1', 'member2', 'member3', 'member4']);
});

test('the invitation is sent to non-respondents 6 days before at the same court time', async () => {
  expect(await deliverInvitationsAt('2027-03-10T23:59:59Z')).toEqual([]);
  expect(await deliverInvitationsAt('2027-03-11T00:00:00Z')).toEqual(['member4']);
});

test('overlapping and later runs send one invitation', async () => {
  await deliverInvitationsAt('2027-03-11T00:00:00Z', 2);

  expect(await deliverInvitationsAt('2027-03-11T00:01:00Z')).toEqual(['member4']);
});

test('the invitation moves with its week', async () => {
  await server.call('updateSession', 'member1', { sessionId, localStartDateTime: '2027-03-18T19:00' });

  expect(await deliverInvitationsAt('2027-03-12T23:59:59Z')).toEqual([]);
  expect(await deliverInvitationsAt('2027-03-13T00:00:00Z')).toEqual(['member4']);
});

test('the invitation is sent an hour later if daylight saving skips its time', async () => {
  await server.call('updateSession', 'member1', { sessionId, localStartDateTime: '2027-03-20T02:30' });

  expect(await deliverInvitationsAt('2027-03-14T07:29:59Z')).toEqual([]);
  expect(await deliverInvitationsAt('2027-03-14T07:30:00Z')).toEqual(['member4']);
});

test('a cancelled week has no invitation', async () => {
  await server.call('cancelSession', 'member1', { sessionId });

  expect(await deliverInvitationsAt('2027-03-11T00:00:00Z')).toEqual([]);
});

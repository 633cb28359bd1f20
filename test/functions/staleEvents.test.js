// Triggers can run late and out of order. Each test changes the state again before the outbox is processed.
import { MINUTE_MS } from '@courtfolk/functions/domain';

import { INVITE_CODE, seedGroups } from '../support/server/seedData.js';
import { listNotifications } from '../support/server/serverState.js';
import { buildSessionRequest, createFullSession, setRsvps } from '../support/server/sessionFixtures.js';
import { setUpTestServer } from '../support/server/setUpTestServer.js';

const groupId = 'group1';

const server = setUpTestServer();
let sessionId;

beforeEach(async () => {
  await seedGroups(server);
  sessionId = await createFullSession(server);
});

async function deliverTitles(userId) {
  await server.drainOutbox();
  return (await listNotifications(server, userId)).map(({ title }) => title);
}

test('a session that is already cancelled has no sessionCreated notification', async () => {
  const response = await server.call('createSession', 'member1', buildSessionRequest());
  await server.call('cancelSession', 'member1', { sessionId: response.sessionId });

  expect(await deliverTitles('member2')).toEqual(['Cancelled: Tue, Mar 2, 7:00 PM']);
});

test('only the latest of two edits causes a notification', async () => {
  await server.call('updateSession', 'member1', { sessionId, localStartDateTime: '2027-03-02T18:00' });
  await server.call('updateSession', 'member1', { sessionId, venueId: 'venue2' });

  expect(await deliverTitles('member2')).toEqual(['Changed: Tue, Mar 2, 6:00 PM at Oak Park']);
});

test('a later edit of the note does not suppress the notification of a venue change', async () => {
  await server.call('updateSession', 'member1', { sessionId, venueId: 'venue2' });
  await server.call('updateSession', 'member1', { sessionId, note: 'Bring balls' });

  expect(await deliverTitles('member2')).toEqual(['Changed: Tue, Mar 2, 7:00 PM at Oak Park']);
});

test('a promoted player who has since changed to "out" is not notified', async () => {
  await setRsvps(server, sessionId, { member1: 'out', member3: 'out' });

  expect(await deliverTitles('member3')).toEqual([]);
});

test('a reminder for a start that has since moved is dropped', async () => {
  server.setTime('2027-03-02T22:00:00Z');
  await server.functions.runSessionTimers.run();
  await server.call('updateSession', 'member1', { sessionId, localStartDateTime: '2027-03-03T19:00' });

  expect(await deliverTitles('member1')).toEqual([]);
});

test('a member who has since sent an RSVP receives no RSVP reminder', async () => {
  await server.call('sendRsvpReminder', 'member1', { sessionId });
  await setRsvps(server, sessionId, { admin1: 'out' });

  expect(await deliverTitles('admin1')).toEqual([]);
});

test('only the latest "On my way" causes a notification', async () => {
  server.setTime('2027-03-02T23:30:00Z');
  await server.call('sendOnMyWay', 'member2', { sessionId, lateMinutes: 30 });
  server.advanceTime(5 * MINUTE_MS);
  await server.call('sendOnMyWay', 'member2', { sessionId, lateMinutes: 0 });

  expect(await deliverTitles('member1')).toEqual(['Name of member2 is on the way']);
});

test.each([
  ['updateSession', { venueId: 'venue2' }],
  ['cancelSession', {}],
])('%s does not notify a member who has since left', async (name, fields) => {
  await server.call(name, 'member1', { sessionId, ...fields });
  const [event] = await server.listDocuments('outbox');
  await server.call('leaveGroup', 'member4', { groupId });

  await server.processEvent(event.id);

  expect(await listNotifications(server, 'member4')).toEqual([]);
});

test('admins are not notified of a withdrawn request', async () => {
  await server.call('redeemInvite', 'nonMember', { code: INVITE_CODE });
  await server.call('leaveGroup', 'nonMember', { groupId });

  expect(await deliverTitles('admin1')).toEqual([]);
});

test('a declined user is not notified after sending a new request', async () => {
  await server.call('declineMember', 'admin1', { groupId, userId: 'pending1' });
  await server.call('redeemInvite', 'pending1', { code: INVITE_CODE });

  expect(await deliverTitles('pending1')).toEqual([]);
});

test('a new admin is not notified after a demotion', async () => {
  await server.call('setMemberRole', 'admin1', { groupId, userId: 'member1', role: 'admin' });
  await server.call('setMemberRole', 'admin1', { groupId, userId: 'member1', role: 'member' });

  expect(await deliverTitles('member1')).toEqual([]);
});

test('a deleted group sends only the groupDeleted notification', async () => {
  await server.call('createSession', 'member1', buildSessionRequest());
  await server.call('deleteGroup', 'admin1', { groupId });

  await server.drainOutbox();

  expect(server.pushSender.sends).toMatchObject([{ payload: { type: 'groupDeleted' } }]);
});

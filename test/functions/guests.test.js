import { randomUUID } from 'node:crypto';

import { createAnswerLink } from '../../functions/src/links/signedLinks.js';
import { expectRejection, settleCalls } from '../support/server/callOutcomes.js';
import { seedDocuments, seedGroups } from '../support/server/seedData.js';
import { listNotifications } from '../support/server/serverState.js';
import { createTestSession, readSession, setRsvps } from '../support/server/sessionFixtures.js';
import { LINK_SETTINGS, setUpTestServer } from '../support/server/setUpTestServer.js';
import { setUpWebServer } from '../support/server/setUpWebServer.js';

const server = setUpTestServer();
const { requestPage } = setUpWebServer(server);
let sessionId;

beforeEach(async () => {
  await seedGroups(server);
  await server.call('updateGroup', 'admin1', { groupId: 'group1', maxGuestsPerMember: 1 });
  sessionId = await createTestSession(server, { capacity: 3, rsvps: { member2: 'in', member3: 'in' } });
});

function addGuest(userId, fields) {
  return server.call('addGuest', userId, { requestId: randomUUID(), sessionId, name: 'Sam', ...fields });
}

test('a new group allows one guest per member', async () => {
  const request = { requestId: 'request1', name: 'Ladder', sport: 'squash', timeZone: 'UTC' };

  const { groupId } = await server.call('createGroup', 'member1', request);

  expect(await server.readDocument(`groups/${groupId}`)).toMatchObject({ maxGuestsPerMember: 1 });
});

test('a guest takes a spot and is counted', async () => {
  const { guestId, waitlisted } = await addGuest('member2', { name: ' Sam  Lee ' });

  expect(waitlisted).toBe(false);
  expect(await readSession(server, sessionId)).toMatchObject({
    confirmedGuests: [{ id: guestId, name: 'Sam Lee', hostUserId: 'member2' }],
    counts: { in: 3 },
  });
});

test.each([
  ['a member who is not In', 'member4', {}, 'guest-host-not-in'],
  ["a member, for another's guest", 'member2', { hostUserId: 'member3' }, 'not-session-manager'],
  ['a member, without a host', 'member2', { hostUserId: null }, 'not-session-manager'],
  ['the proposer, without a host', 'member1', { hostUserId: null }, 'success'],
  ['an admin, for a host who is In', 'admin1', { hostUserId: 'member2' }, 'success'],
  ['an admin, for a host who is not In', 'admin1', { hostUserId: 'member4' }, 'guest-host-not-in'],
])('a guest added by %s', async (description, userId, fields, expectedOutcome) => {
  expect(await settleCalls([addGuest(userId, fields)])).toEqual([expectedOutcome]);
});

test("a member cannot exceed the group's allowance", async () => {
  await addGuest('member2');

  await expectRejection(addGuest('member2'), 'guest-allowance-limit', { maxCount: 1 });
});

test('a session holds 64 guests', async () => {
  const waitlistedGuests = Array.from({ length: 64 }, (value, index) => ({
    id: `guest${index}`,
    name: 'Alex',
    hostUserId: null,
  }));
  await seedDocuments(server, { [`sessions/${sessionId}`]: { waitlistedGuests } });

  await expectRejection(addGuest('admin1', { hostUserId: null }), 'guest-limit');
});

test('the capacity cannot go below the confirmed members and guests', async () => {
  await addGuest('member2');

  await expectRejection(
    server.call('updateSession', 'member1', { sessionId, capacity: 2 }),
    'capacity-below-confirmed',
    { confirmedCount: 3 },
  );
});

test('concurrent guests and RSVPs fill exactly the capacity', async () => {
  await Promise.all([
    addGuest('member2'),
    addGuest('member3'),
    setRsvps(server, sessionId, { member4: 'in' }),
  ]);

  const { confirmedUserIds, confirmedGuests } = await readSession(server, sessionId);
  expect(confirmedUserIds.length + confirmedGuests.length).toBe(3);
});

test("a host's guests are removed when the host leaves the group", async () => {
  await addGuest('member2');

  await server.call('leaveGroup', 'member2', { groupId: 'group1' });
  await server.drainOutbox();

  expect(await readSession(server, sessionId)).toMatchObject({ confirmedGuests: [], counts: { in: 1 } });
});

test("the host is notified of a guest's promotion", async () => {
  const { guestId } = await addGuest('member3');
  await addGuest('member2', { name: 'Alex' });

  await server.call('removeGuest', 'member3', { sessionId, guestId });
  await server.drainOutbox();

  expect(await listNotifications(server, 'member2')).toMatchObject([
    { title: 'Your guest Alex is in for Tue, Mar 2, 7:00 PM' },
  ]);
});

describe('the answer page of a host', () => {
  beforeEach(() => addGuest('member2'));

  test.each([
    ['marks the guest', '', 'Sam (guest)'],
    ['warns that Out removes the guest too', '?status=out', 'Your guest Sam will be taken off too.'],
  ])('%s', async (description, query, expectedText) => {
    const { text } = await requestPage(`${createAnswerLink(LINK_SETTINGS, 'member2', sessionId)}${query}`);

    expect(text).toContain(expectedText);
  });
});

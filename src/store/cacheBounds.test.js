import { Buffer } from 'node:buffer';

import {
  buildGroup,
  buildList,
  buildMembership,
  buildNotification,
  buildSession,
  buildVenue,
  LAUNCH_TIME,
} from '../../test/support/app/documents';
import { createFakeStorage } from '../../test/support/fakes/createFakeStorage';
import { groupOpened, groupReceived, membershipsReceived } from '../features/groups/groupsSlice';
import { membersReceived } from '../features/members/membersSlice';
import { notificationsReceived } from '../features/notifications/notificationsSlice';
import {
  closedSessionsReceived,
  nextSessionsReceived,
  onMyWayReceived,
  sessionOpened,
  sessionsReceived,
} from '../features/sessions/sessionsSlice';
import { venuesReceived } from '../features/venues/venuesSlice';
import { createStore } from './createStore';

async function restoreStore(storage) {
  const { store } = createStore({ storage });
  await jest.runAllTimersAsync();
  return store;
}

/** Returns the storage after each list of `actionBatches` has been dispatched and then written. */
async function persistActions(...actionBatches) {
  const storage = createFakeStorage();
  const store = await restoreStore(storage);
  for (const actions of actionBatches) {
    actions.forEach(store.dispatch);
    await jest.runAllTimersAsync();
  }
  return storage;
}

async function restoreCache(storage) {
  return (await restoreStore(storage)).getState().cache;
}

/** Returns an id as long as a Firebase user id. */
function buildId(...parts) {
  return parts.join('-').padEnd(28, 'x');
}

/** Returns the actions that fill the cache to every limit of the product, with text made of `character`. */
function buildActionsAtLimits(character) {
  const buildText = length => character.repeat(length);
  const userIds = buildList(1000, number => buildId('user', number));
  const groupIds = buildList(30, number => buildId('group', number));
  const venue = { name: buildText(60), address: buildText(200), notes: buildText(200) };
  const attendance = { capacity: 64, confirmedUserIds: userIds.slice(0, 64), outUserIds: userIds.slice(64) };
  const records = attendance.confirmedUserIds.map(userId => ({
    userId,
    lateMinutes: 30,
    sentAt: LAUNCH_TIME,
  }));
  const buildSessions = (groupId, count) =>
    buildList(count, number =>
      buildSession({ id: `${groupId}${number}`, groupId, venue, note: buildText(500), ...attendance }),
    );

  return [
    membershipsReceived(
      groupIds.map(groupId =>
        buildMembership({ groupId, groupName: buildText(60), displayName: buildText(40) }),
      ),
    ),
    notificationsReceived(
      buildList(30, number =>
        buildNotification({ id: buildId(number), title: buildText(100), body: buildText(263) }),
      ),
    ),
    ...groupIds.flatMap(groupId => [
      groupReceived(buildGroup({ id: groupId, name: buildText(60), description: buildText(300) })),
      nextSessionsReceived({ groupId, sessions: buildSessions(groupId, 5) }),
    ]),
    ...groupIds.slice(0, 3).flatMap(groupId => [
      groupOpened(groupId),
      closedSessionsReceived({ groupId, sessions: buildSessions(groupId, 200) }),
      membersReceived({
        groupId,
        items: userIds.map(id => ({
          id,
          displayName: buildText(40),
          role: 'member',
          joinedAt: LAUNCH_TIME,
        })),
      }),
      venuesReceived({
        groupId,
        items: buildList(100, number => buildVenue({ id: buildId(number), groupId, ...venue })),
      }),
    ]),
    ...buildSessions(groupIds[0], 20).flatMap(({ id }) => [
      sessionOpened(id),
      onMyWayReceived({ sessionId: id, records }),
    ]),
  ];
}

function buildGroupVisitActions(groupId) {
  return [
    groupOpened(groupId),
    membersReceived({ groupId, items: [] }),
    venuesReceived({ groupId, items: [] }),
    closedSessionsReceived({ groupId, sessions: [buildSession({ id: `${groupId}-session`, groupId })] }),
  ];
}

beforeEach(() => {
  jest.useFakeTimers({ now: LAUNCH_TIME });
});

test('stores the members, venues and sessions of the 3 most recently opened groups', async () => {
  const storage = await persistActions(...['a', 'b', 'c', 'a', 'd'].map(buildGroupVisitActions));

  const { members, venues, sessions } = await restoreCache(storage);

  expect(Object.keys(members).sort()).toEqual(['a', 'c', 'd']);
  expect(Object.keys(venues).sort()).toEqual(['a', 'c', 'd']);
  expect(Object.keys(sessions.sessionsById).sort()).toEqual(['a-session', 'c-session', 'd-session']);
});

test('stores the next sessions of a group that was never opened', async () => {
  const storage = await persistActions([
    nextSessionsReceived({ groupId: 'group1', sessions: [buildSession()] }),
  ]);

  const { sessions } = await restoreCache(storage);

  expect(Object.keys(sessions.sessionsById)).toEqual(['session1']);
});

test('stores the 20 most recently opened sessions', async () => {
  const actionBatches = buildList(21, number => [
    sessionOpened(`session${number}`),
    sessionsReceived({ sessions: [buildSession({ id: `session${number}` })] }),
  ]);

  const { sessions } = await restoreCache(await persistActions(...actionBatches));

  expect(Object.keys(sessions.sessionsById)).toHaveLength(20);
  expect(sessions.sessionsById).not.toHaveProperty('session1');
});

test.each([
  ['1-byte', 'a'],
  ['3-byte', '球'],
  ['4-byte', '🎾'],
  ['JSON-escaped', '"'],
])('stores under 2 MB at the limits, with %s characters', async (description, character) => {
  const storage = await persistActions(buildActionsAtLimits(character));

  const byteCount = Buffer.byteLength(storage.getStoredText());

  expect(byteCount).toBeGreaterThan(500000);
  expect(byteCount).toBeLessThan(2000000);
});

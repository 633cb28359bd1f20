// Today's app on the storage that version 1 wrote.
import { screen } from '@testing-library/react-native';

import { buildGroupDeepLink, buildSessionDeepLink } from '@courtfolk/functions/domain';

import {
  advanceTime,
  CACHE_WRITE_DELAY_MS,
  getButton,
  getRequests,
  launchApp,
  pressButton,
  pressTab,
  pressControl,
} from '../../test/support/app';
import {
  parseReleasedDocuments,
  RELEASED_MANIFEST,
  RELEASED_STORED_ITEMS,
} from '../../test/support/releasedData';

const { groupId, userIds, sessionIds } = RELEASED_MANIFEST;
const GROUP_LINK = buildGroupDeepLink(groupId);
const QUEUED_SESSION_LINK = buildSessionDeepLink(groupId, sessionIds.week1);

/** redux-persist stores each slice as a JSON string. `_persist` holds the format's version. */
function parseSlices(storedValue) {
  const entries = Object.entries(JSON.parse(storedValue)).filter(([name]) => name !== '_persist');
  return Object.fromEntries(entries.map(([name, json]) => [name, JSON.parse(json)]));
}

const RELEASED_DEVICE_STATE = parseSlices(RELEASED_STORED_ITEMS['persist:device']);
const { deviceId } = RELEASED_DEVICE_STATE.rsvpQueue;

function listReleasedDocumentsByCollection() {
  const documents = parseReleasedDocuments((seconds, nanoseconds) => seconds * 1000 + nanoseconds / 1e6);
  const collections = {};
  for (const [path, fields] of Object.entries(documents)) {
    const [collectionName, id] = path.split('/').slice(-2);
    collections[collectionName] = [...(collections[collectionName] ?? []), { ...fields, id }];
  }
  return collections;
}

function launchOnReleasedDocuments(link) {
  return launchApp({ userId: userIds.maya, documents: listReleasedDocumentsByCollection(), link });
}

/** Replaces the app's storage with the recorded items, and cold-starts it offline. */
async function launchOffline(link) {
  const app = await launchOnReleasedDocuments();
  await advanceTime(CACHE_WRITE_DELAY_MS);
  for (const [key, value] of Object.entries(RELEASED_STORED_ITEMS)) {
    await app.storage.setItem(key, value);
  }
  await app.killAndRestartApp({ isOffline: true, link });
  return app;
}

describe('the cache', () => {
  test('shows the groups', async () => {
    await launchOffline();

    expect(screen.getByText('Squash · 5 members')).toBeOnTheScreen();
  });

  test('shows the notifications', async () => {
    await launchOffline();

    await pressTab('Notifications');

    expect(screen.getByText('New session: Thu, Jan 14, 6:30 PM at Harbour Club')).toBeOnTheScreen();
  });

  test('shows a later session', async () => {
    await launchOffline(GROUP_LINK);

    await pressButton('Show 1 later session');

    expect(screen.getByText('7:00 PM')).toBeOnTheScreen();
  });

  test.each([
    ['Sessions', 'Today, 12:30 PM'],
    ['Members', 'Ivan Petrov'],
    ['Venues', '12 Quay Street'],
  ])('shows the %s tab', async (tabName, text) => {
    await launchOffline(GROUP_LINK);

    await pressControl('tab', tabName);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test.each([
    ['waitlist', 'Omar Haddad, number 1'],
    ['"On my way" record', /, 10 min late$/],
  ])("shows a session's %s", async (description, name) => {
    await launchOffline(buildSessionDeepLink(groupId, sessionIds.imminent));

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('is stored again with every field', async () => {
    const { storage } = await launchOffline();
    await storage.removeItem('persist:cache');

    await advanceTime(CACHE_WRITE_DELAY_MS);

    expect(parseSlices(await storage.getItem('persist:cache'))).toMatchObject(
      parseSlices(RELEASED_STORED_ITEMS['persist:cache']),
    );
  });
});

describe('the device state', () => {
  test('shows the queued RSVP', async () => {
    await launchOffline(QUEUED_SESSION_LINK);

    expect(getButton('Maybe')).toBeSelected();
    expect(screen.getByText('pending')).toBeOnTheScreen();
  });

  test('sends the queued RSVP after reconnecting', async () => {
    const app = await launchOffline();

    await app.reconnectNetwork();

    expect(getRequests(app.api.setRsvp)).toMatchObject([
      { sessionId: sessionIds.week1, status: 'maybe', deviceId, sequenceNumber: 2 },
    ]);
  });

  test('continues the sequence of the same device', async () => {
    const app = await launchOffline(QUEUED_SESSION_LINK);
    await pressButton('Out');

    await app.reconnectNetwork();

    expect(getRequests(app.api.setRsvp)).toMatchObject([{ status: 'out', deviceId, sequenceNumber: 3 }]);
  });

  test('applies the appearance', async () => {
    const { appearanceService } = await launchOffline();

    expect(appearanceService.setAppearance).toHaveBeenLastCalledWith('dark');
  });

  test('keeps every other field when a setting changes', async () => {
    const { storage } = await launchOffline();
    await pressButton('Settings');

    await pressControl('radio', 'Light');

    expect(parseSlices(await storage.getItem('persist:device'))).toMatchObject({
      ...RELEASED_DEVICE_STATE,
      settings: { appearance: 'light' },
    });
  });
});

test('shows a recorded session on a fresh install', async () => {
  await launchOnReleasedDocuments(buildSessionDeepLink(groupId, sessionIds.cancelled));

  expect(screen.getByText(/Courts are wet/)).toBeOnTheScreen();
});

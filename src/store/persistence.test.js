import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildSession,
  CACHE_WRITE_DELAY_MS,
  getButton,
  getHeading,
  getRequests,
  GROUP_LINK,
  launchApp,
  launchOnSession,
  pressButton,
  pressControl,
  SESSION_LINK,
  stallSubscription,
} from '../../test/support/app';

/** Returns a stored value in redux-persist's format, in which each slice is a JSON string. */
function serializeSlices(slices) {
  const entries = Object.entries({ _persist: { version: 1, rehydrated: true }, ...slices });
  return JSON.stringify(Object.fromEntries(entries.map(([name, slice]) => [name, JSON.stringify(slice)])));
}

/** Stores the cache of a normal launch, replaces one slice of it, and starts the app again offline. */
async function restartWithCacheSlice(sliceName, slice) {
  const app = await launchApp();
  await advanceTime(CACHE_WRITE_DELAY_MS);
  const storedCache = JSON.parse(await app.storage.getItem('persist:cache'));
  await app.storage.setItem(
    'persist:cache',
    JSON.stringify({ ...storedCache, [sliceName]: JSON.stringify(slice) }),
  );
  await app.killAndRestartApp({ isOffline: true });
  return app;
}

describe('an offline cold start', () => {
  test('shows the cached groups', async () => {
    const app = await launchApp();

    await app.restartApp({ isOffline: true });

    expect(getButton('Tuesday Smash')).toBeOnTheScreen();
  });

  test("shows the user's cached RSVP", async () => {
    const app = await launchApp({ documents: { sessions: [buildSession({ maybeUserIds: ['maya'] })] } });

    await app.restartApp({ isOffline: true });

    expect(getButton('Maybe')).toBeSelected();
  });

  test('shows the offline banner with the time of the last update', async () => {
    const app = await launchApp();

    await app.restartApp({ isOffline: true });

    expect(screen.getByText("You're offline. Last updated 12:00 PM.")).toBeOnTheScreen();
  });

  test('does not wait for Firebase Auth', async () => {
    const app = await launchApp();
    app.api.subscribeToUserId.mockImplementation(stallSubscription);
    app.splashScreen.hide.mockClear();

    await app.restartApp({ isOffline: true });

    expect(getButton('Tuesday Smash')).toBeOnTheScreen();
    expect(app.splashScreen.hide).toHaveBeenCalled();
  });

  test.each([
    ['Sessions', 'Thu, 6:30 PM'],
    ['Members', 'Ben Okafor'],
    ['Venues', '12 Quay Street'],
  ])('shows the %s tab of a group that was opened', async (tabName, expectedText) => {
    const app = await launchApp({ link: GROUP_LINK });
    await app.restartApp({ isOffline: true, link: GROUP_LINK });

    await pressControl('tab', tabName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('shows a past session that was opened, with its players', async () => {
    const app = await launchOnSession({
      localStartDateTime: '2027-01-05T19:00',
      status: 'completed',
      confirmedUserIds: ['priya'],
    });

    await app.restartApp({ isOffline: true, link: SESSION_LINK });

    expect(getButton(/^Priya Nair/)).toBeOnTheScreen();
  });

  test('discards a cache of another version', async () => {
    await restartWithCacheSlice('_persist', { version: 0, rehydrated: true });

    expect(screen.getByText("We'll load your account when you're back online.")).toBeOnTheScreen();
  });
});

describe('corrupt stored data', () => {
  test.each([
    ['truncated JSON', '{"auth":"{\\"userId\\":\\"ma'],
    ['null', 'null'],
    ['an array', '[1,2]'],
    ['slices of the wrong type', serializeSlices({ auth: 7, rsvpQueue: [], groups: 'text', sessions: null })],
    [
      'slices without their fields',
      serializeSlices({ auth: {}, rsvpQueue: {}, groups: {}, sessions: {}, profile: {} }),
    ],
  ])('the app starts when storage contains %s', async (description, storedValue) => {
    // redux-persist logs a value that it cannot parse.
    jest.spyOn(console, 'log').mockImplementation();

    await launchApp({ storedItems: { 'persist:device': storedValue, 'persist:cache': storedValue } });

    expect(getButton('Tuesday Smash')).toBeOnTheScreen();
  });

  test('retains valid queue entries when other entries are corrupt', async () => {
    const entry = {
      sessionId: 'session1',
      groupId: 'group1',
      status: 'out',
      sequenceNumber: 2,
      revision: null,
    };
    const entries = [null, { ...entry, sessionId: 'session2', status: 'yes', sequenceNumber: 1 }, entry];
    const storedValue = serializeSlices({
      auth: { userId: 'maya' },
      rsvpQueue: { deviceId: 'device1', sequenceNumber: 2, entries },
    });

    const { api } = await launchApp({ storedItems: { 'persist:device': storedValue } });

    expect(getRequests(api.setRsvp)).toMatchObject([{ sessionId: 'session1', status: 'out' }]);
  });

  test('a cached document that crashes a screen shows the error boundary', async () => {
    jest.spyOn(console, 'error').mockImplementation();

    await restartWithCacheSlice('notifications', [null]);

    expect(getHeading('Something went wrong')).toBeOnTheScreen();
  });

  test('Retry on the error boundary recovers from a corrupt cached document', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const app = await restartWithCacheSlice('notifications', [null]);
    await app.reconnectNetwork();

    await pressButton('Retry');

    expect(getButton('Tuesday Smash')).toBeOnTheScreen();
  });
});

// Installed apps have this value in storage. Never edit it: a release that changes the format must migrate it.
describe('the stored device state of version 1', () => {
  const storedItems = {
    'persist:device': String.raw`{
      "auth": "{\"userId\":\"maya\"}",
      "rsvpQueue": "{\"deviceId\":\"device-V1StGXR8\",\"sequenceNumber\":7,\"entries\":[{\"sessionId\":\"session2\",\"groupId\":\"group1\",\"status\":\"in\",\"sequenceNumber\":6,\"revision\":4},{\"sessionId\":\"session1\",\"groupId\":\"group1\",\"status\":\"maybe\",\"sequenceNumber\":7,\"revision\":null}]}",
      "links": "{\"pendingUrl\":\"courtfolk://invite/K7QM4XPD\"}",
      "settings": "{\"appearance\":\"dark\"}",
      "_persist": "{\"version\":1,\"rehydrated\":true}"
    }`,
  };

  test('replays its unsent RSVP', async () => {
    const { api } = await launchApp({ storedItems });

    expect(getRequests(api.setRsvp)).toEqual([
      { sessionId: 'session1', status: 'maybe', deviceId: 'device-V1StGXR8', sequenceNumber: 7 },
    ]);
  });

  test('opens its pending link', async () => {
    await launchApp({ storedItems });

    expect(screen.getByLabelText('Invite code or link')).toHaveDisplayValue('K7QM 4XPD');
  });

  test('applies its appearance', async () => {
    const { appearanceService } = await launchApp({ storedItems });

    expect(appearanceService.setAppearance).toHaveBeenLastCalledWith('dark');
  });
});

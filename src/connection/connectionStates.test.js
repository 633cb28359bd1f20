import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildNetworkError,
  buildSession,
  failSubscription,
  getHeading,
  getTexts,
  GROUP_LINK,
  launchApp,
  MEMBERS_LINK,
  pressButton,
  pressControl,
  QUERY_RETRY_DELAY_MS,
  SESSION_LINK,
  stallSubscription,
} from '../../test/support/app';

describe.each([
  { subject: 'your account', operationName: 'subscribeToProfile', expectedText: 'Your groups' },
  { subject: 'your groups', operationName: 'subscribeToOwnMemberships', expectedText: 'Tuesday Smash' },
  {
    subject: 'sessions',
    operationName: 'subscribeToNextSessions',
    link: GROUP_LINK,
    expectedText: 'Cancelled',
  },
  { subject: 'members', operationName: 'subscribeToRoster', link: MEMBERS_LINK, expectedText: 'Ben Okafor' },
  {
    subject: 'venues',
    operationName: 'subscribeToVenues',
    link: GROUP_LINK,
    control: ['tab', 'Venues'],
    expectedText: 'Harbour Club',
  },
  {
    subject: 'venues',
    operationName: 'subscribeToVenues',
    link: GROUP_LINK,
    control: ['button', 'Propose a session'],
    expectedText: 'Harbour Club',
  },
  {
    subject: 'this session',
    operationName: 'subscribeToSession',
    link: SESSION_LINK,
    expectedText: 'Harbour Club',
  },
  {
    subject: 'players',
    operationName: 'subscribeToRoster',
    link: SESSION_LINK,
    expectedText: 'Ben',
  },
  {
    subject: 'your notifications',
    operationName: 'subscribeToNotifications',
    control: ['tab', 'Notifications'],
    expectedText: "You're all caught up",
  },
  {
    subject: 'your schedule',
    operationName: 'subscribeToNextSessions',
    control: ['tab', 'Schedule'],
    expectedText: 'Open a group and propose a session.',
  },
])('loading $subject', ({ subject, operationName, link, control, expectedText }) => {
  async function openScreen(subscribe) {
    // Groups does not load a cancelled session, so the screen under test starts without it.
    const sessions = [buildSession({ status: 'cancelled', confirmedUserIds: ['ben'] })];
    const app = await launchApp({ link, documents: { sessions }, api: { [operationName]: subscribe } });
    if (control) {
      await pressControl(...control);
    }
    return app;
  }

  test('shows a skeleton before the first snapshot', async () => {
    await openScreen(stallSubscription);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('shows a notice when the network disconnects before the first snapshot', async () => {
    const app = await openScreen(stallSubscription);

    await app.disconnectNetwork();

    expect(screen.getByText(`We'll load ${subject} when you're back online.`)).toBeOnTheScreen();
  });

  test('shows an error when the listener fails', async () => {
    await openScreen(failSubscription);

    expect(getHeading(`Couldn't load ${subject}`)).toBeOnTheScreen();
  });

  test('Retry loads the content after the listener fails', async () => {
    const app = await openScreen(failSubscription);
    app.restoreApiOperation(operationName);

    await pressButton('Retry');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('recovery', () => {
  test('a failed listener restarts automatically', async () => {
    const app = await launchApp({ api: { subscribeToOwnMemberships: failSubscription } });
    app.restoreApiOperation('subscribeToOwnMemberships');

    await advanceTime(1000);

    expect(screen.getByText('Tuesday Smash')).toBeOnTheScreen();
  });

  test('Retry fetches the terms again', async () => {
    const app = await launchApp({ api: { fetchCurrentTerms: () => Promise.reject(buildNetworkError()) } });
    await advanceTime(QUERY_RETRY_DELAY_MS);
    app.restoreApiOperation('fetchCurrentTerms');

    await pressButton('Retry');

    expect(getHeading('Groups')).toBeOnTheScreen();
  });

  test('reconnecting restarts the Firestore connection', async () => {
    const app = await launchApp();
    await app.disconnectNetwork();

    await app.reconnectNetwork();

    expect(app.api.restartConnection).toHaveBeenCalledTimes(1);
  });

  test('a switch from Wi-Fi to mobile data restarts the Firestore connection', async () => {
    const app = await launchApp();

    await app.setNetworkState({ isConnected: true, type: 'cellular' });

    expect(app.api.restartConnection).toHaveBeenCalledTimes(1);
  });

  test('returning to the foreground restarts the Firestore connection', async () => {
    const app = await launchApp();
    await app.moveToBackground();

    await app.moveToForeground();

    expect(app.api.restartConnection).toHaveBeenCalledTimes(1);
  });
});

describe('offline banner', () => {
  test('shows the time of the last update until the network reconnects', async () => {
    const app = await launchApp();
    await app.disconnectNetwork();
    expect(getTexts(/offline/)).toEqual(["You're offline. Last updated 12:00 PM."]);

    await app.reconnectNetwork();

    expect(getTexts(/offline/)).toEqual([]);
  });

  test('appears after 4 seconds on a network that does not reach the server', async () => {
    const app = await launchApp();
    await app.setServerReachable(false);
    await advanceTime(3999);
    expect(getTexts(/offline/)).toEqual([]);

    await advanceTime(1);

    expect(screen.getByText(/^You're offline/)).toBeOnTheScreen();
  });

  test('does not appear while the network state is unknown', async () => {
    const app = await launchApp();

    await app.setNetworkState({ isConnected: null, type: 'unknown' });

    expect(getTexts(/offline/)).toEqual([]);
  });
});

test('a launch without a server connection shows the offline banner after 4 seconds', async () => {
  await launchApp({ api: { subscribeToServerConnection: stallSubscription } });

  await advanceTime(4000);

  expect(screen.getByText("You're offline.")).toBeOnTheScreen();
});

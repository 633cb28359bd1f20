import { screen } from '@testing-library/react-native';

import {
  buildList,
  buildSession,
  buildVenue,
  getHeading,
  GROUP_LINK,
  launchApp,
  pressButton,
  pressTab,
} from '../../../../test/support/app';

test('the Up next session has its names offline', async () => {
  const app = await launchApp({ documents: { sessions: [buildSession({ confirmedUserIds: ['priya'] })] } });

  await app.restartApp({ isOffline: true });
  await pressButton(/^Up next/);

  expect(screen.getByText(/^Priya/, { includeHiddenElements: true })).toBeOnTheScreen();
});

test("the Up next session's group has its venues offline", async () => {
  const app = await launchApp();

  await app.restartApp({ isOffline: true, link: GROUP_LINK });
  await pressTab('Venues');

  expect(screen.getByText('12 Quay Street')).toBeOnTheScreen();
});

test('a second launch reads neither members nor venues', async () => {
  const app = await launchApp();

  await app.restartApp();

  expect(app.api.subscribeToRoster).toHaveBeenCalledTimes(1);
  expect(app.api.subscribeToVenues).toHaveBeenCalledTimes(1);
});

test('the roster is read again when the member count changes', async () => {
  const app = await launchApp();

  await app.updateDocument('groups', 'group1', { memberCount: 5 });

  expect(app.api.subscribeToRoster).toHaveBeenCalledTimes(2);
});

test('a list of over 10 venues is complete on its tab', async () => {
  const venues = buildList(12, number => buildVenue({ id: `venue${number}` }));
  await launchApp({ link: GROUP_LINK, documents: { venues } });

  await pressTab('Venues');

  expect(getHeading('Venues · 12')).toBeOnTheScreen();
});

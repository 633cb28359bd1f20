import { screen } from '@testing-library/react-native';

import {
  buildGroup,
  buildSession,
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

  expect(app.api.subscribeToMembers).toHaveBeenCalledTimes(1);
  expect(app.api.subscribeToVenues).toHaveBeenCalledTimes(1);
});

test('the roster is read again when the member count changes', async () => {
  const app = await launchApp();

  await app.updateDocument('groups', 'group1', { memberCount: 5 });

  expect(app.api.subscribeToMembers).toHaveBeenCalledTimes(2);
});

test.each([
  ['has not answered', [], 0],
  ['is In', ['maya'], 1],
])('reads of a roster over 100 for a user who %s', async (description, confirmedUserIds, expectedCount) => {
  const { api } = await launchApp({
    documents: { groups: [buildGroup({ memberCount: 101 })], sessions: [buildSession({ confirmedUserIds })] },
  });

  expect(api.subscribeToMembers).toHaveBeenCalledTimes(expectedCount);
});

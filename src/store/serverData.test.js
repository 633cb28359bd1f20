import { screen } from '@testing-library/react-native';

import { getRequests, buildNotification, GROUP_LINK, launchApp, pressTab } from '../../test/support/app';

test("a session that leaves the listener's result leaves the group's list", async () => {
  const app = await launchApp({ link: GROUP_LINK });
  expect(screen.getByText('Thu, 6:30 PM')).toBeOnTheScreen();

  await app.deleteDocument('sessions', 'session1');

  expect(screen.queryByText('Thu, 6:30 PM')).not.toBeOnTheScreen();
});

test('only the latest notifications are read until their list is opened', async () => {
  const { api } = await launchApp({ documents: { notifications: [buildNotification()] } });

  await pressTab(/^Notifications/);

  expect(getRequests(api.subscribeToNotifications).map(({ limitCount }) => limitCount)).toEqual([5, 30]);
});

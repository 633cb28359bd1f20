import { screen } from '@testing-library/react-native';

import { buildNotification, getHeading, GROUP_LINK, launchApp, pressTab } from '../../test/support/app';

test("a session that leaves the listener's result leaves the group's list", async () => {
  const app = await launchApp({ link: GROUP_LINK });
  expect(screen.getByText('Thu, 6:30 PM')).toBeOnTheScreen();

  await app.deleteDocument('sessions', 'session1');

  expect(screen.queryByText('Thu, 6:30 PM')).not.toBeOnTheScreen();
});

test('the Notifications screen opens no second listener', async () => {
  const { api } = await launchApp({ documents: { notifications: [buildNotification()] } });

  await pressTab(/^Notifications/);

  expect(getHeading('New')).toBeOnTheScreen();
  expect(api.subscribeToNotifications).toHaveBeenCalledTimes(1);
});

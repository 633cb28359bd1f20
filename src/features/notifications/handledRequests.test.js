import {
  buildMembership,
  buildNotification,
  buildRoster,
  getRequests,
  getTexts,
  LAUNCH_TIME,
  launchApp,
  MEMBERS_LINK,
  pressButton,
  pressTab,
} from '../../../test/support/app';

/** Ben and Omar were approved, and Noor's request is pending. */
async function openNotifications() {
  const notifications = ['Noor', 'Ben', 'Omar'].map((name, index) =>
    buildNotification({
      id: `request${name}`,
      type: 'joinRequested',
      title: `${name} asked to join`,
      deepLinkUrl: MEMBERS_LINK,
      createdAt: LAUNCH_TIME - index,
    }),
  );
  const request = buildMembership({ userId: 'noor', status: 'pending', requestedAt: LAUNCH_TIME });
  const app = await launchApp({ documents: { notifications, memberships: [...buildRoster(), request] } });
  await pressTab(/^Notifications/);
  return app;
}

test('handled requests share a row, and a pending one keeps its own', async () => {
  await openNotifications();

  expect(getTexts(/join/)).toEqual(['Noor asked to join', '2 join requests handled']);
});

test('a request joins the shared row when another admin approves it', async () => {
  const app = await openNotifications();

  await app.updateDocument('memberships', 'group1_noor', { status: 'active' });

  expect(getTexts(/join/)).toEqual(['3 join requests handled']);
});

test('a tap on the shared row marks all of its notifications read', async () => {
  const { api } = await openNotifications();

  await pressButton(/requests handled/);

  expect(getRequests(api.markNotificationsRead)).toEqual([
    { userId: 'maya', notificationIds: ['requestBen', 'requestOmar'] },
  ]);
});

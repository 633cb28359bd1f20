import { screen } from '@testing-library/react-native';

import { HOUR_MS } from '@courtfolk/functions/domain';

import {
  advanceTime,
  buildList,
  buildNotification,
  getButton,
  getHeading,
  getRequests,
  getTexts,
  LAUNCH_TIME,
  getTab,
  launchApp,
  pressButton,
  pressTab,
  scrollList,
} from '../../../test/support/app';

const NOTIFICATION_TITLE = 'New session at Harbour Club';

describe('list', () => {
  async function openNotifications(notifications) {
    const app = await launchApp({ documents: { notifications } });
    await pressTab(/^Notifications/);
    return app;
  }

  test('Groups marks a new notification as unread', async () => {
    const app = await launchApp();

    await app.addDocument('notifications', buildNotification());

    expect(getTab('Notifications, 1 unread')).toBeOnTheScreen();
  });

  test('separates unread from read notifications', async () => {
    await openNotifications([
      buildNotification({ id: 'notification2', title: 'Noor Aziz asked to join', readAt: LAUNCH_TIME }),
      buildNotification(),
    ]);

    expect(getTexts(/^(New|Earlier|Noor)/)).toEqual([
      'New',
      NOTIFICATION_TITLE,
      'Earlier',
      'Noor Aziz asked to join',
    ]);
  });

  test('is empty when its only notification has expired', async () => {
    await openNotifications([buildNotification({ expiresAt: LAUNCH_TIME })]);

    expect(getHeading("You're all caught up")).toBeOnTheScreen();
  });

  test('shows a notification of an unknown type', async () => {
    await openNotifications([buildNotification({ type: 'ladderUpdated' })]);

    expect(screen.getByText('Tuesday Smash · 5 minutes ago')).toBeOnTheScreen();
  });

  test('a tap opens the session', async () => {
    await openNotifications([buildNotification()]);

    await pressButton(NOTIFICATION_TITLE);

    expect(getHeading('Thu, 6:30 PM')).toBeOnTheScreen();
  });

  test('a tap marks the notification read', async () => {
    const { api } = await openNotifications([buildNotification()]);

    await pressButton(NOTIFICATION_TITLE);

    expect(getRequests(api.markNotificationsRead)).toEqual([
      { userId: 'maya', notificationIds: ['notification1'] },
    ]);
  });

  describe.each([
    ['session', 'courtfolk://groups/group1/sessions/session9', "We can't find this session."],
    ['group', 'courtfolk://groups/group9', "This group was deleted, or you're not a member of it."],
  ])('a notification that links to a missing %s', (description, deepLinkUrl, expectedMessage) => {
    test('opens the unavailable state', async () => {
      await openNotifications([buildNotification({ deepLinkUrl })]);

      await pressButton(NOTIFICATION_TITLE);

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    });

    test('offers "Back to Groups"', async () => {
      await openNotifications([buildNotification({ deepLinkUrl })]);
      await pressButton(NOTIFICATION_TITLE);

      await pressButton('Back to Groups');

      expect(getHeading('Groups')).toBeOnTheScreen();
    });
  });

  test('"Mark all as read" moves every notification to Earlier', async () => {
    await openNotifications([buildNotification(), buildNotification({ id: 'notification2' })]);

    await pressButton('Mark all as read');

    expect(getTexts(/^(New|Earlier)$/)).toEqual(['Earlier']);
  });

  test('says offline that earlier notifications need a connection', async () => {
    const notifications = buildList(6, number => buildNotification({ id: `notification${number}` }));
    const app = await launchApp({ documents: { notifications } });
    await app.restartApp({ isOffline: true });

    await pressTab(/^Notifications/);

    expect(screen.getByText('Earlier notifications need a connection.')).toBeOnTheScreen();
  });

  test('loads a second page at the end of the first', async () => {
    await openNotifications(
      buildList(31, number =>
        buildNotification({
          id: `notification${number}`,
          title: `Update ${number}`,
          createdAt: LAUNCH_TIME - number,
        }),
      ),
    );

    await scrollList(getHeading('New'), 2300);

    expect(screen.getByText('Update 31')).toBeOnTheScreen();
  });
});

describe('unread count', () => {
  /** `notification1` is the newest. */
  function buildNotifications(count, getFields) {
    return buildList(count, number =>
      buildNotification({
        id: `notification${number}`,
        createdAt: LAUNCH_TIME - number,
        expiresAt: LAUNCH_TIME + 2 * HOUR_MS - number,
        ...getFields?.(number),
      }),
    );
  }

  test('includes notifications beyond the first page', async () => {
    await launchApp({ documents: { notifications: buildNotifications(45) } });

    expect(getTab('Notifications, 45 unread')).toBeOnTheScreen();
  });

  test('falls when another phone reads an old notification', async () => {
    const app = await launchApp({ documents: { notifications: buildNotifications(45) } });

    await app.updateDocument('notifications', 'notification45', { readAt: LAUNCH_TIME });

    expect(getTab('Notifications, 44 unread')).toBeOnTheScreen();
  });

  test("falls when the server deletes a former group's old notification", async () => {
    const notifications = buildNotifications(45, number => ({
      groupId: number === 45 ? 'group1' : 'group2',
    }));
    const app = await launchApp({ documents: { notifications } });
    await app.updateDocument('memberships', 'group1_maya', { status: 'removed', removalReason: 'left' });

    await app.deleteDocument('notifications', 'notification45');

    expect(getTab('Notifications, 44 unread')).toBeOnTheScreen();
  });

  test('is cleared when the notifications expire', async () => {
    await launchApp({ documents: { notifications: buildNotifications(45) } });

    await advanceTime(3 * HOUR_MS);

    expect(getTab(/^Notifications$/)).toBeOnTheScreen();
  });

  test('survives an offline restart', async () => {
    const app = await launchApp({ documents: { notifications: buildNotifications(45) } });

    await app.restartApp({ isOffline: true });

    expect(getTab('Notifications, 45 unread')).toBeOnTheScreen();
  });

  test('offers "Mark all as read" when only a later page is unread', async () => {
    const notifications = buildNotifications(31, number => ({ readAt: number <= 30 ? LAUNCH_TIME : null }));
    await launchApp({ documents: { notifications } });

    await pressTab('Notifications, 1 unread');

    expect(getButton('Mark all as read')).toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';

import {
  buildList,
  buildNotification,
  buildSession,
  getButton,
  getHeading,
  getRequests,
  getTexts,
  GROUP_LINK,
  LAUNCH_TIME,
  launchApp,
  launchOnSession,
  MEMBERS_LINK,
  pressButton,
  scrollList,
  SESSION_LINK,
} from '../../../test/support/app';

const NOTIFICATION_TITLE = 'New session at Harbour Club';
const PUSH_PAYLOAD = {
  notificationId: 'notification1',
  type: 'sessionCreated',
  groupId: 'group1',
  title: NOTIFICATION_TITLE,
  body: 'Tuesday Smash',
  deepLinkUrl: SESSION_LINK,
};

describe('push', () => {
  test('the device is registered only after sign-in', async () => {
    const app = await launchApp({ userId: null });
    expect(app.pushService.isRegistered()).toBe(false);

    await app.setSignedInUserId('maya');

    expect(app.pushService.isRegistered()).toBe(true);
  });

  test('in the foreground, shows a banner that opens the session', async () => {
    const app = await launchApp();
    await app.receivePush(PUSH_PAYLOAD);

    await pressButton(NOTIFICATION_TITLE);

    expect(getHeading('Thu, 6:30 PM')).toBeOnTheScreen();
  });

  test('a memberRemoved push shows no banner on Groups', async () => {
    const app = await launchApp();

    await app.receivePush({ ...PUSH_PAYLOAD, type: 'memberRemoved' });

    expect(screen.queryByText(NOTIFICATION_TITLE)).not.toBeOnTheScreen();
  });

  test('in the background, shows one system notification for a repeated delivery', async () => {
    const app = await launchApp();
    await app.moveToBackground();

    await app.receivePush(PUSH_PAYLOAD);
    await app.receivePush(PUSH_PAYLOAD);

    expect(getRequests(app.notificationService.displayNotification)).toEqual([PUSH_PAYLOAD]);
  });

  test("a tap on a system notification replaces another session's screen", async () => {
    const app = await launchOnSession();
    await app.addDocument(
      'sessions',
      buildSession({ id: 'session2', localStartDateTime: '2027-01-15T07:00' }),
    );

    await app.openLink('courtfolk://groups/group1/sessions/session2');

    expect(getHeading('Fri, 7:00 AM')).toBeOnTheScreen();
  });

  test('a tap on a system notification marks it read', async () => {
    const app = await launchApp({ documents: { notifications: [buildNotification()] } });

    await app.openLink(SESSION_LINK);

    expect(getRequests(app.api.markNotificationsRead)).toEqual([
      { userId: 'maya', notificationIds: ['notification1'] },
    ]);
  });

  test('a tap on a join request selects Members in the open group', async () => {
    const app = await launchApp({ link: GROUP_LINK });

    await app.openLink(MEMBERS_LINK);

    expect(screen.getByRole('tab', { name: 'Members' })).toBeSelected();
  });
});

describe('list', () => {
  async function openNotifications(notifications) {
    const app = await launchApp({ documents: { notifications } });
    await pressButton(/^Notifications/);
    return app;
  }

  test('Groups marks a new notification as unread', async () => {
    const app = await launchApp();

    await app.addDocument('notifications', buildNotification());

    expect(getButton('Notifications, 1 unread')).toBeOnTheScreen();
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

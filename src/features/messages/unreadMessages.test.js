import { screen } from '@testing-library/react-native';

import {
  buildList,
  buildNotification,
  buildSession,
  buildSessionMessage,
  getButton,
  getRequests,
  GROUP_LINK,
  LAUNCH_TIME,
  launchApp,
  launchOnSession,
  MESSAGES_LINK,
  pressButtons,
} from '../../../test/support/app';

const THREAD_NOTIFICATION = buildNotification({
  id: 'thread1',
  type: 'sessionMessage',
  deepLinkUrl: MESSAGES_LINK,
  sessionId: 'session1',
  messageId: 'message1',
  authorId: 'ben',
});
const UNREAD_THREAD = { sessionMessages: [buildSessionMessage()], notifications: [THREAD_NOTIFICATION] };

function buildThreadPush(body) {
  return {
    notificationId: 'thread1',
    type: 'sessionMessage',
    groupId: 'group1',
    title: 'Ben Okafor',
    body,
    deepLinkUrl: MESSAGES_LINK,
  };
}

test('shows the latest message on Session detail as new until the thread is opened', async () => {
  await launchOnSession({}, UNREAD_THREAD);

  await pressButtons("Messages, new, Ben Okafor: I'll bring new balls.", 'Back');

  expect(getButton("Messages, Ben Okafor: I'll bring new balls.")).toBeVisible();
});

test("shows the announcement and the unread state on the session's card", async () => {
  const sessions = [
    buildSession({ announcement: { messageId: 'message1', authorId: 'ben', text: 'Courts are wet' } }),
  ];

  await launchApp({ link: GROUP_LINK, documents: { ...UNREAD_THREAD, sessions } });

  expect(getButton('New messages. Announcement: Courts are wet')).toBeVisible();
});

test('marks a message that arrives in the background read only in the foreground', async () => {
  const app = await launchApp({ link: MESSAGES_LINK });
  await app.moveToBackground();
  await app.addDocument('notifications', THREAD_NOTIFICATION);
  expect(app.api.markNotificationsRead).not.toHaveBeenCalled();

  await app.moveToForeground();

  expect(getRequests(app.api.markNotificationsRead)).toEqual([
    { userId: 'maya', notificationIds: ['thread1'] },
  ]);
});

test('displays each new push of a thread once', async () => {
  const app = await launchApp();
  await app.moveToBackground();

  for (const body of ['First', 'First', 'Second']) {
    await app.receivePush(buildThreadPush(body));
  }

  expect(getRequests(app.notificationService.displayNotification).map(({ body }) => body)).toEqual([
    'First',
    'Second',
  ]);
});

test('shows no banner for the open thread', async () => {
  const app = await launchApp({ link: MESSAGES_LINK });

  await app.receivePush(buildThreadPush('Pub instead?'));

  expect(screen.queryByText('Pub instead?')).toBeNull();
});

test('shows a banner for a message on a cancelled session', async () => {
  const app = await launchOnSession({ status: 'cancelled' });

  await app.receivePush(buildThreadPush('Pub instead?'));

  expect(screen.getByText('Pub instead?')).toBeOnTheScreen();
});

test('shows a thread as new when later notifications have displaced it from the latest ones', async () => {
  const laterNotifications = buildList(6, number =>
    buildNotification({ id: `later${number}`, createdAt: LAUNCH_TIME }),
  );

  await launchOnSession(
    {},
    { ...UNREAD_THREAD, notifications: [THREAD_NOTIFICATION, ...laterNotifications] },
  );

  expect(getButton(/^Messages, new/)).toBeVisible();
});

import { screen } from '@testing-library/react-native';

import {
  buildList,
  buildNotification,
  buildSessionMessage,
  buildUser,
  enterText,
  getHeading,
  getRequests,
  getTexts,
  launchApp,
  launchOnSession,
  MESSAGES_LINK,
  pressButton,
  pressButtons,
  pressTab,
} from '../../../test/support/app';

function launchWithBlocks(blockedUserIds, { documents, ...options } = {}) {
  return launchApp({ documents: { users: [buildUser({ blockedUserIds })], ...documents }, ...options });
}

const THREAD_OPTIONS = {
  link: MESSAGES_LINK,
  documents: {
    sessionMessages: [
      buildSessionMessage({ text: 'Buy my paddles' }),
      buildSessionMessage({ id: 'message2', text: 'Courts are wet', isAnnouncement: true }),
    ],
  },
};

describe('blocking', () => {
  test("hides a person's messages but not their announcements", async () => {
    await launchWithBlocks([], THREAD_OPTIONS);

    await pressButtons('Ben Okafor: Buy my paddles', 'Block this person');

    expect(screen.queryByText('Buy my paddles')).toBeNull();
    expect(screen.getByText('Courts are wet')).toBeVisible();
  });

  test('names the limit of 200 people', async () => {
    const { api } = await launchWithBlocks(
      buildList(200, number => `user${number}`),
      THREAD_OPTIONS,
    );

    await pressButtons('Ben Okafor: Buy my paddles', 'Block this person');

    expect(screen.getByText(/^You can block up to 200 people/)).toBeOnTheScreen();
    expect(api.setUserBlocked).not.toHaveBeenCalled();
  });

  test('omits their message notifications from the list and the count', async () => {
    const notifications = [
      buildNotification({ id: 'thread1', type: 'sessionMessage', authorId: 'ben', title: 'Thread 1' }),
      buildNotification({ id: 'thread2', type: 'sessionAnnouncement', authorId: 'ben', title: 'Thread 2' }),
    ];
    await launchWithBlocks(['ben'], { documents: { notifications } });

    await pressTab('Notifications, 1 unread');

    expect(getTexts(/^Thread/)).toEqual(['Thread 2']);
  });

  test('is undone in Settings', async () => {
    await launchWithBlocks(['ben']);
    await pressTab('Settings');

    await pressButtons('Blocked people', 'Unblock Ben Okafor');

    expect(getHeading('Nobody is blocked')).toBeVisible();
  });
});

describe('reporting', () => {
  test('reports a message with the reason', async () => {
    const { api } = await launchApp(THREAD_OPTIONS);
    await pressButtons('Ben Okafor: Buy my paddles', 'Report message');
    await enterText("What's wrong? (optional)", 'Spam');

    await pressButton('Send report');

    expect(getRequests(api.reportContent)).toEqual([
      { groupId: 'group1', targetType: 'message', targetId: 'message1', reason: 'Spam' },
    ]);
  });

  test('reports a session from its menu', async () => {
    const { api } = await launchOnSession({ proposerId: 'ben' });

    await pressButtons('Session options', 'Report session', 'Send report');

    expect(getRequests(api.reportContent)).toMatchObject([{ targetType: 'session', targetId: 'session1' }]);
  });

  test('reports a person from their player sheet', async () => {
    const { api } = await launchOnSession({ confirmedUserIds: ['ben'] });

    await pressButtons('Ben Okafor', 'Report this person', 'Send report');

    expect(getRequests(api.reportContent)).toMatchObject([{ targetType: 'user', targetId: 'ben' }]);
  });
});

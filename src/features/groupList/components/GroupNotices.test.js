import { fireEvent, screen } from '@testing-library/react-native';
import { DAY_MS } from '@courtfolk/functions/domain';

import {
  buildMembership,
  buildNotification,
  getTexts,
  GROUP_LINK,
  LAUNCH_TIME,
  launchApp,
  runAndFlush,
} from '../../../../test/support/app';

const NOTICE_PATTERN = /was deleted|was declined|removed you/;

function openPendingGroup({ wasRemoved, notifications = [] } = {}) {
  const memberships = [buildMembership({ status: 'pending', wasRemoved })];
  return launchApp({ link: GROUP_LINK, documents: { memberships, notifications } });
}

describe('a closed request', () => {
  test.each([
    ['groupDeleted', 'Tuesday Smash was deleted.'],
    ['joinDeclined', 'Your request to join Tuesday Smash was declined.'],
  ])('is explained by its %s notification', async (type, expectedMessage) => {
    const app = await openPendingGroup();

    await app.deleteDocument('memberships', 'group1_maya');
    await app.addDocument('notifications', buildNotification({ type, createdAt: LAUNCH_TIME }));

    expect(getTexts(NOTICE_PATTERN)).toEqual([expectedMessage]);
  });

  test('of a user removed earlier is a decline, not a removal', async () => {
    const app = await openPendingGroup({ wasRemoved: true });

    await app.updateDocument('memberships', 'group1_maya', { status: 'removed', removalReason: 'removed' });
    await app.addDocument(
      'notifications',
      buildNotification({ type: 'joinDeclined', createdAt: LAUNCH_TIME }),
    );

    expect(getTexts(NOTICE_PATTERN)).toEqual(['Your request to join Tuesday Smash was declined.']);
  });

  test('is not explained by the decline of an earlier request', async () => {
    const notification = buildNotification({ type: 'joinDeclined', createdAt: LAUNCH_TIME - DAY_MS });
    const app = await openPendingGroup({ notifications: [notification] });

    await app.deleteDocument('memberships', 'group1_maya');

    expect(getTexts(NOTICE_PATTERN)).toEqual([]);
  });

  test('withdrawn while the app was closed is not explained by an earlier decline', async () => {
    const notification = buildNotification({ type: 'joinDeclined', createdAt: LAUNCH_TIME - DAY_MS });
    const app = await openPendingGroup({ notifications: [notification] });
    await app.restartApp({ isOffline: true });
    await app.deleteDocument('memberships', 'group1_maya');

    await app.reconnectNetwork();

    expect(getTexts(/Tuesday Smash/)).toEqual([]);
  });
});

test('a new request removes the removal notice', async () => {
  const app = await launchApp();
  await app.updateDocument('memberships', 'group1_maya', { status: 'removed', removalReason: 'removed' });
  expect(getTexts(NOTICE_PATTERN)).toEqual(['An admin removed you from Tuesday Smash.']);

  await app.updateDocument('memberships', 'group1_maya', { status: 'pending' });

  expect(getTexts(NOTICE_PATTERN)).toEqual([]);
});

test('a double tap on Dismiss removes one notice', async () => {
  const memberships = [buildMembership(), buildMembership({ groupId: 'group2', groupName: 'Aces' })];
  await launchApp({ documents: { groups: [], memberships } });
  const pressFirstDismiss = () =>
    runAndFlush(() => fireEvent.press(screen.getAllByRole('button', { name: 'Dismiss' })[0]));

  await pressFirstDismiss();
  await pressFirstDismiss();

  expect(getTexts(NOTICE_PATTERN)).toHaveLength(1);
});

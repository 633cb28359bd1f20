import { screen } from '@testing-library/react-native';

import {
  buildGroup,
  buildNetworkError,
  buildNotification,
  buildSession,
  buildTerms,
  deferNextResponse,
  getButton,
  getHeading,
  getRequests,
  GROUP_LINK,
  LAUNCH_TIME,
  launchApp,
  launchOnSession,
  MEMBERS_LINK,
  pressButton,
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

    await app.openLink(`${SESSION_LINK}?notificationId=notification1`);

    expect(getRequests(app.api.markNotificationsRead)).toEqual([
      { userId: 'maya', notificationIds: ['notification1'] },
    ]);
  });

  test('a tap on a join request selects Members in the open group', async () => {
    const app = await launchApp({ link: GROUP_LINK });

    await app.openLink(MEMBERS_LINK);

    expect(screen.getByRole('tab', { name: 'Members' })).toBeSelected();
  });

  test("a tap on an older system notification marks it read, not the session's newest", async () => {
    const notifications = [buildNotification(), buildNotification({ id: 'newest', createdAt: LAUNCH_TIME })];

    const { api } = await launchApp({
      documents: { notifications },
      link: `${SESSION_LINK}?notificationId=notification1`,
    });

    expect(getRequests(api.markNotificationsRead)).toEqual([
      { userId: 'maya', notificationIds: ['notification1'] },
    ]);
  });

  test('a link that is not from a notification marks none read', async () => {
    const { api } = await launchApp({
      documents: { notifications: [buildNotification()] },
      link: SESSION_LINK,
    });

    expect(api.markNotificationsRead).not.toHaveBeenCalled();
  });
});

describe('a queued push', () => {
  test('keeps its order when the check of an earlier push is slow', async () => {
    const app = await launchApp();
    const slowResponse = deferNextResponse(app.api.fetchSession);
    await app.receivePush(PUSH_PAYLOAD);
    await app.receivePush({ ...PUSH_PAYLOAD, notificationId: 'notification2', title: 'Changed' });

    await slowResponse.resolve(buildSession());

    expect(getButton(/Changed/)).toBeOnTheScreen();
  });

  test('for a cancelled session is shown only if it is the cancellation', async () => {
    const app = await launchApp({ documents: { sessions: [buildSession({ status: 'cancelled' })] } });
    await app.receivePush({
      ...PUSH_PAYLOAD,
      notificationId: 'notification2',
      type: 'sessionCancelled',
      title: 'Cancelled: Thu',
    });

    await app.receivePush({ ...PUSH_PAYLOAD, type: 'waitlistPromoted', title: "You're in" });

    expect(getButton(/Cancelled: Thu/)).toBeOnTheScreen();
  });

  test.each([
    ['a session that the user can no longer read', SESSION_LINK, { sessions: [] }],
    ['a group that the user can no longer read', MEMBERS_LINK, { groups: [] }],
    ['a deleted group', MEMBERS_LINK, { groups: [buildGroup({ deletedAt: LAUNCH_TIME })] }],
  ])('for %s is not shown', async (description, deepLinkUrl, documents) => {
    const app = await launchApp({ documents });

    await app.receivePush({ ...PUSH_PAYLOAD, deepLinkUrl });

    expect(screen.queryByText(NOTIFICATION_TITLE)).not.toBeOnTheScreen();
  });

  test('is shown when its check fails', async () => {
    const app = await launchApp();
    app.api.fetchSession.mockRejectedValue(buildNetworkError());

    await app.receivePush(PUSH_PAYLOAD);

    expect(getButton(NOTIFICATION_TITLE)).toBeOnTheScreen();
  });
});

describe('behind the Terms screen', () => {
  const documents = { terms: [buildTerms({ version: 2 })] };

  test('a banner is deferred until the terms are accepted', async () => {
    const app = await launchApp({ documents });
    await app.receivePush(PUSH_PAYLOAD);
    expect(screen.queryByText(NOTIFICATION_TITLE)).not.toBeOnTheScreen();

    await app.updateDocument('users', 'maya', { termsVersionAccepted: 2 });

    expect(getButton(NOTIFICATION_TITLE)).toBeOnTheScreen();
  });

  test('a push in the background becomes a system notification', async () => {
    const app = await launchApp({ documents });
    await app.moveToBackground();

    await app.receivePush(PUSH_PAYLOAD);

    expect(getRequests(app.notificationService.displayNotification)).toEqual([PUSH_PAYLOAD]);
  });
});

describe('after a sign-out', () => {
  test('a push that was being checked is not shown', async () => {
    const app = await launchApp();
    const slowResponse = deferNextResponse(app.api.fetchSession);
    await app.receivePush(PUSH_PAYLOAD);
    await app.setSignedInUserId(null);

    await slowResponse.resolve(buildSession());

    expect(screen.queryByText(NOTIFICATION_TITLE)).not.toBeOnTheScreen();
  });

  test('unregistering is repeated on reconnect', async () => {
    const app = await launchApp();
    await app.disconnectNetwork();
    await app.setSignedInUserId(null);
    const unregister = jest.spyOn(app.pushService, 'unregister');

    await app.reconnectNetwork();

    expect(unregister).toHaveBeenCalledTimes(1);
  });
});

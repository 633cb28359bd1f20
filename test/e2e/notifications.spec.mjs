import { waitForDeviceRegistration, waitForPush } from '../support/e2e/deliveries.mjs';
import { expect, test } from '../support/e2e/fixtures.mjs';
import { createTestGroup, createTestSession, firestore } from '../support/e2e/testData.mjs';
import { waitForSystemRequest } from '../support/e2e/userFlows.mjs';

let group;
let member;
let phone;

test.beforeEach(async ({ openPhone }) => {
  group = await createTestGroup({ memberNames: ['Ben Okafor'] });
  [member] = group.members;
  phone = await openPhone({ user: member });
  await waitForDeviceRegistration(member);
});

test.describe("a new session's notification opens the session", () => {
  test('from the foreground banner', async () => {
    // The banner hides after a timeout, which can elapse before createTestSession resolves.
    await Promise.all([createTestSession(group), phone.getToast('New session').click()]);

    await expect(phone.getText('Proposed by Maya Chen')).toBeVisible();
  });

  test('from the Notifications screen', async () => {
    await createTestSession(group);

    // The banner covers the header until it hides itself.
    await phone.tapTab('Notifications, 2 unread');
    await phone.tapButton(/New session.+Dink Dynasty ·/);

    await expect(phone.getText('Proposed by Maya Chen')).toBeVisible();
  });

  test('from a system notification on a cold start', async () => {
    await createTestSession(group);
    const { deepLinkUrl } = await waitForPush(member, 'sessionCreated');

    await phone.launchApp({ link: deepLinkUrl });

    await expect(phone.getText('Proposed by Maya Chen')).toBeVisible();
  });
});

test('a push in the background becomes a system notification that opens the session', async () => {
  await phone.setAppInForeground(false);
  await createTestSession(group);
  const { payload } = await waitForSystemRequest(phone, 'displayNotification');

  await phone.setAppInForeground(true);
  await phone.openLink(payload.deepLinkUrl);

  await expect(phone.getText('Proposed by Maya Chen')).toBeVisible();
});

test('a link to a nonexistent session shows a not-found message', async () => {
  await phone.openLink(`${group.link}/sessions/missingSession`);

  await expect(phone.getText("We can't find this session.")).toBeVisible();
});

test('denied permission shows a banner until it is granted in system settings', async () => {
  await phone.setNotificationPermission('denied');
  await phone.tapButton('Open notification settings');
  await waitForSystemRequest(phone, 'openSettings');

  await phone.setNotificationPermission('granted');

  await expect(phone.getText(/Notifications are off/)).toBeHidden();
});

test('opening the last unread notification moves it to Earlier', async () => {
  await createTestSession(group);
  await phone.tapTab('Notifications, 2 unread');
  await phone.tapButton(/New session.+Dink Dynasty ·/);
  await phone.tapButton('Back');
  await expect(phone.getText('Earlier')).toBeVisible();

  await phone.page
    .getByRole('button', { name: /Dink Dynasty ·/ })
    .first()
    .click();
  await phone.tapButton('Back');

  await expect(phone.getText('Earlier')).toBeVisible();
  await expect(phone.page.getByRole('heading', { name: 'New', exact: true })).toBeHidden();
});

test('an offline sign-out unregisters the phone once it reconnects', async () => {
  const devices = firestore.collection('devices').where('userId', '==', member.id);
  await phone.tapTab('Settings');
  await phone.disconnectNetwork();
  await phone.tapButton('Sign out');
  await expect(phone.getText('Email me a code')).toBeVisible();

  await phone.page.context().setOffline(false);

  await expect.poll(async () => (await devices.get()).size).toBe(0);
});

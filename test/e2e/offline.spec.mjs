import { expect, test } from '../support/e2e/fixtures.mjs';
import { createTestGroup, createTestSession } from '../support/e2e/testData.mjs';
import { waitForStoredText } from '../support/e2e/userFlows.mjs';

let group;
let phone;

test.beforeEach(async ({ openPhone }) => {
  group = await createTestGroup({ memberNames: ['Ben Okafor'] });
  const session = await createTestSession(group, { rsvps: { in: [group.admin], maybe: group.members } });
  phone = await openPhone({ user: group.admin, link: session.link });
  await waitForStoredText(phone, 'Riverside Courts');
  await waitForStoredText(phone, 'Ben Okafor');
});

test('a cold start without a network shows the cached group and session', async () => {
  await phone.disconnectNetwork();

  await phone.launchApp();

  await expect(phone.getText(/You're offline/)).toBeVisible();
  await expect(phone.getText('Pickleball · 2 members')).toBeVisible();
  await phone.tapButton(/Up next/);
  await expect(phone.getText('Ben Okafor')).toBeVisible();
  await expect(phone.getText('1 in · 1 maybe · 0 out')).toBeVisible();
});

test('the latest RSVP queued before a restart is sent on reconnect', async () => {
  await phone.disconnectNetwork();
  await phone.tapButton('Maybe');
  await phone.tapButton('Out');

  await phone.launchApp();
  await expect(phone.getText('pending')).toBeVisible();
  await phone.reconnectNetwork();

  await expect(phone.getText('0 in · 1 maybe · 1 out')).toBeVisible();
  await expect(phone.getText('pending')).toBeHidden();
});

test('proposing without a network shows a toast and keeps the form', async () => {
  await phone.openLink(group.link);
  await phone.tapButton('Propose a session');
  await phone.fillField('Note (optional)', 'Bring outdoor balls.');
  await phone.disconnectNetwork();

  await phone.tapButton('Propose session');

  await expect(phone.getToast("You're offline. This needs a connection.")).toBeVisible();
  await expect(phone.getField('Note (optional)')).toHaveValue('Bring outdoor balls.');
});

import { expect, test } from '../support/e2e/fixtures.mjs';
import { REJECTED_REQUEST_PATTERN } from '../support/e2e/networkFaults.mjs';
import { backend, createTestGroup, createTestSession, createTestVenue } from '../support/e2e/testData.mjs';
import { waitForStoredText } from '../support/e2e/userFlows.mjs';

let group;
let session;
let phone;

test.beforeEach(async ({ openPhone }) => {
  group = await createTestGroup({ memberNames: ['Ben Okafor'] });
  session = await createTestSession(group, { rsvps: { in: [group.admin], maybe: group.members } });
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
  await expect(phone.getButton('Ben Okafor')).toBeVisible();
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

test('an RSVP queued before a change of venue is asked for again, also after a restart', async () => {
  phone.allowConsoleMessage(REJECTED_REQUEST_PATTERN);
  await phone.disconnectNetwork();
  await phone.tapButton('Maybe');
  const venueId = await createTestVenue(group, { name: 'Oak Park' });
  await backend.callFunction('updateSession', group.admin.id, { sessionId: session.id, venueId });

  await phone.reconnectNetwork();
  await expect(phone.getText(/your answer is still “I'm In”/)).toBeVisible();
  await waitForStoredText(phone, 'rejectedStatus');
  await phone.launchApp();
  await phone.tapButton('Answer again');
  await phone.tapButton('Maybe');

  await expect(phone.getText('0 in · 2 maybe · 0 out')).toBeVisible();
  await expect(phone.getText(/Can you make it/)).toBeHidden();
});

test('a queued RSVP does not replace a later one from another phone', async ({ openPhone }) => {
  const otherPhone = await openPhone({ user: group.admin, link: session.link });
  phone.allowConsoleMessage(REJECTED_REQUEST_PATTERN);
  await phone.disconnectNetwork();
  await phone.tapButton('Maybe');
  await expect(otherPhone.getButton('Ben Okafor')).toBeVisible();
  await otherPhone.tapButton('Out');
  await expect(otherPhone.getText('0 in · 1 maybe · 1 out')).toBeVisible();

  await phone.reconnectNetwork();

  await expect(phone.getToast('You answered “Out” on another phone')).toBeVisible();
  await expect(phone.getText('0 in · 1 maybe · 1 out')).toBeVisible();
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

import { readEmails, waitForDeviceRegistration, waitForEmail } from '../support/e2e/deliveries.mjs';
import { expect, test } from '../support/e2e/fixtures.mjs';
import { dropNextResponse, REJECTED_REQUEST_PATTERN } from '../support/e2e/networkFaults.mjs';
import {
  backend,
  createTestGroup,
  createTestSession,
  firestore,
  waitForEmptyOutbox,
} from '../support/e2e/testData.mjs';
import { chooseSessionOption } from '../support/e2e/userFlows.mjs';

let group;
let ben;
let session;

test.beforeEach(async () => {
  group = await createTestGroup({ memberNames: ['Ben Okafor'] });
  [ben] = group.members;
  session = await createTestSession(group, { rsvps: { in: [ben] } });
});

async function saveStartTime(phone, localTime) {
  await phone.tapButton(/^Start time/);
  await phone.fillField('Start time', localTime);
  await phone.tapButton('Done');
  await phone.tapButton('Save changes');
}

test('an edited start time is delivered to a confirmed player', async ({ openPhone }) => {
  const adminPhone = await openPhone({ user: group.admin, link: session.link });
  const playerPhone = await openPhone({ user: ben, link: session.link });
  await waitForDeviceRegistration(ben);
  await expect(playerPhone.getHeading(/7:00\sPM/)).toBeVisible();

  await adminPhone.tapButton('Edit session');
  await saveStartTime(adminPhone, '20:15');

  await expect(playerPhone.getToast(/Changed: .+ 8:15\sPM at Riverside Courts/)).toBeVisible();
  await expect(playerPhone.getHeading(/8:15\sPM/)).toBeVisible();
});

test.describe('in the Edit form', () => {
  let phone;

  test.beforeEach(async ({ openPhone }) => {
    phone = await openPhone({ user: group.admin, link: session.link });
    await phone.tapButton('Edit session');
  });

  test('a conflict scrolls into view and can be overwritten', async () => {
    phone.allowConsoleMessage(REJECTED_REQUEST_PATTERN);
    await phone.fillField('Note (optional)', 'Court 2');
    await backend.callFunction('updateSession', group.admin.id, { sessionId: session.id, note: 'Court 5' });

    await phone.tapButton('Save changes');
    await expect(phone.getText(/changed the note to “Court 5”/)).toBeInViewport({ ratio: 1 });
    await phone.tapButton('Save mine');

    await expect(phone.getToast('Session saved.')).toBeVisible();
    expect((await firestore.doc(`sessions/${session.id}`).get()).get('note')).toBe('Court 2');
  });

  test('a time restored after a lost response is saved', async () => {
    await dropNextResponse(phone, 'updateSession');
    await saveStartTime(phone, '20:00');
    await expect(phone.getButton('Retry')).toBeVisible();

    await saveStartTime(phone, '19:00');

    await expect(phone.getToast('Session saved.')).toBeVisible();
    await expect(phone.getHeading(/7:00\sPM/)).toBeVisible();
  });

  test("the last field's error scrolls clear of the footer", async () => {
    await phone.page.setViewportSize({ width: 360, height: 640 });

    await phone.fillField('Note (optional)', 'a'.repeat(600));

    await expect(phone.getText(/^Keep it to/)).toBeInViewport({ ratio: 1 });
  });
});

test.describe('a cancellation', () => {
  let playerPhone;

  test.beforeEach(async ({ openPhone }) => {
    playerPhone = await openPhone({ user: ben, link: session.link });
    const adminPhone = await openPhone({ user: group.admin, link: session.link });
    await expect(playerPhone.getButton("I'm In")).toBeVisible();

    await chooseSessionOption(adminPhone, 'Cancel session');
    await adminPhone.fillField('Reason (optional)', 'Courts are wet');
    await adminPhone.tapButton('Cancel session');
  });

  test('shows its reason to members', async () => {
    await expect(playerPhone.getText('Cancelled: Courts are wet')).toBeVisible();
  });

  test('hides the RSVP buttons', async () => {
    await expect(playerPhone.getButton("I'm In")).toBeHidden();
  });
});

test('a member who did not propose the session cannot edit or cancel it', async ({ openPhone }) => {
  const phone = await openPhone({ user: ben, link: session.link });

  await phone.tapButton('Session options');

  await expect(phone.getButton('Add to calendar')).toBeVisible();
  await expect(phone.getButton(/(Edit|Cancel) session/)).toHaveCount(0);
});

test.describe('urgent changes by email', () => {
  test('a cancellation is emailed to a player whose app is closed', async ({ openPhone }) => {
    const phone = await openPhone({ user: group.admin, link: session.link });

    await chooseSessionOption(phone, 'Cancel session');
    await phone.tapDialogButton('Cancel this session?', 'Cancel session');

    expect(await waitForEmail(ben, /^Cancelled/)).toMatchObject({
      recipients: [ben.email],
      subject: expect.stringMatching(/^Cancelled: .+ · Dink Dynasty$/),
      text: expect.stringContaining('You can turn these emails off in Settings'),
    });
  });

  test('the Settings toggle disables the emails', async ({ openPhone }) => {
    const phone = await openPhone({ user: ben });
    const readSetting = async () =>
      (await firestore.doc(`users/${ben.id}`).get()).get('notificationSettings.urgentEmail');

    await phone.tapTab('Settings');
    await phone.page.getByRole('switch', { name: 'Urgent changes by email', checked: true }).click();
    await expect.poll(readSetting).toBe(false);
    await backend.callFunction('cancelSession', group.admin.id, { sessionId: session.id });
    await waitForEmptyOutbox(group.id);

    expect(await readEmails(ben, /^Cancelled/)).toEqual([]);
  });
});

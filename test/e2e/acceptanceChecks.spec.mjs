import { createInProcessBackend } from '../../dev/createInProcessBackend.mjs';
import { DAY_MS, MINUTE_MS } from '../../functions/domain/index.js';
import { waitForDeviceRegistration } from '../support/e2e/deliveries.mjs';
import { expect, test } from '../support/e2e/fixtures.mjs';
import { REJECTED_REQUEST_PATTERN } from '../support/e2e/networkFaults.mjs';
import {
  countDocuments,
  createTestGroup,
  createTestSession,
  createTestUser,
  createUniqueEmail,
} from '../support/e2e/testData.mjs';
import {
  completeOnboarding,
  fillGroupForm,
  signInByEmail,
  submitInviteCode,
  waitForSystemRequest,
} from '../support/e2e/userFlows.mjs';

test('check 1: a new account goes through Terms and Profile setup to empty Groups', async ({ openPhone }) => {
  const phone = await openPhone();

  await signInByEmail(phone, createUniqueEmail());
  await expect(phone.getHeading('Terms of use')).toBeVisible();
  await completeOnboarding(phone, 'Maya Chen');

  await expect(phone.getText('Create a group or open an invite link.')).toBeVisible();
});

test('check 2: terms version 2 blocks a user who accepted version 1 until they agree', async ({
  openPhone,
}) => {
  const user = await createTestUser('Maya Chen', { termsVersionAccepted: 1 });

  const phone = await openPhone({ user });
  await expect(phone.getHeading("We've updated our terms")).toBeVisible();
  await expect(phone.getText('Version 2')).toBeVisible();
  await expect(phone.getHeading('Groups')).toBeHidden();

  await phone.tapButton('I agree');
  await expect(phone.getHeading('Groups')).toBeVisible();
});

test('check 3: a created squash group is listed with its creator as admin', async ({ openPhone }) => {
  const phone = await openPhone({ user: await createTestUser('Maya Chen') });

  await fillGroupForm(phone, 'Tuesday Smash');
  await phone.pickOption('Sport', 'Squash');
  await phone.tapButton('Create group');

  await expect(phone.getText("Squash · 1 member · You're an admin")).toBeVisible();
  await phone.tapButton('Back');
  await expect(phone.getButton(/Tuesday Smash/)).toContainText('Admin');
});

test('check 4: a shared code gives a pending request, and approval opens the group', async ({
  openPhone,
}) => {
  const group = await createTestGroup();
  const adminPhone = await openPhone({ user: group.admin, link: group.link });
  const inviteePhone = await openPhone({ user: await createTestUser('Noor Aziz') });

  await adminPhone.tapButton('Invite players');
  await adminPhone.tapButton('Share');
  const { message } = await waitForSystemRequest(adminPhone, 'shareText');
  await submitInviteCode(inviteePhone, message.match(/code: (.+)/)[1]);
  await expect(inviteePhone.getText('Waiting for admin approval')).toBeVisible();

  await adminPhone.tapButton('Close');
  await adminPhone.tapTab('Members, 1 request');
  await adminPhone.tapButton('Approve Noor Aziz');
  await expect(inviteePhone.getText('Pickleball · 2 members')).toBeVisible();
});

test('check 5: an expired code shows an error and creates no membership', async ({ openPhone }) => {
  const group = await createTestGroup();
  const pastBackend = createInProcessBackend({ currentTime: Date.now() - 8 * DAY_MS });
  const { code } = await pastBackend.callFunction('createInvite', group.admin.id, { groupId: group.id });
  const invitee = await createTestUser('Noor Aziz');
  const phone = await openPhone({ user: invitee });
  phone.allowConsoleMessage(REJECTED_REQUEST_PATTERN);

  await submitInviteCode(phone, code);

  await expect(phone.getText('That code has expired. Ask an admin for a new one.')).toBeVisible();
  expect(await countDocuments('memberships', 'userId', invitee.id)).toBe(0);
});

test('check 6: a session proposed with an inline venue is listed and pushed to members', async ({
  openPhone,
}) => {
  const group = await createTestGroup({ memberNames: ['Ben Okafor'] });
  const [ben] = group.members;
  const proposerPhone = await openPhone({ user: group.admin, link: group.link });
  const memberPhone = await openPhone({ user: ben });
  await waitForDeviceRegistration(ben);

  await proposerPhone.tapButton('Propose a session');
  await proposerPhone.tapButton('Add venue');
  await proposerPhone.fillField('Venue name', 'Harbour Club');
  await proposerPhone.tapButton('Save venue');
  await proposerPhone.tapButton('Propose session');

  await expect(memberPhone.getToast(/New session: .+ at Harbour Club/)).toBeVisible();
  await proposerPhone.tapButton('Back');
  await expect(proposerPhone.getHeading('Upcoming')).toBeVisible();
  await expect(proposerPhone.getText('Harbour Club · 90 min')).toBeVisible();
  await proposerPhone.tapTab('Venues');
  await expect(proposerPhone.getText('Harbour Club')).toBeVisible();
});

test("check 7: I'm In on one phone updates the headcount on another", async ({ openPhone }) => {
  const group = await createTestGroup({ memberNames: ['Ben Okafor'] });
  const { link } = await createTestSession(group, { capacity: 8 });
  const observerPhone = await openPhone({ user: group.admin, link });
  const playerPhone = await openPhone({ user: group.members[0], link });
  await expect(observerPhone.getText('8 spots left')).toBeVisible();
  await expect(playerPhone.getText('8 spots left')).toBeVisible();

  await playerPhone.tapButton("I'm In");

  await expect(observerPhone.getText('1 in / 8 · 0 maybe · 0 out')).toBeVisible();
});

test('check 8: a third player is waitlisted, then promoted and notified', async ({ openPhone }) => {
  const group = await createTestGroup({ memberNames: ['Ben Okafor', 'Lena Fischer'] });
  const [ben, lena] = group.members;
  const { link } = await createTestSession(group, { capacity: 2, rsvps: { in: [group.admin, ben] } });
  const confirmedPhone = await openPhone({ user: ben, link });
  const thirdPhone = await openPhone({ user: lena, link });
  await waitForDeviceRegistration(lena);
  await expect(confirmedPhone.getHeading('In · 2')).toBeVisible();
  await expect(thirdPhone.getHeading('In · 2')).toBeVisible();

  await thirdPhone.tapButton("I'm In");
  await expect(thirdPhone.getText('Waitlist #1')).toBeVisible();
  await expect(confirmedPhone.getText('1 on waitlist')).toBeVisible();
  await confirmedPhone.tapButton('Out');
  await confirmedPhone.tapButton('Give up my spot');

  await expect(thirdPhone.getToast("A spot opened up. You're in for")).toBeVisible();
  await expect(thirdPhone.getText('2 in / 2 · 0 maybe · 1 out')).toBeVisible();
  await expect(thirdPhone.getText('Waitlist #1')).toBeHidden();
});

test('check 9: On my way appears once the start is 60 minutes away', async ({ openPhone }) => {
  const group = await createTestGroup();
  const session = await createTestSession(group, {
    startsInMs: 90 * MINUTE_MS,
    rsvps: { in: [group.admin] },
  });
  const phone = await openPhone({ user: group.admin, link: session.link, hasFakeClock: true });
  await expect(phone.getHeading('In · 1')).toBeVisible();
  await expect(phone.getButton('On my way')).toBeHidden();

  await phone.page.clock.fastForward(30 * MINUTE_MS);

  await expect(phone.getButton('On my way')).toBeVisible();
});

test('check 10: On my way tells members "running 10 min late", with the safety notice', async ({
  openPhone,
}) => {
  const group = await createTestGroup({ memberNames: ['Omar Haddad'] });
  const [omar] = group.members;
  const { link } = await createTestSession(group, { startsInMs: 30 * MINUTE_MS, rsvps: { in: [omar] } });
  const senderPhone = await openPhone({ user: omar, link });
  const memberPhone = await openPhone({ user: group.admin });
  await waitForDeviceRegistration(group.admin);

  await senderPhone.tapButton('On my way');
  await senderPhone.pickOption('Lateness', '10 minutes late');
  await senderPhone.tapButton('Let the group know');

  await expect(memberPhone.getToast('Omar Haddad is running 10 min late')).toBeVisible();
  // The push can arrive before the sender's sheet closes, and the sheet contains the same notice.
  await expect(senderPhone.page.getByRole('dialog')).toBeHidden();
  // One evaluation measures both elements, because the layout shifts when the sender's status arrives.
  const noticeOffset = await senderPhone
    .getText('Never use the app while driving.')
    .evaluate(
      (notice, button) => notice.getBoundingClientRect().top - button.getBoundingClientRect().bottom,
      await senderPhone.getButton('Sent').elementHandle(),
    );
  expect(noticeOffset).toBeGreaterThanOrEqual(0);
});

test('check 11: a Maybe sees no On my way 30 minutes before the start', async ({ openPhone }) => {
  const group = await createTestGroup();
  const { link } = await createTestSession(group, {
    startsInMs: 30 * MINUTE_MS,
    rsvps: { maybe: [group.admin] },
  });

  const phone = await openPhone({ user: group.admin, link });

  await expect(phone.getHeading('Maybe · 1')).toBeVisible();
  await expect(phone.getButton('On my way')).toBeHidden();
});

test('check 12: an offline Out is tagged pending and syncs on reconnect', async ({ openPhone }) => {
  const group = await createTestGroup();
  const { link } = await createTestSession(group, { rsvps: { in: [group.admin] } });
  const phone = await openPhone({ user: group.admin, link });
  await expect(phone.getHeading('In · 1')).toBeVisible();

  await phone.disconnectNetwork();
  await phone.tapButton('Out');
  await expect(phone.getText('pending')).toBeVisible();
  await expect(phone.getText('1 in · 0 maybe · 0 out')).toBeVisible();

  await phone.reconnectNetwork();
  await expect(phone.getText('0 in · 0 maybe · 1 out')).toBeVisible();
  await expect(phone.getText('pending')).toBeHidden();
});

import { buildInviteDeepLink, buildMembersDeepLink, formatInviteCode } from '../../functions/domain/index.js';
import { readEmails } from '../support/e2e/deliveries.mjs';
import { expect, test } from '../support/e2e/fixtures.mjs';
import { dropNextResponse, REJECTED_REQUEST_PATTERN } from '../support/e2e/networkFaults.mjs';
import {
  createTestGroup,
  createTestInvite,
  createTestUser,
  createUniqueEmail,
} from '../support/e2e/testData.mjs';
import {
  completeOnboarding,
  requestSignInCode,
  signInByEmail,
  waitForStoredText,
} from '../support/e2e/userFlows.mjs';

test('stays signed in across a restart', async ({ openPhone }) => {
  const { admin } = await createTestGroup();
  const phone = await openPhone();
  await signInByEmail(phone, admin.email);
  await expect(phone.getHeading('Groups')).toBeVisible();

  await phone.launchApp();

  // Creating a code needs the restored credentials, not only the cache.
  await phone.tapButton(/Dink Dynasty/);
  await phone.tapButton('Invite players');
  await expect(phone.getButton('Copy code')).toBeVisible();
});

test('retains the terms agreement across an immediate restart', async ({ openPhone }) => {
  const phone = await openPhone({ user: await createTestUser('Maya Chen', { termsVersionAccepted: 0 }) });
  await phone.tapButton('I agree');
  await expect(phone.getHeading('Groups')).toBeVisible();

  await phone.launchApp();

  await expect(phone.getHeading('Groups')).toBeVisible();
});

test('accepts the emailed code after rejecting an incorrect code', async ({ openPhone }) => {
  const { email } = await createTestUser('Maya Chen');
  const phone = await openPhone();
  phone.allowConsoleMessage(REJECTED_REQUEST_PATTERN);
  const code = await requestSignInCode(phone, email);

  await phone.fillField('6-digit code', code === '000000' ? '111111' : '000000');
  await expect(phone.getText("That code isn't right. Check it and try again.")).toBeVisible();
  await phone.fillField('6-digit code', code);

  await expect(phone.getHeading('Groups')).toBeVisible();
});

test("clears the previous account's data on sign-out", async ({ openPhone }) => {
  const { admin } = await createTestGroup();
  const nextUser = await createTestUser('Noor Aziz');
  const phone = await openPhone({ user: admin });
  await waitForStoredText(phone, 'Dink Dynasty');

  await phone.tapTab('Settings');
  await phone.tapButton('Sign out');
  await signInByEmail(phone, nextUser.email);

  await expect(phone.getText('No groups yet')).toBeVisible();
  await expect(phone.getText(/Dink Dynasty/)).toBeHidden();
});

test('retains an invite link across sign-in and onboarding', async ({ openPhone }) => {
  const group = await createTestGroup();
  const code = await createTestInvite(group);
  const adminPhone = await openPhone({ user: group.admin, link: buildMembersDeepLink(group.id) });
  const inviteePhone = await openPhone({ link: buildInviteDeepLink(code) });

  await signInByEmail(inviteePhone, createUniqueEmail());
  await completeOnboarding(inviteePhone, 'Noor Aziz');
  await expect(inviteePhone.getField('Invite code or link')).toHaveValue(formatInviteCode(code));
  await inviteePhone.tapButton('Ask to join');
  await expect(inviteePhone.getText('Waiting for admin approval')).toBeVisible();
  await adminPhone.tapButton('Approve Noor Aziz');

  await expect(inviteePhone.getText('Pickleball · 2 members')).toBeVisible();
});

test('a retry after a lost response sends one code', async ({ openPhone }) => {
  const email = createUniqueEmail();
  const phone = await openPhone();
  await dropNextResponse(phone, 'requestSignInCode');
  await requestSignInCode(phone, email);

  await phone.tapButton('Retry');

  await expect(phone.getText('We sent a 6-digit code to')).toBeVisible();
  expect(await readEmails({ email }, /sign-in code$/)).toHaveLength(1);
});

test('a retry after a lost response signs in with the used code', async ({ openPhone }) => {
  const { email } = await createTestUser('Maya Chen');
  const phone = await openPhone();
  await dropNextResponse(phone, 'verifySignInCode');
  await signInByEmail(phone, email);

  await phone.tapButton('Retry');

  await expect(phone.getHeading('Groups')).toBeVisible();
});

test('accepts the code after a restart', async ({ openPhone }) => {
  const { email } = await createTestUser('Maya Chen');
  const phone = await openPhone();
  const code = await requestSignInCode(phone, email);
  await waitForStoredText(phone, email);

  await phone.launchApp();
  await phone.fillField('6-digit code', code);

  await expect(phone.getHeading('Groups')).toBeVisible();
});

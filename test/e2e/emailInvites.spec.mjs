import { buildMembersDeepLink } from '../../functions/domain/index.js';
import { waitForEmail } from '../support/e2e/deliveries.mjs';
import { expect, test } from '../support/e2e/fixtures.mjs';
import { REJECTED_REQUEST_PATTERN } from '../support/e2e/networkFaults.mjs';
import {
  createTestGroup,
  createTestSession,
  createUniqueEmail,
  inviteNewAddress,
} from '../support/e2e/testData.mjs';
import { signInByEmail } from '../support/e2e/userFlows.mjs';

async function openJoinPage(mailPhone, invitee) {
  await mailPhone.openEmail(await waitForEmail(invitee, /^Maya Chen invited you to Dink Dynasty$/));
  await mailPhone.tapLink('Join the group');
}

async function acceptInvitation(mailPhone, invitee) {
  await openJoinPage(mailPhone, invitee);
  await mailPhone.fillField(/^Your name/, 'Doris Klein');
  await mailPhone.tapButton('Agree and join');
  await expect(mailPhone.getText("You've joined, Doris.")).toBeVisible();
}

test('an invitee without the app joins and answers, and the headcount changes on another phone', async ({
  openPhone,
  mailPhone,
}) => {
  const group = await createTestGroup();
  const session = await createTestSession(group);
  const invitee = { email: createUniqueEmail() };
  const adminPhone = await openPhone({ user: group.admin, link: buildMembersDeepLink(group.id) });
  await adminPhone.tapButton('Invite by email');
  await adminPhone.fillField('Email addresses', `"Klein, Doris" <${invitee.email}>`);
  await adminPhone.tapButton(/^Send (1 )?invitation/);
  await expect(adminPhone.getButton(/^Withdraw the invitation/)).toBeVisible();
  await adminPhone.openLink(session.link);
  await expect(adminPhone.getText('0 in · 0 maybe · 0 out')).toBeVisible();

  await acceptInvitation(mailPhone, invitee);
  await mailPhone.tapLink(/Riverside Courts/);
  await mailPhone.tapButton("I'm In");

  await expect(mailPhone.getText("You're in, Doris.")).toBeVisible();
  await expect(adminPhone.getText('1 in · 0 maybe · 0 out')).toBeVisible();
});

test('signing in with the invited address opens the account that joined', async ({
  openPhone,
  mailPhone,
}) => {
  const invitee = await inviteNewAddress(await createTestGroup());
  await acceptInvitation(mailPhone, invitee);
  const phone = await openPhone();

  await signInByEmail(phone, invitee.email);

  await expect(phone.getButton(/^Dink Dynasty/)).toBeVisible();
});

test('an accepted invitation does not open again', async ({ mailPhone }) => {
  const invitee = await inviteNewAddress(await createTestGroup());
  await acceptInvitation(mailPhone, invitee);
  mailPhone.allowConsoleMessage(REJECTED_REQUEST_PATTERN);

  await openJoinPage(mailPhone, invitee);

  await expect(mailPhone.getHeading('This link has been used')).toBeVisible();
});

import { buildMembersDeepLink, formatInviteCode } from '../../functions/domain/index.js';
import { expect, test } from '../support/e2e/fixtures.mjs';
import {
  backend,
  countDocuments,
  createTestGroup,
  createTestInvite,
  createTestSession,
  createTestUser,
} from '../support/e2e/testData.mjs';
import { chooseGroupOption, fillGroupForm, waitForSystemRequest } from '../support/e2e/userFlows.mjs';

test('a double tap on Create group creates one group', async ({ openPhone }) => {
  const user = await createTestUser('Maya Chen');
  const phone = await openPhone({ user });
  await fillGroupForm(phone, 'Tuesday Smash');

  await phone.getButton('Create group').dblclick();

  await expect(phone.getHeading('Get your first game on')).toBeVisible();
  expect(await countDocuments('groups', 'createdBy', user.id)).toBe(1);
});

test("the shared link's page opens Join with the code in a running app", async ({ openPhone, page }) => {
  const group = await createTestGroup();
  const code = await createTestInvite(group);
  const phone = await openPhone({ user: group.admin, link: buildMembersDeepLink(group.id) });
  await phone.tapButton(new RegExp(formatInviteCode(code)));
  await phone.tapButton('Share');
  const { message } = await waitForSystemRequest(phone, 'shareText');

  await page.goto(message.match(/http\S+/)[0]);
  await phone.openLink(await page.getByRole('link', { name: 'Open in Courtfolk' }).getAttribute('href'));

  await expect(phone.getField('Invite code or link')).toHaveValue(formatInviteCode(code));
});

test('a member removed while viewing a session returns to Groups with a removal notice', async ({
  openPhone,
}) => {
  const group = await createTestGroup({ memberNames: ['Ben Okafor'] });
  const session = await createTestSession(group, { rsvps: { in: group.members } });
  const memberPhone = await openPhone({ user: group.members[0], link: session.link });
  const adminPhone = await openPhone({ user: group.admin, link: buildMembersDeepLink(group.id) });
  await expect(memberPhone.getButton(/^Ben Okafor/)).toBeVisible();

  await adminPhone.tapButton(/Ben Okafor/);
  await adminPhone.tapButton('Remove from group');
  await adminPhone.tapButton('Remove member');

  await expect(memberPhone.getText('An admin removed you from Dink Dynasty.')).toBeVisible();
  await expect(memberPhone.getText('No groups yet')).toBeVisible();
});

test.describe('join requests', () => {
  let group;
  let requesters;

  test.beforeEach(async () => {
    group = await createTestGroup();
    requesters = await Promise.all(['Noor Aziz', 'Sam Whitaker'].map(name => createTestUser(name)));
    const userIds = requesters.map(({ id }) => id);
    await backend.requestMemberships({ groupId: group.id, adminId: group.admin.id, userIds });
  });

  test('an approved row keeps its position, so a second tap cannot reach the next', async ({ openPhone }) => {
    const phone = await openPhone({ user: group.admin, link: buildMembersDeepLink(group.id) });
    const approveButtons = phone.getButton(/^Approve (Noor|Sam)/);
    await expect(phone.getText('Requests · 2')).toBeVisible();
    await approveButtons.last().hover();
    const secondButtonBox = await approveButtons.last().boundingBox();

    await approveButtons.first().dblclick();

    await expect(phone.getText('Requests · 1')).toBeVisible();
    await expect(phone.getText('Approved')).toBeVisible();
    expect(await approveButtons.boundingBox()).toEqual(secondButtonBox);
  });

  test('a requester is told that the group was deleted', async ({ openPhone }) => {
    const phone = await openPhone({ user: requesters[0], link: group.link });
    await expect(phone.getHeading('Waiting for admin approval')).toBeVisible();

    await backend.callFunction('deleteGroup', group.admin.id, { groupId: group.id });

    await expect(phone.getText('Dink Dynasty was deleted.')).toBeVisible();
  });
});

test('the last admin leaves only after choosing another admin', async ({ openPhone }) => {
  const { admin, link } = await createTestGroup({ memberNames: ['Ben Okafor'] });
  const phone = await openPhone({ user: admin, link });

  await chooseGroupOption(phone, 'Leave group');
  await phone.tapDialogButton("You're the only admin", 'Choose an admin');
  await phone.tapButton(/Ben Okafor/);
  await phone.tapButton('Make admin');
  await chooseGroupOption(phone, 'Leave group');
  await phone.tapDialogButton('Leave this group?', 'Leave group');

  await expect(phone.getText('You left Dink Dynasty.')).toBeVisible();
});

test.describe('deleting a group', () => {
  let group;
  let adminPhone;
  let memberPhone;

  test.beforeEach(async ({ openPhone }) => {
    group = await createTestGroup({ memberNames: ['Ben Okafor'] });
    await createTestSession(group);
    adminPhone = await openPhone({ user: group.admin, link: group.link });
    memberPhone = await openPhone({ user: group.members[0], link: group.link });
    await expect(memberPhone.getText('Riverside Courts · 90 min')).toBeVisible();

    await chooseGroupOption(adminPhone, 'Delete group');
    await adminPhone.tapDialogButton('Delete this group?', 'Delete group');
  });

  test('removes it from every phone', async () => {
    await expect(adminPhone.getText('No groups yet')).toBeVisible();
    await expect(memberPhone.getText('Dink Dynasty was deleted.')).toBeVisible();
  });

  test('deletes its sessions', async () => {
    await expect.poll(() => countDocuments('sessions', 'groupId', group.id)).toBe(0);
  });
});

test.describe('deleting a venue', () => {
  async function requestVenueDeletion(phone) {
    await phone.tapTab('Venues');
    await phone.tapButton('Options for Riverside Courts');
    await phone.tapButton('Delete venue');
  }

  test('is rejected with the reason while a session uses it', async ({ openPhone }) => {
    const group = await createTestGroup();
    await createTestSession(group);
    const phone = await openPhone({ user: group.admin, link: group.link });

    await requestVenueDeletion(phone);

    await expect(phone.getText(/This venue has 1 upcoming session/)).toBeVisible();
    await expect(phone.getButton('Delete venue')).toBeHidden();
  });

  test('succeeds once its session is cancelled', async ({ openPhone }) => {
    const group = await createTestGroup();
    const session = await createTestSession(group);
    await backend.callFunction('cancelSession', group.admin.id, { sessionId: session.id });
    const phone = await openPhone({ user: group.admin, link: group.link });

    await requestVenueDeletion(phone);
    await phone.tapDialogButton('Delete this venue?', 'Delete venue');

    await expect(phone.getToast('Venue deleted.')).toBeVisible();
    await expect(phone.getButton('Options for Riverside Courts')).toBeHidden();
  });
});

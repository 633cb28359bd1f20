import { waitForEmail } from '../support/e2e/deliveries.mjs';
import { expect, test } from '../support/e2e/fixtures.mjs';
import { createTestGroup, createTestPoll, createTestVenue } from '../support/e2e/testData.mjs';

const UNANSWERED_POLL_NAME = /^Which days work.*To answer$/;

test("a poll of three days is published with its proposer's votes", async ({ openPhone }) => {
  const group = await createTestGroup({ memberNames: ['Ben Okafor'] });
  await createTestVenue(group);
  const adminPhone = await openPhone({ user: group.admin, link: group.link });
  const memberPhone = await openPhone({ user: group.members[0], link: group.link });
  await expect(memberPhone.getHeading('Dink Dynasty')).toBeVisible();

  await adminPhone.getButton('Propose a session').click();
  await adminPhone.tapRadio('Find a day');
  await adminPhone.page.getByRole('checkbox').nth(2).click();
  await adminPhone.page.getByRole('checkbox').nth(3).click();
  await adminPhone.tapButton('Ask the group');

  await expect(adminPhone.getText('1 can play')).toHaveCount(3);
  await expect(memberPhone.getButton(UNANSWERED_POLL_NAME)).toBeVisible();
});

test('picking a day creates a session with its voters In', async ({ openPhone }) => {
  const group = await createTestGroup({ memberNames: ['Ben Okafor'] });
  const { link } = await createTestPoll(group);
  const adminPhone = await openPhone({ user: group.admin, link });
  const memberPhone = await openPhone({ user: group.members[0], link: group.link });
  await expect(adminPhone.getText('No answer yet · 1')).toBeVisible();
  await memberPhone.tapButton(UNANSWERED_POLL_NAME);
  await memberPhone.page.getByRole('checkbox').last().click();
  await expect(adminPhone.getText('The 2 who can play will be In.')).toBeVisible();

  await adminPhone.tapButton(/^Pick /);
  await adminPhone.tapButton('Create session');

  await expect(adminPhone.getText('In · 2')).toBeVisible();
  await expect(memberPhone.getButton('Ben Okafor (you)')).toBeVisible();
});

test('a vote from the email reaches the app', async ({ openPhone, mailPhone }) => {
  const group = await createTestGroup({ memberNames: ['Doris Klein'] });
  const { link } = await createTestPoll(group, { minPlayerCount: 2 });
  const adminPhone = await openPhone({ user: group.admin, link });
  await expect(adminPhone.getText('No answer yet · 1')).toBeVisible();

  await mailPhone.openEmail(await waitForEmail(group.members[0], /^Which days work/));
  await mailPhone.tapLink('Tick your days');
  await mailPhone.page.getByRole('checkbox').first().check();
  await mailPhone.tapButton('Save my days');

  await expect(adminPhone.getText('2 can play · enough')).toBeVisible();
});

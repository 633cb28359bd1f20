import { expect, test } from '../support/e2e/fixtures.mjs';
import { createTestGroup, createTestSession } from '../support/e2e/testData.mjs';

async function openAccountDeletion(phone) {
  await phone.tapTab('Settings');
  await phone.tapButton('Delete account');
}

test.describe('deleting an account', () => {
  let phone;
  let observerPhone;

  test.beforeEach(async ({ openPhone }) => {
    const group = await createTestGroup({ memberNames: ['Ben Okafor'] });
    const [ben] = group.members;
    const session = await createTestSession(group, { proposer: ben, rsvps: { in: [ben] } });
    observerPhone = await openPhone({ user: group.admin, link: session.link });
    phone = await openPhone({ user: ben });
    await expect(observerPhone.getText('Proposed by Ben Okafor')).toBeVisible();

    await openAccountDeletion(phone);
    await phone.tapButton('Delete my account');
    await phone.tapDialogButton('Delete your account?', 'Delete account');
  });

  test('signs the user out', async () => {
    await expect(phone.getButton('Email me a code')).toBeVisible();
  });

  test('shows "Former member" as the proposer of its session', async () => {
    await expect(observerPhone.getText('Proposed by Former member')).toBeVisible();
  });

  test('removes its RSVP', async () => {
    await expect(observerPhone.getText('0 in · 0 maybe · 0 out')).toBeVisible();
  });
});

test('a last admin can delete their account only after choosing another admin', async ({ openPhone }) => {
  const { admin } = await createTestGroup({ memberNames: ['Lena Fischer'] });
  const phone = await openPhone({ user: admin });

  await openAccountDeletion(phone);
  await expect(phone.getText(/You're the only admin of 1 group/)).toBeVisible();
  await expect(phone.getButton('Delete my account')).toBeDisabled();

  await phone.tapButton('Choose an admin for Dink Dynasty');
  await phone.tapButton(/Lena Fischer/);
  await phone.tapButton('Make admin');
  await expect(phone.getButton('Delete my account')).toBeEnabled();
});

import { waitForEmail } from '../support/e2e/deliveries.mjs';
import { expect, test } from '../support/e2e/fixtures.mjs';
import { createTestGroup, inviteNewAddress } from '../support/e2e/testData.mjs';

test('the preview panel renders an email whose link opens its page', async ({ page }) => {
  const invitee = await inviteNewAddress(await createTestGroup());
  const email = await waitForEmail(invitee, /invited you/);
  // The panel lists only the latest emails, and other tests send theirs concurrently.
  await page.route(/\/emails\?/, route => route.fulfill({ json: [email] }));
  await page.goto('/');

  await page.getByText(`To ${invitee.email}`).click();
  const popupPromise = page.waitForEvent('popup');
  await page.getByTitle(email.subject).contentFrame().getByRole('link', { name: 'Join the group' }).click();

  await expect((await popupPromise).getByRole('button', { name: 'Agree and join' })).toBeVisible();
});

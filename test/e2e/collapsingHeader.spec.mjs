import { expect, test } from '../support/e2e/fixtures.mjs';
import { createTestGroup, createTestSession } from '../support/e2e/testData.mjs';

let phone;

const getCompactTitle = () => phone.page.getByTestId('compact-title');

test.beforeEach(async ({ openPhone }) => {
  const group = await createTestGroup();
  await createTestSession(group, { weekCount: 12 });
  phone = await openPhone({ user: group.admin, link: group.link });
  await phone.tapButton('Show later sessions');
  await phone.page.mouse.wheel(0, 300);
  await expect(getCompactTitle()).toHaveCSS('opacity', '1');
});

test('a scrolled list shows the group in the compact header', async () => {
  await expect(getCompactTitle()).toHaveText(/^Dink Dynasty.*1 member$/);
});

test('an unscrolled tab expands the header', async () => {
  await phone.tapTab('Venues');

  await expect(getCompactTitle()).toBeHidden();
});

test('returning to a scrolled tab collapses the header again', async () => {
  await phone.tapTab('Venues');
  await expect(getCompactTitle()).toBeHidden();

  await phone.tapTab('Sessions');

  await expect(getCompactTitle()).toHaveCSS('opacity', '1');
});

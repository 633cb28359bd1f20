import { expect, test } from '../support/e2e/fixtures.mjs';
import { createTestGroup, createTestSession } from '../support/e2e/testData.mjs';

async function openSessionMenu(openPhone) {
  const group = await createTestGroup();
  const { link } = await createTestSession(group);
  const phone = await openPhone({ user: group.admin, link });
  await phone.tapButton('Session options');
  return phone.page;
}

test('a tap on the backdrop closes a sheet', async ({ openPhone }) => {
  const page = await openSessionMenu(openPhone);

  await page.getByRole('dialog').click({ position: { x: 100, y: 100 } });

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('dragging the handle down closes a sheet', async ({ openPhone }) => {
  const page = await openSessionMenu(openPhone);
  const handle = page.getByTestId('sheetHandle');

  // The pointer would miss a handle that is still sliding in.
  await expect(handle).toBeInViewport({ ratio: 1 });
  await page.waitForFunction(() => document.getAnimations().length === 0);
  await handle.hover();
  const { x, y } = await handle.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 100, y + 200, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

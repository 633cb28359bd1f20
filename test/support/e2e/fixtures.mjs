import { test as baseTest, expect } from '@playwright/test';

import { auditControls } from './auditControls.mjs';
import { createPhone } from './createPhone.mjs';

export { expect };

async function closePhones(phones) {
  const errorMessages = phones.flatMap(phone => phone.getUnexpectedErrors());
  await Promise.all(phones.map(phone => phone.close()));
  expect(errorMessages, 'unexpected console output').toEqual([]);
}

export const test = baseTest.extend({
  /** `openPhone({ user, link })` launches the app on a new phone. An unexpected error on any phone fails the test. */
  async openPhone({ browser }, provideFixture) {
    const phones = [];

    await provideFixture(async ({ hasFakeClock = false, ...launchOptions } = {}) => {
      const context = await browser.newContext();
      await context.addInitScript(auditControls);
      if (hasFakeClock) {
        await context.clock.install();
      }
      const phone = await createPhone(context);
      phones.push(phone);
      await phone.launchApp(launchOptions);
      return phone;
    });

    await closePhones(phones);
  },

  /** A phone for emails and web pages. JavaScript is disabled, so it cannot run the app. */
  async mailPhone({ browser }, provideFixture) {
    const phone = await createPhone(await browser.newContext({ javaScriptEnabled: false }));
    await provideFixture(phone);
    await closePhones([phone]);
  },
});

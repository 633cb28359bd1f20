import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions, PHONE_CONTEXT_OPTIONS } from './test/support/e2e/browserOptions.mjs';

const TEST_TIMEOUT_MS = 90_000;
const STEP_TIMEOUT_MS = 20_000;

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/support/e2e/publishTestTerms.mjs',
  fullyParallel: true,
  // A test runs up to two phones, and they share the CPU with the emulators.
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  timeout: TEST_TIMEOUT_MS,
  expect: { timeout: STEP_TIMEOUT_MS },
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: STEP_TIMEOUT_MS,
    screenshot: 'only-on-failure',
  },
});

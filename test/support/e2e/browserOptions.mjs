import { LOOPBACK_HOST, PREVIEW_URL } from '../../../dev/devConfig.mjs';
import { requireCommand } from '../../../dev/servers/prerequisites.mjs';

/** Differs from UTC and has no daylight saving, so every local time exists exactly once. */
export const TEST_TIME_ZONE = 'Asia/Singapore';

export const PHONE_CONTEXT_OPTIONS = {
  baseURL: PREVIEW_URL,
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: TEST_TIME_ZONE,
};

export function getChromiumLaunchOptions() {
  return {
    executablePath: requireCommand(
      process.env.CHROMIUM_PATH ?? 'chromium',
      'Install Chromium, or set CHROMIUM_PATH to Chromium or Chrome.',
    ),
    // Blocks every request to another host, from the page and from the browser itself.
    args: [`--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}`],
  };
}

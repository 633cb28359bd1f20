import { auditControls } from '../../test/support/e2e/auditControls.mjs';
import { PHONE_CONTEXT_OPTIONS, TEST_TIME_ZONE } from '../../test/support/e2e/browserOptions.mjs';
import { createPhone } from '../../test/support/e2e/createPhone.mjs';
import { waitForStableDocument } from './steps.mjs';

async function openPhone(browser, { viewport = PHONE_CONTEXT_OPTIONS.viewport, timeZone = TEST_TIME_ZONE }) {
  const context = await browser.newContext({
    ...PHONE_CONTEXT_OPTIONS,
    viewport,
    timezoneId: timeZone,
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
  });
  await context.addInitScript(auditControls);
  const phone = await createPhone(context);
  phone.allowConsoleMessage(/Reduced motion setting is enabled/);
  return phone;
}

function readClockText(page) {
  return page.evaluate(() => new Date().toLocaleTimeString([], { timeStyle: 'short' }).split(/\s/)[0]);
}

async function captureScreen(page, { sceneName, colorScheme }) {
  await page.emulateMedia({ colorScheme });
  await waitForStableDocument(page);
  const image = await page.screenshot();
  const clockText = await readClockText(page);
  return { sceneName, colorScheme, image, clockText, width: page.viewportSize().width };
}

/** Returns the scene's `captures`, or a `failure` with a screenshot of the screen on which a step failed. */
async function captureScene({ name: sceneName, steps }, { phone, fixture, colorSchemes }) {
  try {
    for (const runStep of steps) {
      await runStep(phone, fixture);
    }
    const captures = [];
    for (const colorScheme of colorSchemes) {
      captures.push(await captureScreen(phone.page, { sceneName, colorScheme }));
    }
    return { captures };
  } catch (error) {
    return { failure: { sceneName, message: error.message, image: await phone.page.screenshot() } };
  }
}

/** Runs a flow's `scenes` in order on a new phone, and returns `{ captures, failures }`. */
export async function captureFlow({ scenes, fixture }, { browser, viewport, colorSchemes }) {
  const phone = await openPhone(browser, { viewport, timeZone: fixture.timeZone });
  const captures = [];
  const failures = [];

  for (const scene of scenes) {
    const previousErrors = phone.getUnexpectedErrors();
    const result = await captureScene(scene, { phone, fixture, colorSchemes });
    const newErrors = phone.getUnexpectedErrors().filter(message => !previousErrors.includes(message));
    failures.push(...newErrors.map(message => ({ sceneName: scene.name, message })));
    if (result.failure) {
      failures.push(result.failure);
      // The next scene would start from the wrong screen.
      break;
    }
    captures.push(...result.captures);
  }

  await phone.close();
  return { captures, failures };
}

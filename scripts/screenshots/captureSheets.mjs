import { mkdir, rm, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import { chromium } from '@playwright/test';
import pMap from 'p-map';

import { splitIntoChunks } from '../../functions/src/utils/batches.js';
import { getChromiumLaunchOptions } from '../../test/support/e2e/browserOptions.mjs';
import { captureFlow } from './captureFlow.mjs';
import { COLUMN_COUNT, renderContactSheet, renderReadmeStrip } from './contactSheets.mjs';
import { README_SHEET } from './sheets/readmeSheet.mjs';

const OUTPUT_DIRECTORY = 'screenshots';
const README_IMAGE_PATH = 'docs/images/screens.png';
const MAX_PHONES_PER_PAGE = 2 * COLUMN_COUNT;
const MAX_OPEN_PHONE_COUNT = 4;
const SERIAL = { concurrency: 1 };

/** Returns `sheet` with a `fixture` in each flow. */
async function attachFixtures(sheet, sampleData) {
  const attachFixture = async flow => ({ ...flow, fixture: await flow.createFixture(sampleData) });
  return { ...sheet, flows: await pMap(sheet.flows, attachFixture, SERIAL) };
}

function formatFileName(label) {
  return `${label.toLowerCase().replace(/[^a-z0-9]+/g, '-')}.png`;
}

async function writeSingleImages(sheet, { captures, failures }) {
  const directory = path.join(OUTPUT_DIRECTORY, sheet.name);
  await rm(directory, { recursive: true, force: true });
  await mkdir(directory, { recursive: true });
  for (const { sceneName, colorScheme, image } of captures) {
    await writeFile(path.join(directory, formatFileName(`${sceneName} ${colorScheme}`)), image);
  }
  for (const { sceneName, image } of failures.filter(failure => failure.image)) {
    await writeFile(path.join(directory, formatFileName(`${sceneName} failed`)), image);
  }
}

async function writeContactSheets(browser, sheet, captures) {
  for (const [pageIndex, pageCaptures] of splitIntoChunks(captures, MAX_PHONES_PER_PAGE).entries()) {
    const orderedCaptures = sheet.colorSchemes.flatMap(colorScheme =>
      pageCaptures.filter(capture => capture.colorScheme === colorScheme),
    );
    const filePath = path.join(OUTPUT_DIRECTORY, `${sheet.name}-${pageIndex + 1}.png`);
    await writeFile(filePath, await renderContactSheet(browser, orderedCaptures));
    console.log(filePath);
  }
}

/** Writes the sheet's images, prints its failures, and returns their count. */
async function captureSheet(browser, sheet) {
  const { flows, viewport, colorSchemes } = sheet;
  const results = await pMap(flows, flow => captureFlow(flow, { browser, viewport, colorSchemes }), SERIAL);
  const captures = results.flatMap(result => result.captures);
  const failures = results.flatMap(result => result.failures);

  await writeSingleImages(sheet, { captures, failures });
  await writeContactSheets(browser, sheet, captures);
  if (sheet.name === README_SHEET.name && failures.length === 0) {
    await writeFile(README_IMAGE_PATH, await renderReadmeStrip(browser, captures));
    console.log(README_IMAGE_PATH);
  }
  for (const { sceneName, message } of failures) {
    console.error(`FAILED ${sheet.name}, scene "${sceneName}": ${message}`);
  }
  return failures.length;
}

/** Captures all `sheets` from the running preview, and then rejects if any scene failed. */
export async function captureSheets(
  scope,
  { sheets, sampleData, concurrency = Math.min(availableParallelism(), MAX_OPEN_PHONE_COUNT) },
) {
  // Concurrent set-up transactions contend for the Firestore emulator's locks.
  const preparedSheets = await pMap(sheets, sheet => attachFixtures(sheet, sampleData), SERIAL);

  // Playwright's SIGINT handler would exit the process before runScript has stopped the emulators.
  const browser = await chromium.launch({ ...getChromiumLaunchOptions(), handleSIGINT: false });
  scope.addCleanup(() => browser.close());

  const failureCounts = await pMap(preparedSheets, sheet => captureSheet(browser, sheet), { concurrency });
  const failedSheets = sheets.filter((sheet, index) => failureCounts[index] > 0);
  if (failedSheets.length > 0) {
    throw new Error(`Scenes failed in these sheets: ${failedSheets.map(({ name }) => name).join(', ')}`);
  }
}

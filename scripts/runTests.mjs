// Usage: npm test [-- <path filter>...]
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { startBuiltPreview } from '../dev/servers/previewServers.mjs';
import { createTemporaryDirectory, runScript, SetupError } from '../dev/servers/runScript.mjs';
import { startBackend } from '../dev/servers/startBackend.mjs';
import { getChromiumLaunchOptions } from '../test/support/e2e/browserOptions.mjs';

const JEST_PATH = 'node_modules/.bin/jest';
const PLAYWRIGHT_PATH = 'node_modules/.bin/playwright';

async function readJsonOutput(command, args) {
  const { stdout } = await promisify(execFile)(command, args);
  return JSON.parse(stdout);
}

async function hasJestTests(pathFilters) {
  const testPaths = await readJsonOutput(JEST_PATH, [...pathFilters, '--listTests', '--json']);
  return testPaths.length > 0;
}

async function hasPlaywrightTests(pathFilters) {
  const listArguments = ['test', ...pathFilters, '--list', '--pass-with-no-tests', '--reporter=json'];
  const { suites } = await readJsonOutput(PLAYWRIGHT_PATH, listArguments);
  return suites.length > 0;
}

/** Runs a test runner that writes a JSON report to `reportPath`, and returns the report. */
async function runTestProcess(scope, { command, args, environment, reportPath }) {
  const child = spawn(command, args, { stdio: 'inherit', env: { ...process.env, ...environment } });
  scope.addCleanup(() => child.kill('SIGINT'));
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) {
    process.exitCode = 1;
  }
  return JSON.parse(await readFile(reportPath, 'utf8'));
}

async function runJest(scope, pathFilters) {
  const reportPath = path.join(await createTemporaryDirectory(scope), 'jest.json');
  const report = await runTestProcess(scope, {
    command: JEST_PATH,
    args: [...pathFilters, '--maxWorkers=100%', '--json', `--outputFile=${reportPath}`],
    // Node reads the locale at start-up, so jest.config.js is too late for a run without workers.
    environment: { LC_ALL: 'en_US.UTF-8' },
    reportPath,
  });
  return {
    passedCount: report.numPassedTests,
    failedCount: report.numFailedTests + report.numRuntimeErrorTestSuites,
  };
}

async function runPlaywright(scope, pathFilters) {
  console.log('Building the preview...');
  await startBuiltPreview(scope);
  const reportPath = path.join(await createTemporaryDirectory(scope), 'playwright.json');
  const { stats, errors } = await runTestProcess(scope, {
    command: PLAYWRIGHT_PATH,
    args: ['test', ...pathFilters, '--reporter=list,json'],
    environment: { PLAYWRIGHT_JSON_OUTPUT_FILE: reportPath },
    reportPath,
  });
  return { passedCount: stats.expected, failedCount: stats.unexpected + errors.length };
}

await runScript(async scope => {
  const pathFilters = process.argv.slice(2);
  // Reports a missing browser in one line, before Playwright loads its configuration.
  getChromiumLaunchOptions();

  const runners = [
    (await hasJestTests(pathFilters)) && runJest,
    (await hasPlaywrightTests(pathFilters)) && runPlaywright,
  ].filter(Boolean);
  if (runners.length === 0) {
    throw new SetupError(`No test file's path matches "${pathFilters.join(' ')}".`);
  }

  await startBackend(scope);
  let passedCount = 0;
  let failedCount = 0;
  for (const runTests of runners) {
    const result = await runTests(scope, pathFilters);
    passedCount += result.passedCount;
    failedCount += result.failedCount;
  }
  // Printed on exit, after any output from the servers' shutdown.
  process.on('exit', () => console.log(`\n${passedCount} passed, ${failedCount} failed`));
});

import cluster from 'node:cluster';
import { readdirSync, watch } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { DEV_PROJECT_ID } from '../devConfig.mjs';
import { SetupError } from './runScript.mjs';

const SOURCE_DIRECTORY = 'functions';
const RELOAD_DEBOUNCE_MS = 300;

const WORKER_ENVIRONMENT = {
  TZ: 'UTC',
  FIREBASE_CONFIG: JSON.stringify({ projectId: DEV_PROJECT_ID }),
  // As in the Functions emulator, callables accept the Auth emulator's unsigned ID tokens.
  FIREBASE_DEBUG_MODE: 'true',
  FIREBASE_DEBUG_FEATURES: JSON.stringify({ skipTokenVerification: true }),
};

function printLogLine(line) {
  // The SDK writes a debug record for every callable request.
  if (!line.includes('"severity":"DEBUG"')) {
    console.log(`[functions] ${line}`);
  }
}

/** Resolves with the worker when it listens, and rejects if it exits first. */
function startWorker() {
  const worker = cluster.fork(WORKER_ENVIRONMENT);
  createInterface({ input: worker.process.stdout }).on('line', printLogLine);
  createInterface({ input: worker.process.stderr }).on('line', printLogLine);
  return new Promise((resolve, reject) => {
    worker.on('listening', () => resolve(worker));
    worker.process.on('close', () => reject(new SetupError('The functions failed to load.')));
  });
}

/** Watches each directory separately: on Linux, a recursive `watch` loses a file that is saved by renaming. */
function watchSource(scope, onChange) {
  let watchers = [];
  let debounceTimeout;

  function closeWatchers() {
    clearTimeout(debounceTimeout);
    watchers.forEach(watcher => watcher.close());
  }

  function openWatchers() {
    watchers = readdirSync(SOURCE_DIRECTORY, { recursive: true, withFileTypes: true })
      .filter(entry => entry.isDirectory())
      .map(entry => path.join(entry.parentPath, entry.name))
      .filter(directory => !directory.includes('node_modules'))
      .map(directory => watch(directory, handleChange));
  }

  function handleChange() {
    clearTimeout(debounceTimeout);
    debounceTimeout = setTimeout(() => {
      // The change may have added a directory.
      closeWatchers();
      openWatchers();
      onChange();
    }, RELOAD_DEBOUNCE_MS);
  }

  openWatchers();
  scope.addCleanup(closeWatchers);
}

/**
 * Serves the functions for the lifetime of `scope`, and reloads them when their source changes. Cluster workers
 * share a port, so the previous version serves until the next one has loaded.
 */
export async function startFunctionsServer(scope) {
  let activeWorker;

  async function replaceWorker() {
    const previousWorker = activeWorker;
    activeWorker = await startWorker();
    previousWorker?.process.kill();
  }

  cluster.setupPrimary({ exec: 'dev/functions/functionsServer.mjs', args: [], silent: true });
  cluster.on('exit', (worker, exitCode, signal) => {
    if (worker === activeWorker) {
      scope.abort(new SetupError(`The functions server exited with ${exitCode ?? signal}.`));
    }
  });
  scope.addCleanup(() => Object.values(cluster.workers).forEach(worker => worker.process.kill()));
  await replaceWorker();

  // Reloads run in order, so the last worker to start has the latest source.
  let reloadPromise = Promise.resolve();
  watchSource(scope, () => {
    reloadPromise = reloadPromise.then(replaceWorker).then(
      () => printLogLine('Reloaded.'),
      error => printLogLine(`${error.message} The previous version is still running.`),
    );
  });
}

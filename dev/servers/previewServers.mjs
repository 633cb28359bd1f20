import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { PREVIEW_PORT } from '../devConfig.mjs';
import { requireFreePorts } from './prerequisites.mjs';
import { createTemporaryDirectory } from './runScript.mjs';
import { startServerProcess } from './startServerProcess.mjs';

// Vite runs as a child process, because its API installs a SIGTERM handler that exits the process.
const VITE_PATH = 'node_modules/.bin/vite';
const CONFIG_ARGUMENT = '--config=dev/preview/vite.config.mjs';

async function startVite(scope, args) {
  await requireFreePorts([PREVIEW_PORT]);
  await startServerProcess(scope, {
    name: 'vite',
    command: VITE_PATH,
    args: [...args, CONFIG_ARGUMENT],
    readyPattern: /Local:/,
    logPattern: /error/i,
  });
}

/** Serves the preview from source and reloads it on each change. */
export function startLivePreview(scope) {
  return startVite(scope, ['serve']);
}

/** Builds the preview once, which makes page loads much faster. React warns only in 'development' mode. */
export async function startBuiltPreview(scope, { mode = 'development' } = {}) {
  const outputArgument = `--outDir=${await createTemporaryDirectory(scope)}`;
  await promisify(execFile)(VITE_PATH, ['build', CONFIG_ARGUMENT, outputArgument, `--mode=${mode}`], {
    env: { ...process.env, NODE_ENV: mode },
  });
  await startVite(scope, ['preview', outputArgument]);
}

import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { DEV_PROJECT_ID, EMULATOR_PORTS, LOOPBACK_HOST } from '../devConfig.mjs';
import { requireCommand } from './prerequisites.mjs';
import { createTemporaryDirectory } from './runScript.mjs';
import { startServerProcess } from './startServerProcess.mjs';

/** Returns variables that disable the CLI's update check, analytics, message of the day and metadata probe. */
async function createOfflineEnvironment(scope) {
  const configDirectory = await createTemporaryDirectory(scope);
  const storeDirectory = path.join(configDirectory, 'configstore');
  await mkdir(storeDirectory);
  await writeFile(
    path.join(storeDirectory, 'firebase-tools.json'),
    JSON.stringify({ usage: false, motd: { fetched: Date.now() } }),
  );
  return {
    CI: 'true',
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
    XDG_CONFIG_HOME: configDirectory,
    npm_config_offline: 'true',
  };
}

/** If its first two WebChannel handshakes overlap, the Firestore emulator can lose one of the two sessions. */
async function openFirstWebChannel() {
  const origin = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}`;
  const query = new URLSearchParams({
    database: `projects/${DEV_PROJECT_ID}/databases/(default)`,
    VER: 8,
    RID: 1,
    CVER: 22,
  });
  const response = await fetch(`${origin}/google.firestore.v1.Firestore/Listen/channel?${query}`, {
    method: 'POST',
  });
  await response.text();
}

/**
 * Starts the Firebase emulators for the lifetime of `scope`. With `dataDirectory`, data is imported from it and
 * exported to it on exit. Without it, the emulators start empty and save nothing.
 */
export async function startEmulators(scope, { dataDirectory }) {
  requireCommand('java', 'Install Java 17 or later for the Firestore emulator.');
  const firebasePath = requireCommand('firebase', 'Install it with "npm install -g firebase-tools@14.27".');

  console.log('Starting the Firebase emulators...');
  await startServerProcess(scope, {
    name: 'firebase',
    command: firebasePath,
    args: [
      'emulators:start',
      '--config=firebase.dev.json',
      `--project=${DEV_PROJECT_ID}`,
      '--only=auth,firestore,functions',
      ...(dataDirectory ? [`--import=${dataDirectory}`, '--export-on-exit'] : []),
    ],
    environment: {
      ...(await createOfflineEnvironment(scope)),
      // The emulator starts a process for each concurrent event. This limits it to one for each trigger.
      FUNCTIONS_EMULATOR_PARALLEL: '1',
    },
    readyPattern: /All emulators ready/,
    logPattern: /Error|Failed/,
  });
  await openFirstWebChannel();
}

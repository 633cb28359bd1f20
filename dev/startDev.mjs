import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';

import { migrateDocuments } from '../functions/src/migrations/migrateDocuments.js';
import { createInProcessBackend } from './createInProcessBackend.mjs';
import { METRO_PORT, PREVIEW_PORT, PREVIEW_URL } from './devConfig.mjs';
import { firestore } from './functions/adminClients.mjs';
import { seedSampleData } from './sampleData/seedSampleData.mjs';
import { requireFreePorts } from './servers/prerequisites.mjs';
import { startLivePreview } from './servers/previewServers.mjs';
import { runScript } from './servers/runScript.mjs';
import { startBackend } from './servers/startBackend.mjs';
import { startMetro } from './servers/startMetro.mjs';
import { startScheduledJobs } from './servers/startScheduledJobs.mjs';

const DATA_DIRECTORY = '.dev-data';

function printEmail({ recipients, subject }) {
  console.log(`[email] To ${recipients.join(', ')}: ${subject}`);
}

await runScript(async scope => {
  let isSeeded = existsSync(DATA_DIRECTORY);
  // Runs after the emulators' export, so an interrupted first run leaves no partial sample data.
  scope.addCleanup(async () => {
    if (!isSeeded) {
      await rm(DATA_DIRECTORY, { recursive: true, force: true });
    }
  });

  await requireFreePorts([METRO_PORT, PREVIEW_PORT]);
  await startBackend(scope, { dataDirectory: DATA_DIRECTORY, onEmail: printEmail });
  if (isSeeded) {
    await migrateDocuments({ firestore, getCurrentTime: Date.now });
    await createInProcessBackend().publishTermsFile();
  } else {
    console.log('Creating sample data...');
    await seedSampleData();
    isSeeded = true;
  }
  startScheduledJobs(scope);
  await startMetro(scope);
  await startLivePreview(scope);
  scope.addCleanup(() => console.log('\nStopping...'));

  console.log(`Metro is on port ${METRO_PORT} for "npm run ios" and "npm run android".`);
  console.log(
    `Ctrl-C stops everything and saves to ${DATA_DIRECTORY}/. Delete that directory for new sample data.`,
  );
  console.log(`\nPreview: ${PREVIEW_URL}`);
  // Never resolves: a stop signal or a server's exit ends the script.
  await new Promise(() => {});
});

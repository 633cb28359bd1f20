// Usage: npm run screenshots [-- <part of a sheet name> ...]
import { seedSampleData } from '../dev/sampleData/seedSampleData.mjs';
import { startBuiltPreview } from '../dev/servers/previewServers.mjs';
import { runScript } from '../dev/servers/runScript.mjs';
import { startBackend } from '../dev/servers/startBackend.mjs';
import publishTestTerms from '../test/support/e2e/publishTestTerms.mjs';
import { captureSheets } from './screenshots/captureSheets.mjs';
import { selectSheets } from './screenshots/selectSheets.mjs';

await runScript(async scope => {
  const sheets = selectSheets(process.argv.slice(2));

  console.log('Starting the emulators and the preview...');
  await startBackend(scope);
  await publishTestTerms();
  const [sampleData] = await Promise.all([seedSampleData(), startBuiltPreview(scope)]);

  await captureSheets(scope, { sheets, sampleData });
});

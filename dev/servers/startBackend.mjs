import { DEV_API_PORT, EMULATOR_PORTS, SMTP_PORT } from '../devConfig.mjs';
import { requireFreePorts } from './prerequisites.mjs';
import { startDevApi } from './startDevApi.mjs';
import { startEmulators } from './startEmulators.mjs';
import { startFunctionsServer } from './startFunctionsServer.mjs';
import { startSmtpServer } from './startSmtpServer.mjs';

/** Starts the emulators, the functions, and the SMTP server and dev API that the functions send to. */
export async function startBackend(scope, { dataDirectory, onEmail } = {}) {
  const emails = [];
  await requireFreePorts([SMTP_PORT, DEV_API_PORT, ...Object.values(EMULATOR_PORTS)]);
  await startSmtpServer(scope, {
    onEmail(email) {
      emails.push({ id: emails.length, ...email });
      onEmail?.(email);
    },
  });
  await startDevApi(scope, { emails });
  await startFunctionsServer(scope);
  await startEmulators(scope, { dataDirectory });
}

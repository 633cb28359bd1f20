import { DEV_API_PORT, SMTP_PORT } from '../devConfig.mjs';
import { requireFreePorts } from './prerequisites.mjs';
import { startDevApi } from './startDevApi.mjs';
import { startEmulators } from './startEmulators.mjs';
import { startSmtpServer } from './startSmtpServer.mjs';

/** Starts the emulators, and the SMTP server and dev API that the emulated functions send to. */
export async function startBackend(scope, { dataDirectory, onEmail } = {}) {
  const emails = [];
  await requireFreePorts([SMTP_PORT, DEV_API_PORT]);
  await startSmtpServer(scope, {
    onEmail(email) {
      emails.push({ id: emails.length, ...email });
      onEmail?.(email);
    },
  });
  await startDevApi(scope, { emails });
  await startEmulators(scope, { dataDirectory });
}

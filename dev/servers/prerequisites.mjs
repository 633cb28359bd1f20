import { once } from 'node:events';
import { createServer } from 'node:net';

import which from 'which';

import { LOOPBACK_HOST } from '../devConfig.mjs';
import { SetupError } from './runScript.mjs';

/** Returns the path of `command`, or throws a SetupError that ends with `installHint`. */
export function requireCommand(command, installHint) {
  const commandPath = which.sync(command, { nothrow: true });
  if (!commandPath) {
    throw new SetupError(`Command "${command}" was not found. ${installHint}`);
  }
  return commandPath;
}

export async function requireFreePorts(ports) {
  for (const port of ports) {
    const server = createServer().listen(port, LOOPBACK_HOST);
    try {
      await once(server, 'listening');
    } catch (error) {
      throw new SetupError(
        `Port ${port} is unavailable (${error.code}). Stop what uses it, such as another "npm run dev" or "npm test".`,
      );
    }
    await once(server.close(), 'close');
  }
}

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';

import { SetupError } from './runScript.mjs';

const RETAINED_LINE_COUNT = 15;

/**
 * Spawns a server and resolves when its output matches `readyPattern`. Lines that match `logPattern` are
 * printed. The server stops with `scope`, and aborts `scope` if it exits first.
 */
export function startServerProcess(scope, { name, command, args, environment, readyPattern, logPattern }) {
  const child = spawn(command, args, {
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'pipe'],
    // Outside the terminal's process group the child gets one SIGINT. A second makes Firebase skip its export.
    detached: true,
  });
  const recentLines = [];

  const exitPromise = once(child, 'exit');
  exitPromise.then(([exitCode, signal]) => {
    scope.abort(new SetupError([...recentLines, `${name} exited with ${exitCode ?? signal}.`].join('\n')));
  }, scope.abort);
  scope.addCleanup(async () => {
    child.kill('SIGINT');
    await exitPromise;
  });

  return new Promise(resolve => {
    function handleLine(rawLine) {
      const line = stripVTControlCharacters(rawLine);
      recentLines.push(line);
      recentLines.splice(0, recentLines.length - RETAINED_LINE_COUNT);
      if (logPattern.test(line)) {
        console.log(`[${name}] ${line}`);
      }
      if (readyPattern.test(line)) {
        resolve();
      }
    }
    createInterface({ input: child.stdout }).on('line', handleLine);
    createInterface({ input: child.stderr }).on('line', handleLine);
  });
}

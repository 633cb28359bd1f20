import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const INTERRUPTED_EXIT_CODE = 130;

/** A failure that the developer fixes outside the code. `runScript` prints its message without a stack. */
export class SetupError extends Error {}

function reportError(error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exitCode = 1;
}

/**
 * Runs `main(scope)` until it settles, `scope.abort(error)` is called or a stop signal arrives. Then runs the
 * callbacks passed to `scope.addCleanup`, last in first out, and exits the process.
 */
export async function runScript(main) {
  const cleanups = [];

  await new Promise((resolve, reject) => {
    // The listeners stay installed, so a second Ctrl-C cannot interrupt the export of the emulators' data.
    for (const signal of STOP_SIGNALS) {
      process.on(signal, () => {
        process.exitCode = INTERRUPTED_EXIT_CODE;
        resolve();
      });
    }
    main({ addCleanup: cleanup => cleanups.push(cleanup), abort: reject }).then(resolve, reject);
  }).catch(reportError);

  while (cleanups.length > 0) {
    const runCleanup = cleanups.pop();
    try {
      await runCleanup();
    } catch (error) {
      reportError(error);
    }
  }
  process.exit();
}

/** Returns the path of an empty directory that is deleted when `scope` ends. */
export async function createTemporaryDirectory(scope) {
  const directory = await mkdtemp(path.join(tmpdir(), 'courtfolk-'));
  scope.addCleanup(() => rm(directory, { recursive: true, force: true }));
  return directory;
}

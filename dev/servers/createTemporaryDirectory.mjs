import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Returns the path of an empty directory that is deleted when `scope` ends. */
export async function createTemporaryDirectory(scope) {
  const directory = await mkdtemp(path.join(tmpdir(), 'courtfolk-'));
  scope.addCleanup(() => rm(directory, { recursive: true, force: true }));
  return directory;
}

import { randomBytes } from 'node:crypto';

/** A project of its own isolates a test file's data, and the Functions emulator runs no trigger for it. */
export function createTestProjectId() {
  return `demo-test-${randomBytes(6).toString('hex')}`;
}

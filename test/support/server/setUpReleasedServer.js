import { Timestamp } from 'firebase-admin/firestore';

import { parseReleasedDocuments, RELEASED_MANIFEST } from '../releasedData.js';
import { seedDocuments } from './seedData.js';
import { readAllDocuments } from './serverState.js';
import { setUpTestServer } from './setUpTestServer.js';

export const RELEASED_DOCUMENTS = parseReleasedDocuments(
  (seconds, nanoseconds) => new Timestamp(seconds, nanoseconds),
);

/** The value of a field that a handler sets to the current time. */
export const RECORDED_AT = Timestamp.fromDate(new Date(RELEASED_MANIFEST.recordedAt));

/** Returns a test server that holds RELEASED_DOCUMENTS before each test, with its clock at RECORDED_AT. */
export function setUpReleasedServer() {
  const server = setUpTestServer();
  beforeEach(() => {
    server.setTime(RELEASED_MANIFEST.recordedAt);
    return seedDocuments(server, RELEASED_DOCUMENTS);
  });
  return server;
}

/**
 * Asserts that every released document has its recorded fields, apart from `changesByPath`, where null means
 * deleted. Added documents and added fields are allowed.
 */
export async function expectOnlyChanges(server, changesByPath) {
  const documents = await readAllDocuments(server);
  const releasedPaths = Object.keys(RELEASED_DOCUMENTS);
  const actualEntries = releasedPaths.map(path => [path, documents[path] ?? null]);
  const expectedEntries = [...releasedPaths, ...Object.keys(changesByPath)].map(path => [
    path,
    changesByPath[path] === null ? null : { ...RELEASED_DOCUMENTS[path], ...changesByPath[path] },
  ]);

  expect(Object.fromEntries(actualEntries)).toMatchObject(Object.fromEntries(expectedEntries));
}

/** Returns the entry of `changesByPath` for `fields` written as the next revision of the session. */
export function buildSessionChange(sessionId, fields) {
  const path = `sessions/${sessionId}`;
  return { [path]: { ...fields, revision: RELEASED_DOCUMENTS[path].revision + 1, updatedAt: RECORDED_AT } };
}

/** Returns the entries of `changesByPath` that delete each document for which `isDeleted(path, fields)`. */
export function buildDeletions(isDeleted) {
  const entries = Object.entries(RELEASED_DOCUMENTS).filter(([path, fields]) => isDeleted(path, fields));
  return Object.fromEntries(entries.map(([path]) => [path, null]));
}

import { randomBytes } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { createFakeMailer, createFakePushSender } from '../../../dev/fakes/fakeSenders.mjs';
import { getEmulatorFirestore } from '../../../dev/fakes/getEmulatorFirestore.mjs';
import { LOCAL_SETTINGS } from '../../../dev/functions/localSettings.mjs';
import { createFunctions } from '../../../functions/src/createFunctions.js';
import { parseSnapshot } from '../../../functions/src/database/reads.js';

/** Monday, 7:00 AM in New York. Daylight saving starts there on March 14. */
export const INITIAL_TIME = Date.parse('2027-03-01T12:00:00Z');

export const WEB_BASE_URL = 'https://example.com/web';

export const LINK_SETTINGS = {
  getLinkTokenSecret: () => 'test-link-secret',
  getWebBaseUrl: () => WEB_BASE_URL,
};

function getFields(snapshot) {
  return snapshot.exists ? { ...parseSnapshot(snapshot), ref: undefined } : null;
}

async function clearFirestore(projectId) {
  const path = `emulator/v1/projects/${projectId}/databases/(default)/documents`;
  const response = await fetch(`http://${process.env.FIRESTORE_EMULATOR_HOST}/${path}`, { method: 'DELETE' });
  if (!response.ok) {
    throw new Error(`clearing project ${projectId} failed with status ${response.status}`);
  }
}

/**
 * Returns the real functions, run in this process against the Firestore and Auth emulators. Before each test
 * the database is empty, the fakes are new and the clock is at INITIAL_TIME. No trigger fires by itself.
 */
export function setUpTestServer() {
  const projectId = createTestProjectId();
  const app = initializeApp({ projectId });
  const firestore = getEmulatorFirestore(app);
  let currentTime;

  const server = {
    projectId,
    firestore,
    auth: getAuth(app),
    getCurrentTime: () => currentTime,

    setTime(isoTime) {
      currentTime = Date.parse(isoTime);
    },

    advanceTime(durationMs) {
      currentTime += durationMs;
    },

    /** Replaces `functions` with a new instance, which shares no memory with the previous one. */
    startInstance(dependencies) {
      server.functions = createFunctions({
        firestore,
        auth: server.auth,
        mailer: server.mailer,
        pushSender: server.pushSender,
        logger: server.logger,
        getCurrentTime: server.getCurrentTime,
        ...LOCAL_SETTINGS,
        ...LINK_SETTINGS,
        // The released documents hold sign-in code hashes that were made with this secret.
        getSignInCodeSecret: () => 'test-secret',
        ...dependencies,
      });
    },

    /** Calls a callable as `userId`, or signed out if that is null. */
    call(name, userId, data) {
      const auth = userId && { uid: userId, token: { firebase: { sign_in_provider: 'custom' } } };
      return server.functions[name].run({ auth, data });
    },

    async readDocument(path) {
      return getFields(await firestore.doc(path).get());
    },

    async listDocuments(path) {
      const snapshot = await firestore.collection(path).get();
      return snapshot.docs.map(getFields);
    },

    processEvent(eventId) {
      return server.functions.processOutboxEvent.run({ params: { eventId } });
    },

    /** Runs the trigger for every outbox event, including the events that those runs add. */
    async drainOutbox() {
      const events = await server.listDocuments('outbox');
      for (const { id } of events) {
        await server.processEvent(id);
      }
      if (events.length > 0) {
        await server.drainOutbox();
      }
    },

    /** Drops the events of a test's set-up, so that only the action under test notifies. */
    async clearOutbox() {
      const eventRefs = await firestore.collection('outbox').listDocuments();
      await Promise.all(eventRefs.map(ref => ref.delete()));
    },
  };

  beforeEach(() => {
    currentTime = INITIAL_TIME;
    server.mailer = createFakeMailer();
    server.pushSender = createFakePushSender();
    server.logger = { warn: jest.fn(), error: jest.fn() };
    server.startInstance();
  });

  afterEach(async () => {
    jest.restoreAllMocks();
    await clearFirestore(projectId);
  });

  afterAll(async () => {
    await firestore.terminate();
    await deleteApp(app);
  });

  return server;
}

/** Makes the write batch with the zero-based `batchIndex`, counted from now, fail without writing. */
export function failBatchCommit({ firestore }, batchIndex) {
  const createBatch = firestore.batch.bind(firestore);
  let nextIndex = 0;
  jest.spyOn(firestore, 'batch').mockImplementation(() => {
    const batch = createBatch();
    if (nextIndex++ === batchIndex) {
      batch.commit = () => Promise.reject(new Error('connection lost'));
    }
    return batch;
  });
}

/** A separate project isolates a test file's data, and the Functions emulator runs no trigger for it. */
export function createTestProjectId() {
  return `demo-test-${randomBytes(6).toString('hex')}`;
}

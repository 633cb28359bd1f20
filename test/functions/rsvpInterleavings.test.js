// Another instance commits at an exact step of a batch, which the random rounds of model.test.js rarely hit.
import { DocumentReference, Transaction } from 'firebase-admin/firestore';

import { seedGroups } from '../support/server/seedData.js';
import { createFullSession, readSession } from '../support/server/sessionFixtures.js';
import { setUpTestServer } from '../support/server/setUpTestServer.js';

const server = setUpTestServer();
const WAITLISTED_REQUEST = { status: 'in', deviceId: 'phone1' };
let sessionId;

beforeEach(async () => {
  await seedGroups(server);
  sessionId = await createFullSession(server);
  await server.call('setRsvp', 'member3', { ...WAITLISTED_REQUEST, sessionId, sequenceNumber: 1 });
});

function setRsvpOnNewInstance(userId, status) {
  server.startInstance();
  return server.call('setRsvp', userId, { sessionId, status });
}

test("a batch whose session changes after its read is repeated, and keeps the other instance's answer", async () => {
  const { get } = DocumentReference.prototype;
  jest.spyOn(DocumentReference.prototype, 'get').mockImplementationOnce(async function readThenChange() {
    const snapshot = await get.call(this);
    await setRsvpOnNewInstance('member4', 'maybe');
    return snapshot;
  });

  await server.call('setRsvp', 'admin1', { sessionId, status: 'out' });

  expect(await readSession(server, sessionId)).toMatchObject({
    maybeUserIds: ['member4'],
    outUserIds: ['admin1'],
    counts: { in: 2, maybe: 1, out: 1 },
  });
});

test('a batch that does not write the session keeps a promotion made while it started', async () => {
  const { getAll } = Transaction.prototype;
  jest.spyOn(Transaction.prototype, 'getAll').mockImplementationOnce(async function changeThenRead(...args) {
    await setRsvpOnNewInstance('member1', 'out');
    return getAll.apply(this, args);
  });

  await server.call('setRsvp', 'member3', { ...WAITLISTED_REQUEST, sessionId, sequenceNumber: 2 });

  expect(await server.readDocument(`rsvps/${sessionId}_member3`)).toMatchObject({
    waitlisted: false,
    sequenceNumber: 2,
  });
});

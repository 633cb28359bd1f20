import { MINUTE_MS } from '@courtfolk/functions/domain';

import { expectRejection, settleCalls } from '../support/server/callOutcomes.js';
import { seedGroups } from '../support/server/seedData.js';
import { createTestSession, readSession, setRsvps } from '../support/server/sessionFixtures.js';
import { INITIAL_TIME, setUpTestServer } from '../support/server/setUpTestServer.js';

const server = setUpTestServer();
let sessionId;

beforeEach(async () => {
  await seedGroups(server);
  sessionId = await createTestSession(server, { capacity: 2 });
});

/** A tap of member2 on a phone that last saw revision 1. */
function sendStaleTap(status, fields) {
  return server.call('setRsvp', 'member2', {
    sessionId,
    status,
    deviceId: 'phone',
    sequenceNumber: 1,
    baseRevision: 1,
    ...fields,
  });
}

function answerOnTablet(status) {
  return server.call('setRsvp', 'member2', { sessionId, status, deviceId: 'tablet', sequenceNumber: 1 });
}

function updateSession(fields) {
  return server.call('updateSession', 'member1', { sessionId, ...fields });
}

describe.each([
  ['the start', () => updateSession({ localStartDateTime: '2027-03-04T19:00' })],
  ['the venue', () => updateSession({ venueId: 'venue2' })],
  [
    "the venue's address",
    () => server.call('updateVenue', 'member1', { venueId: 'venue1', address: '2 Elm Road' }),
  ],
])('after a change of %s', (description, changeSession) => {
  beforeEach(changeSession);

  test.each(['in', 'maybe'])('a stale "%s" is not applied', async status => {
    await expectRejection(sendStaleTap(status), 'session-changed', { revision: 2 });
    expect(await server.listDocuments('rsvps')).toEqual([]);
  });

  test('a stale "out" is applied', async () => {
    expect(await sendStaleTap('out')).toMatchObject({ status: 'out' });
  });

  test.each([2, undefined])('"in" with the baseRevision %s is applied', async baseRevision => {
    expect(await sendStaleTap('in', { baseRevision })).toMatchObject({ status: 'in' });
  });
});

test.each([{ note: 'Bring balls' }, { capacity: 4 }, { durationMin: 60 }])(
  'the edit %j does not conflict',
  async fields => {
    await updateSession(fields);

    expect(await sendStaleTap('in')).toMatchObject({ status: 'in' });
  },
);

test('a later answer from another device stands', async () => {
  await answerOnTablet('in');

  await expectRejection(sendStaleTap('maybe'), 'rsvp-conflict', { status: 'in' });
  expect(await readSession(server, sessionId)).toMatchObject({ confirmedUserIds: ['member2'] });
});

test('a later answer from another device stands when it repeats the stored status', async () => {
  await sendStaleTap('in');
  await answerOnTablet('in');

  await expectRejection(sendStaleTap('out', { sequenceNumber: 2, baseRevision: 2 }), 'rsvp-conflict');
});

test('a later answer stands within one batch', async () => {
  const outcomes = await settleCalls([
    setRsvps(server, sessionId, { member1: 'in' }),
    answerOnTablet('in'),
    sendStaleTap('out'),
  ]);

  expect(outcomes).toEqual(['rsvp-conflict', 'success', 'success']);
});

test('a stale tap that agrees with the later answer succeeds', async () => {
  await answerOnTablet('in');

  expect(await sendStaleTap('in')).toMatchObject({ status: 'in' });
});

test("the same device's taps do not conflict", async () => {
  await sendStaleTap('in');

  expect(await sendStaleTap('out', { sequenceNumber: 2 })).toMatchObject({ status: 'out' });
});

test("other players' answers do not conflict", async () => {
  await setRsvps(server, sessionId, { member1: 'in', member3: 'out' });

  expect(await sendStaleTap('in')).toMatchObject({ status: 'in' });
});

test('the retry of an applied tap succeeds after a move', async () => {
  await sendStaleTap('in');
  await updateSession({ venueId: 'venue2' });

  expect(await sendStaleTap('in')).toMatchObject({ status: 'in' });
});

describe('after a promotion', () => {
  beforeEach(async () => {
    await setRsvps(server, sessionId, { member1: 'in', member3: 'in', member2: 'in' });
    server.advanceTime(2 * MINUTE_MS);
    await setRsvps(server, sessionId, { member1: 'out' });
  });

  test('a tap from before it does not conflict', async () => {
    expect(await sendStaleTap('out', { baseRevision: 4 })).toMatchObject({ status: 'out' });
  });

  test('the answer time is unchanged', async () => {
    expect(await server.readDocument(`rsvps/${sessionId}_member2`)).toMatchObject({
      waitlisted: false,
      updatedAt: INITIAL_TIME,
    });
  });
});

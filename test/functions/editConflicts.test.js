import { expectRejection, settleCalls } from '../support/server/callOutcomes.js';
import { seedGroups } from '../support/server/seedData.js';
import { createTestSession, readSession } from '../support/server/sessionFixtures.js';
import { setUpTestServer } from '../support/server/setUpTestServer.js';

const server = setUpTestServer();
let sessionId;

beforeEach(async () => {
  await seedGroups(server);
  sessionId = await createTestSession(server);
});

/** A save of the form that member1 opened at revision 1. */
function saveForm(fields) {
  return server.call('updateSession', 'member1', {
    sessionId,
    requestId: 'form1',
    baseRevision: 1,
    ...fields,
  });
}

describe('after an admin moved the date', () => {
  beforeEach(() =>
    server.call('updateSession', 'admin1', { sessionId, localStartDateTime: '2027-03-04T19:00' }),
  );

  test('a stale start is rejected and the move stands', async () => {
    await expectRejection(
      saveForm({ localStartDateTime: '2027-03-02T20:00', note: 'Later' }),
      'edit-conflict',
      {
        fieldNames: ['localStartDateTime'],
        revision: 2,
      },
    );
    expect(await readSession(server, sessionId)).toMatchObject({
      localStartDateTime: '2027-03-04T19:00',
      note: '',
    });
  });

  test.each([
    ['another field', { note: 'Bring balls' }],
    ['the same start', { localStartDateTime: '2027-03-04T19:00' }],
    ['a start chosen after the move', { localStartDateTime: '2027-03-02T20:00', baseRevision: 2 }],
    ['a start without a baseRevision', { localStartDateTime: '2027-03-02T20:00', baseRevision: undefined }],
  ])('%s is saved', async (description, fields) => {
    expect(await settleCalls([saveForm(fields)])).toEqual(['success']);
  });
});

test('a form does not conflict with its own earlier save', async () => {
  await saveForm({ localStartDateTime: '2027-03-02T20:00' });

  await saveForm({ localStartDateTime: '2027-03-02T19:00' });

  expect(await readSession(server, sessionId)).toMatchObject({ localStartDateTime: '2027-03-02T19:00' });
});

test.each([
  ['2027-03-03T19:00', 'success'],
  ['2027-03-02T20:00', 'rsvp-reminder-cooldown'],
])('a second RSVP reminder after a move to %s: %s', async (localStartDateTime, expectedOutcome) => {
  await server.call('sendRsvpReminder', 'member1', { sessionId });
  await server.call('updateSession', 'member1', { sessionId, localStartDateTime });

  expect(await settleCalls([server.call('sendRsvpReminder', 'member1', { sessionId })])).toEqual([
    expectedOutcome,
  ]);
});

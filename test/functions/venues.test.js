import { expectRejection, settleCalls } from '../support/server/callOutcomes.js';
import { seedGroups, seedRepeatedDocuments } from '../support/server/seedData.js';
import { createTestSeries, createTestSession, readSession } from '../support/server/sessionFixtures.js';
import { setUpTestServer } from '../support/server/setUpTestServer.js';

const server = setUpTestServer();

beforeEach(() => seedGroups(server));

describe('createVenue', () => {
  function createVenue(fields) {
    return server.call('createVenue', 'member2', {
      requestId: 'request1',
      groupId: 'group1',
      name: 'North Hall',
      ...fields,
    });
  }

  test('saves a pasted multi-line address on one line', async () => {
    const { venueId } = await createVenue({ address: '1 High Street\nLeeds\n' });

    expect(await server.readDocument(`venues/${venueId}`)).toEqual({
      id: venueId,
      groupId: 'group1',
      name: 'North Hall',
      address: '1 High Street Leeds',
      notes: '',
      createdBy: 'member2',
    });
  });

  test('saves a name that ends in an unpaired surrogate', async () => {
    const { venueId } = await createVenue({ name: 'Hall 🎾🎾'.slice(0, -1) });

    expect(await server.readDocument(`venues/${venueId}`)).toMatchObject({ name: 'Hall 🎾' });
  });

  test('a retry returns the same venue', async () => {
    const firstResponse = await createVenue();

    expect(await createVenue()).toEqual(firstResponse);
  });

  test('rejects a blank name', async () => {
    await expectRejection(createVenue({ name: '   ' }), 'invalid-venue-name');
  });

  test('allows 100 venues per group', async () => {
    await seedRepeatedDocuments(server, 97, index => ({ [`venues/extra${index}`]: { groupId: 'group1' } }));
    await createVenue({ requestId: 'request100' });

    await expectRejection(createVenue({ requestId: 'request101' }), 'venue-limit');
  });
});

describe('updateVenue', () => {
  function updateVenue(fields) {
    return server.call('updateVenue', 'member1', { venueId: 'venue1', ...fields });
  }

  describe('a new name', () => {
    const expectedVenue = { name: 'Harbour Arena', address: '18 Mill Lane', notes: '' };
    let endedId;
    let upcomingId;

    beforeEach(async () => {
      [endedId, upcomingId] = await createTestSeries(server, { weekCount: 2 });
      server.setTime('2027-03-04T12:00:00Z');
      await updateVenue({ name: 'Harbour Arena' });
    });

    test('is stored in the venue', async () => {
      expect(await server.readDocument('venues/venue1')).toMatchObject(expectedVenue);
    });

    test('is copied to an upcoming session', async () => {
      expect(await readSession(server, upcomingId)).toMatchObject({ venue: expectedVenue, revision: 2 });
    });

    test('is not copied to an ended session', async () => {
      expect(await readSession(server, endedId)).toMatchObject({
        venue: { name: 'Harbour Club' },
        revision: 1,
      });
    });
  });

  test('a request that changes nothing does not write the sessions', async () => {
    const sessionId = await createTestSession(server);

    await updateVenue({ name: 'Harbour Club' });

    expect(await readSession(server, sessionId)).toMatchObject({ revision: 1 });
  });

  test('rejects a venue that does not exist', async () => {
    await expectRejection(updateVenue({ venueId: 'missing' }), 'venue-not-found');
  });
});

describe('deleteVenue', () => {
  function deleteVenue() {
    return server.call('deleteVenue', 'admin1', { venueId: 'venue1' });
  }

  test('rejects a venue in use and reports its number of sessions', async () => {
    await createTestSeries(server, { weekCount: 3 });

    await expectRejection(deleteVenue(), 'venue-in-use', { sessionCount: 3 });
  });

  test.each([
    ['01:29:59.999', 'venue-in-use'],
    ['01:30:00.000', 'success'],
  ])('at %s, with a session that ends at 01:30: %s', async (time, expectedOutcome) => {
    await createTestSession(server);
    server.setTime(`2027-03-03T${time}Z`);

    expect(await settleCalls([deleteVenue()])).toEqual([expectedOutcome]);
  });

  test('a cancelled session keeps the name and address of its deleted venue', async () => {
    const sessionId = await createTestSession(server);
    await server.call('cancelSession', 'admin1', { sessionId });

    await deleteVenue();

    expect(await server.readDocument('venues/venue1')).toBeNull();
    expect((await readSession(server, sessionId)).venue).toMatchObject({
      name: 'Harbour Club',
      address: '18 Mill Lane',
    });
  });

  test('rejects a venue that is already deleted', async () => {
    await deleteVenue();

    await expectRejection(deleteVenue(), 'venue-not-found');
  });
});

import { SPORT_IDS } from '@courtfolk/functions/domain';

import { expectRejection } from '../support/server/callOutcomes.js';
import {
  buildStoredMembership,
  seedExtraMembers,
  seedGroups,
  seedRepeatedDocuments,
} from '../support/server/seedData.js';
import { findOccurrences, listNotifications, listPushedUserIds } from '../support/server/serverState.js';
import { createTestSession } from '../support/server/sessionFixtures.js';
import { failBatchCommit, INITIAL_TIME, setUpTestServer } from '../support/server/setUpTestServer.js';

const server = setUpTestServer();

beforeEach(() => seedGroups(server));

describe('createGroup', () => {
  function createGroup(fields, userId = 'member1') {
    const request = {
      requestId: 'request1',
      name: 'Sunday Doubles',
      sport: 'tennis',
      timeZone: 'Europe/London',
    };
    return server.call('createGroup', userId, { ...request, ...fields });
  }

  test.each(SPORT_IDS)('creates a %s group', async sport => {
    const { groupId } = await createGroup({ sport, name: '  Sunday   Doubles ' });

    expect(await server.readDocument(`groups/${groupId}`)).toEqual({
      id: groupId,
      name: 'Sunday Doubles',
      sport,
      description: '',
      timeZone: 'Europe/London',
      joinMode: 'adminApproval',
      maxGuestsPerMember: 1,
      memberCount: 1,
      createdBy: 'member1',
      createdAt: INITIAL_TIME,
      deletedAt: null,
    });
  });

  test('makes the creator an active admin', async () => {
    const { groupId } = await createGroup();

    expect(await server.readDocument(`memberships/${groupId}_member1`)).toMatchObject({
      role: 'admin',
      status: 'active',
      displayName: 'Name of member1',
      groupName: 'Sunday Doubles',
    });
  });

  test('a double submit creates one group', async () => {
    const [firstResponse, secondResponse] = await Promise.all([createGroup(), createGroup()]);

    expect(secondResponse).toEqual(firstResponse);
    expect(
      (await server.listDocuments('groups')).filter(({ createdBy }) => createdBy === 'member1'),
    ).toHaveLength(1);
  });

  test("two users' equal request ids create two groups", async () => {
    expect(await createGroup({}, 'member1')).not.toEqual(await createGroup({}, 'member2'));
  });

  test.each([
    [{ name: 'A' }, 'invalid-group-name'],
    [{ sport: 'padel' }, 'invalid-sport'],
    [{ timeZone: 'Mars/Olympus' }, 'invalid-time-zone'],
  ])('rejects %j', async (fields, errorCode) => {
    await expectRejection(createGroup(fields), errorCode);
  });

  test('allows 30 groups per user, pending requests included', async () => {
    await seedRepeatedDocuments(server, 28, index =>
      buildStoredMembership(`extra${index}`, 'member1', { status: 'pending' }),
    );
    await createGroup({ requestId: 'request30' });

    await expectRejection(createGroup({ requestId: 'request31' }), 'group-limit');
  });
});

describe('updateGroup', () => {
  function updateGroup(fields) {
    return server.call('updateGroup', 'admin1', { groupId: 'group1', ...fields });
  }

  test('changes only the fields in the request', async () => {
    await updateGroup({ sport: 'badminton' });

    expect(await server.readDocument('groups/group1')).toMatchObject({
      name: 'Tuesday Smash',
      sport: 'badminton',
    });
  });

  test('accepts a request that changes nothing', async () => {
    await expect(updateGroup({ name: 'Tuesday Smash' })).resolves.toEqual({});
  });

  test('copies a new name to every current membership of a group of 1,000', async () => {
    await seedExtraMembers(server, 995);

    await updateGroup({ name: 'Friday Smash' });

    const memberships = await server.listDocuments('memberships');
    const unchangedMemberships = memberships.filter(({ groupName }) => groupName !== 'Friday Smash');
    expect(unchangedMemberships).toMatchObject([{ status: 'removed' }, { groupId: 'otherGroup' }]);
  });

  test('rejects a time zone that does not exist', async () => {
    await expectRejection(updateGroup({ timeZone: 'Nowhere+05' }), 'invalid-time-zone');
  });

  test('rejects a group that does not exist', async () => {
    await expectRejection(updateGroup({ groupId: 'missing' }), 'group-not-found');
  });
});

describe('deleteGroup', () => {
  const DELETION_NOTIFICATION_FIELDS = ['notifications.deepLinkUrl', 'notifications.groupId'];

  beforeEach(async () => {
    const sessionId = await createTestSession(server, {
      localStartDateTime: '2027-03-01T07:30',
      rsvps: { member1: 'in' },
    });
    await server.call('sendOnMyWay', 'member1', { sessionId, lateMinutes: 0 });
    await server.drainOutbox();
    server.pushSender.sends.length = 0;
    await server.call('deleteGroup', 'admin1', { groupId: 'group1' });
  });

  test('deletes everything that refers to the group, except the groupDeleted notifications', async () => {
    await server.drainOutbox();

    expect(await findOccurrences(server, 'group1')).toEqual(DELETION_NOTIFICATION_FIELDS);
  });

  test("replaces a member's notifications of the group with groupDeleted", async () => {
    await server.drainOutbox();

    expect(await listNotifications(server, 'member2')).toMatchObject([{ type: 'groupDeleted' }]);
  });

  test('deletes a collection that is longer than one page', async () => {
    await seedRepeatedDocuments(server, 501, index => ({ [`rsvps/extra${index}`]: { groupId: 'group1' } }));

    await server.drainOutbox();

    expect(await server.listDocuments('rsvps')).toEqual([]);
  });

  test('keeps the documents of other groups', async () => {
    await server.drainOutbox();

    expect(await server.listDocuments('venues')).toMatchObject([{ id: 'otherVenue' }]);
    expect(await server.listDocuments('memberships')).toMatchObject([{ id: 'otherGroup_nonMember' }]);
  });

  test.each([0, 3, 6])('a cleanup interrupted at batch %i completes on retry', async batchIndex => {
    failBatchCommit(server, batchIndex);
    await expect(server.drainOutbox()).rejects.toThrow('connection lost');

    await server.drainOutbox();

    expect(await findOccurrences(server, 'group1')).toEqual(DELETION_NOTIFICATION_FIELDS);
    expect(listPushedUserIds(server)).toEqual(['member1', 'member2', 'member3', 'member4', 'pending1']);
  });

  test('a retry after a failed push keeps the groupDeleted notification', async () => {
    jest.spyOn(server.pushSender, 'send').mockRejectedValueOnce(new Error('push failed'));
    await expect(server.drainOutbox()).rejects.toThrow('push failed');

    await server.drainOutbox();

    expect(await listNotifications(server, 'member2')).toMatchObject([{ type: 'groupDeleted' }]);
  });
});

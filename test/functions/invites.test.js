import { DAY_MS, HOUR_MS } from '@courtfolk/functions/domain';

import { expectRejection, settleCalls } from '../support/server/callOutcomes.js';
import {
  buildStoredInvite,
  buildStoredMembership,
  buildStoredUser,
  INVITE_CODE,
  seedDocuments,
  seedGroups,
  seedRepeatedDocuments,
} from '../support/server/seedData.js';
import { setUpTestServer } from '../support/server/setUpTestServer.js';

const server = setUpTestServer();

beforeEach(() => seedGroups(server));

function createInvite() {
  return server.call('createInvite', 'admin1', { groupId: 'group1' });
}

function revokeInvite(code = INVITE_CODE) {
  return server.call('revokeInvite', 'admin1', { code });
}

function redeemInvite(userId, code = INVITE_CODE) {
  return server.call('redeemInvite', userId, { code });
}

async function readUseCount() {
  return (await server.readDocument(`invites/${INVITE_CODE}`)).uses;
}

describe('createInvite', () => {
  test('returns an unambiguous 8-character code', async () => {
    expect(await createInvite()).toMatchObject({ code: expect.stringMatching(/^[2-9A-HJKMNP-Z]{8}$/) });
  });

  test('returns a code that expires in 7 days', async () => {
    expect(await createInvite()).toEqual({
      code: expect.any(String),
      expiresAt: Date.parse('2027-03-08T12:00:00Z'),
    });
  });

  test('includes a digit in each half of the code', async () => {
    const { code } = await createInvite();

    expect(code).toMatch(/^(?=.{0,3}\d).{4}(?=.{0,3}\d).{4}$/);
  });

  test('a repeated requestId returns the same invite', async () => {
    const request = { groupId: 'group1', requestId: 'request1' };
    const firstResponse = await server.call('createInvite', 'admin1', request);

    expect(await server.call('createInvite', 'admin1', request)).toEqual(firstResponse);
  });

  test('the new code can be redeemed', async () => {
    const { code } = await createInvite();

    expect(await redeemInvite('nonMember', code)).toEqual({
      groupId: 'group1',
      groupName: 'Tuesday Smash',
      status: 'pending',
    });
  });

  test('allows 20 active codes, not counting revoked or expired ones', async () => {
    await seedRepeatedDocuments(server, 18, index => buildStoredInvite(`active${index}`));
    await seedDocuments(server, {
      ...buildStoredInvite('revoked', { revoked: true }),
      ...buildStoredInvite('expired', { expiresAt: new Date(server.getCurrentTime()) }),
    });
    await createInvite();

    await expectRejection(createInvite(), 'invite-limit');
  });
});

describe('revokeInvite', () => {
  test('stops the code from being redeemed', async () => {
    await revokeInvite();

    await expectRejection(redeemInvite('nonMember'), 'invite-revoked');
  });

  test('leaves a pending request approvable', async () => {
    await redeemInvite('nonMember');
    await revokeInvite();

    await server.call('approveMember', 'admin1', { groupId: 'group1', userId: 'nonMember' });

    expect(await server.readDocument('memberships/group1_nonMember')).toMatchObject({ status: 'active' });
  });

  test('rejects an unknown code', async () => {
    await expectRejection(revokeInvite('AAAABBBB'), 'invite-not-found');
  });
});

describe('redeemInvite', () => {
  test('creates a pending request from a pasted link', async () => {
    await redeemInvite('nonMember', ' https://example.com/invite/k7qm4xpd ');

    expect(await server.readDocument('memberships/group1_nonMember')).toMatchObject({
      status: 'pending',
      role: 'member',
      displayName: 'Name of nonMember',
      groupName: 'Tuesday Smash',
    });
  });

  test('increments the use count', async () => {
    await redeemInvite('nonMember');

    expect(await readUseCount()).toBe(1);
  });

  test.each([
    ['member1', 'active'],
    ['pending1', 'pending'],
  ])('changes nothing for %s and returns the status %s', async (userId, status) => {
    expect(await redeemInvite(userId)).toMatchObject({ status });
    expect(await readUseCount()).toBe(0);
    expect(await server.listDocuments('outbox')).toEqual([]);
  });

  test('a removed member needs approval again', async () => {
    await redeemInvite('removed1');

    const membership = await server.readDocument('memberships/group1_removed1');
    expect(membership).toMatchObject({ status: 'pending', role: 'member' });
    expect(membership).not.toHaveProperty('removalReason');
  });

  test('accepts a code until it expires', async () => {
    server.advanceTime(7 * DAY_MS - 1);

    expect(await redeemInvite('nonMember')).toMatchObject({ status: 'pending' });
  });

  test('rejects an expired code and creates no membership', async () => {
    server.advanceTime(7 * DAY_MS);

    await expectRejection(redeemInvite('nonMember'), 'invite-expired');
    expect(await server.readDocument('memberships/group1_nonMember')).toBeNull();
  });

  test('rejects the code of a deleted group', async () => {
    await server.call('deleteGroup', 'admin1', { groupId: 'group1' });

    await expectRejection(redeemInvite('nonMember'), 'invite-not-found');
  });

  test.each([
    [9, 0, 'success'],
    [10, HOUR_MS - 1, 'invite-attempt-limit'],
    [10, HOUR_MS, 'success'],
  ])(
    'a valid code after %i unknown codes and %i ms: %s',
    async (failureCount, elapsedMs, expectedOutcome) => {
      for (let index = 0; index < failureCount; index++) {
        await expectRejection(redeemInvite('nonMember', 'AAAABBBB'), 'invite-not-found');
      }
      server.advanceTime(elapsedMs);

      expect(await settleCalls([redeemInvite('nonMember')])).toEqual([expectedOutcome]);
    },
  );

  test.each([
    [29, 'success'],
    [30, 'group-limit'],
  ])('a user with %i groups: %s', async (groupCount, expectedOutcome) => {
    await seedRepeatedDocuments(server, groupCount, index =>
      buildStoredMembership(`extra${index}`, 'removed1'),
    );

    expect(await settleCalls([redeemInvite('removed1')])).toEqual([expectedOutcome]);
  });

  test.each([
    [999, 'success'],
    [1000, 'member-limit'],
  ])('a group with %i members: %s', async (memberCount, expectedOutcome) => {
    await seedDocuments(server, { 'groups/group1': { memberCount } });

    expect(await settleCalls([redeemInvite('nonMember')])).toEqual([expectedOutcome]);
  });

  test('counts every use when 40 users redeem one code at once', async () => {
    await seedRepeatedDocuments(server, 40, index => buildStoredUser(`extra${index}`));

    await Promise.all(Array.from({ length: 40 }, (value, index) => redeemInvite(`extra${index}`)));

    expect(await readUseCount()).toBe(40);
  });
});

import { DAY_MS } from '@courtfolk/functions/domain';

import { publishTerms } from '../../functions/src/terms/publishTerms.js';
import { expectRejection } from '../support/server/callOutcomes.js';
import { buildStoredMembership, seedDocuments, seedGroups } from '../support/server/seedData.js';
import { findOccurrences, listEmailedUserIds, listNotifications } from '../support/server/serverState.js';
import { createTestSession, readSession } from '../support/server/sessionFixtures.js';
import { setUpTestServer } from '../support/server/setUpTestServer.js';
import { expectNoGroupData, findEmailLink, setUpWebServer } from '../support/server/setUpWebServer.js';

const EMAIL = 'doris@example.com';

const server = setUpTestServer();
const { requestPage, postForm } = setUpWebServer(server);
let joinUrl;

function sendInvites(emailAddresses, adminId = 'admin1') {
  return server.call('sendEmailInvites', adminId, { groupId: 'group1', emailAddresses });
}

async function deliverInvites(emailAddresses, adminId) {
  await sendInvites(emailAddresses, adminId);
  await server.drainOutbox();
}

function acceptInvite(fields) {
  return postForm(joinUrl, { displayName: 'Doris Day', requestId: 'form1', ...fields });
}

async function findUser() {
  return (await server.listDocuments('users')).find(({ email }) => email === EMAIL);
}

async function signIn(email) {
  await server.call('requestSignInCode', null, { email });
  const code = server.mailer.emails.at(-1).subject.slice(0, 6);
  const { token } = await server.call('verifySignInCode', null, { email, code });
  return JSON.parse(Buffer.from(token.split('.')[1], 'base64url')).uid;
}

async function requestToJoin(email) {
  const userId = await signIn(email);
  await seedDocuments(server, buildStoredMembership('group1', userId, { status: 'pending' }));
  return userId;
}

function removeMember(userId) {
  return server.call('removeMember', 'member1', { groupId: 'group1', userId });
}

function buildAddresses(count, prefix) {
  return Array.from({ length: count }, (value, index) => `${prefix}${index}@example.com`);
}

// admin1 has invited EMAIL, and member1 is a second admin.
beforeEach(async () => {
  await seedGroups(server);
  await seedDocuments(server, buildStoredMembership('group1', 'member1', { role: 'admin' }));
  await deliverInvites([EMAIL]);
  joinUrl = findEmailLink(server, EMAIL, 'join');
});

describe('sending', () => {
  test('creates no account', async () => {
    expect(await findOccurrences(server, EMAIL)).toEqual(['emailInvites.email']);
  });

  test('emails an address once, however it is written', async () => {
    await deliverInvites(['Sam@Example.com', ' sam@example.com ']);

    expect(listEmailedUserIds(server)).toEqual(['doris', 'sam']);
  });

  test('looks the same for a new address, an account, a member and a refusal', async () => {
    await postForm(findEmailLink(server, EMAIL, 'unsubscribe'), {});
    await signIn('account@example.com');
    await server.call('approveMember', 'admin1', {
      groupId: 'group1',
      userId: await requestToJoin('member@example.com'),
    });
    server.advanceTime(DAY_MS);
    await server.clearOutbox();
    server.mailer.emails.length = 0;

    await deliverInvites(['new@example.com', 'account@example.com', 'member@example.com', EMAIL]);

    const invites = await server.listDocuments('emailInvites');
    expect(invites).toEqual(
      Array(4).fill({ ...invites[0], id: expect.any(String), email: expect.any(String) }),
    );
    expect(listEmailedUserIds(server)).toEqual(['account', 'new']);
  });

  test.each([
    [DAY_MS - 1, ['doris']],
    [DAY_MS, ['doris', 'doris']],
  ])('a second invitation after %i ms leaves the emails %j', async (delayMs, expectedIds) => {
    server.advanceTime(delayMs);

    await deliverInvites([EMAIL], 'member1');

    expect(listEmailedUserIds(server)).toEqual(expectedIds);
  });

  test('rejects 101 addresses', async () => {
    await expectRejection(sendInvites(buildAddresses(101, 'a')), 'invalid-email-list');
  });

  test("rejects an admin's 201st address in a day", async () => {
    await sendInvites(buildAddresses(100, 'a'));
    await sendInvites(buildAddresses(99, 'b'));

    await expectRejection(sendInvites(['sam@example.com']), 'email-invite-limit');
  });

  test('rejects an address above the configured total of all admins', async () => {
    server.startInstance({ getMaxEmailInvitesPerDay: () => 1 });

    await expectRejection(sendInvites(['sam@example.com'], 'member1'), 'email-invite-total-limit');
  });
});

describe('accepting', () => {
  test('makes an active member, whose account a sign-in opens', async () => {
    await acceptInvite();

    expect(await server.readDocument(`memberships/group1_${await signIn(EMAIL)}`)).toMatchObject({
      displayName: 'Doris Day',
      role: 'member',
      status: 'active',
    });
  });

  test('lists the upcoming sessions to answer', async () => {
    const sessionId = await createTestSession(server);
    const { text } = await acceptInvite();

    await postForm(text.match(/href="([^"]+\/rsvp\/[^"]+)"/)[1], { status: 'in' });

    expect(await readSession(server, sessionId)).toMatchObject({ confirmedUserIds: [(await findUser()).id] });
  });

  test('notifies the admins', async () => {
    await acceptInvite();
    await server.drainOutbox();

    expect(await listNotifications(server, 'member1')).toMatchObject([{ type: 'emailInviteAccepted' }]);
  });

  test('an existing account keeps its name and settings', async () => {
    const path = `users/${await signIn(EMAIL)}`;
    await seedDocuments(server, {
      [path]: { displayName: 'Dot', notificationSettings: { reminders: false } },
    });
    const userBefore = await server.readDocument(path);

    await acceptInvite();

    expect(await server.readDocument(path)).toMatchObject(userBefore);
  });

  test('a double tap succeeds twice and adds one member', async () => {
    const pages = await Promise.all([acceptInvite(), acceptInvite()]);

    expect(pages.map(({ status }) => status)).toEqual([200, 200]);
    expect(await server.readDocument('groups/group1')).toMatchObject({ memberCount: 6 });
  });

  test('a blank name creates nothing', async () => {
    expect(await acceptInvite({ displayName: '  ' })).toMatchObject({ status: 400 });
    expect(await findUser()).toBeUndefined();
  });

  test('records the agreed terms', async () => {
    await publishTerms(server, 'Play fair.');

    await acceptInvite({ termsVersion: 1 });

    expect(await findUser()).toMatchObject({ termsVersionAccepted: 1 });
  });

  test('the form carries termsVersion 0 when no terms exist', async () => {
    const { text } = await requestPage(joinUrl);

    expect(text).toContain('name="termsVersion" value="0"');
  });

  test('outdated terms are asked for again, and the name is kept', async () => {
    await publishTerms(server, 'Play fair.');
    await publishTerms(server, 'Play very fair.');

    const page = await acceptInvite({ termsVersion: 1 });

    expect(page).toMatchObject({ status: 400, text: expect.stringContaining('value="Doris Day"') });
    expect(await findUser()).toBeUndefined();
  });
});

describe('the link stops working', () => {
  async function expectLinkClosed() {
    expectNoGroupData(await requestPage(joinUrl), 410);
    expectNoGroupData(await acceptInvite({ requestId: 'form2' }), 410);
  }

  test('once it is used', async () => {
    await acceptInvite();

    await expectLinkClosed();
  });

  test.each([0, DAY_MS])(
    'once it is used, even if the address is invited again after %i ms',
    async delayMs => {
      await acceptInvite();
      server.advanceTime(delayMs);

      await deliverInvites([EMAIL]);

      await expectLinkClosed();
    },
  );

  test('when the sender withdraws it', async () => {
    const [{ id: inviteId }] = await server.listDocuments('emailInvites');

    await server.call('withdrawEmailInvite', 'admin1', { groupId: 'group1', inviteId });

    await expectLinkClosed();
  });

  test('when the sender is removed', async () => {
    await removeMember('admin1');

    await expectLinkClosed();
  });

  test('when the recipient joins by code and is removed', async () => {
    const userId = await requestToJoin(EMAIL);
    await server.call('approveMember', 'admin1', { groupId: 'group1', userId });

    await removeMember(userId);

    await expectLinkClosed();
  });
});

describe('cleanup', () => {
  test.each([
    ['the group', 'deleteGroup', { groupId: 'group1' }],
    ["the sender's account", 'deleteAccount', {}],
  ])('deleting %s deletes the address', async (description, name, request) => {
    await server.call(name, 'admin1', request);
    await server.drainOutbox();

    expect(await findOccurrences(server, EMAIL)).toEqual([]);
  });

  test("deleting the invitee's account deletes every reference to its id", async () => {
    await acceptInvite();
    const { id: userId } = await findUser();

    await server.call('deleteAccount', userId, {});
    await server.drainOutbox();

    expect(await findOccurrences(server, userId)).toEqual([]);
  });
});

import { DEFAULT_NOTIFICATION_SETTINGS } from '@courtfolk/functions/domain';

import { seedGroups } from '../support/server/seedData.js';
import { buildSessionRequest, setRsvps } from '../support/server/sessionFixtures.js';
import { setUpTestServer } from '../support/server/setUpTestServer.js';
import { expectNoGroupData, findEmailLink, setUpWebServer } from '../support/server/setUpWebServer.js';

const ONE_CLICK_FIELDS = { 'List-Unsubscribe': 'One-Click' };

const server = setUpTestServer();
const { requestPage, postForm } = setUpWebServer(server);
let sessionId;
let unsubscribeUrl;

beforeEach(async () => {
  await seedGroups(server);
  ({ sessionId } = await server.call('createSession', 'member1', buildSessionRequest()));
  await server.drainOutbox();
  unsubscribeUrl = findEmailLink(server, 'member2@example.com', 'unsubscribe');
});

async function expectSettings(changes) {
  const { notificationSettings } = await server.readDocument('users/member2');
  expect(notificationSettings).toEqual({ ...DEFAULT_NOTIFICATION_SETTINGS, ...changes });
}

async function requestLeaveUrl(userId) {
  const address = `${userId}@example.com`;
  await postForm(findEmailLink(server, address, 'unsubscribe'), { action: 'leave' });
  return findEmailLink(server, address, 'leave');
}

async function readMembershipStatus(userId) {
  return (await server.readDocument(`memberships/group1_${userId}`)).status;
}

test('one click on a session email turns off only sessionEmail', async () => {
  expect(await postForm(unsubscribeUrl, ONE_CLICK_FIELDS)).toMatchObject({ status: 200 });

  await expectSettings({ sessionEmail: false });
});

test('one click on an urgent email turns off only urgentEmail', async () => {
  await setRsvps(server, sessionId, { member2: 'in' });
  await server.call('cancelSession', 'member1', { sessionId });
  await server.drainOutbox();

  await postForm(findEmailLink(server, 'member2@example.com', 'unsubscribe'), ONE_CLICK_FIELDS);

  await expectSettings({ urgentEmail: false });
});

test('the page turns the emails back on', async () => {
  await postForm(unsubscribeUrl, ONE_CLICK_FIELDS);

  await postForm(unsubscribeUrl, { action: 'resubscribe' });

  await expectSettings({ sessionEmail: true });
});

test("a removed member's page does not name the group", async () => {
  await server.call('removeMember', 'admin1', { groupId: 'group1', userId: 'member2' });

  expectNoGroupData(await requestPage(unsubscribeUrl), 200);
});

describe('leaving', () => {
  test('needs the confirmation email', async () => {
    await requestLeaveUrl('member2');

    expect(await readMembershipStatus('member2')).toBe('active');
  });

  test('a double tap on the confirmation leaves once', async () => {
    const leaveUrl = await requestLeaveUrl('member2');

    const pages = await Promise.all([1, 2].map(() => postForm(leaveUrl, { action: 'leave' })));

    expect(pages.map(({ status }) => status)).toEqual([200, 200]);
    expect(await readMembershipStatus('member2')).toBe('removed');
    expect(await server.readDocument('groups/group1')).toMatchObject({ memberCount: 4 });
  });

  test('the only admin cannot leave', async () => {
    expect(await postForm(await requestLeaveUrl('admin1'), { action: 'leave' })).toMatchObject({
      status: 409,
    });
    expect(await readMembershipStatus('admin1')).toBe('active');
  });

  test('a fourth confirmation email in an hour is refused', async () => {
    const pages = await Promise.all([1, 2, 3].map(() => postForm(unsubscribeUrl, { action: 'leave' })));

    expect(pages.map(({ status }) => status)).toEqual([200, 200, 200]);
    expect(await postForm(unsubscribeUrl, { action: 'leave' })).toMatchObject({ status: 429 });
  });
});

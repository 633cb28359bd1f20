import { waitForEmail } from '../support/e2e/deliveries.mjs';
import { expect, test } from '../support/e2e/fixtures.mjs';
import { dropNextResponse } from '../support/e2e/networkFaults.mjs';
import {
  backend,
  countDocuments,
  createTestGroup,
  createTestSession,
  waitForEmptyOutbox,
} from '../support/e2e/testData.mjs';

async function createThread() {
  const group = await createTestGroup({ memberNames: ['Ben Okafor'] });
  const session = await createTestSession(group, { rsvps: { in: group.members } });
  return { group, session, ben: group.members[0], link: `${session.link}/messages` };
}

async function sendAsMember({ group, session, ben }, text) {
  await backend.callCreateFunction('sendMessage', ben.id, { sessionId: session.id, text });
  await waitForEmptyOutbox(group.id);
}

test("an announcement reaches a player's open thread and inbox", async ({ openPhone }) => {
  const { group, ben, link } = await createThread();
  const memberPhone = await openPhone({ user: ben, link });
  await expect(memberPhone.getHeading('No messages')).toBeVisible();
  const adminPhone = await openPhone({ user: group.admin, link });

  await adminPhone.page.getByRole('switch', { name: 'Send as an announcement' }).click();
  await adminPhone.fillField('Message', 'Courts are wet');
  await adminPhone.tapButton('Send');

  await expect(memberPhone.getButton('Maya Chen: Courts are wet')).toBeVisible();
  await waitForEmail(ben, /Announcement/);
});

test('a retry after a lost response posts once', async ({ openPhone }) => {
  const { session, ben, link } = await createThread();
  const phone = await openPhone({ user: ben, link });
  await phone.fillField('Message', 'Running late');
  await dropNextResponse(phone, 'sendMessage');
  await phone.tapButton('Send');

  await phone.tapButton('Retry');

  await expect(phone.getField('Message')).toHaveValue('');
  expect(await countDocuments('sessionMessages', 'sessionId', session.id)).toBe(1);
});

test('opening a thread clears its unread state', async ({ openPhone }) => {
  const thread = await createThread();
  await sendAsMember(thread, 'New balls');
  const phone = await openPhone({ user: thread.group.admin, link: thread.session.link });

  await phone.tapButton('Messages, new, Ben Okafor: New balls');
  await expect(phone.getButton('Ben Okafor: New balls')).toBeVisible();
  await phone.tapButton('Back');

  await expect(phone.getButton('Messages, Ben Okafor: New balls')).toBeVisible();
});

async function blockOnlyAuthor(openPhone) {
  const thread = await createThread();
  await sendAsMember(thread, 'Buy my paddles');
  const phone = await openPhone({ user: thread.group.admin, link: thread.link });
  await phone.tapButton('Ben Okafor: Buy my paddles');
  await phone.tapButton('Block this person');
  return phone;
}

test('blocking a member hides their messages', async ({ openPhone }) => {
  const phone = await blockOnlyAuthor(openPhone);

  await expect(phone.getHeading('No messages')).toBeVisible();
});

test('a blocked member can be unblocked in Settings', async ({ openPhone }) => {
  const phone = await blockOnlyAuthor(openPhone);
  await expect(phone.getHeading('No messages')).toBeVisible();
  await phone.tapButton('Back');

  await phone.tapTab('Settings');
  await phone.tapButton('Blocked people');
  await phone.tapButton('Unblock Ben Okafor');

  await expect(phone.getHeading('Nobody is blocked')).toBeVisible();
});

test('a member reports a message', async ({ openPhone }) => {
  const thread = await createThread();
  await sendAsMember(thread, 'Buy my paddles');
  const phone = await openPhone({ user: thread.group.admin, link: thread.link });

  await phone.tapButton('Ben Okafor: Buy my paddles');
  await phone.tapButton('Report message');
  await phone.tapButton('Send report');

  await expect(phone.getToast('Report sent.')).toBeVisible();
});

test.describe('the Messages row', () => {
  /** Returns the distance by which the row is below the heading of the line-up. */
  async function measureRowOffset(openPhone, capacity) {
    const group = await createTestGroup();
    const { link } = await createTestSession(group, { capacity, rsvps: { in: [group.admin] } });
    const phone = await openPhone({ user: group.admin, link });
    const headingBox = await phone.getText('In · 1').boundingBox();
    const rowBox = await phone.getButton(/^Messages/).boundingBox();
    return rowBox.y - headingBox.y;
  }

  test('follows a line-up on courts', async ({ openPhone }) => {
    expect(await measureRowOffset(openPhone, 4)).toBeGreaterThan(0);
  });

  test('precedes a grid of faces', async ({ openPhone }) => {
    expect(await measureRowOffset(openPhone, null)).toBeLessThan(0);
  });
});

import { buildSessionDeepLink } from '../../functions/domain/index.js';
import { readEmails, waitForEmail } from '../support/e2e/deliveries.mjs';
import { expect, test } from '../support/e2e/fixtures.mjs';
import {
  backend,
  createTestGroup,
  createTestSession,
  fireSessionTimer,
  firestore,
} from '../support/e2e/testData.mjs';

let group;
let doris;

test.beforeEach(async () => {
  group = await createTestGroup({ memberNames: ['Doris Klein', 'Ben Okafor'] });
  [doris] = group.members;
});

test.describe('the invitation to a full week of a series', () => {
  let adminPhone;

  test.beforeEach(async ({ openPhone, mailPhone }) => {
    const series = await createTestSession(group, { weekCount: 2, capacity: 2 });
    const { docs } = await firestore.collection('sessions').where('seriesId', '==', series.id).get();
    const { id: sessionId } = docs.find(({ id }) => id !== series.id);
    await backend.setRsvps({ sessionId, status: 'in', userIds: [group.admin.id, group.members[1].id] });
    await fireSessionTimer(sessionId, 'inviteAt');
    adminPhone = await openPhone({ user: group.admin, link: buildSessionDeepLink(group.id, sessionId) });
    await expect(adminPhone.getText(/^2 in \/ 2/)).toBeVisible();

    await mailPhone.openEmail(await waitForEmail(doris, /^Are you in\?/));
    await mailPhone.tapLink("I'm In");
    await mailPhone.tapButton("Confirm: I'm In");
    await expect(adminPhone.getText('Waitlist · 1')).toBeVisible();
  });

  test('puts the player on the waitlist', async ({ mailPhone }) => {
    await expect(mailPhone.getText("You're number 1 on the waitlist, Doris.")).toBeVisible();
  });

  test('lets the player give up their spot from the promotion email', async ({ mailPhone }) => {
    await adminPhone.tapButton('Out');
    await adminPhone.tapDialogButton('Give up your spot?', 'Give up my spot');

    await mailPhone.openEmail(await waitForEmail(doris, /^A spot opened up/));
    await mailPhone.tapLink('Out');
    await expect(mailPhone.getText('Give up your spot?')).toBeVisible();
    await mailPhone.tapButton('Confirm: Out');

    await expect(adminPhone.getText(/^1 in \/ 2 · 0 maybe · 2 out/)).toBeVisible();
  });
});

test.describe('unsubscribing', () => {
  let email;

  test.beforeEach(async () => {
    await createTestSession(group);
    email = await waitForEmail(doris, /^New session/);
  });

  async function openUnsubscribePage(mailPhone) {
    await mailPhone.openEmail(email);
    await mailPhone.tapLink('Stop these emails');
  }

  test('on the page stops the next email', async ({ mailPhone }) => {
    await openUnsubscribePage(mailPhone);
    await mailPhone.tapButton('Turn them off');
    await expect(mailPhone.getHeading('These emails are off')).toBeVisible();

    await createTestSession(group);

    expect(await readEmails(doris, /^New session/)).toHaveLength(1);
  });

  test('can be undone on the page', async ({ mailPhone }) => {
    await openUnsubscribePage(mailPhone);
    await mailPhone.tapButton('Turn them off');
    await mailPhone.tapButton('Turn them back on');
    await expect(mailPhone.getButton('Turn them off')).toBeVisible();

    await createTestSession(group);

    expect(await readEmails(doris, /^New session/)).toHaveLength(2);
  });

  test('through the one-click headers stops the next email', async () => {
    const url = email.headers['list-unsubscribe'].slice(1, -1);
    await fetch(url, { method: 'POST', body: new URLSearchParams(email.headers['list-unsubscribe-post']) });

    await createTestSession(group);

    expect(await readEmails(doris, /^New session/)).toHaveLength(1);
  });

  test('can leave the group through a confirmation email', async ({ mailPhone }) => {
    await openUnsubscribePage(mailPhone);
    await mailPhone.tapButton('Leave Dink Dynasty');

    await mailPhone.openEmail(await waitForEmail(doris, /^Confirm that you want to leave/));
    await mailPhone.tapLink('Leave the group');
    await mailPhone.tapButton('Leave group');

    await expect(mailPhone.getHeading("You've left the group")).toBeVisible();
  });
});

import { buildMembersDeepLink, MINUTE_MS } from '../../functions/domain/index.js';
import { expect, test } from '../support/e2e/fixtures.mjs';
import {
  blockFunctions,
  dropNextRequest,
  dropNextResponse,
  restoreFunctions,
} from '../support/e2e/networkFaults.mjs';
import {
  backend,
  countDocuments,
  createTestGroup,
  createTestSession,
  createTestUser,
  createUniqueEmail,
  firestore,
} from '../support/e2e/testData.mjs';
import { chooseSessionOption, fillGroupForm } from '../support/e2e/userFlows.mjs';

const CONNECTION_FAULTS = [
  { timing: 'before the request', injectFault: dropNextRequest, committedGroupCount: 0 },
  { timing: 'between commit and response', injectFault: dropNextResponse, committedGroupCount: 1 },
];

async function openSessionWithoutRsvps(openPhone) {
  const group = await createTestGroup({ memberNames: ['Ben Okafor'] });
  const session = await createTestSession(group);
  const phone = await openPhone({ user: group.admin, link: session.link });
  await expect(phone.getHeading('No answer yet · 2')).toBeVisible();
  return { phone, sessionId: session.id, otherMember: group.members[0] };
}

for (const { timing, injectFault, committedGroupCount } of CONNECTION_FAULTS) {
  test.describe(`when the network drops ${timing}`, () => {
    test('Retry creates exactly one group', async ({ openPhone }) => {
      const creator = await createTestUser('Lena Fischer');
      const phone = await openPhone({ user: creator });
      await injectFault(phone, 'createGroup');
      await fillGroupForm(phone, 'Tuesday Smash');

      await phone.tapButton('Create group');
      await expect(phone.getToast("Couldn't reach Courtfolk")).toBeVisible();
      expect(await countDocuments('groups', 'createdBy', creator.id)).toBe(committedGroupCount);
      await phone.tapButton('Retry');

      await expect(phone.getHeading('Get your first game on')).toBeVisible();
      expect(await countDocuments('groups', 'createdBy', creator.id)).toBe(1);
    });

    test('an RSVP is resent and counted once', async ({ openPhone }) => {
      const { phone } = await openSessionWithoutRsvps(openPhone);
      await injectFault(phone, 'setRsvp');
      const resendResponse = phone.page.waitForResponse('**/setRsvp');

      await phone.tapButton("I'm In");
      await resendResponse;

      await expect(phone.getText('1 in · 0 maybe · 0 out')).toBeVisible();
      await expect(phone.getText('pending')).toBeHidden();
    });
  });
}

test.describe('when Functions are unreachable and Firestore is reachable', () => {
  test('a queued RSVP stays pending across other RSVP updates until Functions recover', async ({
    openPhone,
  }) => {
    const { phone, sessionId, otherMember } = await openSessionWithoutRsvps(openPhone);
    await blockFunctions(phone);

    await phone.tapButton("I'm In");
    await backend.callFunction('setRsvp', otherMember.id, { sessionId, status: 'maybe' });
    await expect(phone.getText('0 in · 1 maybe · 0 out')).toBeVisible();
    await expect(phone.getText("Still sending. We'll keep trying.")).toBeVisible();

    await restoreFunctions(phone);
    await expect(phone.getText('1 in · 1 maybe · 0 out')).toBeVisible();
  });

  test('sign-in shows a toast whose Retry works after recovery', async ({ openPhone }) => {
    const phone = await openPhone();
    await blockFunctions(phone);

    await phone.fillField('Email', createUniqueEmail());
    await phone.tapButton('Email me a code');
    await expect(phone.getToast("Couldn't reach Courtfolk")).toBeVisible();
    await restoreFunctions(phone);
    await phone.tapButton('Retry');

    await expect(phone.getHeading('Check your email')).toBeVisible();
  });
});

test.describe('Retry after a lost response confirms', () => {
  /** Drops the next response once `committedLocator` is visible, so that the listener always arrives first. */
  async function dropResponseAfter(phone, functionName, committedLocator) {
    phone.allowConsoleMessage(/net::ERR_CONNECTION_RESET/);
    async function dropResponse(route) {
      await route.fetch();
      await committedLocator.first().waitFor({ state: 'attached' });
      await route.abort('connectionreset');
    }
    await phone.page.route(`**/${functionName}`, dropResponse, { times: 1 });
  }

  test('On my way', async ({ openPhone }) => {
    const group = await createTestGroup();
    const { link } = await createTestSession(group, {
      startsInMs: 30 * MINUTE_MS,
      rsvps: { in: [group.admin] },
    });
    const phone = await openPhone({ user: group.admin, link });
    await dropNextResponse(phone, 'sendOnMyWay');
    await phone.tapButton('On my way');
    await phone.tapButton('Let the group know');

    await phone.tapButton('Retry');

    await expect(phone.getToast("The group knows you're on your way.")).toBeVisible();
  });

  test('Remind', async ({ openPhone }) => {
    const { phone } = await openSessionWithoutRsvps(openPhone);
    await dropResponseAfter(phone, 'sendRsvpReminder', phone.page.getByText(/Reminded just now/));
    await phone.tapButton('Remind them');

    await phone.tapButton('Retry');

    await expect(phone.getToast('Reminded 1 member')).toBeVisible();
  });

  test('Cancel session', async ({ openPhone }) => {
    const { phone } = await openSessionWithoutRsvps(openPhone);
    await dropResponseAfter(phone, 'cancelSession', phone.page.getByText(/cancelled/i));
    await chooseSessionOption(phone, 'Cancel session');
    await phone.tapDialogButton('Cancel this session?', 'Cancel session');

    await phone.tapButton('Retry');

    await expect(phone.getToast('The group is being told.')).toBeVisible();
  });

  test('Remove member', async ({ openPhone }) => {
    const group = await createTestGroup({ memberNames: ['Ben Okafor'] });
    const phone = await openPhone({ user: group.admin, link: buildMembersDeepLink(group.id) });
    await dropResponseAfter(phone, 'removeMember', phone.page.getByText(/\b1 member\b/));
    await phone.tapButton(/Ben Okafor/);
    await phone.tapButton('Remove from group');
    await phone.tapButton('Remove member');

    await phone.tapButton('Retry');

    await expect(phone.getToast('Ben Okafor was removed.')).toBeVisible();
  });
});

test.describe('when Firestore writes fail', () => {
  const WRITE_URL_PATTERN = /documents:commit/;

  async function blockWrites(phone) {
    phone.allowConsoleMessage(/net::ERR_CONNECTION_RESET|RPC 'Commit'/);
    await phone.page.route(WRITE_URL_PATTERN, route => route.abort('connectionreset'));
  }

  test('"I agree" stays on Terms and reports the failure', async ({ openPhone }) => {
    const phone = await openPhone({ user: await createTestUser('', { termsVersionAccepted: 0 }) });
    await blockWrites(phone);

    await phone.tapButton('I agree');

    await expect(phone.getToast("Couldn't reach Courtfolk")).toBeVisible();
    await expect(phone.getHeading('Terms of use')).toBeVisible();
  });

  test('a discarded name is not saved with a later write', async ({ openPhone }) => {
    const user = await createTestUser('Maya Chen');
    const phone = await openPhone({ user });
    await blockWrites(phone);
    await phone.tapTab('Settings');
    await phone.tapButton(/^Edit profile/);
    await phone.fillField('Display name', 'Discarded');
    await phone.tapButton('Save changes');
    await expect(phone.getToast("Couldn't reach Courtfolk")).toBeVisible();
    await phone.tapButton('Close');
    await phone.tapButton('Discard');

    await phone.page.unroute(WRITE_URL_PATTERN);
    await phone.page.getByRole('switch', { name: 'Reminders' }).click();

    await expect
      .poll(async () => (await firestore.doc(`users/${user.id}`).get()).data())
      .toMatchObject({ displayName: 'Maya Chen', notificationSettings: { reminders: false } });
  });
});

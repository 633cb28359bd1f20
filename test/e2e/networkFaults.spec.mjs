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
} from '../support/e2e/testData.mjs';
import { fillGroupForm } from '../support/e2e/userFlows.mjs';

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

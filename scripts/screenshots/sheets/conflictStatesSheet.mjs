import { buildMembersDeepLink } from '../../../functions/domain/index.js';
import {
  backend,
  createTestGroup,
  createTestInvite,
  createTestSession,
  createTestVenue,
} from '../../../test/support/e2e/testData.mjs';
import { allowRejectedCallable, disconnectNetwork } from '../faultSteps.mjs';
import { addJoinRequests } from '../fixtures.mjs';
import { launchApp, tapButton, waitForText } from '../steps.mjs';

async function createUnansweredSessionFixture() {
  const group = await createTestGroup();
  const session = await createTestSession(group);
  return { user: group.admin, link: session.link, group, session };
}

async function moveSession(phone, { group, session }) {
  const venueId = await createTestVenue(group, { name: 'Oak Park' });
  await backend.callFunction('updateSession', group.admin.id, { sessionId: session.id, venueId });
}

/** An admin with an invite code and three requests, of which the last is from a removed member. */
async function createJoinRequestsFixture() {
  const group = await createTestGroup({ memberNames: ['Ben Okafor'] });
  const { id: groupId, admin, members } = group;
  await addJoinRequests(group, ['Noor Aziz', 'Sam Whitaker']);
  await backend.callFunction('removeMember', admin.id, { groupId, userId: members[0].id });
  const code = await createTestInvite(group);
  await backend.callFunction('redeemInvite', members[0].id, { code });
  return { user: admin, link: buildMembersDeepLink(groupId), code };
}

function revokeInvite(phone, { user, code }) {
  return backend.callFunction('revokeInvite', user.id, { code });
}

export const CONFLICT_STATES_SHEET = {
  name: 'states-conflicts',
  flows: [
    {
      createFixture: createUnansweredSessionFixture,
      scenes: [
        {
          name: 'Session changed',
          steps: [
            launchApp(),
            waitForText('Proposed by'),
            allowRejectedCallable(),
            disconnectNetwork(),
            tapButton("I'm In"),
            moveSession,
            phone => phone.reconnectNetwork(),
            waitForText('Can you make it?', 'Oak Park'),
          ],
        },
        { name: 'Session changed, Groups', steps: [tapButton('Back'), waitForText('Answer again')] },
      ],
    },
    {
      createFixture: createJoinRequestsFixture,
      scenes: [
        {
          name: 'Answered requests',
          steps: [
            launchApp(),
            tapButton('Approve Noor Aziz'),
            waitForText('Approved'),
            tapButton('Decline Sam Whitaker'),
            waitForText('Declined', 'Removed earlier'),
          ],
        },
        {
          name: 'Code revoked while open',
          steps: [
            tapButton('Invite players'),
            waitForText('Copy code'),
            revokeInvite,
            waitForText('This code was revoked'),
          ],
        },
      ],
    },
  ],
};

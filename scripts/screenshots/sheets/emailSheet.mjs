import { waitForEmail } from '../../../test/support/e2e/deliveries.mjs';
import {
  backend,
  createTestGroup,
  createTestSession,
  createTestVenue,
  fireSessionTimer,
  waitForEmptyOutbox,
} from '../../../test/support/e2e/testData.mjs';
import { addJoinRequests } from '../fixtures.mjs';
import { buildWebScene, createEmailFixture, openEmail } from '../webScenes.mjs';

/** Waits for each delivery, because a notification that a later change makes untrue is dropped. */
async function callAsAdmin({ group }, functionName, request) {
  await backend.callFunction(functionName, group.admin.id, request);
  await waitForEmptyOutbox(group.id);
}

/** Takes a full session from its proposal to the deletion of its group. */
async function createSessionLifecycleFixture() {
  const fixture = await createEmailFixture({ capacity: 4 });
  const {
    group,
    member,
    session: { id: sessionId },
  } = fixture;
  await backend.callFunction('requestSignInCode', member.id, { email: member.email });
  await callAsAdmin(fixture, 'sendRsvpReminder', { sessionId });
  await backend.setRsvps({ sessionId, status: 'in', userIds: [member.id] });
  await fireSessionTimer(sessionId, 'remindAt');
  await waitForEmptyOutbox(group.id);
  await callAsAdmin(fixture, 'setRsvp', { sessionId, status: 'out' });
  const venueId = await createTestVenue(group, { name: 'Oak Park', address: '4 Park Road' });
  await callAsAdmin(fixture, 'updateSession', { sessionId, venueId });
  await callAsAdmin(fixture, 'cancelSession', { sessionId, cancelReason: 'Courts are wet' });
  return { ...fixture, player: group.members[1] };
}

/** Takes a group with a weekly series from a join request to its deletion. */
async function createGroupLifecycleFixture() {
  const group = await createTestGroup({ name: 'Tuesday Smash', sport: 'squash' });
  const [member] = await addJoinRequests(group, ['Noor Aziz']);
  await waitForEmail(group.admin, /asked to join/);
  await createTestSession(group, { weekCount: 3 });
  await callAsAdmin({ group }, 'approveMember', { groupId: group.id, userId: member.id });
  await createTestSession(group, { weekCount: 4, rsvps: { in: [member] } });
  await callAsAdmin({ group }, 'deleteGroup', { groupId: group.id });
  return { member, admin: group.admin };
}

/** The email that confirms leaving a group is in the sheet `pages-unsubscribe`. */
export const EMAIL_SHEET = {
  name: 'emails',
  flows: [
    {
      createFixture: createSessionLifecycleFixture,
      scenes: [
        buildWebScene('Sign-in code', openEmail(/sign-in code/)),
        buildWebScene('Invitation to join', openEmail(/invited you/, 'invitee')),
        buildWebScene('New session', openEmail(/^New session/)),
        buildWebScene('Are you in?', openEmail(/^Are you in/)),
        buildWebScene('Reminder', openEmail(/^Reminder/, 'player')),
        buildWebScene('Reminder, waitlisted', openEmail(/^Reminder/)),
        buildWebScene('Spot opened up', openEmail(/^A spot opened/)),
        buildWebScene('Changed', openEmail(/^Changed/)),
        buildWebScene('Cancelled', openEmail(/^Cancelled/)),
      ],
    },
    {
      createFixture: createGroupLifecycleFixture,
      scenes: [
        buildWebScene('Join request', openEmail(/asked to join/, 'admin')),
        buildWebScene('Approved', openEmail(/approved/)),
        buildWebScene('New series', openEmail(/^New session/)),
        buildWebScene('Group deleted', openEmail(/deleted the group/)),
      ],
    },
  ],
};

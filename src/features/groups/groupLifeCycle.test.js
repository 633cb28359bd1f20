import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildGroup,
  buildMembership,
  buildNetworkError,
  buildNotification,
  buildRoster,
  CACHE_WRITE_DELAY_MS,
  enterText,
  getHeading,
  getRequests,
  getTexts,
  GROUP_LINK,
  LAUNCH_TIME,
  launchApp,
  navigateBack,
  pressButton,
  pressButtons,
  pressControl,
  queryButton,
  SESSION_LINK,
} from '../../../test/support/app';

const REMOVED_MEMBERSHIP_FIELDS = { status: 'removed', removalReason: 'removed' };

function launchAsMember(link = GROUP_LINK) {
  const memberships = buildRoster({ adminIds: ['ben'] });
  return launchApp({ link, documents: { memberships, notifications: [buildNotification()] } });
}

async function openEditGroup() {
  const app = await launchApp({ link: GROUP_LINK });
  await pressButtons('Group options', 'Edit group');
  return app;
}

describe('editing', () => {
  test('sends only the changed field', async () => {
    const { api } = await openEditGroup();

    await enterText('Description (optional)', 'All levels.');
    await pressButton('Save changes');

    expect(getRequests(api.updateGroup)).toEqual([{ groupId: 'group1', description: 'All levels.' }]);
  });

  test('sends the guest allowance', async () => {
    const { api } = await openEditGroup();

    await pressControl('radio', '2');
    await pressButton('Save changes');

    expect(getRequests(api.updateGroup)).toEqual([{ groupId: 'group1', maxGuestsPerMember: 2 }]);
  });

  test('changes the time zone through a search by city', async () => {
    const { api } = await openEditGroup();
    await pressButton('Time zone: New York time');
    await enterText('Search by city or country', 'osaka');

    await pressControl('radio', 'Tokyo time');
    await pressButton('Save changes');

    expect(getRequests(api.updateGroup)).toEqual([{ groupId: 'group1', timeZone: 'Asia/Tokyo' }]);
  });

  test("shows an admin's edit on a member's open screen", async () => {
    const app = await launchAsMember();

    await app.updateDocument('groups', 'group1', { name: 'Friday Smash', description: 'All levels.' });

    expect(getHeading('Friday Smash')).toBeOnTheScreen();
    expect(screen.getByText('All levels.')).toBeOnTheScreen();
  });

  test('offers a member neither Edit nor Delete', async () => {
    await launchAsMember();

    await pressButton('Group options');

    expect(getTexts(/^\w+ group$/)).toEqual(['Leave group']);
  });
});

describe('leaving', () => {
  test('sends the request only after confirmation', async () => {
    const { api } = await launchAsMember();
    await pressButtons('Group options', 'Leave group');
    expect(api.leaveGroup).not.toHaveBeenCalled();

    await pressButton('Leave group');

    expect(getRequests(api.leaveGroup)).toEqual([{ groupId: 'group1' }]);
  });

  test('is available to an admin while another admin remains', async () => {
    await launchApp({
      link: GROUP_LINK,
      documents: { memberships: buildRoster({ adminIds: ['maya', 'ben'] }) },
    });

    await pressButtons('Group options', 'Leave group');

    expect(getHeading('Leave this group?')).toBeOnTheScreen();
  });

  test('is blocked for the last admin', async () => {
    await launchApp({ link: GROUP_LINK });

    await pressButtons('Group options', 'Leave group');

    expect(getHeading("You're the only admin")).toBeOnTheScreen();
  });

  test('lets the last admin promote a member from the dialog', async () => {
    const { api } = await launchApp({ link: GROUP_LINK });
    await pressButtons('Group options', 'Leave group');

    await pressButtons('Choose an admin', 'Ben Okafor', 'Make admin');

    expect(getRequests(api.setMemberRole)).toEqual([{ groupId: 'group1', userId: 'ben', role: 'admin' }]);
  });

  test('offers the only member deletion instead', async () => {
    await launchApp({
      link: GROUP_LINK,
      documents: {
        groups: [buildGroup({ memberCount: 1 })],
        memberships: [buildMembership({ role: 'admin' })],
      },
    });

    await pressButtons('Group options', 'Leave group', 'Delete group');

    expect(getHeading('Delete this group?')).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  test('sends the request only after confirmation', async () => {
    const { api } = await launchApp({ link: GROUP_LINK });
    await pressButtons('Group options', 'Delete group');
    expect(api.deleteGroup).not.toHaveBeenCalled();

    await pressButton('Delete group');

    expect(getRequests(api.deleteGroup)).toEqual([{ groupId: 'group1' }]);
  });

  test('"Keep it" after a failure removes Retry', async () => {
    const { api } = await launchApp({ link: GROUP_LINK });
    api.deleteGroup.mockRejectedValueOnce(buildNetworkError());
    await pressButtons('Group options', 'Delete group', 'Delete group');
    expect(queryButton('Retry')).toBeOnTheScreen();

    await pressButton('Keep it');

    expect(queryButton('Retry')).not.toBeOnTheScreen();
  });

  test('back navigation closes only the dialog', async () => {
    await launchApp({ link: GROUP_LINK });
    await pressButtons('Group options', 'Delete group');

    await navigateBack('Keep it');

    expect(getHeading('Tuesday Smash')).toBeOnTheScreen();
  });

  test('shows a member the deletion notice', async () => {
    const app = await launchAsMember();

    await app.updateDocument('groups', 'group1', { deletedAt: LAUNCH_TIME });

    expect(screen.getByText('Tuesday Smash was deleted.')).toBeOnTheScreen();
  });

  test("closes a member's open screen", async () => {
    const app = await launchAsMember();

    await app.updateDocument('groups', 'group1', { deletedAt: LAUNCH_TIME });

    expect(getHeading('No groups yet')).toBeOnTheScreen();
  });
});

describe('removal', () => {
  test('shows the removal notice', async () => {
    const app = await launchAsMember();
    await pressButton('Thu, 6:30 PM');

    await app.updateDocument('memberships', 'group1_maya', REMOVED_MEMBERSHIP_FIELDS);

    expect(screen.getByText('An admin removed you from Tuesday Smash.')).toBeOnTheScreen();
  });

  test('closes every screen of the group', async () => {
    const app = await launchAsMember();
    await pressButton('Thu, 6:30 PM');

    await app.updateDocument('memberships', 'group1_maya', REMOVED_MEMBERSHIP_FIELDS);

    expect(getHeading('No groups yet')).toBeOnTheScreen();
  });

  test('closes an edited form without the discard prompt', async () => {
    const app = await launchAsMember();
    await pressButton('Propose a session');
    await enterText('Note (optional)', 'Court 2');

    await app.updateDocument('memberships', 'group1_maya', REMOVED_MEMBERSHIP_FIELDS);

    expect(getHeading('No groups yet')).toBeOnTheScreen();
  });

  test('purges the group, its sessions, members, venues and notifications from storage', async () => {
    const app = await launchAsMember();
    await advanceTime(CACHE_WRITE_DELAY_MS);
    expect(app.storage.getStoredText()).toContain('Ben Okafor');

    await app.updateDocument('memberships', 'group1_maya', REMOVED_MEMBERSHIP_FIELDS);
    await advanceTime(CACHE_WRITE_DELAY_MS);

    expect(app.storage.getStoredText()).not.toMatch(/group1|Tuesday Smash|Ben Okafor|Harbour Club/);
  });

  test("makes the group's links unavailable", async () => {
    const app = await launchAsMember(null);
    await app.updateDocument('memberships', 'group1_maya', REMOVED_MEMBERSHIP_FIELDS);

    await app.openLink(SESSION_LINK);

    expect(getHeading('No longer available')).toBeOnTheScreen();
  });

  test('its notice can be dismissed', async () => {
    const app = await launchAsMember(null);
    await app.updateDocument('memberships', 'group1_maya', REMOVED_MEMBERSHIP_FIELDS);

    await pressButton('Dismiss');

    expect(getTexts(/Tuesday Smash/)).toEqual([]);
  });
});

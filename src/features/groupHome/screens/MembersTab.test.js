import { screen } from '@testing-library/react-native';

import {
  buildList,
  buildMembership,
  buildRejection,
  buildRoster,
  enterText,
  getButton,
  getRequests,
  getTexts,
  launchApp,
  MEMBERS_LINK,
  pressButton,
  pressButtons,
  queryButton,
} from '../../../../test/support/app';

const NOOR_REQUEST = buildMembership({ userId: 'noor', status: 'pending' });
const ZOE_REQUEST = buildMembership({ userId: 'zoe', displayName: 'Zoë Åberg', status: 'pending' });

function openMembers({ adminIds, otherMemberships = [] } = {}) {
  const memberships = [...buildRoster({ adminIds }), ...otherMemberships];
  return launchApp({ link: MEMBERS_LINK, documents: { memberships, sessions: [] } });
}

function buildMemberships(memberCount) {
  return buildList(memberCount, number =>
    buildMembership({ userId: `user${number}`, displayName: `Player ${number}` }),
  );
}

describe('requests', () => {
  test('are counted on the tab as they arrive', async () => {
    const app = await openMembers({ otherMemberships: [NOOR_REQUEST] });

    await app.addDocument('memberships', ZOE_REQUEST);

    expect(screen.getByRole('tab', { name: 'Members, 2 requests' })).toBeOnTheScreen();
  });

  test.each([
    ['Approve', 'approveMember'],
    ['Decline', 'declineMember'],
  ])('%s calls %s', async (label, callableName) => {
    const { api } = await openMembers({ otherMemberships: [NOOR_REQUEST] });

    await pressButton(`${label} Noor Aziz`);

    expect(getRequests(api[callableName])).toEqual([{ groupId: 'group1', userId: 'noor' }]);
  });

  test('"Approve all" excludes a request that arrives while its dialog is open', async () => {
    const app = await openMembers({ otherMemberships: [NOOR_REQUEST, ZOE_REQUEST] });
    app.api.approveMembers.mockResolvedValue({ approvedCount: 2 });
    await pressButton('Approve all');
    await app.addDocument(
      'memberships',
      buildMembership({ userId: 'sam', displayName: 'Sam', status: 'pending' }),
    );

    await pressButton('Approve all');

    expect(getRequests(app.api.approveMembers)).toEqual([{ groupId: 'group1', userIds: ['noor', 'zoe'] }]);
  });

  test('an approval over the member limit shows the limit error', async () => {
    const { api } = await openMembers({ otherMemberships: [NOOR_REQUEST] });
    api.approveMember.mockRejectedValueOnce(buildRejection('member-limit'));

    await pressButton('Approve Noor Aziz');

    expect(screen.getByText('A group can have up to 1,000 members.')).toBeOnTheScreen();
  });

  test('are hidden when the admin is demoted', async () => {
    const app = await openMembers({ adminIds: ['maya', 'ben'], otherMemberships: [NOOR_REQUEST] });
    expect(screen.getByText('Noor Aziz')).toBeOnTheScreen();

    await app.updateDocument('memberships', 'group1_maya', { role: 'member' });

    expect(screen.queryByText('Noor Aziz')).not.toBeOnTheScreen();
  });
});

describe('roster', () => {
  test('lists the user, then admins, then members by name', async () => {
    await openMembers({ adminIds: ['priya'] });

    expect(getTexts(/Chen|Okafor|Nair|Haddad/)).toEqual([
      'Maya Chen (you)',
      'Priya Nair',
      'Ben Okafor',
      'Omar Haddad',
    ]);
  });

  test('shows a member no join requests or invite codes', async () => {
    await openMembers({ adminIds: ['ben'], otherMemberships: [NOOR_REQUEST] });

    expect(getTexts(/Noor Aziz|Invite codes|Priya Nair/)).toEqual(['Priya Nair']);
  });

  test('shows a member no admin buttons', async () => {
    await openMembers({ adminIds: ['ben'], otherMemberships: [NOOR_REQUEST] });

    expect(screen.getByText('Priya Nair')).toBeOnTheScreen();
    expect(queryButton(/Priya Nair|Invite players/)).not.toBeOnTheScreen();
  });

  test('shows "Propose a session"', async () => {
    await openMembers();

    expect(getButton('Propose a session')).toBeOnTheScreen();
  });

  test('searches 1,000 members, ignoring case and accents', async () => {
    await openMembers({ otherMemberships: [...buildMemberships(995), { ...ZOE_REQUEST, status: 'active' }] });

    await enterText('Search members', 'ABERG zoe');

    expect(getTexts(/Player \d|Zoë|Chen/)).toEqual(['Zoë Åberg']);
  });

  test('"Show all" clears a search without matches', async () => {
    await openMembers({ otherMemberships: buildMemberships(2) });
    await enterText('Search members', 'xyz');

    await pressButton('Show all');

    expect(screen.getByText('Ben Okafor')).toBeOnTheScreen();
  });

  test.each([
    ['Make admin', ['maya'], 'admin'],
    ['Remove admin role', ['maya', 'ben'], 'member'],
  ])('"%s" sets the role after confirmation', async (label, adminIds, expectedRole) => {
    const { api } = await openMembers({ adminIds });

    await pressButtons('Ben Okafor', label, label);

    expect(getRequests(api.setMemberRole)).toEqual([
      { groupId: 'group1', userId: 'ben', role: expectedRole },
    ]);
  });

  test('removes a member after confirmation', async () => {
    const { api } = await openMembers();

    await pressButtons('Ben Okafor', 'Remove from group', 'Remove member');

    expect(getRequests(api.removeMember)).toEqual([{ groupId: 'group1', userId: 'ben' }]);
  });
});

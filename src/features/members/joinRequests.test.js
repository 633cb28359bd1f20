import { screen } from '@testing-library/react-native';

import {
  buildList,
  buildMembership,
  buildRoster,
  deferNextResponse,
  getButton,
  getHeading,
  getRequests,
  getTexts,
  LAUNCH_TIME,
  launchApp,
  MEMBERS_LINK,
  pressButton,
  pressButtons,
  pressControl,
  queryButton,
} from '../../../test/support/app';

const ROW_PATTERN = /^(Player \d+|Approved|Declined|No longer waiting|Removed earlier)$/;

function buildRequest(number, fields) {
  return buildMembership({
    userId: `user${number}`,
    displayName: `Player ${number}`,
    status: 'pending',
    ...fields,
  });
}

function openRequests(requests = buildList(2, buildRequest), link = MEMBERS_LINK) {
  return launchApp({ link, documents: { memberships: [...buildRoster(), ...requests], sessions: [] } });
}

describe('an answered row', () => {
  test('keeps its index and shows a decline', async () => {
    const app = await openRequests();

    await pressButton('Decline Player 1');
    await app.deleteDocument('memberships', 'group1_user1');

    expect(getTexts(ROW_PATTERN)).toEqual(['Player 1', 'Declined', 'Player 2']);
  });

  test('keeps its index and shows an approval', async () => {
    const app = await openRequests();

    await pressButton('Approve Player 1');
    await app.updateDocument('memberships', 'group1_user1', { status: 'active' });

    // The last text is the new member's row in the roster.
    expect(getTexts(ROW_PATTERN)).toEqual(['Player 1', 'Approved', 'Player 2', 'Player 1']);
  });

  test('has no buttons between the response and the snapshot', async () => {
    await openRequests();

    await pressButton('Approve Player 1');

    expect(queryButton(/Player 1/)).not.toBeOnTheScreen();
  });

  test('shows no outcome between the snapshot and the response', async () => {
    const app = await openRequests();
    deferNextResponse(app.api.declineMember);
    await pressButton('Decline Player 1');

    await app.deleteDocument('memberships', 'group1_user1');

    expect(getTexts(ROW_PATTERN)).toEqual(['Player 1', 'Player 2']);
  });

  test('keeps its index when another user closes the request', async () => {
    const app = await openRequests();

    await app.deleteDocument('memberships', 'group1_user1');

    expect(getTexts(ROW_PATTERN)).toEqual(['Player 1', 'No longer waiting', 'Player 2']);
  });

  test('is removed when the tab loses focus', async () => {
    const app = await openRequests();
    await app.deleteDocument('memberships', 'group1_user1');

    await pressControl('tab', 'Venues');
    await pressControl('tab', /^Members/);

    expect(getTexts(ROW_PATTERN)).toEqual(['Player 2']);
  });

  test("does not apply to the same user's next request", async () => {
    const app = await openRequests();
    await pressButton('Decline Player 1');
    await app.deleteDocument('memberships', 'group1_user1');

    await app.addDocument('memberships', buildRequest(1, { requestedAt: LAUNCH_TIME }));

    expect(getButton('Approve Player 1')).toBeEnabled();
  });
});

test.each([
  ['Approve', 'Player 1 is in the group.'],
  ['Decline', "You declined Player 1's request."],
])('the toast of %s names the requester', async (label, expectedMessage) => {
  await openRequests();

  await pressButton(`${label} Player 1`);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test.each([
  [2, '2 requests approved.'],
  [1, '1 of 2 requests approved. The rest were already answered or withdrawn.'],
  [0, 'Those requests were already answered or withdrawn.'],
])('"Approve all" reports an approvedCount of %i', async (approvedCount, expectedMessage) => {
  const { api } = await openRequests();
  api.approveMembers.mockResolvedValue({ approvedCount });

  await pressButtons('Approve all', 'Approve all');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

describe('a request with wasRemoved', () => {
  const requests = [buildRequest(1), buildRequest(2, { wasRemoved: true }), buildRequest(3)];

  test('is marked in its row', async () => {
    await openRequests(requests);

    expect(getTexts(ROW_PATTERN)).toEqual(['Player 1', 'Player 2', 'Removed earlier', 'Player 3']);
  });

  test('is excluded from the count of "Approve all"', async () => {
    await openRequests(requests);

    await pressButton('Approve all');

    expect(getHeading('Approve 2 requests?')).toBeOnTheScreen();
    expect(screen.getByText(/This leaves out 1 player removed earlier/)).toBeOnTheScreen();
  });

  test('is excluded from the userIds of "Approve all"', async () => {
    const { api } = await openRequests(requests);
    api.approveMembers.mockResolvedValue({ approvedCount: 2 });

    await pressButtons('Approve all', 'Approve all');

    expect(getRequests(api.approveMembers)).toEqual([{ groupId: 'group1', userIds: ['user1', 'user3'] }]);
  });
});

describe('more requests than the listener loads', () => {
  const requests = buildList(201, buildRequest);

  test('are counted as "200+" on Members, without "Approve all"', async () => {
    await openRequests(requests);

    expect(getTexts(/^Requests|^Approve \w/)).toEqual(['Requests · 200+', 'Approve these 200']);
  });

  test('are counted as "200+" on the Members tab', async () => {
    await openRequests(requests);

    expect(screen.getByRole('tab', { name: 'Members, 200+ requests' })).toHaveTextContent(/200\+$/);
  });

  test('are counted as "200+" on Groups', async () => {
    await openRequests(requests, null);

    expect(screen.getByText('200+ requests')).toBeOnTheScreen();
  });
});

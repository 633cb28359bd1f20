import { screen } from '@testing-library/react-native';

import {
  buildGroup,
  buildNetworkError,
  buildRoster,
  enterText,
  getButton,
  getHeading,
  getRequests,
  launchOnSession,
  pressButton,
  pressButtons,
  queryButton,
} from '../../../test/support/app';

const OWN_GUEST = { id: 'guest1', name: 'Alex Kim', hostUserId: 'maya' };
const BEN_GUEST = { id: 'guest2', name: 'Jo Silva', hostUserId: 'ben' };

function launchAsMember(sessionFields, maxGuestsPerMember = 1) {
  return launchOnSession(
    { confirmedUserIds: ['maya', 'ben'], ...sessionFields },
    { memberships: buildRoster({ adminIds: ['omar'] }), groups: [buildGroup({ maxGuestsPerMember })] },
  );
}

async function submitGuest(name) {
  await enterText("Guest's name", name);
  await pressButton('Add guest');
}

describe('the line-up', () => {
  test('counts and marks a confirmed guest', async () => {
    await launchAsMember({ confirmedGuests: [BEN_GUEST] });

    expect(getHeading('In · 3')).toBeOnTheScreen();
    expect(getButton('Jo Silva, Guest of Ben Okafor')).toBeOnTheScreen();
  });

  test('counts a waitlisted guest', async () => {
    await launchAsMember({ capacity: 2, waitlistedGuests: [BEN_GUEST] });

    expect(screen.getByText('1 on waitlist')).toBeOnTheScreen();
    expect(getHeading('Waitlist · 1')).toBeOnTheScreen();
  });

  test('is shared with its guests', async () => {
    const { shareService } = await launchAsMember({
      capacity: 3,
      confirmedGuests: [BEN_GUEST],
      waitlistedGuests: [OWN_GUEST],
    });

    await pressButtons('Session options', 'Share the line-up');

    expect(shareService.shareText).toHaveBeenCalledWith(
      expect.stringContaining('3. Jo Silva (guest)\n\nWaitlist: Alex Kim (guest)'),
    );
  });
});

describe('adding', () => {
  test('sends the normalized name with the member as host', async () => {
    const { api } = await launchAsMember();
    api.addGuest.mockResolvedValue({ guestId: 'guest1', waitlisted: false });
    await pressButton('Bring a guest');

    await submitGuest('  Alex   Kim ');

    expect(getRequests(api.addGuest)).toMatchObject([
      { sessionId: 'session1', name: 'Alex Kim', hostUserId: 'maya' },
    ]);
  });

  test.each([
    [['Add a guest'], null],
    [['Ben Okafor', 'Add a guest for Ben'], 'ben'],
  ])('an organiser who presses %j sends hostUserId %s', async (buttonNames, hostUserId) => {
    const { api } = await launchOnSession({ confirmedUserIds: ['ben'] });
    api.addGuest.mockResolvedValue({ guestId: 'guest1', waitlisted: false });
    await pressButtons(...buttonNames);

    await submitGuest('Alex');

    expect(getRequests(api.addGuest)).toMatchObject([{ hostUserId }]);
  });

  test('retains the requestId after a lost response', async () => {
    const { api } = await launchAsMember();
    api.addGuest.mockRejectedValue(buildNetworkError());
    await pressButton('Bring a guest');
    await submitGuest('Alex');

    await submitGuest('Alex Kim');

    const [firstRequest, secondRequest] = getRequests(api.addGuest);
    expect(secondRequest.requestId).toBe(firstRequest.requestId);
  });

  test.each([
    ['the allowance is 0', {}, 0],
    ['the allowance is used', { confirmedGuests: [OWN_GUEST] }, 1],
    ['the member is not In', { confirmedUserIds: ['ben'] }, 1],
  ])('is not offered when %s', async (description, sessionFields, maxGuestsPerMember) => {
    await launchAsMember(sessionFields, maxGuestsPerMember);

    expect(queryButton('Bring a guest')).not.toBeOnTheScreen();
  });
});

describe('removing', () => {
  test('sends the guestId', async () => {
    const { api } = await launchAsMember({ confirmedGuests: [OWN_GUEST] });

    await pressButtons('Alex Kim, Your guest', 'Remove guest');

    expect(getRequests(api.removeGuest)).toEqual([{ sessionId: 'session1', guestId: 'guest1' }]);
  });

  test("is not offered for another member's guest", async () => {
    await launchAsMember({ confirmedGuests: [BEN_GUEST] });

    await pressButton(/^Jo Silva/);

    expect(queryButton('Remove guest')).not.toBeOnTheScreen();
  });
});

describe('answering Out', () => {
  test('warns a host that their guest is removed too', async () => {
    await launchAsMember({ confirmedGuests: [OWN_GUEST] });

    await pressButton('Out');

    expect(screen.getByText(/Your guest Alex Kim will be taken off too\./)).toBeOnTheScreen();
  });

  test('requires confirmation while a guest is waitlisted', async () => {
    await launchAsMember({ capacity: 2, waitlistedGuests: [BEN_GUEST] });

    await pressButton('Out');

    expect(screen.getByText('Give up your spot?')).toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';

import {
  buildGroup,
  buildRoster,
  buildSession,
  buildVenue,
  enterText,
  getButton,
  getHeading,
  getRequests,
  getTexts,
  GROUP_LINK,
  launchApp,
  pressButton,
  pressButtons,
  pressControl,
  queryButton,
} from '../../../test/support/app';

const MENU_LABEL = 'Options for Harbour Club';

async function openVenues(documents) {
  const app = await launchApp({ link: GROUP_LINK, documents: { sessions: [], ...documents } });
  await pressControl('tab', 'Venues');
  return app;
}

describe('list', () => {
  test("shows a venue's name, address, notes and upcoming sessions", async () => {
    await openVenues({ venues: [buildVenue({ notes: 'Courts 3 and 4' })], sessions: [buildSession()] });

    expect(getTexts(/Harbour|Quay|Courts|upcoming/)).toEqual([
      'Harbour Club',
      '12 Quay Street',
      'Courts 3 and 4',
      '1 upcoming session',
    ]);
  });

  test('shows a member the empty state when the group has no venues', async () => {
    await openVenues({ venues: [], memberships: buildRoster({ adminIds: ['ben'] }) });

    expect(getHeading('No venues yet')).toBeOnTheScreen();
  });

  test('Directions opens the maps app at the address', async () => {
    const { linkService } = await openVenues();

    await pressButton('Directions to Harbour Club');

    expect(linkService.openMaps).toHaveBeenCalledWith('12 Quay Street');
  });

  test('Directions shows an error when openMaps rejects', async () => {
    const { linkService } = await openVenues();
    linkService.openMaps.mockRejectedValueOnce(new Error('No activity handles geo:'));

    await pressButton('Directions to Harbour Club');

    expect(screen.getByText("Couldn't open a maps app on this phone.")).toBeOnTheScreen();
  });
});

describe('form', () => {
  test.each([
    ['squash', 'Court notes (optional)'],
    ['tableTennis', 'Table notes (optional)'],
  ])('in a %s group, has the field "%s"', async (sport, expectedLabel) => {
    await openVenues({ groups: [buildGroup({ sport })] });

    await pressButton('Add venue');

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test('a member adds the first venue from the empty state', async () => {
    const { api } = await openVenues({ venues: [], memberships: buildRoster({ adminIds: ['ben'] }) });
    await pressButton('Add venue');

    await enterText('Venue name', ' Park Hall ');
    await pressButton('Save venue');

    expect(getRequests(api.createVenue)).toEqual([
      { requestId: expect.any(String), groupId: 'group1', name: 'Park Hall', address: '', notes: '' },
    ]);
  });

  test('requires a name', async () => {
    await openVenues();
    await pressButton('Add venue');

    await enterText('Address (optional)', '1 Park Road');

    expect(getButton('Save venue')).toBeDisabled();
  });

  test('an edit sends only the changed field', async () => {
    const { api } = await openVenues();
    await pressButtons(MENU_LABEL, 'Edit venue');

    await enterText('Address (optional)', '');
    await pressButton('Save venue');

    expect(getRequests(api.updateVenue)).toEqual([{ venueId: 'venue1', address: '' }]);
  });
});

describe('permissions of a member', () => {
  const memberships = buildRoster({ adminIds: ['ben'] });

  test("has no actions on another member's venue", async () => {
    await openVenues({ memberships });

    expect(screen.getByText('Harbour Club')).toBeOnTheScreen();
    expect(queryButton(MENU_LABEL)).not.toBeOnTheScreen();
  });

  test('can edit their own venue, but not delete it', async () => {
    await openVenues({ memberships, venues: [buildVenue({ createdBy: 'maya' })] });

    await pressButton(MENU_LABEL);

    expect(getTexts(/^\w+ venue$/)).toEqual(['Edit venue']);
  });
});

describe('deletion', () => {
  test.each([
    ['an upcoming session', '2027-01-14T18:30'],
    ['a session in progress', '2027-01-12T11:30'],
  ])('is blocked by %s', async (description, localStartDateTime) => {
    await openVenues({ sessions: [buildSession({ localStartDateTime })] });

    await pressButtons(MENU_LABEL, 'Delete venue');

    expect(screen.getByText(/^This venue has 1 upcoming session\./)).toBeOnTheScreen();
    expect(queryButton('Delete venue')).not.toBeOnTheScreen();
  });

  test('is not blocked by a cancelled session', async () => {
    const { api } = await openVenues({ sessions: [buildSession({ status: 'cancelled' })] });

    await pressButtons(MENU_LABEL, 'Delete venue', 'Delete venue');

    expect(getRequests(api.deleteVenue)).toEqual([{ venueId: 'venue1' }]);
  });
});

import { screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import {
  advanceTime,
  buildGroup,
  buildList,
  buildMembership,
  buildNetworkError,
  buildRoster,
  buildSession,
  getButton,
  getHeading,
  getRequests,
  getTexts,
  launchOnSession,
  pressButton,
  queryButton,
} from '../../../../test/support/app';
import { buildRsvp } from '../../../../test/support/documentBuilders.mjs';

const OPEN_SPOT_LABEL = 'Take an open spot';

function setFontScale(fontScale) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
}

function countOpenSpots(container = screen) {
  return container.queryAllByText('Open', { includeHiddenElements: true }).length;
}

beforeEach(() => setFontScale(1));

describe('courts', () => {
  test.each([
    ['tennis', 2, [2], 2],
    ['tennis', 3, [2], 3],
    ['badminton', 6, [4], 6],
    ['pickleball', 12, [4, 4, 4], 12],
    ['tableTennis', 24, [4, 4, 4, 4, 4, 4], 24],
    ['squash', 5, [2, 2], 5],
    ['tennis', 25, [], 0],
    ['tennis', null, [], 0],
  ])(
    '%s with capacity %s has courts of %j and %i spots in total',
    async (sport, capacity, expectedSizes, expectedSpotCount) => {
      await launchOnSession({ capacity }, { groups: [buildGroup({ sport })] });

      expect(screen.queryAllByTestId('court').map(court => countOpenSpots(within(court)))).toEqual(
        expectedSizes,
      );
      expect(countOpenSpots()).toBe(expectedSpotCount);
    },
  );

  test('are replaced by a grid at a large text size', async () => {
    setFontScale(1.3);

    await launchOnSession({ capacity: 4, confirmedUserIds: ['ben'] });

    expect(screen.queryByTestId('court')).not.toBeOnTheScreen();
    expect(getButton('Ben Okafor')).toBeOnTheScreen();
  });

  test('an open spot sends an "in" RSVP', async () => {
    const { api } = await launchOnSession({ capacity: 4 });

    await pressButton(OPEN_SPOT_LABEL);

    expect(getRequests(api.setRsvp)).toMatchObject([{ sessionId: 'session1', status: 'in' }]);
  });

  test('a pending RSVP occupies no spot', async () => {
    const app = await launchOnSession({ capacity: 4 });
    await app.disconnectNetwork();

    await pressButton(OPEN_SPOT_LABEL);

    expect(countOpenSpots()).toBe(4);
  });

  test.each([
    ['the user is confirmed', { confirmedUserIds: ['maya'] }],
    ['the session is cancelled', { status: 'cancelled' }],
    ['the session has ended', { localStartDateTime: '2027-01-11T18:30' }],
  ])('an open spot is not a button when %s', async (description, sessionFields) => {
    await launchOnSession({ capacity: 2, ...sessionFields });

    expect(screen.getByTestId('court')).toBeOnTheScreen();
    expect(queryButton(OPEN_SPOT_LABEL)).not.toBeOnTheScreen();
  });
});

describe('lists', () => {
  test('a screen reader gets each status followed by its full names', async () => {
    await launchOnSession({
      capacity: 2,
      confirmedUserIds: ['ben', 'priya'],
      waitlistedUserIds: ['omar'],
      maybeUserIds: ['maya'],
    });

    const elements = screen.getAllByRole(/heading|button/, { name: /^(\w+ · \d|Maya|Ben|Priya|Omar)/ });

    expect(elements.map(({ props }) => props.accessibilityLabel ?? props.children)).toEqual([
      'In · 2',
      'Ben Okafor',
      'Priya Nair',
      'Waitlist · 1',
      'Omar Haddad, number 1',
      'Maybe · 1',
      'Maya Chen (you)',
    ]);
  });

  test.each([
    ['Out', 'Omar Haddad'],
    ['No answer yet', 'Priya Nair'],
  ])('"%s" is collapsed until it is pressed', async (title, name) => {
    await launchOnSession({ outUserIds: ['omar'] });
    expect(queryButton(name)).not.toBeOnTheScreen();

    await pressButton(`Show players: ${title}`);

    expect(getButton(name)).toBeOnTheScreen();
  });

  test('players with the same first name show an initial', async () => {
    const memberships = [...buildRoster(), buildMembership({ userId: 'ben2', displayName: 'Ben Stokes' })];

    await launchOnSession({ confirmedUserIds: ['ben', 'ben2'] }, { memberships });

    expect(getTexts(/^(Ben|[A-Z]\.)$/)).toEqual(['Ben', 'O.', 'Ben', 'S.']);
  });

  test('renders only the visible part of 1,000 confirmed players', async () => {
    const memberships = buildList(999, number =>
      buildMembership({ userId: `user${number}`, displayName: `Player ${number}` }),
    );
    const confirmedUserIds = ['maya', ...memberships.map(({ userId }) => userId)];

    await launchOnSession({ confirmedUserIds }, { memberships: [buildRoster()[0], ...memberships] });

    expect(getHeading('In · 1,000')).toBeOnTheScreen();
    expect(screen.getAllByText('Player').length).toBeLessThan(150);
  });
});

describe('player sheet', () => {
  function launchWithRsvp() {
    return launchOnSession(
      { confirmedUserIds: ['ben', 'priya'] },
      { memberships: buildRoster({ adminIds: ['omar'] }), rsvps: [buildRsvp({ userId: 'ben' })] },
    );
  }

  test('shows the full name and the answer time', async () => {
    await launchWithRsvp();

    await pressButton('Ben Okafor');

    expect(getTexts(/^(Ben Okafor|In|Answered.*)$/)).toEqual(['Ben Okafor', 'In', 'Answered 1 hour ago']);
  });

  test('reads only the RSVP of the pressed player', async () => {
    const { api } = await launchWithRsvp();

    await pressButton('Ben Okafor');

    expect(getRequests(api.fetchRsvp)).toEqual([{ sessionId: 'session1', userId: 'ben' }]);
  });

  test('follows a change of answer', async () => {
    const app = await launchWithRsvp();
    await pressButton('Ben Okafor');
    await app.updateDocument('rsvps', 'session1_ben', { status: 'maybe', updatedAt: Date.now() });

    await app.replaceSession(buildSession({ maybeUserIds: ['ben'], revision: 2 }));

    expect(getTexts(/^(Maybe|Answered.*)$/)).toEqual(['Maybe', 'Answered just now']);
  });

  test('offline, explains the missing answer time', async () => {
    const app = await launchWithRsvp();
    await app.disconnectNetwork();

    await pressButton('Ben Okafor');

    expect(screen.getByText("We'll show when they answered once you're back online.")).toBeOnTheScreen();
  });

  test('retries a failed read', async () => {
    const { api } = await launchWithRsvp();
    api.fetchRsvp.mockRejectedValueOnce(buildNetworkError());
    await pressButton('Ben Okafor');
    expect(screen.getByText(/^Couldn't load when they answered/)).toBeOnTheScreen();

    await advanceTime(1000);

    expect(screen.getByText('Answered 1 hour ago')).toBeOnTheScreen();
  });
});

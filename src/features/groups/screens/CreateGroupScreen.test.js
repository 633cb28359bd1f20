import { fireEvent, screen, within } from '@testing-library/react-native';
import { Platform, ScrollView } from 'react-native';

import {
  advanceTime,
  blurField,
  buildGroup,
  buildMembership,
  buildNetworkError,
  buildUser,
  enterText,
  getHeading,
  getPickerOptions,
  getRequests,
  getTexts,
  launchApp,
  pressButton,
  runAndFlush,
  selectOption,
} from '../../../../test/support/app';

const INCLUDE_HIDDEN = { includeHiddenElements: true };
const NAME_ERROR_MESSAGE = 'Enter a name of 2 to 60 characters.';

async function openCreateGroup({ sports = [] } = {}) {
  const app = await launchApp({
    documents: { users: [buildUser({ sports })], groups: [], memberships: [], sessions: [] },
  });
  app.api.createGroup.mockResolvedValue({ groupId: 'group1' });
  await pressButton('Create group');
  return app;
}

async function submitName(name) {
  await enterText('Group name', name);
  await pressButton('Create group');
}

function getCarousel() {
  return screen.getByTestId('sport-carousel', INCLUDE_HIDDEN);
}

function swipeCarousel(pageIndex) {
  const carousel = getCarousel();
  const contentOffset = { x: pageIndex * carousel.props.snapToInterval };
  return runAndFlush(() => fireEvent.scroll(carousel, { nativeEvent: { contentOffset } }));
}

async function mountSportPicker() {
  if (Platform.OS === 'ios') {
    await pressButton(/^Sport: /);
  }
}

describe('sport', () => {
  test('offers the five sports in the Picker', async () => {
    await openCreateGroup();

    await mountSportPicker();

    expect(getPickerOptions('Sport')).toEqual([
      'Tennis',
      'Pickleball',
      'Badminton',
      'Table tennis',
      'Squash',
    ]);
  });

  test.each([
    [[], 'tennis'],
    [['badminton', 'tennis'], 'badminton'],
  ])('with the preferred sports %j, defaults to %s', async (sports, expectedSport) => {
    const { api } = await openCreateGroup({ sports });

    await submitName('Tuesday Smash');

    expect(getRequests(api.createGroup)).toMatchObject([{ sport: expectedSport }]);
  });

  test('scrolls the preview to the sport chosen in the Picker', async () => {
    await openCreateGroup();

    await selectOption('Sport', 'Table tennis');

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
      x: 3 * getCarousel().props.snapToInterval,
      animated: false,
    });
  });

  test.each([
    [1, 'pickleball'],
    [3, 'tableTennis'],
    [-1, 'tennis'],
  ])('a swipe of the preview to page %i selects %s', async (pageIndex, expectedSport) => {
    const { api } = await openCreateGroup();

    await swipeCarousel(pageIndex);
    await submitName('Tuesday Smash');

    expect(getRequests(api.createGroup)).toMatchObject([{ sport: expectedSport }]);
  });

  test('shows the name placeholder of the selected sport', async () => {
    await openCreateGroup();

    await selectOption('Sport', 'Badminton');

    expect(screen.getByPlaceholderText('e.g. Friday Shuttlers')).toBeOnTheScreen();
  });

  test('shows the typed name on every preview card', async () => {
    await openCreateGroup();

    await enterText('Group name', 'Tuesday Smash');

    expect(within(getCarousel()).getAllByText('Tuesday Smash', INCLUDE_HIDDEN)).toHaveLength(5);
  });
});

describe('fields', () => {
  test('shows the join mode', async () => {
    await openCreateGroup();

    expect(screen.getByText('Admin approval')).toBeOnTheScreen();
  });

  test.each([
    ['only spaces', '    ', true],
    ['1 character', 'A', true],
    ['2 characters', '球友', false],
    ['60 emoji', '🎾'.repeat(60), false],
    ['61 characters', 'a'.repeat(61), true],
  ])('validates a name of %s', async (description, name, isDisabled) => {
    await openCreateGroup();

    await enterText('Group name', name);

    expect(screen.getByRole('button', { name: 'Create group', disabled: isDisabled })).toBeOnTheScreen();
  });

  test.each([
    ['counts an emoji as one character', 'Aces 🎾'],
    ['excludes leading and trailing spaces', ' Aces 🎾 '],
  ])('the character counter %s', async (description, name) => {
    await openCreateGroup();

    await enterText('Group name', name);

    expect(getTexts(/^\d+ \/ \d+$/)).toEqual(['6 / 60', '0 / 300']);
  });

  test('reports a short name only after the 800 ms debounce', async () => {
    await openCreateGroup();
    await enterText('Group name', 'A');
    expect(screen.queryByText(NAME_ERROR_MESSAGE)).not.toBeOnTheScreen();

    await advanceTime(800);

    expect(screen.getByText(NAME_ERROR_MESSAGE)).toBeOnTheScreen();
  });

  test('reports a short name when the field loses focus', async () => {
    await openCreateGroup();
    await enterText('Group name', 'A');

    await blurField('Group name');

    expect(screen.getByText(NAME_ERROR_MESSAGE)).toBeOnTheScreen();
  });

  test('reports a description of 301 characters immediately', async () => {
    await openCreateGroup();

    await enterText('Description (optional)', 'a'.repeat(301));

    expect(screen.getByText('Keep it to 300 characters.')).toBeOnTheScreen();
  });

  test('does not truncate a description of 301 characters', async () => {
    await openCreateGroup();

    await enterText('Description (optional)', 'a'.repeat(301));

    expect(screen.getByText('301 / 300')).toBeOnTheScreen();
  });
});

describe('submit', () => {
  test("sends trimmed text, the sport and the phone's time zone", async () => {
    const { api } = await openCreateGroup();
    await selectOption('Sport', 'Squash');
    await enterText('Description (optional)', ' All levels.\n');

    await submitName('  Tuesday   Smash ');

    expect(getRequests(api.createGroup)).toEqual([
      {
        requestId: expect.any(String),
        name: 'Tuesday Smash',
        sport: 'squash',
        description: 'All levels.',
        timeZone: 'America/New_York',
      },
    ]);
  });

  test('opens the new group with the creator as admin', async () => {
    const app = await openCreateGroup();

    await submitName('Tuesday Smash');
    await app.addDocument('groups', buildGroup({ memberCount: 1 }));
    await app.addDocument('memberships', buildMembership({ role: 'admin' }));

    expect(screen.getByText("Squash · 1 member · You're an admin")).toBeOnTheScreen();
  });

  test('shows the first steps of the new group', async () => {
    const app = await openCreateGroup();

    await submitName('Tuesday Smash');
    await app.addDocument('groups', buildGroup({ memberCount: 1 }));
    await app.addDocument('memberships', buildMembership({ role: 'admin' }));

    expect(getHeading('Get your first game on')).toBeOnTheScreen();
  });

  test('retries a network failure with the same requestId', async () => {
    const { api } = await openCreateGroup();
    api.createGroup.mockRejectedValueOnce(buildNetworkError());
    await submitName('Tuesday Smash');

    await pressButton('Retry');

    const [firstRequest, secondRequest] = getRequests(api.createGroup);
    expect(secondRequest).toEqual(firstRequest);
  });
});

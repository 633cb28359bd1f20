import { fireEvent, screen, within } from '@testing-library/react-native';

import {
  blurField,
  buildGroup,
  buildList,
  buildNetworkError,
  buildRejection,
  buildRoster,
  buildSession,
  buildVenue,
  deferNextResponse,
  enterText,
  getButton,
  getHeading,
  getRequests,
  getTexts,
  GROUP_LINK,
  launchApp,
  pickDate,
  pickStartTime,
  pressButton,
  pressButtons,
  pressControl,
  runAndFlush,
  selectOption,
  SESSION_LINK,
} from '../../../../test/support/app';

const PAST_START_MESSAGE = 'That time has passed. Choose a later one.';

async function openProposeForm(documents) {
  const memberships = buildRoster({ adminIds: ['ben'] });
  const app = await launchApp({ link: GROUP_LINK, documents: { memberships, sessions: [], ...documents } });
  app.api.createSession.mockResolvedValue({ sessionId: 'session1', sessionIds: ['session1'] });
  await pressButton('Propose a session');
  return app;
}

function getChips(fieldLabel, options) {
  return within(screen.getByLabelText(fieldLabel)).getAllByRole('radio', options);
}

function getChipLabels(fieldLabel) {
  return getChips(fieldLabel).map(chip => chip.props.accessibilityLabel);
}

async function enterOtherNumber(fieldLabel, text) {
  await runAndFlush(() => fireEvent.press(getChips(fieldLabel, { name: 'Other' })[0]));
  await enterText(/^Number of /, text);
  await blurField(/^Number of /);
}

describe('fields', () => {
  test('sends shouldCreateProposerRsvp false when "I\'m playing" is off', async () => {
    const { api } = await openProposeForm();

    await pressControl('switch', "I'm playing");
    await pressButton('Propose session');

    expect(getRequests(api.createSession)).toMatchObject([{ shouldCreateProposerRsvp: false }]);
  });

  describe.each([
    ['tennis', ['2', '4', '8'], ['60 min', '90 min', '2 hr', '3 hr']],
    ['pickleball', ['4', '8', '12'], ['45 min', '60 min', '90 min', '2 hr']],
    ['badminton', ['4', '8', '12'], ['60 min', '90 min', '2 hr', '3 hr']],
    ['tableTennis', ['2', '4', '8'], ['45 min', '60 min', '90 min', '2 hr']],
    ['squash', ['2', '4', '6'], ['45 min', '60 min', '90 min', '2 hr']],
  ])('in a %s group', (sport, expectedCapacities, expectedDurations) => {
    test('offers the capacity presets', async () => {
      await openProposeForm({ groups: [buildGroup({ sport })] });

      expect(getChipLabels('Capacity (optional)')).toEqual(['No limit', ...expectedCapacities, 'Other']);
    });

    test('offers the duration presets', async () => {
      await openProposeForm({ groups: [buildGroup({ sport })] });

      expect(getChipLabels('Duration')).toEqual([...expectedDurations, 'Other']);
    });
  });

  test.each([
    ['Duration', '29', 'Sessions last between 30 minutes and 6 hours. Enter 30 to 360.'],
    ['Capacity (optional)', '65', 'Enter a number of players from 2 to 64.'],
  ])('%s rejects %s inline', async (fieldLabel, text, expectedMessage) => {
    await openProposeForm();

    await enterOtherNumber(fieldLabel, text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getButton('Propose session')).toBeDisabled();
  });

  test('rejects a start in the past inline', async () => {
    await openProposeForm();

    await pickStartTime('12:00');

    expect(screen.getByText(PAST_START_MESSAGE)).toBeOnTheScreen();
    expect(getButton('Propose session')).toBeDisabled();
  });

  test('rejects a time that daylight saving skips', async () => {
    await openProposeForm();

    await pickDate('2027-03-14');
    await pickStartTime('02:30');

    expect(screen.getByText(/^The clocks go forward then/)).toBeOnTheScreen();
  });
});

describe('venue', () => {
  async function addVenueInline(app, venue) {
    app.api.createVenue.mockResolvedValue({ venueId: venue.id });
    await pressButton('Add venue');
    await enterText('Venue name', venue.name);
    await pressButton('Save venue');
    await app.addDocument('venues', venue);
  }

  test('a venue added inline is selected', async () => {
    const app = await openProposeForm({ venues: [] });
    await addVenueInline(app, buildVenue({ id: 'venue2', name: 'Park Hall' }));

    await pressButton('Propose session');

    expect(getRequests(app.api.createSession)).toMatchObject([{ venueId: 'venue2' }]);
  });

  test('the form retains its input while a venue is added inline', async () => {
    const app = await openProposeForm({ venues: [] });
    await enterText('Note (optional)', 'Bring a towel');
    await addVenueInline(app, buildVenue({ id: 'venue2', name: 'Park Hall' }));

    await pressButton('Propose session');

    expect(getRequests(app.api.createSession)).toMatchObject([{ note: 'Bring a towel' }]);
  });

  test('a list of 7 venues uses a Picker', async () => {
    const venues = buildList(7, number => buildVenue({ id: `venue${number}`, name: `Hall ${number}` }));
    const { api } = await openProposeForm({ venues });

    await selectOption('Venue', 'Hall 7');
    await pressButton('Propose session');

    expect(getRequests(api.createSession)).toMatchObject([{ venueId: 'venue7' }]);
  });
});

describe('submit', () => {
  test('defaults to one 90-minute session without a capacity', async () => {
    const { api } = await openProposeForm();

    await pressButton('Propose session');

    expect(getRequests(api.createSession)).toEqual([
      {
        requestId: expect.any(String),
        groupId: 'group1',
        venueId: 'venue1',
        localStartDateTime: '2027-01-12T18:00',
        durationMin: 90,
        capacity: null,
        note: '',
        minPlayerCount: null,
        rsvpOpenDaysBefore: null,
        allocationMode: 'fifo',
        weekCount: 1,
        shouldCreateProposerRsvp: true,
      },
    ]);
  });

  test('sends the chosen day, time, duration and capacity', async () => {
    const { api } = await openProposeForm();
    await pressControl('radio', 'Fri, Jan 15');
    await pickStartTime('19:15');
    await enterOtherNumber('Duration', ' 75 ');
    await pressControl('radio', '4');

    await pressButton('Propose session');

    expect(getRequests(api.createSession)).toMatchObject([
      { localStartDateTime: '2027-01-15T19:15', durationMin: 75, capacity: 4 },
    ]);
  });

  test('opens the new session', async () => {
    const app = await openProposeForm();
    await app.addDocument('sessions', buildSession({ localStartDateTime: '2027-01-12T18:00' }));

    await pressButton('Propose session');

    expect(getHeading('Today, 6:00 PM')).toBeOnTheScreen();
  });

  test('reuses the requestId for a second submit after a timeout', async () => {
    const { api } = await openProposeForm();
    api.createSession.mockRejectedValue(buildNetworkError());

    await pressButtons('Propose session', 'Propose session');

    const [firstRequest, secondRequest] = getRequests(api.createSession);
    expect(secondRequest.requestId).toBe(firstRequest.requestId);
  });

  test('offline, shows the offline error', async () => {
    const app = await openProposeForm();
    await app.disconnectNetwork();

    await pressButton('Propose session');

    expect(screen.getByText("You're offline. This needs a connection.")).toBeOnTheScreen();
  });

  test('offline, retains the input', async () => {
    const app = await openProposeForm();
    await enterText('Note (optional)', 'Bring a towel');
    await app.disconnectNetwork();

    await pressButton('Propose session');

    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Bring a towel');
  });
});

describe('on a phone in another time zone', () => {
  const groups = [buildGroup({ timeZone: 'America/Los_Angeles' })];

  test('shows the time zone label and omits "Today"', async () => {
    await openProposeForm({ groups });

    expect(getTexts(/Los Angeles time|Today/)).toEqual(['Los Angeles time']);
  });

  test("sends a court time that has already passed on the phone's clock", async () => {
    const { api } = await openProposeForm({ groups });

    await pressControl('radio', 'Tue, Jan 12');
    await pickStartTime('10:00');
    await pressButton('Propose session');

    expect(getRequests(api.createSession)).toMatchObject([{ localStartDateTime: '2027-01-12T10:00' }]);
  });

  test("shows the server's rejection of a past start inline", async () => {
    const { api } = await openProposeForm({ groups });
    api.createSession.mockRejectedValueOnce(buildRejection('start-in-past'));

    await pressButton('Propose session');

    expect(screen.getByText(PAST_START_MESSAGE)).toBeOnTheScreen();
    expect(getButton('Propose session')).toBeDisabled();
  });
});

test('"Play again" prefills the form for the next occurrence of the weekday', async () => {
  const sessionFields = { durationMin: 45, capacity: 4, note: 'Court 2' };
  const session = buildSession({
    localStartDateTime: '2026-12-31T19:00',
    status: 'completed',
    ...sessionFields,
  });
  const { api } = await launchApp({ link: SESSION_LINK, documents: { sessions: [session] } });
  deferNextResponse(api.createSession);

  await pressButtons('Play again', 'Propose session');

  expect(getRequests(api.createSession)).toMatchObject([
    { localStartDateTime: '2027-01-14T19:00', ...sessionFields },
  ]);
});

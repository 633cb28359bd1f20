import { screen } from '@testing-library/react-native';

import {
  buildList,
  buildNetworkError,
  buildSession,
  buildVenue,
  getButton,
  getHeading,
  getRequests,
  GROUP_LINK,
  launchApp,
  pickDate,
  pickStartTime,
  pressButton,
  pressButtons,
  pressControl,
  SESSION_LINK,
} from '../../../test/support/app';

/** Launches the app on the first of the sessions with `sessionFields`. */
function launchOnSessions(sessionFields, documents) {
  const sessions = sessionFields.map((fields, index) =>
    buildSession({ id: `session${index + 1}`, ...fields }),
  );
  return launchApp({ link: SESSION_LINK, documents: { sessions, ...documents } });
}

describe('"This and following"', () => {
  const series = [
    { seriesId: 'series1', localStartDateTime: '2027-01-21T19:00' },
    { seriesId: 'series1', localStartDateTime: '2027-01-26T19:00', status: 'cancelled' },
    { seriesId: 'series1', localStartDateTime: '2027-02-02T19:00' },
  ];

  test('the Edit form states the count and the new dates', async () => {
    await launchOnSessions(series);
    await pressButton('Edit session');

    await pressControl('radio', 'This and following');
    await pickDate('2027-01-20');

    expect(screen.getByText('2 sessions: Wed, Jan 20 · Wed, Feb 3')).toBeOnTheScreen();
  });

  test('the Cancel dialog states the count and the dates', async () => {
    await launchOnSessions(series);
    await pressButtons('Session options', 'Cancel session');

    await pressControl('radio', 'This and following');

    expect(screen.getByText('2 sessions: Thu, Jan 21 · Tue, Feb 2')).toBeOnTheScreen();
  });
});

describe('repeating a session', () => {
  const pastSession = { localStartDateTime: '2027-01-07T18:30', status: 'completed' };

  test('"Play again" offers the session in the next weekly slot', async () => {
    await launchOnSessions([pastSession, { localStartDateTime: '2027-01-14T19:00' }]);

    await pressButtons('Play again', 'Open that session');

    expect(getHeading('Thu, 7:00 PM')).toBeOnTheScreen();
  });

  test('"Propose another time" offers the next week of the series on another weekday', async () => {
    await launchOnSessions([
      { seriesId: 'series1', status: 'cancelled' },
      { seriesId: 'series1', localStartDateTime: '2027-01-22T18:30' },
    ]);

    await pressButton('Propose another time');

    expect(screen.getByText(/Fri, Jan 22, 6:30 PM at Harbour Club/)).toBeOnTheScreen();
  });

  test('a deleted venue must be replaced by the user', async () => {
    await launchOnSessions([pastSession], { venues: [buildVenue({ id: 'venue2', name: 'Park Hall' })] });

    await pressButton('Play again');

    expect(screen.getByText('That venue was deleted. Choose or add another.')).toBeOnTheScreen();
    expect(getButton('Propose session')).toBeDisabled();
  });
});

describe('a proposal for Tuesday, 6:00 to 7:30 PM', () => {
  async function openProposeForm(sessions) {
    const app = await launchApp({ link: GROUP_LINK, documents: { sessions } });
    await pressButton('Propose a session');
    await pickDate('2027-01-12');
    await pickStartTime('18:00');
    return app;
  }

  async function proposeWithLostResponse() {
    const app = await openProposeForm([buildSession({ id: 'session2' })]);
    app.api.createSession
      .mockRejectedValueOnce(buildNetworkError())
      .mockResolvedValue({ sessionId: 'session1', sessionIds: ['session1'] });
    await pressButton('Propose session');
    await app.addDocument(
      'sessions',
      buildSession({ proposerId: 'maya', localStartDateTime: '2027-01-12T18:00' }),
    );
    return app;
  }

  test.each([
    [{ localStartDateTime: '2027-01-12T19:29' }, 1],
    [{ localStartDateTime: '2027-01-12T19:30' }, 0],
    [{ localStartDateTime: '2027-01-12T16:30' }, 0],
    [{ localStartDateTime: '2027-01-12T18:00', venueId: 'venue2' }, 0],
    [{ localStartDateTime: '2027-01-12T18:00', status: 'cancelled' }, 0],
  ])('beside %j shows %i overlap warnings', async (sessionFields, expectedCount) => {
    await openProposeForm([buildSession(sessionFields)]);

    expect(screen.queryAllByText(/Overlaps/)).toHaveLength(expectedCount);
  });

  test('warns of an overlap in a later week', async () => {
    await openProposeForm([buildSession({ localStartDateTime: '2027-02-02T18:30' })]);

    await pressControl('radio', 'Every week');

    expect(screen.getByText(/Overlaps a session at this venue on Tue, Feb 2, 6:30 PM/)).toBeOnTheScreen();
  });

  test('does not overlap the session that it created', async () => {
    await proposeWithLostResponse();

    expect(screen.queryByText(/Overlaps/)).not.toBeOnTheScreen();
  });

  test('changed after a lost response is corrected under its own requestId', async () => {
    const { api } = await proposeWithLostResponse();

    await pickStartTime('20:00');
    await pressButton('Propose session');

    const [{ requestId }] = getRequests(api.createSession);
    expect(getRequests(api.updateSession)).toEqual([
      { sessionId: 'session1', scope: 'following', localStartDateTime: '2027-01-12T20:00', requestId },
    ]);
  });
});

test('sessions after 400 cancelled ones stay in the upcoming list', async () => {
  const cancelledSessions = buildList(400, number =>
    buildSession({ id: `cancelled${number}`, status: 'cancelled' }),
  );
  // The first five also arrive through the listener of next sessions.
  const scheduledSessions = buildList(6, number =>
    buildSession({ id: `session${number}`, localStartDateTime: `2027-02-0${number}T18:00` }),
  );
  await launchApp({
    link: GROUP_LINK,
    documents: { sessions: [...cancelledSessions, ...scheduledSessions] },
  });

  await pressControl('tab', /Venues/);

  expect(screen.getByText('6 upcoming sessions')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import {
  buildNetworkError,
  buildSession,
  deferNextResponse,
  getButton,
  getRequests,
  GROUP_LINK,
  launchApp,
  pickStartTime,
  pressButton,
  pressControl,
  selectOption,
  SESSION_LINK,
} from '../../../test/support/app';

/** Opens the form on every Tuesday and Thursday from January 12, at 6:00 PM. */
async function openWeeklyForm(otherStart = '2027-01-13T18:00') {
  const sessions = [buildSession({ id: 'otherSession', localStartDateTime: otherStart })];
  const app = await launchApp({ link: GROUP_LINK, documents: { sessions } });
  await pressButton('Propose a session');
  await pressControl('radio', 'Every week');
  await pressControl('checkbox', 'Thursday');
  await pickStartTime('18:00');
  return app;
}

describe('"Every week"', () => {
  test('sends the weekdays, and defaults to 12 weeks that open 6 days before', async () => {
    const { api } = await openWeeklyForm();
    deferNextResponse(api.createSession);

    await pressButton('Propose 24 sessions');

    expect(getRequests(api.createSession)).toMatchObject([
      { weekdays: [2, 4], weekCount: 12, rsvpOpenDaysBefore: 6 },
    ]);
  });

  test('states the first and last dates', async () => {
    await openWeeklyForm();

    await selectOption('For', '4 weeks');

    expect(screen.getByText('First on Tue, Jan 12, last on Thu, Feb 4')).toBeOnTheScreen();
  });

  test('requires a weekday', async () => {
    await openWeeklyForm();

    await pressControl('checkbox', 'Tuesday');
    await pressControl('checkbox', 'Thursday');

    expect(screen.getByText('Choose at least one day of the week.')).toBeOnTheScreen();
    expect(getButton('Propose session')).toBeDisabled();
  });

  test('clears a past start when its weekday is deselected', async () => {
    await openWeeklyForm();
    await pickStartTime('12:00');
    expect(screen.getByText(/^That time has passed/)).toBeOnTheScreen();

    await pressControl('checkbox', 'Tuesday');

    expect(screen.queryByText(/^That time has passed/)).not.toBeOnTheScreen();
  });

  test('warns of an overlap on the second weekday', async () => {
    await openWeeklyForm('2027-02-04T18:30');

    expect(screen.getByText(/Overlaps a session at this venue on Thu, Feb 4/)).toBeOnTheScreen();
  });

  test('a return to "One day" sends one session that opens right away', async () => {
    const { api } = await openWeeklyForm();
    deferNextResponse(api.createSession);

    await pressControl('radio', 'One day');
    await pressButton('Propose session');

    const [request] = getRequests(api.createSession);
    expect(request).toMatchObject({ weekCount: 1, rsvpOpenDaysBefore: null });
    expect(request).not.toHaveProperty('weekdays');
  });
});

describe('after a lost response', () => {
  async function proposeWithLostResponse() {
    const app = await openWeeklyForm();
    await selectOption('For', '2 weeks');
    const sessions = [12, 14, 19, 21].map((day, index) =>
      buildSession({
        id: `session${index + 1}`,
        seriesId: `session${(index % 2) + 1}`,
        proposerId: 'maya',
        confirmedUserIds: ['maya'],
        localStartDateTime: `2027-01-${day}T18:00`,
      }),
    );
    app.api.createSession
      .mockRejectedValueOnce(buildNetworkError())
      .mockResolvedValue({ sessionId: 'session1', sessionIds: sessions.map(({ id }) => id) });
    await pressButton('Propose 4 sessions');
    for (const session of sessions) {
      await app.addDocument('sessions', session);
    }
    return app;
  }

  test('an unchanged proposal edits nothing', async () => {
    const { api } = await proposeWithLostResponse();

    await pressButton('Propose 4 sessions');

    expect(api.updateSession).not.toHaveBeenCalled();
  });

  test('a new time and capacity apply to each series', async () => {
    const { api } = await proposeWithLostResponse();

    await pickStartTime('20:00');
    await pressControl('radio', '4');
    await pressButton('Propose 4 sessions');

    expect(getRequests(api.updateSession)).toMatchObject([
      { sessionId: 'session1', scope: 'following', localStartDateTime: '2027-01-12T20:00', capacity: 4 },
      { sessionId: 'session2', scope: 'following', localStartDateTime: '2027-01-14T20:00', capacity: 4 },
    ]);
  });

  test('a replaced weekday moves its series', async () => {
    const { api } = await proposeWithLostResponse();

    await pressControl('checkbox', 'Thursday');
    await pressControl('checkbox', 'Friday');
    await pressButton('Propose 4 sessions');

    expect(getRequests(api.updateSession)).toMatchObject([
      { sessionId: 'session2', localStartDateTime: '2027-01-15T18:00' },
    ]);
  });

  test('an added weekday reports the stored weekdays', async () => {
    await proposeWithLostResponse();

    await pressControl('checkbox', 'Saturday');
    await pressButton('Propose 6 sessions');

    expect(screen.getByText('Your first try had gone through, so this is on Tue, Thu.')).toBeOnTheScreen();
  });
});

describe('the link that continues a series', () => {
  const link = `${SESSION_LINK}/continue`;

  test.each([
    [
      '2027-01-21T19:00',
      { id: 'session0', weekdays: [2, 4], weekCount: 4 },
      { localStartDateTime: '2027-01-26T19:00', weekdays: [2, 4], weekCount: 4 },
    ],
    ['2027-01-21T19:00', null, { localStartDateTime: '2027-01-28T19:00', weekdays: [4], weekCount: 12 }],
    ['2026-12-17T19:00', null, { localStartDateTime: '2027-01-14T19:00', weekdays: [4], weekCount: 12 }],
  ])('after %s with the proposal %j prefills %j', async (localStartDateTime, proposal, expected) => {
    const sessions = [buildSession({ localStartDateTime, proposal })];
    const { api } = await launchApp({ link, documents: { sessions } });
    deferNextResponse(api.createSession);

    await pressButton(/^Propose \d+ sessions$/);

    expect(getRequests(api.createSession)).toMatchObject([expected]);
  });

  test('prefills the sign-up rules', async () => {
    const rules = { capacity: 8, minPlayerCount: 4, rsvpOpenDaysBefore: 5, allocationMode: 'roundRobin' };

    await launchApp({ link, documents: { sessions: [buildSession(rules)] } });

    expect(screen.getByText('Opens 5 days before · needs 4 · take turns')).toBeOnTheScreen();
  });

  test('reports a missing session', async () => {
    await launchApp({ link, documents: { sessions: [] } });

    expect(screen.getByText("We can't find these weekly sessions.")).toBeOnTheScreen();
  });
});

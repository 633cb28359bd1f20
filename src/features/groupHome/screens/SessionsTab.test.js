import { screen } from '@testing-library/react-native';

import { addLocalDays, addLocalWeeks, HOUR_MS } from '@courtfolk/functions/domain';

import {
  advanceTime,
  buildGroup,
  buildList,
  buildNetworkError,
  buildRoster,
  buildSession,
  getButton,
  getHeading,
  getRequests,
  getTexts,
  GROUP_LINK,
  launchApp,
  pressButton,
  pressTab,
  QUERY_RETRY_DELAY_MS,
  scrollList,
} from '../../../../test/support/app';

function openSessions(sessions, documents) {
  return launchApp({ link: GROUP_LINK, documents: { sessions, ...documents } });
}

describe('list', () => {
  test('shows a session in progress, then upcoming, then past sessions', async () => {
    await openSessions([
      buildSession({ id: 'past', localStartDateTime: '2027-01-11T19:00', status: 'completed' }),
      buildSession({ id: 'upcoming' }),
      buildSession({ id: 'inProgress', localStartDateTime: '2027-01-12T11:30' }),
    ]);

    expect(getTexts(/^(Upcoming|Past|Playing now|Completed|.*\d\s[AP]M)$/)).toEqual([
      'Upcoming',
      'Today, 11:30 AM',
      'Playing now',
      '6:30 PM',
      'Past',
      'Yesterday, 7:00 PM',
      'Completed',
    ]);
  });

  test('moves a session to Past when it ends, without a server update', async () => {
    await openSessions([buildSession({ localStartDateTime: '2027-01-12T11:30' })]);

    await advanceTime(HOUR_MS);

    expect(getTexts(/^(Upcoming|Past|Playing now|Completed)$/)).toEqual(['Past', 'Completed']);
  });

  test('lists a cancelled session with its reason in place of the RSVP buttons', async () => {
    await openSessions([buildSession({ status: 'cancelled', cancelReason: 'Courts flooded' })]);

    expect(getTexts(/Cancelled|flooded|I'm In/)).toEqual(['Harbour Club · Courts flooded', 'Cancelled']);
  });

  test('lists offline a session that was cancelled after the group was closed', async () => {
    const app = await openSessions([buildSession()]);
    await pressButton('Back');
    await app.replaceSession(buildSession({ status: 'cancelled', revision: 2 }));

    await app.restartApp({ isOffline: true, link: GROUP_LINK });

    expect(screen.getByText('Cancelled')).toBeOnTheScreen();
  });

  test('keeps a session in Past when the server completes it', async () => {
    const session = buildSession({ localStartDateTime: '2027-01-12T11:30' });
    const app = await openSessions([session]);
    await advanceTime(HOUR_MS);

    await app.replaceSession({ ...session, status: 'completed', revision: 2 });

    expect(getTexts(/^(Past|Completed)$/)).toEqual(['Past', 'Completed']);
  });

  test('sends an RSVP from the card of a session without one', async () => {
    const { api } = await openSessions([buildSession()]);

    await pressButton('Maybe');

    expect(getRequests(api.setRsvp)).toMatchObject([{ sessionId: 'session1', status: 'maybe' }]);
  });

  test("shows the user's RSVP status on the card and on each row", async () => {
    await openSessions([
      buildSession({ id: 'session1', confirmedUserIds: ['maya'] }),
      buildSession({ id: 'session2', outUserIds: ['maya'] }),
      buildSession({
        id: 'session3',
        capacity: 2,
        confirmedUserIds: ['ben', 'omar'],
        waitlistedUserIds: ['priya', 'maya'],
      }),
    ]);

    expect(getTexts(/^(You're (in|out)|Waitlist #\d)$/)).toEqual(["You're in", "You're out", 'Waitlist #2']);
  });

  test.each([
    ['tennis', "Got a court? Propose a session and see who's in."],
    ['tableTennis', "Got a table? Propose a session and see who's in."],
  ])("a member's empty state uses the wording of %s", async (sport, expectedMessage) => {
    await openSessions([], {
      groups: [buildGroup({ sport })],
      memberships: buildRoster({ adminIds: ['ben'] }),
    });

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('next session', () => {
  test('shows the waitlist count', async () => {
    await openSessions([
      buildSession({ capacity: 2, confirmedUserIds: ['ben', 'omar'], waitlistedUserIds: ['priya'] }),
    ]);

    expect(screen.getByText('2 in / 2 · 1 waiting')).toBeOnTheScreen();
  });

  test('skips a cancelled session', async () => {
    await openSessions([
      buildSession({ id: 'cancelled', status: 'cancelled' }),
      buildSession({ id: 'scheduled', localStartDateTime: '2027-01-16T09:00' }),
    ]);

    expect(getTexts(/\d\s[AP]M$/)).toEqual(['Sat, 9:00 AM', '6:30 PM']);
  });
});

// The clock starts on Tuesday, January 12.
describe('weeks', () => {
  const WEEK_TITLE_PATTERN = /^(This week|Next week|Week of .*|Later that week)$/;

  function openDates(...localDates) {
    const rowSessions = localDates.map(date =>
      buildSession({ id: date, localStartDateTime: `${date}T09:00` }),
    );
    return openSessions([buildSession(), ...rowSessions]);
  }

  test.each([
    ['2027-01-17', 'This week'],
    ['2027-01-18', 'Next week'],
    ['2027-01-24', 'Next week'],
    ['2027-01-25', 'Week of Jan 25'],
  ])('lists %s under "%s"', async (localDate, expectedTitle) => {
    await openDates(localDate);

    expect(getTexts(WEEK_TITLE_PATTERN)).toEqual([expectedTitle]);
  });

  test('folds sessions from the fifteenth day', async () => {
    await openDates('2027-01-26', '2027-02-02');

    expect(getTexts(/later session|9:00/)).toEqual(['Show 2 later sessions']);
  });

  test('shows the later sessions on request', async () => {
    await openDates('2027-01-25', '2027-01-26', '2027-02-02');

    await pressButton('Show 2 later sessions');

    expect(getTexts(WEEK_TITLE_PATTERN)).toEqual(['Week of Jan 25', 'Later that week', 'Week of Feb 1']);
  });

  test('folds the later sessions again', async () => {
    await openDates('2027-02-02');
    await pressButton('Show 1 later session');

    await pressButton('Hide 1 later session');

    expect(getTexts(WEEK_TITLE_PATTERN)).toEqual([]);
  });
});

describe('more sessions than the first read returns', () => {
  const WEEKLY_SESSIONS = buildList(12, number =>
    buildSession({ id: `week${number}`, localStartDateTime: addLocalWeeks('2027-01-07T18:30', number) }),
  );

  test('are not read when the group opens', async () => {
    const { api } = await openSessions(WEEKLY_SESSIONS);

    expect(getRequests(api.subscribeToNextSessions)).toEqual([{ groupId: 'group1', limitCount: 10 }]);
  });

  test('are loaded on request', async () => {
    await openSessions(WEEKLY_SESSIONS);

    await pressButton('Show later sessions');

    expect(getButton('Hide 10 later sessions')).toBeOnTheScreen();
  });

  test('say offline that the rest need a connection', async () => {
    const app = await openSessions(WEEKLY_SESSIONS);
    await app.restartApp({ isOffline: true, link: GROUP_LINK });

    await pressButton('Show later sessions');
    await scrollList(getHeading('Upcoming'), 1500);

    expect(screen.getByText("We'll load the rest when you're back online.")).toBeOnTheScreen();
  });

  test('are loaded when they arrive while the later ones are shown', async () => {
    const app = await openSessions(WEEKLY_SESSIONS.slice(0, 9));
    await pressButton('Show 7 later sessions');

    await app.addDocument('sessions', WEEKLY_SESSIONS[9]);

    expect(getButton('Hide 8 later sessions')).toBeOnTheScreen();
  });

  test("make a venue's count a minimum offline", async () => {
    const app = await openSessions(WEEKLY_SESSIONS);
    await app.restartApp({ isOffline: true, link: GROUP_LINK });

    await pressTab('Venues');

    expect(screen.getByText('At least 10 upcoming sessions')).toBeOnTheScreen();
  });

  test("count toward their venue's upcoming sessions", async () => {
    await openSessions(WEEKLY_SESSIONS);

    await pressTab('Venues');

    expect(screen.getByText(/12 upcoming/)).toBeOnTheScreen();
  });
});

describe('past sessions', () => {
  test('load a page at a time', async () => {
    const sessions = buildList(4, number =>
      buildSession({
        id: `past${number}`,
        localStartDateTime: addLocalDays('2027-01-12T09:00', -number),
        venue: { name: `Hall ${number}`, address: '', notes: '' },
        status: 'completed',
      }),
    );
    await openSessions(sessions);
    expect(getTexts(/^Hall/)).toEqual(['Hall 1', 'Hall 2', 'Hall 3']);

    await pressButton('Show earlier sessions');

    expect(screen.getByText('Hall 4')).toBeOnTheScreen();
  });

  function launchWithFailingFetch() {
    return launchApp({
      link: GROUP_LINK,
      documents: {
        sessions: [buildSession({ localStartDateTime: '2027-01-11T19:00', status: 'completed' })],
      },
      api: { fetchPastSessions: () => Promise.reject(buildNetworkError()) },
    });
  }

  test('show an error when the fetch fails', async () => {
    await launchWithFailingFetch();

    await advanceTime(QUERY_RETRY_DELAY_MS);

    expect(screen.getByText("Couldn't load past sessions.")).toBeOnTheScreen();
  });

  test('can be retried after a failure', async () => {
    const app = await launchWithFailingFetch();
    await advanceTime(QUERY_RETRY_DELAY_MS);
    app.restoreApiOperation('fetchPastSessions');

    await pressButton('Retry');

    expect(screen.getByText('Yesterday, 7:00 PM')).toBeOnTheScreen();
  });
});

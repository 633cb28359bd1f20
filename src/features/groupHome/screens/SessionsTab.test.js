import { screen } from '@testing-library/react-native';
import { addLocalDays, HOUR_MS } from '@courtfolk/functions/domain';

import {
  advanceTime,
  buildGroup,
  buildList,
  buildNetworkError,
  buildRoster,
  buildSession,
  getHeading,
  getRequests,
  getTexts,
  GROUP_LINK,
  launchApp,
  pressButton,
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

describe('past sessions', () => {
  test('load a page at a time', async () => {
    const sessions = buildList(21, number =>
      buildSession({
        id: `past${number}`,
        localStartDateTime: addLocalDays('2027-01-12T09:00', -number),
        venue: { name: `Hall ${number}`, address: '', notes: '' },
        status: 'completed',
      }),
    );
    await openSessions(sessions);
    await scrollList(getHeading('Past'), 1500);
    expect(getTexts(/^Hall 2\d/)).toEqual(['Hall 20']);

    await pressButton('Show earlier sessions');

    expect(screen.getByText('Hall 21')).toBeOnTheScreen();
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

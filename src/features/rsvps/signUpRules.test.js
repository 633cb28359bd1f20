import { screen } from '@testing-library/react-native';

import { HOUR_MS, MINUTE_MS } from '@courtfolk/functions/domain';

import {
  advanceTime,
  buildGroup,
  buildRoster,
  buildSession,
  getButton,
  getHeading,
  getRequests,
  getTexts,
  GROUP_LINK,
  LAUNCH_TIME,
  launchApp,
  launchOnSession,
  LONDON_START,
  pressButton,
  pressButtons,
  pressTab,
  queryButton,
  SESSION_LINK,
} from '../../../test/support/app';

const AS_MEMBER = { memberships: buildRoster({ adminIds: ['omar'] }) };
const UNOPENED = {
  capacity: 4,
  localStartDateTime: '2027-01-22T18:30',
  rsvpOpenDaysBefore: 6,
  rsvpOpensAt: Date.parse('2027-01-16T18:30-05:00'),
};
const TAKE_TURNS = {
  capacity: 2,
  allocationMode: 'roundRobin',
  allocateAt: Date.parse('2027-01-13T09:00-05:00'),
  localAllocationDateTime: '2027-01-13T09:00',
};

describe('before the opening', () => {
  test('a member can answer only Out', async () => {
    await launchOnSession(UNOPENED, AS_MEMBER);

    expect(getTexts(/^(I'm In|Maybe|Out)$/)).toEqual(['Out']);
    expect(queryButton('Take an open spot')).toBeNull();
  });

  test('shows the opening time', async () => {
    await launchOnSession(UNOPENED, AS_MEMBER);

    expect(getTexts(/^Sign-ups open/)).toEqual(['Sign-ups open Sat at 6:30 PM.']);
  });

  test('a member who is In cannot bring a guest', async () => {
    await launchOnSession(
      { ...UNOPENED, confirmedUserIds: ['maya'] },
      { ...AS_MEMBER, groups: [buildGroup({ maxGuestsPerMember: 1 })] },
    );

    expect(getHeading('In · 1')).toBeOnTheScreen();
    expect(queryButton('Bring a guest')).toBeNull();
  });

  test('an organiser can answer anything', async () => {
    await launchOnSession(UNOPENED);

    expect(getTexts(/^(I'm In|Maybe|Out)$/)).toEqual(["I'm In", 'Maybe', 'Out']);
  });

  test('an organiser cannot remind', async () => {
    await launchOnSession(UNOPENED);

    expect(getHeading('No answer yet · 4')).toBeOnTheScreen();
    expect(queryButton('Remind them')).toBeNull();
  });

  test('"I\'m In" appears at rsvpOpensAt', async () => {
    await launchOnSession(
      { localStartDateTime: '2027-01-13T12:01', rsvpOpenDaysBefore: 1, rsvpOpensAt: LAUNCH_TIME + MINUTE_MS },
      AS_MEMBER,
    );
    expect(queryButton("I'm In")).toBeNull();

    await advanceTime(MINUTE_MS);

    expect(getButton("I'm In")).toBeOnTheScreen();
  });

  test('the session does not need an answer', async () => {
    await launchApp({
      documents: { sessions: [buildSession(), buildSession({ id: 'session2', ...UNOPENED })] },
    });

    expect(screen.getByText('1 session needs your answer')).toBeOnTheScreen();
  });

  test("a row's pill offers Out", async () => {
    const sessions = [
      buildSession({ maybeUserIds: ['maya'] }),
      buildSession({ id: 'session2', ...UNOPENED }),
    ];
    const { api } = await launchApp({ link: GROUP_LINK, documents: { ...AS_MEMBER, sessions } });

    await pressButtons('Opens Sat', 'Out');

    expect(getRequests(api.setRsvp)).toMatchObject([{ sessionId: 'session2', status: 'out' }]);
  });
});

describe('players needed', () => {
  test.each([
    [{ confirmedUserIds: ['ben'] }, 'Need 1 more'],
    [{ confirmedUserIds: ['ben', 'omar'] }, 'Game on'],
    [{ ...TAKE_TURNS, waitlistedUserIds: ['ben', 'omar'] }, 'Game on'],
  ])('Session detail of %j shows "%s"', async (fields, label) => {
    await launchOnSession({ minPlayerCount: 2, ...fields });

    expect(screen.getByText(label)).toBeOnTheScreen();
  });

  test('shows on the Up next card and the group row', async () => {
    await launchApp({ documents: { sessions: [buildSession({ minPlayerCount: 2 })] } });

    expect(getTexts('Need 2 more')).toHaveLength(2);
  });

  test('shows on Schedule', async () => {
    await launchApp({ documents: { sessions: [buildSession({ minPlayerCount: 2 })] } });

    await pressTab(/^Schedule/);

    expect(screen.getByText('Need 2 more')).toBeOnTheScreen();
  });

  test('shows on the card and the rows of the Sessions tab', async () => {
    const sessions = [
      buildSession({ minPlayerCount: 2 }),
      buildSession({ id: 'session2', localStartDateTime: '2027-01-16T09:00', minPlayerCount: 3 }),
    ];
    await launchApp({ link: GROUP_LINK, documents: { sessions } });

    expect(getTexts(/^Need/)).toEqual(['Need 2 more', 'Need 3 more']);
  });
});

describe('while Take turns requests are pending', () => {
  const REQUESTED = { ...TAKE_TURNS, waitlistedUserIds: ['maya', 'ben', 'priya'] };

  test('requests are not presented as a waitlist', async () => {
    await launchOnSession(REQUESTED);

    expect(screen.getByText('You asked')).toBeOnTheScreen();
    expect(getHeading('Asked to play · 3')).toBeOnTheScreen();
    expect(getTexts(/waitlist|spots? left|full/i)).toEqual([]);
  });

  test('withdrawing needs no confirmation', async () => {
    const { api } = await launchOnSession(REQUESTED);

    await pressButton('Out');

    expect(getRequests(api.setRsvp)).toMatchObject([{ status: 'out' }]);
  });

  test('a request shows no waitlist toast', async () => {
    const { api } = await launchOnSession(TAKE_TURNS);
    api.setRsvp.mockResolvedValue({ status: 'in', waitlisted: true, revision: 2 });

    await pressButton("I'm In");

    expect(api.setRsvp).toHaveBeenCalledTimes(1);
    expect(getTexts(/waitlist/)).toEqual([]);
  });

  test("a player's sheet shows no position", async () => {
    await launchOnSession(REQUESTED);

    await pressButton('Ben Okafor');

    expect(screen.getByText('Asked to play')).toBeOnTheScreen();
  });

  test('the rule names the allocation time and the last uncancelled turn', async () => {
    const pastTurn = { allocationMode: 'roundRobin', status: 'completed', confirmedUserIds: ['maya'] };
    const sessions = [
      buildSession(TAKE_TURNS),
      buildSession({ ...pastTurn, id: 'past1', localStartDateTime: '2027-01-02T18:30' }),
      buildSession({ ...pastTurn, id: 'past2', localStartDateTime: '2027-01-07T18:30' }),
      buildSession({ ...pastTurn, id: 'past3', localStartDateTime: '2027-01-09T18:30', status: 'cancelled' }),
    ];
    await launchApp({ link: SESSION_LINK, documents: { sessions } });

    expect(getTexts(/Spots are/)).toEqual([
      'Spots are given out tomorrow at 9:00 AM. Whoever has gone longest without a game goes first. You last played on Jan 7.',
    ]);
  });

  test('the allocation time is in court time', async () => {
    await launchOnSession({
      ...TAKE_TURNS,
      ...LONDON_START,
      allocateAt: LONDON_START.startAt - 3 * HOUR_MS,
      localAllocationDateTime: '2027-01-12T20:00',
    });

    expect(screen.getByText(/given out Jan 12 at 8:00\sPM London time/)).toBeOnTheScreen();
  });

  test('the shared line-up lists the requests', async () => {
    const { shareService } = await launchOnSession(REQUESTED);

    await pressButtons('Session options', 'Share the line-up');

    expect(shareService.shareText).toHaveBeenCalledWith(
      expect.stringContaining(
        'Asked to play: Maya Chen, Ben Okafor, Priya Nair\nWe take turns. Spots are given out Wed, Jan 13',
      ),
    );
  });
});

test('a first-come session reads no turn history', async () => {
  const { api } = await launchOnSession({ capacity: 2 });

  expect(api.fetchTurnHistory).not.toHaveBeenCalled();
});

import { screen, within } from '@testing-library/react-native';

import { DAY_MS } from '@courtfolk/functions/domain';

import {
  advanceTime,
  buildGroup,
  buildList,
  buildMembership,
  buildSession,
  failSubscription,
  getButton,
  getHeading,
  getRequests,
  getTab,
  getTexts,
  launchApp,
  pressButton,
  pressTab,
  queryButton,
} from '../../../test/support/app';

const TWO_GROUPS = {
  groups: [buildGroup(), buildGroup({ id: 'group2', name: 'Weekday Aces' })],
  memberships: [buildMembership(), buildMembership({ groupId: 'group2', groupName: 'Weekday Aces' })],
};

function buildOtherSession(fields) {
  return buildSession({ id: 'session2', groupId: 'group2', ...fields });
}

/** One session a day, from the day after the launch. */
function buildDailySessions(count) {
  return buildList(count, number =>
    buildSession({ id: `session${number}`, localStartDateTime: `2027-01-${12 + number}T18:30` }),
  );
}

async function openSchedule(sessions, api) {
  const app = await launchApp({ documents: { ...TWO_GROUPS, sessions }, api });
  await pressTab(/^Schedule/);
  return app;
}

describe('list', () => {
  test('lists the sessions of all groups by day', async () => {
    await openSchedule([buildSession(), buildOtherSession({ localStartDateTime: '2027-01-13T07:00' })]);

    expect(getTexts(/^(Tomorrow|Thursday, .*|\d.*M · .*)$/)).toEqual([
      'Tomorrow',
      '7:00 AM · Weekday Aces',
      'Thursday, Jan 14',
      '6:30 PM · Tuesday Smash',
    ]);
  });

  test.each([
    ['2027-01-25T23:30', ['Monday, Jan 25']],
    ['2027-01-26T00:00', []],
  ])('ends after 14 days, with a session at %s', async (localStartDateTime, expectedHeadings) => {
    await openSchedule([buildSession({ localStartDateTime })]);

    expect(getTexts(/day, Jan/)).toEqual(expectedHeadings);
  });

  test('"Show later sessions" skips empty weeks', async () => {
    await openSchedule([buildSession(), buildOtherSession({ localStartDateTime: '2027-03-01T18:30' })]);

    await pressButton('Show later sessions');

    expect(getHeading('Monday, Mar 1')).toBeOnTheScreen();
  });

  test('has no "Show later sessions" without a later session', async () => {
    await openSchedule([buildSession()]);

    expect(queryButton('Show later sessions')).not.toBeOnTheScreen();
  });

  test('a row opens its session', async () => {
    await openSchedule([buildSession()]);

    await pressButton(/Tuesday Smash/);

    expect(getHeading('Thu, 6:30 PM')).toBeOnTheScreen();
  });

  test('one tap answers a session', async () => {
    const { api } = await openSchedule([buildSession()]);

    await pressButton("I'm In");

    expect(getRequests(api.setRsvp)).toMatchObject([{ sessionId: 'session1', status: 'in' }]);
  });

  test('is readable after an offline restart', async () => {
    const app = await openSchedule([buildSession({ confirmedUserIds: ['maya'] })]);

    await app.restartApp({ isOffline: true });
    await pressTab('Schedule');

    expect(screen.getByText("You're in")).toBeOnTheScreen();
  });

  test("reports a group's failed listener above the other groups' sessions", async () => {
    const subscribeToNextSessions = (parameters, observer) =>
      parameters.groupId === 'group2'
        ? failSubscription(parameters, observer)
        : observer.onData([buildSession()]);

    await openSchedule([], { subscribeToNextSessions });

    expect(screen.getByText("Couldn't update every group's sessions.")).toBeOnTheScreen();
  });

  test('the header opens the calendar subscription', async () => {
    await openSchedule([]);

    await pressButton('Calendar subscription');

    expect(getHeading('Your games in your calendar')).toBeOnTheScreen();
  });
});

test.each([
  ['overlaps a confirmed session', { confirmedUserIds: ['maya'] }, '19:59', ['Overlaps 6:30 PM']],
  ['starts as a confirmed session ends', { confirmedUserIds: ['maya'] }, '20:00', []],
  ['overlaps a Maybe', { maybeUserIds: ['maya'] }, '19:00', []],
  ['overlaps a waitlisted session', { waitlistedUserIds: ['maya'] }, '19:00', []],
])('overlap mark of a session that %s', async (description, attendance, localTime, expectedTexts) => {
  await openSchedule([
    buildSession(attendance),
    buildOtherSession({ localStartDateTime: `2027-01-14T${localTime}` }),
  ]);

  expect(getTexts(/^Overlaps/)).toEqual(expectedTexts);
});

describe('unanswered count', () => {
  test('covers 14 days on the tab, the banner and the group row', async () => {
    await launchApp({ documents: { sessions: buildDailySessions(19) } });

    expect(getTab('Schedule, 13 to answer')).toBeOnTheScreen();
    expect(getTexts(/answer$/)).toEqual(['13 sessions need your answer', '13 to answer']);
  });

  test('the banner opens Schedule with the same count', async () => {
    await launchApp({ documents: { sessions: buildDailySessions(7) } });

    await pressButton('7 sessions need your answer');

    expect(getTexts(/answer$/)).toEqual(['7 to answer']);
  });

  test('excludes an answer that is queued offline', async () => {
    const app = await openSchedule([buildSession()]);
    await app.disconnectNetwork();

    await pressButton('Out');

    expect(getTab('Schedule')).toBeOnTheScreen();
  });

  test('includes a session once it is within 14 days', async () => {
    await openSchedule([buildSession({ localStartDateTime: '2027-01-26T18:30' })]);

    await advanceTime(DAY_MS);

    expect(getTab('Schedule, 1 to answer')).toBeOnTheScreen();
  });

  test('survives an offline restart', async () => {
    const app = await launchApp({ documents: { sessions: buildDailySessions(12) } });

    await app.restartApp({ isOffline: true });

    expect(getTab('Schedule, 12 to answer')).toBeOnTheScreen();
  });
});

test('a weekly group reads only its next 10 sessions', async () => {
  const { api } = await launchApp();

  expect(getRequests(api.subscribeToNextSessions)).toEqual([{ groupId: 'group1', limitCount: 10 }]);
});

test('groups of the same sport show their initials', async () => {
  await launchApp({ documents: TWO_GROUPS });

  expect(within(getButton('Weekday Aces')).getByText('W', { includeHiddenElements: true })).toBeOnTheScreen();
});

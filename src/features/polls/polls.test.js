import { screen } from '@testing-library/react-native';

import {
  buildNetworkError,
  buildPoll,
  buildRoster,
  deferNextResponse,
  getButton,
  getHeading,
  getRequests,
  getTab,
  GROUP_LINK,
  launchApp,
  LAUNCH_TIME,
  pressButton,
  pressButtons,
  pressControl,
  pressTab,
  queryButton,
} from '../../../test/support/app';

const POLL_LINK = 'courtfolk://groups/group1/polls/poll1';
const TUESDAY = 'I can play Tue, Jan 19';
const VOTES = { '2027-01-19': ['ben'], '2027-01-20': ['ben', 'priya'] };

function launchOnPoll(pollFields, documents) {
  return launchApp({ link: POLL_LINK, documents: { polls: [buildPoll(pollFields)], ...documents } });
}

const getCheckbox = name => screen.getByRole('checkbox', { name });

describe('voting', () => {
  test('a vote is shown before the response', async () => {
    const { api } = await launchOnPoll();
    deferNextResponse(api.setPollVote);

    await pressControl('checkbox', TUESDAY);

    expect(getCheckbox(TUESDAY)).toBeChecked();
  });

  test('a vote is retained between the response and the snapshot', async () => {
    const { api } = await launchOnPoll();
    api.setPollVote.mockResolvedValueOnce({ revision: 2 });

    await pressControl('checkbox', TUESDAY);

    expect(getCheckbox(TUESDAY)).toBeChecked();
  });

  test('a second vote is sent after the first, with both days', async () => {
    const { api } = await launchOnPoll();
    const response = deferNextResponse(api.setPollVote);
    await pressControl('checkbox', TUESDAY);
    await pressControl('checkbox', 'I can play Thu, Jan 21');
    expect(api.setPollVote).toHaveBeenCalledTimes(1);

    await response.resolve({ revision: 2 });

    expect(getRequests(api.setPollVote)[1].localDates).toEqual(['2027-01-19', '2027-01-21']);
  });

  test('a failed vote is reverted', async () => {
    const { api } = await launchOnPoll();
    api.setPollVote.mockRejectedValueOnce(buildNetworkError());

    await pressControl('checkbox', TUESDAY);

    expect(getCheckbox(TUESDAY)).not.toBeChecked();
  });

  test('"None of these work" sends no days', async () => {
    const { api } = await launchOnPoll();

    await pressButton('None of these work for me');

    expect(getRequests(api.setPollVote)).toEqual([{ pollId: 'poll1', localDates: [] }]);
  });

  test('after an offline start, says that it needs a connection', async () => {
    const app = await launchOnPoll();

    await app.restartApp({ link: POLL_LINK, isOffline: true });

    expect(screen.getByText("You're offline. Voting needs a connection.")).toBeOnTheScreen();
  });
});

describe('picking', () => {
  test('offers the day with the most votes', async () => {
    const { api } = await launchOnPoll({ userIdsByDate: VOTES });

    await pressButtons('Pick Wed, Jan 20', 'Create session');

    expect(getRequests(api.closePoll)).toEqual([{ pollId: 'poll1', localDate: '2027-01-20' }]);
  });

  test('skips a day that has passed', async () => {
    await launchOnPoll({ userIdsByDate: { '2027-01-11': ['ben'], '2027-01-20': [] } });

    expect(getButton(/^Pick /)).toHaveAccessibleName('Pick Wed, Jan 20');
  });

  test('is not offered to a member', async () => {
    await launchOnPoll({ proposerId: 'ben' }, { memberships: buildRoster({ adminIds: ['omar'] }) });

    expect(queryButton(/^Pick /)).not.toBeOnTheScreen();
  });

  test("another organiser's pick opens the session", async () => {
    const app = await launchOnPoll();

    await app.updateDocument('polls', 'poll1', { status: 'picked', sessionId: 'session1' });

    expect(getHeading('Thu, 6:30 PM')).toBeOnTheScreen();
  });
});

test.each([
  [{ status: 'cancelled' }, 'This poll was cancelled'],
  [{ endAt: LAUNCH_TIME }, 'This poll has ended'],
])('a poll with %j says "%s"', async (fields, expectedHeading) => {
  await launchOnPoll(fields);

  expect(getHeading(expectedHeading)).toBeOnTheScreen();
});

test('an open poll needs an answer', async () => {
  await launchApp({ documents: { polls: [buildPoll()], sessions: [] } });

  expect(getTab('Schedule, 1 to answer')).toBeOnTheScreen();
});

test('a poll opens from Schedule', async () => {
  await launchApp({ documents: { polls: [buildPoll()], sessions: [] } });
  await pressTab(/^Schedule/);

  await pressButton(/Jan 19, Jan 20, Jan 21/);

  expect(getHeading('Which days work?')).toBeOnTheScreen();
});

test('a poll with a vote needs no answer', async () => {
  await launchApp({ documents: { polls: [buildPoll({ voterIds: ['maya'] })], sessions: [] } });

  expect(getTab('Schedule')).toBeOnTheScreen();
});

describe('"Find a day" in the Propose form', () => {
  async function openForm() {
    const app = await launchApp({ link: GROUP_LINK, documents: { polls: [buildPoll()] } });
    app.api.createPoll.mockResolvedValue({ pollId: 'poll1' });
    await pressButton('Propose a session');
    await pressControl('radio', 'Find a day');
    return app;
  }

  test('needs a second day', async () => {
    await openForm();

    expect(getButton('Ask the group')).toBeDisabled();
  });

  test('sends the ticked days and the start time', async () => {
    const { api } = await openForm();

    await pressControl('checkbox', 'Fri, Jan 15');
    await pressButton('Ask the group');

    expect(getRequests(api.createPoll)).toMatchObject([
      { localDates: ['2027-01-12', '2027-01-15'], localStartTime: '18:30' },
    ]);
  });

  test('offers no opening time', async () => {
    await openForm();

    await pressButton(/^Sign-up rules/);

    expect(screen.queryByText('Sign-ups open')).not.toBeOnTheScreen();
  });

  test('reports that a request whose response was lost stored other days', async () => {
    const { api } = await openForm();
    api.createPoll.mockRejectedValueOnce(buildNetworkError());
    await pressControl('checkbox', 'Fri, Jan 15');
    await pressButton('Ask the group');

    await pressControl('checkbox', 'Sat, Jan 16');
    await pressButton('Ask the group');

    expect(screen.getByText(/^Your first try had gone through/)).toBeOnTheScreen();
  });
});

test('a day with one voter says so above its Pick button', async () => {
  await launchOnPoll({ proposerId: 'maya', userIdsByDate: { '2027-01-19': ['ben'] } });

  expect(screen.getByText('Only 1 can play so far.')).toBeOnTheScreen();
});

describe('a push that a day has enough players', () => {
  const PUSH_PAYLOAD = {
    notificationId: 'notification1',
    type: 'pollDayReady',
    groupId: 'group1',
    title: 'Enough players for Wed, Jan 20',
    body: 'Tuesday Smash',
    deepLinkUrl: POLL_LINK,
  };

  test('shows no banner on its poll', async () => {
    const app = await launchOnPoll();

    await app.receivePush(PUSH_PAYLOAD);

    expect(screen.queryByText(PUSH_PAYLOAD.title)).toBeNull();
  });

  test('shows a banner on another poll', async () => {
    const app = await launchOnPoll();

    await app.receivePush({ ...PUSH_PAYLOAD, deepLinkUrl: 'courtfolk://groups/group1/polls/poll2' });

    expect(screen.getByText(PUSH_PAYLOAD.title)).toBeOnTheScreen();
  });
});

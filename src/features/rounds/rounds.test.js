import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@courtfolk/functions/domain';

import {
  buildRoster,
  buildRound,
  buildSession,
  deferNextResponse,
  getButton,
  getHeading,
  getRequests,
  getTexts,
  launchOnSession,
  LAUNCH_TIME,
  buildGroup,
  pressButton,
  pressButtons,
  pressControl,
  queryButton,
  SESSION_LINK,
} from '../../../test/support/app';

const PLAYER_IDS = ['maya', 'ben', 'priya', 'omar'];
const GAME_DAY = { startAt: LAUNCH_TIME + 30 * MINUTE_MS, confirmedUserIds: PLAYER_IDS };
const TWO_COURTS = [
  { teamAPlayerIds: ['priya'], teamBPlayerIds: ['omar'] },
  { teamAPlayerIds: ['maya'], teamBPlayerIds: ['ben'] },
];

async function openRound(roundFields, documents) {
  const app = await launchOnSession(GAME_DAY, { rounds: [buildRound(roundFields)], ...documents });
  await pressButton(/^Round 1/);
  return app;
}

test.each([
  ['61 minutes before the start', { startAt: LAUNCH_TIME + 61 * MINUTE_MS }, {}],
  ['with 2 players In', { confirmedUserIds: ['maya', 'ben'] }, {}],
  ['to a member', { proposerId: 'ben' }, { memberships: buildRoster({ adminIds: ['omar'] }) }],
])('Mix courts is not offered %s', async (description, sessionFields, documents) => {
  await launchOnSession({ ...GAME_DAY, ...sessionFields }, documents);

  expect(queryButton(/^Mix courts/)).not.toBeOnTheScreen();
});

test('the first round is for the ticked players, guests included', async () => {
  const confirmedGuests = [{ id: 'guest1', name: 'Alex Kim', hostUserId: null }];
  const { api } = await launchOnSession({ ...GAME_DAY, confirmedGuests });
  await pressButton(/^Mix courts/);

  await pressControl('checkbox', 'Ben Okafor');
  await pressButton('Start round 1');

  expect(getRequests(api.createRound)).toEqual([
    {
      sessionId: 'session1',
      roundNumber: 1,
      playerIds: ['maya', 'priya', 'omar', 'guest1'],
      courtCount: 2,
      teamSize: 1,
    },
  ]);
});

test('doubles needs four ticked players', async () => {
  await launchOnSession(GAME_DAY, { groups: [buildGroup({ sport: 'tableTennis' })] });
  await pressButton(/^Mix tables/);

  await pressControl('checkbox', 'Ben Okafor');

  expect(getButton('Start round 1')).toBeDisabled();
});

test('Next round repeats the setup, without a player who left the group', async () => {
  const { api } = await openRound({ byePlayerIds: ['priya', 'former'] });

  await pressButton('Next round');

  expect(getRequests(api.createRound)).toMatchObject([
    { roundNumber: 2, playerIds: ['maya', 'ben', 'priya'] },
  ]);
});

test('a double tap on Next round sends one request', async () => {
  const { api } = await openRound();
  deferNextResponse(api.createRound);

  await pressButtons('Next round', 'Next round');

  expect(api.createRound).toHaveBeenCalledTimes(1);
});

test('a late arrival can be ticked between rounds', async () => {
  const { api } = await openRound();

  await pressButton("Change who's here");
  await pressControl('checkbox', /^Omar/);
  await pressButton('Start round 2');

  expect(getRequests(api.createRound)[0].playerIds).toContain('omar');
});

test("the user's own court is first", async () => {
  await openRound({ courts: TWO_COURTS, byePlayerIds: [] });

  expect(getTexts(/^Court \d$/)).toEqual(['Court 2', 'Court 1']);
});

test('an earlier round can be viewed', async () => {
  const app = await openRound();
  await app.addDocument('rounds', buildRound({ roundNumber: 2 }));

  await pressControl('radio', 'Round 1');

  expect(getHeading('Round 1')).toBeOnTheScreen();
});

test('a new round replaces the one on screen', async () => {
  const app = await openRound();
  await pressControl('radio', 'Round 1');

  await app.addDocument('rounds', buildRound({ roundNumber: 2 }));

  expect(getHeading('Round 2')).toBeOnTheScreen();
});

test('a round whose response is lost closes the setup', async () => {
  const app = await openRound();
  deferNextResponse(app.api.createRound);
  await pressButtons("Change who's here", 'Start round 2');

  await app.addDocument('rounds', buildRound({ roundNumber: 2 }));

  expect(getHeading('Round 2')).toBeOnTheScreen();
});

test('an undone round does not reopen its setup', async () => {
  const app = await openRound();
  await pressButtons("Change who's here", 'Start round 2');
  await app.addDocument('rounds', buildRound({ roundNumber: 2 }));

  await app.deleteDocument('rounds', 'session1_2');

  expect(getHeading('Round 1')).toBeOnTheScreen();
});

test('undo names the round that was latest when it was tapped', async () => {
  const app = await openRound();
  await pressButton('Undo the latest round');
  await app.addDocument('rounds', buildRound({ roundNumber: 2 }));

  await pressButton('Undo round');

  expect(getRequests(app.api.deleteRound)).toEqual([{ roundId: 'session1_1' }]);
});

test('a member cannot start a round', async () => {
  const sessions = [buildSession({ ...GAME_DAY, proposerId: 'ben' })];

  await openRound({}, { sessions, memberships: buildRoster({ adminIds: ['omar'] }) });

  expect(queryButton('Next round')).not.toBeOnTheScreen();
});

test('the last round is readable after an offline start', async () => {
  const app = await openRound();
  await app.restartApp({ link: SESSION_LINK, isOffline: true });

  await pressButton(/^Round 1/);

  expect(screen.getByText('Sitting out')).toBeOnTheScreen();
});

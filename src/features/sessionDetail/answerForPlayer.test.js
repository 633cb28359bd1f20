import { screen } from '@testing-library/react-native';

import {
  buildNetworkError,
  buildRejection,
  buildRoster,
  deferNextResponse,
  enterText,
  getButton,
  getRequests,
  launchOnSession,
  pressButton,
  pressButtons,
  queryButton,
  advanceTime,
} from '../../../test/support/app';
import { buildRsvp } from '../../../test/support/documentBuilders.mjs';

const MEMBER_DOCUMENTS = { memberships: buildRoster({ adminIds: ['omar'] }) };

async function openBenSheet(sessionFields, documents) {
  const app = await launchOnSession({ confirmedUserIds: ['ben'], ...sessionFields }, documents);
  await pressButton('Ben Okafor');
  return app;
}

test('sends the userId and the baseRevision', async () => {
  const { api } = await openBenSheet({ revision: 7 });

  await pressButton('Mark Ben Out');

  expect(getRequests(api.setRsvp)).toEqual([
    { sessionId: 'session1', userId: 'ben', status: 'out', baseRevision: 7 },
  ]);
});

test('ignores another answer while one is in flight', async () => {
  const { api } = await openBenSheet();
  deferNextResponse(api.setRsvp);

  await pressButtons('Mark Ben Out', 'Mark Ben Maybe');

  expect(api.setRsvp).toHaveBeenCalledTimes(1);
});

test('does not queue a failed answer', async () => {
  const { api } = await openBenSheet();
  api.setRsvp.mockRejectedValue(buildNetworkError());

  await pressButton('Mark Ben Out');
  await advanceTime(60000);

  expect(api.setRsvp).toHaveBeenCalledTimes(1);
});

test('reports a newer answer of the player', async () => {
  const { api } = await openBenSheet();
  api.setRsvp.mockRejectedValue(buildRejection('rsvp-conflict', { status: 'maybe', revision: 2 }));

  await pressButton('Mark Ben Out');

  expect(screen.getByText("The answer for Ben just changed, so yours wasn't saved.")).toBeOnTheScreen();
});

test('names who would get the freed spots and the guest who would go', async () => {
  await openBenSheet({
    capacity: 2,
    confirmedGuests: [{ id: 'guest1', name: 'Alex', hostUserId: 'ben' }],
    waitlistedUserIds: ['priya', 'omar'],
  });

  expect(
    screen.getByText('If Ben is no longer in, Alex (guest) goes too, and Priya and Omar get the spots.'),
  ).toBeOnTheScreen();
});

test('shows who set the answer', async () => {
  await openBenSheet({}, { rsvps: [buildRsvp({ userId: 'ben', actorId: 'omar' })] });

  expect(screen.getByText(/^Set by Omar Haddad /)).toBeOnTheScreen();
});

test('offers a member no answer for another player', async () => {
  await openBenSheet({}, MEMBER_DOCUMENTS);

  expect(queryButton('Mark Ben Out')).not.toBeOnTheScreen();
});

test("does not let the proposer override a player's own Out", async () => {
  const rsvps = [buildRsvp({ userId: 'ben', status: 'out' })];
  await launchOnSession({ proposerId: 'maya', outUserIds: ['ben'] }, { ...MEMBER_DOCUMENTS, rsvps });

  await pressButtons('Show players: Out', 'Ben Okafor');

  expect(screen.getByText(/Only an admin can change that/)).toBeOnTheScreen();
  expect(queryButton('Mark Ben In')).not.toBeOnTheScreen();
});

test('Add player filters the members by name', async () => {
  await launchOnSession();
  await pressButton('Add player');

  await enterText('Search members', ' PRI');

  expect(getButton(/^Priya/)).toBeOnTheScreen();
  expect(queryButton(/^Ben/)).not.toBeOnTheScreen();
});

test("Add player does not offer the user's own row", async () => {
  await launchOnSession();

  await pressButton('Add player');

  expect(screen.getByText(/\(you\)/)).toBeOnTheScreen();
  expect(queryButton(/\(you\)/)).not.toBeOnTheScreen();
});

import { fireEvent, screen, within } from '@testing-library/react-native';

import {
  buildRejection,
  buildSession,
  deferNextResponse,
  getButton,
  getRequests,
  GROUP_LINK,
  launchApp,
  launchOnSession,
  pressButton,
  pressButtons,
  pressControl,
  runAndFlush,
} from '../../../test/support/app';

const RULES_ROW = /^Sign-up rules/;

function chooseChip(fieldLabel, name) {
  return runAndFlush(() =>
    fireEvent.press(within(screen.getByLabelText(fieldLabel)).getByRole('radio', { name })),
  );
}

async function openRulesSheet(capacityLabel) {
  const app = await launchApp({ link: GROUP_LINK });
  await pressButton('Propose a session');
  await pressControl('radio', capacityLabel);
  await pressButton(RULES_ROW);
  return app;
}

describe('in Propose', () => {
  test('sends the chosen rules', async () => {
    const { api } = await openRulesSheet('6');
    deferNextResponse(api.createSession);

    await chooseChip('Sign-ups open', '2 days');
    await chooseChip('Players needed', '4');
    await pressControl('radio', 'Take turns');
    await pressButtons('Done', 'Propose session');

    expect(getRequests(api.createSession)).toMatchObject([
      { rsvpOpenDaysBefore: 2, minPlayerCount: 4, allocationMode: 'roundRobin' },
    ]);
  });

  test('"Other" steps the players needed up to the capacity', async () => {
    await openRulesSheet('4');

    await chooseChip('Players needed', 'Other');
    await pressButtons('More players', 'More players');

    expect(screen.getByText('4 players')).toBeOnTheScreen();
    expect(getButton('More players')).toBeDisabled();
  });

  test('Take turns without a capacity blocks the proposal', async () => {
    await openRulesSheet('No limit');

    await pressControl('radio', 'Take turns');
    await pressButton('Done');

    expect(screen.getByText('Take turns needs a capacity.')).toBeOnTheScreen();
    expect(getButton('Propose session')).toBeDisabled();
  });

  test('a larger capacity clears the error of the players needed', async () => {
    await openRulesSheet('2');
    await chooseChip('Players needed', '4');
    await pressButton('Done');

    await pressControl('radio', '4');

    expect(getButton('Propose session')).toBeEnabled();
  });
});

describe('in Edit', () => {
  async function requireFourPlayers() {
    const app = await launchOnSession({ capacity: 8 });
    await pressButtons('Edit session', RULES_ROW);
    await chooseChip('Players needed', '4');
    await pressButton('Done');
    return app;
  }

  test('sends only the changed rule', async () => {
    const { api } = await requireFourPlayers();

    await pressButton('Save changes');

    expect(getRequests(api.updateSession)).toEqual([
      { sessionId: 'session1', baseRevision: 1, requestId: expect.any(String), minPlayerCount: 4 },
    ]);
  });

  test("shows another member's conflicting rule", async () => {
    const { api } = await requireFourPlayers();
    api.fetchSession.mockResolvedValue(buildSession({ capacity: 8, minPlayerCount: 6, revision: 2 }));
    api.updateSession.mockRejectedValueOnce(
      buildRejection('edit-conflict', { fieldNames: ['minPlayerCount'], revision: 2 }),
    );

    await pressButton('Save changes');

    expect(screen.getByText('Someone else changed the players needed to 6.')).toBeOnTheScreen();
  });
});

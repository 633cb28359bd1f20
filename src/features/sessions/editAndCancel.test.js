import { screen } from '@testing-library/react-native';

import {
  buildGroup,
  buildNetworkError,
  buildRoster,
  buildSession,
  enterText,
  getButton,
  getRequests,
  getTexts,
  launchOnSession,
  LONDON_START,
  pickDate,
  pickStartTime,
  pressButton,
  pressButtons,
  pressControl,
  queryButton,
} from '../../../test/support/app';

describe('permissions', () => {
  test.each([
    ['an admin', 'maya', 'ben', ['Edit session', 'Cancel session']],
    ['the proposer', 'ben', 'maya', ['Edit session', 'Cancel session']],
    ['another member', 'ben', 'ben', []],
  ])('lists the actions permitted to %s', async (description, adminId, proposerId, expectedActions) => {
    await launchOnSession({ proposerId }, { memberships: buildRoster({ adminIds: [adminId] }) });

    await pressButton('Session options');

    expect(getTexts(/^(Edit|Cancel) session$/)).toEqual(expectedActions);
  });
});

describe('editing', () => {
  const BASE_REQUEST = { sessionId: 'session1', baseRevision: 1, requestId: expect.any(String) };

  async function openEditForm(sessionFields) {
    const app = await launchOnSession(sessionFields);
    await pressButton('Edit session');
    return app;
  }

  test("sends only the changed field after another admin's concurrent edit", async () => {
    const app = await openEditForm();
    await enterText('Note (optional)', 'Court 2');
    await app.replaceSession(buildSession({ durationMin: 60, revision: 2 }));

    await pressButton('Save changes');

    expect(getRequests(app.api.updateSession)).toEqual([{ ...BASE_REQUEST, note: 'Court 2' }]);
  });

  test('clears the capacity of a session in progress', async () => {
    const { api } = await openEditForm({ localStartDateTime: '2027-01-12T11:30', capacity: 4 });

    await pressControl('radio', 'No limit');
    await pressButton('Save changes');

    expect(getRequests(api.updateSession)).toEqual([{ ...BASE_REQUEST, capacity: null }]);
  });

  test('rejects a capacity below the confirmed count inline', async () => {
    await openEditForm({ capacity: 4, confirmedUserIds: ['ben', 'priya', 'omar'] });

    await pressControl('radio', '2');

    expect(screen.getByText("3 players are already in, so the capacity can't be lower.")).toBeOnTheScreen();
    expect(getButton('Save changes')).toBeDisabled();
  });

  test('rejects a start in the past inline', async () => {
    await openEditForm({ localStartDateTime: '2027-01-12T18:00' });

    await pickStartTime('09:00');

    expect(screen.getByText('That time has passed. Choose a later one.')).toBeOnTheScreen();
  });

  test('shows court time on a phone in another time zone', async () => {
    await openEditForm(LONDON_START);

    expect(getButton('Start time: 11:00 PM')).toBeOnTheScreen();
  });

  test('sends court time from a phone in another time zone', async () => {
    const { api } = await openEditForm(LONDON_START);

    await pickStartTime('22:00');
    await pressButton('Save changes');

    expect(getRequests(api.updateSession)).toEqual([
      { ...BASE_REQUEST, localStartDateTime: '2027-01-12T22:00' },
    ]);
  });

  test("accepts a court time that daylight saving skips only in the phone's zone", async () => {
    const { api } = await openEditForm(LONDON_START);

    await pickDate('2027-03-14');
    await pickStartTime('02:30');
    await pressButton('Save changes');

    expect(getRequests(api.updateSession)).toMatchObject([{ localStartDateTime: '2027-03-14T02:30' }]);
  });

  test('applies to "This and following" in a series', async () => {
    const { api } = await openEditForm({ seriesId: 'series1' });

    await pressControl('radio', 'This and following');
    await pressControl('radio', '60 min');
    await pressButton('Save changes');

    expect(getRequests(api.updateSession)).toEqual([
      { ...BASE_REQUEST, durationMin: 60, scope: 'following' },
    ]);
  });

  test('"This and following" cannot be saved until a field changes', async () => {
    await openEditForm({ seriesId: 'series1' });

    await pressControl('radio', 'This and following');

    expect(getButton('Save changes')).toBeDisabled();
  });
});

describe('cancelling', () => {
  async function openCancelDialog(sessionFields) {
    const app = await launchOnSession(sessionFields);
    await pressButtons('Session options', 'Cancel session');
    return app;
  }

  test('sends the trimmed reason', async () => {
    const { api } = await openCancelDialog();

    await enterText('Reason (optional)', ' Courts flooded ');
    await pressButton('Cancel session');

    expect(getRequests(api.cancelSession)).toEqual([
      { sessionId: 'session1', cancelReason: 'Courts flooded', scope: 'single' },
    ]);
  });

  test.each([
    ['squash', 'No court available'],
    ['tableTennis', 'No table available'],
  ])('in a %s group, sends the common reason "%s"', async (sport, cancelReason) => {
    const { api } = await launchOnSession({}, { groups: [buildGroup({ sport })] });
    await pressButtons('Session options', 'Cancel session');

    await pressControl('radio', cancelReason);
    await pressButton('Cancel session');

    expect(getRequests(api.cancelSession)).toMatchObject([{ cancelReason }]);
  });

  test('hides the common reasons beside a typed reason', async () => {
    await openCancelDialog();

    await enterText('Reason (optional)', 'Courts flooded');

    expect(screen.queryByLabelText('Common reasons')).not.toBeOnTheScreen();
  });

  test('rejects a reason of 201 characters', async () => {
    await openCancelDialog();

    await enterText('Reason (optional)', 'a'.repeat(201));

    expect(screen.getByText('Keep it to 200 characters.')).toBeOnTheScreen();
    expect(getButton('Cancel session')).toBeDisabled();
  });

  test('applies to "This and following" in a series, without a reason', async () => {
    const { api } = await openCancelDialog({ seriesId: 'series1' });

    await pressControl('radio', 'This and following');
    await pressButton('Cancel sessions');

    expect(getRequests(api.cancelSession)).toEqual([
      { sessionId: 'session1', cancelReason: '', scope: 'following' },
    ]);
  });

  test('a change of scope after a failure removes Retry', async () => {
    const { api } = await openCancelDialog({ seriesId: 'series1' });
    api.cancelSession.mockRejectedValueOnce(buildNetworkError());
    await pressControl('radio', 'This and following');
    await pressButton('Cancel sessions');
    expect(getButton('Retry')).toBeOnTheScreen();

    await pressControl('radio', 'This session');

    expect(queryButton('Retry')).not.toBeOnTheScreen();
  });

  test('retains the reason after a failure', async () => {
    const { api } = await openCancelDialog();
    api.cancelSession.mockRejectedValueOnce(buildNetworkError());
    await enterText('Reason (optional)', 'Courts flooded');

    await pressButton('Cancel session');

    expect(screen.getByLabelText('Reason (optional)')).toHaveDisplayValue('Courts flooded');
  });
});

import { screen } from '@testing-library/react-native';

import {
  buildNetworkError,
  buildRejection,
  buildSession,
  enterText,
  getButton,
  getRequests,
  launchOnSession,
  pickStartTime,
  pressButton,
  pressControl,
} from '../../../test/support/app';

async function openEditForm(sessionFields) {
  const app = await launchOnSession(sessionFields);
  await pressButton('Edit session');
  return app;
}

/** Saves after another admin has made `changes`, of which `fieldName` conflicts. */
async function saveIntoConflict(app, fieldName, changes) {
  await app.replaceSession(buildSession({ ...changes, revision: 2 }));
  app.api.updateSession.mockRejectedValueOnce(
    buildRejection('edit-conflict', { fieldNames: [fieldName], revision: 2 }),
  );
  await pressButton('Save changes');
}

describe('a new time saved after an admin moved the date', () => {
  let app;

  beforeEach(async () => {
    app = await openEditForm();
    await pickStartTime('20:00');
    await saveIntoConflict(app, 'localStartDateTime', {
      localStartDateTime: '2027-02-20T18:30',
      durationMin: 60,
    });
  });

  test('shows their change and retains the typed time', () => {
    expect(screen.getByText(/Someone else moved this to Sat, Feb 20, 6:30 PM/)).toBeOnTheScreen();
    expect(getButton('Start time: 8:00 PM')).toBeOnTheScreen();
  });

  test('shows their values in the untouched fields', () => {
    expect(screen.getByRole('radio', { name: 'Sat, Feb 20' })).toBeChecked();
    expect(screen.getByRole('radio', { name: '60 min' })).toBeChecked();
  });

  test('"Save mine" sends the typed time on their date, based on their revision', async () => {
    await pressButton('Save mine');

    const [{ requestId }, secondRequest] = getRequests(app.api.updateSession);
    expect(secondRequest).toEqual({
      sessionId: 'session1',
      localStartDateTime: '2027-02-20T20:00',
      baseRevision: 2,
      requestId,
    });
  });

  test('closing asks before the typed time is discarded', async () => {
    await pressButton('Close');

    expect(getButton('Keep editing')).toBeOnTheScreen();
  });
});

test('"Use theirs" drops only the conflicting field', async () => {
  const app = await openEditForm();
  await enterText('Note (optional)', 'Court 2');
  await pressControl('radio', '4');
  await saveIntoConflict(app, 'note', { note: 'Court 5' });

  await pressButton('Use theirs');
  await pressButton('Save changes');

  expect(getRequests(app.api.updateSession)[1]).toEqual({
    sessionId: 'session1',
    capacity: 4,
    baseRevision: 2,
    requestId: expect.any(String),
  });
});

describe('after a lost response', () => {
  test('a restored time is sent under the same requestId', async () => {
    const { api } = await openEditForm();
    api.updateSession.mockRejectedValueOnce(buildNetworkError());
    await pickStartTime('20:00');
    await pressButton('Save changes');

    await pickStartTime('18:30');
    await pressButton('Save changes');

    const [{ requestId }, secondRequest] = getRequests(api.updateSession);
    expect(secondRequest).toEqual({
      sessionId: 'session1',
      localStartDateTime: '2027-01-14T18:30',
      baseRevision: 1,
      requestId,
    });
  });

  test('the scope of a series edit cannot change', async () => {
    const { api } = await openEditForm({ seriesId: 'series1' });
    api.updateSession.mockRejectedValueOnce(buildNetworkError());
    await pressControl('radio', 'This and following');
    await pickStartTime('20:00');

    await pressButton('Save changes');

    expect(getButton('Retry')).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'This session' })).not.toBeOnTheScreen();
  });
});

test('a field restored after a rejection is not sent', async () => {
  const { api } = await openEditForm();
  api.updateSession.mockRejectedValueOnce(buildRejection('schedule-change-limit', { maxCount: 20 }));
  await pickStartTime('20:00');
  await pressButton('Save changes');

  await pickStartTime('18:30');
  await pressButton('Save changes');

  expect(getRequests(api.updateSession)[1]).not.toHaveProperty('localStartDateTime');
});

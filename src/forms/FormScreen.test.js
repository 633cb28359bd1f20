import { screen } from '@testing-library/react-native';

import {
  buildNetworkError,
  buildRejection,
  deferNextResponse,
  enterText,
  getButton,
  getHeading,
  getRequests,
  GROUP_LINK,
  launchApp,
  navigateBack,
  pressButton,
  pressButtons,
  pressControl,
  queryButton,
} from '../../test/support/app';

// These tests use Create group to cover the behaviour that every FormScreen shares.
async function openForm() {
  const app = await launchApp({ documents: { memberships: [] } });
  await pressButton('Create group');
  return app;
}

async function openEditedForm() {
  const app = await openForm();
  await enterText('Group name', 'Tuesday Smash');
  return app;
}

describe('submit', () => {
  test('ignores a second press while the request is in flight', async () => {
    const { api } = await openEditedForm();
    deferNextResponse(api.createGroup);
    await pressButton('Create group');

    await pressButton('Create group');

    expect(getButton('Create group')).toBeBusy();
    expect(api.createGroup).toHaveBeenCalledTimes(1);
  });

  test('shows the error message of a rejection', async () => {
    const { api } = await openEditedForm();
    api.createGroup.mockRejectedValueOnce(buildRejection('group-limit'));

    await pressButton('Create group');

    expect(
      screen.getByText('You can be in 30 groups, counting requests. Leave one first.'),
    ).toBeOnTheScreen();
  });

  test('retains the input after a rejection', async () => {
    const { api } = await openEditedForm();
    api.createGroup.mockRejectedValueOnce(buildRejection('group-limit'));

    await pressButton('Create group');

    expect(screen.getByLabelText('Group name')).toHaveDisplayValue('Tuesday Smash');
  });

  test("an edit of another field clears the server's inline rejection", async () => {
    const { api } = await launchApp({ link: GROUP_LINK });
    api.createSession.mockRejectedValueOnce(buildRejection('start-too-far'));
    await pressButtons('Propose a session', 'Propose session');
    expect(screen.getByText('Sessions can start up to 1 year ahead.')).toBeOnTheScreen();

    await pressControl('radio', 'Every week');

    expect(screen.queryByText('Sessions can start up to 1 year ahead.')).not.toBeOnTheScreen();
  });

  test('offline, shows the offline error instead of queueing the request', async () => {
    const app = await openEditedForm();
    await app.disconnectNetwork();

    await pressButton('Create group');
    await app.reconnectNetwork();

    expect(screen.getByText("You're offline. This needs a connection.")).toBeOnTheScreen();
    expect(app.api.createGroup).not.toHaveBeenCalled();
  });

  test('an edit after a failure removes Retry, which would resend the previous input', async () => {
    const { api } = await openEditedForm();
    api.createGroup.mockRejectedValueOnce(buildNetworkError());
    await pressButton('Create group');
    expect(getButton('Retry')).toBeOnTheScreen();

    await enterText('Group name', 'Friday Smash');

    expect(queryButton('Retry')).not.toBeOnTheScreen();
  });

  test('an edit after a lost response is applied to the document that was created', async () => {
    const { api } = await openEditedForm();
    api.createGroup.mockRejectedValueOnce(buildNetworkError()).mockResolvedValue({ groupId: 'group1' });
    await pressButton('Create group');
    await enterText('Group name', 'Friday Smash');

    await pressButton('Create group');

    expect(getRequests(api.updateGroup)).toMatchObject([{ groupId: 'group1', name: 'Friday Smash' }]);
  });

  test('discarding the form after a failure removes Retry', async () => {
    const { api } = await openEditedForm();
    api.createGroup.mockRejectedValueOnce(buildNetworkError());
    await pressButton('Create group');
    expect(getButton('Retry')).toBeOnTheScreen();

    await pressButtons('Close', 'Discard');

    expect(queryButton('Retry')).not.toBeOnTheScreen();
  });
});

describe('closing', () => {
  test('closes an unedited form without confirmation', async () => {
    await openForm();

    await navigateBack('Close');

    expect(getHeading('Groups')).toBeOnTheScreen();
  });

  test('is refused while a save is in flight', async () => {
    const { api } = await openEditedForm();
    deferNextResponse(api.createGroup);
    await pressButton('Create group');

    await navigateBack('Close');

    expect(screen.getByText("You can close this once it's finished saving.")).toBeOnTheScreen();
    expect(queryButton('Discard')).not.toBeOnTheScreen();
  });

  test('is refused for an unedited form while its save is in flight', async () => {
    const { api } = await launchApp({ link: GROUP_LINK });
    deferNextResponse(api.createSession);
    await pressButtons('Propose a session', 'Propose session');

    await navigateBack('Close');

    expect(getButton('Propose session')).toBeBusy();
  });

  test('"Keep editing" returns to the edited form', async () => {
    await openEditedForm();
    await navigateBack('Close');

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Group name')).toHaveDisplayValue('Tuesday Smash');
  });

  test('"Discard" closes the edited form', async () => {
    await openEditedForm();
    await navigateBack('Close');

    await pressButton('Discard');

    expect(getHeading('Groups')).toBeOnTheScreen();
  });
});

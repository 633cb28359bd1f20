import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildNetworkError,
  buildRejection,
  getButton,
  GROUP_LINK,
  launchApp,
  pressButton,
  pressButtons,
} from '../../test/support/app';

const SERVER_ERROR_MESSAGE = 'Something went wrong on our side. Try again in a moment.';

function buildSdkError(code) {
  return Object.assign(new Error(code), { code });
}

function getLoggedErrors(logger) {
  return logger.logError.mock.calls.map(([, error]) => error);
}

test('a normal launch logs nothing', async () => {
  const { logger } = await launchApp({ link: GROUP_LINK });

  expect(getLoggedErrors(logger)).toEqual([]);
});

describe('a failed listener', () => {
  function launchWithListenerError(error) {
    function subscribeToOwnMemberships(parameters, { onError }) {
      const timer = setTimeout(() => onError(error), 0);
      return () => clearTimeout(timer);
    }
    return launchApp({ api: { subscribeToOwnMemberships } });
  }

  test.each([
    ['unavailable', 'Check your connection and try again.'],
    ['permission-denied', SERVER_ERROR_MESSAGE],
    ['failed-precondition', SERVER_ERROR_MESSAGE],
  ])('with the code %s reads "%s"', async (code, message) => {
    await launchWithListenerError(buildSdkError(code));

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('logs an unexpected error', async () => {
    const error = buildSdkError('failed-precondition');

    const { logger } = await launchWithListenerError(error);

    expect(getLoggedErrors(logger)).toEqual([error]);
  });

  test('logs a rules denial from its second occurrence', async () => {
    const error = buildSdkError('permission-denied');
    const { logger } = await launchWithListenerError(error);

    await advanceTime(1000);

    expect(getLoggedErrors(logger)).toEqual([error]);
  });

  test('is the only listener of its query while a screen shows its status', async () => {
    const { api } = await launchWithListenerError(buildSdkError('unavailable'));

    expect(api.subscribeToOwnMemberships).toHaveBeenCalledTimes(1);
  });
});

describe('a failed write', () => {
  async function deleteGroupWithError(error) {
    const app = await launchApp({ link: GROUP_LINK });
    app.api.deleteGroup.mockRejectedValueOnce(error);
    await pressButtons('Group options', 'Delete group', 'Delete group');
    return app;
  }

  test('reports a server error as ours, with Retry', async () => {
    await deleteGroupWithError(buildRejection('server-error'));

    expect(screen.getByText(SERVER_ERROR_MESSAGE)).toBeOnTheScreen();
    expect(getButton('Retry')).toBeOnTheScreen();
  });

  test.each([
    ['a server error', 1, buildRejection('server-error')],
    ['a rules denial', 1, buildSdkError('permission-denied')],
    ['a rejection', 0, buildRejection('not-group-admin')],
    ['a connection failure', 0, buildNetworkError()],
  ])('after %s, the log has %d entries', async (description, entryCount, error) => {
    const { logger } = await deleteGroupWithError(error);

    expect(getLoggedErrors(logger)).toHaveLength(entryCount);
  });
});

describe('an RSVP that causes a server error', () => {
  async function sendRsvpWithError(error) {
    const app = await launchApp();
    app.api.setRsvp.mockRejectedValueOnce(error);
    await pressButton("I'm In");
    return app;
  }

  test('logs it', async () => {
    const error = buildRejection('server-error');

    const { logger } = await sendRsvpWithError(error);

    expect(getLoggedErrors(logger)).toEqual([error]);
  });

  test('is sent again', async () => {
    const { api } = await sendRsvpWithError(buildRejection('server-error'));

    await advanceTime(1000);

    expect(api.setRsvp).toHaveBeenCalledTimes(2);
  });
});

test('logs a corrupt stored slice', async () => {
  const storedItems = { 'persist:device': JSON.stringify({ settings: '{"appearance":"sepia"}' }) };

  const { logger } = await launchApp({ storedItems });

  expect(logger.logError).toHaveBeenCalledWith(
    'The stored slice settings is corrupt and was discarded',
    expect.any(Error),
  );
});

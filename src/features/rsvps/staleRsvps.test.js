import { screen } from '@testing-library/react-native';
import { DAY_MS } from '@courtfolk/functions/domain';

import {
  advanceTime,
  buildRejection,
  buildSession,
  getButton,
  getRequests,
  getTexts,
  GROUP_LINK,
  launchApp,
  launchOnSession,
  pressButton,
  pressButtons,
  SESSION_LINK,
} from '../../../test/support/app';

const PROMPT_MESSAGE = "The time or venue changed, so your “I'm In” wasn't saved. Can you make it?";
const MOVED_FIELDS = { localStartDateTime: '2027-01-16T18:30', revision: 2 };

/** Taps I'm In offline, moves the session to Saturday, and reconnects. */
async function rejectRsvpAfterMove(launchOptions) {
  const app = await launchApp(launchOptions);
  await app.disconnectNetwork();
  await pressButton("I'm In");
  await app.replaceSession(buildSession(MOVED_FIELDS));
  app.api.setRsvp.mockRejectedValueOnce(buildRejection('session-changed', { status: null, revision: 2 }));
  await app.reconnectNetwork();
  return app;
}

describe('baseRevision', () => {
  test('is the revision at the tap, also after a restart and a newer snapshot', async () => {
    const app = await launchApp();
    await app.disconnectNetwork();
    await pressButton("I'm In");
    await app.replaceSession(buildSession(MOVED_FIELDS));

    await app.restartApp();

    expect(getRequests(app.api.setRsvp)).toMatchObject([{ baseRevision: 1 }]);
  });

  test('ignores a change behind the confirmation dialog', async () => {
    const attendance = { capacity: 2, confirmedUserIds: ['maya', 'ben'], waitlistedUserIds: ['omar'] };
    const app = await launchOnSession(attendance);
    await pressButton('Maybe');
    await app.replaceSession(buildSession({ ...attendance, ...MOVED_FIELDS }));

    await pressButton('Give up my spot');

    expect(getRequests(app.api.setRsvp)).toMatchObject([{ baseRevision: 1 }]);
  });

  test('is omitted for a stored entry without one', async () => {
    const entry = {
      sessionId: 'session1',
      groupId: 'group1',
      status: 'in',
      sequenceNumber: 1,
      revision: null,
    };
    const storedValue = JSON.stringify({
      auth: JSON.stringify({ userId: 'maya' }),
      rsvpQueue: JSON.stringify({ deviceId: 'device1', sequenceNumber: 1, entries: [entry] }),
    });

    const { api } = await launchApp({ storedItems: { 'persist:device': storedValue } });

    expect(getRequests(api.setRsvp)).toStrictEqual([
      { sessionId: 'session1', status: 'in', deviceId: 'device1', sequenceNumber: 1 },
    ]);
  });
});

describe('the prompt after session-changed', () => {
  test('shows the new start on Groups', async () => {
    await rejectRsvpAfterMove();

    expect(getTexts(/^Now |Can you make it/)).toEqual(['Now Sat, Jan 16, 6:30 PM', PROMPT_MESSAGE]);
  });

  test('shows no start while the cached session precedes the change', async () => {
    const { api } = await launchApp();
    api.setRsvp.mockRejectedValueOnce(buildRejection('session-changed', { status: null, revision: 2 }));

    await pressButton("I'm In");

    expect(getTexts(/^Now |A session changed/)).toEqual(['A session changed']);
  });

  test.each([
    ['the session', SESSION_LINK],
    ["the session's card", GROUP_LINK],
  ])('shows on %s', async (description, link) => {
    await rejectRsvpAfterMove({ link });

    expect(screen.getByText(PROMPT_MESSAGE)).toBeOnTheScreen();
  });

  test('survives an offline restart', async () => {
    const app = await rejectRsvpAfterMove();

    await app.restartApp({ isOffline: true });

    expect(screen.getByText(PROMPT_MESSAGE)).toBeOnTheScreen();
  });

  test('"Answer again" leads to an RSVP with the new revision', async () => {
    const { api } = await rejectRsvpAfterMove();

    await pressButtons('Answer again', "I'm In");

    expect(getRequests(api.setRsvp)).toMatchObject([{ baseRevision: 1 }, { baseRevision: 2 }]);
  });

  test.each([
    ['an answer', () => pressButton('Out')],
    ['Dismiss', () => pressButton('Dismiss')],
    [
      'a cancellation',
      app => app.replaceSession(buildSession({ ...MOVED_FIELDS, status: 'cancelled', revision: 3 })),
    ],
    [
      'an answer on another phone',
      app => app.replaceSession(buildSession({ ...MOVED_FIELDS, outUserIds: ['maya'], revision: 3 })),
    ],
    ["the session's end", () => advanceTime(5 * DAY_MS)],
    [
      'leaving the group',
      app => app.updateDocument('memberships', 'group1_maya', { status: 'removed', removalReason: 'left' }),
    ],
    ['a change of account', app => app.setSignedInUserId('ben')],
  ])('is removed by %s', async (description, act) => {
    const app = await rejectRsvpAfterMove();
    expect(screen.getByText(PROMPT_MESSAGE)).toBeOnTheScreen();

    await act(app);

    expect(screen.queryByText(PROMPT_MESSAGE)).not.toBeOnTheScreen();
  });

  test('is removed by a tap on the answer that still stands', async () => {
    const { api } = await launchOnSession({ confirmedUserIds: ['maya'] });
    api.setRsvp.mockRejectedValueOnce(buildRejection('session-changed', { status: 'in', revision: 2 }));
    await pressButton('Maybe');
    expect(screen.getByText(/your answer is still “I'm In”/)).toBeOnTheScreen();

    await pressButton("I'm In");

    expect(getTexts(/Can you make it/)).toEqual([]);
  });
});

test('rsvp-conflict keeps and names the answer from another phone', async () => {
  const app = await launchApp();
  await app.disconnectNetwork();
  await pressButton('Maybe');
  await app.replaceSession(buildSession({ confirmedUserIds: ['maya'], revision: 2 }));
  app.api.setRsvp.mockRejectedValueOnce(buildRejection('rsvp-conflict', { status: 'in', revision: 2 }));

  await app.reconnectNetwork();

  expect(getButton("I'm In")).toBeSelected();
  expect(
    screen.getByText(/You answered “I'm In” on another phone, and that answer stands/),
  ).toBeOnTheScreen();
});

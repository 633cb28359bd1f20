import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '@courtfolk/functions/domain';

import {
  advanceTime,
  buildNetworkError,
  buildRejection,
  buildSession,
  deferNextResponse,
  getButton,
  getRequests,
  getTexts,
  LAUNCH_TIME,
  launchApp,
  pressButton,
  pressButtons,
  QUERY_RETRY_DELAY_MS,
} from '../../../test/support/app';

// Each test sets the RSVP from the "Up next" card on Groups.

async function queueRsvpsOffline(...buttonNames) {
  const app = await launchApp();
  await app.disconnectNetwork();
  await pressButtons(...buttonNames);
  return app;
}

describe('online', () => {
  test('a tap selects the button before the server responds', async () => {
    const { api } = await launchApp();
    deferNextResponse(api.setRsvp);

    await pressButton("I'm In");

    expect(getButton("I'm In")).toBeSelected();
  });

  test('a tap triggers haptic feedback before the server responds', async () => {
    const { api, hapticService } = await launchApp();
    deferNextResponse(api.setRsvp);

    await pressButton("I'm In");

    expect(hapticService.triggerLightImpact).toHaveBeenCalledTimes(1);
  });

  test('the button stays selected between the response and the snapshot that includes it', async () => {
    const app = await launchApp();
    app.api.setRsvp.mockResolvedValue({ status: 'in', waitlisted: false, revision: 3 });
    await pressButton("I'm In");

    await app.replaceSession(buildSession({ confirmedUserIds: ['ben'], revision: 2 }));

    expect(getButton("I'm In")).toBeSelected();
  });

  test("a later RSVP from another device replaces this device's confirmed RSVP", async () => {
    const app = await launchApp();
    app.api.setRsvp.mockResolvedValue({ status: 'in', waitlisted: false, revision: 2 });
    await pressButton("I'm In");

    await app.replaceSession(buildSession({ outUserIds: ['maya'], revision: 3 }));

    expect(getButton('Out')).toBeSelected();
  });

  test('a tap on the selected status sends no request', async () => {
    const { api } = await launchApp({
      documents: { sessions: [buildSession({ confirmedUserIds: ['maya'] })] },
    });

    await pressButton("I'm In");

    expect(api.setRsvp).not.toHaveBeenCalled();
  });

  test('shows a toast when the response is waitlisted', async () => {
    const { api } = await launchApp();
    api.setRsvp.mockResolvedValue({ status: 'in', waitlisted: true, revision: 2 });

    await pressButton("I'm In");

    expect(screen.getByText("You're on the waitlist for Thu, Jan 14, 6:30 PM.")).toBeOnTheScreen();
  });

  test('a request shows as pending only after 1 second', async () => {
    const { api } = await launchApp();
    deferNextResponse(api.setRsvp);
    await pressButton("I'm In");
    expect(screen.queryByText('pending')).not.toBeOnTheScreen();

    await advanceTime(1000);

    expect(screen.getByText('pending')).toBeOnTheScreen();
  });
});

describe('a second tap while the first is in flight', () => {
  async function sendInThenOut() {
    const { api } = await launchApp();
    const firstResponse = deferNextResponse(api.setRsvp);
    deferNextResponse(api.setRsvp);
    await pressButtons("I'm In", 'Out');
    return { api, firstResponse };
  }

  test('is sent immediately, with the same deviceId and a higher sequenceNumber', async () => {
    const { api } = await sendInThenOut();

    const requests = getRequests(api.setRsvp);

    expect(requests).toEqual([
      {
        sessionId: 'session1',
        status: 'in',
        baseRevision: 1,
        sequenceNumber: 1,
        deviceId: expect.any(String),
      },
      {
        sessionId: 'session1',
        status: 'out',
        baseRevision: 1,
        sequenceNumber: 2,
        deviceId: requests[0].deviceId,
      },
    ]);
  });

  test('stays selected when the first response arrives', async () => {
    const { firstResponse } = await sendInThenOut();

    await firstResponse.resolve({ status: 'in', waitlisted: false, revision: 2 });

    expect(getButton('Out')).toBeSelected();
  });

  test('stops the retries of the first', async () => {
    const { api, firstResponse } = await sendInThenOut();

    await firstResponse.reject(buildNetworkError());
    await advanceTime(MINUTE_MS);

    expect(api.setRsvp).toHaveBeenCalledTimes(2);
  });
});

describe('offline', () => {
  test('an RSVP is shown as pending beside the unchanged headcount', async () => {
    await queueRsvpsOffline("I'm In");

    expect(getTexts(/pending|maybe/)).toEqual(['0 in · 0 maybe · 0 out', 'pending']);
  });

  test('after reconnecting, the updated headcount replaces the pending state', async () => {
    const app = await queueRsvpsOffline('Out');
    app.api.setRsvp.mockResolvedValue({ status: 'out', waitlisted: false, revision: 2 });

    await app.reconnectNetwork();
    await app.replaceSession(buildSession({ outUserIds: ['maya'], revision: 2 }));
    await advanceTime(1000);

    expect(getTexts(/pending|maybe/)).toEqual(['0 in · 0 maybe · 1 out']);
  });

  test('In, Out, In sends only the last RSVP', async () => {
    const app = await queueRsvpsOffline("I'm In", 'Out', "I'm In");

    await app.reconnectNetwork();

    expect(getRequests(app.api.setRsvp)).toMatchObject([{ status: 'in', sequenceNumber: 3 }]);
  });

  test('a queued RSVP is still shown after an offline restart', async () => {
    const app = await queueRsvpsOffline('Maybe');

    await app.restartApp({ isOffline: true });

    expect(getButton('Maybe')).toBeSelected();
    expect(screen.getByText('pending')).toBeOnTheScreen();
  });

  test('an RSVP is sent at the next launch when the app is killed immediately after the tap', async () => {
    const app = await queueRsvpsOffline('Maybe');
    deferNextResponse(app.api.setRsvp);

    await app.killAndRestartApp();

    expect(getRequests(app.api.setRsvp)).toMatchObject([{ status: 'maybe', sequenceNumber: 1 }]);
  });

  describe.each([
    ['session-cancelled', "Your answer for Thu, Jan 14, 6:30 PM wasn't saved. The session was cancelled."],
    ['session-ended', "Your answer for Thu, Jan 14, 6:30 PM wasn't saved. The session has ended."],
    [
      'not-group-member',
      "Your answer for Thu, Jan 14, 6:30 PM wasn't saved. You're no longer in this group.",
    ],
  ])('a replay rejected with %s', (errorCode, expectedMessage) => {
    test('shows a toast', async () => {
      const app = await queueRsvpsOffline("I'm In");
      app.api.setRsvp.mockRejectedValue(buildRejection(errorCode));

      await app.reconnectNetwork();

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    });

    test('deselects the button', async () => {
      const app = await queueRsvpsOffline("I'm In");
      app.api.setRsvp.mockRejectedValue(buildRejection(errorCode));
      expect(getButton("I'm In")).toBeSelected();

      await app.reconnectNetwork();

      expect(getButton("I'm In")).not.toBeSelected();
    });
  });

  test('a queued RSVP does not replay under another account', async () => {
    const app = await queueRsvpsOffline("I'm In");

    await app.setSignedInUserId('ben');
    await app.reconnectNetwork();
    await advanceTime(QUERY_RETRY_DELAY_MS);

    expect(getButton("I'm In")).not.toBeSelected();
    expect(app.api.setRsvp).not.toHaveBeenCalled();
  });
});

describe('retries', () => {
  test.each([
    ['a lost response', buildNetworkError()],
    ['an unauthenticated rejection', buildRejection('unauthenticated')],
  ])('after %s, the identical request is sent again', async (description, error) => {
    const { api } = await launchApp();
    api.setRsvp.mockRejectedValueOnce(error);
    await pressButton("I'm In");

    await advanceTime(1000);

    const [firstRequest, ...retriedRequests] = getRequests(api.setRsvp);
    expect(retriedRequests).toEqual([firstRequest]);
  });

  test('the delay doubles after each failure', async () => {
    const { api } = await launchApp();
    const attemptOffsetsMs = [];
    api.setRsvp.mockImplementation(async () => {
      attemptOffsetsMs.push(Date.now() - LAUNCH_TIME);
      throw buildNetworkError();
    });
    await pressButton("I'm In");

    for (let elapsedMs = 0; elapsedMs < 15000; elapsedMs += 1000) {
      await advanceTime(1000);
    }

    expect(attemptOffsetsMs).toEqual([0, 1000, 3000, 7000, 15000]);
  });

  test('stop once the server has responded', async () => {
    const { api } = await launchApp();
    api.setRsvp.mockResolvedValue({ status: 'in', waitlisted: false, revision: 2 });
    await pressButton("I'm In");

    await advanceTime(MINUTE_MS);

    expect(api.setRsvp).toHaveBeenCalledTimes(1);
  });

  test('a return to the foreground skips the retry delay', async () => {
    const app = await launchApp();
    app.api.setRsvp.mockRejectedValueOnce(buildNetworkError());
    await pressButton("I'm In");
    await app.moveToBackground();

    await app.moveToForeground();

    expect(app.api.setRsvp).toHaveBeenCalledTimes(2);
  });

  test('the sequenceNumber continues after a restart', async () => {
    const app = await launchApp();
    await pressButton("I'm In");
    await app.restartApp();

    await pressButton('Out');

    expect(getRequests(app.api.setRsvp)).toMatchObject([{ sequenceNumber: 1 }, { sequenceNumber: 2 }]);
  });
});

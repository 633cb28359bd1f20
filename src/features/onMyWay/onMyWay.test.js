import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '@courtfolk/functions/domain';

import {
  advanceTime,
  buildRejection,
  getButton,
  getPickerOptions,
  getRequests,
  getTexts,
  LAUNCH_TIME,
  launchOnSession,
  pickOption,
  pressButton,
  queryButton,
} from '../../../test/support/app';
import { buildOnMyWay } from '../../../test/support/documentBuilders.mjs';

const SAFETY_NOTICE = 'Never use the app while driving.';

/** Opens a session that starts today at `localTime`, with Maya confirmed. LAUNCH_TIME is 12:00. */
function openSessionAt(localTime, sessionFields) {
  return launchOnSession({
    localStartDateTime: `2027-01-12T${localTime}`,
    confirmedUserIds: ['maya', 'ben'],
    ...sessionFields,
  });
}

async function openSheet() {
  const app = await openSessionAt('12:30');
  await pressButton('On my way');
  return app;
}

describe('button', () => {
  test('appears with the safety notice exactly 60 minutes before the start', async () => {
    await openSessionAt('13:30');
    await advanceTime(30 * MINUTE_MS - 1);
    expect(queryButton('On my way')).not.toBeOnTheScreen();

    await advanceTime(1);

    expect(getTexts(/On my way|driving/)).toEqual(['On my way', SAFETY_NOTICE]);
  });

  test('appears on return from the background, where timers do not run', async () => {
    const app = await openSessionAt('13:30');
    await app.moveToBackground();
    jest.setSystemTime(LAUNCH_TIME + 45 * MINUTE_MS);

    await app.moveToForeground();

    expect(getButton('On my way')).toBeOnTheScreen();
  });

  test('remains visible until exactly the end time', async () => {
    await openSessionAt('11:00');
    await advanceTime(30 * MINUTE_MS - 1);
    expect(getButton('On my way')).toBeOnTheScreen();

    await advanceTime(1);

    expect(queryButton('On my way')).not.toBeOnTheScreen();
  });

  test.each([
    ['has a Maybe RSVP', { confirmedUserIds: [], maybeUserIds: ['maya'] }],
    ['is on the waitlist', { capacity: 2, confirmedUserIds: ['ben', 'omar'], waitlistedUserIds: ['maya'] }],
  ])('is hidden from a player who %s', async (description, sessionFields) => {
    await openSessionAt('12:30', sessionFields);

    expect(getTexts(/On my way|Starts in/)).toEqual(['Starts in 30 min']);
  });

  test('is hidden while an "in" RSVP is pending', async () => {
    const app = await openSessionAt('12:30', { confirmedUserIds: [] });
    await app.disconnectNetwork();

    await pressButton("I'm In");

    expect(queryButton('On my way')).not.toBeOnTheScreen();
  });
});

describe('sheet', () => {
  test('offers the five lateness choices', async () => {
    await openSheet();

    expect(getPickerOptions('Lateness')).toEqual([
      'On time',
      '5 minutes late',
      '10 minutes late',
      '15 minutes late',
      '30 minutes late',
    ]);
  });

  test('previews the message', async () => {
    await openSheet();

    await pickOption('Lateness', '10 minutes late');

    expect(screen.getByText('The group will see: “Maya Chen is running 10 min late”')).toBeOnTheScreen();
  });

  test('sends the selected lateMinutes', async () => {
    const { api } = await openSheet();
    await pickOption('Lateness', '10 minutes late');

    await pressButton('Let the group know');

    expect(getRequests(api.sendOnMyWay)).toEqual([{ sessionId: 'session1', lateMinutes: 10 }]);
  });

  test('shows a confirmation toast after sending', async () => {
    await openSheet();
    await pickOption('Lateness', '10 minutes late');

    await pressButton('Let the group know');

    expect(screen.getByText("The group knows you're on your way.")).toBeOnTheScreen();
  });

  test('shows the error message for on-my-way-cooldown', async () => {
    const { api } = await openSheet();
    api.sendOnMyWay.mockRejectedValueOnce(buildRejection('on-my-way-cooldown'));

    await pressButton('Let the group know');

    expect(getTexts(/^Not sent|^The group/)).toEqual([
      'Not sent. You can tell the group once every 5 minutes, even if you have changed your answer since.',
    ]);
  });

  test('offline, shows the offline error instead of sending', async () => {
    const app = await openSheet();
    await app.disconnectNetwork();

    await pressButton('Let the group know');

    expect(screen.getByText("You're offline. This needs a connection.")).toBeOnTheScreen();
    expect(app.api.sendOnMyWay).not.toHaveBeenCalled();
  });
});

describe('after sending', () => {
  async function openSentState() {
    const app = await openSessionAt('12:30');
    await app.addDocument('onMyWay', buildOnMyWay({ userId: 'maya', lateMinutes: 10 }));
    return app;
  }

  test('the button is labelled "Sent", with the safety notice', async () => {
    await openSentState();

    expect(getTexts(/^Sent|driving/)).toEqual(['Sent', SAFETY_NOTICE]);
  });

  test('a press 1 ms before the 5-minute cooldown ends shows the remaining time', async () => {
    await openSentState();
    await advanceTime(5 * MINUTE_MS - 1);

    await pressButton('Sent');

    expect(screen.getByText('The group knows. You can send an update in 1 min.')).toBeOnTheScreen();
  });

  test('an update can be sent after 5 minutes', async () => {
    const { api } = await openSentState();
    await advanceTime(5 * MINUTE_MS);

    await pressButton('Sent · Update');
    await pickOption('Lateness', '30 minutes late');
    await pressButton('Let the group know');

    expect(getRequests(api.sendOnMyWay)).toEqual([{ sessionId: 'session1', lateMinutes: 30 }]);
  });

  test("the attendee list shows each player's lateness", async () => {
    const app = await openSentState();

    await app.addDocument('onMyWay', buildOnMyWay({ userId: 'ben', lateMinutes: 0 }));

    expect(getButton('Maya Chen (you), 10 min late')).toHaveTextContent(/\+10 min/);
    expect(getButton('Ben Okafor, On time')).toHaveTextContent(/On time/);
  });

  test('the button resets when the server deletes the record', async () => {
    const app = await openSentState();

    await app.deleteDocument('onMyWay', 'session1_maya');

    expect(getButton('On my way')).toBeOnTheScreen();
  });
});

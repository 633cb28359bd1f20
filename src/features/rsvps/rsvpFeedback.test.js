import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildRejection,
  buildSession,
  getHeading,
  getRequests,
  getTexts,
  GROUP_LINK,
  launchApp,
  launchOnSession,
  pressButton,
  pressButtons,
  SESSION_LINK,
} from '../../../test/support/app';

test('a push banner is deferred until the toast of a rejected RSVP times out', async () => {
  const app = await launchApp();
  app.api.setRsvp.mockRejectedValue(buildRejection('session-cancelled'));
  await pressButton("I'm In");

  await app.receivePush({ notificationId: 'push1', title: 'Cancelled: Thursday', deepLinkUrl: SESSION_LINK });
  expect(screen.getByText(/wasn't saved/)).toBeOnTheScreen();
  await advanceTime(7000);

  expect(screen.getByText('Cancelled: Thursday')).toBeOnTheScreen();
});

test('a session with a queued RSVP is excluded from the "to answer" count', async () => {
  const app = await launchApp();
  await app.disconnectNetwork();
  expect(getTexts(/to answer/)).toEqual(['1 to answer']);

  await pressButton('Maybe');

  expect(getTexts(/to answer/)).toEqual([]);
});

test('the card of a session in progress shows a pending RSVP', async () => {
  const session = buildSession({ localStartDateTime: '2027-01-12T11:30', maybeUserIds: ['maya'] });
  const app = await launchApp({ documents: { sessions: [session] } });
  await app.disconnectNetwork();
  await pressButton("I'm In");

  await app.openLink(GROUP_LINK);

  expect(getTexts(/^(Playing now|pending)$/)).toEqual(['Playing now', 'pending']);
});

describe('leaving the waitlist', () => {
  function launchOnWaitlist(waitlistedUserIds) {
    return launchOnSession({ capacity: 2, confirmedUserIds: ['ben', 'priya'], waitlistedUserIds });
  }

  test.each(['Maybe', 'Out'])('%s asks first when a player is behind', async label => {
    const { api } = await launchOnWaitlist(['maya', 'omar']);

    await pressButton(label);

    expect(getHeading('Leave the waitlist?')).toBeOnTheScreen();
    expect(api.setRsvp).not.toHaveBeenCalled();
  });

  test('sends the RSVP after confirmation', async () => {
    const { api } = await launchOnWaitlist(['maya', 'omar']);

    await pressButtons('Maybe', 'Leave the waitlist');

    expect(getRequests(api.setRsvp)).toMatchObject([{ status: 'maybe' }]);
  });

  test('needs no confirmation from the last position', async () => {
    const { api } = await launchOnWaitlist(['omar', 'maya']);

    await pressButton('Maybe');

    expect(getRequests(api.setRsvp)).toMatchObject([{ status: 'maybe' }]);
  });
});

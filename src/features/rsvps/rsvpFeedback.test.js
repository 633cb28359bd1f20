import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildRejection,
  getTexts,
  launchApp,
  pressButton,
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

import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildSession,
  getRequests,
  getTexts,
  GROUP_LINK,
  launchApp,
  pressButton,
  pressButtons,
} from '../../../../test/support/app';

/** Opens the Sessions tab with an answered next session, and `session2` as its only row. */
function openRow(sessionFields) {
  const sessions = [
    buildSession({ id: 'session1', maybeUserIds: ['maya'] }),
    buildSession({ id: 'session2', localStartDateTime: '2027-01-16T09:00', ...sessionFields }),
  ];
  return launchApp({ link: GROUP_LINK, documents: { sessions } });
}

test.each([
  ["I'm In", 'in'],
  ['Out', 'out'],
])('sends "%s" in one tap', async (label, status) => {
  const { api } = await openRow();

  await pressButton(label);

  expect(getRequests(api.setRsvp)).toMatchObject([{ sessionId: 'session2', status }]);
});

test('shows an offline answer as pending', async () => {
  const app = await openRow();
  await app.disconnectNetwork();

  await pressButton("I'm In");

  expect(getTexts(/^(pending|I'm In)$/)).toEqual(['pending']);
});

test('ignores the second tap of a double tap', async () => {
  const app = await openRow();
  await app.disconnectNetwork();

  await pressButtons("I'm In", 'pending');

  expect(screen.queryByText('Change your answer')).toBeNull();
});

test('corrects a wrong tap from the status pill', async () => {
  const app = await openRow();
  await app.disconnectNetwork();
  await pressButton('Out');
  await advanceTime(500);

  await pressButtons('pending', "I'm In");
  await app.reconnectNetwork();

  expect(getRequests(app.api.setRsvp)).toMatchObject([{ sessionId: 'session2', status: 'in' }]);
});

test('asks before giving up a spot that another player is waiting for', async () => {
  await openRow({ capacity: 2, confirmedUserIds: ['maya', 'ben'], waitlistedUserIds: ['omar'] });

  await pressButtons("You're in", 'Out');

  expect(screen.getByText('Give up your spot?')).toBeOnTheScreen();
});

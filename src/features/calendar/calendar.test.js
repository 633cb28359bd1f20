import Clipboard from '@react-native-clipboard/clipboard';
import { screen, within } from '@testing-library/react-native';

import { getRequests, launchApp, pressButton, pressButtons } from '../../../test/support/app';

const FEED_URL = 'https://example.com/web/calendar/token1';

async function openCalendarSheet() {
  const app = await launchApp();
  app.api.createCalendarLink.mockResolvedValue({ url: FEED_URL });
  await pressButtons('Settings', 'Calendar subscription');
  return app;
}

test('passes the feed to the calendar app', async () => {
  const { linkService } = await openCalendarSheet();

  await pressButton('Subscribe on this phone');

  expect(linkService.openCalendarFeed).toHaveBeenCalledWith(FEED_URL);
});

test('explains the alternative when no app opens the feed', async () => {
  const { linkService } = await openCalendarSheet();
  linkService.openCalendarFeed.mockRejectedValue(new Error('No activity handles webcal:'));

  await pressButton('Subscribe on this phone');

  expect(screen.getByText(/No app on this phone can subscribe/)).toBeOnTheScreen();
});

test('copies the link', async () => {
  await openCalendarSheet();

  await pressButton('Copy link');

  expect(Clipboard.setString).toHaveBeenLastCalledWith(FEED_URL);
});

test('rotates the token once after confirmation', async () => {
  const { api } = await openCalendarSheet();

  await pressButtons('Replace link', 'Replace link');

  expect(getRequests(api.createCalendarLink)).toEqual([{ shouldRotateToken: true }]);
});

test.each([
  [['Copy link'], 'Link copied.'],
  [['Replace link', 'Replace link'], 'Link replaced. Subscribe again to use the new one.'],
])('confirms %j inside the sheet', async (buttonLabels, expectedMessage) => {
  await openCalendarSheet();

  await pressButtons(...buttonLabels);

  const sheet = within(screen.getByLabelText('Your games in your calendar'));
  expect(sheet.getByText(expectedMessage)).toBeOnTheScreen();
});

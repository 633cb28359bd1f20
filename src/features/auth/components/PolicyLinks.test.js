import { screen } from '@testing-library/react-native';

import { launchApp, pressControl, pressTab } from '../../../../test/support/app';

test('Sign-in opens the privacy policy', async () => {
  const { linkService } = await launchApp({ userId: null });

  await pressControl('link', 'Privacy');

  expect(linkService.openWebPage).toHaveBeenCalledWith('https://example.com/web/privacy');
});

test('Settings opens the support page', async () => {
  const { linkService } = await launchApp();
  await pressTab('Settings');

  await pressControl('link', 'Support');

  expect(linkService.openWebPage).toHaveBeenCalledWith('https://example.com/web/support');
});

test('reports a page that cannot open', async () => {
  const { linkService } = await launchApp({ userId: null });
  linkService.openWebPage.mockRejectedValueOnce(new Error('no activity'));

  await pressControl('link', 'Terms');

  expect(screen.getByText("Couldn't open your browser.")).toBeOnTheScreen();
});

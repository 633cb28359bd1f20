import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';

import {
  getHeading,
  getTab,
  GROUP_LINK,
  launchApp,
  navigateBack,
  pressButton,
  pressTab,
  SESSION_LINK,
} from '../../test/support/app';

test('the app opens on Groups', async () => {
  await launchApp();

  expect(getTab('Groups')).toBeSelected();
});

describe.each(['Schedule', 'Notifications', 'Settings'])('on %s', tabName => {
  const tabPattern = new RegExp(`^${tabName}`);

  test('a link opens its session', async () => {
    const app = await launchApp();
    await pressTab(tabPattern);

    await app.openLink(SESSION_LINK);

    expect(getHeading('Thu, 6:30 PM')).toBeOnTheScreen();
  });

  test('back from a link returns to the tab', async () => {
    const app = await launchApp();
    await pressTab(tabPattern);
    await app.openLink(SESSION_LINK);

    await navigateBack('Back');

    expect(getTab(tabPattern)).toBeSelected();
  });

  if (Platform.OS === 'android') {
    test('the system back button selects Groups', async () => {
      await launchApp();
      await pressTab(tabPattern);

      await navigateBack();

      expect(getTab('Groups')).toBeSelected();
    });
  }
});

test('a removal explains itself when the session was opened from Schedule', async () => {
  const app = await launchApp();
  await pressTab(/^Schedule/);
  await pressButton(/Tuesday Smash/);

  await app.updateDocument('memberships', 'group1_maya', { status: 'removed', removalReason: 'removed' });

  expect(screen.getByText('An admin removed you from Tuesday Smash.')).toBeOnTheScreen();
});

describe('the status bar', () => {
  function listStatusBarStyles() {
    return screen.UNSAFE_getAllByType(ScreenStackItem).map(({ props }) => props.statusBarStyle);
  }

  test('is dark on a light screen', async () => {
    await launchApp();

    expect(listStatusBarStyles()).toEqual(['dark']);
  });

  test('is light over a court header, and unchanged on the screen below', async () => {
    await launchApp({ link: GROUP_LINK });

    expect(listStatusBarStyles()).toEqual(['dark', 'light']);
  });
});

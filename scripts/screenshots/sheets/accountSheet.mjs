import { disconnectNetwork } from '../faultSteps.mjs';
import { createSessionFixture, createUserFixture } from '../fixtures.mjs';
import { selectSampleUser } from '../sampleFixtures.mjs';
import { launchApp, scrollToEnd, selectTab, tapButton, toggleSwitch, waitForText } from '../steps.mjs';

function suspendFirestoreCommits({ page }) {
  return page.route(/documents:commit/, () => {});
}

export const ACCOUNT_SHEET = {
  name: 'account',
  flows: [
    {
      createFixture: selectSampleUser('maya'),
      scenes: [
        {
          name: 'Notifications',
          steps: [launchApp(), selectTab('Notifications'), waitForText('asked to join')],
        },
        { name: 'Settings', steps: [selectTab('Settings'), waitForText('Appearance')] },
        { name: 'Edit profile', steps: [tapButton(/^Edit profile/), waitForText('Display name')] },
        {
          name: 'View terms',
          steps: [tapButton('Close'), tapButton('View terms'), waitForText('Published')],
        },
        {
          name: 'Delete account, last admin',
          steps: [tapButton('Back'), tapButton('Delete account'), waitForText("You're the only admin")],
        },
        { name: 'Choose an admin', steps: [tapButton(/^Choose an admin/), waitForText('Ben Okafor')] },
      ],
    },
    {
      createFixture: createUserFixture,
      scenes: [
        {
          name: 'Settings, end',
          steps: [launchApp(), selectTab('Settings'), toggleSwitch('On my way'), scrollToEnd()],
        },
        { name: 'Delete account', steps: [tapButton('Delete account'), waitForText('What we delete')] },
        {
          name: 'Delete account dialog',
          steps: [tapButton('Delete my account'), waitForText('Delete your account?')],
        },
      ],
    },
    {
      createFixture: createUserFixture,
      scenes: [
        {
          name: 'Settings, saving a toggle',
          steps: [suspendFirestoreCommits, launchApp(), selectTab('Settings'), toggleSwitch('Reminders')],
        },
      ],
    },
    {
      createFixture: createSessionFixture,
      scenes: [
        {
          name: 'Sign out dialog, queued RSVP',
          steps: [
            launchApp(),
            waitForText('Proposed by'),
            disconnectNetwork(),
            tapButton('Maybe'),
            tapButton('Back'),
            selectTab('Settings'),
            tapButton('Sign out'),
            waitForText('Sign out now?'),
          ],
        },
      ],
    },
  ],
};

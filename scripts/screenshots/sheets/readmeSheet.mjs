import { selectSampleSession, selectSampleUser } from '../sampleFixtures.mjs';
import { launchApp, selectChip, selectTab, tapButton, waitForContent, waitForText } from '../steps.mjs';

/** The five screens of docs/images/screens.png. */
export const README_SHEET = {
  name: 'readme',
  colorSchemes: ['light'],
  flows: [
    {
      createFixture: selectSampleUser('maya'),
      scenes: [
        { name: 'Groups', steps: [launchApp(), waitForText('1 request', ' to answer')] },
        { name: 'Schedule', steps: [selectTab('Schedule'), waitForContent()] },
        {
          name: 'Group home',
          steps: [
            selectTab('Groups'),
            tapButton(/Dink Dynasty.*36 members/),
            waitForText('Upcoming'),
            waitForContent(),
          ],
        },
        { name: 'Propose a session', steps: [tapButton('Propose a session'), selectChip('8')] },
      ],
    },
    {
      createFixture: selectSampleSession('oneSpotLeft', 'maya'),
      scenes: [{ name: 'Session detail', steps: [launchApp(), waitForText('Open'), waitForContent()] }],
    },
  ],
};

import { selectSampleGroup, selectSampleUser } from '../sampleFixtures.mjs';
import {
  fillField,
  launchApp,
  selectChip,
  selectOption,
  tapButton,
  waitForContent,
  waitForText,
} from '../steps.mjs';

/** The five screens of docs/images/screens.png. */
export const README_SHEET = {
  name: 'readme',
  colorSchemes: ['light'],
  flows: [
    {
      createFixture: selectSampleUser('maya'),
      scenes: [
        { name: 'Groups', steps: [launchApp(), waitForText('1 request', ' to answer')] },
        {
          name: 'Session detail',
          steps: [tapButton(/Riverside Courts/), waitForText('+10 min')],
        },
      ],
    },
    {
      createFixture: selectSampleGroup('northsideShuttlers', 'priya'),
      scenes: [
        { name: 'Group home', steps: [launchApp(), waitForText('Completed'), waitForContent()] },
        { name: 'Propose a session', steps: [tapButton('Propose a session'), selectChip('8')] },
        {
          name: 'Create group',
          steps: [
            tapButton('Close'),
            tapButton('Discard'),
            tapButton('Back'),
            tapButton('Create group'),
            selectOption('Sport', 'Squash'),
            fillField('Group name', 'Lunchtime Ladder'),
          ],
        },
      ],
    },
  ],
};

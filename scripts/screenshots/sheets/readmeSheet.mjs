import { selectSampleUser } from '../sampleFixtures.mjs';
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
        { name: 'Groups', steps: [launchApp(), waitForText('1 request', '4 to answer')] },
        {
          name: 'Session detail',
          steps: [tapButton(/Riverside Courts/), waitForText('10 min late', 'Answered')],
        },
        {
          name: 'Group home',
          steps: [tapButton('Back'), tapButton(/^Tuesday Smash/), waitForText('Upcoming'), waitForContent()],
        },
        { name: 'Propose a session', steps: [tapButton('Propose a session'), selectChip('4')] },
        {
          name: 'Create group',
          steps: [
            launchApp(),
            waitForText('Your groups'),
            tapButton('Create group'),
            selectOption('Sport', 'Tennis'),
            fillField('Group name', 'Early Birds'),
          ],
        },
      ],
    },
  ],
};

import { selectSampleGroup, selectSampleSession } from '../sampleFixtures.mjs';
import {
  fillField,
  launchApp,
  scrollToEnd,
  scrollToText,
  selectChip,
  selectOption,
  tapButton,
  waitForContent,
  waitForText,
} from '../steps.mjs';

export const SESSIONS_SHEET = {
  name: 'sessions',
  flows: [
    {
      createFixture: selectSampleGroup('dinkDynasty', 'maya'),
      scenes: [
        { name: 'Group home, Sessions', steps: [launchApp(), waitForText('Upcoming'), waitForContent()] },
        {
          name: 'Propose a session',
          steps: [tapButton('Propose a session'), selectChip('Riverside Courts'), selectChip('8')],
        },
        { name: 'Date sheet (browser picker)', steps: [tapButton(/open calendar/), waitForText('Done')] },
        {
          name: 'Time sheet (browser picker)',
          steps: [tapButton('Done'), tapButton(/^Start time/), waitForText('Done')],
        },
        {
          name: 'Propose, repeat weekly',
          steps: [
            tapButton('Done'),
            selectChip('Every week'),
            fillField('Note (optional)', 'Bring outdoor balls.'),
            scrollToEnd(),
          ],
        },
      ],
    },
    {
      createFixture: selectSampleSession('startingSoon', 'maya'),
      scenes: [
        { name: 'Session detail', steps: [launchApp(), waitForText('+10 min')] },
        {
          name: 'On my way sheet',
          steps: [tapButton('On my way'), selectOption('Lateness', '10 minutes late')],
        },
        {
          name: 'Session menu',
          steps: [tapButton('Close'), tapButton('Session options'), waitForText('Share the line-up')],
        },
        {
          name: 'Cancel dialog',
          steps: [tapButton('Cancel session'), fillField('Reason (optional)', 'Courts are wet')],
        },
        {
          name: 'No answer yet',
          steps: [tapButton('Keep it'), scrollToText('Out · 1'), waitForText('Remind')],
        },
        { name: 'Edit session', steps: [tapButton('Edit session'), waitForText('Save changes')] },
      ],
    },
    {
      createFixture: selectSampleSession('weekly', 'lena'),
      scenes: [
        { name: 'Weekly session', steps: [launchApp(), waitForText('Proposed by')] },
        {
          name: 'Cancel dialog, weekly',
          steps: [
            tapButton('Session options'),
            tapButton('Cancel session'),
            selectChip('This and following'),
          ],
        },
        {
          name: 'Edit session, weekly',
          steps: [tapButton('Keep them'), tapButton('Edit session'), waitForText('Sessions to change')],
        },
      ],
    },
    {
      createFixture: selectSampleSession('full', 'ben'),
      scenes: [
        {
          name: 'Give up spot dialog',
          steps: [
            launchApp(),
            waitForText('on waitlist'),
            tapButton('Out'),
            waitForText('Give up your spot?'),
          ],
        },
      ],
    },
  ],
};

import { selectSampleGroup } from '../sampleFixtures.mjs';
import { launchApp, scrollToText, selectTab, tapButton, waitForContent, waitForText } from '../steps.mjs';
import { NARROW_VIEWPORT } from './longContentSheets.mjs';

const createClubFixture = selectSampleGroup('dinkDynasty', 'maya');

const SESSION_SCENES = [
  { name: 'Sessions', steps: [launchApp(), waitForText('Upcoming'), waitForContent()] },
  { name: 'Sessions, scrolled', steps: [scrollToText('Next week')] },
];

export const AGENDA_SHEETS = [
  {
    name: 'agenda',
    flows: [
      {
        createFixture: createClubFixture,
        scenes: [
          ...SESSION_SCENES,
          { name: 'Later sessions', steps: [tapButton(/^Show .*later/), scrollToText(/^Hide \d+ later/)] },
          { name: 'Venues, unscrolled', steps: [selectTab('Venues'), waitForText('Add venue')] },
          { name: 'Members, scrolled', steps: [selectTab('Members'), scrollToText(/^Members · /)] },
        ],
      },
    ],
  },
  {
    name: 'agenda-320',
    viewport: NARROW_VIEWPORT,
    flows: [{ createFixture: createClubFixture, scenes: SESSION_SCENES }],
  },
];

import { createTestGroup, createTestSession } from '../../../test/support/e2e/testData.mjs';
import { selectSampleSession } from '../sampleFixtures.mjs';
import { launchApp, scrollToEnd, scrollToText, tapButton, waitForText } from '../steps.mjs';
import { NARROW_VIEWPORT } from './longContentSheets.mjs';

const MEMBER_NAMES = [
  'Samantha Wright',
  'Samantha Wong',
  'Ben Okafor',
  '山田 太郎',
  'Maximiliana Montgomery',
];

const openSession = () => [launchApp(), waitForText('Proposed by')];
const scrollToLineUp = () => scrollToText(/^In · \d/);

function buildSportFlow(name, sport, capacity) {
  async function createFixture() {
    const group = await createTestGroup({ sport, memberNames: MEMBER_NAMES });
    const { link } = await createTestSession(group, { capacity, rsvps: { in: group.members } });
    return { user: group.admin, link };
  }
  return { createFixture, scenes: [{ name, steps: [...openSession(), scrollToEnd()] }] };
}

const CLUB_FLOW = {
  createFixture: selectSampleSession('clubNight', 'maya'),
  scenes: [
    { name: 'Club of 36', steps: [...openSession(), scrollToEnd()] },
    { name: 'No answer, expanded', steps: [tapButton('Show players: No answer yet'), scrollToEnd()] },
  ],
};

export const LINE_UP_SHEETS = [
  {
    name: 'line-up-390',
    flows: [
      {
        createFixture: selectSampleSession('oneSpotLeft', 'maya'),
        scenes: [{ name: 'One spot left', steps: openSession() }],
      },
      CLUB_FLOW,
      {
        createFixture: selectSampleSession('startingSoon', 'maya'),
        scenes: [
          { name: 'Lateness', steps: [...openSession(), scrollToLineUp(), waitForText('+10 min')] },
          { name: 'Player sheet', steps: [tapButton(/10 min late$/), waitForText('Answered')] },
        ],
      },
      buildSportFlow('Squash, 7 spots', 'squash', 7),
    ],
  },
  {
    name: 'line-up-320',
    viewport: NARROW_VIEWPORT,
    flows: [
      buildSportFlow('Table tennis, 4 spots', 'tableTennis', 4),
      buildSportFlow('Table tennis, 8 spots', 'tableTennis', 8),
      buildSportFlow('Badminton, 14 spots', 'badminton', 14),
      buildSportFlow('Squash, 2 spots', 'squash', 2),
      buildSportFlow('No capacity', 'tennis', null),
    ],
  },
];

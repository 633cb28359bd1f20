import { buildGroupDeepLink } from '../../../functions/domain/index.js';
import { createEmptyGroupFixture, createLargeGroupFixture, createMemberFixture } from '../fixtures.mjs';
import { selectSampleGroup } from '../sampleFixtures.mjs';
import {
  fillField,
  launchApp,
  scrollToEnd,
  scrollToText,
  selectTab,
  tapButton,
  waitForContent,
  waitForText,
} from '../steps.mjs';

function openMissingGroup(phone) {
  return phone.openLink(buildGroupDeepLink('missing'));
}

export const LIST_STATES_SHEET = {
  name: 'states-lists',
  flows: [
    {
      createFixture: createMemberFixture,
      scenes: [{ name: 'Sessions, empty', steps: [launchApp(), waitForText("see who's in")] }],
    },
    {
      createFixture: createEmptyGroupFixture,
      scenes: [
        {
          name: '1 member',
          steps: [launchApp(), selectTab('Members'), waitForText('(you)', 'No active codes')],
        },
        {
          name: 'Notifications, empty',
          steps: [tapButton('Back'), selectTab('Notifications'), waitForText("You're all caught up")],
        },
        { name: 'Group no longer available', steps: [openMissingGroup, waitForText('No longer available')] },
      ],
    },
    {
      createFixture: selectSampleGroup('dinkDynasty', 'maya'),
      scenes: [
        {
          name: 'Past sessions, last row',
          steps: [
            launchApp(),
            waitForText('Upcoming'),
            waitForContent(),
            scrollToText('Completed'),
            scrollToEnd(),
          ],
        },
      ],
    },
    {
      createFixture: createLargeGroupFixture,
      scenes: [
        { name: 'Capacity above 16, card', steps: [launchApp(), waitForText('Upcoming'), waitForContent()] },
        { name: 'Capacity above 16', steps: [tapButton(/9 in \/ 24/), waitForText('Proposed by')] },
        { name: '1,000 members', steps: [tapButton('Back'), selectTab('Members'), waitForText('(you)')] },
        {
          name: 'Member search, no matches',
          steps: [fillField('Search members', 'Xavier'), waitForText('No matches')],
        },
        {
          name: '1,000 members, last row',
          steps: [tapButton('Clear search'), waitForText('(you)'), scrollToEnd()],
        },
      ],
    },
  ],
};

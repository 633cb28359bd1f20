import { createTestGroup, createTestPoll } from '../../../test/support/e2e/testData.mjs';
import { selectSampleGroup, selectSampleUser } from '../sampleFixtures.mjs';
import { launchApp, selectChip, selectTab, tapButton, tapLink, waitForText } from '../steps.mjs';
import { buildWebScene, openEmail } from '../webScenes.mjs';

async function createPollFixture() {
  const group = await createTestGroup({ memberNames: ['Doris Klein'] });
  const { link } = await createTestPoll(group, { note: 'Bring outdoor balls.' });
  return { user: group.admin, member: group.members[0], link };
}

export const POLLS_SHEET = {
  name: 'polls',
  flows: [
    {
      createFixture: selectSampleGroup('sundayDoubles', 'ben'),
      scenes: [
        { name: 'Sessions tab', steps: [launchApp(), waitForText('Finding a day', 'Upcoming')] },
        { name: 'Find a day', steps: [tapButton(/^Which days work/), waitForText('No answer yet')] },
        { name: 'Who can play', steps: [tapButton(/enough$/), waitForText('Pick this day')] },
        { name: 'Pick', steps: [tapButton('Pick this day'), waitForText('Create session')] },
        { name: 'Propose', steps: [launchApp(), tapButton('Propose a session'), selectChip('Find a day')] },
      ],
    },
    {
      createFixture: selectSampleUser('maya'),
      scenes: [
        { name: 'Schedule', steps: [launchApp(), selectTab('Schedule'), waitForText('Finding a day')] },
      ],
    },
    {
      createFixture: createPollFixture,
      scenes: [
        buildWebScene('Email', openEmail(/^Which days work/)),
        buildWebScene('Page', tapLink('Tick your days'), waitForText('Save my days')),
        {
          name: 'Cancelled',
          steps: [
            launchApp(),
            tapButton('Poll options'),
            tapButton('Cancel poll'),
            waitForText('Cancel this poll?'),
            tapButton('Cancel poll'),
            waitForText('was cancelled'),
          ],
        },
      ],
    },
  ],
};

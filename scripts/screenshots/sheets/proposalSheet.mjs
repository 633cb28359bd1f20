import { createTestGroup, createTestVenue } from '../../../test/support/e2e/testData.mjs';
import { launchApp, scrollToEnd, selectChip, tapButton, waitForText } from '../steps.mjs';

async function createFixture() {
  const group = await createTestGroup({ memberNames: ['Ben Okafor'] });
  await createTestVenue(group);
  return { user: group.admin, link: group.link };
}

export const PROPOSAL_SHEET = {
  name: 'proposal',
  flows: [
    {
      createFixture,
      scenes: [
        {
          name: 'Propose, every week',
          steps: [
            launchApp(),
            tapButton('Propose a session'),
            selectChip('Every week'),
            selectChip('Thursday'),
            selectChip('Saturday'),
          ],
        },
        {
          name: 'Sign-up rules',
          steps: [
            selectChip('12'),
            tapButton(/^Sign-up rules/),
            waitForText('Players needed'),
            selectChip('Take turns'),
          ],
        },
        { name: 'Another opening', steps: [selectChip('Other'), tapButton('Fewer days')] },
        {
          name: 'Rule without a capacity',
          steps: [
            tapButton('Done'),
            selectChip('No limit'),
            waitForText('Take turns needs a capacity'),
            scrollToEnd(),
          ],
        },
      ],
    },
  ],
};

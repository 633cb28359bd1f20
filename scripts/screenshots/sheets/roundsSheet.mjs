import { SAMPLE_USER_NAMES } from '../../../dev/sampleData/sampleUsers.mjs';
import { MINUTE_MS } from '../../../functions/domain/index.js';
import { createTestGroup, createTestSession } from '../../../test/support/e2e/testData.mjs';
import { selectSampleSession } from '../sampleFixtures.mjs';
import { launchApp, tapButton, waitForText } from '../steps.mjs';

function selectGameDay(sport) {
  return async () => {
    const group = await createTestGroup({
      sport,
      memberNames: Object.values(SAMPLE_USER_NAMES).slice(1, 10),
    });
    const { link } = await createTestSession(group, {
      startsInMs: 30 * MINUTE_MS,
      rsvps: { in: [group.admin, ...group.members] },
    });
    return { user: group.admin, link };
  };
}

export const ROUNDS_SHEET = {
  name: 'rounds',
  flows: [
    {
      createFixture: selectGameDay('pickleball'),
      scenes: [
        { name: 'Session detail', steps: [launchApp(), waitForText('Mix courts', 'Proposed by')] },
        { name: "Who's here", steps: [tapButton(/^Mix courts/), waitForText('Start round 1')] },
        {
          name: 'Round',
          steps: [tapButton('Start round 1'), tapButton('Next round'), waitForText('Round 2')],
        },
        { name: 'Undo', steps: [tapButton('Undo the latest round'), waitForText('Keep it')] },
      ],
    },
    {
      createFixture: selectSampleSession('playing', 'mei'),
      scenes: [
        {
          name: 'Member, table tennis',
          steps: [launchApp(), tapButton(/^Round 2/), waitForText('4 players')],
        },
      ],
    },
    ...['tennis', 'badminton', 'squash'].map(sport => ({
      createFixture: selectGameDay(sport),
      scenes: [
        {
          name: `Round, ${sport}`,
          steps: [
            launchApp(),
            tapButton(/^Mix courts/),
            tapButton('Start round 1'),
            waitForText('Next round'),
          ],
        },
      ],
    })),
  ],
};

import { buildSampleThread } from '../../../dev/sampleData/buildSampleThread.mjs';
import { DAY_MS } from '../../../functions/domain/index.js';
import {
  backend,
  createTestGroup,
  createTestSession,
  waitForEmptyOutbox,
} from '../../../test/support/e2e/testData.mjs';
import { disconnectNetwork } from '../faultSteps.mjs';
import { fillField, launchApp, selectTab, tapButton, toggleSwitch, waitForText } from '../steps.mjs';
import { buildWebScene, openEmail } from '../webScenes.mjs';

/** The sample thread in a new group, whose admin has not read it. */
async function createThreadFixture() {
  const group = await createTestGroup({ memberNames: ['Omar Haddad', 'Lena Fischer', 'Ben Okafor'] });
  const [omar, lena, ben] = group.members;
  const users = { maya: group.admin, omar, lena, ben };
  const session = await createTestSession(group, {
    proposer: omar,
    capacity: 8,
    rsvps: { in: Object.values(users) },
  });
  for (const { caller, text, isAnnouncement = false } of buildSampleThread(Date.now())) {
    await backend.callCreateFunction('sendMessage', users[caller].id, {
      sessionId: session.id,
      text,
      isAnnouncement,
    });
  }
  await waitForEmptyOutbox(group.id);
  return { user: group.admin, link: group.link };
}

function selectEmptyThread(sessionDetails) {
  return async () => {
    const group = await createTestGroup({ sport: 'tennis', memberNames: ['Mei Lin'] });
    const session = await createTestSession(group, sessionDetails);
    return { user: group.members[0], link: `${session.link}/messages` };
  };
}

export const MESSAGES_SHEET = {
  name: 'messages',
  flows: [
    {
      createFixture: createThreadFixture,
      scenes: [
        { name: 'Card', steps: [launchApp(), waitForText("We're on.", /^New$/)] },
        { name: 'Session detail', steps: [tapButton(/Riverside Courts/), waitForText('Ben Okafor: ')] },
        {
          name: 'Messages',
          steps: [
            tapButton(/^Messages, /),
            toggleSwitch('Send as an announcement'),
            fillField('Message', 'See you at 7!'),
            waitForText('squeegee'),
          ],
        },
        { name: 'Message options', steps: [tapButton(/^Ben Okafor: /), waitForText('Block this person')] },
        { name: 'Report', steps: [tapButton('Report message'), waitForText('Send report')] },
        {
          name: 'Blocked people',
          steps: [
            tapButton('Close'),
            tapButton(/^Ben Okafor: /),
            tapButton('Block this person'),
            waitForText('Blocked Ben Okafor'),
            tapButton('Back'),
            tapButton('Back'),
            tapButton('Back'),
            selectTab('Settings'),
            tapButton('Blocked people'),
            waitForText('Unblock'),
          ],
        },
        buildWebScene('Announcement email', openEmail(/Announcement/, 'user')),
      ],
    },
    {
      createFixture: selectEmptyThread(),
      scenes: [
        { name: 'No messages', steps: [launchApp(), waitForText('No messages')] },
        {
          name: 'Offline, too long',
          steps: [
            disconnectNetwork(),
            fillField('Message', 'Who has a spare racket? '.repeat(22)),
            waitForText('Shorten it', "You're offline"),
          ],
        },
      ],
    },
    {
      createFixture: selectEmptyThread({ startsInMs: -2 * DAY_MS }),
      scenes: [{ name: 'Closed', steps: [launchApp(), waitForText('Messages close', 'No messages')] }],
    },
  ],
};

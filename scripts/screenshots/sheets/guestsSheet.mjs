import {
  backend,
  createTestGroup,
  createTestSession,
  waitForEmptyOutbox,
} from '../../../test/support/e2e/testData.mjs';
import { selectSampleSession } from '../sampleFixtures.mjs';
import { fillField, launchApp, scrollToEnd, scrollToText, tapButton, waitForText } from '../steps.mjs';

/** A full session with one confirmed guest of Ben, one waitlisted member and one waitlisted guest. */
async function createFullSession() {
  const group = await createTestGroup({
    memberNames: ['Ben Okafor', 'Ravi Menon', 'Theo Park', 'Lena Fischer'],
  });
  const [ben, ravi, theo] = group.members;
  const { id: sessionId, link } = await createTestSession(group, {
    capacity: 4,
    rsvps: { in: [group.admin, ben, ravi] },
  });
  await backend.callCreateFunction('addGuest', ben.id, { sessionId, name: 'Alex Kim' });
  await backend.callCreateFunction('addGuest', group.admin.id, { sessionId, name: 'Jo Silva' });
  await backend.callFunction('setRsvp', group.admin.id, { sessionId, userId: theo.id, status: 'in' });
  await waitForEmptyOutbox(group.id);
  return { user: group.admin, link };
}

const openSession = () => [launchApp(), waitForText('Proposed by')];

export const GUESTS_SHEET = {
  name: 'guests',
  flows: [
    {
      createFixture: createFullSession,
      scenes: [
        { name: 'Guests in the line-up', steps: [...openSession(), scrollToEnd()] },
        { name: 'Answer for a player', steps: [tapButton('Ben Okafor'), waitForText('Answered')] },
        {
          name: 'Add a guest',
          steps: [tapButton('Add a guest for Ben'), fillField("Guest's name", 'Noor Aziz')],
        },
        { name: 'Guest', steps: [tapButton('Not now'), tapButton(/^Alex Kim/), waitForText('Remove guest')] },
        {
          name: 'Add player',
          steps: [tapButton('Close'), tapButton('Add player'), waitForText('Number 1 on the waitlist')],
        },
      ],
    },
    {
      createFixture: selectSampleSession('noCapacity', 'ben'),
      scenes: [
        {
          name: 'Host drops out',
          steps: [...openSession(), tapButton('Out'), waitForText('Change your answer?')],
        },
      ],
    },
    {
      async createFixture() {
        const group = await createTestGroup();
        return { user: group.admin, link: group.link };
      },
      scenes: [
        {
          name: 'Guest allowance',
          steps: [
            launchApp(),
            tapButton('Group options'),
            tapButton('Edit group'),
            scrollToText('Guests per member'),
          ],
        },
        {
          name: "I'm playing",
          steps: [launchApp(), tapButton('Propose a session'), scrollToText("I'm playing")],
        },
      ],
    },
  ],
};

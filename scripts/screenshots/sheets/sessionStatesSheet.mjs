import { buildSessionDeepLink } from '../../../functions/domain/index.js';
import { backend, createTestSession, createTestVenue } from '../../../test/support/e2e/testData.mjs';
import { suspendCallable } from '../faultSteps.mjs';
import { createMemberFixture, createSessionFixture } from '../fixtures.mjs';
import { selectSampleSession } from '../sampleFixtures.mjs';
import { launchApp, scrollToText, selectOption, tapButton, waitForContent, waitForText } from '../steps.mjs';

async function createFormerMemberFixture() {
  const { group, user: proposer } = await createMemberFixture();
  const session = await createTestSession(group, { proposer });
  await backend.callFunction('leaveGroup', proposer.id, { groupId: group.id });
  return { user: group.admin, link: session.link, group };
}

async function addVenues(phone, { group }) {
  for (const letter of 'ABCDEF') {
    await createTestVenue(group, { name: `Hall ${letter}` });
  }
}

function openMissingSession(phone, { group }) {
  return phone.openLink(buildSessionDeepLink(group.id, 'missing'));
}

export const SESSION_STATES_SHEET = {
  name: 'states-rsvp',
  flows: [
    {
      createFixture: selectSampleSession('playing', 'kenji'),
      scenes: [{ name: 'Playing now', steps: [launchApp(), waitForText('Proposed by')] }],
    },
    {
      createFixture: selectSampleSession('completed', 'maya'),
      scenes: [
        { name: 'Completed', steps: [launchApp(), waitForText('Completed', 'Proposed by')] },
        {
          name: 'Play again',
          steps: [
            tapButton('Play again'),
            tapButton('Propose a different one'),
            waitForText('Propose session'),
          ],
        },
      ],
    },
    {
      createFixture: selectSampleSession('cancelled', 'maya'),
      scenes: [{ name: 'Cancelled', steps: [launchApp(), waitForText('resurfaced', 'Proposed by')] }],
    },
    {
      createFixture: selectSampleSession('full', 'maya'),
      scenes: [
        { name: 'On the waitlist', steps: [launchApp(), waitForText('Waitlist #2', 'Proposed by')] },
        { name: 'Waitlist order', steps: [scrollToText('Waitlist · 2')] },
      ],
    },
    {
      createFixture: selectSampleSession('full', 'hannah'),
      scenes: [
        {
          name: 'Full, not answered',
          steps: [launchApp(), waitForText('joins the waitlist', 'Proposed by')],
        },
        {
          name: 'Pending RSVP, slow network',
          steps: [suspendCallable('setRsvp'), tapButton('Maybe'), waitForText('Still sending')],
        },
      ],
    },
    {
      createFixture: createFormerMemberFixture,
      scenes: [
        {
          name: 'No answers, former proposer',
          steps: [launchApp(), waitForText('Proposed by Former member')],
        },
        {
          name: 'Session no longer available',
          steps: [openMissingSession, waitForText('No longer available')],
        },
      ],
    },
    {
      createFixture: async () => ({ ...(await createSessionFixture()), timeZone: 'America/New_York' }),
      scenes: [
        { name: 'Other time zone', steps: [launchApp(), waitForText('Singapore time', 'Proposed by')] },
        { name: 'Other time zone, Groups', steps: [tapButton('Back'), waitForText('Up next')] },
        {
          name: 'Other time zone, Sessions',
          steps: [tapButton(/^Dink Dynasty/), waitForText('Upcoming'), waitForContent()],
        },
        {
          name: 'Other time zone, Propose',
          steps: [tapButton('Propose a session'), waitForText('Start time')],
        },
        { name: 'Propose, many venues', steps: [addVenues, selectOption('Venue', 'Hall F')] },
      ],
    },
  ],
};

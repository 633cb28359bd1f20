import { backend, fireSessionTimer } from '../../../test/support/e2e/testData.mjs';
import { selectSampleGroup, selectSampleSession } from '../sampleFixtures.mjs';
import { launchApp, scrollToEnd, scrollToText, selectTab, tapLink, waitForText } from '../steps.mjs';
import { buildWebScene, createEmailFixture, openEmail } from '../webScenes.mjs';

async function createUnopenedFixture() {
  const fixture = await createEmailFixture({ capacity: 4, rsvpOpenDaysBefore: 1, rsvps: {} });
  return { ...fixture, user: fixture.member, link: fixture.session.link };
}

async function createShortSessionFixture() {
  const { member } = await createEmailFixture({ minPlayerCount: 5 });
  return { user: member };
}

async function createRequestFixture() {
  const fixture = await createEmailFixture({ allocationMode: 'roundRobin', minPlayerCount: 4 });
  await backend.setRsvps({ sessionId: fixture.session.id, status: 'in', userIds: [fixture.member.id] });
  return fixture;
}

function fireAllocationTimer(phone, { session }) {
  return fireSessionTimer(session.id, 'allocateAt');
}

export const SIGN_UPS_SHEET = {
  name: 'sign-ups',
  flows: [
    {
      createFixture: selectSampleSession('takeTurns', 'maya'),
      scenes: [
        { name: 'Take turns', steps: [launchApp(), waitForText('You last played', 'Proposed by')] },
        { name: 'Asked to play', steps: [scrollToEnd()] },
      ],
    },
    {
      createFixture: selectSampleGroup('elmParkAces', 'maya'),
      scenes: [
        { name: 'Sessions tab', steps: [launchApp(), waitForText('You asked'), scrollToText('Upcoming')] },
      ],
    },
    {
      createFixture: createShortSessionFixture,
      scenes: [
        { name: 'Groups', steps: [launchApp(), waitForText('Need 1 more')] },
        { name: 'Schedule', steps: [selectTab('Schedule'), waitForText('Need 1 more')] },
      ],
    },
    {
      createFixture: createUnopenedFixture,
      scenes: [
        { name: 'Before the opening', steps: [launchApp(), waitForText('Sign-ups open', 'Proposed by')] },
        buildWebScene(
          'Answer page, not open',
          openEmail(/^New session/),
          tapLink('See the session'),
          waitForText('Not open yet'),
        ),
      ],
    },
    {
      createFixture: createRequestFixture,
      scenes: [
        buildWebScene(
          'Answer page, asked',
          openEmail(/^New session/),
          tapLink("I'm In"),
          waitForText('asked to play'),
        ),
        buildWebScene('Result email', fireAllocationTimer, openEmail(/^You're in/)),
      ],
    },
  ],
};

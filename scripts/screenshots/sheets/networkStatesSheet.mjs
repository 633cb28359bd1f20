import { firestore } from '../../../test/support/e2e/testData.mjs';
import { allowConsoleMessage, disconnectNetwork, failQueries, suspendReads } from '../faultSteps.mjs';
import { createEmptyGroupFixture, createMemberFixture, createUserFixture } from '../fixtures.mjs';
import { selectSampleSession, selectSampleUser } from '../sampleFixtures.mjs';
import {
  waitForBusyButton,
  fillField,
  launchApp,
  selectTab,
  tapButton,
  waitForSkeleton,
  waitForText,
} from '../steps.mjs';

/** Stores a name that is not a string, so that rendering the group throws. */
function corruptGroup(phone, { group }) {
  return firestore.doc(`groups/${group.id}`).update({ name: null });
}

export const NETWORK_STATES_SHEET = {
  name: 'states-network',
  flows: [
    {
      createFixture: createUserFixture,
      scenes: [{ name: 'Loading, account', steps: [suspendReads(), launchApp(), waitForSkeleton()] }],
    },
    {
      createFixture: selectSampleUser('lena'),
      scenes: [
        {
          name: 'Loading, sessions',
          steps: [
            launchApp(),
            waitForText(' to answer'),
            suspendReads(),
            tapButton(/^Tuesday Smash/),
            waitForBusyButton(),
          ],
        },
        { name: 'Loading, members', steps: [selectTab('Members'), waitForSkeleton()] },
        { name: 'Loading, venues', steps: [selectTab('Venues'), waitForSkeleton()] },
        {
          name: 'Loading, players',
          steps: [selectTab('Sessions'), tapButton(/Harbour Club/), waitForSkeleton()],
        },
      ],
    },
    {
      createFixture: createUserFixture,
      scenes: [{ name: 'Error, account', steps: [failQueries('terms'), launchApp(), waitForText('Retry')] }],
    },
    {
      createFixture: createMemberFixture,
      scenes: [
        {
          name: 'Error, sessions',
          steps: [failQueries('sessions', 'venues'), launchApp(), waitForText(/Couldn't load .*sessions/)],
        },
        { name: 'Error, venues', steps: [selectTab('Venues'), waitForText(/Couldn't load .*venues/)] },
        {
          name: 'Error, Propose',
          steps: [tapButton('Propose a session'), waitForText(/Couldn't load .*venues/)],
        },
      ],
    },
    {
      createFixture: createEmptyGroupFixture,
      scenes: [
        {
          name: 'Crash screen',
          steps: [
            corruptGroup,
            allowConsoleMessage(/TypeError/),
            launchApp(),
            waitForText('Something went wrong'),
          ],
        },
      ],
    },
    {
      createFixture: selectSampleSession('weekly', 'maya'),
      scenes: [
        {
          name: 'Offline, pending RSVP',
          steps: [
            launchApp(),
            waitForText('Proposed by'),
            disconnectNetwork(),
            tapButton('Out'),
            waitForText("when you're back online"),
          ],
        },
        { name: 'Offline, Groups', steps: [tapButton('Back'), tapButton('Maybe'), waitForText('pending')] },
        { name: 'Offline, sessions', steps: [tapButton(/^Tuesday Smash/), waitForText('Upcoming')] },
        { name: 'Offline, nothing cached', steps: [selectTab('Venues'), waitForText("We'll load venues")] },
        {
          name: 'Offline, submit',
          steps: [
            tapButton('Add venue'),
            fillField('Venue name', 'Quayside Hall'),
            tapButton('Save venue'),
            waitForText('This needs a connection'),
          ],
        },
      ],
    },
  ],
};

import { createEmptyGroupFixture } from '../fixtures.mjs';
import { selectSampleGroup } from '../sampleFixtures.mjs';
import { fillField, launchApp, selectTab, tapButton, waitForText } from '../steps.mjs';

export const VENUES_SHEET = {
  name: 'venues',
  flows: [
    {
      createFixture: selectSampleGroup('dinkDynasty', 'maya'),
      scenes: [
        { name: 'Venues', steps: [launchApp(), selectTab('Venues'), waitForText('18 Mill Lane')] },
        { name: 'Venue menu', steps: [tapButton('Options for Riverside Courts'), waitForText('Edit venue')] },
        {
          name: 'Venue in use dialog',
          steps: [tapButton('Delete venue'), waitForText('This venue is in use')],
        },
        {
          name: 'Edit venue',
          steps: [
            tapButton('Not now'),
            tapButton('Options for Riverside Courts'),
            tapButton('Edit venue'),
            waitForText('Save venue'),
          ],
        },
        {
          name: 'Discard dialog',
          steps: [fillField('Venue name', 'Riverside'), tapButton('Close'), waitForText('Keep editing')],
        },
      ],
    },
    {
      createFixture: createEmptyGroupFixture,
      scenes: [
        { name: 'Venues, empty', steps: [launchApp(), selectTab('Venues'), waitForText('No venues yet')] },
        {
          name: 'Propose, no venue yet',
          steps: [tapButton('Propose a session'), waitForText('Add one to continue')],
        },
        { name: 'Add venue', steps: [tapButton('Close'), tapButton('Add venue'), waitForText('Save venue')] },
        {
          name: 'Delete venue dialog',
          steps: [
            fillField('Venue name', 'Harbour Club'),
            tapButton('Save venue'),
            tapButton('Options for Harbour Club'),
            tapButton('Delete venue'),
            waitForText('Delete this venue?'),
          ],
        },
      ],
    },
    {
      createFixture: selectSampleGroup('spinDoctors', 'maya'),
      scenes: [
        {
          name: 'Venues, player view',
          steps: [launchApp(), selectTab('Venues'), waitForText('9 Chapel Street')],
        },
      ],
    },
  ],
};

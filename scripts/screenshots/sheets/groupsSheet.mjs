import { createEmptyGroupFixture } from '../fixtures.mjs';
import { selectSampleGroup, selectSampleUser } from '../sampleFixtures.mjs';
import { fillField, launchApp, tapButton, waitForText } from '../steps.mjs';

export const GROUPS_SHEET = {
  name: 'groups',
  flows: [
    {
      createFixture: selectSampleUser('maya'),
      scenes: [
        { name: 'Groups', steps: [launchApp(), waitForText('1 request', ' to answer')] },
        { name: 'Create group, blank', steps: [tapButton('Create group'), waitForText('Group name')] },
        {
          name: 'Group menu',
          steps: [
            tapButton('Close'),
            tapButton(/^Dink Dynasty/),
            tapButton('Group options'),
            waitForText('Edit group'),
          ],
        },
        {
          name: 'Delete group dialog',
          steps: [tapButton('Delete group'), waitForText('Delete this group?')],
        },
        {
          name: 'Leave dialog, last admin',
          steps: [
            tapButton('Keep it'),
            tapButton('Group options'),
            tapButton('Leave group'),
            waitForText("You're the only admin"),
          ],
        },
        {
          name: 'Edit group',
          steps: [
            tapButton('Not now'),
            tapButton('Group options'),
            tapButton('Edit group'),
            waitForText('Save changes'),
          ],
        },
        {
          name: 'Time zone',
          steps: [
            tapButton(/^Time zone/),
            fillField('Search by city or country', 'united'),
            waitForText('Chicago'),
          ],
        },
      ],
    },
    {
      createFixture: selectSampleGroup('sundayDoubles', 'maya'),
      scenes: [
        {
          name: 'Leave dialog',
          steps: [
            launchApp(),
            tapButton('Group options'),
            tapButton('Leave group'),
            waitForText('Leave this group?'),
          ],
        },
      ],
    },
    {
      createFixture: createEmptyGroupFixture,
      scenes: [
        { name: 'Group home, just created', steps: [launchApp(), waitForText('Get your first game on')] },
        {
          name: 'Leave dialog, only member',
          steps: [
            tapButton('Group options'),
            tapButton('Leave group'),
            waitForText("You're the only member"),
          ],
        },
      ],
    },
  ],
};

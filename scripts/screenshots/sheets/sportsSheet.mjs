import uniqBy from 'lodash/uniqBy.js';

import { SAMPLE_GROUPS } from '../../../dev/sampleData/sampleGroups.mjs';
import { SPORTS } from '../../../functions/domain/index.js';
import { createUserFixture } from '../fixtures.mjs';
import { selectSampleGroup } from '../sampleFixtures.mjs';
import { fillField, launchApp, selectOption, tapButton, waitForContent, waitForText } from '../steps.mjs';

function buildCreateGroupScene(sportLabel, groupName, initialSteps = []) {
  return {
    name: `Create group, ${sportLabel}`,
    steps: [...initialSteps, selectOption('Sport', sportLabel), fillField('Group name', groupName)],
  };
}

function buildGroupHomeFlow([groupKey, { details, admin }]) {
  return {
    createFixture: selectSampleGroup(groupKey, admin),
    scenes: [
      {
        name: `Group home, ${SPORTS[details.sport].label}`,
        steps: [launchApp(), waitForText('Upcoming'), waitForContent()],
      },
    ],
  };
}

export const SPORTS_SHEET = {
  name: 'sports',
  flows: [
    {
      createFixture: createUserFixture,
      scenes: [
        buildCreateGroupScene('Pickleball', 'Dink Dynasty', [
          launchApp(),
          waitForText('No groups yet'),
          tapButton('Create group'),
        ]),
        buildCreateGroupScene('Squash', 'Tuesday Smash'),
        buildCreateGroupScene('Tennis', 'Sunday Doubles'),
        buildCreateGroupScene('Badminton', 'Northside Shuttlers'),
        buildCreateGroupScene('Table tennis', 'Spin Doctors'),
      ],
    },
    ...uniqBy(Object.entries(SAMPLE_GROUPS), ([, group]) => group.details.sport).map(buildGroupHomeFlow),
  ],
};

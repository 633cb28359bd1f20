import { DEV_PROJECT_ID, EMULATOR_PORTS, LOOPBACK_HOST } from '../../../dev/devConfig.mjs';
import { FUNCTIONS_REGION } from '../../../functions/domain/index.js';
import {
  addJoinRequests,
  createMemberFixture,
  createSignedOutFixture,
  promoteToAdmin,
} from '../fixtures.mjs';
import { selectSampleGroup } from '../sampleFixtures.mjs';
import { launchApp, selectTab, tapButton, waitForText } from '../steps.mjs';

const INVITE_PAGE_URL = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.functions}/${DEV_PROJECT_ID}/${FUNCTIONS_REGION}/invite/K7QM4XPD`;

async function createSecondAdminFixture() {
  const fixture = await createMemberFixture();
  await promoteToAdmin(fixture.group, fixture.user);
  await addJoinRequests(fixture.group, ['Noor Aziz', 'Sam Whitaker']);
  return fixture;
}

export const MEMBERS_SHEET = {
  name: 'members',
  flows: [
    {
      createFixture: selectSampleGroup('dinkDynasty', 'maya'),
      scenes: [
        {
          name: 'Members, admin view',
          steps: [launchApp(), selectTab('Members'), waitForText('Noor Aziz', 'Expires in', 'Ben Okafor')],
        },
        { name: 'Invite sheet', steps: [tapButton('Invite players'), waitForText('Copy code')] },
        { name: 'Revoke dialog', steps: [tapButton('Revoke'), waitForText('Revoke this code?')] },
        {
          name: 'Member menu',
          steps: [tapButton('Keep it'), tapButton(/^Amara Diallo/), waitForText('Make admin')],
        },
        { name: 'Make admin dialog', steps: [tapButton('Make admin'), waitForText('Make them an admin?')] },
        {
          name: 'Remove member dialog',
          steps: [
            tapButton('Not now'),
            tapButton(/^Amara Diallo/),
            tapButton('Remove from group'),
            waitForText('Remove this member?'),
          ],
        },
      ],
    },
    {
      createFixture: selectSampleGroup('sundayDoubles', 'maya'),
      scenes: [
        {
          name: 'Members, player view',
          steps: [launchApp(), selectTab('Members'), waitForText('Ben Okafor')],
        },
      ],
    },
    {
      createFixture: createSecondAdminFixture,
      scenes: [
        {
          name: 'Approve all dialog',
          steps: [
            launchApp(),
            selectTab('Members'),
            tapButton('Approve all'),
            waitForText('Approve 2 requests?'),
          ],
        },
        {
          name: 'Remove admin role dialog',
          steps: [
            tapButton('Not now'),
            tapButton(/^Maya Chen/),
            tapButton('Remove admin role'),
            waitForText('Remove their admin role?'),
          ],
        },
      ],
    },
    {
      createFixture: createSignedOutFixture,
      scenes: [
        {
          name: 'Invite link page',
          steps: [({ page }) => page.goto(INVITE_PAGE_URL), waitForText('Open in Courtfolk')],
        },
      ],
    },
  ],
};

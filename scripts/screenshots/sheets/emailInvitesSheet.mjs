import { createMemberFixture, promoteToAdmin } from '../fixtures.mjs';
import { fillField, launchApp, selectTab, tapButton, toggleSwitch, waitForText } from '../steps.mjs';

const ADDRESS_LIST =
  'Doris Klein <doris@example.com>, walt@example.com; pat@example.com, lou@example.com\njoan@example';

async function createAdminFixture() {
  const fixture = await createMemberFixture();
  await promoteToAdmin(fixture.group, fixture.user);
  return fixture;
}

export const EMAIL_INVITES_SHEET = {
  name: 'email-invites',
  flows: [
    {
      createFixture: createAdminFixture,
      scenes: [
        {
          name: 'Invite by email, empty',
          steps: [
            launchApp(),
            selectTab('Members'),
            tapButton('Invite by email'),
            waitForText('No app needed'),
          ],
        },
        {
          name: 'Invite by email',
          steps: [fillField('Email addresses', ADDRESS_LIST), waitForText('Send 4 invitations')],
        },
        { name: 'Still to invite', steps: [tapButton('Send 4 invitations'), waitForText('Still to invite')] },
        {
          name: 'Open invitations',
          steps: [tapButton('Close'), tapButton('Discard'), waitForText('Show all 4')],
        },
        {
          name: 'Withdraw dialog',
          steps: [tapButton(/^Withdraw the invitation to doris/), waitForText('Withdraw this invitation?')],
        },
        {
          name: 'Email toggles',
          steps: [
            tapButton('Keep it'),
            tapButton('Back'),
            selectTab('Settings'),
            toggleSwitch('Sessions by email'),
          ],
        },
        {
          name: 'Calendar sheet',
          steps: [tapButton('Calendar subscription'), tapButton('Copy link'), waitForText('Link copied.')],
        },
        {
          name: 'Replace link dialog',
          steps: [tapButton('Replace link'), waitForText('Replace your link?')],
        },
      ],
    },
  ],
};

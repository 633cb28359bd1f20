import { waitForDeviceRegistration } from '../../../test/support/e2e/deliveries.mjs';
import { backend, createTestSession } from '../../../test/support/e2e/testData.mjs';
import { denyNotifications, failCallable } from '../faultSteps.mjs';
import { createMemberFixture, createSessionFixture, createSignedOutFixture } from '../fixtures.mjs';
import { fillField, launchApp, scrollToEnd, tapButton, waitForText } from '../steps.mjs';

async function proposeSessionAsAdmin(phone, { user, group }) {
  await waitForDeviceRegistration(user);
  await createTestSession(group);
}

function removeUserAsAdmin(phone, { user, group }) {
  return backend.callFunction('removeMember', group.admin.id, { groupId: group.id, userId: user.id });
}

export const FEEDBACK_STATES_SHEET = {
  name: 'states-feedback',
  flows: [
    {
      createFixture: createSignedOutFixture,
      scenes: [
        {
          name: 'Error toast with Retry',
          steps: [
            failCallable('requestSignInCode'),
            launchApp(),
            fillField('Email', 'maya@example.com'),
            tapButton('Email me a code'),
            waitForText('Retry'),
          ],
        },
      ],
    },
    {
      createFixture: createSessionFixture,
      scenes: [
        {
          name: 'On my way sent',
          steps: [
            launchApp(),
            tapButton('On my way'),
            tapButton('Let the group know'),
            waitForText('The group knows', /^Sent$/),
          ],
        },
        {
          name: 'RSVP reminder sent',
          steps: [
            scrollToEnd(),
            tapButton('Remind them'),
            waitForText('Reminded 1 member', 'Reminded just now'),
          ],
        },
      ],
    },
    {
      createFixture: createMemberFixture,
      scenes: [
        {
          name: 'Push banner',
          steps: [
            launchApp(),
            waitForText("see who's in"),
            proposeSessionAsAdmin,
            waitForText('New session'),
          ],
        },
        {
          name: 'Removal and permission banners',
          steps: [
            tapButton(/New session/),
            denyNotifications(),
            removeUserAsAdmin,
            waitForText('An admin removed you', 'Notifications are off'),
          ],
        },
      ],
    },
  ],
};

import { createTestUser, createUniqueEmail } from '../../../test/support/e2e/testData.mjs';
import { allowRejectedCallable } from '../faultSteps.mjs';
import { createSignedOutFixture } from '../fixtures.mjs';
import { selectSampleGroup } from '../sampleFixtures.mjs';
import { fillField, launchApp, selectChip, tapButton, waitForText } from '../steps.mjs';

export const ONBOARDING_SHEET = {
  name: 'onboarding',
  flows: [
    {
      createFixture: createSignedOutFixture,
      scenes: [
        { name: 'Sign-in', steps: [launchApp(), fillField('Email', createUniqueEmail())] },
        { name: 'Code entry', steps: [tapButton('Email me a code'), fillField('6-digit code', '482')] },
        {
          name: 'Code entry, no new code',
          steps: [
            allowRejectedCallable(),
            tapButton('Change email'),
            tapButton('Email me a code'),
            waitForText("We didn't send a new code"),
          ],
        },
      ],
    },
    {
      createFixture: async () => ({ user: await createTestUser('', { termsVersionAccepted: 0 }) }),
      scenes: [
        { name: 'Terms', steps: [launchApp(), waitForText('I agree')] },
        {
          name: 'Profile setup, blank',
          steps: [tapButton('I agree'), waitForText('What should we call you?')],
        },
        {
          name: 'Profile setup',
          steps: [selectChip('Pickleball'), selectChip('Squash'), fillField('Display name', 'Maya Chen')],
        },
        { name: 'Groups, empty', steps: [tapButton('Continue'), waitForText('No groups yet')] },
        {
          name: 'Join with code',
          steps: [tapButton('Join with code'), fillField('Invite code or link', 'K7QM 4XPD')],
        },
      ],
    },
    {
      createFixture: selectSampleGroup('dinkDynasty', 'noor'),
      scenes: [
        { name: 'Waiting for approval', steps: [launchApp(), waitForText('Withdraw request')] },
        { name: 'Withdraw dialog', steps: [tapButton('Withdraw request'), waitForText('Keep waiting')] },
      ],
    },
    {
      createFixture: async () => ({ user: await createTestUser('Maya Chen', { termsVersionAccepted: 1 }) }),
      scenes: [{ name: 'Terms, updated', steps: [launchApp(), waitForText("We've updated our terms")] }],
    },
  ],
};

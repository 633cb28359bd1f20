import { createUniqueEmail } from '../../../test/support/e2e/testData.mjs';
import { allowRejectedCallable, suspendCallable } from '../faultSteps.mjs';
import { createSignedOutFixture, createUserFixture } from '../fixtures.mjs';
import { LONG_TEXTS } from '../longContent.mjs';
import { selectSampleGroup, selectSampleSession } from '../sampleFixtures.mjs';
import {
  fillField,
  launchApp,
  scrollToEnd,
  selectChip,
  selectTab,
  tapButton,
  waitForBusyButton,
  waitForText,
} from '../steps.mjs';

/** Matches every chip of the date strip, whose first chip is today. */
const DATE_CHIP_PATTERN = /\w{3}, \w{3} \d+/;

export const FORM_STATES_SHEET = {
  name: 'states-forms',
  flows: [
    {
      createFixture: createSignedOutFixture,
      scenes: [
        {
          name: 'Invalid email',
          steps: [launchApp(), fillField('Email', 'maya@'), waitForText('Enter an email address')],
        },
        {
          name: 'Wrong code',
          steps: [
            allowRejectedCallable(),
            fillField('Email', createUniqueEmail()),
            tapButton('Email me a code'),
            fillField('6-digit code', '482913'),
            waitForText("That code isn't right"),
          ],
        },
        {
          name: 'Submitting, code',
          steps: [
            suspendCallable('verifySignInCode'),
            fillField('6-digit code', '482914'),
            waitForBusyButton(),
          ],
        },
      ],
    },
    {
      createFixture: createUserFixture,
      scenes: [
        {
          name: 'Unknown invite code',
          steps: [
            allowRejectedCallable(),
            launchApp(),
            waitForText('No groups yet'),
            tapButton('Join with code'),
            fillField('Invite code or link', 'K7QM 4XPD'),
            tapButton('Ask to join'),
            waitForText("We can't find that code"),
          ],
        },
        {
          name: 'Invalid group',
          steps: [
            tapButton('Back'),
            tapButton('Create group'),
            fillField('Group name', 'T'),
            fillField('Description (optional)', LONG_TEXTS.sessionNote),
            waitForText('Enter a name of', 'Keep it to'),
            scrollToEnd(),
          ],
        },
        {
          name: 'Submitting, form',
          steps: [
            suspendCallable('createGroup'),
            fillField('Group name', 'Sunday Doubles'),
            fillField('Description (optional)', ''),
            tapButton('Create group'),
            waitForBusyButton(),
          ],
        },
      ],
    },
    {
      createFixture: selectSampleSession('full', 'ben'),
      scenes: [
        {
          name: 'Invalid duration and capacity',
          steps: [
            launchApp(),
            tapButton('Edit session'),
            selectChip('4'),
            selectChip('Other'),
            fillField('Number of minutes', '20'),
            waitForText('Sessions last between', 'players are already in'),
            scrollToEnd(),
          ],
        },
        {
          name: 'Submitting, dialog',
          steps: [
            suspendCallable('cancelSession'),
            tapButton('Close'),
            tapButton('Discard'),
            tapButton('Session options'),
            tapButton('Cancel session'),
            waitForText('Cancel this session?'),
            tapButton('Cancel session'),
            waitForBusyButton(),
          ],
        },
      ],
    },
    {
      createFixture: selectSampleGroup('dinkDynasty', 'maya'),
      scenes: [
        {
          name: 'Submitting, approval',
          steps: [
            suspendCallable('approveMember'),
            launchApp(),
            selectTab('Members'),
            tapButton('Approve Noor Aziz'),
            waitForBusyButton(),
          ],
        },
        {
          name: 'Start in the past',
          steps: [
            tapButton('Propose a session'),
            selectChip(DATE_CHIP_PATTERN),
            tapButton(/^Start time/),
            fillField('Start time', '00:00'),
            tapButton('Done'),
            waitForText('That time has passed'),
          ],
        },
      ],
    },
  ],
};

import { createTestUser, createUniqueEmail } from '../../../test/support/e2e/testData.mjs';
import { denyNotifications } from '../faultSteps.mjs';
import { createSignedOutFixture } from '../fixtures.mjs';
import {
  createLongContentFixture,
  createLongJoinRequestFixture,
  LONG_TEXTS,
  NON_LATIN_TEXTS,
  UNBROKEN_TEXTS,
} from '../longContent.mjs';
import {
  fillField,
  launchApp,
  scrollToEnd,
  scrollToText,
  selectChip,
  selectOption,
  selectTab,
  tapButton,
  waitForContent,
  waitForText,
  waitForToastDismissal,
} from '../steps.mjs';

export const NARROW_VIEWPORT = { width: 320, height: 693 };
const WIDE_VIEWPORT = { width: 430, height: 932 };

const openGroup = () => tapButton(/Table tennis · \d+ members/);
const openSession = () => tapButton(/in \/ 64/);

const SCREEN_SCENES = [
  { name: 'Groups', steps: [launchApp(), waitForText('Up next', '1 request')] },
  { name: 'Schedule', steps: [selectTab('Schedule'), waitForText(/[AP]M · /)] },
  { name: 'Notifications', steps: [selectTab('Notifications'), waitForText('30 min late')] },
  { name: 'Settings', steps: [selectTab('Settings'), waitForText('Appearance')] },
  { name: 'Sessions', steps: [selectTab('Groups'), openGroup(), waitForText('Upcoming'), waitForContent()] },
  { name: 'Session detail', steps: [openSession(), waitForText('Proposed by')] },
  { name: 'Session players', steps: [scrollToText(/^In · \d/), waitForText('+30 min')] },
  { name: 'Requests', steps: [tapButton('Back'), selectTab('Members'), waitForText('Expires in')] },
  { name: 'Members', steps: [scrollToText('(you)')] },
  { name: 'Venues', steps: [selectTab('Venues'), waitForText('Directions')] },
  { name: 'Invite sheet', steps: [tapButton('Invite players'), waitForText('Copy code')] },
];

const FORM_AND_DIALOG_SCENES = [
  {
    name: 'Edit profile',
    steps: [launchApp(), selectTab('Settings'), tapButton(/^Edit profile/), waitForText('Display name')],
  },
  {
    name: 'Group row',
    steps: [tapButton('Close'), selectTab('Groups'), waitForText('1 request'), scrollToEnd()],
  },
  { name: 'Group menu', steps: [openGroup(), tapButton('Group options'), waitForText('Edit group')] },
  { name: 'Edit group', steps: [tapButton('Edit group'), waitForText('Save changes')] },
  { name: 'Session card', steps: [tapButton('Close'), scrollToText('Upcoming')] },
  {
    name: 'Session note',
    steps: [openSession(), waitForText('Proposed by'), scrollToText(LONG_TEXTS.sessionNote)],
  },
  { name: 'On my way sheet', steps: [tapButton('On my way'), selectOption('Lateness', '30 minutes late')] },
  {
    name: 'Edit session',
    steps: [tapButton('Close'), tapButton('Edit session'), waitForText('Save changes')],
  },
  { name: 'Edit session, end', steps: [scrollToEnd()] },
  {
    name: 'Session menu',
    steps: [tapButton('Close'), tapButton('Session options'), waitForText('Add to calendar')],
  },
  {
    name: 'Cancel dialog',
    steps: [tapButton('Cancel session'), fillField('Reason (optional)', LONG_TEXTS.cancelReason)],
  },
  {
    name: 'Cancelled card',
    steps: [
      tapButton('Cancel session'),
      waitForText('The group is being told'),
      waitForToastDismissal(),
      tapButton('Back'),
      scrollToText('Upcoming'),
    ],
  },
  {
    name: 'Propose a session',
    steps: [
      tapButton('Propose a session'),
      selectChip('8'),
      selectChip('Every week'),
      scrollToText('Duration'),
    ],
  },
  {
    name: 'Edit venue',
    steps: [
      tapButton('Close'),
      tapButton('Discard'),
      selectTab('Venues'),
      tapButton(/^Options for/),
      tapButton('Edit venue'),
      waitForText('Save venue'),
    ],
  },
  {
    name: 'Remove member dialog',
    steps: [
      tapButton('Close'),
      selectTab('Members'),
      waitForText('Requests'),
      scrollToText('María'),
      tapButton(/^María/),
      tapButton('Remove from group'),
      waitForText('Remove this member?'),
    ],
  },
];

const ONBOARDING_FLOWS = [
  {
    createFixture: createSignedOutFixture,
    scenes: [
      {
        name: 'Sign-in',
        steps: [
          launchApp(),
          fillField('Email', `maximiliana.wolfeschlegel.montgomery.${createUniqueEmail()}`),
        ],
      },
      { name: 'Code entry', steps: [tapButton('Email me a code'), fillField('6-digit code', '48291')] },
    ],
  },
  {
    createFixture: () => createLongJoinRequestFixture(LONG_TEXTS),
    scenes: [{ name: 'Waiting for approval', steps: [launchApp(), waitForText('Withdraw request')] }],
  },
  {
    createFixture: async () => ({
      user: await createTestUser(LONG_TEXTS.displayName, { termsVersionAccepted: 1 }),
    }),
    scenes: [
      { name: 'Terms', steps: [launchApp(), waitForText('I agree')] },
      {
        name: 'Groups, empty',
        steps: [
          denyNotifications(),
          tapButton('I agree'),
          waitForText('No groups yet', 'Notifications are off'),
        ],
      },
    ],
  },
];

function buildFlow(texts, scenes) {
  return { createFixture: () => createLongContentFixture(texts), scenes };
}

function buildScreenSheet(name, viewport, texts) {
  return { name, viewport, flows: [buildFlow(texts, SCREEN_SCENES)] };
}

export const LONG_CONTENT_SHEETS = [
  {
    name: 'long-320-forms',
    viewport: NARROW_VIEWPORT,
    flows: [buildFlow(LONG_TEXTS, FORM_AND_DIALOG_SCENES), ...ONBOARDING_FLOWS],
  },
  buildScreenSheet('long-320-words', NARROW_VIEWPORT, LONG_TEXTS),
  buildScreenSheet('long-320-unbroken', NARROW_VIEWPORT, UNBROKEN_TEXTS),
  buildScreenSheet('long-320-non-latin', NARROW_VIEWPORT, NON_LATIN_TEXTS),
  buildScreenSheet('long-430-words', WIDE_VIEWPORT, LONG_TEXTS),
];

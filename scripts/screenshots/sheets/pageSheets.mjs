import { WEB_BASE_URL } from '../../../dev/devConfig.mjs';
import { buildErrorPage, PAGES_BY_ERROR_CODE } from '../../../functions/src/web/errorPages.js';
import { renderPage } from '../../../functions/src/web/pages.js';
import {
  backend,
  createTestGroup,
  createTestVenue,
  firestore,
  inviteNewAddress,
} from '../../../test/support/e2e/testData.mjs';
import { allowRejectedCallable } from '../faultSteps.mjs';
import { LONG_TEXTS, NON_LATIN_TEXTS, UNBROKEN_TEXTS } from '../longContent.mjs';
import { fillField, tapButton, tapLink, waitForText } from '../steps.mjs';
import { buildWebScene, createEmailFixture, openEmail, scrollPageToEnd } from '../webScenes.mjs';
import { NARROW_VIEWPORT } from './longContentSheets.mjs';

const NAME_LABEL = /^Your name/;
const SILENT_LOGGER = { error() {} };

const openAnswerPage = label => [openEmail(/^New session/), tapLink(label)];
const openJoinPage = () => [openEmail(/invited you/, 'invitee'), tapLink('Join the group')];
const openUnsubscribePage = () => [openEmail(/^New session/), tapLink('Stop these emails')];

function openPath(path) {
  return ({ page }) => page.goto(`${WEB_BASE_URL}/${path}`);
}

function reloadPage({ page }) {
  return page.reload();
}

async function moveSession(phone, { group, session }) {
  const venueId = await createTestVenue(group, { name: 'Oak Park' });
  await backend.callFunction('updateSession', group.admin.id, { sessionId: session.id, venueId });
}

function answerInApp(phone, { member, session }) {
  return backend.setRsvps({ sessionId: session.id, status: 'out', userIds: [member.id] });
}

function cancelSession(phone, { group, session }) {
  return backend.callFunction('cancelSession', group.admin.id, {
    sessionId: session.id,
    cancelReason: 'Courts are wet',
  });
}

function outdateAcceptedTerms(phone, { member }) {
  return firestore.doc(`users/${member.id}`).update({ termsVersionAccepted: 1 });
}

/** Publishing new terms would affect every other flow, so the form is given an earlier version. */
function outdateDisplayedTerms({ page }) {
  return page.locator('[name="termsVersion"]').evaluate(input => input.setAttribute('value', '1'));
}

/** Renders the page of `errorCode` in this process, because limits and server errors are slow to reproduce. */
function openErrorPage(errorCode) {
  return async ({ page }) => {
    const errorPage = buildErrorPage({ logger: SILENT_LOGGER }, { details: { errorCode } });
    await page.goto(`${WEB_BASE_URL}/members/group`);
    await page.setContent(renderPage({ getWebBaseUrl: () => WEB_BASE_URL }, errorPage));
  };
}

const ANSWER_FLOWS = [
  {
    createFixture: () => createEmailFixture(),
    scenes: [
      buildWebScene(
        'Choice ready',
        allowRejectedCallable(),
        ...openAnswerPage("I'm In"),
        waitForText('Confirm'),
      ),
      buildWebScene('No answer', tapLink('Choose another answer'), waitForText('Maybe')),
      buildWebScene('In', tapButton("I'm In"), waitForText("You're in")),
      buildWebScene('Give up spot', tapLink('Maybe'), waitForText('Give up your spot?')),
      buildWebScene('Maybe', tapButton('Confirm: Maybe'), waitForText("You're a maybe")),
      buildWebScene('Moved', moveSession, tapButton("I'm In"), waitForText('has changed')),
      buildWebScene(
        'Out, answered elsewhere',
        answerInApp,
        tapButton("I'm In"),
        waitForText('somewhere else'),
      ),
    ],
  },
  {
    createFixture: () => createEmailFixture({ capacity: 4, sport: 'badminton' }),
    scenes: [
      buildWebScene(
        'Updated terms',
        outdateAcceptedTerms,
        ...openAnswerPage("I'm In"),
        waitForText('I agree'),
      ),
      buildWebScene('Full', tapButton('I agree'), waitForText('joins the waitlist')),
      buildWebScene('Waitlisted', tapButton("Confirm: I'm In"), waitForText('number 1')),
      buildWebScene('Leave waitlist', tapLink('Out'), waitForText('Leave the waitlist?')),
      buildWebScene('Cancelled', cancelSession, reloadPage, waitForText('is cancelled')),
    ],
  },
];

const JOIN_FLOWS = [
  {
    createFixture: () => createEmailFixture({ weekCount: 3 }),
    scenes: [
      buildWebScene('Join', allowRejectedCallable(), ...openJoinPage(), waitForText('Agree and join')),
      buildWebScene(
        'Invalid name',
        fillField(NAME_LABEL, ' '),
        tapButton('Agree and join'),
        waitForText('Enter a name'),
      ),
      buildWebScene(
        'Terms just changed',
        fillField(NAME_LABEL, 'Walt Reyes'),
        outdateDisplayedTerms,
        tapButton('Agree and join'),
        waitForText('just changed'),
      ),
      buildWebScene('Joined', tapButton('Agree and join'), waitForText("You've joined")),
    ],
  },
  {
    createFixture: async () => ({
      invitee: await inviteNewAddress(await createTestGroup({ name: 'Sunday Doubles', sport: 'tennis' })),
    }),
    scenes: [
      buildWebScene(
        'Joined, no sessions',
        ...openJoinPage(),
        fillField(NAME_LABEL, 'Pat Lee'),
        tapButton('Agree and join'),
        waitForText('Nothing is planned'),
      ),
    ],
  },
];

const UNSUBSCRIBE_FLOW = {
  createFixture: () => createEmailFixture(),
  scenes: [
    buildWebScene('Unsubscribe', ...openUnsubscribePage(), waitForText('Turn them off')),
    buildWebScene('Unsubscribed', tapButton('Turn them off'), waitForText('are off')),
    buildWebScene('Leave link sent', tapButton(/^Leave/), waitForText('Check your inbox')),
    buildWebScene('Leave email', openEmail(/want to leave/)),
    buildWebScene('Leave', tapLink('Leave the group'), waitForText('lose your spots')),
    buildWebScene('Left', tapButton('Leave group'), waitForText("You've left")),
    buildWebScene(
      'Refuse invitations',
      openEmail(/invited you/, 'invitee'),
      tapLink('Stop all invitations'),
      waitForText('Turn them off'),
    ),
    buildWebScene('Invitations refused', tapButton('Turn them off'), waitForText('are off')),
  ],
};

/** Several error codes share one page. */
const ERROR_CODES = [
  ...new Map(Object.entries(PAGES_BY_ERROR_CODE).map(([errorCode, page]) => [page, errorCode])).values(),
];

const MESSAGE_FLOW = {
  createFixture: () => ({}),
  scenes: [
    buildWebScene('Session link', openPath('session/group/session')),
    buildWebScene('Requests link', openPath('members/group')),
    buildWebScene('Incomplete invite link', allowRejectedCallable(), openPath('../invite/K7')),
    ...[...ERROR_CODES, 'server-error'].map(errorCode => buildWebScene(errorCode, openErrorPage(errorCode))),
  ],
};

const POLICY_FLOW = {
  createFixture: () => ({}),
  scenes: [
    ...['privacy', 'terms', 'support', 'delete-account'].map(path => buildWebScene(path, openPath(path))),
    buildWebScene(
      'Code',
      fillField(/^Your email/, 'nobody@example.com'),
      tapButton(/code/),
      waitForText('Delete my'),
    ),
  ],
};

function buildLongTextFlow([label, texts]) {
  return {
    createFixture: () => createEmailFixture({ texts, sport: 'tableTennis', capacity: 64 }),
    scenes: [
      buildWebScene(`Email, ${label}`, openEmail(/^New session/)),
      buildWebScene(
        `Answer, ${label}`,
        tapLink("I'm In"),
        tapButton("Confirm: I'm In"),
        waitForText("You're in"),
      ),
      buildWebScene(`Answer end, ${label}`, scrollPageToEnd()),
      buildWebScene(`Join, ${label}`, ...openJoinPage(), waitForText('Agree and join')),
      buildWebScene(`Unsubscribe, ${label}`, ...openUnsubscribePage(), waitForText('Turn them off')),
    ],
  };
}

export const PAGE_SHEETS = [
  { name: 'pages-answer', flows: ANSWER_FLOWS },
  { name: 'pages-join', flows: JOIN_FLOWS },
  { name: 'pages-unsubscribe', flows: [UNSUBSCRIBE_FLOW] },
  { name: 'pages-messages', flows: [MESSAGE_FLOW] },
  { name: 'pages-policies', flows: [POLICY_FLOW] },
  {
    name: 'pages-long-320',
    viewport: NARROW_VIEWPORT,
    flows: Object.entries({ words: LONG_TEXTS, unbroken: UNBROKEN_TEXTS, 'non-Latin': NON_LATIN_TEXTS }).map(
      buildLongTextFlow,
    ),
  },
];

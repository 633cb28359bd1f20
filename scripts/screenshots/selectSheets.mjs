import { SetupError } from '../../dev/servers/runScript.mjs';
import { ACCOUNT_SHEET } from './sheets/accountSheet.mjs';
import { AGENDA_SHEETS } from './sheets/agendaSheet.mjs';
import { CONFLICT_STATES_SHEET } from './sheets/conflictStatesSheet.mjs';
import { EMAIL_INVITES_SHEET } from './sheets/emailInvitesSheet.mjs';
import { EMAIL_SHEET } from './sheets/emailSheet.mjs';
import { FEEDBACK_STATES_SHEET } from './sheets/feedbackStatesSheet.mjs';
import { FORM_STATES_SHEET } from './sheets/formStatesSheet.mjs';
import { GROUPS_SHEET } from './sheets/groupsSheet.mjs';
import { GUESTS_SHEET } from './sheets/guestsSheet.mjs';
import { LINE_UP_SHEETS } from './sheets/lineUpSheets.mjs';
import { LIST_STATES_SHEET } from './sheets/listStatesSheet.mjs';
import { LONG_CONTENT_SHEETS, NARROW_VIEWPORT } from './sheets/longContentSheets.mjs';
import { MEMBERS_SHEET } from './sheets/membersSheet.mjs';
import { MESSAGES_SHEET } from './sheets/messagesSheet.mjs';
import { NETWORK_STATES_SHEET } from './sheets/networkStatesSheet.mjs';
import { ONBOARDING_SHEET } from './sheets/onboardingSheet.mjs';
import { PAGE_SHEETS } from './sheets/pageSheets.mjs';
import { POLLS_SHEET } from './sheets/pollsSheet.mjs';
import { PROPOSAL_SHEET } from './sheets/proposalSheet.mjs';
import { README_SHEET } from './sheets/readmeSheet.mjs';
import { ROOT_TABS_SHEET } from './sheets/rootTabsSheet.mjs';
import { ROUNDS_SHEET } from './sheets/roundsSheet.mjs';
import { SCHEDULING_STATES_SHEET } from './sheets/schedulingStatesSheet.mjs';
import { SESSIONS_SHEET } from './sheets/sessionsSheet.mjs';
import { SESSION_STATES_SHEET } from './sheets/sessionStatesSheet.mjs';
import { SIGN_UPS_SHEET } from './sheets/signUpsSheet.mjs';
import { SPORTS_SHEET } from './sheets/sportsSheet.mjs';
import { VENUES_SHEET } from './sheets/venuesSheet.mjs';

/**
 * A sheet is `{ name, colorSchemes, viewport, flows }`. The defaults are light and dark, 390 points wide.
 * A flow is `{ createFixture, scenes }` and runs on its own phone. `createFixture(sampleData)` returns the
 * optional `user`, `link` and `timeZone` of that phone, and any other data that the steps need.
 * A scene is `{ name, steps }`. It starts where the previous scene ended, and is captured after its last step.
 */
const SHEETS = [
  ONBOARDING_SHEET,
  GROUPS_SHEET,
  ...AGENDA_SHEETS,
  ROOT_TABS_SHEET,
  SESSIONS_SHEET,
  ...LINE_UP_SHEETS,
  SIGN_UPS_SHEET,
  GUESTS_SHEET,
  POLLS_SHEET,
  ROUNDS_SHEET,
  MESSAGES_SHEET,
  MEMBERS_SHEET,
  EMAIL_INVITES_SHEET,
  SPORTS_SHEET,
  VENUES_SHEET,
  ACCOUNT_SHEET,
  NETWORK_STATES_SHEET,
  SESSION_STATES_SHEET,
  CONFLICT_STATES_SHEET,
  FORM_STATES_SHEET,
  SCHEDULING_STATES_SHEET,
  PROPOSAL_SHEET,
  LIST_STATES_SHEET,
  FEEDBACK_STATES_SHEET,
  EMAIL_SHEET,
  ...PAGE_SHEETS,
  ...LONG_CONTENT_SHEETS,
  ...[POLLS_SHEET, ROUNDS_SHEET, PROPOSAL_SHEET].map(sheet => ({
    ...sheet,
    name: `${sheet.name}-320`,
    viewport: NARROW_VIEWPORT,
  })),
  README_SHEET,
].map(sheet => ({ colorSchemes: ['light', 'dark'], ...sheet }));

/** Returns the sheets whose name contains one of `nameFilters`, or all sheets if there is no filter. */
export function selectSheets(nameFilters) {
  const unmatchedFilter = nameFilters.find(filter => !SHEETS.some(({ name }) => name.includes(filter)));
  if (unmatchedFilter) {
    const names = SHEETS.map(({ name }) => name).join(', ');
    throw new SetupError(`No sheet name contains "${unmatchedFilter}". The sheets are: ${names}.`);
  }
  return SHEETS.filter(
    ({ name }) => nameFilters.length === 0 || nameFilters.some(filter => name.includes(filter)),
  );
}

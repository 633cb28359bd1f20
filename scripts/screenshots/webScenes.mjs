// Steps and fixtures for emails and web pages, which a phone shows without the app.
import { waitForEmail } from '../../test/support/e2e/deliveries.mjs';
import {
  createTestGroup,
  createTestSession,
  createTestVenue,
  inviteNewAddress,
} from '../../test/support/e2e/testData.mjs';

const STATUS_BAR_INSET_STYLE = 'html { padding-top: 40px; }';

/** A browser or mail client displays its content below the status bar that a contact sheet draws. */
async function insetDocument({ page }) {
  await page.waitForLoadState();
  await page.addStyleTag({ content: STATUS_BAR_INSET_STYLE });
}

export function buildWebScene(name, ...steps) {
  return { name, steps: [...steps, insetDocument] };
}

/** Opens the latest email whose subject matches `subjectPattern`, to the user `fixture[recipientKey]`. */
export function openEmail(subjectPattern, recipientKey = 'member') {
  return async (phone, fixture) => phone.openEmail(await waitForEmail(fixture[recipientKey], subjectPattern));
}

export function scrollPageToEnd() {
  return ({ page }) => page.locator('a, button').last().scrollIntoViewIfNeeded();
}

const DEFAULT_TEXTS = {
  displayName: 'Doris Klein',
  otherNames: ['Omar Haddad', 'Lena Fischer', 'Ben Okafor'],
  groupName: 'Dink Dynasty',
  venueName: 'Riverside Courts',
  venueAddress: '18 Mill Lane',
  venueNotes: '',
  sessionNote: 'Bring outdoor balls.',
};

/** A `member` without an answer to a session that the other members are in, and an `invitee` of that group. */
export async function createEmailFixture({
  texts = DEFAULT_TEXTS,
  sport = 'pickleball',
  ...sessionDetails
} = {}) {
  const group = await createTestGroup({
    name: texts.groupName,
    sport,
    memberNames: [texts.displayName, ...texts.otherNames],
  });
  const [member, ...otherMembers] = group.members;
  const venueId = await createTestVenue(group, {
    name: texts.venueName,
    address: texts.venueAddress,
    notes: texts.venueNotes,
  });
  const session = await createTestSession(group, {
    venueId,
    capacity: 8,
    note: texts.sessionNote,
    rsvps: { in: [group.admin, ...otherMembers] },
    ...sessionDetails,
  });
  return { group, session, member, invitee: await inviteNewAddress(group) };
}

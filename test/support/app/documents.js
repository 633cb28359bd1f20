// The data set of the screen tests.
import {
  buildGroup,
  buildMembership,
  buildSession,
  buildTerms,
  buildUser,
  buildVenue,
  DISPLAY_NAMES,
} from '../documentBuilders.mjs';

export {
  buildGroup,
  buildInvite,
  buildMembership,
  buildNotification,
  buildPoll,
  buildRound,
  buildSession,
  buildSessionMessage,
  buildTerms,
  buildUser,
  buildVenue,
  LAUNCH_TIME,
  SESSION_LINK,
} from '../documentBuilders.mjs';

export const GROUP_LINK = 'courtfolk://groups/group1';
export const MESSAGES_LINK = 'courtfolk://groups/group1/sessions/session1/messages';
export const MEMBERS_LINK = 'courtfolk://groups/group1/members';

/** Fields for buildSession: 11:00 PM in London, which is 6:00 PM on the phone, on the day of LAUNCH_TIME. */
export const LONDON_START = {
  timeZone: 'Europe/London',
  localStartDateTime: '2027-01-12T23:00',
  startAt: Date.parse('2027-01-12T23:00Z'),
};

/** Returns the memberships of Maya, Ben, Priya and Omar in group1. */
export function buildRoster({ adminIds = ['maya'] } = {}) {
  return ['maya', 'ben', 'priya', 'omar'].map(userId =>
    buildMembership({ userId, role: adminIds.includes(userId) ? 'admin' : 'member' }),
  );
}

/** Returns every collection. By default Maya administers one group with one venue and one session. */
export function buildDocuments(collections) {
  return {
    terms: [buildTerms()],
    users: Object.keys(DISPLAY_NAMES).map(id => buildUser({ id })),
    groups: [buildGroup()],
    memberships: buildRoster(),
    venues: [buildVenue()],
    sessions: [buildSession()],
    invites: [],
    emailInvites: [],
    rsvps: [],
    onMyWay: [],
    sessionMessages: [],
    polls: [],
    rounds: [],
    notifications: [],
    ...collections,
  };
}

/** Returns `buildItem(1)` to `buildItem(count)`. */
export function buildList(count, buildItem) {
  return Array.from({ length: count }, (value, index) => buildItem(index + 1));
}

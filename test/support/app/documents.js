// Builders for server documents as src/api returns them. The phone's zone is PHONE_TIME_ZONE (jest.config.js).
import {
  addLocalMinutes,
  DAY_MS,
  DEFAULT_NOTIFICATION_SETTINGS,
  HOUR_MS,
  MINUTE_MS,
} from '@courtfolk/functions/domain';

const PHONE_TIME_ZONE = 'America/New_York';
const DISPLAY_NAMES = {
  maya: 'Maya Chen',
  ben: 'Ben Okafor',
  priya: 'Priya Nair',
  omar: 'Omar Haddad',
  noor: 'Noor Aziz',
};

/** Tuesday, January 12, 2027, at noon on the phone. */
export const LAUNCH_TIME = Date.parse('2027-01-12T12:00-05:00');
export const GROUP_LINK = 'courtfolk://groups/group1';
export const MEMBERS_LINK = 'courtfolk://groups/group1/members';
export const SESSION_LINK = 'courtfolk://groups/group1/sessions/session1';

/** Fields for buildSession: 11:00 PM in London, which is 6:00 PM on the phone, on the day of LAUNCH_TIME. */
export const LONDON_START = {
  timeZone: 'Europe/London',
  localStartDateTime: '2027-01-12T23:00',
  startAt: Date.parse('2027-01-12T23:00Z'),
};

export function buildUser({ id = 'maya', ...fields } = {}) {
  return {
    id,
    email: `${id}@example.com`,
    displayName: DISPLAY_NAMES[id],
    sports: [],
    termsVersionAccepted: 1,
    notificationSettings: DEFAULT_NOTIFICATION_SETTINGS,
    createdAt: LAUNCH_TIME - 60 * DAY_MS,
    ...fields,
  };
}

export function buildTerms({ version = 1, ...fields } = {}) {
  return {
    id: String(version),
    version,
    text: '## Fair play\n\nTurn up when you say you will.',
    publishedAt: LAUNCH_TIME - DAY_MS,
    ...fields,
  };
}

export function buildGroup(fields) {
  return {
    id: 'group1',
    name: 'Tuesday Smash',
    sport: 'squash',
    description: '',
    timeZone: PHONE_TIME_ZONE,
    joinMode: 'adminApproval',
    memberCount: 4,
    createdBy: 'maya',
    createdAt: LAUNCH_TIME - 30 * DAY_MS,
    deletedAt: null,
    ...fields,
  };
}

export function buildMembership({ groupId = 'group1', userId = 'maya', ...fields } = {}) {
  return {
    id: `${groupId}_${userId}`,
    groupId,
    userId,
    displayName: DISPLAY_NAMES[userId],
    groupName: 'Tuesday Smash',
    role: 'member',
    status: 'active',
    requestedAt: LAUNCH_TIME - 2 * HOUR_MS,
    joinedAt: LAUNCH_TIME - HOUR_MS,
    ...fields,
  };
}

/** Returns the memberships of Maya, Ben, Priya and Omar in group1. */
export function buildRoster({ adminIds = ['maya'] } = {}) {
  return ['maya', 'ben', 'priya', 'omar'].map(userId =>
    buildMembership({ userId, role: adminIds.includes(userId) ? 'admin' : 'member' }),
  );
}

export function buildInvite({ code = 'K7QM4XPD', ...fields } = {}) {
  return {
    id: code,
    code,
    groupId: 'group1',
    createdBy: 'maya',
    expiresAt: LAUNCH_TIME + 7 * DAY_MS,
    revoked: false,
    uses: 0,
    ...fields,
  };
}

export function buildVenue(fields) {
  return {
    id: 'venue1',
    groupId: 'group1',
    name: 'Harbour Club',
    address: '12 Quay Street',
    notes: '',
    createdBy: 'ben',
    ...fields,
  };
}

/** Derives the end and `counts`. Without `startAt`, `localStartDateTime` is in the phone's zone. */
export function buildSession(fields) {
  const session = {
    id: 'session1',
    groupId: 'group1',
    venueId: 'venue1',
    venue: { name: 'Harbour Club', address: '12 Quay Street', notes: '' },
    proposerId: 'ben',
    localStartDateTime: '2027-01-14T18:30',
    timeZone: PHONE_TIME_ZONE,
    durationMin: 90,
    capacity: null,
    note: '',
    status: 'scheduled',
    cancelReason: '',
    confirmedUserIds: [],
    waitlistedUserIds: [],
    maybeUserIds: [],
    outUserIds: [],
    seriesId: null,
    lastRsvpReminderAt: null,
    revision: 1,
    ...fields,
  };
  const startAt = session.startAt ?? Date.parse(session.localStartDateTime);
  return {
    ...session,
    startAt,
    endAt: startAt + session.durationMin * MINUTE_MS,
    localEndDateTime: addLocalMinutes(session.localStartDateTime, session.durationMin),
    counts: {
      in: session.confirmedUserIds.length,
      maybe: session.maybeUserIds.length,
      out: session.outUserIds.length,
    },
  };
}

/** `userId` stands for the parent document in the path. */
export function buildNotification(fields) {
  return {
    id: 'notification1',
    userId: 'maya',
    type: 'sessionCreated',
    groupId: 'group1',
    title: 'New session at Harbour Club',
    body: 'Tuesday Smash',
    deepLinkUrl: SESSION_LINK,
    createdAt: LAUNCH_TIME - 5 * MINUTE_MS,
    readAt: null,
    expiresAt: LAUNCH_TIME + 29 * DAY_MS,
    ...fields,
  };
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
    rsvps: [],
    onMyWay: [],
    notifications: [],
    ...collections,
  };
}

/** Returns `buildItem(1)` to `buildItem(count)`. */
export function buildList(count, buildItem) {
  return Array.from({ length: count }, (value, index) => buildItem(index + 1));
}

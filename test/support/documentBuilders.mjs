// The fields of each collection, for screen tests, server tests and benchmarks. A builder returns a document
// as src/api does: with `id`, and with instants in epoch ms. convertToStoredDocuments gives the stored form.
import {
  addLocalMinutes,
  DAY_MS,
  DEFAULT_NOTIFICATION_SETTINGS,
  HOUR_MS,
  MINUTE_MS,
} from '@courtfolk/functions/domain';

import { countConfirmedPlayers, parseSession } from '../../functions/domain/index.js';

/** Must equal `TZ` in jest.config.js. */
const PHONE_TIME_ZONE = 'America/New_York';

export const DISPLAY_NAMES = {
  maya: 'Maya Chen',
  ben: 'Ben Okafor',
  priya: 'Priya Nair',
  omar: 'Omar Haddad',
  noor: 'Noor Aziz',
};

/** Tuesday, January 12, 2027, at noon on the phone. */
export const LAUNCH_TIME = Date.parse('2027-01-12T12:00-05:00');
export const SESSION_LINK = 'courtfolk://groups/group1/sessions/session1';

export function getEmail(userId) {
  return `${userId}@example.com`;
}

export function buildUser({ id = 'maya', ...fields } = {}) {
  return {
    id,
    email: getEmail(id),
    displayName: DISPLAY_NAMES[id],
    sports: [],
    termsVersionAccepted: 1,
    notificationSettings: DEFAULT_NOTIFICATION_SETTINGS,
    blockedUserIds: [],
    createdAt: LAUNCH_TIME - 60 * DAY_MS,
    ...fields,
  };
}

export function buildDevice({ id = 'device1', ...fields } = {}) {
  return { id, userId: 'maya', pushInterestIds: [id], platform: 'ios', ...fields };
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
    maxGuestsPerMember: 0,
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

export function buildInvite({ code = 'K7QM4XPD', ...fields } = {}) {
  return {
    id: code,
    code,
    groupId: 'group1',
    requestId: null,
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
  const session = parseSession({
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
    inviteAt: null,
    chaseAt: null,
    renewalAt: null,
    remindAt: null,
    calendarSequence: 0,
    revision: 1,
    updatedAt: LAUNCH_TIME - HOUR_MS,
    ...fields,
  });
  const startAt = session.startAt ?? Date.parse(session.localStartDateTime);
  return {
    ...session,
    startAt,
    endAt: startAt + session.durationMin * MINUTE_MS,
    localEndDateTime: addLocalMinutes(session.localStartDateTime, session.durationMin),
    counts: {
      in: countConfirmedPlayers(session),
      maybe: session.maybeUserIds.length,
      out: session.outUserIds.length,
    },
  };
}

export function buildRsvp({ sessionId = 'session1', userId = 'maya', ...fields } = {}) {
  return {
    id: `${sessionId}_${userId}`,
    groupId: 'group1',
    sessionId,
    userId,
    status: 'in',
    waitlisted: false,
    actorId: userId,
    deviceId: null,
    sequenceNumber: null,
    updatedAt: LAUNCH_TIME - HOUR_MS,
    ...fields,
  };
}

export function buildSessionMessage(fields) {
  return {
    id: 'message1',
    groupId: 'group1',
    sessionId: 'session1',
    authorId: 'ben',
    text: "I'll bring new balls.",
    isAnnouncement: false,
    createdAt: LAUNCH_TIME - HOUR_MS,
    ...fields,
  };
}

/** `userIdsByDate` holds each day's voters. The days are in the phone's zone. */
export function buildPoll({
  userIdsByDate = { '2027-01-19': [], '2027-01-20': [], '2027-01-21': [] },
  localStartTime = '18:30',
  ...fields
} = {}) {
  const { groupId, proposerId, venueId, venue, timeZone, durationMin, capacity, minPlayerCount, note } =
    buildSession();
  const days = Object.entries(userIdsByDate).map(([localDate, userIds]) => ({
    localDate,
    startTime: Date.parse(`${localDate}T${localStartTime}`),
    userIds,
  }));
  return {
    id: 'poll1',
    groupId,
    proposerId,
    venueId,
    venue,
    timeZone,
    durationMin,
    capacity,
    minPlayerCount,
    note,
    localStartTime,
    days,
    voterIds: [...new Set(days.flatMap(({ userIds }) => userIds))],
    announcedDates: [],
    revision: 1,
    status: 'open',
    sessionId: null,
    pickedDate: null,
    endAt: days.at(-1).startTime,
    ...fields,
  };
}

export function buildRound({ sessionId = 'session1', roundNumber = 1, ...fields } = {}) {
  return {
    id: `${sessionId}_${roundNumber}`,
    groupId: 'group1',
    sessionId,
    roundNumber,
    courtCount: 1,
    teamSize: 1,
    courts: [{ teamAPlayerIds: ['maya'], teamBPlayerIds: ['ben'] }],
    byePlayerIds: ['priya'],
    guestNames: {},
    createdAt: LAUNCH_TIME,
    ...fields,
  };
}

export function buildOnMyWay({ sessionId = 'session1', userId = 'maya', ...fields } = {}) {
  return {
    id: `${sessionId}_${userId}`,
    groupId: 'group1',
    sessionId,
    userId,
    lateMinutes: 10,
    sentAt: LAUNCH_TIME,
    ...fields,
  };
}

/** `userId` is the id of the parent document, not a stored field. */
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

/** The name of every field that holds an instant ends in `At`. */
function convertInstantsToDates(fields) {
  return Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [
      name,
      name.endsWith('At') && value !== null ? new Date(value) : value,
    ]),
  );
}

function convertToStoredEntry(collectionName, { id, ...fields }) {
  if (collectionName === 'notifications') {
    const { userId, ...storedFields } = fields;
    return [`users/${userId}/notifications/${id}`, convertInstantsToDates(storedFields)];
  }
  return [`${collectionName}/${id}`, convertInstantsToDates(fields)];
}

/** Converts arrays of built documents, by collection name, to the fields that Firestore stores, by path. */
export function convertToStoredDocuments(documentsByCollection) {
  return Object.fromEntries(
    Object.entries(documentsByCollection).flatMap(([collectionName, documents]) =>
      documents.map(builtDocument => convertToStoredEntry(collectionName, builtDocument)),
    ),
  );
}

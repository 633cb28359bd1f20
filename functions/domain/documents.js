// A field that older documents lack gets its default here, for the app and the server.
import { DEFAULT_NOTIFICATION_SETTINGS } from './notifications.js';

/** `sessionEmail` defaults to `urgentEmail`, so a write of one toggle must store them all. */
export function parseUser(user) {
  const settings = { ...DEFAULT_NOTIFICATION_SETTINGS, ...user.notificationSettings };
  const sessionEmail = user.notificationSettings?.sessionEmail ?? settings.urgentEmail;
  return { blockedUserIds: [], ...user, notificationSettings: { ...settings, sessionEmail } };
}

const SESSION_DEFAULTS = {
  lastEdits: {},
  confirmedGuests: [],
  waitlistedGuests: [],
  announcement: null,
  proposal: null,
  minPlayerCount: null,
  isMinimumAnnounced: false,
  minimumCheckAt: null,
  rsvpOpenDaysBefore: null,
  rsvpOpensAt: null,
  allocationMode: 'fifo',
  requestsOpenAt: null,
  localAllocationDateTime: null,
  allocateAt: null,
  lastInvitedAt: null,
};

export function parseSession(session) {
  return { ...SESSION_DEFAULTS, ...session };
}

export function parseGroup(group) {
  return { maxGuestsPerMember: 0, ...group };
}

const PARSERS_BY_COLLECTION_ID = {
  users: parseUser,
  devices: device => ({ registeredAt: 0, ...device }),
  groups: parseGroup,
  sessions: parseSession,
  rsvps: rsvp => ({ revision: 0, actorId: rsvp.userId, ...rsvp }),
};

/** Returns the stored `fields` of a document in `collectionId`, with the defaults of those that it lacks. */
export function applyDocumentDefaults(collectionId, fields) {
  return PARSERS_BY_COLLECTION_ID[collectionId]?.(fields) ?? fields;
}

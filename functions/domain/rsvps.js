// "Attendance" is the part of a session that RSVPs change: `capacity`, `counts`, the four user id arrays and the
// two guest arrays. A guest is `{ id, name, hostUserId }`, and their host, if any, is always In.

export const RSVP_STATUSES = ['in', 'maybe', 'out'];

// An "in" enters at the end of the waitlist and is confirmed from there if a spot is free.
const ENTRY_FIELD_BY_STATUS = { in: 'waitlistedUserIds', maybe: 'maybeUserIds', out: 'outUserIds' };

/** Returns the user's `status` (null without an RSVP) and 1-based `waitlistPosition` (null if not waitlisted). */
export function getRsvp(session, userId) {
  const waitlistIndex = session.waitlistedUserIds.indexOf(userId);
  if (waitlistIndex >= 0) {
    return { status: 'in', waitlistPosition: waitlistIndex + 1 };
  }
  const userIdsByStatus = {
    in: session.confirmedUserIds,
    maybe: session.maybeUserIds,
    out: session.outUserIds,
  };
  const status = RSVP_STATUSES.find(candidate => userIdsByStatus[candidate].includes(userId)) ?? null;
  return { status, waitlistPosition: null };
}

export function getRespondentIds(session) {
  return [...getInOrMaybeUserIds(session), ...session.outUserIds];
}

/** Includes the waitlist. */
export function getInOrMaybeUserIds(session) {
  return [...session.confirmedUserIds, ...session.waitlistedUserIds, ...session.maybeUserIds];
}

export function getGuests(session) {
  return [...session.confirmedGuests, ...session.waitlistedGuests];
}

export function getHostedGuests(session, hostUserId) {
  return getGuests(session).filter(guest => guest.hostUserId === hostUserId);
}

export function countConfirmedPlayers({ confirmedUserIds, confirmedGuests }) {
  return confirmedUserIds.length + confirmedGuests.length;
}

export function countWaitlistedPlayers({ waitlistedUserIds, waitlistedGuests }) {
  return waitlistedUserIds.length + waitlistedGuests.length;
}

/** While the spots of a Take turns session are not given out, its waitlists hold requests in the order of asking. */
export function isAllocationPending({ allocateAt }) {
  return Boolean(allocateAt);
}

/** Returns Infinity for a session without a capacity. */
export function countFreeSpots(session) {
  return session.capacity === null ? Infinity : session.capacity - countConfirmedPlayers(session);
}

function buildAttendance(session) {
  const { capacity, confirmedUserIds, waitlistedUserIds, maybeUserIds, outUserIds } = session;
  const { confirmedGuests, waitlistedGuests } = session;
  const counts = { in: countConfirmedPlayers(session), maybe: maybeUserIds.length, out: outUserIds.length };
  return {
    capacity,
    confirmedUserIds,
    waitlistedUserIds,
    maybeUserIds,
    outUserIds,
    confirmedGuests,
    waitlistedGuests,
    counts,
  };
}

/**
 * Fills the free spots in waitlist order, members first, so no guest is confirmed while their host waits.
 * This is the only function that confirms a player.
 */
function promoteFromWaitlist(session) {
  const { confirmedUserIds, waitlistedUserIds, confirmedGuests, waitlistedGuests } = session;
  const freeSpotCount = isAllocationPending(session) ? 0 : countFreeSpots(session);
  const guestSpotCount = Math.max(freeSpotCount - waitlistedUserIds.length, 0);
  return buildAttendance({
    ...session,
    confirmedUserIds: [...confirmedUserIds, ...waitlistedUserIds.slice(0, freeSpotCount)],
    waitlistedUserIds: waitlistedUserIds.slice(freeSpotCount),
    confirmedGuests: [...confirmedGuests, ...waitlistedGuests.slice(0, guestSpotCount)],
    waitlistedGuests: waitlistedGuests.slice(guestSpotCount),
  });
}

function filterGuests(session, isRetained) {
  return {
    ...session,
    confirmedGuests: session.confirmedGuests.filter(isRetained),
    waitlistedGuests: session.waitlistedGuests.filter(isRetained),
  };
}

/** Returns `session` without the user and their guests. */
function excludeUser(session, userId) {
  const isOtherUser = candidateId => candidateId !== userId;
  return {
    ...filterGuests(session, guest => isOtherUser(guest.hostUserId)),
    confirmedUserIds: session.confirmedUserIds.filter(isOtherUser),
    waitlistedUserIds: session.waitlistedUserIds.filter(isOtherUser),
    maybeUserIds: session.maybeUserIds.filter(isOtherUser),
    outUserIds: session.outUserIds.filter(isOtherUser),
  };
}

export function createEmptyAttendance(capacity) {
  return buildAttendance({
    capacity,
    confirmedUserIds: [],
    waitlistedUserIds: [],
    maybeUserIds: [],
    outUserIds: [],
    confirmedGuests: [],
    waitlistedGuests: [],
  });
}

/** Returns the attendance after the RSVP. Repeating the current status keeps the user's position. */
export function applyRsvp(session, { userId, status }) {
  if (getRsvp(session, userId).status === status) {
    return buildAttendance(session);
  }
  const remainder = excludeUser(session, userId);
  const fieldName = ENTRY_FIELD_BY_STATUS[status];
  return promoteFromWaitlist({ ...remainder, [fieldName]: [...remainder[fieldName], userId] });
}

/** Returns the attendance of an upcoming session without the user's RSVP. */
export function removeRsvp(session, userId) {
  return promoteFromWaitlist(excludeUser(session, userId));
}

/** Returns the attendance of an ended or cancelled session without the user's RSVP. */
export function removeRsvpWithoutPromotion(session, userId) {
  return buildAttendance(excludeUser(session, userId));
}

export function applyGuestAddition(session, guest) {
  return promoteFromWaitlist({ ...session, waitlistedGuests: [...session.waitlistedGuests, guest] });
}

export function applyGuestRemoval(session, guestId) {
  return promoteFromWaitlist(filterGuests(session, guest => guest.id !== guestId));
}

/** Returns the attendance after the requests fill the spots in their current order, with `allocateAt` cleared. */
export function endRequestPeriod(session) {
  return { ...promoteFromWaitlist({ ...session, allocateAt: null }), allocateAt: null };
}

export function isCapacityAllowed(session, capacity) {
  return capacity === null || capacity >= countConfirmedPlayers(session);
}

/** Returns the attendance with a new `capacity`, which must satisfy isCapacityAllowed. */
export function applyCapacity(session, capacity) {
  return promoteFromWaitlist({ ...session, capacity });
}

export function getPromotedUserIds(previousAttendance, nextAttendance) {
  const previouslyWaitlistedIds = new Set(previousAttendance.waitlistedUserIds);
  return nextAttendance.confirmedUserIds.filter(userId => previouslyWaitlistedIds.has(userId));
}

export function getPromotedGuests(previousAttendance, nextAttendance) {
  const previouslyWaitlistedIds = new Set(previousAttendance.waitlistedGuests.map(({ id }) => id));
  return nextAttendance.confirmedGuests.filter(({ id }) => previouslyWaitlistedIds.has(id));
}

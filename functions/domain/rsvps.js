// "Attendance" is the part of a session that RSVPs change: `capacity`, `counts` and the four user id arrays.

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

/** Returns Infinity for a session without a capacity. */
export function countFreeSpots({ capacity, confirmedUserIds }) {
  return capacity === null ? Infinity : capacity - confirmedUserIds.length;
}

function addCounts({ capacity, confirmedUserIds, waitlistedUserIds, maybeUserIds, outUserIds }) {
  const counts = { in: confirmedUserIds.length, maybe: maybeUserIds.length, out: outUserIds.length };
  return { capacity, confirmedUserIds, waitlistedUserIds, maybeUserIds, outUserIds, counts };
}

/** Fills the free spots in waitlist order. This is the only function that confirms a player. */
function promoteFromWaitlist(attendance) {
  const { confirmedUserIds, waitlistedUserIds } = attendance;
  const freeSpotCount = countFreeSpots(attendance);
  return addCounts({
    ...attendance,
    confirmedUserIds: [...confirmedUserIds, ...waitlistedUserIds.slice(0, freeSpotCount)],
    waitlistedUserIds: waitlistedUserIds.slice(freeSpotCount),
  });
}

function excludeUser(session, userId) {
  const isOtherUser = candidateId => candidateId !== userId;
  return {
    capacity: session.capacity,
    confirmedUserIds: session.confirmedUserIds.filter(isOtherUser),
    waitlistedUserIds: session.waitlistedUserIds.filter(isOtherUser),
    maybeUserIds: session.maybeUserIds.filter(isOtherUser),
    outUserIds: session.outUserIds.filter(isOtherUser),
  };
}

export function createEmptyAttendance(capacity) {
  return addCounts({
    capacity,
    confirmedUserIds: [],
    waitlistedUserIds: [],
    maybeUserIds: [],
    outUserIds: [],
  });
}

/** Returns the attendance after the RSVP. Repeating the current status keeps the user's position. */
export function applyRsvp(session, { userId, status }) {
  if (getRsvp(session, userId).status === status) {
    return addCounts(session);
  }
  const attendance = excludeUser(session, userId);
  const fieldName = ENTRY_FIELD_BY_STATUS[status];
  return promoteFromWaitlist({ ...attendance, [fieldName]: [...attendance[fieldName], userId] });
}

/** Returns the attendance of an upcoming session without the user's RSVP. */
export function removeRsvp(session, userId) {
  return promoteFromWaitlist(excludeUser(session, userId));
}

/** Returns the attendance of an ended or cancelled session without the user's RSVP. */
export function removeRsvpWithoutPromotion(session, userId) {
  return addCounts(excludeUser(session, userId));
}

export function isCapacityAllowed(session, capacity) {
  return capacity === null || capacity >= session.confirmedUserIds.length;
}

/** Returns the attendance with a new `capacity`, which must satisfy isCapacityAllowed. */
export function applyCapacity(session, capacity) {
  return promoteFromWaitlist({ ...session, capacity });
}

export function getPromotedUserIds(previousAttendance, nextAttendance) {
  const previouslyWaitlistedIds = new Set(previousAttendance.waitlistedUserIds);
  return nextAttendance.confirmedUserIds.filter(userId => previouslyWaitlistedIds.has(userId));
}

import { MAX_GUESTS_PER_SESSION } from './limits.js';
import { getGuests, getHostedGuests, getRsvp } from './rsvps.js';

export function canManageSession(session, membership) {
  return membership.role === 'admin' || session.proposerId === membership.userId;
}

export function canEditVenue(venue, membership) {
  return membership.role === 'admin' || venue.createdBy === membership.userId;
}

/** Only an admin overrides an Out that the player gave themselves. `rsvp` is the player's document, or null. */
export function canOverrideRsvp(rsvp, membership) {
  return membership.role === 'admin' || rsvp?.status !== 'out' || rsvp.actorId !== rsvp.userId;
}

export function canRemoveGuest(session, guest, membership) {
  return canManageSession(session, membership) || guest.hostUserId === membership.userId;
}

export function canDeleteMessage(message, membership) {
  return membership.role === 'admin' || message.authorId === membership.userId;
}

/** Returns the error code that stops `membership` from adding a guest of `hostUserId` (or null), or null. */
export function getGuestErrorCode(session, { group, membership, hostUserId }) {
  const isManager = canManageSession(session, membership);
  if (!isManager && hostUserId !== membership.userId) {
    return 'not-session-manager';
  }
  if (hostUserId !== null && getRsvp(session, hostUserId).status !== 'in') {
    return 'guest-host-not-in';
  }
  if (!isManager && getHostedGuests(session, hostUserId).length >= group.maxGuestsPerMember) {
    return 'guest-allowance-limit';
  }
  return getGuests(session).length >= MAX_GUESTS_PER_SESSION ? 'guest-limit' : null;
}

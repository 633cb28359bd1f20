import {
  applyGuestRemoval,
  applyRsvp,
  countFreeSpots,
  formatGuestName,
  getHostedGuests,
  getPromotedGuests,
  getPromotedUserIds,
  getRsvp,
  isAllocationPending,
} from '@courtfolk/functions/domain';

export const STATUS_LABELS = { in: 'In', maybe: 'Maybe', out: 'Out' };

export function formatStatus({ status, isRequest, waitlistPosition }) {
  if (isRequest) {
    return 'Asked to play';
  }
  return waitlistPosition
    ? `Number ${waitlistPosition} on the waitlist`
    : (STATUS_LABELS[status] ?? 'No answer yet');
}

export function formatWaitlistTitle(session) {
  return isAllocationPending(session) ? 'Asked to play' : 'Waitlist';
}

export function formatShortName({ shortName, nameSuffix }) {
  return nameSuffix ? `${shortName} ${nameSuffix}` : shortName;
}

function joinNames(names) {
  return names.length === 1 ? names[0] : `${names.slice(0, -1).join(', ')} and ${names.at(-1)}`;
}

/** Returns "Theo gets the spot", or null if `nextAttendance` promotes nobody. */
function formatPromotion(session, nextAttendance, getPlayer) {
  const names = [
    ...getPromotedUserIds(session, nextAttendance).map(userId => formatShortName(getPlayer(userId))),
    ...getPromotedGuests(session, nextAttendance).map(formatGuestName),
  ];
  if (names.length === 0) {
    return null;
  }
  return `${joinNames(names)} ${names.length === 1 ? 'gets the spot' : 'get the spots'}`;
}

/** Returns what another answer for `userId` would do to the waitlist and their guests, or null if nothing. */
export function formatAnswerEffect(session, userId, getPlayer) {
  const name = formatShortName(getPlayer(userId));
  if (getRsvp(session, userId).status !== 'in') {
    if (isAllocationPending(session)) {
      return `This session takes turns. “In” asks for a spot for ${name}.`;
    }
    return countFreeSpots(session) === 0 ? `It's full. “In” puts ${name} on the waitlist.` : null;
  }
  const guestNames = getHostedGuests(session, userId).map(formatGuestName);
  const effects = [
    guestNames.length > 0 && `${joinNames(guestNames)} ${guestNames.length === 1 ? 'goes' : 'go'} too`,
    formatPromotion(session, applyRsvp(session, { userId, status: 'out' }), getPlayer),
  ].filter(Boolean);
  return effects.length > 0 ? `If ${name} is no longer in, ${effects.join(', and ')}.` : null;
}

/** Returns who would get the spot of `guest`, or null if nobody. */
export function formatGuestRemovalEffect(session, guest, getPlayer) {
  const promotion = formatPromotion(session, applyGuestRemoval(session, guest.id), getPlayer);
  return promotion && `If you remove ${guest.name}, ${promotion}.`;
}

import { getHostedGuests } from './rsvps.js';

/** Returns "6 in", or "6 in / 8" with a capacity. */
export function formatConfirmedCount({ counts, capacity }) {
  return capacity === null ? `${counts.in} in` : `${counts.in} in / ${capacity}`;
}

/** Returns "2 maybe · 1 out". */
export function formatOtherCounts({ counts }) {
  return `${counts.maybe} maybe · ${counts.out} out`;
}

/** Returns "90 min" or "2 hr 30 min". */
export function formatDuration(durationMin) {
  if (durationMin < 120) {
    return `${durationMin} min`;
  }
  const hoursText = `${Math.floor(durationMin / 60)} hr`;
  return durationMin % 60 === 0 ? hoursText : `${hoursText} ${durationMin % 60} min`;
}

export const RSVP_LABELS = { in: "I'm In", maybe: 'Maybe', out: 'Out' };

export function formatGuestName({ name }) {
  return `${name} (guest)`;
}

/** Returns the sentence that warns a host who stops being In, or '' if they have no guests. */
export function formatGuestLoss(session, hostUserId) {
  const guests = getHostedGuests(session, hostUserId);
  const names = guests.map(({ name }) => name).join(', ');
  return guests.length === 0
    ? ''
    : `Your ${guests.length === 1 ? 'guest' : 'guests'} ${names} will be taken off too.`;
}

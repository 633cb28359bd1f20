import {
  areSignUpsOpen,
  buildSessionWebLink,
  countFreeSpots,
  formatCount,
  formatGuestName,
  formatPlayersNeeded,
  isAllocationPending,
  SPORTS,
} from '@courtfolk/functions/domain';

import { formatLocalDateTime } from '../../utils/dateFormats';
import { FORMER_MEMBER_NAME } from '../members/membersSlice';
import { formatAbsoluteAllocation, formatAbsoluteOpening } from '../rsvps/signUpFormats';
import { formatAbsoluteStart, formatNonLocalTimeZone, joinDetails } from '../sessions/sessionFormats';
import { formatWaitlistTitle } from './attendanceFormats';

function formatAvailability(session, currentTime) {
  if (!areSignUpsOpen(session, currentTime)) {
    return formatAbsoluteOpening(session);
  }
  if (isAllocationPending(session)) {
    return `We take turns. ${formatAbsoluteAllocation(session)}`;
  }
  const freeSpotCount = countFreeSpots(session);
  if (freeSpotCount === Infinity) {
    return 'Room for everyone.';
  }
  return freeSpotCount === 0
    ? 'Full. You can join the waitlist.'
    : `${formatCount(freeSpotCount, 'spot')} left.`;
}

/** Returns an upcoming session's line-up as plain text for a chat. Dates are absolute, because it is read later. */
export function formatLineUp({ session, group, memberNames, webBaseUrl, currentTime }) {
  const getName = userId => memberNames[userId] ?? FORMER_MEMBER_NAME;
  const listNames = (userIds, guests = []) => [...userIds.map(getName), ...guests.map(formatGuestName)];
  const formatNameLine = (label, names) => names.length > 0 && `${label}: ${names.join(', ')}`;
  const timeRange = `${formatAbsoluteStart(session)} to ${formatLocalDateTime(session.localEndDateTime, 'time')}`;

  const paragraphs = [
    [
      joinDetails(group.name, SPORTS[group.sport].label),
      joinDetails(timeRange, formatNonLocalTimeZone(session)),
      joinDetails(session.venue.name, session.venue.address),
    ],
    [
      session.counts.in === 0 ? 'Nobody is in yet.' : `In (${session.counts.in}):`,
      ...listNames(session.confirmedUserIds, session.confirmedGuests).map(
        (name, index) => `${index + 1}. ${name}`,
      ),
    ],
    [
      formatNameLine(
        formatWaitlistTitle(session),
        listNames(session.waitlistedUserIds, session.waitlistedGuests),
      ),
      formatNameLine('Maybe', listNames(session.maybeUserIds)),
      areSignUpsOpen(session, currentTime) && formatPlayersNeeded(session),
      formatAvailability(session, currentTime),
      buildSessionWebLink(webBaseUrl, group.id, session.id),
    ],
  ];
  return paragraphs.map(lines => lines.filter(Boolean).join('\n')).join('\n\n');
}

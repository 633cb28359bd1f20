import zipObject from 'lodash/zipObject';
import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import { getGuests, isSessionUpcoming } from '@courtfolk/functions/domain';

import { selectUserId } from '../../auth/authSlice';
import { buildShortNames } from '../../members/buildShortNames';
import { FORMER_MEMBER_NAME, selectMemberNames } from '../../members/membersSlice';
import { getDisplayedRsvp } from '../../rsvps/rsvpFormats';
import { selectOnMyWay } from '../../sessions/sessionsSlice';

function buildLatenessBadge({ lateMinutes }) {
  return lateMinutes === 0
    ? { tone: 'success', label: 'On time', description: 'On time' }
    : { tone: 'warning', label: `+${lateMinutes} min`, description: `${lateMinutes} min late` };
}

/** Returns `getPlayer(playerId)`, which builds the `player` of a PlayerFace for a user id or a guest id. */
export function usePlayerLookup(session, currentTime) {
  const { id: sessionId, groupId, confirmedUserIds, confirmedGuests, waitlistedGuests } = session;
  const currentUserId = useSelector(selectUserId);
  const memberNames = useSelector(state => selectMemberNames(state, groupId));
  const guests = useMemo(
    () => getGuests({ confirmedGuests, waitlistedGuests }),
    [confirmedGuests, waitlistedGuests],
  );
  const shortNamesById = useMemo(
    () =>
      buildShortNames([...Object.entries(memberNames ?? {}).map(([id, name]) => ({ id, name })), ...guests]),
    [memberNames, guests],
  );
  const onMyWayRecords = useSelector(
    state => confirmedUserIds.map(userId => selectOnMyWay(state, sessionId, userId)),
    shallowEqual,
  );
  const onMyWayByUserId = isSessionUpcoming(session, currentTime)
    ? zipObject(confirmedUserIds, onMyWayRecords)
    : {};

  function buildMemberPlayer(userId) {
    const onMyWay = onMyWayByUserId[userId];
    return {
      id: userId,
      name: memberNames?.[userId] ?? FORMER_MEMBER_NAME,
      shortName: FORMER_MEMBER_NAME,
      ...shortNamesById[userId],
      isCurrentUser: userId === currentUserId,
      position: getDisplayedRsvp(session, userId).waitlistPosition ?? undefined,
      badge: onMyWay && buildLatenessBadge(onMyWay),
    };
  }

  function describeGuest({ hostUserId }) {
    if (hostUserId === null) {
      return 'Guest';
    }
    return hostUserId === currentUserId ? 'Your guest' : `Guest of ${buildMemberPlayer(hostUserId).name}`;
  }

  // A waitlisted guest has no `position`, because a later member goes ahead of them.
  function buildGuestPlayer(guest) {
    return {
      id: guest.id,
      name: guest.name,
      ...shortNamesById[guest.id],
      guest,
      badge: { tone: 'info', label: 'Guest', description: describeGuest(guest) },
    };
  }

  return function getPlayer(playerId) {
    const guest = guests.find(({ id }) => id === playerId);
    return guest ? buildGuestPlayer(guest) : buildMemberPlayer(playerId);
  };
}

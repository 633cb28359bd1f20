import zipObject from 'lodash/zipObject';
import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import { isSessionUpcoming } from '@courtfolk/functions/domain';

import { selectUserId } from '../../auth/authSlice';
import { FORMER_MEMBER_NAME, selectMemberNames } from '../../members/membersSlice';
import { selectOnMyWay } from '../../sessions/sessionsSlice';
import { buildShortNames } from '../buildShortNames';

function buildLatenessBadge({ lateMinutes }) {
  return lateMinutes === 0
    ? { tone: 'success', label: 'On time', description: 'On time' }
    : { tone: 'warning', label: `+${lateMinutes} min`, description: `${lateMinutes} min late` };
}

/** Returns `getPlayer(userId)`, which builds the `player` of a PlayerFace for `session`. */
export function usePlayerLookup(session, currentTime) {
  const { id: sessionId, groupId, confirmedUserIds } = session;
  const currentUserId = useSelector(selectUserId);
  const memberNames = useSelector(state => selectMemberNames(state, groupId));
  const shortNamesById = useMemo(
    () => buildShortNames(Object.entries(memberNames ?? {}).map(([id, name]) => ({ id, name }))),
    [memberNames],
  );
  const onMyWayRecords = useSelector(
    state => confirmedUserIds.map(userId => selectOnMyWay(state, sessionId, userId)),
    shallowEqual,
  );
  const onMyWayByUserId = isSessionUpcoming(session, currentTime)
    ? zipObject(confirmedUserIds, onMyWayRecords)
    : {};

  return function getPlayer(userId) {
    const onMyWay = onMyWayByUserId[userId];
    return {
      id: userId,
      name: memberNames?.[userId] ?? FORMER_MEMBER_NAME,
      shortName: FORMER_MEMBER_NAME,
      ...shortNamesById[userId],
      isCurrentUser: userId === currentUserId,
      position: session.waitlistedUserIds.indexOf(userId) + 1 || undefined,
      badge: onMyWay && buildLatenessBadge(onMyWay),
    };
  };
}

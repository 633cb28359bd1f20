import { memo } from 'react';
import { useSelector } from 'react-redux';

import { Pill } from '../../../components/Pill';
import { PlayerRow } from '../../members/components/PlayerRow';
import { selectMemberNames } from '../../members/membersSlice';
import { selectOnMyWay } from '../../sessions/sessionsSlice';

function LatenessPill({ lateMinutes }) {
  return lateMinutes === 0 ? (
    <Pill tone="success" icon="run-fast" label="On time" />
  ) : (
    <Pill tone="warning" icon="run-fast" label={`${lateMinutes} min late`} />
  );
}

function UnmemoizedAttendeeRow({ groupId, sessionId, userId, subtitle, waitlistPosition, showsLateness }) {
  const displayName = useSelector(state => selectMemberNames(state, groupId)?.[userId]);
  const onMyWay = useSelector(state => selectOnMyWay(state, sessionId, userId));
  const positionPill = waitlistPosition && <Pill tone="info" label={`#${waitlistPosition}`} />;
  const latenessPill = showsLateness && onMyWay && <LatenessPill lateMinutes={onMyWay.lateMinutes} />;
  return (
    <PlayerRow
      userId={userId}
      displayName={displayName}
      subtitle={subtitle}
      badge={positionPill || latenessPill}
    />
  );
}

export const AttendeeRow = memo(UnmemoizedAttendeeRow);

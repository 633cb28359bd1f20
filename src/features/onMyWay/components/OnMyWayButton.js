import { useState } from 'react';
import { useSelector } from 'react-redux';

import {
  isOnMyWayUpdateAllowed,
  isOnMyWayWindowOpen,
  MINUTE_MS,
  ON_MY_WAY_INTERVAL_MS,
  SECOND_MS,
} from '@courtfolk/functions/domain';

import { Button } from '../../../components/Button';
import { showToast } from '../../../components/toasts';
import { useCurrentTime } from '../../../hooks/timeHooks';
import { selectUserId } from '../../auth/authSlice';
import { useOwnRsvp } from '../../rsvps/hooks/useOwnRsvp';
import { selectOnMyWay } from '../../sessions/sessionsSlice';
import { OnMyWaySheet, SafetyNotice } from './OnMyWaySheet';

function SentButton({ sentAt, onUpdate }) {
  const currentTime = useCurrentTime(SECOND_MS);
  const canUpdate = isOnMyWayUpdateAllowed(sentAt, currentTime);

  function explainInterval() {
    const remainingMinutes = Math.ceil((sentAt + ON_MY_WAY_INTERVAL_MS - Date.now()) / MINUTE_MS);
    showToast(`The group knows. You can send an update in ${remainingMinutes} min.`);
  }

  return (
    <Button
      label={canUpdate ? 'Sent · Update' : 'Sent'}
      icon="check"
      variant="success"
      onPress={canUpdate ? onUpdate : explainInterval}
    />
  );
}

/** The button and its safety notice, for a confirmed player from 60 minutes before the start. */
export function OnMyWayButton({ session, currentTime }) {
  const userId = useSelector(selectUserId);
  const ownRecord = useSelector(state => selectOnMyWay(state, session.id, userId));
  const { isConfirmed } = useOwnRsvp(session, currentTime);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = () => setIsSheetOpen(true);

  if (!isConfirmed || !isOnMyWayWindowOpen(session, currentTime)) {
    return null;
  }
  return (
    <>
      {ownRecord ? (
        <SentButton sentAt={ownRecord.sentAt} onUpdate={openSheet} />
      ) : (
        <Button label="On my way" icon="run-fast" variant="inverse" onPress={openSheet} />
      )}
      <SafetyNotice />
      {isSheetOpen && (
        <OnMyWaySheet
          sessionId={session.id}
          initialLateMinutes={ownRecord?.lateMinutes ?? 0}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

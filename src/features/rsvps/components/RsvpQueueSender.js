import { useEffect, useState } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import { selectHasNetwork, selectIsAuthenticated, selectIsOffline } from '../../../connection/connectionSlice';
import { useForegroundEffect } from '../../../hooks/timeHooks';
import { getRetryDelay } from '../../../utils/timing';
import { sendQueuedRsvp } from '../rsvpQueueListener';
import { selectUnsentRsvps } from '../rsvpQueueSlice';

/** Sends `entry` with backoff for as long as it is mounted. */
function EntrySender({ entry }) {
  const dispatch = useDispatch();
  const isOffline = useSelector(selectIsOffline);
  const [foregroundCount, setForegroundCount] = useState(0);
  useForegroundEffect(() => setForegroundCount(count => count + 1));

  // A change of `isOffline` or `foregroundCount` restarts the backoff.
  useEffect(() => {
    let isActive = true;
    let retryTimer;

    async function sendWithBackoff(attemptCount) {
      await dispatch(sendQueuedRsvp(entry));
      if (isActive) {
        retryTimer = setTimeout(() => sendWithBackoff(attemptCount + 1), getRetryDelay(attemptCount));
      }
    }

    sendWithBackoff(1);
    return () => {
      isActive = false;
      clearTimeout(retryTimer);
    };
  }, [entry, isOffline, foregroundCount, dispatch]);

  return null;
}

/**
 * Replays the RSVP queue while there is a network. A new tap never waits for an older request, because the
 * server orders one phone's RSVPs by `sequenceNumber`.
 */
export function RsvpQueueSender() {
  const entries = useSelector(selectUnsentRsvps, shallowEqual);
  const canSend = useSelector(state => selectHasNetwork(state) && selectIsAuthenticated(state));
  return canSend && entries.map(entry => <EntrySender key={entry.sequenceNumber} entry={entry} />);
}

import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useCurrentTime } from '../hooks/timeHooks';
import { useServices } from '../services/ServicesContext';
import { selectHasNetwork, serverLost, serverReached } from './connectionSlice';
import { useSubscription } from './useSubscription';

// Longer than connecting takes at launch and after each return to the foreground.
const DISCONNECT_GRACE_MS = 4000;

/** Tracks whether Firestore reaches the server, and when it last did. */
export function useServerMonitor(userId) {
  const { api } = useServices();
  const dispatch = useDispatch();
  const hasNetwork = useSelector(selectHasNetwork);
  const currentTime = useCurrentTime();
  const [isConnected, setIsConnected] = useState(false);
  useSubscription(api.subscribeToServerConnection, { userId }, setIsConnected);

  useEffect(() => {
    if (isConnected && hasNetwork) {
      dispatch(serverReached(currentTime));
    }
  }, [isConnected, hasNetwork, currentTime, dispatch]);

  useEffect(() => {
    if (isConnected) {
      return undefined;
    }
    const timer = setTimeout(() => dispatch(serverLost()), DISCONNECT_GRACE_MS);
    return () => clearTimeout(timer);
  }, [isConnected, dispatch]);
}

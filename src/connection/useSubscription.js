import { useEffect, useEffectEvent, useState } from 'react';

import { getRetryDelay } from '../utils/timing';

/**
 * Runs an `api.subscribeTo…` function while mounted, and passes each result to `onData`. A Firestore listener
 * ends after an error, so it is restarted with backoff. Returns `{ hasError, retry }`.
 */
export function useSubscription(
  subscribe,
  { userId, groupId, sessionId, limitCount, isEnabled = true },
  onData,
) {
  const [failureCount, setFailureCount] = useState(0);
  const [attemptCount, setAttemptCount] = useState(0);

  const handleData = useEffectEvent(data => {
    if (failureCount > 0) {
      setFailureCount(0);
    }
    onData(data);
  });

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    return subscribe(
      { userId, groupId, sessionId, limitCount },
      { onData: data => handleData(data), onError: () => setFailureCount(count => count + 1) },
    );
  }, [subscribe, userId, groupId, sessionId, limitCount, isEnabled, attemptCount]);

  useEffect(() => {
    if (failureCount === 0) {
      return undefined;
    }
    const timer = setTimeout(() => setAttemptCount(count => count + 1), getRetryDelay(failureCount));
    return () => clearTimeout(timer);
  }, [failureCount]);

  return {
    hasError: failureCount > 0,
    retry() {
      setFailureCount(0);
      setAttemptCount(count => count + 1);
    },
  };
}

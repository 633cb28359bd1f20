import { createContext, useCallback, useContext, useEffect, useEffectEvent, useState } from 'react';
import { useSelector } from 'react-redux';

import { isRulesDenial, logUnexpectedError } from '../api/errors';
import { useServices } from '../services/ServicesContext';
import { getRetryDelay } from '../utils/timing';
import { selectHasNetwork } from './connectionSlice';

/**
 * Runs an `api.subscribeTo…` function with `parameters` (any JSON, or null to pause), and passes each result
 * to `onData`. A Firestore listener ends after an error, so it is restarted with backoff.
 * Do not call it in a `memo` component, where React 19.2 does not update effect events.
 * Returns `{ error, retry }`, where `error` is null unless the latest attempt failed.
 */
export function useSubscription(subscribe, parameters, onData) {
  const { logger } = useServices();
  const [failure, setFailure] = useState(null);
  const [attemptCount, setAttemptCount] = useState(0);
  // Compares `parameters` by value, so that a caller can pass an object literal.
  const parametersJson = JSON.stringify(parameters);

  const handleData = useEffectEvent(data => {
    if (failure) {
      setFailure(null);
    }
    onData(data);
  });

  const handleError = useEffectEvent(error => {
    // A removal or a sign-out causes one denial just before the caller unmounts. A second is unexpected.
    if (failure || !isRulesDenial(error)) {
      logUnexpectedError(logger, `A read with the parameters ${parametersJson} failed`, error);
    }
    setFailure({ error, count: (failure?.count ?? 0) + 1 });
  });

  useEffect(() => {
    const currentParameters = JSON.parse(parametersJson);
    if (currentParameters === null) {
      return undefined;
    }
    return subscribe(currentParameters, {
      onData: data => handleData(data),
      onError: error => handleError(error),
    });
  }, [subscribe, parametersJson, attemptCount]);

  useEffect(() => {
    if (!failure) {
      return undefined;
    }
    const timer = setTimeout(() => setAttemptCount(count => count + 1), getRetryDelay(failure.count));
    return () => clearTimeout(timer);
  }, [failure]);

  return {
    error: failure?.error ?? null,
    retry() {
      setFailure(null);
      setAttemptCount(count => count + 1);
    },
  };
}

/** Like useSubscription, for an `api.fetch…` function. It fetches again when the network returns. */
export function useFetch(fetchData, parameters, onData) {
  const hasNetwork = useSelector(selectHasNetwork);
  const fetchOnce = useCallback(
    (currentParameters, observer) => {
      let isActive = true;
      fetchData(currentParameters).then(
        data => isActive && observer.onData(data),
        error => isActive && observer.onError(error),
      );
      return () => {
        isActive = false;
      };
    },
    [fetchData],
  );
  return useSubscription(fetchOnce, hasNetwork ? parameters : null, onData);
}

export const AccountSubscriptionsContext = createContext(null);

/** Returns the `{ error, retry }` of the reads that AccountSync runs, by name. */
export function useAccountSubscriptions() {
  return useContext(AccountSubscriptionsContext);
}

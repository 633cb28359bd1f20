import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import { MINUTE_MS } from '@courtfolk/functions/domain';

/** Calls `callback` each time the app returns to the foreground. */
export function useForegroundEffect(callback) {
  const handleForeground = useEffectEvent(callback);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        handleForeground();
      }
    });
    return () => subscription.remove();
  }, []);
}

/** Returns the time in epoch ms, updated at each multiple of `intervalMs`. */
export function useCurrentTime(intervalMs = MINUTE_MS) {
  const [currentTime, setCurrentTime] = useState(Date.now);

  // Timers pause in the background.
  useForegroundEffect(() => setCurrentTime(Date.now()));

  useEffect(() => {
    const nextTickTime = currentTime - (currentTime % intervalMs) + intervalMs;
    const timer = setTimeout(
      () => setCurrentTime(Math.max(Date.now(), nextTickTime)),
      nextTickTime - Date.now(),
    );
    return () => clearTimeout(timer);
  }, [currentTime, intervalMs]);

  return currentTime;
}

/** Returns false from a change of `value` until it has stayed the same for `delayMs`. */
export function useIsSettled(value, delayMs) {
  const [settledValue, setSettledValue] = useState(value);
  useEffect(() => {
    if (value === settledValue) {
      return undefined;
    }
    const timer = setTimeout(() => setSettledValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, settledValue, delayMs]);
  return value === settledValue;
}

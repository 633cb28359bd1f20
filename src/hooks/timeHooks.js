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

/** Returns the latest `value` that stayed the same for `delayMs`. */
export function useDebouncedValue(value, delayMs) {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    if (value === debouncedValue) {
      return undefined;
    }
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, debouncedValue, delayMs]);
  return debouncedValue;
}

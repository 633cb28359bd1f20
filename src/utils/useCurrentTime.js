import { useEffect, useState } from 'react';

import { MINUTE_MS } from '@courtfolk/functions/domain';

import { useForegroundEffect } from './useForegroundEffect';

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

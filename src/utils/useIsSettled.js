import { useEffect, useState } from 'react';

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

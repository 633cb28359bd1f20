import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader announce `message` each time it changes after the first render. */
export function useAnnouncement(message) {
  const previousMessageRef = useRef(message);
  useEffect(() => {
    if (message && message !== previousMessageRef.current) {
      AccessibilityInfo.announceForAccessibility(message);
    }
    previousMessageRef.current = message;
  }, [message]);
}

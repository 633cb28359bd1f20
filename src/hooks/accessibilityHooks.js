import { useEffect, useRef } from 'react';
import { AccessibilityInfo, useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** True on a narrow phone or with large text, where a row has no width for secondary content. */
export function useIsCompactLayout() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}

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

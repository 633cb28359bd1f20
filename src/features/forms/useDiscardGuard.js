import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

/**
 * Holds back navigation away from a form while `isDirty`, so that FormScreen can ask first.
 * Call `allowExit` after a successful save.
 */
export function useDiscardGuard(isDirty) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const isExitAllowedRef = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isExitAllowedRef.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  return {
    isPrompting: blockedAction !== null,
    confirmDiscard: () => navigation.dispatch(blockedAction),
    cancelDiscard: () => setBlockedAction(null),
    allowExit: () => {
      isExitAllowedRef.current = true;
    },
  };
}

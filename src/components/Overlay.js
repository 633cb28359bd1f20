import { Portal, PortalProvider } from '@gorhom/portal';
import { NavigationContext } from '@react-navigation/native';
import { createContext, useContext, useEffect, useState } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';

import { Stack } from './Stack';

const SetOverlayCountContext = createContext(null);

/**
 * Hosts sheets and dialogs above `children`, which it hides from screen readers while one is open.
 * Native modals are not used: they cover toasts, and iOS cannot present one while another is closing.
 */
export function OverlayProvider({ children }) {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <SetOverlayCountContext value={setOverlayCount}>
      {/* VoiceOver hides a modal's native siblings, so this view keeps toasts out of them. */}
      <Stack isFlexible collapsable={false}>
        <PortalProvider>
          <Stack isFlexible collapsable={false} aria-hidden={overlayCount > 0}>
            {children}
          </Stack>
        </PortalProvider>
      </Stack>
    </SetOverlayCountContext>
  );
}

/**
 * Renders `children` in the OverlayProvider, outside the screen's own contexts. Calls `onClose` on Android's
 * back button and when the screen loses focus.
 */
export function Overlay({ label, onClose, children }) {
  const setOverlayCount = useContext(SetOverlayCountContext);
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    Keyboard.dismiss();
    setOverlayCount(count => count + 1);
    return () => setOverlayCount(count => count - 1);
  }, [setOverlayCount]);

  useEffect(() => navigation?.addListener('blur', onClose), [navigation, onClose]);

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </Portal>
  );
}

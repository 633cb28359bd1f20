import { SafeAreaInsetsContext, SafeAreaProvider } from 'react-native-safe-area-context';

const PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

/** Reports the insets of a phone with a notch and a home bar. A browser window has none. */
export function PhoneSafeAreaProvider({ children }) {
  return (
    <SafeAreaProvider>
      <SafeAreaInsetsContext value={PHONE_INSETS}>{children}</SafeAreaInsetsContext>
    </SafeAreaProvider>
  );
}

import { useIsFocused } from '@react-navigation/native';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '../theme/createStylesHook';
import { useTheme } from '../theme/ThemeProvider';

/** A screen's root. With `hasArtHeader`, its dark header extends under the status bar. */
export function Screen({ hasArtHeader = false, children }) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  // The last mounted StatusBar wins, so a covered screen must not render one.
  const isFocused = useIsFocused();
  return (
    <View style={[styles.screen, !hasArtHeader && { paddingTop: insets.top }]}>
      {isFocused && <StatusBar barStyle={isDark || hasArtHeader ? 'light-content' : 'dark-content'} />}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));

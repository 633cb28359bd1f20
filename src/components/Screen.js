import { useIsFocused } from '@react-navigation/native';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../theme/metrics';
import { createStylesHook, useTheme } from '../theme/ThemeProvider';
import { ScreenBody } from './ScreenBody';
import { ScreenHeader } from './ScreenHeader';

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

/** An untitled screen with a back button, for content that is loading or deleted. */
export function PlaceholderScreen({ children }) {
  return (
    <Screen>
      <ScreenHeader />
      <ScreenBody>{children}</ScreenBody>
    </Screen>
  );
}

/** A required onboarding step, without a header or a back button. */
export function OnboardingScreen({ footer, children }) {
  const styles = useStyles();
  return (
    <Screen>
      <ScreenBody footer={footer} contentStyle={styles.onboardingContent}>
        {children}
      </ScreenBody>
    </Screen>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  onboardingContent: { paddingTop: SPACING.xl },
}));

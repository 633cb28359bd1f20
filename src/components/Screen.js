import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../theme/metrics';
import { createStylesHook, useTheme } from '../theme/ThemeProvider';
import { ScreenBody } from './ScreenBody';
import { ScreenHeader } from './ScreenHeader';

export const ROOT_STACK_ID = 'RootStack';

/** A screen's root. With `hasArtHeader`, its dark header extends under the status bar. */
export function Screen({ hasArtHeader = false, children }) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const statusBarStyle = isDark || hasArtHeader ? 'light' : 'dark';

  // iOS 27 ignores React Native's StatusBar, so the style is an option of the enclosing native screen.
  useLayoutEffect(() => {
    navigation.getParent(ROOT_STACK_ID).setOptions({ statusBarStyle });
  }, [navigation, statusBarStyle]);

  return <View style={[styles.screen, !hasArtHeader && { paddingTop: insets.top }]}>{children}</View>;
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

import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { ErrorState } from '../components/EmptyState';
import { OverlayProvider } from '../components/Overlay';
import { ToastHost } from '../components/ToastHost';
import { useNetworkMonitor } from '../connection/useNetworkMonitor';
import { useAuthListener } from '../features/auth/hooks/useAuthListener';
import { useLinkListener } from '../features/links/hooks/useLinkListener';
import { usePushRegistration } from '../features/notifications/hooks/usePushRegistration';
import { selectAppearance } from '../features/settings/settingsSlice';
import { useServices } from '../services/ServicesContext';
import { cacheCleared } from '../sharedActions';
import { createStylesHook, ThemeProvider } from '../theme/ThemeProvider';
import { RootNavigator } from './RootNavigator';

function CrashScreen({ resetErrorBoundary }) {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <ErrorState
        title="Something went wrong"
        message="Your groups and answers are safe. Retry to load them again."
        onRetry={resetErrorBoundary}
      />
    </View>
  );
}

/** Everything that needs the restored store and outlives a screen. */
export function AppShell() {
  const { appearanceService, splashScreen, logger } = useServices();
  const dispatch = useDispatch();
  const appearance = useSelector(selectAppearance);
  useAuthListener();
  useNetworkMonitor();
  useLinkListener();
  usePushRegistration();

  useEffect(() => {
    appearanceService.setAppearance(appearance);
  }, [appearanceService, appearance]);

  useEffect(() => {
    splashScreen.hide();
  }, [splashScreen]);

  return (
    <ThemeProvider appearance={appearance}>
      {/* A corrupt cached document would crash the screen again, so recovery discards the cache. */}
      <ErrorBoundary
        FallbackComponent={CrashScreen}
        onError={error => logger.logError('A screen crashed', error)}
        onReset={() => dispatch(cacheCleared())}
      >
        <OverlayProvider>
          <RootNavigator />
        </OverlayProvider>
        <ToastHost />
      </ErrorBoundary>
    </ThemeProvider>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));

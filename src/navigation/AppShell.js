import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useDispatch, useSelector } from 'react-redux';

import { OverlayProvider } from '../components/Overlay';
import { ToastHost } from '../components/ToastHost';
import { useAuthListener } from '../features/auth/hooks/useAuthListener';
import { cacheCleared } from '../features/connection/connectionSlice';
import { useNetworkMonitor } from '../features/connection/hooks/useNetworkMonitor';
import { useLinkListener } from '../features/links/hooks/useLinkListener';
import { selectAppearance } from '../features/settings/settingsSlice';
import { useServices } from '../services/ServicesContext';
import { ThemeProvider } from '../theme/ThemeProvider';
import { CrashScreen } from './CrashScreen';
import { RootNavigator } from './RootNavigator';

/** Everything that needs the restored store and outlives a screen. */
export function AppShell() {
  const { appearanceService, splashScreen } = useServices();
  const dispatch = useDispatch();
  const appearance = useSelector(selectAppearance);
  useAuthListener();
  useNetworkMonitor();
  useLinkListener();

  useEffect(() => {
    appearanceService.setAppearance(appearance);
  }, [appearanceService, appearance]);

  useEffect(() => {
    splashScreen.hide();
  }, [splashScreen]);

  return (
    <ThemeProvider appearance={appearance}>
      {/* A corrupt cached document would crash the screen again, so recovery discards the cache. */}
      <ErrorBoundary FallbackComponent={CrashScreen} onReset={() => dispatch(cacheCleared())}>
        <OverlayProvider>
          <RootNavigator />
        </OverlayProvider>
        <ToastHost />
      </ErrorBoundary>
    </ThemeProvider>
  );
}

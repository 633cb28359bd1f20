import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'react-redux';

import { useForegroundEffect } from '../hooks/timeHooks';
import { useServices } from '../services/ServicesContext';
import { appForegrounded, networkChanged, selectHasNetwork } from './connectionSlice';

/** Reports network and foreground changes to the store, React Query and Firestore. */
export function useNetworkMonitor() {
  const { api, logger } = useServices();
  const store = useStore();

  const restartConnection = useCallback(() => {
    api
      .restartConnection()
      .catch(error => logger.logError('Restarting the Firestore connection failed', error));
  }, [api, logger]);

  useEffect(() => {
    // The default reachability check polls a third-party URL.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    let previousType;
    return NetInfo.addEventListener(({ isConnected, type }) => {
      // `isConnected` is null while unknown.
      const hasNetwork = isConnected !== false;
      // After a switch from Wi-Fi to mobile data, the old connection hangs until its own timeout.
      const hasSwitchedNetwork = previousType !== undefined && type !== previousType;
      previousType = type;
      if (hasNetwork && (hasSwitchedNetwork || !selectHasNetwork(store.getState()))) {
        restartConnection();
      }
      store.dispatch(networkChanged(hasNetwork));
      onlineManager.setOnline(hasNetwork);
    });
  }, [restartConnection, store]);

  useForegroundEffect(() => {
    restartConnection();
    store.dispatch(appForegrounded());
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState =>
      focusManager.setFocused(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);
}

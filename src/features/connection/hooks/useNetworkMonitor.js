import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'react-redux';

import { useServices } from '../../../services/ServicesContext';
import { useForegroundEffect } from '../../../utils/useForegroundEffect';
import { networkChanged, selectHasNetwork } from '../connectionSlice';

/** Reports network and foreground changes to the store, React Query and Firestore. */
export function useNetworkMonitor() {
  const { api } = useServices();
  const store = useStore();

  useEffect(() => {
    // The default reachability check polls a third-party URL.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener(({ isConnected }) => {
      // `isConnected` is null while unknown.
      const hasNetwork = isConnected !== false;
      if (hasNetwork && !selectHasNetwork(store.getState())) {
        api.restartConnection();
      }
      store.dispatch(networkChanged(hasNetwork));
      onlineManager.setOnline(hasNetwork);
    });
  }, [api, store]);

  useForegroundEffect(() => api.restartConnection());

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState =>
      focusManager.setFocused(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);
}

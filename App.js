import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider as StoreProvider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';

import { AppShell } from './src/navigation/AppShell';
import { ServicesContext } from './src/services/ServicesContext';
import { createStore } from './src/store/createStore';

const QUERY_CLIENT_CONFIG = {
  defaultOptions: {
    // With `gcTime: 0` a result goes when its screen does, so none can outlive a sign-out.
    queries: {
      networkMode: 'always',
      gcTime: 0,
      retry: 1,
      refetchOnReconnect: true,
      refetchOnWindowFocus: false,
    },
    // The default mode would hold an offline write and send it later, unasked.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
};

export function App({ services }) {
  const [{ store, persistor }] = useState(() => createStore(services));
  const [queryClient] = useState(() => new QueryClient(QUERY_CLIENT_CONFIG));
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>
            <StoreProvider store={store}>
              <PersistGate persistor={persistor}>
                <AppShell />
              </PersistGate>
            </StoreProvider>
          </QueryClientProvider>
        </ServicesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

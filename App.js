import { MutationCache, QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider as StoreProvider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';

import { logUnexpectedError } from './src/api/errors';
import { AppShell } from './src/navigation/AppShell';
import { ServicesContext } from './src/services/ServicesContext';
import { createStore } from './src/store/createStore';

/** React Query runs the writes, and the reads of the phone's own state. Server data is in the store. */
function createQueryClient(logger) {
  return new QueryClient({
    queryCache: new QueryCache({
      onError: (error, { queryKey: [name] }) => logUnexpectedError(logger, `The query ${name} failed`, error),
    }),
    mutationCache: new MutationCache({
      onError: error => logUnexpectedError(logger, 'A write failed', error),
    }),
    defaultOptions: {
      // With `gcTime: 0` a result is discarded when its screen unmounts, so none can outlive a sign-out.
      queries: { networkMode: 'always', gcTime: 0, retry: 1, refetchOnReconnect: true },
      // The default mode would pause an offline write and send it later, without a confirmation.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function App({ services }) {
  const [{ store, persistor }] = useState(() => createStore(services));
  const [queryClient] = useState(() => createQueryClient(services.logger));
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

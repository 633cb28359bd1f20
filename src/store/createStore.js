import { combineReducers, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';

import { rsvpQueueListener } from '../features/rsvps/rsvpQueueListener';
import { accountChanged, cacheCleared } from '../sharedActions';
import { createCachePersistConfig, createDevicePersistConfig } from './persistence';
import { SLICES } from './slices';

function pickReducers(slices) {
  return Object.fromEntries(Object.entries(slices).map(([name, { reducer }]) => [name, reducer]));
}

const deviceReducer = combineReducers(pickReducers(SLICES.device));
const cacheReducer = combineReducers(pickReducers(SLICES.cache));

function reduceCache(state, action) {
  const isReset = accountChanged.match(action) || cacheCleared.match(action);
  return cacheReducer(isReset ? undefined : state, action);
}

/** Thunks and listeners receive `{ api, logger, flushStorage }` as their extra argument. */
export function createStore({ api, storage, logger }) {
  const extraArgument = { api, logger, flushStorage: () => persistor.flush() };
  const listenerMiddleware = createListenerMiddleware({
    extra: extraArgument,
    onError: error => logger.logError('A store listener failed', error),
  });
  listenerMiddleware.startListening(rsvpQueueListener);

  const store = configureStore({
    reducer: {
      device: persistReducer(createDevicePersistConfig({ storage, logger }), deviceReducer),
      cache: persistReducer(createCachePersistConfig({ storage, logger }), reduceCache),
      ...pickReducers(SLICES.memory),
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // Both checks traverse the whole state on every action, which stalls a debug build in a large club.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listenerMiddleware.middleware),
  });
  const persistor = persistStore(store);
  return { store, persistor };
}

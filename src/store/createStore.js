import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';

import { connectionReducer, lastSyncReducer } from '../connection/connectionSlice';
import { authReducer } from '../features/auth/authSlice';
import { groupNoticesReducer } from '../features/groups/groupNoticesSlice';
import { groupsReducer } from '../features/groups/groupsSlice';
import { linksReducer } from '../features/links/linksSlice';
import { joinRequestsReducer } from '../features/members/joinRequestsSlice';
import { membersReducer } from '../features/members/membersSlice';
import { notificationsReducer } from '../features/notifications/notificationsSlice';
import { profileReducer } from '../features/profile/profileSlice';
import { rsvpQueueReducer } from '../features/rsvps/rsvpQueueSlice';
import { sessionsReducer } from '../features/sessions/sessionsSlice';
import { settingsReducer } from '../features/settings/settingsSlice';
import { termsReducer } from '../features/terms/termsSlice';
import { venuesReducer } from '../features/venues/venuesSlice';
import { accountChanged, cacheCleared } from '../sharedActions';
import { CACHE_PERSIST_CONFIG } from './cachePersistence';
import { DEVICE_PERSIST_CONFIG } from './devicePersistence';

/** State that exists only on this phone. A format change must migrate it. */
const deviceReducer = combineReducers({
  auth: authReducer,
  rsvpQueue: rsvpQueueReducer,
  links: linksReducer,
  settings: settingsReducer,
});

/** Copies of server data. A format change discards them. */
const cacheReducer = combineReducers({
  profile: profileReducer,
  terms: termsReducer,
  groups: groupsReducer,
  members: membersReducer,
  venues: venuesReducer,
  sessions: sessionsReducer,
  notifications: notificationsReducer,
  lastSync: lastSyncReducer,
});

function reduceCache(state, action) {
  const isReset = accountChanged.match(action) || cacheCleared.match(action);
  return cacheReducer(isReset ? undefined : state, action);
}

/** Thunks receive `{ api, flushStorage }` as their third argument. */
export function createStore({ api, storage }) {
  // With a timeout, a slow read would start from empty state and overwrite the stored RSVP queue.
  const storageConfig = { storage, timeout: 0 };
  const store = configureStore({
    reducer: {
      device: persistReducer({ ...DEVICE_PERSIST_CONFIG, ...storageConfig }, deviceReducer),
      cache: persistReducer({ ...CACHE_PERSIST_CONFIG, ...storageConfig }, reduceCache),
      connection: connectionReducer,
      groupNotices: groupNoticesReducer,
      joinRequests: joinRequestsReducer,
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: { api, flushStorage: () => persistor.flush() } },
        // Both checks walk the whole state on every action, which stalls a debug build in a large club.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  const persistor = persistStore(store);
  return { store, persistor };
}

import { createAction, createReducer, createSlice } from '@reduxjs/toolkit';

import { accountChanged } from '../sharedActions';

const connectionSlice = createSlice({
  name: 'connection',
  initialState: { hasNetwork: true, isServerReachable: true, isAuthenticated: false },
  reducers: {
    networkChanged(state, { payload: hasNetwork }) {
      state.hasNetwork = hasNetwork;
    },
    /** The payload is the current time in epoch ms. */
    serverReached(state) {
      state.isServerReachable = true;
    },
    serverLost(state) {
      state.isServerReachable = false;
    },
    /** The payload says whether Firebase Auth holds credentials for the stored user id. */
    authenticationChanged(state, { payload: isAuthenticated }) {
      state.isAuthenticated = isAuthenticated;
    },
  },
  extraReducers: builder => {
    // Nothing measures reachability while signed out.
    builder.addCase(accountChanged, state => {
      state.isServerReachable = true;
    });
  },
});

export const { networkChanged, serverReached, serverLost, authenticationChanged } = connectionSlice.actions;
export const connectionReducer = connectionSlice.reducer;

export const appForegrounded = createAction('connection/appForegrounded');

export const lastSyncReducer = createReducer(null, builder => {
  builder.addCase(serverReached, (state, { payload: time }) => time);
});

export const selectHasNetwork = state => state.connection.hasNetwork;
export const selectIsAuthenticated = state => state.connection.isAuthenticated;
export const selectLastSyncTime = state => state.cache.lastSync;

/** Also true on a signal too weak to carry data. */
export const selectIsOffline = state => !state.connection.hasNetwork || !state.connection.isServerReachable;

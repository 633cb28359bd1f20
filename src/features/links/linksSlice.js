import { createSlice } from '@reduxjs/toolkit';

import { accountChanged } from '../../sharedActions';

const initialState = { pendingUrl: null };

// Stored, because the system can end the app while the user fetches a sign-in code from their email.
const linksSlice = createSlice({
  name: 'links',
  initialState,
  reducers: {
    linkReceived: (state, { payload: url }) => ({ pendingUrl: url }),
    linkHandled: (state, { payload: url }) => (state.pendingUrl === url ? initialState : state),
  },
  extraReducers: builder => {
    builder.addCase(accountChanged, (state, { payload: userId }) => (userId === null ? initialState : state));
  },
});

export const { linkReceived, linkHandled } = linksSlice.actions;
export const linksReducer = linksSlice.reducer;

export const selectPendingUrl = state => state.device.links.pendingUrl;

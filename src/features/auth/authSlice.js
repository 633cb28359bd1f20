import { createSlice } from '@reduxjs/toolkit';

import { accountChanged } from '../../sharedActions';

// The user id is stored because an offline cold start can delay Firebase Auth's first event for 60 s.
const authSlice = createSlice({
  name: 'auth',
  initialState: { userId: null },
  reducers: {},
  extraReducers: builder => {
    builder.addCase(accountChanged, (state, { payload: userId }) => ({ userId }));
  },
});

export const authReducer = authSlice.reducer;

export const selectUserId = state => state.device.auth.userId;

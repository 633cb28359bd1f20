import { createSlice } from '@reduxjs/toolkit';

// The user id is stored because an offline cold start can hold Firebase Auth's first event for 60 s.
const authSlice = createSlice({
  name: 'auth',
  initialState: { userId: null },
  reducers: {
    /** The payload is the new user id, or null. Every slice with one account's data resets on this action. */
    accountChanged: (state, { payload: userId }) => ({ userId }),
  },
});

export const { accountChanged } = authSlice.actions;
export const authReducer = authSlice.reducer;

export const selectUserId = state => state.device.auth.userId;

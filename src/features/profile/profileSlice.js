import { createSlice } from '@reduxjs/toolkit';

const profileSlice = createSlice({
  name: 'profile',
  initialState: null,
  reducers: {
    profileReceived: (state, { payload: profile }) => profile,
  },
});

export const { profileReceived } = profileSlice.actions;
export const profileReducer = profileSlice.reducer;

export const selectProfile = state => state.cache.profile;

import { createSlice } from '@reduxjs/toolkit';

const profileSlice = createSlice({
  name: 'profile',
  initialState: null,
  reducers: {
    profileReceived: (state, { payload: profile }) => profile,
    /** The payload has the `id` and the fields that the server has committed, ahead of the listener. */
    profileSaved(state, { payload: fields }) {
      if (state?.id === fields.id) {
        Object.assign(state, fields);
      }
    },
    notificationSettingSaved(state, { payload: { userId, settingName, isEnabled } }) {
      if (state?.id === userId) {
        state.notificationSettings[settingName] = isEnabled;
      }
    },
  },
});

export const { profileReceived, profileSaved, notificationSettingSaved } = profileSlice.actions;
export const profileReducer = profileSlice.reducer;

export const selectProfile = state => state.cache.profile;

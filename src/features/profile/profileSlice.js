import { createSlice } from '@reduxjs/toolkit';
import union from 'lodash/union';
import without from 'lodash/without';

const NO_USER_IDS = [];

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
    userBlockSaved(state, { payload: { userId, targetUserId, isBlocked } }) {
      if (state?.id === userId) {
        state.blockedUserIds = isBlocked
          ? union(state.blockedUserIds, [targetUserId])
          : without(state.blockedUserIds, targetUserId);
      }
    },
    notificationSettingSaved(state, { payload: { userId, settingName, isEnabled } }) {
      if (state?.id === userId) {
        state.notificationSettings[settingName] = isEnabled;
      }
    },
  },
});

export const { profileReceived, profileSaved, notificationSettingSaved, userBlockSaved } =
  profileSlice.actions;
export const profileReducer = profileSlice.reducer;

export const selectProfile = state => state.cache.profile;
export const selectBlockedUserIds = state => selectProfile(state)?.blockedUserIds ?? NO_USER_IDS;

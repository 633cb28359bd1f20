import { createSlice } from '@reduxjs/toolkit';

import { accountChanged, membershipEnded } from '../../sharedActions';

/** Creates a slice that holds one list per group id, set by `listReceived({ groupId, items })`. */
export function createGroupListSlice(name) {
  return createSlice({
    name,
    initialState: {},
    reducers: {
      listReceived(state, { payload: { groupId, items } }) {
        state[groupId] = items;
      },
    },
    extraReducers: builder => {
      builder
        .addCase(accountChanged, () => ({}))
        .addCase(membershipEnded, (state, { payload: { groupId } }) => {
          delete state[groupId];
        });
    },
  });
}

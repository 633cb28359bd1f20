import { createSlice } from '@reduxjs/toolkit';
import omitBy from 'lodash/omitBy';
import sortBy from 'lodash/sortBy';

import { membershipEnded } from '../../sharedActions';

/** Holds each session's rounds in order, by session id. */
const roundsSlice = createSlice({
  name: 'rounds',
  initialState: {},
  reducers: {
    roundsReceived(state, { payload: { sessionId, rounds } }) {
      state[sessionId] = sortBy(rounds, 'roundNumber');
    },
  },
  extraReducers: builder => {
    builder.addCase(membershipEnded, (state, { payload: { groupId } }) =>
      omitBy(state, ([round]) => round?.groupId === groupId),
    );
  },
});

export const { roundsReceived } = roundsSlice.actions;
export const roundsReducer = roundsSlice.reducer;

/** Returns undefined until loaded. After a restart it holds only the last round until the listener answers. */
export const selectRounds = (state, sessionId) => state.cache.rounds[sessionId];

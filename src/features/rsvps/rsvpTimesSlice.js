import { createSlice } from '@reduxjs/toolkit';

import { accountChanged, membershipEnded } from '../../sharedActions';

/** The `updatedAt` of each RSVP of the sessions that were opened, by group id, session id and user id. */
const rsvpTimesSlice = createSlice({
  name: 'rsvpTimes',
  initialState: {},
  reducers: {
    rsvpsReceived(state, { payload: { groupId, sessionId, rsvps } }) {
      state[groupId] ??= {};
      state[groupId][sessionId] = Object.fromEntries(rsvps.map(rsvp => [rsvp.userId, rsvp.updatedAt]));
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

export const { rsvpsReceived } = rsvpTimesSlice.actions;
export const rsvpTimesReducer = rsvpTimesSlice.reducer;

/** Returns epoch ms by user id, or undefined until loaded. */
export const selectRsvpTimes = (state, groupId, sessionId) => state.rsvpTimes[groupId]?.[sessionId];

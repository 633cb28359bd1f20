import { createSlice, isAnyOf, nanoid } from '@reduxjs/toolkit';

import { accountChanged, membershipEnded } from '../../sharedActions';
import { nextSessionsReceived, sessionsReceived, closedSessionsReceived } from '../sessions/sessionsSlice';

// An entry is `{ sessionId, groupId, status, baseRevision, sequenceNumber, revision }`, one per session.
// `baseRevision` is the session's revision at the tap. An entry stored by an earlier release has none.
// `revision` is null until the server has replied with the session revision that includes the RSVP.
const initialState = { deviceId: null, sequenceNumber: 0, entries: [] };

/** A confirmed entry stays until the cached session includes it, so the selected button never reverts. */
function removeSyncedEntries(state, { payload: { sessions } }) {
  const isSynced = ({ sessionId, revision }) =>
    revision !== null && sessions.some(session => session.id === sessionId && session.revision >= revision);
  if (state.entries.some(isSynced)) {
    state.entries = state.entries.filter(entry => !isSynced(entry));
  }
}

const rsvpQueueSlice = createSlice({
  name: 'rsvpQueue',
  initialState,
  reducers: {
    rsvpQueued: {
      prepare: rsvp => ({ payload: rsvp, meta: { newDeviceId: `device-${nanoid()}` } }),
      reducer(state, { payload: { sessionId, groupId, status, baseRevision }, meta }) {
        // The id starts together with the sequence, so a restarted sequence is never treated as a replay.
        state.deviceId ??= meta.newDeviceId;
        state.sequenceNumber += 1;
        state.entries = [
          ...state.entries.filter(entry => entry.sessionId !== sessionId),
          { sessionId, groupId, status, baseRevision, sequenceNumber: state.sequenceNumber, revision: null },
        ];
      },
    },
    /** Does nothing if a later tap has replaced the entry. */
    rsvpConfirmed(state, { payload: { sequenceNumber, revision } }) {
      const entry = state.entries.find(candidate => candidate.sequenceNumber === sequenceNumber);
      if (entry) {
        entry.revision = revision;
      }
    },
    rsvpDequeued(state, { payload: sequenceNumber }) {
      state.entries = state.entries.filter(entry => entry.sequenceNumber !== sequenceNumber);
    },
  },
  extraReducers: builder => {
    builder
      .addCase(accountChanged, () => initialState)
      .addCase(membershipEnded, (state, { payload: { groupId } }) => {
        // An unsent entry stays, so that its rejection tells the user that it was not saved.
        state.entries = state.entries.filter(entry => entry.groupId !== groupId || entry.revision === null);
      })
      .addMatcher(
        isAnyOf(sessionsReceived, nextSessionsReceived, closedSessionsReceived),
        removeSyncedEntries,
      );
  },
});

export const { rsvpQueued, rsvpConfirmed, rsvpDequeued } = rsvpQueueSlice.actions;
export const rsvpQueueReducer = rsvpQueueSlice.reducer;

export const selectRsvpQueue = state => state.device.rsvpQueue;

export const selectQueuedRsvp = (state, sessionId) =>
  selectRsvpQueue(state).entries.find(entry => entry.sessionId === sessionId);

export const selectUnsentRsvps = state =>
  selectRsvpQueue(state).entries.filter(entry => entry.revision === null);

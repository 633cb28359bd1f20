import { createSlice } from '@reduxjs/toolkit';

import { accountChanged, membershipEnded } from '../../sharedActions';
import { rsvpQueued } from './rsvpQueueSlice';

function excludeSession(prompts, sessionId) {
  return prompts.filter(prompt => prompt.sessionId !== sessionId);
}

/**
 * A prompt asks again for an RSVP that was rejected with 'session-changed'. It is `{ sessionId, groupId,
 * rejectedStatus, storedStatus, revision }`, where the last two are the server's values at the rejection.
 */
const rsvpPromptsSlice = createSlice({
  name: 'rsvpPrompts',
  initialState: [],
  reducers: {
    rsvpPromptAdded: (prompts, { payload: prompt }) => [...excludeSession(prompts, prompt.sessionId), prompt],
    rsvpPromptRemoved: (prompts, { payload: sessionId }) => excludeSession(prompts, sessionId),
  },
  extraReducers: builder => {
    builder
      .addCase(accountChanged, () => [])
      .addCase(membershipEnded, (prompts, { payload }) =>
        prompts.filter(({ groupId }) => groupId !== payload.groupId),
      )
      .addCase(rsvpQueued, (prompts, { payload }) => excludeSession(prompts, payload.sessionId));
  },
});

export const { rsvpPromptAdded, rsvpPromptRemoved } = rsvpPromptsSlice.actions;
export const rsvpPromptsReducer = rsvpPromptsSlice.reducer;

export const selectRsvpPrompts = state => state.device.rsvpPrompts;

export const selectRsvpPrompt = (state, sessionId) =>
  selectRsvpPrompts(state).find(prompt => prompt.sessionId === sessionId);

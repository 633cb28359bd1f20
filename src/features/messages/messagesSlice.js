import { createSlice } from '@reduxjs/toolkit';
import omitBy from 'lodash/omitBy';

import { accountChanged, membershipEnded } from '../../sharedActions';

const EMPTY_DRAFT = { text: '', isAnnouncement: false, unconfirmedRequest: null };

/** Holds `{ groupId, previewMessages, history, draft }` by session id. Messages are newest first. */
const messagesSlice = createSlice({
  name: 'messages',
  initialState: {},
  reducers: {
    threadLoaded(state, { payload: { sessionId, ...fields } }) {
      state[sessionId] = { ...state[sessionId], ...fields };
    },
    draftChanged(state, { payload: { groupId, sessionId, changes } }) {
      state[sessionId] ??= { groupId };
      state[sessionId].draft = { ...EMPTY_DRAFT, ...state[sessionId].draft, ...changes };
    },
    /** Keeps whatever was typed after `typedText` was submitted. */
    draftSent(state, { payload: { sessionId, typedText } }) {
      const thread = state[sessionId];
      if (thread?.draft?.unconfirmedRequest) {
        const { text } = thread.draft;
        const remainingText = text.startsWith(typedText) ? text.slice(typedText.length).trimStart() : text;
        thread.draft = { ...EMPTY_DRAFT, text: remainingText };
      }
    },
  },
  extraReducers: builder => {
    builder
      .addCase(accountChanged, () => ({}))
      .addCase(membershipEnded, (state, { payload }) => omitBy(state, { groupId: payload.groupId }));
  },
});

export const { threadLoaded, draftChanged, draftSent } = messagesSlice.actions;
export const messagesReducer = messagesSlice.reducer;

/** Returns the few latest messages, or undefined until loaded. */
export const selectPreviewMessages = (state, sessionId) => state.messages[sessionId]?.previewMessages;

/** Returns `{ messages, limitCount }`, or undefined until loaded. */
export const selectHistory = (state, sessionId) => state.messages[sessionId]?.history;

export const selectDraft = (state, sessionId) => state.messages[sessionId]?.draft ?? EMPTY_DRAFT;

export function filterVisibleMessages(messages, blockedUserIds) {
  return messages.filter(
    ({ authorId, isAnnouncement }) => isAnnouncement || !blockedUserIds.includes(authorId),
  );
}

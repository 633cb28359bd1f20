import { nanoid } from '@reduxjs/toolkit';
import isMatch from 'lodash/isMatch';
import { useDispatch, useSelector, useStore } from 'react-redux';

import { countCharacters, normalizeMultilineText } from '@courtfolk/functions/domain';

import { removeRetryToasts } from '../../../components/toasts';
import { useApiMutation } from '../../../connection/useApiMutation';
import { useServices } from '../../../services/ServicesContext';
import { draftChanged, draftSent, selectDraft } from '../messagesSlice';

/** The unsent message of a session. It is in the store, so it outlasts the screen. */
export function useMessageDraft({ id: sessionId, groupId }, { canAnnounce, onSent }) {
  const { api } = useServices();
  const dispatch = useDispatch();
  const store = useStore();
  const draft = useSelector(state => selectDraft(state, sessionId));
  const text = normalizeMultilineText(draft.text);
  const isAnnouncement = canAnnounce && draft.isAnnouncement;

  /** The server can have stored an unconfirmed request, so the same content is sent with the same `requestId`. */
  async function sendContent({ typedText, ...content }) {
    const { unconfirmedRequest } = selectDraft(store.getState(), sessionId);
    const request = isMatch(unconfirmedRequest, content)
      ? unconfirmedRequest
      : { ...content, sessionId, requestId: nanoid() };
    dispatch(draftChanged({ groupId, sessionId, changes: { unconfirmedRequest: request } }));
    await api.sendMessage(request);
    dispatch(draftSent({ sessionId, typedText }));
  }

  const mutation = useApiMutation(sendContent, { onSuccess: onSent });

  return {
    typedText: draft.text,
    characterCount: countCharacters(text),
    isAnnouncement,
    isSending: mutation.isPending,
    sendDraft: () => mutation.submit({ text, isAnnouncement, typedText: draft.text }),
    changeDraft(changes) {
      // Retry would send the text from before this change.
      removeRetryToasts();
      dispatch(draftChanged({ groupId, sessionId, changes }));
    },
  };
}

import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useSubscription } from '../../../connection/useSubscription';
import { useServices } from '../../../services/ServicesContext';
import { selectBlockedUserIds } from '../../profile/profileSlice';
import { filterVisibleMessages, selectHistory, threadLoaded } from '../messagesSlice';

const PAGE_SIZE = 30;

/** Listens to a growing number of a session's latest messages. `messages` is undefined until loaded. */
export function useMessageHistory({ id: sessionId, groupId }) {
  const { api } = useServices();
  const dispatch = useDispatch();
  const [limitCount, setLimitCount] = useState(PAGE_SIZE);
  const history = useSelector(state => selectHistory(state, sessionId));
  const blockedUserIds = useSelector(selectBlockedUserIds);
  const subscription = useSubscription(
    api.subscribeToMessages,
    { groupId, sessionId, limitCount },
    messages => dispatch(threadLoaded({ groupId, sessionId, history: { messages, limitCount } })),
  );
  const hasEarlierMessages = history !== undefined && history.messages.length >= history.limitCount;

  return {
    messages: history && filterVisibleMessages(history.messages, blockedUserIds),
    subscription,
    hasEarlierMessages,
    isLoadingEarlier: limitCount > history?.limitCount,
    loadEarlierMessages() {
      if (hasEarlierMessages) {
        setLimitCount(history.limitCount + PAGE_SIZE);
      }
    },
  };
}

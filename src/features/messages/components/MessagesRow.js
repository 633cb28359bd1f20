import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';

import { normalizeSingleLineText } from '@courtfolk/functions/domain';

import { CardList } from '../../../components/CardList';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { useSubscription } from '../../../connection/useSubscription';
import { useServices } from '../../../services/ServicesContext';
import { forceLeftToRight } from '../../../utils/text';
import { selectUserId } from '../../auth/authSlice';
import { FORMER_MEMBER_NAME, selectMemberNames } from '../../members/membersSlice';
import { selectHasUnreadMessages } from '../../notifications/notificationsSlice';
import { selectBlockedUserIds } from '../../profile/profileSlice';
import { filterVisibleMessages, selectPreviewMessages, threadLoaded } from '../messagesSlice';

// More than one, because the latest messages can be from blocked users.
const PREVIEW_COUNT = 3;

/** Returns one line about the latest visible message of `session`. */
function useMessagePreview({ id: sessionId, groupId }) {
  const { api } = useServices();
  const dispatch = useDispatch();
  const userId = useSelector(selectUserId);
  const blockedUserIds = useSelector(selectBlockedUserIds);
  const memberNames = useSelector(state => selectMemberNames(state, groupId));
  const messages = useSelector(state => selectPreviewMessages(state, sessionId));
  useSubscription(
    api.subscribeToMessages,
    { groupId, sessionId, limitCount: PREVIEW_COUNT },
    previewMessages => dispatch(threadLoaded({ groupId, sessionId, previewMessages })),
  );

  if (messages?.length === 0) {
    return 'No messages yet';
  }
  const [message] = filterVisibleMessages(messages ?? [], blockedUserIds);
  if (!message || !memberNames) {
    return 'Talk about this session';
  }
  const authorName =
    message.authorId === userId ? 'You' : (memberNames[message.authorId] ?? FORMER_MEMBER_NAME);
  return forceLeftToRight(`${authorName}: ${normalizeSingleLineText(message.text)}`);
}

/** Opens the thread from Session detail. */
export function MessagesRow({ session }) {
  const navigation = useNavigation();
  const { id: sessionId, groupId } = session;
  const previewText = useMessagePreview(session);
  const isUnread = useSelector(state => selectHasUnreadMessages(state, sessionId));
  return (
    <CardList>
      <ListRow
        aria-label={`Messages, ${isUnread ? 'new, ' : ''}${previewText}`}
        leading={<IconTile icon="message-outline" tone="info" />}
        title="Messages"
        badge={isUnread && <Pill tone="accent" label="New" />}
        hasChevron
        onPress={() => navigation.navigate('Messages', { groupId, sessionId })}
      >
        <Text variant="caption" color={isUnread ? 'text' : 'textMuted'} numberOfLines={1}>
          {previewText}
        </Text>
      </ListRow>
    </CardList>
  );
}

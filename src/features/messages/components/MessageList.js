import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { countLocalDaysBetween } from '@courtfolk/functions/domain';

import { TextButton } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../theme/metrics';
import { formatLocalDateTime } from '../../../utils/dateFormats';
import { convertToPhoneDateTime } from '../../../utils/phoneTime';
import { selectUserId } from '../../auth/authSlice';
import { MessageBubble } from './MessageBubble';
import { MessageMenu } from './MessageMenu';

const DAY_NAME_BY_AGE = ['Today', 'Yesterday'];
// A new message scrolls into view only for a reader who is near the newest one.
const VISIBLE_CONTENT_POSITION = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

function formatDay(time, currentTime) {
  const localDateTime = convertToPhoneDateTime(time);
  const ageInDays = countLocalDaysBetween(localDateTime, convertToPhoneDateTime(currentTime));
  return DAY_NAME_BY_AGE[ageInDays] ?? formatLocalDateTime(localDateTime, 'date');
}

/** Lists `history`, a loaded result of useMessageHistory, with the newest message at the bottom. */
export function MessageList({ ref, history, memberNames, currentTime }) {
  const { messages, hasEarlierMessages, isLoadingEarlier, loadEarlierMessages } = history;
  const userId = useSelector(selectUserId);
  const [selectedId, setSelectedId] = useState(null);
  // The menu closes when somebody else deletes its message.
  const selectedMessage = messages.find(({ id }) => id === selectedId);

  function renderMessage({ item: message, index }) {
    const dayText = formatDay(message.createdAt, currentTime);
    const earlierMessage = messages[index + 1];
    const isFirstOfDay = !earlierMessage || formatDay(earlierMessage.createdAt, currentTime) !== dayText;
    return (
      <View>
        {isFirstOfDay && (
          <Text role="heading" variant="caption" color="textMuted" align="center" style={styles.day}>
            {dayText}
          </Text>
        )}
        <MessageBubble
          message={message}
          authorName={memberNames[message.authorId]}
          isOwn={message.authorId === userId}
          onPress={() => setSelectedId(message.id)}
        />
      </View>
    );
  }

  return (
    <>
      <FlatList
        ref={ref}
        inverted
        data={messages}
        renderItem={renderMessage}
        onEndReached={loadEarlierMessages}
        ListFooterComponent={
          hasEarlierMessages ? (
            <TextButton
              label="Show earlier messages"
              isLoading={isLoadingEarlier}
              onPress={loadEarlierMessages}
            />
          ) : null
        }
        maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
      {selectedMessage && (
        <MessageMenu
          message={selectedMessage}
          authorName={memberNames[selectedMessage.authorId]}
          onClose={() => setSelectedId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The list is inverted, so this starts a short thread at the top and pads the bottom.
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: SPACING.md, paddingTop: SPACING.sm },
  day: { paddingTop: SPACING.md },
});

import { useIsFocused } from '@react-navigation/native';
import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { isAcceptingMessages } from '@courtfolk/functions/domain';

import { getErrorCodeMessage } from '../../../api/errorMessages';
import { Banner, RetryBanner } from '../../../components/Banner';
import { EmptyState, UnavailableState } from '../../../components/EmptyState';
import { PlaceholderScreen, Screen } from '../../../components/Screen';
import { Stack } from '../../../components/Stack';
import { LoadingState } from '../../../connection/LoadingState';
import { OfflineBanner } from '../../../connection/OfflineBanner';
import { useCurrentTime } from '../../../hooks/timeHooks';
import { SPACING } from '../../../theme/metrics';
import { useMembers } from '../../members/hooks/useMembers';
import { selectMemberNames } from '../../members/membersSlice';
import { useLiveSession } from '../../sessions/hooks/useLiveSession';
import { MessageComposer } from '../components/MessageComposer';
import { MessageList } from '../components/MessageList';
import { MessagesHeader } from '../components/MessagesHeader';
import { useMarkThreadRead } from '../hooks/useMarkThreadRead';
import { useMessageHistory } from '../hooks/useMessageHistory';

function ThreadContent({ listRef, session, currentTime }) {
  const history = useMessageHistory(session);
  const { members, subscription: membersSubscription } = useMembers(session.groupId);
  const memberNames = useSelector(state => selectMemberNames(state, session.groupId));
  const { messages, subscription, hasEarlierMessages } = history;
  const isLoaded = Boolean(messages && members);
  useMarkThreadRead(session.id, useIsFocused() && isLoaded);

  if (isLoaded && (messages.length > 0 || hasEarlierMessages)) {
    return (
      <>
        {subscription.error && (
          <Stack style={styles.banner}>
            <RetryBanner message="Couldn't update the messages." onRetry={subscription.retry} />
          </Stack>
        )}
        <MessageList ref={listRef} history={history} memberNames={memberNames} currentTime={currentTime} />
      </>
    );
  }
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.placeholder}
    >
      {isLoaded ? (
        <EmptyState
          icon="message-outline"
          tone="info"
          title="No messages"
          message={
            isAcceptingMessages(session, currentTime)
              ? 'Anyone in the group can read along. Players who are In, waiting or Maybe get a notification.'
              : 'There are none to show for this session.'
          }
        />
      ) : (
        <LoadingState
          subject="the messages"
          shape="rows"
          subscription={messages ? membersSubscription : subscription}
        />
      )}
    </ScrollView>
  );
}

function Thread({ session }) {
  const currentTime = useCurrentTime();
  const listRef = useRef(null);
  const bottomInset = Math.max(useSafeAreaInsets().bottom - SPACING.sm, 0);
  return (
    <Screen hasArtHeader>
      <MessagesHeader session={session} currentTime={currentTime} />
      {/* The keyboard covers the home bar, so the offset cancels its inset. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={styles.body}>
        <Stack isFlexible style={{ paddingBottom: bottomInset }}>
          <OfflineBanner style={styles.banner} />
          <ThreadContent listRef={listRef} session={session} currentTime={currentTime} />
          {isAcceptingMessages(session, currentTime) ? (
            <MessageComposer
              session={session}
              onSent={() => listRef.current?.scrollToOffset({ offset: 0 })}
            />
          ) : (
            <Banner
              icon="lock-outline"
              message={getErrorCodeMessage('thread-closed')}
              style={styles.closedBanner}
            />
          )}
        </Stack>
      </KeyboardAvoidingView>
    </Screen>
  );
}

export function MessagesScreen({ route: { params } }) {
  const { session, isUnavailable, subscription } = useLiveSession(params.groupId, params.sessionId);
  if (isUnavailable) {
    return (
      <PlaceholderScreen>
        <UnavailableState message="We can't find this session." />
      </PlaceholderScreen>
    );
  }
  return session ? (
    <Thread session={session} />
  ) : (
    <PlaceholderScreen>
      <LoadingState subject="the messages" shape="rows" subscription={subscription} />
    </PlaceholderScreen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  placeholder: { flexGrow: 1, padding: SPACING.md },
  banner: { marginHorizontal: SPACING.md, marginTop: SPACING.sm },
  closedBanner: { marginHorizontal: SPACING.md, marginBottom: SPACING.sm },
});

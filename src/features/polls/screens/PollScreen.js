import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { isPollOpen } from '@courtfolk/functions/domain';

import { EmptyState, UnavailableState } from '../../../components/EmptyState';
import { PlaceholderScreen } from '../../../components/Screen';
import { LoadingState } from '../../../connection/LoadingState';
import { useSubscription } from '../../../connection/useSubscription';
import { useCurrentTime } from '../../../hooks/timeHooks';
import { useServices } from '../../../services/ServicesContext';
import { OpenPoll } from '../components/OpenPoll';
import { selectCachedPoll } from '../pollsSlice';

/** A poll whose day has been picked leads to its session. */
export function PollScreen({ navigation, route }) {
  const { api } = useServices();
  const { groupId, pollId } = route.params;
  const currentTime = useCurrentTime();
  const isFocused = useIsFocused();
  const cachedPoll = useSelector(state => selectCachedPoll(state, pollId));
  const [livePoll, setLivePoll] = useState();
  const subscription = useSubscription(api.subscribeToPoll, { pollId }, setLivePoll);
  const poll = livePoll === undefined ? cachedPoll : livePoll;
  const sessionId = poll?.sessionId;

  useEffect(() => {
    if (sessionId && isFocused) {
      navigation.replace('Session', { groupId, sessionId });
    }
  }, [navigation, groupId, sessionId, isFocused]);

  function renderPlaceholder() {
    if (poll === undefined || sessionId) {
      return <LoadingState subject="this poll" shape="rows" subscription={subscription} />;
    }
    if (poll?.groupId !== groupId) {
      return <UnavailableState message="We can't find this poll." />;
    }
    return (
      <EmptyState
        icon="calendar-remove-outline"
        tone="neutral"
        title={poll.status === 'cancelled' ? 'This poll was cancelled' : 'This poll has ended'}
        message="No day was picked, so there's no need to keep them free."
        action={{ label: 'Go to the group', onPress: () => navigation.popTo('Group', { groupId }) }}
      />
    );
  }

  return poll?.groupId === groupId && isPollOpen(poll, currentTime) ? (
    <OpenPoll poll={poll} currentTime={currentTime} />
  ) : (
    <PlaceholderScreen>{renderPlaceholder()}</PlaceholderScreen>
  );
}

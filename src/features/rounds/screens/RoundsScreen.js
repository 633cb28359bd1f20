import { useSelector } from 'react-redux';

import { PlaceholderScreen } from '../../../components/Screen';
import { LoadingState } from '../../../connection/LoadingState';
import { useCurrentTime } from '../../../hooks/timeHooks';
import { useMembers } from '../../members/hooks/useMembers';
import { selectSession } from '../../sessions/sessionsSlice';
import { SessionRounds } from '../components/SessionRounds';
import { useRounds } from '../hooks/useRounds';

/** The Session screen below it keeps the session live. */
export function RoundsScreen({ route }) {
  const { groupId, sessionId } = route.params;
  const currentTime = useCurrentTime();
  const session = useSelector(state => selectSession(state, sessionId));
  const { members, subscription: membersSubscription } = useMembers(groupId);
  const { rounds, subscription } = useRounds(
    { id: sessionId, groupId, startAt: session?.startAt },
    currentTime,
  );

  if (!session || !rounds || !members) {
    return (
      <PlaceholderScreen>
        <LoadingState subject="the rounds" subscription={rounds ? membersSubscription : subscription} />
      </PlaceholderScreen>
    );
  }
  return <SessionRounds session={session} rounds={rounds} members={members} currentTime={currentTime} />;
}

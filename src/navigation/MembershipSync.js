import { useEffect, useEffectEvent } from 'react';
import { useDispatch } from 'react-redux';

import { useSubscription } from '../connection/useSubscription';
import { groupReceived, membershipsReceived } from '../features/groups/groupsSlice';
import { joinRequestsReceived } from '../features/members/joinRequestsSlice';
import { openPollsReceived } from '../features/polls/pollsSlice';
import { useNextSessionsSync } from '../features/schedule/hooks/useNextSessionsSync';
import { useServices } from '../services/ServicesContext';
import { membershipEnded } from '../sharedActions';

/**
 * Keeps one group's summary current, and purges the group when the `membership` ends.
 * `setSessionFailures` is the setter of a list that holds each failing sessions listener's `{ error, retry }`.
 */
export function MembershipSync({ membership, setSessionFailures }) {
  const { api } = useServices();
  const dispatch = useDispatch();
  const { groupId, userId, groupName, requestedAt } = membership;
  const isActive = membership.status === 'active';
  const isAdmin = isActive && membership.role === 'admin';

  function purgeGroup(reason) {
    dispatch(
      membershipEnded({ groupId, groupName, requestedAt, reason: isActive ? reason : 'requestClosed' }),
    );
  }

  // The query on the user's memberships can miss a removal. A document listener does not.
  const membershipListener = useSubscription(
    api.subscribeToMembership,
    { groupId, userId },
    latestMembership => {
      if (!latestMembership) {
        purgeGroup('groupDeleted');
      } else if (latestMembership.status === 'removed') {
        purgeGroup(latestMembership.removalReason);
      } else {
        dispatch(membershipsReceived([latestMembership]));
      }
    },
  );

  const { error: groupError } = useSubscription(
    api.subscribeToGroup,
    isActive ? { groupId } : null,
    group => {
      if (group && !group.deletedAt) {
        dispatch(groupReceived(group));
      } else {
        purgeGroup('groupDeleted');
      }
    },
  );

  // The SDK withholds a removal until the server marks the snapshot consistent, and the emulator omits that
  // marker after a denial. A new listener requests one.
  const restartMembershipListener = useEffectEvent(membershipListener.retry);
  useEffect(() => {
    if (groupError) {
      restartMembershipListener();
    }
  }, [groupError]);

  const sessionsListener = useNextSessionsSync(isActive ? groupId : null);
  const sessionsError = sessionsListener.error;
  const restartSessionsListener = useEffectEvent(sessionsListener.retry);
  useEffect(() => {
    if (!sessionsError) {
      return undefined;
    }
    const failure = { error: sessionsError, retry: () => restartSessionsListener() };
    setSessionFailures(failures => [...failures, failure]);
    return () => setSessionFailures(failures => failures.filter(item => item !== failure));
  }, [sessionsError, setSessionFailures]);

  useSubscription(api.subscribeToOpenPolls, isActive ? { groupId } : null, items =>
    dispatch(openPollsReceived({ groupId, items })),
  );

  useSubscription(api.subscribeToJoinRequests, isAdmin ? { groupId } : null, items =>
    dispatch(joinRequestsReceived({ groupId, items })),
  );

  return null;
}

import { useDispatch } from 'react-redux';

import { useSubscription } from '../connection/useSubscription';
import { groupReceived, membershipsReceived } from '../features/groups/groupsSlice';
import { joinRequestsReceived } from '../features/members/joinRequestsSlice';
import { receiveNextSessions } from '../features/sessions/receiveNextSessions';
import { useServices } from '../services/ServicesContext';
import { membershipEnded } from '../sharedActions';

/** Keeps one group's summary current, and purges the group when the `membership` ends. */
export function MembershipSync({ membership }) {
  const { api } = useServices();
  const dispatch = useDispatch();
  const { groupId, userId, groupName } = membership;
  const isActive = membership.status === 'active';
  const isAdmin = isActive && membership.role === 'admin';

  function purgeGroup(reason) {
    dispatch(membershipEnded({ groupId, groupName, reason: isActive ? reason : 'requestClosed' }));
  }

  // The query on the user's memberships can miss a removal. A document listener does not.
  useSubscription(api.subscribeToMembership, { groupId, userId }, latestMembership => {
    if (!latestMembership) {
      purgeGroup('groupDeleted');
    } else if (latestMembership.status === 'removed') {
      purgeGroup(latestMembership.removalReason);
    } else {
      dispatch(membershipsReceived([latestMembership]));
    }
  });

  useSubscription(api.subscribeToGroup, isActive ? { groupId } : null, group => {
    if (group && !group.deletedAt) {
      dispatch(groupReceived(group));
    } else {
      purgeGroup('groupDeleted');
    }
  });

  useSubscription(api.subscribeToNextSessions, isActive ? { groupId } : null, sessions =>
    dispatch(receiveNextSessions(groupId, sessions)),
  );

  useSubscription(api.subscribeToJoinRequests, isAdmin ? { groupId } : null, items =>
    dispatch(joinRequestsReceived({ groupId, items })),
  );

  return null;
}

import { useDispatch, useSelector } from 'react-redux';

import { useSubscription } from '../../../connection/useSubscription';
import { useServices } from '../../../services/ServicesContext';
import { sortByText } from '../../../utils/text';
import { membersReceived, selectMembers } from '../membersSlice';

function convertToMember({ userId, displayName, role, joinedAt }) {
  return { id: userId, displayName, role, joinedAt };
}

/** Listens to the group's active `members`, sorted by name. They are undefined until loaded. */
export function useMembers(groupId) {
  const { api } = useServices();
  const dispatch = useDispatch();
  const members = useSelector(state => selectMembers(state, groupId));
  const subscription = useSubscription(api.subscribeToMembers, { groupId }, memberships =>
    dispatch(
      membersReceived({ groupId, items: sortByText(memberships.map(convertToMember), 'displayName') }),
    ),
  );
  return { members, subscription };
}

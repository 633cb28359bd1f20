import isEqual from 'lodash/isEqual';
import { useDispatch, useSelector } from 'react-redux';

import { useSubscription } from '../../../connection/useSubscription';
import { useServices } from '../../../services/ServicesContext';
import { sortByText } from '../../../utils/text';
import { membersReceived, selectMembers } from '../membersSlice';

function listMembers(roster) {
  const members = Object.entries(roster.members).map(([id, entry]) => ({ id, ...entry }));
  return sortByText(members, 'displayName');
}

/** Listens to the group's active `members`, sorted by name. They are undefined until loaded. */
export function useMembers(groupId) {
  const { api } = useServices();
  const dispatch = useDispatch();
  const members = useSelector(state => selectMembers(state, groupId));
  const subscription = useSubscription(api.subscribeToRoster, { groupId }, roster => {
    const items = listMembers(roster);
    // Each screen that opens receives the roster again, and a new array would recompute every short name.
    if (!isEqual(items, members)) {
      dispatch(membersReceived({ groupId, items }));
    }
  });
  return { members, subscription };
}

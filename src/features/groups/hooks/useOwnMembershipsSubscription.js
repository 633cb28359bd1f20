import { useDispatch, useSelector } from 'react-redux';

import { useSubscription } from '../../../connection/useSubscription';
import { useServices } from '../../../services/ServicesContext';
import { selectUserId } from '../../auth/authSlice';
import { membershipsReceived } from '../groupsSlice';

/** Discovers the user's groups. MembershipSync then follows each one. */
export function useOwnMembershipsSubscription() {
  const { api } = useServices();
  const dispatch = useDispatch();
  const userId = useSelector(selectUserId);
  return useSubscription(api.subscribeToOwnMemberships, { userId }, memberships =>
    dispatch(membershipsReceived(memberships)),
  );
}

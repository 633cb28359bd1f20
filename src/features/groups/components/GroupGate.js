import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { UnavailableState } from '../../../components/EmptyState';
import { PlaceholderScreen } from '../../../components/Screen';
import { LoadingState } from '../../../connection/LoadingState';
import { useSubscription } from '../../../connection/useSubscription';
import { useServices } from '../../../services/ServicesContext';
import { selectUserId } from '../../auth/authSlice';
import { GroupContext } from '../GroupContext';
import { groupOpened, selectGroup, selectMembership } from '../groupsSlice';
import { PendingGroupScreen } from '../screens/PendingGroupScreen';

/** When `shouldClose` becomes true, pops the lowest screen of `groupId` and every screen above it. */
function useCloseGroupScreens(groupId, shouldClose) {
  const navigation = useNavigation();
  useEffect(() => {
    if (!shouldClose) {
      return;
    }
    const { routes } = navigation.getState();
    const lowestIndex = routes.findIndex(route => route.params?.groupId === groupId);
    if (lowestIndex === 1) {
      // Of the root tabs, only Groups says why the group is gone.
      navigation.popTo('Home', { screen: 'Groups' });
    } else if (lowestIndex > 1) {
      navigation.dispatch(StackActions.pop(routes.length - lowestIndex));
    }
  }, [navigation, groupId, shouldClose]);
}

/** Renders a group's screen for an active member, and otherwise a pending, loading or unavailable state. */
export function GroupGate({ groupId, children }) {
  const { api } = useServices();
  const dispatch = useDispatch();
  const userId = useSelector(selectUserId);
  const group = useSelector(state => selectGroup(state, groupId));
  const membership = useSelector(state => selectMembership(state, groupId));
  const context = useMemo(
    () => ({ group, membership, isAdmin: membership?.role === 'admin' }),
    [group, membership],
  );
  const isActive = membership?.status === 'active';

  const [hadMembership, setHadMembership] = useState(false);
  if (membership && !hadMembership) {
    setHadMembership(true);
  }
  useCloseGroupScreens(groupId, hadMembership && !membership);

  // Without a cached membership, only the server can distinguish a new group from a deleted one.
  const [isUnavailable, setIsUnavailable] = useState(false);
  const subscription = useSubscription(
    api.subscribeToMembership,
    membership ? null : { groupId, userId },
    latestMembership => setIsUnavailable(!latestMembership || latestMembership.status === 'removed'),
  );

  useEffect(() => {
    if (isActive) {
      dispatch(groupOpened(groupId));
    }
  }, [isActive, groupId, dispatch]);

  if (isActive && group) {
    return <GroupContext value={context}>{children}</GroupContext>;
  }
  if (membership?.status === 'pending') {
    return <PendingGroupScreen membership={membership} />;
  }
  return (
    <PlaceholderScreen>
      {isUnavailable && !membership ? (
        <UnavailableState message="This group was deleted, or you're not a member of it." />
      ) : (
        <LoadingState subject="this group" subscription={subscription} />
      )}
    </PlaceholderScreen>
  );
}

import { useDispatch } from 'react-redux';

import { useServices } from '../../../services/ServicesContext';
import { useSubscription } from '../../connection/hooks/useSubscription';
import { upcomingSessionsReceived } from '../sessionsSlice';

export function useUpcomingSessionsSubscription(groupId) {
  const { api } = useServices();
  const dispatch = useDispatch();
  return useSubscription(api.subscribeToUpcomingSessions, { groupId }, sessions =>
    dispatch(upcomingSessionsReceived({ groupId, sessions })),
  );
}

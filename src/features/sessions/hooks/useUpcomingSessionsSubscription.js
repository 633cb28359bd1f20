import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { MAX_LISTED_UPCOMING_SESSIONS } from '../../../api/queries';
import { useSubscription } from '../../../connection/useSubscription';
import { useServices } from '../../../services/ServicesContext';
import { upcomingSessionsReceived } from '../sessionsSlice';

/**
 * Keeps selectGroupSessions current, and returns `{ error, retry }`. Cancelled sessions can fill the first
 * listener's limit; a second one then adds the others.
 */
export function useUpcomingSessionsSubscription(groupId) {
  const { api } = useServices();
  const dispatch = useDispatch();
  const [upcoming, setUpcoming] = useState(null);
  const [uncancelled, setUncancelled] = useState(null);
  const isTruncated = upcoming?.sessions.length === MAX_LISTED_UPCOMING_SESSIONS;

  const upcomingSubscription = useSubscription(api.subscribeToUpcomingSessions, { groupId }, sessions =>
    setUpcoming({ groupId, sessions }),
  );
  const uncancelledSubscription = useSubscription(
    api.subscribeToUncancelledSessions,
    isTruncated ? { groupId } : null,
    sessions => setUncancelled({ groupId, sessions }),
  );

  useEffect(() => {
    const results = isTruncated ? [upcoming, uncancelled] : [upcoming];
    if (results.every(result => result?.groupId === groupId)) {
      dispatch(upcomingSessionsReceived({ groupId, sessions: results.flatMap(result => result.sessions) }));
    }
  }, [upcoming, uncancelled, isTruncated, groupId, dispatch]);

  return isTruncated ? uncancelledSubscription : upcomingSubscription;
}

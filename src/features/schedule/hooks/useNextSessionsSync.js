import { useDispatch, useSelector } from 'react-redux';

import { useSubscription } from '../../../connection/useSubscription';
import { useCurrentTime } from '../../../hooks/timeHooks';
import { useServices } from '../../../services/ServicesContext';
import { receiveNextSessions } from '../../sessions/receiveNextSessions';
import { selectNextSessionLimit } from '../scheduleSelectors';

/** Listens to enough of a group's next sessions to fill Schedule. A null `groupId` pauses it. */
export function useNextSessionsSync(groupId) {
  const { api } = useServices();
  const dispatch = useDispatch();
  const currentTime = useCurrentTime();
  const limitCount = useSelector(state => selectNextSessionLimit(state, groupId, currentTime));
  return useSubscription(api.subscribeToNextSessions, groupId && { groupId, limitCount }, sessions =>
    dispatch(receiveNextSessions(groupId, sessions, limitCount)),
  );
}

import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useSubscription } from '../../../connection/useSubscription';
import { useServices } from '../../../services/ServicesContext';
import { onMyWayReceived, selectSession, sessionOpened, sessionsReceived } from '../sessionsSlice';

/** Listens to one session and its "On my way" records. `session` is undefined until loaded. */
export function useLiveSession(groupId, sessionId) {
  const { api } = useServices();
  const dispatch = useDispatch();
  const session = useSelector(state => selectSession(state, sessionId));
  const [isMissing, setIsMissing] = useState(false);

  useEffect(() => {
    dispatch(sessionOpened(sessionId));
  }, [sessionId, dispatch]);

  const subscription = useSubscription(api.subscribeToSession, { sessionId }, latestSession => {
    if (latestSession) {
      dispatch(sessionsReceived({ sessions: [latestSession] }));
    } else {
      setIsMissing(true);
    }
  });

  useSubscription(api.subscribeToOnMyWay, { groupId, sessionId }, records =>
    dispatch(onMyWayReceived({ sessionId, records })),
  );

  const isInOtherGroup = session !== undefined && session.groupId !== groupId;
  return { session, isUnavailable: isMissing || isInOtherGroup, subscription };
}

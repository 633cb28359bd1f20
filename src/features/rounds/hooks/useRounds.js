import { useDispatch, useSelector } from 'react-redux';

import { ON_MY_WAY_WINDOW_MS } from '@courtfolk/functions/domain';

import { useSubscription } from '../../../connection/useSubscription';
import { useServices } from '../../../services/ServicesContext';
import { roundsReceived, selectRounds } from '../roundsSlice';

/** Listens to the `rounds` of `session` from the time at which it can have any. */
export function useRounds({ id: sessionId, groupId, startAt }, currentTime) {
  const { api } = useServices();
  const dispatch = useDispatch();
  const rounds = useSelector(state => selectRounds(state, sessionId));
  const canHaveRounds = currentTime >= startAt - ON_MY_WAY_WINDOW_MS || rounds?.length > 0;
  const subscription = useSubscription(
    api.subscribeToRounds,
    canHaveRounds ? { groupId, sessionId } : null,
    items => dispatch(roundsReceived({ sessionId, rounds: items })),
  );
  return { rounds, subscription };
}

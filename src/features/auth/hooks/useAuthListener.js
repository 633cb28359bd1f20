import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { useServices } from '../../../services/ServicesContext';
import { authenticationChanged } from '../../connection/connectionSlice';
import { switchAccount } from '../switchAccount';

/** Keeps the store's account the same as Firebase Auth's. */
export function useAuthListener() {
  const { api } = useServices();
  const dispatch = useDispatch();

  useEffect(
    () =>
      api.subscribeToUserId(userId => {
        dispatch(switchAccount(userId));
        dispatch(authenticationChanged(userId !== null));
      }),
    [api, dispatch],
  );
}

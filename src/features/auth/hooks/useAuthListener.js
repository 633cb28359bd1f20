import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { removeAllToasts } from '../../../components/toasts';
import { authenticationChanged } from '../../../connection/connectionSlice';
import { useServices } from '../../../services/ServicesContext';
import { accountChanged } from '../../../sharedActions';
import { selectUserId } from '../authSlice';

/** A thunk that removes the previous account's data from the screen, the store and storage. */
function switchAccount(userId) {
  return async (dispatch, getState, { flushStorage }) => {
    if (userId !== selectUserId(getState())) {
      removeAllToasts();
      dispatch(accountChanged(userId));
      await flushStorage();
    }
  };
}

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

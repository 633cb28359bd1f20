import { removeAllToasts } from '../../components/toasts';
import { accountChanged, selectUserId } from './authSlice';

/** A thunk that removes the previous account's data from the screen, the store and storage. */
export function switchAccount(userId) {
  return async (dispatch, getState, { flushStorage }) => {
    if (userId !== selectUserId(getState())) {
      removeAllToasts();
      dispatch(accountChanged(userId));
      await flushStorage();
    }
  };
}

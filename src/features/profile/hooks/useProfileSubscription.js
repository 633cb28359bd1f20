import { useDispatch, useSelector } from 'react-redux';

import { useSubscription } from '../../../connection/useSubscription';
import { useServices } from '../../../services/ServicesContext';
import { selectUserId } from '../../auth/authSlice';
import { useDeletedAccountSignOut } from '../../auth/hooks/useSignOut';
import { profileReceived } from '../profileSlice';

/** Keeps the profile current, and signs out when the account is deleted on this phone or another. */
export function useProfileSubscription() {
  const { api } = useServices();
  const dispatch = useDispatch();
  const userId = useSelector(selectUserId);
  const signOut = useDeletedAccountSignOut();

  return useSubscription(api.subscribeToProfile, { userId }, profile => {
    if (profile) {
      dispatch(profileReceived(profile));
    } else {
      signOut();
    }
  });
}

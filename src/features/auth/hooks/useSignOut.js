import { useMutation } from '@tanstack/react-query';

import { showErrorToast, showToast } from '../../../components/toasts';
import { useServices } from '../../../services/ServicesContext';
import { applyTimeout } from '../../../utils/timing';

const UNREGISTER_TIMEOUT_MS = 2000;

/** Returns `{ signOut, isPending }`. useAuthListener then clears the cache and the RSVP queue. */
export function useSignOut({ onSuccess } = {}) {
  const { api, pushService, notificationService } = useServices();
  const mutation = useMutation({
    async mutationFn() {
      // Unregistering fails offline and after an account deletion. Neither can keep the user signed in.
      await Promise.allSettled([
        applyTimeout(pushService.unregister(), UNREGISTER_TIMEOUT_MS),
        notificationService.clearNotifications(),
      ]);
      await api.signOut();
    },
    onSuccess,
    onError: () => showErrorToast("Couldn't sign you out.", () => mutation.mutate()),
  });
  return { signOut: () => mutation.mutate(), isPending: mutation.isPending };
}

/** Returns a function that signs out of a deleted account and says so. */
export function useDeletedAccountSignOut() {
  return useSignOut({ onSuccess: () => showToast('Your account has been deleted.') }).signOut;
}

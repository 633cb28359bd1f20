import { useMutation } from '@tanstack/react-query';

import { showErrorToast } from '../../../components/toasts';
import { useServices } from '../../../services/ServicesContext';
import { applyTimeout } from '../../../utils/applyTimeout';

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

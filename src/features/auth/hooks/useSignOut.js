import { useMutation } from '@tanstack/react-query';

import { logUnexpectedError } from '../../../api/errors';
import { showErrorToast, showToast } from '../../../components/toasts';
import { useServices } from '../../../services/ServicesContext';
import { applyTimeout } from '../../../utils/timing';

const UNREGISTER_TIMEOUT_MS = 2000;

/** Returns `{ signOut, isPending }`. useAuthListener then clears the cache and the RSVP queue. */
export function useSignOut({ onSuccess } = {}) {
  const { api, pushService, notificationService, logger } = useServices();
  const mutation = useMutation({
    async mutationFn() {
      // Neither failure can keep the user signed in.
      await Promise.all([
        applyTimeout(pushService.unregister(), UNREGISTER_TIMEOUT_MS).catch(error =>
          logUnexpectedError(logger, 'Unregistering the device failed', error),
        ),
        notificationService
          .clearNotifications()
          .catch(error => logger.logError('Clearing system notifications failed', error)),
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

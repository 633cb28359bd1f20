import { showToast } from '../../../components/toasts';
import { useSignOut } from './useSignOut';

/** Returns a function that signs out of a deleted account and says so. */
export function useDeletedAccountSignOut() {
  return useSignOut({ onSuccess: () => showToast('Your account has been deleted.') }).signOut;
}

import { ConfirmDialog } from '../components/ConfirmDialog';
import { useApiMutation } from './useApiMutation';

/** A ConfirmDialog that calls `sendRequest`, and closes with an optional toast once it succeeds. */
export function RequestDialog({ sendRequest, successMessage, onClose, onSuccess = onClose, ...dialogProps }) {
  const mutation = useApiMutation(sendRequest, {
    onSuccess: () => onSuccess(),
    getSuccessMessage: () => successMessage,
  });
  return (
    <ConfirmDialog
      isLoading={mutation.isPending}
      onConfirm={() => mutation.submit()}
      onClose={onClose}
      {...dialogProps}
    />
  );
}

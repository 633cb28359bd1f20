import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useStore } from 'react-redux';

import { getErrorMessage, OFFLINE_MESSAGE } from '../api/errorMessages';
import { getErrorCode, isRetryableError } from '../api/errors';
import { removeRetryToasts, showErrorToast, showToast } from '../components/toasts';
import { selectHasNetwork } from './connectionSlice';

/**
 * Wraps a write that needs a connection, and returns `{ submit, isPending, request }`. A failure shows a
 * toast, with Retry where that can help, unless `errorHandlers` has a `message => void` for its error code.
 * `onSuccess` runs only while the component is mounted; `getSuccessMessage` runs regardless.
 */
export function useApiMutation(sendRequest, { onSuccess, getSuccessMessage, errorHandlers = {} } = {}) {
  const store = useStore();
  const hasSubmittedRef = useRef(false);
  const mutation = useMutation({
    mutationFn: request => sendRequest(request),
    onSuccess(response) {
      const message = getSuccessMessage?.(response);
      if (message) {
        showToast(message);
      }
    },
    onError(error, request) {
      const handleError = errorHandlers[getErrorCode(error)];
      if (handleError) {
        handleError(getErrorMessage(error));
      } else {
        showErrorToast(
          getErrorMessage(error),
          isRetryableError(error) ? () => submitRequest(request) : undefined,
        );
      }
    },
  });

  // Closing a form or a dialog abandons its request.
  useEffect(
    () => () => {
      if (hasSubmittedRef.current) {
        removeRetryToasts();
      }
    },
    [],
  );

  function submitRequest(request) {
    // This request supersedes the one that an earlier failure offers to retry.
    if (hasSubmittedRef.current) {
      removeRetryToasts();
    }
    hasSubmittedRef.current = true;
    if (selectHasNetwork(store.getState())) {
      mutation.mutate(request, { onSuccess });
    } else {
      showErrorToast(OFFLINE_MESSAGE, () => submitRequest(request));
    }
  }

  return { submit: submitRequest, isPending: mutation.isPending, request: mutation.variables };
}

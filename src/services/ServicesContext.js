import { createContext, useContext } from 'react';

import { showErrorToast } from '../components/toasts';

/** Holds the services that the entry point passes to App. docs/architecture.md lists them. */
export const ServicesContext = createContext(null);

export function useServices() {
  return useContext(ServicesContext);
}

/** Returns `(error, message, onRetry) => void`, which logs a phone service's `error` and shows `message`. */
export function useErrorReporter() {
  const { logger } = useServices();
  return (error, message, onRetry) => {
    logger.logError(message, error);
    showErrorToast(message, onRetry);
  };
}

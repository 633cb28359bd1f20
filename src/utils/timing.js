const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30000;

/** Returns the exponential backoff in ms after `failureCount` (1 or more) consecutive failures. */
export function getRetryDelay(failureCount) {
  return Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
}

/** Settles as `promise` does, or rejects with 'deadline-exceeded' after `timeoutMs`. It cancels nothing. */
export function applyTimeout(promise, timeoutMs) {
  return new Promise((resolve, reject) => {
    const timeoutError = Object.assign(new Error(`Operation timed out after ${timeoutMs} ms`), {
      code: 'deadline-exceeded',
    });
    const timer = setTimeout(() => reject(timeoutError), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

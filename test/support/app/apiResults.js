// Results for the `api` mocks of launchApp.
import { runAndFlush } from './clock';

/** Returns the error that a callable throws when the server rejects a request with `errorCode`. */
export function buildRejection(errorCode, details) {
  return Object.assign(new Error(errorCode), { details: { errorCode, ...details } });
}

/** A callable's network failure has no `details`. */
export function buildNetworkError() {
  return Object.assign(new Error('internal'), { code: 'functions/internal' });
}

/** Keeps the next call of `apiMock` in flight until the returned `resolve` or `reject` is called. */
export function deferNextResponse(apiMock) {
  const response = {};
  const promise = new Promise((resolve, reject) => {
    response.resolve = value => runAndFlush(() => resolve(value));
    response.reject = error => runAndFlush(() => reject(error));
  });
  apiMock.mockReturnValueOnce(promise);
  return response;
}

/** A subscription that never emits. */
export function stallSubscription() {
  return () => {};
}

/** A subscription that ends with an error. */
export function failSubscription(parameters, { onError }) {
  const timer = setTimeout(() => onError(new Error('The listener failed')), 0);
  return () => clearTimeout(timer);
}

/** Returns the request of each call of `apiMock`. */
export function getRequests(apiMock) {
  return apiMock.mock.calls.map(([request]) => request);
}

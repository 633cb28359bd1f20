import { httpsCallable } from 'firebase/functions';

import { REQUEST_SCHEMAS } from '@courtfolk/functions/domain';

import { REQUEST_TIMEOUT_MS } from './requestTimeout';

/** Returns an async `request => response` function for each callable, by name. */
export function createCallables(functions) {
  return Object.fromEntries(
    Object.keys(REQUEST_SCHEMAS).map(name => {
      const callFunction = httpsCallable(functions, name, { timeout: REQUEST_TIMEOUT_MS });
      return [name, async request => (await callFunction(request)).data];
    }),
  );
}

import { useState } from 'react';

import { isRetryableError } from '../api/errors';

/**
 * `runAttempt(fields, sendRequest)` adds `fields` to `unansweredAttempts` if the request fails without a
 * rejection, because the server can have applied it.
 */
export function useUnansweredAttempts() {
  const [unansweredAttempts, setUnansweredAttempts] = useState([]);

  async function runAttempt(fields, sendRequest) {
    try {
      return await sendRequest();
    } catch (error) {
      if (isRetryableError(error)) {
        setUnansweredAttempts(attempts => [...attempts, fields]);
      }
      throw error;
    }
  }

  return { unansweredAttempts, runAttempt };
}

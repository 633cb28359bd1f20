import { nanoid } from '@reduxjs/toolkit';
import isEmpty from 'lodash/isEmpty';
import pickBy from 'lodash/pickBy';
import { useState } from 'react';

import { useUnansweredAttempts } from './useUnansweredAttempts';

/**
 * Returns a form's `sendRequest`. It keeps one `requestId`, so a double submit or a retry creates one document.
 * An unanswered attempt can have created it with earlier values, so `updateDocument(response, request)` then
 * receives the fields that differ, with the same `requestId`.
 */
export function useCreateRequest(createDocument, updateDocument) {
  const [requestId] = useState(nanoid);
  const { unansweredAttempts, runAttempt } = useUnansweredAttempts();

  async function createAndUpdate(values) {
    const response = await createDocument({ ...values, requestId });
    const changedFields = pickBy(values, (value, name) =>
      unansweredAttempts.some(attempt => attempt[name] !== value),
    );
    if (!isEmpty(changedFields)) {
      await updateDocument(response, { ...changedFields, requestId });
    }
    return response;
  }

  return values => runAttempt(values, () => createAndUpdate(values));
}

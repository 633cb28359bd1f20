import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';

/**
 * Returns a form's `sendRequest`. It keeps one `requestId`, so a double submit or a retry creates one document.
 * An attempt whose response was lost can have created it with earlier values, so after an edit
 * `updateDocument(response, values)` applies the current ones.
 */
export function useCreateRequest(createDocument, updateDocument) {
  const [requestId] = useState(nanoid);
  const [submittedValues] = useState(() => new Set());

  return async values => {
    submittedValues.add(JSON.stringify(values));
    const response = await createDocument({ ...values, requestId });
    if (submittedValues.size > 1) {
      await updateDocument(response, values);
    }
    return response;
  };
}

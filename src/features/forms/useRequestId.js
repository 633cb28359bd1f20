import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';

/** Returns one id for the life of a form, so that a double submit or a retry creates one document. */
export function useRequestId() {
  const [requestId] = useState(nanoid);
  return requestId;
}

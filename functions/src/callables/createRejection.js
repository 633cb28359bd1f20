import { HttpsError } from 'firebase-functions/https';

import { STATUS_BY_ERROR_CODE } from './statusByErrorCode.js';

/** Returns an HttpsError whose `details.errorCode` the app maps to a user-facing message. */
export function createRejection(errorCode, message, details = {}) {
  const status = STATUS_BY_ERROR_CODE[errorCode] ?? 'invalid-argument';
  return new HttpsError(status, message, { errorCode, ...details });
}

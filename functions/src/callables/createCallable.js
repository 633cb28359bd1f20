import { HttpsError, onCall } from 'firebase-functions/https';

import { REQUEST_SCHEMAS, validateInput } from '../../domain/index.js';
import { createRejection } from './createRejection.js';

// A type error's message quotes the rejected value, which can be megabytes long.
const MAX_VALIDATION_MESSAGE_LENGTH = 300;

/** Only verifySignInCode issues custom tokens, so no other provider proves ownership of an account. */
function authenticateCaller(auth) {
  if (auth?.token.firebase?.sign_in_provider !== 'custom') {
    throw createRejection(
      'unauthenticated',
      'request must carry an ID token whose sign_in_provider is custom',
    );
  }
  return auth.uid;
}

export function parseRequest(schema, data) {
  const { values, errors } = validateInput(schema, data);
  if (errors.length > 0) {
    throw createRejection(errors[0].errorCode, errors[0].message.slice(0, MAX_VALIDATION_MESSAGE_LENGTH));
  }
  return values;
}

/** Without an error code, the app could not tell a crash from a network failure. */
function reportUnexpectedError({ logger }, name, error) {
  logger.error(`${name} failed`, error);
  return Object.assign(createRejection('server-error', `${name} failed; see the logs`), { cause: error });
}

/** Returns a callable that authenticates (unless `isPublic`), validates, then calls `handler(context, request)`. */
export function createCallable({ services, name, options, handler, isPublic }) {
  return onCall(options, async ({ auth, data, rawRequest }) => {
    try {
      const callerId = isPublic ? null : authenticateCaller(auth);
      const { requestId, ...request } = parseRequest(REQUEST_SCHEMAS[name], data);
      const context = {
        ...services,
        callerId,
        requestId,
        rawRequest,
        currentTime: services.getCurrentTime(),
      };
      return (await handler(context, request)) ?? {};
    } catch (error) {
      throw error instanceof HttpsError ? error : reportUnexpectedError(services, name, error);
    }
  });
}

// An error is a rejection (the server refused the request, and `errorCode` says why), a connection failure,
// or unexpected (a defect or an outage of ours).

/** A callable's network failure is 'functions/internal'. A handler's exception has an `errorCode` instead. */
const CONNECTION_SDK_CODES = [
  'functions/internal',
  'functions/deadline-exceeded',
  'functions/unauthenticated',
  'auth/network-request-failed',
  'unavailable',
  'deadline-exceeded',
];

/** Returns the reason that a callable's handler gave, or undefined for any other error. */
export function getErrorCode(error) {
  return error.details?.errorCode;
}

/** 'unauthenticated' counts, because a token refresh that cannot reach the server causes it. */
export function isConnectionError(error) {
  const errorCode = getErrorCode(error);
  return errorCode ? errorCode === 'unauthenticated' : CONNECTION_SDK_CODES.includes(error.code);
}

export function isRulesDenial(error) {
  return error.code === 'permission-denied';
}

export function isRetryableError(error) {
  if (error.details?.isAddressRefused) {
    return false;
  }
  return [undefined, 'unauthenticated', 'email-send-failed', 'server-error'].includes(getErrorCode(error));
}

/** Logs `error` unless it is a rejection or a connection failure. */
export function logUnexpectedError(logger, description, error) {
  const isRejection = ![undefined, 'server-error', 'invalid-request'].includes(getErrorCode(error));
  if (!isRejection && !isConnectionError(error)) {
    logger.logError(description, error);
  }
}

import { REQUEST_SCHEMAS } from '@courtfolk/functions/domain';

import { STATUS_BY_ERROR_CODE } from '../../functions/src/callables/statusByErrorCode';
import { getErrorCodeMessage, getErrorMessage } from './errorMessages';
import { isRetryableError } from './errors';

const FALLBACK_MESSAGE = "That didn't work. Update Courtfolk and try again.";
const SERVER_ERROR_MESSAGE = 'Something went wrong on our side. Try again in a moment.';

/** Returns the keys of the server's status table, and the codes that reject a field value. */
function listServerErrorCodes() {
  const fieldCodes = Object.values(REQUEST_SCHEMAS)
    .flatMap(schema => Object.values(schema.fields))
    .flatMap(field => field.meta()?.errorCode ?? []);
  return [...new Set([...Object.keys(STATUS_BY_ERROR_CODE), ...fieldCodes])];
}

test('every errorCode of the server, other than invalid-request, has its own message', () => {
  const errorCodes = listServerErrorCodes();
  const details = { sessionCount: 1, confirmedCount: 3 };

  const codesWithFallback = errorCodes.filter(
    errorCode => getErrorCodeMessage(errorCode, details) === FALLBACK_MESSAGE,
  );

  expect(errorCodes).toEqual(expect.arrayContaining(['invite-expired', 'invalid-duration']));
  expect(codesWithFallback).toEqual(['invalid-request']);
});

test('an unknown errorCode gets the fallback message', () => {
  expect(getErrorCodeMessage('ladder-closed')).toBe(FALLBACK_MESSAGE);
});

test("a message includes the rejection's details", () => {
  const message = getErrorMessage({ details: { errorCode: 'venue-in-use', sessionCount: 2 } });

  expect(message).toBe(
    'This venue has 2 upcoming sessions. You can delete it once nothing is planned there.',
  );
});

test.each([
  ['sign-in-code-cooldown', '30 seconds'],
  ['sign-in-code-email-limit', '5 codes an hour'],
  ['invite-attempt-limit', '10 codes'],
  ['group-limit', '30 groups'],
  ['member-limit', '1,000 members'],
  ['invite-limit', '20 active codes'],
  ['venue-limit', '100 venues'],
  ['session-limit', '200 upcoming sessions'],
  ['start-too-far', '1 year'],
])('the message of %s names the limit "%s"', (errorCode, limitText) => {
  expect(getErrorCodeMessage(errorCode)).toContain(limitText);
});

test.each([
  [undefined, true],
  [{ errorCode: 'unauthenticated' }, true],
  [{ errorCode: 'server-error' }, true],
  [{ errorCode: 'email-send-failed', isAddressRefused: false }, true],
  [{ errorCode: 'email-send-failed', isAddressRefused: true }, false],
  [{ errorCode: 'session-ended' }, false],
])('an error with the details %j is retryable: %s', (details, expected) => {
  expect(isRetryableError({ details })).toBe(expected);
});

test("a rejection of one week in a series names that week's date", () => {
  const details = { errorCode: 'start-too-far', localStartDateTime: '2028-01-18T19:00' };

  expect(getErrorMessage({ details })).toBe('Tue, Jan 18: Sessions can start up to 1 year ahead.');
});

test.each([
  [{ code: 'functions/internal' }, "Couldn't reach Courtfolk. Check your connection."],
  [{ code: 'deadline-exceeded' }, "Couldn't reach Courtfolk. Check your connection."],
  [{ code: 'auth/network-request-failed' }, "Couldn't reach Courtfolk. Check your connection."],
  [{ code: 'functions/internal', details: { errorCode: 'server-error' } }, SERVER_ERROR_MESSAGE],
  [{ code: 'permission-denied' }, SERVER_ERROR_MESSAGE],
  [new TypeError('response is undefined'), SERVER_ERROR_MESSAGE],
])('the error %j reads "%s"', (error, message) => {
  expect(getErrorMessage(error)).toBe(message);
});

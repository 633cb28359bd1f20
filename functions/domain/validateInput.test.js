import { REQUEST_SCHEMAS } from './requestSchemas.js';
import { validateInput } from './validateInput.js';

/** Returns the error code of one field of a callable's request, or null if its value is valid. */
function getFieldErrorCode(callableName, fieldName, value) {
  const { errors } = validateInput(REQUEST_SCHEMAS[callableName], { [fieldName]: value });
  return errors.find(({ field }) => field === fieldName)?.errorCode ?? null;
}

describe.each([
  ['createGroup', 'name', 60, 'invalid-group-name'],
  ['createGroup', 'description', 300, 'invalid-group-description'],
  ['createVenue', 'name', 60, 'invalid-venue-name'],
  ['createVenue', 'address', 200, 'invalid-venue-address'],
  ['createVenue', 'notes', 200, 'invalid-venue-notes'],
  ['createSession', 'note', 500, 'invalid-session-note'],
  ['cancelSession', 'cancelReason', 200, 'invalid-cancel-reason'],
])('%s.%s', (callableName, fieldName, maxLength, errorCode) => {
  test(`accepts ${maxLength} emoji between spaces`, () => {
    expect(getFieldErrorCode(callableName, fieldName, ` ${'🎾'.repeat(maxLength)} `)).toBeNull();
  });

  test(`rejects ${maxLength + 1} characters`, () => {
    expect(getFieldErrorCode(callableName, fieldName, 'a'.repeat(maxLength + 1))).toBe(errorCode);
  });
});

test.each([
  ['updateGroup', 'name', 'A', 'invalid-group-name'],
  ['updateGroup', 'name', 'AB', null],
  ['updateGroup', 'name', null, 'invalid-group-name'],
  ['updateVenue', 'name', ' ', 'invalid-venue-name'],
  ['updateVenue', 'name', 'A', null],
  ['updateSession', 'venueId', '', 'invalid-venue'],
  ['createSession', 'durationMin', 29, 'invalid-duration'],
  ['createSession', 'durationMin', 30, null],
  ['createSession', 'durationMin', 360, null],
  ['createSession', 'durationMin', 361, 'invalid-duration'],
  ['createSession', 'durationMin', '1e2', 'invalid-duration'],
  ['createSession', 'capacity', 1, 'invalid-capacity'],
  ['createSession', 'capacity', 2, null],
  ['createSession', 'capacity', 64, null],
  ['createSession', 'capacity', 65, 'invalid-capacity'],
  ['createSession', 'capacity', 4.5, 'invalid-capacity'],
  ['createSession', 'capacity', null, null],
  ['createSession', 'weekCount', 0, 'invalid-week-count'],
  ['createSession', 'weekCount', 26, null],
  ['createSession', 'weekCount', 27, 'invalid-week-count'],
  ['sendOnMyWay', 'lateMinutes', 20, 'invalid-request'],
  ['sendOnMyWay', 'lateMinutes', '30', null],
  ['approveMembers', 'userIds', [], 'invalid-approval-list'],
  ['requestSignInCode', 'email', "maya.o'neil+club@example.co.uk", null],
  ['requestSignInCode', 'email', 'o’neil@example.com', null],
  ['requestSignInCode', 'email', 'maya..chen@example.com', 'invalid-email'],
  ['requestSignInCode', 'email', 'maya.@example.com', 'invalid-email'],
  ['createVenue', 'name', '\ufe0f', 'invalid-venue-name'],
  ['createSession', 'capacity', '', null],
  ['requestSignInCode', 'email', 'maya@example', 'invalid-email'],
  ['requestSignInCode', 'email', 'maya@example.com, omar@example.com', 'invalid-email'],
  ['verifySignInCode', 'code', '048-291', null],
  ['verifySignInCode', 'code', '48291', 'invalid-sign-in-code'],
  ['redeemInvite', 'code', 'K7QM', 'invalid-invite-code'],
])('%s.%s of %j has the error code %s', (callableName, fieldName, value, expected) => {
  expect(getFieldErrorCode(callableName, fieldName, value)).toBe(expected);
});

test('returns normalized values and adds no default to the fields of an update', () => {
  const { values } = validateInput(REQUEST_SCHEMAS.updateSession, { sessionId: 'session1', capacity: ' 8 ' });

  expect(values).toStrictEqual({ sessionId: 'session1', capacity: 8, scope: 'single' });
});

test.each([
  ['an undeclared field', { role: 'admin' }],
  ['a field named like a prototype member', { constructor: 1 }],
  ['a deviceId without a sequenceNumber', { deviceId: 'phone' }],
])('rejects %s', (description, fields) => {
  const result = validateInput(REQUEST_SCHEMAS.setRsvp, { sessionId: 'session1', status: 'in', ...fields });

  expect(result).toMatchObject({ values: null, errors: [{ errorCode: 'invalid-request' }] });
});

test('rejects oversized text without normalizing it', () => {
  const normalizeSpy = jest.spyOn(String.prototype, 'normalize');

  const { errors } = validateInput(REQUEST_SCHEMAS.requestSignInCode, {
    email: `a${'\u0301\u0316'.repeat(50000)}`,
  });

  expect(errors).toMatchObject([{ field: 'email', errorCode: 'invalid-email' }]);
  expect(normalizeSpy).not.toHaveBeenCalled();
  normalizeSpy.mockRestore();
});

test('rejects an oversized array without validating its items', () => {
  const { errors } = validateInput(REQUEST_SCHEMAS.approveMembers, {
    groupId: 'group1',
    userIds: Array(50000).fill('/'),
  });

  expect(errors).toMatchObject([{ field: 'userIds', errorCode: 'invalid-approval-list' }]);
});

import { createRequestSender } from './createRequestSender';

const REQUEST = { groupId: 'group1', userId: 'ben', role: 'admin' };
const NETWORK_ERROR = { code: 'functions/internal' };

function createTestSender() {
  jest.useFakeTimers();
  const callFunction = jest.fn().mockResolvedValue({});
  const sendRequest = createRequestSender(callFunction);
  return {
    callFunction,
    sendRequest,
    async failRequest(error) {
      callFunction.mockRejectedValueOnce(error);
      await expect(sendRequest('setMemberRole', { ...REQUEST })).rejects.toBe(error);
    },
    countRequestIds: () => new Set(callFunction.mock.calls.map(([, { requestId }]) => requestId)).size,
  };
}

test.each([
  ['a connection failure', 1, NETWORK_ERROR],
  ['a server error', 1, { details: { errorCode: 'server-error' } }],
  ['a rejection', 2, { details: { errorCode: 'last-admin' } }],
])('a request and its repetition after %s use %i requestIds', async (description, expectedCount, error) => {
  const { sendRequest, failRequest, countRequestIds } = createTestSender();
  await failRequest(error);

  await sendRequest('setMemberRole', REQUEST);

  expect(countRequestIds()).toBe(expectedCount);
});

test('a repetition after a success gets a new requestId', async () => {
  const { sendRequest, countRequestIds } = createTestSender();
  await sendRequest('setMemberRole', REQUEST);

  await sendRequest('setMemberRole', REQUEST);

  expect(countRequestIds()).toBe(2);
});

test.each([
  ['setMemberRole', { ...REQUEST, role: 'member' }],
  ['removeMember', { groupId: 'group1', userId: 'ben' }],
])('a repetition after an intervening %s gets a new requestId', async (name, otherRequest) => {
  const { sendRequest, failRequest, countRequestIds } = createTestSender();
  await failRequest(NETWORK_ERROR);
  await sendRequest(name, otherRequest);

  await sendRequest('setMemberRole', REQUEST);

  expect(countRequestIds()).toBe(3);
});

test.each([
  [299999, 1],
  [300000, 2],
])('a failed request and its repetition %i ms later use %i requestIds', async (delayMs, expectedCount) => {
  const { sendRequest, failRequest, countRequestIds } = createTestSender();
  await failRequest(NETWORK_ERROR);
  jest.advanceTimersByTime(delayMs);

  await sendRequest('setMemberRole', REQUEST);

  expect(countRequestIds()).toBe(expectedCount);
});

test('concurrent equal requests share one call', async () => {
  const { sendRequest, callFunction } = createTestSender();

  await Promise.all([sendRequest('setMemberRole', REQUEST), sendRequest('setMemberRole', REQUEST)]);

  expect(callFunction).toHaveBeenCalledTimes(1);
});

test('an explicit requestId takes precedence', async () => {
  const { sendRequest, callFunction } = createTestSender();

  await sendRequest('createInvite', { groupId: 'group1', requestId: 'request1' });

  expect(callFunction).toHaveBeenCalledWith('createInvite', { groupId: 'group1', requestId: 'request1' });
});

import { expectRejection } from '../support/server/callOutcomes.js';
import { seedGroups } from '../support/server/seedData.js';
import { setUpTestServer } from '../support/server/setUpTestServer.js';

const server = setUpTestServer();
const failure = new Error('deadline exceeded for groups/group1');

beforeEach(() => seedGroups(server));

function callFailingFunction() {
  jest.spyOn(server.firestore, 'runTransaction').mockRejectedValue(failure);
  return server.call('leaveGroup', 'member1', { groupId: 'group1' }).catch(error => error);
}

test('the response has the code server-error and no detail of the failure', async () => {
  const error = await callFailingFunction();

  expect(error.toJSON()).toEqual({
    status: 'INTERNAL',
    message: 'leaveGroup failed; see the logs',
    details: { errorCode: 'server-error' },
  });
});

test('the failure is logged', async () => {
  await callFailingFunction();

  expect(server.logger.error).toHaveBeenCalledWith('leaveGroup failed', failure);
});

test('a rejection is not logged', async () => {
  await expectRejection(server.call('leaveGroup', 'admin1', { groupId: 'group1' }), 'last-admin');

  expect(server.logger.error).not.toHaveBeenCalled();
});

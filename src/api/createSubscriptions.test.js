import { deleteApp, initializeApp } from 'firebase/app';
import { disableNetwork, initializeFirestore } from 'firebase/firestore';

import { createSubscriptions } from './createSubscriptions';

// The real SDK with its network disabled, in which state it emits only `fromCache` snapshots.
let app;
let subscriptions;

beforeEach(async () => {
  app = initializeApp({ projectId: 'demo-offline' });
  const firestore = initializeFirestore(app, { host: process.env.FIRESTORE_EMULATOR_HOST, ssl: false });
  await disableNetwork(firestore);
  subscriptions = createSubscriptions(firestore);
});

afterEach(() => deleteApp(app));

/** Firestore serves listeners in order, so those added earlier have had their snapshot when this resolves. */
function readConnectionState() {
  return new Promise((resolve, reject) => {
    subscriptions.subscribeToServerConnection({ userId: 'maya' }, { onData: resolve, onError: reject });
  });
}

test('reports no server connection for a fromCache snapshot', async () => {
  expect(await readConnectionState()).toBe(false);
});

test.each(['subscribeToProfile', 'subscribeToOwnMemberships'])(
  '%s drops a fromCache snapshot',
  async name => {
    const onData = jest.fn();
    subscriptions[name]({ userId: 'maya' }, { onData, onError: jest.fn() });

    await readConnectionState();

    expect(onData).not.toHaveBeenCalled();
  },
);

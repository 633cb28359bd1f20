// The app's PushService against the server's PushSender.
import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore, waitForPendingWrites } from 'firebase/firestore';

import { EMULATOR_PORTS, LOOPBACK_HOST } from '../../dev/devConfig.mjs';
import { createPushSender } from '../../functions/src/push/createPushSender.js';
import { createPushService } from '../../src/services/createPushService.js';
import { createFakeStorage } from '../support/fakes/createFakeStorage.js';
import { setUpTestServer } from '../support/server/setUpTestServer.js';

const server = setUpTestServer();
let clientApp;
let pushService;

beforeEach(() => {
  clientApp = initializeApp({ projectId: server.projectId });
  const firestore = getFirestore(clientApp);
  // The token 'owner' skips the security rules, which test/rules covers.
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, EMULATOR_PORTS.firestore, { mockUserToken: 'owner' });
  pushService = createPushService({
    firebaseClients: { auth: { currentUser: { uid: 'maya' } }, firestore },
    storage: createFakeStorage(),
    platform: 'ios',
  });
});

afterEach(() => deleteApp(clientApp));

async function listDeviceIds() {
  return (await server.listDocuments('devices')).map(({ id }) => id);
}

async function sendPush(notificationId, sentAt = Date.now()) {
  const pushSender = createPushSender({ firestore: server.firestore, getCurrentTime: () => sentAt });
  await pushSender.send(await listDeviceIds(), { notificationId, title: 'Cancelled' });
}

function waitForMessage() {
  return new Promise(resolve => pushService.onMessage(resolve));
}

test('registering twice creates one device', async () => {
  await pushService.register();
  await pushService.register();

  expect(await server.listDocuments('devices')).toMatchObject([{ userId: 'maya', platform: 'ios' }]);
});

test('a message is delivered to the handler', async () => {
  await pushService.register();

  const [payload] = await Promise.all([waitForMessage(), sendPush('notification1')]);
  await waitForPendingWrites(getFirestore(clientApp));

  expect(payload).toEqual({ notificationId: 'notification1', title: 'Cancelled' });
});

test('a delivered message is deleted', async () => {
  await pushService.register();
  const [deviceId] = await listDeviceIds();

  await Promise.all([waitForMessage(), sendPush('notification1')]);
  await waitForPendingWrites(getFirestore(clientApp));

  expect(await server.listDocuments(`devices/${deviceId}/messages`)).toEqual([]);
});

test('an expired message is not delivered', async () => {
  await pushService.register();
  const firstMessage = waitForMessage();

  await sendPush('expired', 0);
  await sendPush('unexpired');

  expect(await firstMessage).toMatchObject({ notificationId: 'unexpired' });
});

test('unregistering deletes the device', async () => {
  await pushService.register();

  await pushService.unregister();

  expect(await listDeviceIds()).toEqual([]);
});

test('the next sign-in gets a new device id', async () => {
  await pushService.register();
  const [previousDeviceId] = await listDeviceIds();
  await pushService.unregister();

  await pushService.register();

  expect(await listDeviceIds()).toEqual([expect.not.stringContaining(previousDeviceId)]);
});

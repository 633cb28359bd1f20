// The app's PushService against the server's PushSender.
import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  disableNetwork,
  enableNetwork,
  getFirestore,
  waitForPendingWrites,
} from 'firebase/firestore';

import { MINUTE_MS } from '@courtfolk/functions/domain';

import { EMULATOR_PORTS, LOOPBACK_HOST } from '../../dev/devConfig.mjs';
import { createPushSender } from '../../functions/src/push/createPushSender.js';
import { createPushService } from '../../src/services/createPushService.js';
import { createFakeStorage } from '../support/fakes/createFakeStorage.js';
import { setUpTestServer } from '../support/server/setUpTestServer.js';

const server = setUpTestServer();
let clientApp;
let auth;
let storage;
let clockOffsetMs;
let pushService;

beforeEach(() => {
  clientApp = initializeApp({ projectId: server.projectId });
  const firestore = getFirestore(clientApp);
  // The token 'owner' skips the security rules, which test/rules covers.
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, EMULATOR_PORTS.firestore, { mockUserToken: 'owner' });
  auth = { currentUser: { uid: 'maya' } };
  storage = createFakeStorage();
  clockOffsetMs = 0;
  pushService = createPushService({
    firebaseClients: { auth, firestore },
    api: { unregisterDevice: request => server.call('unregisterDevice', null, request) },
    storage,
    platform: 'ios',
    getPhoneTime: () => Date.now() + clockOffsetMs,
    logger: { logError: jest.fn() },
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

test('waiting messages are delivered in the order of sending', async () => {
  await pushService.register();
  await disableNetwork(getFirestore(clientApp));
  await sendPush('b-promoted', Date.now() - 1000);
  await sendPush('a-cancelled');
  const firstMessage = waitForMessage();

  await enableNetwork(getFirestore(clientApp));

  expect(await firstMessage).toMatchObject({ notificationId: 'b-promoted' });
});

test("a message is delivered when the phone's clock is 6 minutes fast", async () => {
  await pushService.register();
  clockOffsetMs = 6 * MINUTE_MS;

  const [payload] = await Promise.all([waitForMessage(), sendPush('notification1')]);

  expect(payload).toMatchObject({ notificationId: 'notification1' });
});

describe('a device that an offline sign-out left behind', () => {
  beforeEach(async () => {
    await server.firestore.doc('devices/device1').set({ userId: 'ben' });
    await storage.setItem('pushDeviceId:ben', 'device1');
  });

  test('is deleted while signed out', async () => {
    auth.currentUser = null;

    await pushService.unregister();

    expect(await listDeviceIds()).toEqual([]);
    expect(storage.getStoredText()).toBe('');
  });

  test('is deleted when another user registers', async () => {
    await pushService.register();

    expect(await server.listDocuments('devices')).toMatchObject([{ userId: 'maya' }]);
  });

  test('stays registered when its user signs in again during the cleanup', async () => {
    auth.currentUser = null;
    const cleanup = pushService.unregister();
    auth.currentUser = { uid: 'ben' };

    await Promise.all([cleanup, pushService.register()]);

    expect(await server.listDocuments('devices')).toMatchObject([{ userId: 'ben' }]);
  });
});

import { createPushSender } from '../../functions/src/push/createPushSender.js';
import { seedGroups } from '../support/server/seedData.js';
import { setUpTestServer } from '../support/server/setUpTestServer.js';

const PAYLOAD = { notificationId: 'notification1', title: 'Cancelled' };

const server = setUpTestServer();
const pushSender = createPushSender(server);

beforeEach(() => seedGroups(server));

test("writes a 5-minute message for each device's own user", async () => {
  await pushSender.send(['member1-device', 'member2-device'], PAYLOAD);

  expect(await server.listDocuments('devices/member1-device/messages')).toEqual([
    { ...PAYLOAD, id: expect.any(String), userId: 'member1', expiresAt: Date.parse('2027-03-01T12:05:00Z') },
  ]);
  expect(await server.listDocuments('devices/member2-device/messages')).toMatchObject([
    { userId: 'member2' },
  ]);
});

test('a repeated send leaves one message', async () => {
  await pushSender.send(['member1-device'], PAYLOAD);
  await pushSender.send(['member1-device'], PAYLOAD);

  expect(await server.listDocuments('devices/member1-device/messages')).toHaveLength(1);
});

test('a rewritten notification adds a message', async () => {
  await pushSender.send(['member1-device'], { ...PAYLOAD, body: 'Courts are wet' });
  await pushSender.send(['member1-device'], { ...PAYLOAD, body: 'Courts are dry again' });

  expect(await server.listDocuments('devices/member1-device/messages')).toHaveLength(2);
});

test('skips a device that is no longer registered', async () => {
  await pushSender.send(['missing'], PAYLOAD);

  expect(await server.listDocuments('devices/missing/messages')).toEqual([]);
});

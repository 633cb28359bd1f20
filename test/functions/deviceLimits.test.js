import { readDeviceIds } from '../../functions/src/push/readDeviceIds.js';
import { seedDocuments, seedRepeatedDocuments } from '../support/server/seedData.js';
import { setUpTestServer } from '../support/server/setUpTestServer.js';

const server = setUpTestServer();

/** Seeds `a0`, `a1` and so on, each registered after the previous one. */
function seedDevices(deviceCount) {
  return seedRepeatedDocuments(server, deviceCount, index => ({
    [`devices/a${index}`]: { userId: 'maya', registeredAt: new Date(index + 1) },
  }));
}

// With two users, one query reads up to 20 devices.
test.each([
  [12, ['a11', 'a10', 'a9', 'a8', 'a7', 'a6', 'a5', 'a4', 'a3', 'a2']],
  [60, ['a59', 'a58', 'a57', 'a56', 'a55', 'a54', 'a53', 'a52', 'a51', 'a50']],
])('of %i devices, selects the 10 most recently registered', async (deviceCount, expectedIds) => {
  await seedDevices(deviceCount);

  expect(await readDeviceIds(server.firestore, ['maya', 'ben'])).toEqual(expectedIds);
});

test.each([1, 60])("selects a device without registeredAt beside another user's %i", async deviceCount => {
  await seedDevices(deviceCount);
  await seedDocuments(server, { 'devices/phone': { userId: 'ben' } });

  expect(await readDeviceIds(server.firestore, ['maya', 'ben'])).toContain('phone');
});

test('selects 10 of many devices without registeredAt, preferring one that has it', async () => {
  await seedRepeatedDocuments(server, 60, index => ({ [`devices/a${index}`]: { userId: 'maya' } }));
  await seedDocuments(server, { 'devices/phone': { userId: 'maya', registeredAt: new Date(1) } });

  const deviceIds = await readDeviceIds(server.firestore, ['maya']);

  expect(deviceIds).toHaveLength(10);
  expect(deviceIds[0]).toBe('phone');
});

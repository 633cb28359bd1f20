import { getDeviceRef } from '../database/references.js';

/**
 * Deletes the device of a phone that signed out offline, and so has no ID token. `deviceId` is the proof of
 * ownership: it is random, and only the device's owner can read it.
 */
export async function unregisterDevice(context, { deviceId }) {
  await getDeviceRef(context, deviceId).delete();
}

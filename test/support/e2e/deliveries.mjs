import { expect } from '@playwright/test';

import { fetchEmails, fetchPushes } from '../../../dev/devApiClient.mjs';
import { firestore } from './testData.mjs';

async function readDeviceIds(user) {
  const { docs } = await firestore.collection('devices').where('userId', '==', user.id).get();
  return docs.map(({ id }) => id);
}

/** A push is sent only to the devices that are registered when its outbox event is processed. */
export async function waitForDeviceRegistration(user) {
  await expect.poll(() => readDeviceIds(user)).not.toEqual([]);
}

/** Returns the payloads that the server pushed to the user's devices, oldest first. */
export async function readPushes(user) {
  const [deviceIds, pushes] = await Promise.all([readDeviceIds(user), fetchPushes()]);
  return pushes
    .filter(push => push.deviceIds.some(id => deviceIds.includes(id)))
    .map(({ payload }) => payload);
}

/** Waits for a push of the notification `type` to the user, and returns its payload. */
export async function waitForPush(user, type) {
  const findPush = async () => (await readPushes(user)).find(payload => payload.type === type);
  await expect.poll(findPush, `a ${type} push`).toBeDefined();
  return findPush();
}

/** Returns the emails that the SMTP server received for the user, oldest first. */
export async function readEmails({ email }) {
  const emails = await fetchEmails();
  return emails.filter(({ recipients }) => recipients.includes(email));
}

/** Waits until the user has an email, and returns the latest one. */
export async function waitForEmail(user) {
  await expect.poll(() => readEmails(user), `an email to ${user.email}`).not.toEqual([]);
  return (await readEmails(user)).at(-1);
}

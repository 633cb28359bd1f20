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

/** Returns the emails to the user whose subject matches `subjectPattern`, oldest first. */
export async function readEmails({ email }, subjectPattern) {
  const emails = await fetchEmails(email);
  return emails.filter(({ subject }) => subjectPattern.test(subject));
}

/** Waits until the user has an email whose subject matches `subjectPattern`, and returns the latest one. */
export async function waitForEmail(user, subjectPattern) {
  await expect
    .poll(() => readEmails(user, subjectPattern), `an email to ${user.email} matching ${subjectPattern}`)
    .not.toEqual([]);
  return (await readEmails(user, subjectPattern)).at(-1);
}

import { getCollection } from '../database/collections.js';
import { MAX_IN_FILTER_VALUES, queryDevicesByRecency } from '../database/queries.js';
import { readQuery } from '../database/reads.js';
import { splitIntoChunks } from '../utils/batches.js';

const MAX_PUSHED_DEVICES_PER_USER = 10;

function readDevices(context, userIds, limitCount) {
  const query = getCollection(context.firestore, 'devices').where('userId', 'in', userIds);
  return readQuery(context, query.limit(limitCount));
}

/** The ordered query omits devices without `registeredAt`, so an unordered one supplies those. */
async function readCandidateDevices(context, userId) {
  const results = await Promise.all([
    readQuery(context, queryDevicesByRecency(context, userId).limit(MAX_PUSHED_DEVICES_PER_USER)),
    readDevices(context, [userId], MAX_PUSHED_DEVICES_PER_USER),
  ]);
  return results.flat();
}

function selectNewestDeviceIds(devices) {
  const sortedDevices = devices.toSorted((first, second) => second.registeredAt - first.registeredAt);
  return [...new Set(sortedDevices.map(({ id }) => id))].slice(0, MAX_PUSHED_DEVICES_PER_USER);
}

/** One query serves all `userIds`, unless one user's devices could have displaced another's from its result. */
async function readChunkDeviceIds(context, userIds) {
  const maxDeviceCount = userIds.length * MAX_PUSHED_DEVICES_PER_USER;
  const devices = await readDevices(context, userIds, maxDeviceCount + 1);
  const deviceLists =
    devices.length > maxDeviceCount
      ? await Promise.all(userIds.map(userId => readCandidateDevices(context, userId)))
      : userIds.map(userId => devices.filter(device => device.userId === userId));
  return deviceLists.flatMap(selectNewestDeviceIds);
}

/** Returns the ids of each user's most recently registered devices. */
export async function readDeviceIds(firestore, userIds) {
  const deviceIdLists = await Promise.all(
    splitIntoChunks(userIds, MAX_IN_FILTER_VALUES).map(chunk => readChunkDeviceIds({ firestore }, chunk)),
  );
  return deviceIdLists.flat();
}

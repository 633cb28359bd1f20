import { FieldValue } from 'firebase-admin/firestore';

import { isPushEnabled } from '../../domain/index.js';
import { MAX_IN_FILTER_VALUES } from '../database/queries.js';
import { readDeviceIds } from '../push/readDeviceIds.js';
import { splitIntoChunks } from '../utils/batches.js';

const USERS_PER_SEND = 8 * MAX_IN_FILTER_VALUES;

/** Pushes `content` to the devices of the `users` who have its type enabled and are not in `event.pushedUserIds`. */
export async function sendPushes({ firestore, pushSender }, { event, users, content }) {
  const pushedUserIds = new Set(event.pushedUserIds);
  const pendingUserIds = users
    .filter(user => !pushedUserIds.has(user.id) && isPushEnabled(content.type, user.notificationSettings))
    .map(({ id }) => id);

  for (const userIds of splitIntoChunks(pendingUserIds, USERS_PER_SEND)) {
    const deviceIds = await readDeviceIds(firestore, userIds);
    if (deviceIds.length > 0) {
      await pushSender.send(deviceIds, content);
      await event.ref.update({ pushedUserIds: FieldValue.arrayUnion(...userIds) });
    }
  }
}

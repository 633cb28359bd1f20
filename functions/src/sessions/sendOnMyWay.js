import {
  isOnMyWayUpdateAllowed,
  isOnMyWayWindowOpen,
  isSessionUpcoming,
  ON_MY_WAY_INTERVAL_MS,
  ON_MY_WAY_WINDOW_MS,
} from '../../domain/index.js';
import { createSessionClosedRejection, requireSessionAccess } from '../access/sessionAccess.js';
import { createRejection } from '../callables/createRejection.js';
import { readDocument } from '../database/reads.js';
import { getOnMyWayRef } from '../database/references.js';
import { enqueueEvent } from '../database/transactions.js';

export async function sendOnMyWay(context, { sessionId, lateMinutes }) {
  const { transaction, caller, currentTime } = context;
  const { session, group } = await requireSessionAccess(context, sessionId);
  if (!isSessionUpcoming(session, currentTime)) {
    throw createSessionClosedRejection(session);
  }
  if (!session.confirmedUserIds.includes(caller.id)) {
    throw createRejection('on-my-way-not-confirmed', `caller is not confirmed for session ${sessionId}`);
  }
  if (!isOnMyWayWindowOpen(session, currentTime)) {
    throw createRejection('on-my-way-too-early', `startAt is more than ${ON_MY_WAY_WINDOW_MS} ms away`);
  }

  const recordRef = getOnMyWayRef(context, sessionId, caller.id);
  const previousRecord = await readDocument(context, recordRef);
  if (previousRecord && !isOnMyWayUpdateAllowed(previousRecord.sentAt, currentTime)) {
    throw createRejection('on-my-way-cooldown', `sentAt is less than ${ON_MY_WAY_INTERVAL_MS} ms ago`);
  }

  transaction.set(recordRef, {
    groupId: group.id,
    sessionId,
    userId: caller.id,
    lateMinutes,
    sentAt: new Date(currentTime),
  });
  enqueueEvent(context, {
    type: 'onMyWay',
    groupId: group.id,
    sessionId,
    actorId: caller.id,
    displayName: caller.displayName,
  });
}

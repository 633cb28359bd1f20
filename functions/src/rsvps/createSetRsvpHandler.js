import { backOff } from 'exponential-backoff';
import { LRUCache } from 'lru-cache';

import { requireSession } from '../access/sessionAccess.js';
import { runCallerTransaction } from '../access/userAccess.js';
import { isWriteConflict, runTransaction } from '../database/transactions.js';
import { createBatcher } from '../utils/createBatcher.js';
import { applyRsvpBatch } from './applyRsvpBatch.js';
import { answerForPlayer } from './attendanceForOthers.js';

const MAX_CACHED_SESSIONS = 10000;
// A conflict means that another writer has committed, so a short random delay suffices.
const CONFLICT_RETRY_OPTIONS = {
  retry: isWriteConflict,
  numOfAttempts: 100,
  startingDelay: 20,
  timeMultiple: 1,
  jitter: 'full',
};

/**
 * Returns the handler of `setRsvp`. Every RSVP writes its session's document, so separate transactions would
 * abort each other when many members answer at once. Requests that reach this instance while a session's
 * transaction is running therefore share the next one. A transaction that loses to another instance is repeated.
 */
export function createSetRsvpHandler(services) {
  // A session never changes group. Knowing the group lets a batch read the memberships before the session.
  const groupIdCache = new LRUCache({
    max: MAX_CACHED_SESSIONS,
    fetchMethod: async sessionId => (await requireSession(services, sessionId)).groupId,
  });

  const submitRequest = createBatcher((sessionId, requests) => {
    const [{ groupId }] = requests;
    const applyBatch = context => applyRsvpBatch(context, { groupId, sessionId, requests });
    return backOff(() => runTransaction(services, applyBatch), CONFLICT_RETRY_OPTIONS);
  });

  return async function setRsvp({ callerId }, { sessionId, userId = callerId, ...fields }) {
    if (userId !== callerId) {
      return runCallerTransaction({ ...services, callerId }, context =>
        answerForPlayer(context, { ...fields, sessionId, playerId: userId }),
      );
    }
    const request = {
      groupId: await groupIdCache.fetch(sessionId),
      actorId: callerId,
      playerId: callerId,
      deviceId: null,
      sequenceNumber: null,
      ...fields,
    };
    const { response, error } = await submitRequest(sessionId, request);
    if (error) {
      throw error;
    }
    return response;
  };
}

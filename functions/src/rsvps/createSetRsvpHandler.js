import { LRUCache } from 'lru-cache';

import { requireSession } from '../access/sessionAccess.js';
import { runCallerTransaction } from '../access/userAccess.js';
import { runTransaction } from '../database/transactions.js';
import { createBatcher } from '../utils/createBatcher.js';
import { applyRsvpBatch } from './applyRsvpBatch.js';
import { answerForPlayer } from './attendanceForOthers.js';

const MAX_CACHED_SESSIONS = 10000;

/**
 * Returns the handler of `setRsvp`. Every RSVP writes its session's document, so separate transactions would
 * abort each other when many members answer at once. Requests that reach this instance while a session's
 * transaction is running therefore share the next one. Correctness depends only on the transaction.
 */
export function createSetRsvpHandler(services) {
  // A session never changes group. Knowing the group lets a batch read the memberships with the session.
  const groupIdCache = new LRUCache({
    max: MAX_CACHED_SESSIONS,
    fetchMethod: async sessionId => (await requireSession(services, sessionId)).groupId,
  });

  const submitRequest = createBatcher(async (sessionId, requests) => {
    const groupId = await groupIdCache.fetch(sessionId);
    return runTransaction(services, context => applyRsvpBatch(context, { groupId, sessionId, requests }));
  });

  return async function setRsvp({ callerId }, { sessionId, userId = callerId, ...fields }) {
    if (userId !== callerId) {
      return runCallerTransaction({ ...services, callerId }, context =>
        answerForPlayer(context, { ...fields, sessionId, playerId: userId }),
      );
    }
    const request = {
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

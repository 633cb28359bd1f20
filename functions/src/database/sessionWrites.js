import { parseSnapshot } from './reads.js';
import { getSessionRef } from './references.js';

/**
 * Reads a session without a lock, or returns null. A revision written from this copy fails its transaction with a
 * write conflict if the session has changed since.
 */
export async function readSessionOptimistically(context, sessionId) {
  const snapshot = await getSessionRef(context, sessionId).get();
  const session = parseSnapshot(snapshot);
  return session && { ...session, precondition: { lastUpdateTime: snapshot.updateTime } };
}

/** Writes `changes` as the next revision. The app ignores a snapshot whose revision is not newer. */
export function writeSessionRevision({ transaction, currentTime }, session, changes) {
  const fields = { ...changes, revision: session.revision + 1, updatedAt: new Date(currentTime) };
  transaction.update(session.ref, fields, session.precondition ?? { exists: true });
}

/** Returns `changes` with the next `calendarSequence`, so that a new calendar export replaces an earlier one. */
export function addCalendarSequence(session, changes) {
  return { ...changes, calendarSequence: session.calendarSequence + 1 };
}

import { allocateSpots, isAllocationDue } from '../../domain/index.js';
import { queryTurnHistory } from '../database/queries.js';
import { readQuery, withoutTransaction } from '../database/reads.js';

/**
 * Returns the Take turns sessions before `session`, oldest first. One whose allocation is overdue is returned as
 * allocated, so the result does not depend on the order in which late timers run.
 */
export async function readTurnHistory(context, session) {
  const sessions = await readQuery(
    withoutTransaction(context),
    queryTurnHistory(context, session.groupId, session.startAt),
  );
  const history = [];
  for (const previous of sessions.reverse()) {
    const isOverdue = isAllocationDue(previous, context.currentTime);
    history.push(isOverdue ? { ...previous, ...allocateSpots(previous, history) } : previous);
  }
  return history;
}

/**
 * Returns the changes that give out the spots of `session` if that is due, and otherwise none. Every writer of
 * attendance applies them before its own, so no rule depends on the timer being punctual.
 */
export async function readDueAllocation(context, session) {
  return isAllocationDue(session, context.currentTime)
    ? allocateSpots(session, await readTurnHistory(context, session))
    : {};
}

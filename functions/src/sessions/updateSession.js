import { findConflictingFields, getPromotedUserIds, MAX_PROMOTIONS_PER_EDIT } from '../../domain/index.js';
import { requireManageableSession } from '../access/sessionAccess.js';
import { requireGroupVenue } from '../access/venueAccess.js';
import { createRejection } from '../callables/createRejection.js';
import { readDueAllocation } from '../rsvps/allocation.js';
import { commitAttendance } from '../rsvps/commitAttendance.js';
import { buildSessionChanges } from './buildSessionChanges.js';
import { deriveSessionId } from './createSession.js';
import { announceScheduleChanges } from './scheduleChanges.js';
import { readSessionsInScope } from './sessionSeries.js';

function assertNoConflict({ requestId }, session, { fields, baseRevision }) {
  const fieldNames = findConflictingFields(session, fields, { baseRevision, requestId });
  if (fieldNames.length > 0) {
    const message = `[${fieldNames.join(', ')}] changed after baseRevision ${baseRevision}`;
    throw createRejection('edit-conflict', message, { fieldNames, revision: session.revision });
  }
}

function enforcePromotionLimit(edits) {
  const promotionCount = edits.flatMap(({ session, changes }) =>
    getPromotedUserIds(session, { ...session, ...changes }),
  ).length;
  if (promotionCount > MAX_PROMOTIONS_PER_EDIT) {
    const message = `an edit can promote ${MAX_PROMOTIONS_PER_EDIT} players, would promote ${promotionCount}`;
    throw createRejection('promotion-limit', message);
  }
}

export async function updateSession(context, { sessionId, scope, baseRevision, ...fields }) {
  const { session: firstSession, membership } = await requireManageableSession(context, sessionId);
  const { groupId } = firstSession;
  assertNoConflict(context, firstSession, { fields, baseRevision });
  const venue = fields.venueId && (await requireGroupVenue(context, groupId, fields.venueId));
  const plan = await readSessionsInScope(context, firstSession, {
    scope,
    localStartDateTime: fields.localStartDateTime,
  });

  const allocations = await Promise.all(plan.map(({ session }) => readDueAllocation(context, session)));

  const edits = plan.flatMap(({ session, localStartDateTime }, index) => {
    const allocation = allocations[index];
    const changes = buildSessionChanges(
      context,
      { ...session, ...allocation },
      { fields: { ...fields, localStartDateTime }, venue },
    );
    return changes === null ? [] : [{ session, changes: { ...allocation, ...changes } }];
  });
  enforcePromotionLimit(edits);

  // An edit under the proposal's own requestId corrects it, so it concerns everyone who was told of it.
  const isForAllMembers = (firstSession.proposal?.id ?? sessionId) === deriveSessionId(context, groupId, 0);
  await announceScheduleChanges(context, edits, { membership, isForAllMembers });
  commitAttendance(context, edits, { actorId: context.callerId });
}

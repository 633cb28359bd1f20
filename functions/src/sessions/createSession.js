import {
  addLocalWeeks,
  applyRsvp,
  buildVenueSummary,
  createEmptyAttendance,
  MAX_UPCOMING_SESSIONS_PER_GROUP,
} from '../../domain/index.js';
import { requireGroupMember } from '../access/groupAccess.js';
import { requireGroupVenue } from '../access/venueAccess.js';
import { createRejection } from '../callables/createRejection.js';
import { recordAttempt } from '../callables/rateLimits.js';
import { queryUpcomingSessions } from '../database/queries.js';
import { countDocuments, readDocument } from '../database/reads.js';
import { deriveDocumentId, getSessionRef } from '../database/references.js';
import { enqueueEvent } from '../database/transactions.js';
import { commitAttendance } from '../rsvps/commitAttendance.js';
import { requireScheduleChangeLimit } from './scheduleChanges.js';
import {
  buildEndFields,
  buildInvitationFields,
  buildStartFields,
  resolveStartTime,
} from './sessionSchedule.js';
import { readSeries } from './sessionSeries.js';

async function enforceSessionLimit(context, groupId, addedSessionCount) {
  const sessionCount =
    addedSessionCount + (await countDocuments(context, queryUpcomingSessions(context, groupId)));
  if (sessionCount > MAX_UPCOMING_SESSIONS_PER_GROUP) {
    const message = `a group can have ${MAX_UPCOMING_SESSIONS_PER_GROUP} upcoming sessions, would have ${sessionCount}`;
    throw createRejection('session-limit', message);
  }
}

function buildSession({ callerId, currentTime }, { request, group, venue, seriesId, weekIndex }) {
  const localStartDateTime = addLocalWeeks(request.localStartDateTime, weekIndex);
  const startAt = resolveStartTime(localStartDateTime, group.timeZone, currentTime);
  return {
    groupId: group.id,
    seriesId,
    proposerId: callerId,
    venueId: venue.id,
    venue: buildVenueSummary(venue),
    timeZone: group.timeZone,
    localStartDateTime,
    durationMin: request.durationMin,
    ...buildStartFields(startAt, currentTime),
    ...buildEndFields(startAt, request.durationMin, group.timeZone),
    ...(weekIndex > 0
      ? buildInvitationFields({ localStartDateTime, timeZone: group.timeZone })
      : { inviteAt: null }),
    ...createEmptyAttendance(request.capacity),
    note: request.note,
    status: 'scheduled',
    cancelReason: '',
    lastRsvpReminderAt: null,
    announcement: null,
    lastEdits: {},
    calendarSequence: 0,
    revision: 1,
    updatedAt: new Date(currentTime),
  };
}

function confirmProposer(context, sessions) {
  const { callerId } = context;
  const answers = [{ playerId: callerId, actorId: callerId, deviceId: null, sequenceNumber: null }];
  commitAttendance(
    context,
    sessions.map(session => ({
      session,
      answers,
      changes: applyRsvp(session, { userId: callerId, status: 'in' }),
    })),
  );
}

export function deriveSessionId({ callerId, requestId }, groupId, weekIndex) {
  return deriveDocumentId(callerId, requestId, groupId, weekIndex);
}

/** Creates one session per week. It reads no other member: the outbox trigger finds the recipients. */
export async function createSession(context, request) {
  const { transaction, callerId } = context;
  const { groupId, venueId, weekCount } = request;
  const { group, membership } = await requireGroupMember(context, groupId);

  const sessionIds = Array.from({ length: weekCount }, (value, weekIndex) =>
    deriveSessionId(context, groupId, weekIndex),
  );
  const existingSession = await readDocument(context, getSessionRef(context, sessionIds[0]));
  if (existingSession) {
    const series = await readSeries(context, existingSession);
    return { sessionId: existingSession.id, sessionIds: series.map(({ id }) => id) };
  }

  const venue = await requireGroupVenue(context, groupId, venueId);
  await enforceSessionLimit(context, groupId, weekCount);
  recordAttempt(context, await requireScheduleChangeLimit(context, membership));

  const seriesId = weekCount > 1 ? sessionIds[0] : null;
  const sessions = sessionIds.map((id, weekIndex) => {
    const ref = getSessionRef(context, id);
    const fields = buildSession(context, { request, group, venue, seriesId, weekIndex });
    transaction.create(ref, fields);
    return { ...fields, id, ref };
  });
  if (request.shouldCreateProposerRsvp) {
    confirmProposer(context, sessions);
  }
  enqueueEvent(context, { type: 'sessionCreated', groupId, sessionIds, actorId: callerId });
  return { sessionId: sessionIds[0], sessionIds };
}

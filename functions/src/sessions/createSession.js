import {
  getLocalWeekday,
  listProposedStarts,
  parseSession,
  applyRsvp,
  buildVenueSummary,
  createEmptyAttendance,
  MAX_UPCOMING_SESSIONS_PER_GROUP,
} from '../../domain/index.js';
import { requireGroupMember } from '../access/groupAccess.js';
import { requireGroupVenue } from '../access/venueAccess.js';
import { createRejection } from '../callables/createRejection.js';
import { recordAttempt } from '../callables/rateLimits.js';
import { getCollection } from '../database/collections.js';
import { queryUpcomingSessions } from '../database/queries.js';
import { countDocuments, readDocument, readQuery } from '../database/reads.js';
import { deriveDocumentId, getSessionRef } from '../database/references.js';
import { enqueueEvent } from '../database/transactions.js';
import { commitAttendance } from '../rsvps/commitAttendance.js';
import { requireScheduleChangeLimit } from './scheduleChanges.js';
import { buildEndFields, buildStartFields, resolveStartTime } from './sessionSchedule.js';
import { readSeries } from './sessionSeries.js';
import { assertRulesValid, buildInitialTimerFields } from './sessionTimerFields.js';

async function enforceSessionLimit(context, groupId, addedSessionCount) {
  const sessionCount =
    addedSessionCount + (await countDocuments(context, queryUpcomingSessions(context, groupId)));
  if (sessionCount > MAX_UPCOMING_SESSIONS_PER_GROUP) {
    const message = `a group can have ${MAX_UPCOMING_SESSIONS_PER_GROUP} upcoming sessions, would have ${sessionCount}`;
    throw createRejection('session-limit', message);
  }
}

function buildSession({ callerId, currentTime }, { request, group, venue, localStartDateTime }) {
  const { durationMin, capacity, note, minPlayerCount, rsvpOpenDaysBefore, allocationMode } = request;
  const startAt = resolveStartTime(localStartDateTime, group.timeZone, currentTime);
  return parseSession({
    groupId: group.id,
    proposerId: callerId,
    venueId: venue.id,
    venue: buildVenueSummary(venue),
    timeZone: group.timeZone,
    localStartDateTime,
    durationMin,
    ...buildStartFields(startAt, currentTime),
    ...buildEndFields(startAt, durationMin, group.timeZone),
    ...createEmptyAttendance(capacity),
    minPlayerCount,
    rsvpOpenDaysBefore,
    allocationMode,
    note,
    status: 'scheduled',
    cancelReason: '',
    lastRsvpReminderAt: null,
    calendarSequence: 0,
    revision: 1,
    updatedAt: new Date(currentTime),
  });
}

export function deriveSessionId({ callerId, requestId }, groupId, sessionIndex) {
  return deriveDocumentId(callerId, requestId, groupId, sessionIndex);
}

/** Creates one series for each weekday of the proposal, and returns the sessions in start order. */
function writeSessions(context, { request, group, venue, starts }) {
  const { transaction, currentTime } = context;
  const { weekCount } = request;
  const ids = starts.map((start, index) => deriveSessionId(context, group.id, index));
  const weekdays = [...new Set(starts.map(getLocalWeekday))];
  const proposal = { id: ids[0], weekdays, weekCount };

  return starts.map((localStartDateTime, index) => {
    const id = ids[index];
    const seriesId = weekCount > 1 ? ids[index % weekdays.length] : null;
    const fields = {
      ...buildSession(context, { request, group, venue, localStartDateTime }),
      seriesId,
      proposal,
    };
    const isLastOfSeries = weekCount > 1 && index === starts.length - 1;
    const timerFields = buildInitialTimerFields({ ...fields, id }, { currentTime, isLastOfSeries });
    const ref = getSessionRef(context, id);
    transaction.create(ref, { ...fields, ...timerFields });
    return { ...fields, ...timerFields, id, ref };
  });
}

/** "I'm playing" holds a spot also where every other answer is a request. */
function confirmProposer(context, sessions) {
  const { callerId } = context;
  const answers = [{ playerId: callerId, actorId: callerId, deviceId: null, sequenceNumber: null }];
  const applyAnswer = session =>
    applyRsvp({ ...session, allocateAt: null }, { userId: callerId, status: 'in' });
  commitAttendance(
    context,
    sessions.map(session => ({ session, answers, changes: applyAnswer(session) })),
  );
}

async function readProposedSessionIds(context, firstSession) {
  const query = getCollection(context.firestore, 'sessions').where('proposal.id', '==', firstSession.id);
  const sessions = await (firstSession.proposal
    ? readQuery(context, query)
    : readSeries(context, firstSession));
  return sessions.sort((first, second) => first.startAt - second.startAt).map(({ id }) => id);
}

/** Creates all sessions or none. It reads no other member: the outbox trigger finds the recipients. */
export async function createSession(context, request) {
  const { groupId, venueId, weekCount } = request;
  const { group, membership } = await requireGroupMember(context, groupId);
  const sessionId = deriveSessionId(context, groupId, 0);
  const existingSession = await readDocument(context, getSessionRef(context, sessionId));
  if (existingSession) {
    return { sessionId, sessionIds: await readProposedSessionIds(context, existingSession) };
  }

  assertRulesValid(request, weekCount > 1);
  const starts = listProposedStarts(request);
  const venue = await requireGroupVenue(context, groupId, venueId);
  await enforceSessionLimit(context, groupId, starts.length);
  recordAttempt(context, await requireScheduleChangeLimit(context, membership));

  const sessions = writeSessions(context, { request, group, venue, starts });
  if (request.shouldCreateProposerRsvp) {
    confirmProposer(context, sessions);
  }
  const sessionIds = sessions.map(({ id }) => id);
  enqueueEvent(context, { type: 'sessionCreated', groupId, sessionIds, actorId: context.callerId });
  return { sessionId, sessionIds };
}

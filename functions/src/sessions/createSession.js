import {
  applyRsvp,
  buildVenueSummary,
  countMissingPlayers,
  createEmptyAttendance,
  getLocalWeekday,
  listProposedStarts,
  MAX_UPCOMING_SESSIONS_PER_GROUP,
  parseSession,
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

function buildSession({ currentTime }, { request, group, venue, proposerId, localStartDateTime }) {
  const { durationMin, capacity, note, minPlayerCount, rsvpOpenDaysBefore, allocationMode } = request;
  const startAt = resolveStartTime(localStartDateTime, group.timeZone, currentTime);
  return parseSession({
    groupId: group.id,
    proposerId,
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
function writeSessions(context, { request, group, venue, proposerId, starts, ids }) {
  const { transaction, currentTime } = context;
  const { weekCount } = request;
  const weekdays = [...new Set(starts.map(getLocalWeekday))];
  const proposal = { id: ids[0], weekdays, weekCount };

  return starts.map((localStartDateTime, index) => {
    const id = ids[index];
    const seriesId = weekCount > 1 ? ids[index % weekdays.length] : null;
    const fields = {
      ...buildSession(context, { request, group, venue, proposerId, localStartDateTime }),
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

/** Answers In for `playerIds` in order. They hold a spot also where every other answer is a request. */
function confirmInitialPlayers(context, sessions, playerIds) {
  const answers = playerIds.map(playerId => ({
    playerId,
    actorId: playerId,
    deviceId: null,
    sequenceNumber: null,
  }));
  const updates = sessions.map(session => {
    let changes = {};
    for (const userId of playerIds) {
      changes = applyRsvp({ ...session, ...changes, allocateAt: null }, { userId, status: 'in' });
    }
    // The announcement of the session covers it, so reaching the players needed is not announced again.
    const isMinimumAnnounced = countMissingPlayers({ ...session, ...changes }) === 0;
    return { session, answers, changes: { ...changes, isMinimumAnnounced } };
  });
  commitAttendance(context, updates);
}

/** Returns what writeProposal needs, or rejects if the group cannot take the sessions of `request`. */
export async function prepareProposal(context, request, group) {
  assertRulesValid(request, request.weekCount > 1);
  const starts = listProposedStarts(request);
  const venue = await requireGroupVenue(context, group.id, request.venueId);
  await enforceSessionLimit(context, group.id, starts.length);
  return { request, group, venue, starts };
}

/** Creates and announces a prepared proposal as the sessions `ids`, with `playerIds` In. */
export function writeProposal(context, { playerIds, detail = '', ...proposal }) {
  const sessions = writeSessions(context, proposal);
  if (playerIds.length > 0) {
    confirmInitialPlayers(context, sessions, playerIds);
  }
  enqueueEvent(context, {
    type: 'sessionCreated',
    groupId: proposal.group.id,
    sessionIds: proposal.ids,
    actorId: context.callerId,
    detail,
  });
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
  const { callerId } = context;
  const { groupId, shouldCreateProposerRsvp } = request;
  const { group, membership } = await requireGroupMember(context, groupId);
  const sessionId = deriveSessionId(context, groupId, 0);
  const existingSession = await readDocument(context, getSessionRef(context, sessionId));
  if (existingSession) {
    return { sessionId, sessionIds: await readProposedSessionIds(context, existingSession) };
  }

  const proposal = await prepareProposal(context, request, group);
  recordAttempt(context, await requireScheduleChangeLimit(context, membership));

  const ids = proposal.starts.map((start, index) => deriveSessionId(context, groupId, index));
  writeProposal(context, {
    ...proposal,
    ids,
    proposerId: callerId,
    playerIds: shouldCreateProposerRsvp ? [callerId] : [],
  });
  return { sessionId, sessionIds: ids };
}

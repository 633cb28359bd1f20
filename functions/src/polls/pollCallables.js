import {
  applyPollVote,
  buildVenueSummary,
  getPollDayStart,
  hasEnoughVotes,
  isPollDayAvailable,
  isPollOpen,
  MAX_OPEN_POLLS_PER_GROUP,
  sessionSchema,
} from '../../domain/index.js';
import { requireGroupMember } from '../access/groupAccess.js';
import { filterActiveMemberIds, readMembership } from '../access/membershipReads.js';
import { assertSessionManager } from '../access/sessionAccess.js';
import { requireGroupVenue } from '../access/venueAccess.js';
import { createRejection } from '../callables/createRejection.js';
import { recordAttempt } from '../callables/rateLimits.js';
import { processInTransactions } from '../database/pagination.js';
import { queryOpenPolls, queryPollsWithVote } from '../database/queries.js';
import { countDocuments, readDocument, readQuery } from '../database/reads.js';
import { deriveDocumentId, getPollRef } from '../database/references.js';
import { enqueueEvent } from '../database/transactions.js';
import { prepareProposal, writeProposal } from '../sessions/createSession.js';
import { requireScheduleChangeLimit } from '../sessions/scheduleChanges.js';
import { resolveStartTime } from '../sessions/sessionSchedule.js';
import { assertRulesValid } from '../sessions/sessionTimerFields.js';

/** Returns `{ poll, group, membership }` if the caller is an active member of the poll's group. */
export async function requirePollAccess(context, pollId) {
  const poll = await readDocument(context, getPollRef(context, pollId));
  if (poll === null) {
    throw createRejection('poll-not-found', `poll ${pollId} does not exist`);
  }
  return { poll, ...(await requireGroupMember(context, poll.groupId)) };
}

function assertPollOpen(poll, currentTime) {
  if (!isPollOpen(poll, currentTime)) {
    throw createRejection('poll-closed', `poll ${poll.id} is decided, cancelled or past its last day`);
  }
}

function assertPollDates(poll, localDates) {
  if (!localDates.every(date => poll.days.some(({ localDate }) => localDate === date))) {
    throw createRejection('invalid-request', `[${localDates.join(', ')}] must be days of poll ${poll.id}`);
  }
}

/** With `shouldCreateProposerRsvp`, the proposer votes for every day. */
export async function createPoll(context, { groupId, localDates, shouldCreateProposerRsvp, ...fields }) {
  const { transaction, callerId, requestId, currentTime } = context;
  const { group, membership } = await requireGroupMember(context, groupId);
  const pollId = deriveDocumentId(callerId, requestId, groupId, 'poll');
  if (await readDocument(context, getPollRef(context, pollId))) {
    return { pollId };
  }

  assertRulesValid(fields, false);
  const voterIds = shouldCreateProposerRsvp ? [callerId] : [];
  const days = [...localDates].sort().map(localDate => ({
    localDate,
    startTime: resolveStartTime(getPollDayStart(fields, { localDate }), group.timeZone, currentTime),
    userIds: voterIds,
  }));
  const venue = await requireGroupVenue(context, groupId, fields.venueId);
  if ((await countDocuments(context, queryOpenPolls(context, groupId))) >= MAX_OPEN_POLLS_PER_GROUP) {
    throw createRejection('poll-limit', `group ${groupId} has ${MAX_OPEN_POLLS_PER_GROUP} open polls`);
  }
  recordAttempt(context, await requireScheduleChangeLimit(context, membership));

  transaction.create(getPollRef(context, pollId), {
    ...fields,
    groupId,
    proposerId: callerId,
    venue: buildVenueSummary(venue),
    timeZone: group.timeZone,
    days,
    voterIds,
    announcedDates: [],
    revision: 1,
    status: 'open',
    sessionId: null,
    pickedDate: null,
    endAt: new Date(days.at(-1).startTime),
  });
  enqueueEvent(context, { type: 'pollCreated', groupId, pollId, actorId: callerId });
  return { pollId };
}

export async function setPollVote(context, { pollId, localDates }) {
  const { transaction, callerId, currentTime } = context;
  const { poll, group } = await requirePollAccess(context, pollId);
  assertPollOpen(poll, currentTime);
  assertPollDates(poll, localDates);

  const votes = applyPollVote(poll, callerId, localDates);
  const readyDates = votes.days
    .filter(day => hasEnoughVotes(poll, day) && isPollDayAvailable(day, currentTime))
    .map(({ localDate }) => localDate)
    .filter(localDate => !poll.announcedDates.includes(localDate));
  const revision = poll.revision + 1;
  transaction.update(poll.ref, {
    ...votes,
    revision,
    announcedDates: [...poll.announcedDates, ...readyDates],
  });
  if (readyDates.length > 0) {
    enqueueEvent(context, {
      type: 'pollDayReady',
      groupId: group.id,
      pollId,
      localDates: readyDates,
      actorId: callerId,
    });
  }
  return { revision };
}

async function createPickedSession(context, { poll, group, localDate }) {
  assertPollDates(poll, [localDate]);
  const day = poll.days.find(candidate => candidate.localDate === localDate);
  const { venueId, durationMin, capacity, minPlayerCount, note, timeZone, proposerId } = poll;
  const request = sessionSchema.cast({
    venueId,
    durationMin,
    capacity,
    minPlayerCount,
    note,
    localStartDateTime: getPollDayStart(poll, day),
  });
  const proposal = await prepareProposal(context, request, { ...group, timeZone });
  const playerIds = await filterActiveMemberIds(context, group.id, day.userIds);

  const sessionId = deriveDocumentId(poll.id);
  const detail = 'The day is picked. Those who ticked it are in, or on the waitlist if it is full.';
  writeProposal(context, { ...proposal, ids: [sessionId], proposerId, playerIds, detail });
  return sessionId;
}

/** Picks `localDate`, or cancels the poll if that is null. Repeating the outcome succeeds. */
export async function closePoll(context, { pollId, localDate }) {
  const { transaction, callerId, currentTime } = context;
  const { poll, group, membership } = await requirePollAccess(context, pollId);
  assertSessionManager(poll, membership);
  if (poll.status !== 'open' && poll.pickedDate === localDate) {
    return { sessionId: poll.sessionId };
  }
  assertPollOpen(poll, currentTime);

  if (localDate === null) {
    transaction.update(poll.ref, { status: 'cancelled' });
    enqueueEvent(context, { type: 'pollCancelled', groupId: group.id, pollId, actorId: callerId });
    return { sessionId: null };
  }
  const sessionId = await createPickedSession(context, { poll, group, localDate });
  transaction.update(poll.ref, { status: 'picked', pickedDate: localDate, sessionId });
  return { sessionId };
}

/** Removes the user's votes in `groupId`, or in every group without one, unless they have rejoined. */
export function removeFormerMemberVotes(services, { userId, groupId }) {
  const query = queryPollsWithVote(services, userId);
  return processInTransactions(
    services,
    groupId ? query.where('groupId', '==', groupId) : query,
    async (context, poll) => {
      const membership = await readMembership(context, poll.groupId, userId);
      if (membership?.status !== 'active') {
        context.transaction.update(poll.ref, applyPollVote(poll, userId, null));
      }
    },
  );
}

export async function readOpenPollsAtVenue(context, venue) {
  const polls = await readQuery(context, queryOpenPolls(context, venue.groupId));
  return polls.filter(({ venueId }) => venueId === venue.id);
}

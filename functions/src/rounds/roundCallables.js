import { randomUUID } from 'node:crypto';

import { generateRound } from '../../domain/generateRound.js';
import { canMixCourts, getGuests, SPORTS } from '../../domain/index.js';
import { filterActiveMemberIds } from '../access/membershipReads.js';
import {
  assertAcceptingRsvps,
  assertSessionManager,
  requireManageableSession,
  requireSessionAccess,
} from '../access/sessionAccess.js';
import { createRejection } from '../callables/createRejection.js';
import { readDocument, readDocuments, withoutTransaction } from '../database/reads.js';
import { getRoundRef } from '../database/references.js';

function buildRoundId(sessionId, roundNumber) {
  return `${sessionId}_${roundNumber}`;
}

/** Returns the rounds before `roundNumber`, and that round or null. */
async function readRounds(context, sessionId, roundNumber) {
  const refs = Array.from({ length: roundNumber }, (value, index) =>
    getRoundRef(context, buildRoundId(sessionId, index + 1)),
  );
  const rounds = await readDocuments(context, refs);
  return { previousRounds: rounds.slice(0, -1), round: rounds.at(-1) };
}

/** Returns the names of the guests among `playerIds` by id, or rejects if another is not an active member. */
async function requirePlayers(context, session, playerIds) {
  const guests = getGuests(session).filter(({ id }) => playerIds.includes(id));
  const memberIds = await filterActiveMemberIds(withoutTransaction(context), session.groupId, playerIds);
  if (guests.length + memberIds.length !== playerIds.length) {
    throw createRejection(
      'round-player-not-found',
      `playerIds must be active members, or guests of session ${session.id}`,
    );
  }
  return Object.fromEntries(guests.map(({ id, name }) => [id, name]));
}

/** An existing `roundNumber` returns that round, so two organizers who tap at once get one. */
export async function createRound(context, { sessionId, roundNumber, courtCount, teamSize, ...request }) {
  const { transaction, currentTime } = context;
  const playerIds = [...new Set(request.playerIds)];
  const { session, group, membership } = await requireSessionAccess(context, sessionId);
  assertSessionManager(session, membership);
  const { previousRounds, round } = await readRounds(context, sessionId, roundNumber);
  const roundId = buildRoundId(sessionId, roundNumber);
  if (round !== null) {
    return { roundId, courts: round.courts, byePlayerIds: round.byePlayerIds };
  }

  assertAcceptingRsvps(session, currentTime);
  if (
    !canMixCourts(session, teamSize, currentTime) ||
    (teamSize === 2 && !SPORTS[group.sport].supportsDoubles)
  ) {
    throw createRejection(
      'mix-not-available',
      `session ${sessionId} is too early, or does not suit teamSize ${teamSize}`,
    );
  }
  if (previousRounds.includes(null)) {
    throw createRejection('round-out-of-order', `session ${sessionId} has no round ${roundNumber - 1}`);
  }
  if (playerIds.length < 2 * teamSize) {
    throw createRejection(
      'invalid-round-players',
      `playerIds must fill a court, received ${playerIds.length}`,
    );
  }
  const guestNames = await requirePlayers(context, session, playerIds);

  // A new seed gives a round that was undone another line-up.
  const lineUp = generateRound({ playerIds, courtCount, teamSize, previousRounds, seed: randomUUID() });
  transaction.create(getRoundRef(context, roundId), {
    ...lineUp,
    groupId: group.id,
    sessionId,
    roundNumber,
    courtCount,
    teamSize,
    guestNames,
    createdAt: new Date(currentTime),
  });
  return { roundId, ...lineUp };
}

/** Only the latest round can be undone. Undoing one that is already gone succeeds. */
export async function deleteRound(context, { roundId }) {
  const round = await readDocument(context, getRoundRef(context, roundId));
  if (round === null) {
    return;
  }
  await requireManageableSession(context, round.sessionId);
  if (
    await readDocument(context, getRoundRef(context, buildRoundId(round.sessionId, round.roundNumber + 1)))
  ) {
    throw createRejection('round-out-of-order', `round ${roundId} is not the latest`);
  }
  context.transaction.delete(round.ref);
}

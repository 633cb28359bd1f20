// A setup is the `{ playerIds, courtCount, teamSize }` of a createRound request.

import clamp from 'lodash/clamp';

import {
  canMixCourts,
  getGuests,
  getInOrMaybeUserIds,
  getMinimumMixPlayerCount,
  getRoundPlayerIds,
  MAX_ROUND_COURTS,
  MAX_ROUND_PLAYERS,
  SPORTS,
} from '@courtfolk/functions/domain';

function listConfirmedIds({ confirmedUserIds, confirmedGuests }) {
  return [...confirmedUserIds, ...confirmedGuests.map(({ id }) => id)];
}

/** Returns who can be ticked: those In, then anyone else who may come or has played. */
export function listCandidateIds(session, { rounds, memberIds }) {
  const guestIds = getGuests(session).map(({ id }) => id);
  const playerIds = new Set([
    ...listConfirmedIds(session),
    ...getInOrMaybeUserIds(session),
    ...guestIds,
    ...rounds.flatMap(getRoundPlayerIds),
  ]);
  return [...playerIds].filter(id => memberIds.includes(id) || guestIds.includes(id));
}

/** Repeats `lastRound`, or else has everyone who is In play on as many courts as they fill. */
export function getDefaultSetup(session, { sport, lastRound }) {
  if (lastRound) {
    const { courtCount, teamSize } = lastRound;
    return { playerIds: getRoundPlayerIds(lastRound), courtCount, teamSize };
  }
  const playerIds = listConfirmedIds(session);
  const teamSize = SPORTS[sport].supportsDoubles && playerIds.length >= getMinimumMixPlayerCount(2) ? 2 : 1;
  return {
    playerIds,
    teamSize,
    courtCount: clamp(Math.floor(playerIds.length / (2 * teamSize)), 1, MAX_ROUND_COURTS),
  };
}

/** Returns the error code with which the server would reject `setup`, or null. */
export function getSetupErrorCode(session, { playerIds, teamSize }, currentTime) {
  if (!canMixCourts(session, teamSize, currentTime)) {
    return 'mix-not-available';
  }
  return playerIds.length < 2 * teamSize || playerIds.length > MAX_ROUND_PLAYERS
    ? 'invalid-round-players'
    : null;
}

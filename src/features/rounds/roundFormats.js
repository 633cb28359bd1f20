import capitalize from 'lodash/capitalize';

import { formatCount, getCourtPlayerIds, getRoundPlayerIds, SPORTS } from '@courtfolk/functions/domain';

import { joinDetails } from '../sessions/sessionFormats';

/** Returns "Court 2" or "Table 2". */
export function formatCourtName(sport, courtIndex) {
  return `${capitalize(SPORTS[sport].courtNoun)} ${courtIndex + 1}`;
}

/** Returns -1 for a player who has a bye or is absent. */
export function findCourtIndex(round, playerId) {
  return round.courts.findIndex(court => getCourtPlayerIds(court).includes(playerId));
}

/** Returns "10 players · 2 courts". */
export function formatRoundSize(sport, round) {
  return joinDetails(
    formatCount(getRoundPlayerIds(round).length, 'player'),
    formatCount(round.courts.length, SPORTS[sport].courtNoun),
  );
}

export function formatOwnPosition(sport, round, userId) {
  const courtIndex = findCourtIndex(round, userId);
  if (courtIndex >= 0) {
    return `You're on ${formatCourtName(sport, courtIndex)}`;
  }
  return round.byePlayerIds.includes(userId) ? "You're sitting out" : formatRoundSize(sport, round);
}

// A round is `{ courts: [{ teamAPlayerIds, teamBPlayerIds }], byePlayerIds }`. A bye is a round sat out.

import { isOnMyWayWindowOpen } from './onMyWay.js';
import { countConfirmedPlayers } from './rsvps.js';

/** Returns the players In that "Mix courts" needs for teams of `teamSize`. */
export function getMinimumMixPlayerCount(teamSize) {
  return teamSize === 2 ? 4 : 3;
}

/** From 60 minutes before the start until the end. */
export function canMixCourts(session, teamSize, currentTime) {
  return (
    isOnMyWayWindowOpen(session, currentTime) &&
    countConfirmedPlayers(session) >= getMinimumMixPlayerCount(teamSize)
  );
}

export function countUsedCourts({ playerCount, courtCount, teamSize }) {
  return Math.min(courtCount, Math.floor(playerCount / (2 * teamSize)));
}

export function getCourtPlayerIds({ teamAPlayerIds, teamBPlayerIds }) {
  return [...teamAPlayerIds, ...teamBPlayerIds];
}

export function getRoundPlayerIds({ courts, byePlayerIds }) {
  return [...courts.flatMap(getCourtPlayerIds), ...byePlayerIds];
}

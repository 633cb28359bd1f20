import seedrandom from 'seedrandom';

import { countUsedCourts, getRoundPlayerIds } from './rounds.js';

const START_COUNT = 40;
// Larger than any cost of opponents in one round, so that a new partner always comes first.
const PARTNER_WEIGHT = 100000;

// Who must play, most urgent first. The players at the other end sit out.
const PLAY_PRIORITY = { satOutLastRound: 0, justArrived: 1, playedLastRound: 2 };

function shuffleItems(items, getRandom) {
  return items
    .map(item => ({ item, key: getRandom() }))
    .sort((first, second) => first.key - second.key)
    .map(({ item }) => item);
}

/** A player who arrives starts level with those present, so they are not owed the byes that they missed. */
function countByes(rounds) {
  const byeCounts = new Map();
  let previousIds = [];
  for (const { playerIds, byePlayerIds } of rounds) {
    const stayingIds = playerIds.filter(id => previousIds.includes(id));
    const levelCount = stayingIds.length > 0 ? Math.min(...stayingIds.map(id => byeCounts.get(id))) : 0;
    playerIds.forEach(id => byeCounts.set(id, Math.max(byeCounts.get(id) ?? 0, levelCount)));
    byePlayerIds.forEach(id => byeCounts.set(id, byeCounts.get(id) + 1));
    previousIds = playerIds;
  }
  return byeCounts;
}

/** Returns a comparator of player indexes that puts first those with the strongest claim to play. */
function createPlayOrder(playerIds, previousRounds) {
  const rounds = previousRounds.map(round => ({ ...round, playerIds: getRoundPlayerIds(round) }));
  const byeCounts = countByes([...rounds, { playerIds, byePlayerIds: [] }]);
  const lastRound = rounds.at(-1) ?? { playerIds, byePlayerIds: [] };
  const priorities = playerIds.map(id => {
    if (lastRound.byePlayerIds.includes(id)) {
      return PLAY_PRIORITY.satOutLastRound;
    }
    return lastRound.playerIds.includes(id) ? PLAY_PRIORITY.playedLastRound : PLAY_PRIORITY.justArrived;
  });
  return (first, second) =>
    priorities[first] - priorities[second] ||
    byeCounts.get(playerIds[second]) - byeCounts.get(playerIds[first]);
}

/** Returns how often each pair of players, by index, have been partners and opponents. */
function countMeetings(playerIds, previousRounds) {
  const createTable = () => playerIds.map(() => playerIds.map(() => 0));
  const meetings = { partners: createTable(), opponents: createTable() };
  const getIndexes = ids => ids.map(id => playerIds.indexOf(id)).filter(index => index >= 0);

  for (const { teamAPlayerIds, teamBPlayerIds } of previousRounds.flatMap(({ courts }) => courts)) {
    const teams = [getIndexes(teamAPlayerIds), getIndexes(teamBPlayerIds)];
    teams.forEach((team, teamIndex) => {
      for (const player of team) {
        team.forEach(partner => (meetings.partners[player][partner] += 1));
        teams[1 - teamIndex].forEach(opponent => (meetings.opponents[player][opponent] += 1));
      }
    });
  }
  return meetings;
}

/**
 * A line-up is an array of player indexes: the first court's two teams, then the second court's, and so on.
 * A court's cost is the sum of the squares of its pairs' earlier meetings, so repeats are spread evenly.
 */
function getCourtCost(lineUp, courtIndex, { teamSize, meetings }) {
  const start = courtIndex * 2 * teamSize;
  const netPosition = start + teamSize;
  let cost = 0;
  for (let first = start; first < netPosition + teamSize; first++) {
    for (let second = first + 1; second < netPosition + teamSize; second++) {
      const areOpponents = first < netPosition && second >= netPosition;
      const count = (areOpponents ? meetings.opponents : meetings.partners)[lineUp[first]][lineUp[second]];
      cost += (areOpponents ? 1 : PARTNER_WEIGHT) * count * count;
    }
  }
  return cost;
}

function swapPositions(lineUp, first, second) {
  const player = lineUp[first];
  lineUp[first] = lineUp[second];
  lineUp[second] = player;
}

/** Swaps two players of `lineUp` for as long as that lowers its cost. Returns the final cost. */
function improveLineUp(lineUp, scoring) {
  const courtSize = 2 * scoring.teamSize;
  const costs = Array.from({ length: lineUp.length / courtSize }, (value, court) =>
    getCourtCost(lineUp, court, scoring),
  );

  function trySwap(first, second) {
    const firstCourt = Math.floor(first / courtSize);
    const secondCourt = Math.floor(second / courtSize);
    const costBefore = costs[firstCourt] + costs[secondCourt];
    if (costBefore === 0) {
      return false;
    }
    swapPositions(lineUp, first, second);
    const firstCost = getCourtCost(lineUp, firstCourt, scoring);
    const secondCost = getCourtCost(lineUp, secondCourt, scoring);
    if (firstCost + secondCost >= costBefore) {
      swapPositions(lineUp, first, second);
      return false;
    }
    costs[firstCourt] = firstCost;
    costs[secondCourt] = secondCost;
    return true;
  }

  let hasImproved = true;
  while (hasImproved) {
    hasImproved = false;
    for (let first = 0; first < lineUp.length; first++) {
      for (let second = first + 1; second < lineUp.length; second++) {
        hasImproved = trySwap(first, second) || hasImproved;
      }
    }
  }
  return costs.reduce((sum, cost) => sum + cost, 0);
}

/**
 * Returns the round after `previousRounds`. The same arguments give the same round. In order of priority it
 * shares the byes fairly, avoids repeated partners, and avoids repeated opponents: each of several random starts
 * picks the byes among equal claims, and is then improved by swaps.
 */
export function generateRound({ playerIds, courtCount, teamSize, previousRounds, seed }) {
  const getRandom = seedrandom.alea(seed);
  const usedCourtCount = countUsedCourts({ playerCount: playerIds.length, courtCount, teamSize });
  const playingCount = usedCourtCount * 2 * teamSize;
  const compareClaims = createPlayOrder(playerIds, previousRounds);
  const scoring = { teamSize, meetings: countMeetings(playerIds, previousRounds) };

  let best = { cost: Infinity };
  for (let startIndex = 0; startIndex < START_COUNT && best.cost > 0; startIndex++) {
    const players = shuffleItems([...playerIds.keys()], getRandom).sort(compareClaims);
    const lineUp = shuffleItems(players.slice(0, playingCount), getRandom);
    const cost = improveLineUp(lineUp, scoring);
    if (cost < best.cost) {
      best = { cost, lineUp, byes: players.slice(playingCount) };
    }
  }

  const getIds = indexes => indexes.map(index => playerIds[index]);
  const getTeam = teamIndex => getIds(best.lineUp.slice(teamIndex * teamSize, (teamIndex + 1) * teamSize));
  return {
    courts: Array.from({ length: usedCourtCount }, (value, court) => ({
      teamAPlayerIds: getTeam(2 * court),
      teamBPlayerIds: getTeam(2 * court + 1),
    })),
    byePlayerIds: getIds(best.byes),
  };
}

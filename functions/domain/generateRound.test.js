import fc from 'fast-check';

import { generateRound } from './generateRound.js';
import { getCourtPlayerIds, getRoundPlayerIds } from './rounds.js';

const PROPERTY_OPTIONS = { seed: 20270301, numRuns: 60 };

function buildPlayerIds(count) {
  return Array.from({ length: count }, (value, index) => `player${index}`);
}

/** Returns one round for each list of present players. */
function generateRounds(playerIdLists, options) {
  const rounds = [];
  for (const playerIds of playerIdLists) {
    rounds.push(
      generateRound({
        ...options,
        playerIds,
        previousRounds: rounds,
        seed: `${options.seed}/${rounds.length}`,
      }),
    );
  }
  return rounds;
}

/** Generates the rounds of 3 to 64 players, of whom up to a quarter arrive late or leave early. */
const roundSequence = fc
  .record({
    playerCount: fc.integer({ min: 3, max: 64 }),
    courtCount: fc.integer({ min: 1, max: 16 }),
    isDoubles: fc.boolean(),
    presenceIntervals: fc.array(fc.tuple(fc.nat(5), fc.integer({ min: 1, max: 10 })), { maxLength: 16 }),
    seed: fc.nat(),
  })
  .map(({ playerCount, courtCount, isDoubles, presenceIntervals, seed }) => {
    const playerIds = buildPlayerIds(playerCount);
    const partialIntervals = presenceIntervals.slice(0, Math.floor(playerCount / 4));
    const constantIds = playerIds.slice(partialIntervals.length);
    const playerIdLists = Array.from({ length: 10 }, (value, roundIndex) =>
      playerIds.filter((id, index) => {
        const [firstRoundIndex, roundCount] = partialIntervals[index] ?? [0, Infinity];
        return roundIndex >= firstRoundIndex && roundIndex < firstRoundIndex + roundCount;
      }),
    );
    const teamSize = isDoubles && constantIds.length >= 4 ? 2 : 1;
    return {
      constantIds,
      playerIdLists,
      rounds: generateRounds(playerIdLists, { courtCount, teamSize, seed }),
    };
  });

/** Calls `checkRound` with each round after the first, and who sat out or arrived before it. */
function assertEachRound(checkRound) {
  fc.assert(
    fc.property(roundSequence, ({ rounds, playerIdLists }) => {
      for (let index = 1; index < rounds.length; index++) {
        checkRound({
          playingIds: rounds[index].courts.flatMap(getCourtPlayerIds),
          lastByeIds: rounds[index - 1].byePlayerIds.filter(id => playerIdLists[index].includes(id)),
          arrivalIds: playerIdLists[index].filter(id => !playerIdLists[index - 1].includes(id)),
        });
      }
    }),
    PROPERTY_OPTIONS,
  );
}

function countCommonIds(firstIds, secondIds) {
  return firstIds.filter(id => secondIds.includes(id)).length;
}

test('every present player is in the round exactly once', () => {
  fc.assert(
    fc.property(roundSequence, ({ rounds, playerIdLists }) => {
      expect(rounds.map(round => getRoundPlayerIds(round).sort())).toEqual(
        playerIdLists.map(ids => [...ids].sort()),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('byes differ by at most one among the players who are present throughout', () => {
  fc.assert(
    fc.property(roundSequence, ({ rounds, constantIds }) => {
      const byeCounts = constantIds.map(() => 0);
      for (const { byePlayerIds } of rounds) {
        constantIds.forEach((id, index) => (byeCounts[index] += Number(byePlayerIds.includes(id))));
        expect(Math.max(...byeCounts) - Math.min(...byeCounts)).toBeLessThanOrEqual(1);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('nobody has two consecutive byes while there is a spot for them', () => {
  assertEachRound(({ playingIds, lastByeIds }) => {
    expect(countCommonIds(lastByeIds, playingIds)).toBe(Math.min(lastByeIds.length, playingIds.length));
  });
});

test("a late arrival plays next, after last round's byes", () => {
  assertEachRound(({ playingIds, lastByeIds, arrivalIds }) => {
    const spotCount = Math.max(playingIds.length - lastByeIds.length, 0);
    expect(countCommonIds(arrivalIds, playingIds)).toBe(Math.min(arrivalIds.length, spotCount));
  });
});

test('a late arrival gets no extra byes for the rounds that they missed', () => {
  const playerIds = buildPlayerIds(6);
  const playerIdLists = [...Array(15).fill(playerIds.slice(1)), ...Array(6).fill(playerIds)];

  const rounds = generateRounds(playerIdLists, { courtCount: 1, teamSize: 2, seed: 1 });

  expect(rounds.filter(({ byePlayerIds }) => byePlayerIds.includes('player0'))).toHaveLength(2);
});

test.each([
  [4, 1, 3],
  [8, 2, 7],
  [12, 3, 8],
  [14, 3, 8],
  [24, 6, 8],
])('%i players on %i courts repeat no partner in %i rounds', (playerCount, courtCount, roundCount) => {
  const rounds = generateRounds(Array(roundCount).fill(buildPlayerIds(playerCount)), {
    courtCount,
    teamSize: 2,
    seed: 1,
  });

  const teams = rounds
    .flatMap(({ courts }) => courts.flatMap(Object.values))
    .map(team => [...team].sort().join());
  expect(new Set(teams).size).toBe(teams.length);
});

test('the same seed gives the same round', () => {
  const options = {
    playerIds: buildPlayerIds(10),
    courtCount: 2,
    teamSize: 2,
    previousRounds: [],
    seed: 'seed1',
  };

  expect(generateRound(options)).toEqual(generateRound(options));
});

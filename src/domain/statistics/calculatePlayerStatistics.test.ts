import {
  buildEntries,
  buildFinishedGame,
  buildGame,
  buildModernAmericanTeamHand,
  buildTeamHand,
} from '../../../test/builders';
import { CLASSIC_RULES } from '../classic/classicRules';
import { MODERN_AMERICAN_RULES } from '../modernAmerican/modernAmericanRules';
import { calculatePlayerStatistics } from './calculatePlayerStatistics';

const ANN_WITH_CARA = [
  { name: 'Team A', playerIds: ['ben', 'dan'] },
  { name: 'Team B', playerIds: ['cara', 'ann'] },
];

/** Returns one game per letter, in which Ann wins (W) or loses (L). IDs are `game-0`, `game-1` and so on. */
function buildResults(letters) {
  return [...letters].map((letter, index) =>
    buildFinishedGame({ id: `game-${index}`, winnerTeamIndex: letter === 'W' ? 0 : 1 }),
  );
}

test('returns empty statistics for a player without games', () => {
  expect(calculatePlayerStatistics('eve', buildResults('WL'))).toEqual({
    totals: { gameCount: 0, winCount: 0, canastaCount: 0, bestHandScores: {} },
    longestWinStreak: 0,
    recentResults: [],
    partnerRecords: [],
    opponentRecords: [],
  });
});

test('counts games and wins', () => {
  expect(calculatePlayerStatistics('ann', buildResults('WLW')).totals).toMatchObject({
    gameCount: 3,
    winCount: 2,
  });
});

test.each(['active', 'abandoned'])('ignores an %s game', (status) => {
  const games = [buildGame({ status, hands: [buildEntries(500)] })];

  expect(calculatePlayerStatistics('ann', games).totals.gameCount).toBe(0);
});

test("counts every kind of canasta of the player's team only", () => {
  const game = buildGame({
    rulesSnapshot: { ...CLASSIC_RULES, target: 1000, wildCanastaBonus: 1000 },
    hands: [
      [
        buildTeamHand({ naturalCanastas: 1, mixedCanastas: 2, wildCanastas: 1 }),
        buildTeamHand({ mixedCanastas: 1 }),
      ],
    ],
  });

  expect(calculatePlayerStatistics('ann', [game]).totals.canastaCount).toBe(4);
});

test('takes the highest hand as the best hand, not the starting total', () => {
  const game = buildGame({
    startingTotals: [4000, 0],
    hands: [buildEntries(200), buildEntries(700, 900), buildEntries(300)],
  });

  expect(calculatePlayerStatistics('ann', [game]).totals.bestHandScores).toEqual({ classic: 700 });
});

test('keeps a negative best hand', () => {
  const game = buildGame({
    startingTotals: [0, 4900],
    hands: [[buildTeamHand({ inHandPoints: 65 }), buildTeamHand({ meldedPoints: 100 })]],
  });

  expect(calculatePlayerStatistics('ann', [game]).totals.bestHandScores).toEqual({ classic: -65 });
});

test('keeps one best hand per variant', () => {
  const modernAmericanGame = buildGame({
    rulesSnapshot: MODERN_AMERICAN_RULES,
    hands: [[buildModernAmericanTeamHand({ specialHand: 'dreamHand' }), buildModernAmericanTeamHand()]],
  });

  const { totals } = calculatePlayerStatistics('ann', [modernAmericanGame, buildFinishedGame()]);

  expect(totals.bestHandScores).toEqual({ classic: 3000, modernAmerican: 8500 });
});

test.each([
  ['LL', 0],
  ['WWLW', 2],
  ['WLWWW', 3],
  ['LWWLWL', 2],
])('the longest winning streak of %s is %d', (letters, expected) => {
  expect(calculatePlayerStatistics('ann', buildResults(letters)).longestWinStreak).toBe(expected);
});

test('continues a streak across a game without the player', () => {
  const teams = [
    { name: 'Team A', playerIds: ['eve', 'ben'] },
    { name: 'Team B', playerIds: ['cara', 'dan'] },
  ];
  const games = [buildFinishedGame(), buildFinishedGame({ teams, winnerTeamIndex: 1 }), buildFinishedGame()];

  expect(calculatePlayerStatistics('ann', games).longestWinStreak).toBe(2);
});

test('lists the five newest results', () => {
  const { recentResults } = calculatePlayerStatistics('ann', buildResults('WLLWLWW'));

  expect(recentResults.map(({ game, isWin }) => [game.id, isWin])).toEqual([
    ['game-0', true],
    ['game-1', false],
    ['game-2', false],
    ['game-3', true],
    ['game-4', false],
  ]);
});

test('lists the record with each partner, best first', () => {
  const games = [...buildResults('WL'), buildFinishedGame({ teams: ANN_WITH_CARA, winnerTeamIndex: 1 })];

  expect(calculatePlayerStatistics('ann', games).partnerRecords).toEqual([
    { otherPlayerId: 'cara', gameCount: 1, winCount: 1 },
    { otherPlayerId: 'ben', gameCount: 2, winCount: 1 },
  ]);
});

test('lists the record against each opponent, best first', () => {
  const games = [...buildResults('WL'), buildFinishedGame({ teams: ANN_WITH_CARA, winnerTeamIndex: 1 })];

  expect(calculatePlayerStatistics('ann', games).opponentRecords).toEqual([
    { otherPlayerId: 'dan', gameCount: 3, winCount: 2 },
    { otherPlayerId: 'ben', gameCount: 1, winCount: 1 },
    { otherPlayerId: 'cara', gameCount: 2, winCount: 1 },
  ]);
});

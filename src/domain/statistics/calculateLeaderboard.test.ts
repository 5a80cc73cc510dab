import { buildEntries, buildFinishedGame, buildGame, buildPlayers } from '../../../test/builders';
import { calculateLeaderboard } from './calculateLeaderboard';

const compareNames = new Intl.Collator('en').compare;

function buildWin(winnerIds, loserIds) {
  return buildFinishedGame({
    teams: [
      { name: 'Winners', playerIds: winnerIds },
      { name: 'Losers', playerIds: loserIds },
    ],
  });
}

function getSortedNames(names, games) {
  return calculateLeaderboard(buildPlayers(names), games, compareNames).map((entry) => entry.player.name);
}

test('sorts by wins before win rate', () => {
  const games = [
    buildWin(['cara', 'ann'], ['ben', 'dan']),
    buildWin(['cara', 'ben'], ['eve', 'dan']),
    buildWin(['ben', 'dan'], ['cara', 'eve']),
  ];

  expect(getSortedNames(['Ann', 'Cara'], games)).toEqual(['Cara', 'Ann']);
});

test('sorts equal wins by win rate', () => {
  const games = [buildWin(['ann', 'ben'], ['cara', 'dan']), buildWin(['cara', 'dan'], ['ann', 'eve'])];

  expect(getSortedNames(['Ann', 'Ben'], games)).toEqual(['Ben', 'Ann']);
});

test('sorts equal records by name with the given comparator', () => {
  const games = [buildWin(['zoe', 'émile'], ['cara', 'dan'])];

  expect(getSortedNames(['Zoe', 'Émile'], games)).toEqual(['Émile', 'Zoe']);
});

test('sorts a player without games after a player without wins', () => {
  expect(getSortedNames(['Abe', 'Dan'], [buildFinishedGame()])).toEqual(['Dan', 'Abe']);
});

test('gives equal records the same rank', () => {
  const entries = calculateLeaderboard(buildPlayers(), [buildFinishedGame()], compareNames);

  expect(entries.map((entry) => entry.rank)).toEqual([1, 1, 3, 3]);
});

test('gives a player without games no rank', () => {
  const [entry] = calculateLeaderboard(buildPlayers(['Eve']), [buildFinishedGame()], compareNames);

  expect(entry.rank).toBeNull();
});

test("adds up the results of the player's own team", () => {
  const games = [buildFinishedGame({ winnerTeamIndex: 1 }), buildFinishedGame({ winnerTeamIndex: 0 })];

  const [entry] = calculateLeaderboard(buildPlayers(['Dan']), games, compareNames);

  expect(entry.totals).toEqual({
    gameCount: 2,
    winCount: 1,
    canastaCount: 10,
    bestHandScores: { classic: 3000 },
  });
});

test.each(['active', 'abandoned'])('ignores an %s game', (status) => {
  const games = [buildGame({ status, hands: [buildEntries(500)] })];

  const [entry] = calculateLeaderboard(buildPlayers(['Ann']), games, compareNames);

  expect(entry.totals.gameCount).toBe(0);
});

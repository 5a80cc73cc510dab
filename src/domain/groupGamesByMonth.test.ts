import { buildFinishedGame, buildGame } from '../../test/builders';
import { groupGamesByMonth } from './groupGamesByMonth';

function buildGameFinishedAt(id, localTime) {
  return buildFinishedGame({ id, finishedAt: new Date(localTime).toISOString() });
}

test('groups games by the local month in which they finished, newest first', () => {
  const games = [
    buildGameFinishedAt('endOfMarch', '2026-03-31T23:59:59'),
    buildGameFinishedAt('nextApril', '2027-04-10T20:00:00'),
    buildGameFinishedAt('startOfApril', '2026-04-01T00:00:00'),
    buildGameFinishedAt('midApril', '2026-04-15T20:00:00'),
  ];

  expect(groupGamesByMonth(games).map((month) => month.games.map((game) => game.id))).toEqual([
    ['nextApril'],
    ['midApril', 'startOfApril'],
    ['endOfMarch'],
  ]);
});

test('starts a month at local midnight of its first day', () => {
  const [month] = groupGamesByMonth([buildGameFinishedAt('game-1', '2026-04-15T20:00:00')]);

  expect(new Date(month.startsAt)).toEqual(new Date('2026-04-01T00:00:00'));
});

test('leaves out active and abandoned games', () => {
  expect(groupGamesByMonth([buildGame(), buildFinishedGame({ status: 'abandoned' })])).toEqual([]);
});

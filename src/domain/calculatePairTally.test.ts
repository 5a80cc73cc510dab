import { buildFinishedGame, buildGame } from '../../test/builders';
import { calculatePairTally } from './calculatePairTally';

const GAME = buildFinishedGame({ startedAt: '2026-03-10T12:00:00.000Z' });

function buildTeams(...playerIdPairs) {
  return playerIdPairs.map((playerIds) => ({ name: playerIds.join(' & '), playerIds }));
}

test.each([
  ['an earlier win', buildFinishedGame(), [2, 0]],
  ['an earlier loss', buildFinishedGame({ winnerTeamIndex: 1 }), [1, 1]],
  [
    'the same pairs in other seats',
    buildFinishedGame({ teams: buildTeams(['dan', 'cara'], ['ben', 'ann']) }),
    [1, 1],
  ],
  ['other partners', buildFinishedGame({ teams: buildTeams(['ann', 'cara'], ['ben', 'dan']) }), [1, 0]],
  ['other opponents', buildFinishedGame({ teams: buildTeams(['ann', 'ben'], ['cara', 'eve']) }), [1, 0]],
  ['an abandoned game', buildFinishedGame({ status: 'abandoned' }), [1, 0]],
  ['an active game', buildGame(), [1, 0]],
  ['a later game', buildFinishedGame({ startedAt: '2026-03-11T12:00:00.000Z' }), [1, 0]],
])('tallies a win together with %s', (_description, otherGame, expectedTally) => {
  expect(calculatePairTally(GAME, [GAME, otherGame])).toEqual(expectedTally);
});

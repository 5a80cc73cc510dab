import { buildEntries, buildGame, buildGameSetup } from '../../test/builders';
import { CLASSIC_RULES } from './classic/classicRules';
import { createRematchSetup, validateGameSetup } from './gameSetup';

function validateSetup(overrides) {
  return validateGameSetup(buildGameSetup(overrides), CLASSIC_RULES, ['ann', 'ben', 'cara', 'dan']);
}

function validateSecondTeam(overrides) {
  const [firstTeam, secondTeam] = buildGameSetup().teams;
  return validateSetup({ teams: [firstTeam, { ...secondTeam, ...overrides }] });
}

test.each([0, 4995, -1250, -50000])('accepts the starting total %i', (total) => {
  expect(validateSetup({ startingTotals: [0, total] })).toEqual([]);
});

test.each([5000, 1002, -50005, NaN])('rejects the starting total %p', (total) => {
  expect(validateSetup({ startingTotals: [0, total] })).toEqual([{ field: 'startingTotal', teamIndex: 1 }]);
});

test.each([
  [' ', 'empty'],
  ['x'.repeat(25), 'tooLong'],
  [' team a', 'duplicate'],
])('rejects the team name %p as %s', (name, code) => {
  expect(validateSecondTeam({ name })).toMatchObject([
    { field: 'teamName', teamIndex: 1, nameIssue: { code } },
  ]);
});

test.each([
  ['is in both teams', 'ann'],
  ['is not in the group', 'eve'],
])('rejects a player who %s', (_description, playerId) => {
  expect(validateSecondTeam({ playerIds: ['cara', playerId] })).toEqual([{ field: 'players' }]);
});

test.each([-1, 4, 0.5])('rejects firstDealerSeat=%p', (firstDealerSeat) => {
  expect(validateSetup({ firstDealerSeat })).toEqual([{ field: 'firstDealerSeat' }]);
});

test('a rematch keeps the teams and starts at 0', () => {
  expect(createRematchSetup(buildGame({ startingTotals: [500, 900] }))).toEqual(buildGameSetup());
});

test('a rematch continues the dealer rotation', () => {
  const game = buildGame({ firstDealerSeat: 3, hands: [buildEntries(5), buildEntries(5)] });

  expect(createRematchSetup(game).firstDealerSeat).toBe(1);
});

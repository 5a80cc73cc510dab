import { buildEntries, buildGame, buildModernAmericanTeamHand, buildTeamHand } from '../../test/builders';
import { CLASSIC_RULES } from './classic/classicRules';
import { findWinnerTeamIndex, isTiedAtTarget, isWonByDreamHand } from './gameOutcome';
import { MODERN_AMERICAN_RULES } from './modernAmerican/modernAmericanRules';

function buildModernAmericanGame(startingTotals, secondTeamValues) {
  const hands = [
    [buildModernAmericanTeamHand({ mixedCanastas: 1 }), buildModernAmericanTeamHand(secondTeamValues)],
  ];
  return buildGame({ rulesSnapshot: MODERN_AMERICAN_RULES, startingTotals, hands });
}

test.each([
  [95, 0, null],
  [100, 0, 0],
  [0, 100, 1],
  [150, 155, 1],
  [150, 150, null],
])(
  'from 4,900 each, a hand of %i to %i gives winnerTeamIndex=%p',
  (firstPoints, secondPoints, expectedIndex) => {
    const game = buildGame({
      startingTotals: [4900, 4900],
      hands: [buildEntries(firstPoints, secondPoints)],
    });

    expect(findWinnerTeamIndex(game)).toBe(expectedIndex);
  },
);

test("uses the target of the game's rules", () => {
  const game = buildGame({ rulesSnapshot: { ...CLASSIC_RULES, target: 500 }, hands: [buildEntries(500)] });

  expect(findWinnerTeamIndex(game)).toBe(0);
});

test('ignores a target that was reached before the last hand', () => {
  const hands = [buildEntries(150), [buildTeamHand({ inHandPoints: 100 }), buildTeamHand()]];

  expect(findWinnerTeamIndex(buildGame({ startingTotals: [4900, 0], hands }))).toBeNull();
});

test.each([
  [95, 95, false],
  [100, 100, true],
  [150, 150, true],
  [150, 100, false],
])('from 4,900 each, a hand of %i to %i gives isTiedAtTarget=%p', (firstPoints, secondPoints, isTied) => {
  const game = buildGame({ startingTotals: [4900, 4900], hands: [buildEntries(firstPoints, secondPoints)] });

  expect(isTiedAtTarget(game)).toBe(isTied);
});

test.each([
  [8195, null],
  [8200, 0],
])('in Modern American, 300 points from %i give winnerTeamIndex=%p', (total, expectedIndex) => {
  expect(findWinnerTeamIndex(buildModernAmericanGame([total, 0], {}))).toBe(expectedIndex);
});

test('a dream hand wins although the other team reaches the target and leads', () => {
  expect(findWinnerTeamIndex(buildModernAmericanGame([8400, -3000], { specialHand: 'dreamHand' }))).toBe(1);
});

test.each([
  ['dreamHand', true],
  ['quads', false],
])('a win with %s gives isWonByDreamHand=%p', (specialHand, isDreamHand) => {
  expect(isWonByDreamHand(buildModernAmericanGame([0, 8000], { specialHand }))).toBe(isDreamHand);
});

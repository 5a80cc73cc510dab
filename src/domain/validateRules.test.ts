import { CLASSIC_RULES } from './classic/classicRules';
import { MODERN_AMERICAN_RULES } from './modernAmerican/modernAmericanRules';
import { setRuleValue } from './ruleValues';
import { validateRules } from './validateRules';

const SHARED_RANGES = [
  [['target'], 500, 50000],
  [['naturalCanasta', 'mixedCanasta', 'goOut'], 0, 10000],
  [['joker', 'twoAce', 'highCard', 'lowCard'], 5, 100],
  [['minimums.below3000', 'minimums.atOrAbove'], 0, 500],
];
const CLASSIC_RANGES = [
  [['redThree', 'allFourRedThrees', 'goOutConcealed', 'wildCanastaBonus'], 0, 10000],
  [['blackThreeInHandPoints'], 5, 100],
  [['minimums.belowZero', 'minimums.below1500'], 0, 500],
];
const MODERN_AMERICAN_RANGES = [
  [['sevensCanasta', 'acesCanasta', 'heldSetPenalty'], 0, 10000],
  [['incompleteSevensPenalty', 'incompleteAcesPenalty', 'incompleteWildsPenalty'], 0, 10000],
  [['wildCanastas.mixed', 'wildCanastas.allJokers', 'wildCanastas.allTwos'], 0, 10000],
  [['threes.one', 'threes.two', 'threes.three', 'threes.four'], 0, 10000],
  [['specialHands.wildPairs', 'specialHands.dreamHand'], 0, 10000],
  [['threeInHandPoints'], 5, 100],
  [['minimums.below5000'], 0, 500],
];

describe.each([
  ['Classic', CLASSIC_RULES, CLASSIC_RANGES],
  ['Modern American', MODERN_AMERICAN_RULES, MODERN_AMERICAN_RANGES],
])('%s', (_variantName, rules, variantRanges) => {
  const ranges = [...SHARED_RANGES, ...variantRanges].flatMap(([paths, min, max]) =>
    paths.map((path) => [path, min, max]),
  );

  describe.each(ranges)('%s', (path, min, max) => {
    test.each([min, max])('accepts %i', (value) => {
      expect(validateRules(setRuleValue(rules, path, value))).toEqual([]);
    });

    test.each([min - 5, min + 1, max + 5])('rejects %i', (value) => {
      expect(validateRules(setRuleValue(rules, path, value))).toEqual([path]);
    });
  });

  test.each([
    [0, ['canastasToGoOut']],
    [1, []],
    [2, []],
    [3, ['canastasToGoOut']],
  ])('canastasToGoOut=%i gives the invalid paths %j', (canastasToGoOut, expectedPaths) => {
    expect(validateRules({ ...rules, canastasToGoOut })).toEqual(expectedPaths);
  });
});

test.each(['5000', undefined, NaN, 3])('reports target=%p once', (target) => {
  expect(validateRules({ ...CLASSIC_RULES, target })).toEqual(['target']);
});

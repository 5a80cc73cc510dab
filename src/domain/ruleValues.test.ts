import { CLASSIC_RULES } from './classic/classicRules';
import { getRuleValue, setRuleValue } from './ruleValues';

test.each([
  ['target', 5000],
  ['minimums.below3000', 90],
])('reads the value at %s', (path, expected) => {
  expect(getRuleValue(CLASSIC_RULES, path)).toBe(expected);
});

test('throws for a path that the variant lacks', () => {
  expect(() => getRuleValue(CLASSIC_RULES, 'threes.one')).toThrow(
    'Rule not found: variant=classic, path=threes.one',
  );
});

test('changes one top-level value', () => {
  expect(setRuleValue(CLASSIC_RULES, 'target', 3000)).toEqual({ ...CLASSIC_RULES, target: 3000 });
});

test('keeps the siblings of a nested value', () => {
  const rules = setRuleValue(CLASSIC_RULES, 'minimums.belowZero', 15);

  expect(rules.minimums).toEqual({ belowZero: 15, below1500: 50, below3000: 90, atOrAbove: 120 });
});

test('does not mutate the rules', () => {
  setRuleValue(CLASSIC_RULES, 'minimums.belowZero', 15);

  expect(CLASSIC_RULES.minimums.belowZero).toBe(50);
});

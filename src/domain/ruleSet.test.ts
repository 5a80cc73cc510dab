import { getDefaultRules, hasHouseRules } from './ruleSet';
import { setRuleValue } from './ruleValues';

test.each([
  ['classic', 5000],
  ['modernAmerican', 8500],
])('the default %s target is %i', (variant, target) => {
  expect(getDefaultRules(variant)).toMatchObject({ variant, target });
});

test.each([
  [120, false],
  [150, true],
])('minimums.atOrAbove=%i in Classic gives hasHouseRules=%p', (minimum, isChanged) => {
  expect(hasHouseRules(setRuleValue(getDefaultRules('classic'), 'minimums.atOrAbove', minimum))).toBe(
    isChanged,
  );
});

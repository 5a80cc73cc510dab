import { CLASSIC_RULES, type ClassicRuleSet } from './classic/classicRules';
import { MODERN_AMERICAN_RULES, type ModernAmericanRuleSet } from './modernAmerican/modernAmericanRules';
import { isDeepEqual } from './isDeepEqual';

export type RuleSet = ClassicRuleSet | ModernAmericanRuleSet;

export type Variant = RuleSet['variant'];

export const VARIANTS: readonly Variant[] = ['classic', 'modernAmerican'];

export function getDefaultRules(variant: Variant): RuleSet {
  return variant === 'classic' ? CLASSIC_RULES : MODERN_AMERICAN_RULES;
}

/** Returns whether any value of `rules` differs from its variant's default. */
export function hasHouseRules(rules: RuleSet): boolean {
  return !isDeepEqual(rules, getDefaultRules(rules.variant));
}

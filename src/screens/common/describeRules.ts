import type { TFunction } from 'i18next';
import { hasHouseRules, type RuleSet } from '../../domain/ruleSet';

/** Returns a summary such as "Classic · first to 5,000". */
export function describeRules(rules: RuleSet, t: TFunction): string {
  const key = hasHouseRules(rules) ? 'play.houseRulesSummary' : 'play.rulesSummary';
  return t(key, { variant: t(`variants.${rules.variant}`), target: rules.target });
}

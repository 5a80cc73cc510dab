import type { RuleSet } from './ruleSet';

export interface MinimumTier {
  /** Exclusive upper bound of the running total. */
  below: number;
  minimum: number;
}

/** Returns the bounded tiers in ascending order. `rules.minimums.atOrAbove` applies beyond the last. */
export function getMinimumTiers(rules: RuleSet): MinimumTier[] {
  if (rules.variant === 'classic') {
    return [
      { below: 0, minimum: rules.minimums.belowZero },
      { below: 1500, minimum: rules.minimums.below1500 },
      { below: 3000, minimum: rules.minimums.below3000 },
    ];
  }
  return [
    { below: 3000, minimum: rules.minimums.below3000 },
    { below: 5000, minimum: rules.minimums.below5000 },
  ];
}

export function getOpeningMinimum(runningTotal: number, rules: RuleSet): number {
  return (
    getMinimumTiers(rules).find((tier) => runningTotal < tier.below)?.minimum ?? rules.minimums.atOrAbove
  );
}

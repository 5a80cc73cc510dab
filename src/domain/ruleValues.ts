import type { RuleSet } from './ruleSet';

/** Returns the number at the dotted `path`, such as `minimums.below1500`. */
export function getRuleValue(rules: RuleSet, path: string): number {
  const value = path.split('.').reduce<unknown>((parent, key) => Reflect.get(Object(parent), key), rules);
  if (typeof value !== 'number') throw new Error(`Rule not found: variant=${rules.variant}, path=${path}`);
  return value;
}

/** Returns a copy of `rules` with `value` at the dotted `path`, which has one or two keys. */
export function setRuleValue(rules: RuleSet, path: string, value: number): RuleSet {
  const [key = path, nestedKey] = path.split('.');
  if (nestedKey === undefined) return { ...rules, [key]: value };
  return { ...rules, [key]: { ...(Reflect.get(rules, key) as object), [nestedKey]: value } };
}

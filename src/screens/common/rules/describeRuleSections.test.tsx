import { getDefaultRules, VARIANTS } from '../../../domain/ruleSet';
import { setRuleValue } from '../../../domain/ruleValues';
import { validateRules } from '../../../domain/validateRules';
import { createI18n } from '../../../i18n/createI18n';
import { describeRuleSections } from './describeRuleSections';

const { t } = createI18n({ language: 'en', formatLocale: 'en-US' });

function listNumberPaths(record: object, prefix = ''): string[] {
  return Object.entries(record).flatMap(([key, value]) => {
    if (typeof value === 'object') return listNumberPaths(value, `${key}.`);
    return typeof value === 'number' ? [prefix + key] : [];
  });
}

describe.each(VARIANTS)('%s', (variant) => {
  const rules = getDefaultRules(variant);
  const fields = describeRuleSections(rules, t).flatMap((section) => section.fields);

  test('describes every number once, except those with their own control', () => {
    const paths = [...fields.map((field) => field.path), 'target', 'canastasToGoOut'];

    expect(paths.sort()).toEqual(listNumberPaths(rules).sort());
  });

  test.each(fields)('states the range that validation applies to $path', ({ path, range }) => {
    const values = [range.min - range.step, range.min, range.max, range.max + range.step];

    const invalidPaths = values.map((value) => validateRules(setRuleValue(rules, path, value)));

    expect(invalidPaths).toEqual([[path], [], [], [path]]);
  });
});

import { LANGUAGES, type Language } from '../../domain/profile';
import { createI18n } from '../createI18n';
import { CATALOGS } from './catalogs';

type CatalogEntry = [key: string, text: string];

interface CatalogNode {
  [key: string]: string | CatalogNode;
}

const TRANSLATED_LANGUAGES = LANGUAGES.filter((language) => language !== 'en');

function listEntries(node: CatalogNode, keyPrefix = ''): CatalogEntry[] {
  return Object.entries(node).flatMap(([key, value]): CatalogEntry[] =>
    typeof value === 'string' ? [[keyPrefix + key, value]] : listEntries(value, `${keyPrefix}${key}.`),
  );
}

function listKeys(language: Language): string[] {
  return listEntries(CATALOGS[language])
    .map(([key]) => key)
    .sort();
}

function findKeysWithText(language: Language, pattern: RegExp): string[] {
  return listEntries(CATALOGS[language])
    .filter(([, text]) => pattern.test(text))
    .map(([key]) => key);
}

/** Returns each placeholder with its format, such as `{{count, number}}`, once. */
function listPlaceholders(text: string): string[] {
  return [...new Set(text.match(/\{\{.*?\}\}/g))].sort();
}

function getPlaceholdersByKey(language: Language): Record<string, string[]> {
  return Object.fromEntries(
    listEntries(CATALOGS[language]).map(([key, text]) => [key, listPlaceholders(text)]),
  );
}

describe.each(TRANSLATED_LANGUAGES)('the %s catalog', (language) => {
  test('has exactly the English keys', () => {
    expect(listKeys(language)).toEqual(listKeys('en'));
  });

  test('has the English placeholders and formats for each key', () => {
    expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey('en'));
  });
});

describe.each(LANGUAGES)('the %s catalog', (language) => {
  test('has no empty text', () => {
    expect(findKeysWithText(language, /^\s*$/)).toEqual([]);
  });

  test('has no U+202F, which the bundled fonts lack', () => {
    expect(findKeysWithText(language, /\u202F/)).toEqual([]);
  });

  test('has both a _one and an _other form of each plural key', () => {
    const listBaseKeys = (suffix: string) =>
      listKeys(language)
        .filter((key) => key.endsWith(suffix))
        .map((key) => key.slice(0, -suffix.length));

    expect(listBaseKeys('_one')).toEqual(listBaseKeys('_other'));
  });
});

test('French has a no-break space before : ? ! and a closing guillemet', () => {
  expect(findKeysWithText('fr', /[^\u00A0][:?!»]/)).toEqual([]);
});

test('French has a no-break space after an opening guillemet', () => {
  expect(findKeysWithText('fr', /«[^\u00A0]/)).toEqual([]);
});

test.each<[Language, string[]]>([
  ['en', ['0 hands', '1 hand', '2 hands']],
  ['de', ['0 Runden', '1 Runde', '2 Runden']],
  ['es', ['0 manos', '1 mano', '2 manos']],
  ['fr', ['0 manche', '1 manche', '2 manches']],
  ['nl', ['0 rondes', '1 ronde', '2 rondes']],
])('%s resolves the plural forms for 0, 1 and 2', (language, expectedTexts) => {
  const { t } = createI18n({ language, formatLocale: language });

  expect([0, 1, 2].map((count) => t('common.handCount', { count }))).toEqual(expectedTexts);
});

import { resolveLocale } from './resolveLocale';

test.each([
  ['auto', ['de-CH'], 'de', 'de-CH'],
  ['auto', ['it-IT'], 'en', 'it-IT'],
  ['auto', ['it-IT', 'nl-BE', 'fr-FR'], 'nl', 'it-IT'],
  ['auto', [], 'en', 'en'],
  ['de', ['en-US'], 'de', 'de'],
  ['de', ['de-CH'], 'de', 'de-CH'],
  ['fr', [], 'fr', 'fr'],
])(
  'the setting %s on a device with %j shows %s and formats with %s',
  (setting, languageTags, language, formatLocale) => {
    const deviceLocales = languageTags.map((languageTag) => ({
      languageTag,
      languageCode: languageTag.slice(0, 2),
    }));

    expect(resolveLocale(setting, deviceLocales)).toEqual({ language, formatLocale });
  },
);

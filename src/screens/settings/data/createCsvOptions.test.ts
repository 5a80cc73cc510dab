import { createI18n } from '../../../i18n/createI18n';
import { createCsvOptions } from './createCsvOptions';

test.each([
  ['en-US', ','],
  ['en-GB', ','],
  ['es-MX', ','],
  ['de', ';'],
  ['de-CH', ';'],
  ['es', ';'],
  ['fr', ';'],
  ['nl', ';'],
])('uses the list separator of %s, which is "%s"', (formatLocale, expectedDelimiter) => {
  expect(createCsvOptions(createI18n({ language: 'en', formatLocale })).delimiter).toBe(expectedDelimiter);
});

import { createFormatters } from '../../i18n/createFormatters';
import { parseWholeNumber } from './parseWholeNumber';

describe.each(['en-US', 'de-DE', 'de-CH', 'es-ES', 'fr-FR', 'nl-NL'])('in %s', (locale) => {
  const { formatNumber } = createFormatters(locale);

  test.each(['1000', '1.000', '1,000', '1 000', '1’000', ' 1000 '])('reads "%s" as 1000', (text) => {
    expect(parseWholeNumber(text, formatNumber)).toBe(1000);
  });

  test('reads a formatted number whose last digit was deleted', () => {
    expect(parseWholeNumber(formatNumber(50000).slice(0, -1), formatNumber)).toBe(5000);
  });

  test.each(['', ' ', '-50', '1e3', '0x10', 'ten'])('rejects "%s"', (text) => {
    expect(parseWholeNumber(text, formatNumber)).toBeNaN();
  });
});

test.each([
  ['en-US', '12.5'],
  ['de-DE', '12,5'],
  ['fr-FR', '12,50'],
])('rejects a fraction in %s', (locale, text) => {
  expect(parseWholeNumber(text, createFormatters(locale).formatNumber)).toBeNaN();
});
